import { expect } from '@playwright/test';

import { commonStrings } from '../../../src/ui/strings/common';
import { contentsStrings } from '../../../src/ui/strings/contents';
import { displayStrings } from '../../../src/ui/strings/display';
import { editingStrings } from '../../../src/ui/strings/editing';
import { libraryStrings } from '../../../src/ui/strings/library';
import { mediaLabels, readAloudStrings } from '../../../src/ui/strings/read-aloud';
import { readerStrings } from '../../../src/ui/strings/reader';
import { searchStrings } from '../../../src/ui/strings/search';
import { createComic } from '../../fixtures/comics';
import { generateNovel } from '../../fixtures/novels';
import { getBookCard, getButton, importFiles, launchApp, openTextBook, pressBarButton } from './app';

const NOVEL_TITLE = '등대';
const COMIC_TITLE = '등불';

/** Opens each screen and its main sheets in `language`, and calls `checkScreen` with the name of each. */
export async function visitScreens(page, language, checkScreen) {
  const common = commonStrings[language];
  const library = libraryStrings[language];
  const reader = readerStrings[language];
  const readAloud = readAloudStrings[language];
  const editing = editingStrings[language];
  const pressButton = (name) => getButton(page, name).press('Enter');

  async function checkSheet(screenName, closeLabel = common.close) {
    await expect(page.getByRole('dialog')).toBeVisible();
    await checkScreen(screenName);
    await pressButton(closeLabel);
  }

  async function visitLibrary() {
    await pressButton(library.bookOptions(NOVEL_TITLE));
    await checkSheet('book menu', library.rename);
    await checkSheet('rename dialog', common.cancel);
    await pressButton(library.sort);
    await checkSheet('sort menu');
    await pressButton(library.libraryOptions);
    await checkSheet('library menu', library.selectBooks);
    await checkScreen('selection');
    await pressButton(common.done);
    await pressButton(library.settings);
    await expect(page.getByRole('switch').first()).toBeVisible();
    await checkScreen('settings');
    await pressButton(common.back);
  }

  async function visitReader(readerName) {
    await pressBarButton(page, contentsStrings[language].addBookmark);
    await checkScreen(readerName);
    await pressButton(reader.contents);
    await page.getByRole('tab').last().click();
    await expect(page.getByTestId('bookmark-entry')).toBeVisible();
    await checkSheet(`${readerName} contents`);
    await pressBarButton(page, reader.displaySettings);
    await checkSheet(`${readerName} display settings`);
  }

  async function visitEditing() {
    await pressBarButton(page, reader.search);
    await page.getByPlaceholder(searchStrings[language].placeholder).fill('다');
    await page.keyboard.press('Enter');
    await expect(page.getByTestId('search-done')).toBeVisible();
    await checkScreen('search');
    await pressButton(searchStrings[language].replaceAll);
    await checkSheet('replace all');
    await pressButton(common.back);
    await pressBarButton(page, reader.edit);
    await page.getByRole('textbox', { name: editing.pageText }).fill('고친 글');
    await checkScreen('edit page');
    await pressButton(common.save);
    await pressBarButton(page, common.more);
    await checkSheet('reader menu', reader.edits);
    await expect(page.getByTestId('edit-entry').first()).toBeVisible();
    await checkScreen('edits');
    await pressButton(common.back);
  }

  async function visitReadAloud() {
    await pressBarButton(page, readAloud.readAloud);
    await pressButton(mediaLabels[language].pause);
    await checkScreen('read-aloud bar');
    await pressButton(readAloud.speechSettings);
    await checkSheet('speech settings');
    await pressButton(readAloud.sleepTimer);
    await checkSheet('sleep timer');
  }

  await launchApp(page, '?speech=fake');
  await importFiles(page, {
    [`${NOVEL_TITLE}.txt`]: generateNovel(),
    [`${COMIC_TITLE}.cbz`]: createComic(2),
  });
  await expect(getBookCard(page)).toHaveCount(2);
  await expect(getButton(page, common.cancel)).toBeHidden();
  await checkScreen('library');
  await visitLibrary();

  await openTextBook(page, NOVEL_TITLE);
  await visitReader('text reader');
  await pressBarButton(page, reader.displaySettings);
  await pressButton(displayStrings[language].encoding);
  await checkSheet('encoding');
  await visitEditing();
  await visitReadAloud();
  await pressBarButton(page, common.back);

  await getBookCard(page, COMIC_TITLE).press('Enter');
  await visitReader('comic reader');
}
