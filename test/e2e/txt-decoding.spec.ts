import type { Page } from '@playwright/test';

import { encodeCp949, generateNovel } from '../fixtures/novels';
import { SAMPLE_TEXTS, wrapLines } from '../fixtures/txt';
import {
  expectNoAxeViolations,
  getButton,
  getReaderPage,
  launchWithTextBook,
  pressBarButton,
  setSlider,
  showBars,
} from './support/app';
import { expect, test } from './support/test';

const BANNER_MESSAGE = 'Some characters look broken.';

async function chooseEncoding(page: Page, name: string) {
  await pressBarButton(page, 'Display settings');
  await getButton(page, 'Encoding').click();
  await page.getByRole('radio', { name }).click();
}

test('acceptance check 2: a CP949 file shows readable Korean with encoding CP949', async ({ page }) => {
  await launchWithTextBook(page, '등대.txt', encodeCp949(SAMPLE_TEXTS.cp949));
  await expect(getReaderPage(page)).toHaveText(SAMPLE_TEXTS.cp949);

  await pressBarButton(page, 'Display settings');
  await expect(getButton(page, 'Encoding')).toContainText('CP949');
  await getButton(page, 'Encoding').click();
  await expect(page.getByRole('radio', { name: 'CP949', checked: true })).toContainText(SAMPLE_TEXTS.cp949);
  await expectNoAxeViolations(page);
});

test('acceptance check 3: a wrong encoding shows the banner, and the right one restores the page', async ({
  page,
}) => {
  await launchWithTextBook(page, '등대.txt', encodeCp949(generateNovel({ chapterCount: 60 })));
  await showBars(page);
  await setSlider(page, 'Progress', 0.605);
  const percent = page.getByTestId('footer-percent');
  await expect(percent).toHaveText('60%');
  await expect(getReaderPage(page)).not.toContainText(/^1화/);
  const pageText = await getReaderPage(page).textContent();

  await chooseEncoding(page, 'UTF-8');
  await expect(getReaderPage(page)).toContainText('\uFFFD');
  await expect(page.getByText(BANNER_MESSAGE)).toBeVisible();
  await expect(percent).toHaveText('60%');

  await getButton(page, 'Choose encoding').click();
  await page.getByRole('radio', { name: 'CP949' }).click();
  await expect(getReaderPage(page)).toHaveText(pageText!);
  await expect(page.getByText(BANNER_MESSAGE)).toBeHidden();
  await expect(percent).toHaveText('60%');
});

test('the banner of a damaged file can be dismissed', async ({ page }) => {
  await launchWithTextBook(page, '등대.txt', `${SAMPLE_TEXTS.cp949}\uFFFD\uFFFD`);
  await expect(page.getByText(BANNER_MESSAGE)).toBeVisible();
  await expectNoAxeViolations(page);
  await page.getByRole('main').getByRole('button', { name: 'Dismiss' }).click();
  await expect(page.getByText(BANNER_MESSAGE)).toBeHidden();
});

test('edits rest under another encoding and come back with their own', async ({ page }) => {
  await launchWithTextBook(page, '등대.txt', encodeCp949(SAMPLE_TEXTS.cp949));
  await pressBarButton(page, 'Edit');
  await page.getByRole('textbox').fill(SAMPLE_TEXTS.cp949.replace('바다', '하늘'));
  await getButton(page, 'Save').click();
  await expect(getReaderPage(page)).toBeVisible();

  await chooseEncoding(page, 'UTF-8');
  await expect(page.getByText('1 edit is resting')).toBeVisible();
  await chooseEncoding(page, 'CP949');
  await expect(getReaderPage(page)).toContainText('하늘');
});

test('acceptance check 4: with "Join broken lines" on, wrapped lines merge into paragraphs', async ({
  page,
}) => {
  const paragraph =
    'The keeper watched the water all night, and the boat did not come back to the harbour until the fog had lifted.';
  await launchWithTextBook(page, 'keeper.txt', wrapLines(`${paragraph}\n\nHe slept.`, 40));
  const joinedParagraph = getReaderPage(page).getByText(paragraph, { exact: true });
  await expect(joinedParagraph).toBeVisible();

  await pressBarButton(page, 'Display settings');
  await page.getByRole('switch', { name: 'Join broken lines', checked: true }).click();
  await expect(
    getReaderPage(page).getByText('The keeper watched the water all night,', { exact: true }),
  ).toBeVisible();
  await page.getByRole('switch', { name: 'Join broken lines', checked: false }).click();
  await expect(joinedParagraph).toBeVisible();
});
