import { createFont } from '../fixtures/fonts';
import { generateNovel } from '../fixtures/novels';
import {
  chooseFiles,
  expectNoAxeViolations,
  getButton,
  getReaderPage,
  importFiles,
  launchApp,
  launchWithTextBook,
  openTextBook,
  pressBarButton,
} from './support/app';
import { loadFontInReader, openSettingsFromReader } from './support/settings';
import { expect, test } from './support/test';

const NOVEL = generateNovel({ language: 'en' });

test('the language changes at once and survives a restart', async ({ page }) => {
  await launchApp(page);
  await getButton(page, 'Settings').click();
  await page.getByRole('radio', { name: '한국어' }).click();
  await getButton(page, '뒤로').click();
  // The screen's query is queued behind the write of the setting, so its result shows that the write is done.
  await getButton(page, '설정').click();
  await expect(page.getByText('0권')).toBeVisible();

  await page.reload();
  await expect(getButton(page, '설정')).toBeVisible();
});

test('a new book opens in the default reading mode', async ({ page }) => {
  await launchApp(page);
  await getButton(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Scroll' }).click();
  await getButton(page, 'Back').click();

  await importFiles(page, { 'novel.txt': NOVEL });
  await openTextBook(page);
  await pressBarButton(page, 'Display settings');
  await expect(page.getByRole('radio', { name: 'Scroll' })).toBeChecked();
});

test('deleting the font in use falls back to the system font', async ({ page }) => {
  await launchWithTextBook(page, 'novel.txt', NOVEL);
  await loadFontInReader(page, createFont());

  await openSettingsFromReader(page);
  await getButton(page, 'Delete Harbour Sans').click();
  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'Delete Harbour Sans')).toBeHidden();

  await getButton(page, 'Back').click();
  await openTextBook(page);
  await expect(getReaderPage(page).locator('> *').last()).toHaveCSS('font-family', /system-ui/);
});

test('a font that cannot be registered is rejected with an error', async ({ page }) => {
  await launchApp(page);
  await getButton(page, 'Settings').click();
  const brokenFont = createFont({ tables: { cmap: Buffer.alloc(44, 0xff) } });
  await chooseFiles(page, getButton(page, 'Load font'), { 'broken.ttf': brokenFont });
  await expect(page.getByRole('alert')).toContainText('This is not a valid .ttf or .otf font.');
  await expect(getButton(page, 'Delete Harbour Sans')).toBeHidden();
});

test('the Settings screen passes axe', async ({ page }) => {
  await launchApp(page);
  await getButton(page, 'Settings').click();
  await chooseFiles(page, getButton(page, 'Load font'), { 'harbour.ttf': createFont() });
  await expect(getButton(page, 'Delete Harbour Sans')).toBeVisible();
  await expectNoAxeViolations(page);
});
