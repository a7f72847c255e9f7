import { generateNovel } from '../fixtures/novels';
import {
  expectNoAxeViolations,
  getButton,
  getReaderPage,
  launchWithTextBook,
  pressBarButton,
  setSlider,
  showBars,
  tapScreen,
} from './support/app';
import { changeDisplaySettings, readTopLine, scrollText } from './support/reader';
import { expect, test } from './support/test';

const NOVEL = generateNovel({ chapterCount: 120, paragraphsPerChapter: 8 });

async function jumpToPercent(page, percent) {
  await showBars(page);
  await setSlider(page, 'Progress', (percent + 0.5) / 100);
  await expect(page.getByTestId('footer-percent')).toHaveText(`${percent}%`);
}

/** Scrolls the next paragraph to the top, so that no line is half in view. */
async function alignToParagraph(page) {
  const distance = await getReaderPage(page).evaluate((element) => {
    const tops = [...element.querySelectorAll('[dir=auto]')].map(
      (paragraph) => paragraph.getBoundingClientRect().top,
    );
    return tops.map((top) => top - element.getBoundingClientRect().top).find((offset) => offset > 0);
  });
  await scrollText(page, distance);
}

test.beforeEach(async ({ page }) => {
  await launchWithTextBook(page, '등대지기.txt', NOVEL);
  await changeDisplaySettings(page, ['radio', 'Scroll']);
  await expect(page.getByTestId('footer-page-number')).toBeHidden();
});

test('scrolling up and down by the same distance returns to the same line', async ({ page }) => {
  await jumpToPercent(page, 50);
  const expectedLine = await readTopLine(page);
  await scrollText(page, -8000);
  expect(await readTopLine(page)).not.toBe(expectedLine);
  await scrollText(page, 8000);
  expect(await readTopLine(page)).toBe(expectedLine);
});

test('scrolling across chapters and then switching mode shows the same text', async ({ page }) => {
  await scrollText(page, 5600);
  await alignToParagraph(page);
  const expectedLine = await readTopLine(page);
  await changeDisplaySettings(page, ['radio', 'Page']);
  await expect(page.getByTestId('footer-page-number')).toBeVisible();
  expect((await readTopLine(page)).slice(0, 10)).toBe(expectedLine.slice(0, 10));
});

test('scrolling up stops at the first line of the book', async ({ page }) => {
  await jumpToPercent(page, 2);
  await scrollText(page, -8000);
  await expect(getReaderPage(page).getByRole('heading', { name: '1화', exact: true })).toBeInViewport();
});

test('scrolling down to the last line finishes the book', async ({ page }) => {
  await jumpToPercent(page, 98);
  await scrollText(page, 4800);
  await expect(page.getByTestId('footer-percent')).toHaveText('100%');
});

test('a long scroll keeps a bounded number of views', async ({ page }) => {
  await scrollText(page, 24_000);
  expect(await getReaderPage(page).locator('*').count()).toBeLessThan(120);
});

test('auto-scroll moves on from the current line', async ({ page }) => {
  await jumpToPercent(page, 50);
  const firstLine = await readTopLine(page);
  await pressBarButton(page, 'More');
  await getButton(page, 'Auto-scroll').click();
  await expect.poll(() => readTopLine(page)).not.toBe(firstLine);
  await expect(page.getByTestId('footer-percent')).toHaveText('50%');
});

test('a centre tap shows the bars', async ({ page }) => {
  await tapScreen(page, 0.5);
  await expect(getButton(page, 'Contents')).toBeVisible();
});

test('scroll mode passes axe', async ({ page }) => {
  await expectNoAxeViolations(page);
});
