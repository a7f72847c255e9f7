import { expect } from '@playwright/test';

import { getReaderPage, launchWithTextBook, pressBarButton } from './app';

const ONE_DAY_MS = 24 * 60 * 60 * 1000;

export function getNumberedSentence(number) {
  return `Sentence ${number} tells how the keeper watched the grey sea until the morning fog had lifted.`;
}

/** One chapter of 200 numbered sentences, in paragraphs of 20. */
const BOOK_TEXT = `Chapter 1\n\n${Array.from(
  { length: 200 },
  (_, index) => getNumberedSentence(index + 1) + (index % 20 === 19 ? '\n\n' : ' '),
).join('')}`;

export function getHighlight(page) {
  return getReaderPage(page).getByTestId('highlight').first();
}

/** Opens a book with the fake engine. Unless `isTimerDriven`, only `finishSentences` ends a sentence. */
export async function launchWithFakeSpeech(page, { isTimerDriven = false } = {}) {
  await page.addInitScript(() => {
    window.mediaActionHandlers = {};
    navigator.mediaSession.setActionHandler = (action, handler) => {
      window.mediaActionHandlers[action] = handler;
    };
  });
  await launchWithTextBook(page, 'Harbour.txt', BOOK_TEXT, '?speech=fake');
  if (isTimerDriven) return;
  await page.evaluate((durationMs) => {
    window.fakeSpeechEngine.utteranceDurationMs = durationMs;
  }, ONE_DAY_MS);
}

export async function startReadingAloud(page) {
  await pressBarButton(page, 'Read aloud');
  await expect(getHighlight(page)).toBeVisible();
}

export async function finishSentences(page, sentenceCount) {
  for (let index = 0; index < sentenceCount; index += 1) {
    await page.waitForFunction(() => window.fakeSpeechEngine.queue.length === 2);
    await page.evaluate(() => window.fakeSpeechEngine.finishUtterance());
  }
}

/** Resolves with the utterance being spoken, or with undefined if the engine is silent. */
export function getCurrentUtterance(page) {
  return page.evaluate(() => window.fakeSpeechEngine.queue[0]);
}

export function setScreenLocked(page, isLocked) {
  return page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isLocked ? 'hidden' : 'visible',
  );
}

export function pressLockScreenButton(page, action) {
  return page.evaluate((name) => window.mediaActionHandlers[name](), action);
}
