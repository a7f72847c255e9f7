import { generateNovel } from '../fixtures/novels';
import { SAMPLE_TEXTS } from '../fixtures/txt';
import {
  expectNoAxeViolations,
  getButton,
  getReaderPage,
  launchWithTextBook,
  pressBarButton,
  turnPage,
} from './support/app';
import { expect, test } from './support/test';

function createSerial(numbers: readonly number[]): string {
  return numbers.map((number) => `${number}화\n\n${SAMPLE_TEXTS.cp949.repeat(2)}\n\n`).join('');
}

function createRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

test('acceptance check 5: the contents list four entries, and Chapter 2 opens at its heading', async ({
  page,
}) => {
  await launchWithTextBook(
    page,
    'keeper.txt',
    `Prologue\n\nIt was dark.\n\n${generateNovel({ language: 'en' })}`,
  );
  await pressBarButton(page, 'Contents');
  await expect(page.getByTestId('contents-entry')).toHaveText([
    /^Prologue/,
    /^Chapter 1/,
    /^Chapter 2/,
    /^Chapter 3/,
  ]);
  await expectNoAxeViolations(page);

  await getButton(page, 'Chapter 2').click();
  await expect(getReaderPage(page)).toHaveText(/^Chapter 2/);
});

test('a book without headings says "No chapters found"', async ({ page }) => {
  await launchWithTextBook(page, '등대.txt', SAMPLE_TEXTS.cp949);
  await pressBarButton(page, 'Contents');
  await expect(page.getByText('No chapters found')).toBeVisible();
});

test('among 10,000 episodes the filter finds one, and the sheet then opens at it', async ({ page }) => {
  await launchWithTextBook(page, '등대.txt', createSerial(createRange(1, 10_000)));
  await pressBarButton(page, 'Contents');
  await page.getByRole('textbox', { name: 'Filter by title or number' }).fill('7654');
  await getButton(page, '7654화').click();
  await expect(getReaderPage(page)).toHaveText(/^7654화/);

  await pressBarButton(page, 'Contents');
  await expect(getButton(page, '7654화')).toBeInViewport();
  await expect(getButton(page, '7654화')).toHaveAttribute('aria-current', 'true');
  expect(await page.getByTestId('contents-entry').count()).toBeLessThan(100);
});

test('the contents point out missing and repeated episodes', async ({ page }) => {
  await launchWithTextBook(page, '등대.txt', createSerial([...createRange(1, 80), 83, 84, 84, 85]));
  await pressBarButton(page, 'Contents');
  await getButton(page, 'Missing: 81–82 Repeated: 84').click();
  await expect(getButton(page, '83화')).toBeInViewport();
  await expect(getButton(page, '83화')).toContainText('Missing: 81–82');
});

test('a bookmark leads back to its page', async ({ page }) => {
  await launchWithTextBook(page, 'keeper.txt', generateNovel({ language: 'en' }));
  await turnPage(page);
  const pageText = (await getReaderPage(page).textContent())!;
  await pressBarButton(page, 'Bookmark');
  await expect(getButton(page, 'Remove bookmark')).toBeVisible();
  await turnPage(page);
  await expect(getButton(page, 'Contents')).toBeHidden();

  await pressBarButton(page, 'Contents');
  await page.getByRole('tab', { name: 'Bookmarks' }).click();
  await expect(page.getByTestId('bookmark-entry')).toContainText(pageText.slice(0, 5));
  await expectNoAxeViolations(page);
  await page.getByTestId('bookmark-entry').click();
  await expect(getReaderPage(page)).toHaveText(pageText);
});

test('removing a bookmark from the list can be undone', async ({ page }) => {
  await launchWithTextBook(page, '등대.txt', SAMPLE_TEXTS.cp949);
  await pressBarButton(page, 'Bookmark');
  await pressBarButton(page, 'Contents');
  await page.getByRole('tab', { name: 'Bookmarks' }).click();
  await getButton(page.getByRole('dialog'), 'Remove bookmark').click();
  await expect(page.getByText('No bookmarks yet')).toBeVisible();

  await getButton(page, 'Undo').click();
  await expect(page.getByTestId('bookmark-entry')).toContainText(SAMPLE_TEXTS.cp949);
});

test('the way back from a jump covers no text', async ({ page }) => {
  await launchWithTextBook(page, 'keeper.txt', generateNovel({ language: 'en' }));
  await pressBarButton(page, 'Contents');
  await getButton(page, 'Chapter 2').click();
  const { y, height } = (await getReaderPage(page).boundingBox())!;
  const spaceBelowGlyphs = 6;
  await expect
    .poll(async () => (await getButton(page, 'Return to 0%').boundingBox())?.y)
    .toBeGreaterThanOrEqual(y + height - spaceBelowGlyphs);
});
