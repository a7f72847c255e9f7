import { expect, type Locator, type Page } from '@playwright/test';

import { dragTouches, getBookCard, getButton, importFiles, launchApp, pressBarButton } from './app';

export function getComicPage(page: Page): Locator {
  return page.getByTestId('comic-page');
}

/** The "n/N" label that shows while the bars are hidden. */
export function getPageLabel(page: Page): Locator {
  return page.getByTestId('comic-page-label');
}

export async function openComic(page: Page): Promise<void> {
  await getBookCard(page).click();
  await expect(getComicPage(page).getByRole('img').first()).toBeVisible();
}

/** Launches the app, imports one comic and opens it. */
export async function launchWithComic(
  page: Page,
  content: Uint8Array,
  fileName = 'Lantern.cbz',
): Promise<void> {
  await launchApp(page);
  await importFiles(page, { [fileName]: content });
  await openComic(page);
}

export async function setReadingMode(page: Page, name: 'Webtoon' | 'Paged' | 'Manga'): Promise<void> {
  await pressBarButton(page, 'Display settings');
  await page.getByRole('radio', { name }).click();
  await expect(page.getByRole('radio', { name })).toBeChecked();
  await getButton(page, 'Close').click();
}

export async function doubleTap(page: Page, x: number, y: number): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  // Sent without awaiting each event, so that a busy machine cannot stretch the delay between the taps.
  await Promise.all(
    (['touchStart', 'touchEnd', 'touchStart', 'touchEnd'] as const).map((type) =>
      devTools.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: type === 'touchStart' ? [{ x, y }] : [],
      }),
    ),
  );
  await devTools.detach();
}

/** Returns the on-screen bounds of `locator`, with any zoom applied, in whole pixels. */
export function getBounds(locator: Locator) {
  return locator.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    // Adding 0 turns -0 into 0, which `toEqual` distinguishes.
    return {
      x: Math.round(x) + 0,
      y: Math.round(y) + 0,
      width: Math.round(width),
      height: Math.round(height),
    };
  });
}

export async function expectBounds(locator: Locator, expected: Record<string, number>): Promise<void> {
  await expect.poll(() => getBounds(locator), { intervals: [50] }).toMatchObject(expected);
}

/** Spreads two fingers about the centre of the screen, and waits until the page has grown. */
export async function pinchOut(page: Page): Promise<void> {
  await dragTouches(page, [
    { from: { x: 195, y: 362 }, to: { x: 195, y: 272 } },
    { from: { x: 195, y: 482 }, to: { x: 195, y: 572 } },
  ]);
  await expect.poll(async () => (await getBounds(getComicPage(page))).width).toBeGreaterThan(550);
}
