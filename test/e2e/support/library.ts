import { expect } from '@playwright/test';

import { generateNovel } from '../../fixtures/novels';
import { getBookCard, getButton, importFiles, launchApp } from './app';

/** Maps a file name for each title to a different short novel. */
export function createNovelFiles(titles) {
  return Object.fromEntries(
    titles.map((title, index) => [`${title}.txt`, generateNovel({ language: 'en', seed: index + 1 })]),
  );
}

export async function launchWithBooks(page, titles) {
  await launchApp(page);
  await importFiles(page, createNovelFiles(titles));
  await expect(page.getByRole('status')).toContainText(/added/i);
}

export function expectBookTitles(page, titles) {
  return expect(getBookCard(page)).toHaveText(titles.map((title) => new RegExp(title)));
}

export async function chooseBookAction(page, title, actionName) {
  await getBookCard(page, title).hover();
  await page.mouse.down();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.mouse.up();
  await getButton(page, actionName).click();
}

/** The dev entry treats a dropped file as one that another app opens. */
export function openWithApp(page, fileName, text) {
  return page.evaluate(
    ([name, content]) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([content], name));
      window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
    },
    [fileName, text],
  );
}
