import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { getButton, getReaderPage, pressBarButton } from './app';

export function getSearchField(page) {
  return page.getByRole('textbox', { name: 'Search', exact: true });
}

/** Opens the Search screen from the reader, and waits until the search for `query` has ended. */
export async function searchBook(page, query) {
  await pressBarButton(page, 'Search');
  await getSearchField(page).fill(query);
  await getSearchField(page).press('Enter');
  await expect(page.getByTestId('search-done')).toBeVisible();
}

export function getPageField(page) {
  return page.getByRole('textbox', { name: 'Page text' });
}

/** Opens the Edit page screen from the reader and changes its text, without saving. */
export async function typePageChange(page, oldText, newText) {
  await pressBarButton(page, 'Edit');
  await getPageField(page).fill((await getPageField(page).inputValue()).replace(oldText, newText));
}

export async function editPage(page, oldText, newText) {
  await typePageChange(page, oldText, newText);
  await getButton(page, 'Save').click();
  await expect(getPageField(page)).toBeHidden();
  await expect(getReaderPage(page)).toContainText(newText);
}

/** Presses Export TXT in the open menu, and resolves with the downloaded file's name and text. */
export async function readExportedFile(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export TXT').click(),
  ]);
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}
