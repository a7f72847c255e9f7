import { createComic, createPageEntries, RIGHT_TO_LEFT_INFO } from '../fixtures/comics';
import { createPng } from '../fixtures/images';
import { createZip } from '../fixtures/zip';
import {
  dragTouches,
  expectNoAxeViolations,
  getButton,
  pressBarButton,
  setSlider,
  showBars,
  swipeScreen,
  tapScreen,
} from './support/app';
import {
  doubleTap,
  expectBounds,
  getBounds,
  getComicPage,
  getPageLabel,
  launchWithComic,
  openComic,
  pinchOut,
  setReadingMode,
} from './support/comics';
import { expect, test } from './support/test';

const MANGA = createZip([...createPageEntries(20), RIGHT_TO_LEFT_INFO]);
const EPISODES = createZip(
  ['1화/', '2화/', '3화/'].flatMap((directory) => createPageEntries(4, { directory })),
);

test('acceptance check 11: in Manga mode a swipe right advances, and a double tap zooms to 2×', async ({
  page,
}) => {
  await launchWithComic(page, createComic(20));
  await setReadingMode(page, 'Manga');
  await swipeScreen(page, 'right');
  await expect(getPageLabel(page)).toHaveText('2/20');
  await expectBounds(getComicPage(page), { x: 0, width: 390 });

  await doubleTap(page, 195, 422);
  await expectBounds(getComicPage(page), { width: 780 });
});

test('a double tap zooms at the finger, and another zooms back', async ({ page }) => {
  await launchWithComic(page, createComic(3));
  await doubleTap(page, 100, 422);
  await expectBounds(getComicPage(page), { x: -100, width: 780 });
  await doubleTap(page, 370, 422);
  await expectBounds(getComicPage(page), { x: 0, width: 390 });
  await expect(getPageLabel(page)).toHaveText('1/3');
});

test('a pinched page pans up to its edge, and only a further swipe turns it', async ({ page }) => {
  await launchWithComic(page, MANGA);
  await pinchOut(page);
  await dragTouches(page, [{ from: { x: 10, y: 400 }, to: { x: 385, y: 400 } }]);
  await expectBounds(getComicPage(page), { x: 0 });
  await expect(getPageLabel(page)).toHaveText('1/20');

  await swipeScreen(page, 'right');
  await expect(getPageLabel(page)).toHaveText('2/20');
  await expectBounds(getComicPage(page), { x: 0, width: 390 });
});

test('Manga mode mirrors the tap zones and the slider', async ({ page }) => {
  await launchWithComic(page, MANGA);
  await tapScreen(page, 0.1);
  await expect(getPageLabel(page)).toHaveText('2/20');
  await tapScreen(page, 0.5);
  await setSlider(page, 'Progress', 0);
  await expect(getComicPage(page).getByRole('img', { name: 'Page 20' })).toBeVisible();
});

test('quick taps at the edge each turn a page', async ({ page }) => {
  await launchWithComic(page, createComic(5));
  await doubleTap(page, 370, 422);
  await expect(getPageLabel(page)).toHaveText('3/5');
});

test('the next page is loaded before the turn', async ({ page }) => {
  await launchWithComic(page, createComic(3));
  await expect(page.getByAltText('Page 2')).toHaveJSProperty('naturalWidth', 40);
});

test('a comic reopens in its mode and at its page', async ({ page }) => {
  await launchWithComic(page, createComic(5));
  await page.keyboard.press('ArrowRight');
  await expect(getPageLabel(page)).toHaveText('2/5');
  await setReadingMode(page, 'Manga');
  await page.reload();
  await openComic(page);
  await swipeScreen(page, 'right');
  await expect(getPageLabel(page)).toHaveText('3/5');
});

test('landscape shows the cover alone, and then two pages in reading order', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await launchWithComic(page, MANGA);
  await expect(getComicPage(page).getByRole('img')).toHaveCount(1);
  await page.keyboard.press('ArrowRight');
  await expect(getPageLabel(page)).toHaveText('2–3/20');
  await expectBounds(page.getByAltText('Page 3'), { x: 162, width: 260 });
  expect(await getBounds(page.getByAltText('Page 2'))).toMatchObject({ x: 422, width: 260 });
});

test('a page that cannot be decoded shows a placeholder, and the next one reads', async ({ page }) => {
  const truncatedPage = { name: '1a.png', content: createPng(40, 60).subarray(0, 33) };
  await launchWithComic(page, createZip([...createPageEntries(2), truncatedPage]));
  await page.keyboard.press('ArrowRight');
  await expect(getComicPage(page)).toContainText('Page 2 could not be shown');
  await swipeScreen(page, 'left');
  await expect(getComicPage(page).getByRole('img', { name: 'Page 3' })).toBeVisible();
});

test('the episode list jumps to a folder, with a way back', async ({ page }) => {
  await launchWithComic(page, EPISODES);
  await pressBarButton(page, 'Contents');
  await page.getByRole('button', { name: /3화/ }).click();
  await expect(getPageLabel(page)).toHaveText('9/12');
  await getButton(page, 'Return to 1/12').click();
  await expect(getPageLabel(page)).toHaveText('1/12');
});

test('a bookmark leads back to its page', async ({ page }) => {
  await launchWithComic(page, EPISODES);
  await pressBarButton(page, 'Bookmark');
  await expect(getButton(page, 'Remove bookmark')).toBeVisible();
  await setSlider(page, 'Progress', 1);
  await pressBarButton(page, 'Contents');
  await page.getByRole('tab', { name: 'Bookmarks' }).click();
  await page.getByTestId('bookmark-entry').click();
  await expect(getPageLabel(page)).toHaveText('1/12');
});

test('the comic reader and its sheets pass the accessibility checks', async ({ page }) => {
  await launchWithComic(page, EPISODES);
  await showBars(page);
  await expectNoAxeViolations(page);
  for (const sheetName of ['Contents', 'Display settings']) {
    await pressBarButton(page, sheetName);
    await expectNoAxeViolations(page);
    await getButton(page, 'Close').click();
  }
});
