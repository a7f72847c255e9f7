import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export async function launchApp(page, query = '') {
  await page.goto(`/${query}`);
}

/** Closes the app at `url`, and deletes its files and database. */
export async function uninstallApp(page, url) {
  await page.goto('about:blank');
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.clearDataForOrigin', { origin: new URL(url).origin, storageTypes: 'all' });
  await devTools.detach();
}

/** Answers the file dialog that `trigger` opens. `files` maps each file name to a string or bytes. */
export async function chooseFiles(page, trigger, files) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), trigger.click()]);
  await fileChooser.setFiles(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}

export function importFiles(page, files) {
  return chooseFiles(page, page.getByRole('button', { name: /^(Import|가져오기)$/ }).first(), files);
}

export function getBookCard(page, title = '') {
  return page.getByTestId('book-card').filter({ hasText: title });
}

export function getReaderPage(page) {
  return page.getByTestId('reader-page');
}

export async function openTextBook(page, title = '') {
  await getBookCard(page, title).click();
  await expect(getReaderPage(page)).toBeVisible();
}

/** Launches the app, imports one text book and opens it. */
export async function launchWithTextBook(page, fileName, content, query = '') {
  await launchApp(page, query);
  await importFiles(page, { [fileName]: content });
  await openTextBook(page);
}

export async function tapScreen(page, xFraction, yFraction = 0.4) {
  const { width, height } = page.viewportSize();
  await page.touchscreen.tap(width * xFraction, height * yFraction);
}

/** Shows a reader's bars, unless they are already visible. */
export async function showBars(page) {
  const slider = page.getByRole('slider', { name: /^(Progress|진행률)$/ });
  if (!(await slider.isVisible()))
    await page.getByRole('button', { name: /^(Show or hide|메뉴 보이기)/ }).press('Enter');
  await expect(slider).toBeVisible();
}

/** Presses a button of a reader's top bar. */
export async function pressBarButton(page, name) {
  await showBars(page);
  await getButton(page, name).click();
}

/** Turns a text page with a volume key and waits for the new page. */
export async function turnPage(page, key = 'ArrowRight') {
  const previousPage = await getReaderPage(page).innerHTML();
  await page.keyboard.press(key);
  await expect.poll(() => getReaderPage(page).innerHTML(), { intervals: [10] }).not.toBe(previousPage);
}

/** Taps the slider `name` at `fraction` of its length. */
export async function setSlider(page, name, fraction) {
  const thumbRadius = 10;
  const slider = page.getByRole('slider', { name, exact: true });
  await slider.scrollIntoViewIfNeeded();
  const { width, height } = await slider.boundingBox();
  await slider.tap({ position: { x: thumbRadius + fraction * (width - 2 * thumbRadius), y: height / 2 } });
}

/** Moves real touches across the screen. Each path is `{ from: { x, y }, to: { x, y } }`. */
export async function dragTouches(page, paths, stepCount = 8) {
  const devTools = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step += 1) {
    const touchPoints = paths.map(({ from, to }, id) => ({
      id,
      x: from.x + ((to.x - from.x) * step) / stepCount,
      y: from.y + ((to.y - from.y) * step) / stepCount,
    }));
    await devTools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await devTools.detach();
}

export function swipeScreen(page, direction) {
  const { width, height } = page.viewportSize();
  const left = { x: width * 0.2, y: height * 0.4 };
  const right = { x: width * 0.8, y: height * 0.4 };
  return dragTouches(page, [direction === 'left' ? { from: right, to: left } : { from: left, to: right }]);
}

export async function expectNoAxeViolations(page) {
  // Polling waits out fade-ins, during which the measured contrast is too low.
  await expect
    .poll(async () => {
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      return violations.map(({ id, nodes }) => ({ id, elements: nodes.map((node) => node.html) }));
    })
    .toEqual([]);
}
