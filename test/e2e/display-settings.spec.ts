import type { Page } from '@playwright/test';

import { PALETTES } from '../../src/ui/theme/palettes';
import { createEpub } from '../fixtures/epub';
import { generateNovel } from '../fixtures/novels';
import {
  expectNoAxeViolations,
  getButton,
  getReaderPage,
  importFiles,
  launchWithTextBook,
  openTextBook,
  pressBarButton,
  turnPage,
} from './support/app';
import { changeDisplaySettings } from './support/reader';
import { expect, test } from './support/test';

/** Every word ends in its own offset, so that one word identifies a position. */
const NOVEL = generateNovel({ paragraphsPerChapter: 40 }).replace(/ /g, (_space, offset) => `${offset} `);

/** Paragraph spacing is first: at the largest size a page may hold one paragraph, and it would not show. */
const SLIDER_ENDS = [
  { name: 'Paragraph spacing', Home: '0 px', End: '40 px' },
  { name: 'Size', Home: '12 pt', End: '40 pt' },
  { name: 'Weight', Home: '300', End: '900' },
  { name: 'Letter spacing', Home: '-1.0 px', End: '5.0 px' },
  { name: 'Line spacing', Home: '1.0', End: '3.0' },
  { name: 'Margins', Home: '0 px', End: '60 px' },
];

const VIEWPORTS = { portrait: { width: 390, height: 844 }, landscape: { width: 844, height: 390 } };

function toRgb(hexColor: string): string {
  return `rgb(${[...Buffer.from(hexColor.slice(1), 'hex')].join(', ')})`;
}

/** Returns the text of each paragraph that leaves the text area or overlaps the previous paragraph. */
function findClippedParagraphs(page: Page): Promise<string[]> {
  return getReaderPage(page).evaluate((element: HTMLElement) => {
    const tolerance = 1;
    const area = element.getBoundingClientRect();
    const isClipped = (paragraph: Element) => {
      const { top, right, bottom } = paragraph.getBoundingClientRect();
      const minTop = paragraph.previousElementSibling?.getBoundingClientRect().bottom ?? area.top;
      return (
        top < minTop - tolerance ||
        bottom > Math.min(area.bottom, innerHeight) + tolerance ||
        right > Math.min(area.right, innerWidth) + tolerance ||
        paragraph.scrollWidth > paragraph.clientWidth + tolerance
      );
    };
    return [...element.children].filter(isClipped).map((paragraph) => paragraph.textContent);
  });
}

async function readPageWords(page: Page): Promise<string[]> {
  return (await getReaderPage(page).innerText()).trim().split(/\s+/);
}

/** Returns the first opaque background at or above the page's element. */
function readPageColor(page: Page): Promise<string | null> {
  return getReaderPage(page).evaluate((element: HTMLElement) => {
    for (let ancestor: HTMLElement | null = element; ancestor; ancestor = ancestor.parentElement) {
      const { backgroundColor } = getComputedStyle(ancestor);
      if (backgroundColor.startsWith('rgb(')) return backgroundColor;
    }
    return null;
  });
}

test('acceptance check 10: the Sage background recolours the page, the buttons and the sliders', async ({
  page,
}) => {
  await launchWithTextBook(page, 'novel.txt', NOVEL);
  await pressBarButton(page, 'Display settings');
  await page.getByRole('radio', { name: 'Sage' }).click();

  const accent = toRgb(PALETTES.sage.accent);
  await expect.poll(() => readPageColor(page)).toBe(toRgb(PALETTES.sage.page));
  await expect(page.getByRole('radio', { name: 'Page' })).toHaveCSS('background-color', accent);
  await expect(getButton(page, 'Load font').getByText('Load font')).toHaveCSS('color', accent);
  await expect(page.getByRole('slider', { name: 'Size' }).locator('> *').first()).toHaveCSS(
    'background-color',
    accent,
  );
});

for (const [orientation, viewport] of Object.entries(VIEWPORTS)) {
  test(`at both ends of every slider no line is clipped and the position holds, in ${orientation}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await launchWithTextBook(page, 'novel.txt', NOVEL);
    await turnPage(page);
    await turnPage(page);
    const initialWords = await readPageWords(page);
    await pressBarButton(page, 'Display settings');

    for (const key of ['Home', 'End'] as const) {
      for (const { name, [key]: expectedValue } of SLIDER_ENDS) {
        const slider = page.getByRole('slider', { name });
        const previousMarkup = await getReaderPage(page).innerHTML();
        await slider.press(key);
        await expect(slider).toHaveAttribute('aria-valuetext', expectedValue);
        await expect
          .poll(() => getReaderPage(page).innerHTML(), { intervals: [20] })
          .not.toBe(previousMarkup);

        expect(await findClippedParagraphs(page), `${name} at ${expectedValue}`).toEqual([]);
        await expect(getReaderPage(page).locator('> *').first()).toContainText(initialWords[0]!);
      }
    }

    await getButton(page, 'Reset text settings').click();
    await expect.poll(() => readPageWords(page)).toEqual(initialWords);
  });
}

test('brightness dims the screen until "System" is chosen', async ({ page }) => {
  await launchWithTextBook(page, 'novel.txt', NOVEL);
  await pressBarButton(page, 'Display settings');
  await page.getByRole('slider', { name: 'Brightness' }).press('Home');
  await expect(page.getByRole('slider', { name: 'Brightness' })).toHaveAttribute('aria-valuetext', '5%');
  await expect(page.locator('#screen-dimmer')).toBeVisible();
  await page.getByRole('switch', { name: 'System' }).click();
  await expect(page.locator('#screen-dimmer')).toBeHidden();
});

test('a change for "This book only" leaves other books as they are', async ({ page }) => {
  const lastParagraph = getReaderPage(page).locator('> *').last();
  await launchWithTextBook(page, 'first.txt', NOVEL);
  await changeDisplaySettings(page, ['switch', 'This book only'], ['button', 'Increase size']);
  await expect(lastParagraph).toHaveCSS('font-size', '19px');

  await pressBarButton(page, 'Back');
  await importFiles(page, { 'second.txt': 'The keeper lit the lamp.' });
  await openTextBook(page, 'second');
  await expect(lastParagraph).toHaveCSS('font-size', '18px');
});

test('an EPUB has no encoding or line joining settings', async ({ page }) => {
  await launchWithTextBook(page, 'book.epub', createEpub({ chapters: [{ body: '<p>The fog lifted.</p>' }] }));
  await pressBarButton(page, 'Display settings');
  await expect(page.getByRole('switch', { name: 'This book only' })).toBeVisible();
  await expect(page.getByText(/Encoding|Join broken lines/)).toHaveCount(0);
});

test('the display settings pass axe', async ({ page }) => {
  await launchWithTextBook(page, 'novel.txt', NOVEL);
  await pressBarButton(page, 'Display settings');
  await expectNoAxeViolations(page);
});
