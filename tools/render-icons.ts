// Renders the app icons and the splash image from assets/book.svg. Run with `npx tsx tools/render-icons.ts`.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from './chromium';

const ASSETS_DIRECTORY = join(__dirname, '../assets');
const IMAGE_SIZE = 1024;
const BACKGROUND = 'linear-gradient(#2A5DA3, #1B4177)';
/** An Android launcher shows only the central two thirds of an adaptive icon's layers. */
const ADAPTIVE_SCALE = 0.62;

const STYLES_BY_FILE_NAME = {
  'icon.png': `svg { background: ${BACKGROUND} }`,
  'icon-foreground.png': `svg { scale: ${ADAPTIVE_SCALE} }`,
  'icon-monochrome.png': `svg { scale: ${ADAPTIVE_SCALE}; filter: brightness(0) } .ribbon-outline { stroke: #000 }`,
  'splash.png': `svg { background: ${BACKGROUND}; border-radius: 23% }`,
};

async function renderIcons() {
  const svg = readFileSync(join(ASSETS_DIRECTORY, 'book.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [fileName, style] of Object.entries(STYLES_BY_FILE_NAME)) {
    await page.setContent(`<style>body { margin: 0 } svg { display: block } ${style}</style>${svg}`);
    await page.screenshot({ path: join(ASSETS_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
