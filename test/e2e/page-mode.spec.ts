import { encodeCp949, generateNovel } from '../fixtures/novels';
import {
  expectNoAxeViolations,
  getButton,
  getReaderPage,
  launchWithTextBook,
  openTextBook,
  pressBarButton,
  setSlider,
  showBars,
  swipeScreen,
  tapScreen,
  turnPage,
} from './support/app';
import { changeDisplaySettings, waitForFrames } from './support/reader';
import { expect, test } from './support/test';

const NOVEL = generateNovel({ chapterCount: 40, paragraphsPerChapter: 30 });

function getPageNumber(page) {
  return page.getByTestId('footer-page-number');
}

test.beforeEach(({ page }) => launchWithTextBook(page, '등대지기.txt', encodeCp949(NOVEL)));

test('acceptance check 7: reopening after page 40 returns to page 40', async ({ page }) => {
  for (let turn = 1; turn < 40; turn += 1) await page.keyboard.press('ArrowRight');
  await expect(getPageNumber(page)).toHaveText('40');
  const expectedText = await getReaderPage(page).textContent();
  // The sheet's query is queued behind the position's write, so its result shows that the write is done.
  await pressBarButton(page, 'Contents');
  await expect(page.getByRole('dialog').getByText('5화', { exact: true })).toBeVisible();

  await page.reload();
  await openTextBook(page);

  await expect(getPageNumber(page)).toHaveText('40');
  await expect(getReaderPage(page)).toHaveText(expectedText);
});

test('edge taps turn forward and back to the same page', async ({ page }) => {
  const firstPageText = await getReaderPage(page).textContent();
  await tapScreen(page, 0.9);
  await expect(getPageNumber(page)).toHaveText('2');
  await tapScreen(page, 0.1);
  await expect(getReaderPage(page)).toHaveText(firstPageText);
});

for (const transition of ['Slide', 'Curl', 'None']) {
  test(`a swipe turns exactly one page with the transition "${transition}"`, async ({ page }) => {
    await changeDisplaySettings(page, ['radio', transition]);
    const { x } = await getReaderPage(page).boundingBox();
    await swipeScreen(page, 'left');
    await expect(getPageNumber(page)).toHaveText('2');
    await expect.poll(async () => (await getReaderPage(page).boundingBox()).x).toBeCloseTo(x, 0);
  });
}

test('a centre tap shows the bars without reflowing the page', async ({ page }) => {
  const expectedMarkup = await getReaderPage(page).innerHTML();
  await tapScreen(page, 0.5);
  await expect(getButton(page, 'Contents')).toBeVisible();
  expect(await getReaderPage(page).innerHTML()).toBe(expectedMarkup);
});

test('a slider jump offers the way back to the same page', async ({ page }) => {
  await turnPage(page);
  const expectedText = await getReaderPage(page).textContent();
  await showBars(page);
  await setSlider(page, 'Progress', 0.905);
  await expect(page.getByTestId('footer-percent')).toHaveText('90%');
  await page.getByRole('button', { name: 'Return to' }).click();
  await expect(getReaderPage(page)).toHaveText(expectedText);
  await expect(getPageNumber(page)).toHaveText('2');
});

test('the slider names the chapter while it is dragged', async ({ page }) => {
  await showBars(page);
  const { x, y, width, height } = await page.getByRole('slider').boundingBox();
  await page.mouse.move(x + 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 10, y + height / 2, { steps: 5 });
  await expect(page.getByText('40화', { exact: true })).toBeVisible();
  await expect(getPageNumber(page)).toHaveText('1');
});

test('Korean pages end between words', async ({ page }) => {
  const words = new Set(NOVEL.split(/\s+/));
  for (let turn = 0; turn < 8; turn += 1) {
    const pageWords = (await getReaderPage(page).innerText()).split(/\s+/).filter(Boolean);
    expect(pageWords.filter((word) => !words.has(word))).toEqual([]);
    await turnPage(page);
  }
});

test('rotating and back many times shows the same text', async ({ page }) => {
  for (let turn = 0; turn < 3; turn += 1) await turnPage(page);
  const expectedText = await getReaderPage(page).textContent();
  for (let rotation = 0; rotation < 5; rotation += 1) {
    await page.setViewportSize({ width: 844, height: 390 });
    await expect(getReaderPage(page)).not.toHaveText(expectedText);
    await page.setViewportSize({ width: 390, height: 844 });
    await expect(getReaderPage(page)).toHaveText(expectedText);
  }
});

test('the volume keys do not turn pages once that is switched off', async ({ page }) => {
  await changeDisplaySettings(page, ['switch', 'Volume keys turn pages']);
  await page.keyboard.press('ArrowRight');
  await waitForFrames(page);
  await expect(getPageNumber(page)).toHaveText('1');
});

test('a screen reader meets the text of the current page and of no other', async ({ page }) => {
  const previousText = await getReaderPage(page).locator('> *').nth(1).textContent();
  await getButton(page, 'Next page').press('Enter');
  await expect(getPageNumber(page)).toHaveText('2');
  const accessibilityTree = await page.locator('body').ariaSnapshot();
  expect(accessibilityTree).toContain(await getReaderPage(page).locator('> *').nth(1).textContent());
  expect(accessibilityTree).not.toContain(previousText);
});

test('the reader, its bars and its menu pass axe', async ({ page }) => {
  await showBars(page);
  await expectNoAxeViolations(page);
  await pressBarButton(page, 'More');
  await expectNoAxeViolations(page);
});
