import { createEpub } from '../fixtures/epub';
import { createPng } from '../fixtures/images';
import { encodeCp949, generateNovel } from '../fixtures/novels';
import {
  expectNoAxeViolations,
  getButton,
  getReaderPage,
  launchWithTextBook,
  pressBarButton,
  turnPage,
} from './support/app';
import { editPage, getPageField, readExportedFile, searchBook, typePageChange } from './support/editing';
import { expect, test } from './support/test';

const NOVEL = generateNovel({ language: 'en' }).replace(
  'Chapter 1\n\n',
  'Chapter 1\n\nThe lighthuose was dark.\n\n',
);

/** Makes SQLite reject each write of an edit, by breaking the statement on its way to the database worker. */
function failEditWrites(page) {
  return page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message, ...otherArguments) {
      if (message.data?.source?.startsWith('insert into "page_edits"'))
        message.data.source = 'not a statement';
      postMessage.call(this, message, ...otherArguments);
    };
  });
}

test('acceptance check 8: Save keeps the page with the fix, and the exported file has it', async ({
  page,
}) => {
  const text = `프롤로그\n\n바람이 불었다.\n\n${generateNovel().replace('1화\n\n', '1화\n\n등대에 불이 켜젓다.\n\n')}`;
  await launchWithTextBook(page, 'Lighthouse.txt', encodeCp949(text));
  await turnPage(page);
  const pageText = await getReaderPage(page).textContent();

  await editPage(page, '켜젓다', '켜졌다');
  await expect(getReaderPage(page)).toHaveText(pageText.replace('켜젓다', '켜졌다'));

  await pressBarButton(page, 'More');
  expect(await readExportedFile(page)).toEqual({
    name: 'Lighthouse.txt',
    text: text.replace('켜젓다', '켜졌다'),
  });
});

test('exports an edited book from the library', async ({ page }) => {
  await launchWithTextBook(page, 'Harbour.txt', NOVEL);
  await editPage(page, 'lighthuose', 'lighthouse');
  await pressBarButton(page, 'Back');

  await getButton(page, 'Options for Harbour').click();
  expect((await readExportedFile(page)).text).toBe(NOVEL.replace('lighthuose', 'lighthouse'));
});

test('edits the text in view in scroll mode, and stays there', async ({ page }) => {
  await launchWithTextBook(page, 'Harbour.txt', NOVEL);
  await turnPage(page);
  await pressBarButton(page, 'Display settings');
  await page.getByRole('radio', { name: 'Scroll', exact: true }).click();
  await getButton(page, 'Close').click();

  await typePageChange(page, /\./, '!');
  const typedText = await getPageField(page).inputValue();
  await getButton(page, 'Save').click();
  await expect(getPageField(page)).toBeHidden();

  await pressBarButton(page, 'Edit');
  await expect(getPageField(page)).toHaveValue(typedText);
});

test('asks before unsaved changes are discarded', async ({ page }) => {
  await launchWithTextBook(page, 'Harbour.txt', NOVEL);
  await typePageChange(page, 'lighthuose', 'lighthouse');
  await expectNoAxeViolations(page);

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Keep editing').click();
  await expect(getPageField(page)).toHaveValue(/lighthouse/);

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Discard').click();
  await expect(getReaderPage(page).getByText('lighthuose')).toBeVisible();
});

test('a failed write keeps the typed text in the field and the book as it was', async ({ page }) => {
  await launchWithTextBook(page, 'Harbour.txt', NOVEL);
  await typePageChange(page, 'lighthuose', 'lighthouse');
  await failEditWrites(page);

  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Your changes were not saved');
  await expect(getPageField(page)).toHaveValue(/lighthouse/);
  await expect(getReaderPage(page)).toContainText('lighthuose');
});

test('an EPUB keeps its emphasis and image through an edit', async ({ page }) => {
  const body = '<p>Teh <em>grey</em> sea.</p><img src="map.png" alt="Map"/><p>The end.</p>';
  const epub = createEpub({ chapters: [{ title: 'One', body }], files: { 'map.png': createPng(200, 100) } });
  await launchWithTextBook(page, 'Harbour.epub', epub);

  await editPage(page, 'Teh grey sea', 'The grey ocean');
  await expect(getReaderPage(page).getByText('grey', { exact: true })).toHaveCSS('font-style', 'italic');
  await expect(getReaderPage(page).getByRole('img', { name: 'Map' })).toBeVisible();
});

test('replaces a name everywhere with its particles, and undoes that in one step', async ({ page }) => {
  await launchWithTextBook(page, 'Names.txt', '철수가 웃었다. 철수는 철수가방을 들었다. 모두 철수를 보았다.');
  await searchBook(page, '철수');
  await getButton(page, 'Replace all').click();
  await page.getByRole('textbox', { name: 'Replace with' }).fill('민혁');
  await expect(page.getByRole('switch', { name: 'Correct particles' })).toBeChecked();
  await expect(page.getByTestId('replace-preview').first()).toContainText('철수가 민혁이');
  await expectNoAxeViolations(page);

  await getButton(page, 'Replace 4 matches').click();
  await expect(page.getByTestId('search-done')).toHaveText('No matches');
  await expect(getReaderPage(page)).toContainText(
    '민혁이 웃었다. 민혁은 민혁가방을 들었다. 모두 민혁을 보았다.',
  );

  await getButton(page, 'Undo').click();
  await expect(page.getByTestId('search-done')).toHaveText('4 matches');
});

test('visits an edit from the list', async ({ page }) => {
  await launchWithTextBook(page, 'Harbour.txt', NOVEL);
  await editPage(page, 'dark', 'unlit');
  await turnPage(page);
  await pressBarButton(page, 'More');
  await getButton(page, 'Edits').click();
  await expect(page.getByTestId('edit-entry')).toContainText('dark unlit');
  await expectNoAxeViolations(page);

  await page.getByTestId('edit-entry').click();
  await expect(getReaderPage(page).getByTestId('highlight')).toHaveText('unlit');
});

test('reverts an edit from the list', async ({ page }) => {
  await launchWithTextBook(page, 'Harbour.txt', NOVEL);
  await editPage(page, 'dark', 'unlit');
  await pressBarButton(page, 'More');
  await getButton(page, 'Edits').click();

  await getButton(page, 'Revert').click();
  await getButton(page.getByRole('dialog'), 'Revert').click();
  await expect(page.getByText('No edits yet')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getReaderPage(page)).toContainText('was dark');
});

test('Replace all leaves out parts of longer words, until "Whole words only" is off', async ({ page }) => {
  await launchWithTextBook(page, 'Names.txt', 'Ann cannot find Ann’s annual pass.');
  await searchBook(page, 'Ann');
  await getButton(page, 'Replace all').click();
  await page.getByRole('textbox', { name: 'Replace with' }).fill('Anne');
  await expect(getButton(page, 'Replace 2 matches')).toBeVisible();
  await page.getByRole('switch', { name: 'Whole words only' }).click();
  await expect(getButton(page, 'Replace 4 matches')).toBeVisible();
});
