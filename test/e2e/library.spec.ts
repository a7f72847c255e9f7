import {
  expectNoAxeViolations,
  getBookCard,
  getButton,
  getReaderPage,
  launchApp,
  launchWithTextBook,
  openTextBook,
  pressBarButton,
  setSlider,
  showBars,
} from './support/app';
import { editPage, readExportedFile } from './support/editing';
import { chooseBookAction, expectBookTitles, launchWithBooks } from './support/library';
import { expect, test } from './support/test';

async function readToMiddle(page, title) {
  await openTextBook(page, title);
  await showBars(page);
  await setSlider(page, 'Progress', 0.55);
  await expect(page.getByRole('button', { name: /0%/ }).filter({ visible: true })).toBeVisible();
  await pressBarButton(page, 'Back');
}

async function chooseSort(page, name) {
  await getButton(page, 'Sort').click();
  await page.getByRole('radio', { name }).click();
}

test('acceptance check 1: a fresh install shows the empty library with an Import button', async ({
  page,
}) => {
  await launchApp(page);
  await expect(page.getByText('No books yet')).toBeVisible();
  await expect(getButton(page, 'Import')).toBeVisible();
  await expectNoAxeViolations(page);
});

test('acceptance check 12: Title sorts alphabetically, and a search shows only its match', async ({
  page,
}) => {
  await launchWithBooks(page, ['Compass', 'anchor', 'Beacon']);
  await readToMiddle(page, 'Compass');
  await expectBookTitles(page, ['Compass', 'anchor', 'Beacon']);

  await chooseSort(page, 'Title');
  await expectBookTitles(page, ['anchor', 'Beacon', 'Compass']);
  await page.getByRole('textbox', { name: 'Search' }).fill('EAC');
  await expectBookTitles(page, ['Beacon']);
});

test('the sort and the layout are remembered', async ({ page }) => {
  await launchWithBooks(page, ['Anchor', 'Beacon']);
  await readToMiddle(page, 'Beacon');
  await getButton(page, 'Show as list').click();
  await expectBookTitles(page, ['Beacon', 'Anchor']);
  await chooseSort(page, 'Title');
  await expectBookTitles(page, ['Anchor', 'Beacon']);

  await page.reload();
  await expectBookTitles(page, ['Anchor', 'Beacon']);
  await expect(getButton(page, 'Show as grid')).toBeVisible();
});

test('a larger library offers the last read book and filters by reading status', async ({ page }) => {
  await launchWithBooks(page, ['Anchor', 'Beacon', 'Compass', 'Dock', 'Ebb', 'Ferry', 'Gull']);
  await readToMiddle(page, 'Beacon');
  await page.getByRole('checkbox', { name: 'Reading' }).click();
  await expectBookTitles(page, ['Beacon']);
  await expect(getBookCard(page)).toContainText(/5\d%/);
  await expectNoAxeViolations(page);

  await page.getByRole('button', { name: 'Continue reading: Beacon' }).click();
  await expect(getReaderPage(page)).toBeVisible();
});

test('a long press renames a book', async ({ page }) => {
  await launchWithBooks(page, ['Anchor']);
  await chooseBookAction(page, 'Anchor', 'Rename');
  await page.getByRole('textbox', { name: 'Title' }).fill('Harbour');
  await expectNoAxeViolations(page);
  await getButton(page, 'Save').click();
  await expectBookTitles(page, ['Harbour']);
});

test('a book is deleted only after confirmation', async ({ page }) => {
  await launchWithBooks(page, ['Anchor', 'Beacon']);
  await chooseBookAction(page, 'Anchor', 'Delete');
  await getButton(page, 'Cancel').click();
  await chooseBookAction(page, 'Beacon', 'Delete');
  await expectNoAxeViolations(page);
  await getButton(page, 'Delete').click();
  await expectBookTitles(page, ['Anchor']);
});

test('deleting an edited book offers its export first', async ({ page }) => {
  await launchWithTextBook(page, 'Anchor.txt', 'The shpi sailed.');
  await editPage(page, 'shpi', 'ship');
  await pressBarButton(page, 'Back');
  await chooseBookAction(page, 'Anchor', 'Delete');
  await expect(page.getByRole('dialog')).toContainText('You have edited this book.');
  expect((await readExportedFile(page)).text).toContain('The ship sailed.');
});

test('selected books go on a new shelf, which filters the library', async ({ page }) => {
  await launchWithBooks(page, ['Anchor', 'Beacon', 'Compass']);
  await chooseBookAction(page, 'Anchor', 'Select');
  await getBookCard(page, 'Compass').click();
  await expectNoAxeViolations(page);
  await getButton(page, 'Move to shelf').click();
  await getButton(page, 'New shelf').click();
  await page.getByRole('textbox', { name: 'Shelf name' }).fill('Sea');
  await page.keyboard.press('Enter');

  await getButton(page, 'Shelves').click();
  await expectNoAxeViolations(page);
  await page.getByRole('radio', { name: 'Sea' }).click();
  await expectBookTitles(page, ['Anchor', 'Compass']);
});

test('deleting all books at once empties the library', async ({ page }) => {
  await launchWithBooks(page, ['Anchor', 'Beacon']);
  await getButton(page, 'Library options').click();
  await getButton(page, 'Select books').click();
  await getButton(page, 'Select all').click();
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog', { name: 'Delete 2 books?' }), 'Delete').click();
  await expect(page.getByText('No books yet')).toBeVisible();
});

test('the library is sorted again before the reader leaves, so that no card moves after Back', async ({
  page,
}) => {
  await launchWithBooks(page, ['Anchor', 'Beacon']);
  await expectBookTitles(page, ['Anchor', 'Beacon']);
  await openTextBook(page, 'Beacon');
  await expectBookTitles(page, ['Beacon', 'Anchor']);
});
