import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { createComic } from '../fixtures/comics';
import { createEpub } from '../fixtures/epub';
import { createFont } from '../fixtures/fonts';
import { encodeCp949, generateNovel } from '../fixtures/novels';
import {
  chooseFiles,
  expectNoAxeViolations,
  getBookCard,
  getButton,
  getReaderPage,
  importFiles,
  launchApp,
  openTextBook,
  pressBarButton,
  showBars,
  turnPage,
  uninstallApp,
} from './support/app';
import { getComicPage, getPageLabel } from './support/comics';
import { changeDisplaySettings } from './support/reader';
import { expectImportedFont, loadFontInReader, openSettingsFromReader } from './support/settings';
import { expect, test } from './support/test';

const BOOKS = {
  '등대지기.txt': encodeCp949(generateNovel()),
  'lighthouse.epub': createEpub({
    title: 'The Lighthouse',
    chapters: [
      { title: 'Dusk', body: '<p>The keeper lit the lamp.</p>' },
      { title: 'Dawn', body: '<p>The fog lifted at last.</p>' },
    ],
  }),
  'Lantern.cbz': createComic(4),
};

async function saveBackup(page: Page): Promise<Buffer> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Save a backup').click(),
  ]);
  return readFile(await download.path());
}

function restoreBackup(page: Page, backup: Uint8Array): Promise<void> {
  return chooseFiles(page, getButton(page, 'Restore a backup'), { 'backup.zip': backup });
}

/** Deletes the app's files and database, and launches it again. */
async function reinstallApp(page: Page): Promise<void> {
  await uninstallApp(page, page.url());
  await launchApp(page);
  await expect(page.getByText('No books yet')).toBeVisible();
}

/** Leaves the reader, and waits until the library has moved the book `title` to the front. */
async function returnToLibrary(page: Page, title: string): Promise<void> {
  await pressBarButton(page, 'Back');
  await expect(getBookCard(page).first()).toContainText(title);
}

async function openComicByTitle(page: Page, title: string): Promise<void> {
  await getBookCard(page, title).click();
  await expect(getComicPage(page).getByRole('img').first()).toBeVisible();
}

async function editAndBookmarkPage(page: Page, insertedText: string): Promise<void> {
  await pressBarButton(page, 'Edit');
  const field = page.getByRole('textbox');
  await expect(field).not.toBeEmpty();
  await field.fill((await field.inputValue()).replace(' ', ` ${insertedText} `));
  await getButton(page, 'Save').click();
  await expect(getReaderPage(page)).toContainText(insertedText);
  await pressBarButton(page, 'Bookmark');
  await expect(getButton(page, 'Remove bookmark')).toBeVisible();
}

test('a backup restored into an empty app has every book, position, edit, bookmark, font and setting', async ({
  page,
}) => {
  await launchApp(page);
  await importFiles(page, BOOKS);
  await expect(getBookCard(page)).toHaveCount(3);
  await openTextBook(page, '등대지기');
  await changeDisplaySettings(page, ['radio', 'Sage'], ['button', 'Increase size']);
  await loadFontInReader(page, createFont());
  await turnPage(page);
  await editAndBookmarkPage(page, '고친말');
  const expectedNovelText = await getReaderPage(page).textContent();
  await returnToLibrary(page, '등대지기');
  await openTextBook(page, 'The Lighthouse');
  await turnPage(page);
  await returnToLibrary(page, 'The Lighthouse');
  await openComicByTitle(page, 'Lantern');
  await page.keyboard.press('ArrowRight');
  await expect(getPageLabel(page)).toHaveText('2/4');
  await openSettingsFromReader(page);
  const backup = await saveBackup(page);

  await reinstallApp(page);
  await getButton(page, 'Settings').click();
  await restoreBackup(page, backup);

  await expect(page.getByRole('main').getByText('3 books added.')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Sage' })).toBeChecked();
  await getButton(page, 'Back').click();
  await openTextBook(page, '등대지기');
  await expect(getReaderPage(page)).toHaveText(expectedNovelText!);
  await expectImportedFont(page);
  await showBars(page);
  await expect(getButton(page, 'Remove bookmark')).toBeVisible();
  await returnToLibrary(page, '등대지기');
  await openTextBook(page, 'The Lighthouse');
  await expect(getReaderPage(page)).toHaveText('The fog lifted at last.');
  await returnToLibrary(page, 'The Lighthouse');
  await openComicByTitle(page, 'Lantern');
  await expect(getPageLabel(page)).toHaveText('2/4');
});

test('a damaged backup is refused with the reason', async ({ page }) => {
  await launchApp(page);
  await getButton(page, 'Settings').click();
  await restoreBackup(page, (await saveBackup(page)).subarray(0, 200));
  await expect(page.getByRole('alert')).toContainText('This backup is damaged. Nothing was changed.');
});

test('the progress dialog of a restore passes axe', async ({ page }) => {
  await launchApp(page);
  await getButton(page, 'Settings').click();
  // A read that never finishes keeps the dialog open.
  await page.evaluate(() => {
    Blob.prototype.arrayBuffer = () => new Promise(() => {});
  });
  await restoreBackup(page, new Uint8Array(100));
  await expect(page.getByRole('progressbar', { name: 'Checking the backup' })).toBeVisible();
  await expectNoAxeViolations(page);
});
