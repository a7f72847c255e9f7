import { encodeCp949, generateNovel } from '../fixtures/novels';
import {
  expectNoAxeViolations,
  getButton,
  getReaderPage,
  launchWithTextBook,
  pressBarButton,
  setSlider,
} from './support/app';
import { getSearchField, searchBook } from './support/editing';
import { expect, test } from './support/test';

/** Has the word "albatross" once in each of five chapters. */
const NOVEL = Array.from({ length: 5 }, (_, index) => {
  const chapter = generateNovel({
    language: 'en',
    chapterCount: 1,
    firstChapterNumber: index + 1,
    seed: index,
  });
  return `${chapter}Albatross number ${index + 1} flew past.\n\n`;
}).join('');

test('acceptance check 6: lists five results, and highlights the third on its page', async ({ page }) => {
  await launchWithTextBook(page, 'Harbour.txt', NOVEL);
  await searchBook(page, 'albatross');
  await expect(page.getByTestId('search-done')).toHaveText('5 matches');
  const results = page.getByTestId('search-result');
  await expect(results).toHaveCount(5);
  await expect(results.nth(2)).toContainText('Chapter 3');
  await expectNoAxeViolations(page);

  await results.nth(2).click();
  await expect(getReaderPage(page).getByTestId('highlight')).toHaveText('Albatross');
  await expect(getReaderPage(page)).toContainText('Albatross number 3');
});

test('says so when there are no matches', async ({ page }) => {
  await launchWithTextBook(page, 'Harbour.txt', NOVEL);
  await searchBook(page, '(.*');
  await expect(page.getByTestId('search-done')).toHaveText('No matches');
});

test('steps through the matches on the page', async ({ page }) => {
  await launchWithTextBook(page, 'Harbour.txt', NOVEL);
  await searchBook(page, 'albatross');
  await page.getByTestId('search-result').filter({ hasText: 'number 1' }).click();

  await getButton(page, 'Next match').click();
  await expect(getReaderPage(page)).toContainText('Albatross number 2');
  await expect(page.getByText('2/5')).toBeVisible();
  await expectNoAxeViolations(page);

  await getButton(page, 'Close matches').click();
  await expect(page.getByTestId('highlight')).toBeHidden();
});

test('keeps the query and the results while the book is open', async ({ page }) => {
  await launchWithTextBook(page, 'Harbour.txt', NOVEL);
  await searchBook(page, 'albatross');
  await page.getByTestId('search-result').filter({ hasText: 'number 4' }).click();
  await expect(getButton(page, 'Next match')).toBeVisible();

  await pressBarButton(page, 'Search');
  await expect(getSearchField(page)).toHaveValue('albatross');
  await expect(page.getByTestId('search-result')).toHaveCount(5);
});

test('counts every match of a one-letter query, and reaches the last page of them', async ({ page }) => {
  const text = generateNovel({ chapterCount: 60 });
  const matchCount = text.split('다').length - 1;
  const lastPageStart = Math.floor((matchCount - 1) / 1000) * 1000 + 1;
  await launchWithTextBook(page, '등대.txt', encodeCp949(text));
  await searchBook(page, '다');

  await setSlider(page, 'Result pages', 1);
  await expect(getButton(page, 'Next results')).toBeDisabled();
  await page.getByTestId('search-result').first().click();
  await expect(
    page.getByText(`${lastPageStart.toLocaleString('en')}/${matchCount.toLocaleString('en')}`),
  ).toBeVisible();
});
