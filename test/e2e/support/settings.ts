import { expect, type Page } from '@playwright/test';

import { chooseFiles, getButton, getReaderPage, pressBarButton } from './app';

export async function openSettingsFromReader(page: Page): Promise<void> {
  await pressBarButton(page, 'Back');
  await getButton(page, 'Settings').click();
}

export async function loadFontInReader(page: Page, font: Uint8Array): Promise<void> {
  await pressBarButton(page, 'Display settings');
  await chooseFiles(page, getButton(page, 'Load font'), { 'font.ttf': font });
  await expectImportedFont(page);
  await getButton(page, 'Close').click();
}

/** The app uses the family of an imported font only once it has registered the file. */
export async function expectImportedFont(page: Page): Promise<void> {
  await expect(getReaderPage(page).locator('> *').last()).toHaveCSS('font-family', /imported-/);
}
