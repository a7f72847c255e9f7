import type { Page } from '@playwright/test';

import { createPageEntries, createTallWebtoon } from '../fixtures/comics';
import { createZip } from '../fixtures/zip';
import { dragTouches, getBookCard, pressBarButton, swipeScreen } from './support/app';
import {
  doubleTap,
  expectBounds,
  getComicPage,
  getPageLabel,
  launchWithComic,
  openComic,
  pinchOut,
  setReadingMode,
} from './support/comics';
import { expect, test } from './support/test';

const SLICES = createZip(createPageEntries(3, { width: 39, height: 100 }));
/** The distance that one volume key press scrolls. */
const SCROLL_STEP = 675;
/** The displayed height of a 690 x 2,048 tile. */
const TILE_HEIGHT = 1158;

// Without animation, a key press scrolls by an exact distance at once.
test.use({ reducedMotion: 'reduce' });

/** Lists the images that are at least partly on screen, from the top. */
function listVisibleTiles(page: Page) {
  return getComicPage(page)
    .getByRole('img')
    .evaluateAll((images: HTMLImageElement[]) =>
      images
        .map((image) => {
          const { top, bottom } = image.getBoundingClientRect();
          return { top, bottom, naturalWidth: image.naturalWidth, naturalHeight: image.naturalHeight };
        })
        .filter(({ top, bottom }) => bottom > 0 && top < window.innerHeight),
    );
}

async function expectFirstTileTop(page: Page, expectedTop: number) {
  await expect.poll(async () => (await listVisibleTiles(page))[0]?.top).toBe(expectedTop);
}

/** Waits until the scroll is stored, because until then its event can still hide the bars. */
async function scrollOneStep(page: Page) {
  await page.keyboard.press('ArrowRight');
  await expectFirstTileTop(page, -SCROLL_STEP);
  await expect(getBookCard(page)).toContainText(/[1-9]%/);
}

/** Opens a 690 x 31,200 strip, and scrolls until its first two tiles meet on screen. */
async function scrollIntoTallStrip(page: Page) {
  await launchWithComic(page, createTallWebtoon());
  await scrollOneStep(page);
}

test('a 690 × 31,200 strip is drawn in tiles of full resolution, without a gap', async ({ page }) => {
  await scrollIntoTallStrip(page);
  const seamY = TILE_HEIGHT - SCROLL_STEP;
  await expect
    .poll(() => listVisibleTiles(page))
    .toMatchObject([
      { naturalWidth: 690, naturalHeight: 2048, bottom: seamY + 1 },
      { naturalWidth: 690, naturalHeight: 2048, top: seamY },
    ]);
});

test('a webtoon resumes at the exact position inside a strip', async ({ page }) => {
  await scrollIntoTallStrip(page);
  await pressBarButton(page, 'Back');
  await expect(getBookCard(page)).toContainText('3%');
  await page.reload();
  await openComic(page);
  await expectFirstTileTop(page, -SCROLL_STEP);
});

test('a webtoon zooms with a pinch, and back with a double tap', async ({ page }) => {
  await launchWithComic(page, SLICES);
  await pinchOut(page);
  await doubleTap(page, 195, 422);
  await expectBounds(getComicPage(page), { x: 0, width: 390 });
});

test('a zoomed webtoon scrolls on to its end', async ({ page }) => {
  await launchWithComic(page, createZip(createPageEntries(2, { width: 39, height: 78 })));
  await doubleTap(page, 195, 422);
  await expectBounds(getComicPage(page), { width: 780 });
  await expect(async () => {
    await dragTouches(page, [{ from: { x: 195, y: 640 }, to: { x: 195, y: 20 } }]);
    expect(await getPageLabel(page).textContent()).toBe('2/2');
  }).toPass({ intervals: [0], timeout: 30_000 });
  await expectBounds(getComicPage(page), { width: 780 });
});

test('in Paged mode a strip keeps its position, and a swipe turns to the next', async ({ page }) => {
  await launchWithComic(page, createZip(createPageEntries(2, { width: 39, height: 400 })));
  await scrollOneStep(page);
  await setReadingMode(page, 'Paged');
  await expectFirstTileTop(page, -SCROLL_STEP);
  await swipeScreen(page, 'left');
  await expect(getPageLabel(page)).toHaveText('2/2');
});

test('a volume key pressed as the first page appears is not dropped', async ({ page }) => {
  await page.addInitScript(() => {
    new MutationObserver((_, observer) => {
      if (!document.querySelector('[data-testid=comic-page]')) return;
      observer.disconnect();
      window.dispatchEvent(new KeyboardEvent('keydown', { key: 'ArrowRight' }));
    }).observe(document, { childList: true, subtree: true });
  });
  await launchWithComic(page, SLICES);
  await expectFirstTileTop(page, -SCROLL_STEP);
});
