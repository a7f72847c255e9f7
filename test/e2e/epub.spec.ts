import { createEpub } from '../fixtures/epub';
import { createPng } from '../fixtures/images';
import {
  dragTouches,
  expectNoAxeViolations,
  getBookCard,
  getButton,
  getReaderPage,
  importFiles,
  launchApp,
  launchWithTextBook,
  tapScreen,
  turnPage,
} from './support/app';
import { expect, test } from './support/test';

const FILES = { 'images/plate.png': createPng(600, 1200, [30, 90, 160]) };

function launchWithChapters(page, ...bodies: string[]) {
  const chapters = bodies.map((body, index) => ({ title: `Chapter ${index + 1}`, body }));
  return launchWithTextBook(page, 'book.epub', createEpub({ chapters, files: FILES }));
}

test('loads no remote resource and runs no script', async ({ page }) => {
  const scriptedSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 90 60" onload="top.hasRunScript = true">
    <image href="https://pictures.invalid/c.png" width="9" height="9"/></svg>`;
  const book = createEpub({
    chapters: [
      {
        head: '<link rel="stylesheet" href="https://styles.invalid/a.css"/>',
        body: `<script>top.hasRunScript = true</script><iframe src="https://frames.invalid/"></iframe>
          <img src="https://pictures.invalid/a.png" onerror="top.hasRunScript = true"/>
          <img src="chart.svg" alt="Chart"/><p><a href="https://links.invalid/">The tide came in.</a></p>`,
      },
    ],
    files: { 'chart.svg': scriptedSvg },
  });
  await launchWithTextBook(page, 'book.epub', book);

  await expect(page.getByRole('img', { name: 'Chart' })).toHaveJSProperty('complete', true);
  await expect(getReaderPage(page)).toHaveText('Image not availableThe tide came in.');
  await expect(page.getByRole('link')).toHaveCount(0);
  expect(await page.evaluate(() => 'hasRunScript' in window)).toBe(false);
});

test('draws emphasis, lists, tables and ruby', async ({ page }) => {
  await launchWithChapters(
    page,
    `<h1>Harbour</h1><p><i>Salt</i> and <b>bread</b></p><ol><li>Rope</li></ol><hr/>
    <table><tr><td>Busan</td><td>high</td></tr></table><p><ruby>灯<rt>ひ</rt></ruby></p>`,
  );
  const readerPage = getReaderPage(page);

  await expect(readerPage.getByText('Salt', { exact: true })).toHaveCSS('font-style', 'italic');
  await expect(readerPage.getByText('bread', { exact: true })).toHaveCSS('font-weight', '700');
  expect((await readerPage.textContent()).replaceAll('\u2060', '')).toContain('1.RopeBusan | high灯(ひ)');
  await expectNoAxeViolations(page);
});

test('follows an internal link and returns', async ({ page }) => {
  await launchWithChapters(
    page,
    '<p>See <a href="chapter-2.xhtml#storm">the storm</a>.</p>',
    `${'<p>Calm water.</p>'.repeat(60)}<p id="storm">The mast broke.</p>`,
  );

  await page.getByRole('link', { name: 'the storm' }).tap();
  await expect(getReaderPage(page)).toContainText('The mast broke.');
  await page.getByRole('button', { name: /^Return to/ }).tap();
  await expect(getReaderPage(page)).toHaveText('See the storm.');
});

test('opens a footnote in the edge zone without turning the page', async ({ page }) => {
  await launchWithChapters(
    page,
    '<p align="right">A spring tide<a epub:type="noteref" href="chapter-2.xhtml#n1">1</a></p>',
    '<aside id="n1">It follows the full moon.</aside><aside id="n2">Another note.</aside>',
  );

  await page.getByRole('link', { name: '[1]' }).tap();
  const sheet = page.getByRole('dialog', { name: 'Note' });
  await expect(sheet).toHaveText('NoteIt follows the full moon.Go to note');
  await expectNoAxeViolations(page);
  await getButton(sheet, 'Close').tap();
  await expect(getReaderPage(page)).toContainText('A spring tide');
});

test.describe('a full-page picture', () => {
  test.beforeEach(async ({ page }) => {
    await launchWithChapters(
      page,
      '<p>Before.</p>',
      '<img src="images/plate.png" alt="The harbour"/>',
      '<p>After.</p>',
    );
    await turnPage(page);
    await expect(page.getByRole('img', { name: 'The harbour' })).toHaveJSProperty('naturalWidth', 600);
  });

  test('fills the screen after a tap in the centre', async ({ page }) => {
    await getButton(page, 'Zoom image').tap();

    const zoomedImage = page.getByRole('dialog').getByRole('img', { name: 'The harbour' });
    await expect(zoomedImage).toHaveJSProperty('width', page.viewportSize().width);
    await expectNoAxeViolations(page);
  });

  test('turns the page after a tap near its edge', async ({ page }) => {
    await tapScreen(page, 0.8);
    await expect(getReaderPage(page)).toHaveText('After.');
  });

  test('turns the page after a swipe that starts on its centre', async ({ page }) => {
    await getButton(page, 'Zoom image').tap({ trial: true });
    await dragTouches(page, [{ from: { x: 260, y: 300 }, to: { x: 20, y: 300 } }]);
    await expect(getReaderPage(page)).toHaveText('After.');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
});

test('opens a fixed-layout book of images in the comic reader', async ({ page }) => {
  const book = createEpub({
    metadata: '<meta property="rendition:layout">pre-paginated</meta>',
    chapters: [{ body: '<img src="images/plate.png"/>' }],
    files: FILES,
  });
  await launchApp(page);
  await importFiles(page, { 'comic.epub': book });
  await getBookCard(page).click();

  await expect(page.getByTestId('comic-page')).toBeVisible();
});
