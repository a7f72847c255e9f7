import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { generateNovel } from '../fixtures/novels';
import { createZip } from '../fixtures/zip';
import {
  expectNoAxeViolations,
  getButton,
  getReaderPage,
  importFiles,
  launchApp,
  launchWithTextBook,
  openTextBook,
  pressBarButton,
  turnPage,
} from './support/app';
import { createNovelFiles, expectBookTitles, launchWithBooks, openWithApp } from './support/library';
import { expect, test } from './support/test';

test('a refused file gets a toast with its name and the cause, and the others are imported', async ({
  page,
}) => {
  await launchApp(page);
  await importFiles(page, { 'Blank.txt': '', ...createNovelFiles(['Compass']) });
  await expect(page.getByRole('alert')).toContainText('Blank.txt: This file is empty.');
  await expectBookTitles(page, ['Compass']);
});

test('a directory ends with a summary of what was added and skipped', async ({ page }, testInfo) => {
  const directory = testInfo.outputPath('Sea');
  const files = {
    ...createNovelFiles(['Anchor', 'Beacon']),
    '1.pdf': 'x',
    '2.pdf': 'x',
    '3.pdf': 'x',
    'Blank.txt': '',
  };
  await mkdir(directory, { recursive: true });
  for (const [name, content] of Object.entries(files)) await writeFile(join(directory, name), content);

  await launchApp(page);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Add a folder').click(),
  ]);
  await chooser.setFiles(directory);

  const summary = page.getByRole('dialog', { name: 'Import summary' });
  await expect(summary).toContainText(
    /Skipped: 4.*Blank\.txt\s*This file is empty\..*Added to your library: 2/,
  );
  await expectNoAxeViolations(page);
});

test('the end of a volume from a bundle offers the next', async ({ page }) => {
  const volumes = [10, 2, 1].map((number) => ({
    name: `등대 ${number}권.txt`,
    content: `${number}번째 밤이었다.`,
  }));
  await launchApp(page);
  await importFiles(page, { '등대.zip': createZip(volumes) });
  await expectBookTitles(page, ['등대 1권', '등대 2권', '등대 10권']);

  await openTextBook(page, '등대 2권');
  await page.keyboard.press('ArrowRight');
  await getButton(page, 'Next: 등대 10권').click();
  await expect(getReaderPage(page)).toContainText('10번째 밤이었다.');
});

test('the same file again points to the book already there', async ({ page }) => {
  await launchWithBooks(page, ['Anchor']);
  await importFiles(page, createNovelFiles(['Copy']));
  await expect(page.getByRole('status')).toContainText(/Already in your library\s*Anchor/);
  await getButton(page, 'Open').click();
  await expect(getReaderPage(page)).toBeVisible();
});

test('a book from another app is imported and opened, from any screen', async ({ page }) => {
  await launchApp(page);
  await getButton(page, 'Settings').click();
  await openWithApp(page, 'Letter.txt', 'The letter came by sea.');
  await expect(getReaderPage(page)).toContainText('The letter came by sea.');
  await pressBarButton(page, 'Back');
  await expectBookTitles(page, ['Letter']);
});

test('a serial that gains chapters while it is open reopens on the same page', async ({ page }) => {
  await launchWithTextBook(page, '등대 1-3화.txt', generateNovel({ chapterCount: 3 }));
  await turnPage(page);
  await turnPage(page);
  const pageText = await getReaderPage(page).textContent();

  await openWithApp(page, '등대 1-5화.txt', generateNovel({ chapterCount: 5 }));
  await expect(page.getByRole('dialog', { name: 'Update “등대 1-3화”?' })).toBeVisible();
  await expectNoAxeViolations(page);
  const previousPage = await getReaderPage(page).elementHandle();
  await getButton(page, 'Update').click();
  await previousPage.waitForElementState('hidden');
  await expect(getReaderPage(page)).toHaveText(pageText);

  await pressBarButton(page, 'Back');
  await expectBookTitles(page, ['등대 1-5화']);
});
