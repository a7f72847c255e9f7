import { createComic } from '../fixtures/comics';
import {
  expectNoAxeViolations,
  getBookCard,
  getButton,
  getReaderPage,
  importFiles,
  openTextBook,
  pressBarButton,
  setSlider,
  tapScreen,
} from './support/app';
import {
  finishSentences,
  getCurrentUtterance,
  getHighlight,
  getNumberedSentence,
  launchWithFakeSpeech,
  pressLockScreenButton,
  setScreenLocked,
  startReadingAloud,
} from './support/read-aloud';
import { expect, test } from './support/test';

/** Shorter than the stall timeout, so that the fake engine always answers in time. */
const CLOCK_STEP_SECONDS = 10;

async function advanceClock(page, minuteCount) {
  for (let seconds = 0; seconds < minuteCount * 60; seconds += CLOCK_STEP_SECONDS) {
    await page.clock.fastForward(CLOCK_STEP_SECONDS * 1000);
  }
}

const getPlaybackState = (page) => page.evaluate(() => navigator.mediaSession.playbackState);

test('acceptance check 9: pause works from the lock screen, and the timer stops playback after 15 min', async ({
  page,
}) => {
  await page.clock.install();
  await launchWithFakeSpeech(page, { isTimerDriven: true });
  await startReadingAloud(page);
  await getButton(page, 'Sleep timer').click();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + CLOCK_STEP_SECONDS * 1000);
  await page.getByRole('radio', { name: '15 min' }).click();
  await expect(getButton(page, 'Sleep timer')).toHaveText('15:00');
  await setScreenLocked(page, true);
  await advanceClock(page, 5);

  await pressLockScreenButton(page, 'pause');
  await expect.poll(() => getPlaybackState(page)).toBe('paused');
  expect(await getCurrentUtterance(page)).toBeUndefined();
  await pressLockScreenButton(page, 'play');
  await expect.poll(() => getCurrentUtterance(page)).toBeDefined();

  await advanceClock(page, 9.5);
  await expect(getButton(page, 'Sleep timer')).toHaveText('0:30');
  expect(await getCurrentUtterance(page)).toBeDefined();

  await advanceClock(page, 0.5);
  await expect.poll(() => getPlaybackState(page)).toBe('paused');
  expect(await getCurrentUtterance(page)).toBeUndefined();
});

test('pages turn with the highlight, and a sentence that spans two pages is spoken whole, once', async ({
  page,
}) => {
  await launchWithFakeSpeech(page);
  await expect(getReaderPage(page)).not.toHaveText(/lifted\.\s*$/);
  await startReadingAloud(page);
  const sentenceNumbers = Array.from({ length: 12 }, (_, index) => index + 1);
  for (const number of sentenceNumbers) {
    await finishSentences(page, 1);
    await expect(getHighlight(page)).toContainText(`Sentence ${number}`);
  }
  await expect(page.getByTestId('footer-page-number')).toHaveText('2');
  const spokenTexts = await page.evaluate(() =>
    window.fakeSpeechEngine.startedUtterances.map(({ text }) => text),
  );
  expect(spokenTexts).toEqual(['Chapter 1', ...sentenceNumbers.map(getNumberedSentence)]);
});

test('scroll mode keeps the spoken sentence in view', async ({ page }) => {
  await launchWithFakeSpeech(page);
  await pressBarButton(page, 'Display settings');
  await page.getByRole('radio', { name: 'Scroll' }).click();
  await getButton(page, 'Close').click();
  await startReadingAloud(page);
  await finishSentences(page, 25);
  await expect(getHighlight(page)).toBeInViewport();
  expect(await getCurrentUtterance(page)).toMatchObject({ text: getNumberedSentence(25) });
});

test('the page catches up when the screen is unlocked', async ({ page }) => {
  await launchWithFakeSpeech(page);
  await startReadingAloud(page);
  await setScreenLocked(page, true);
  await finishSentences(page, 45);
  await expect(getReaderPage(page)).toContainText('Chapter 1');
  await setScreenLocked(page, false);
  await expect(getHighlight(page)).toHaveText(getNumberedSentence(45));
});

test('the page catches up after playback was stopped from the lock screen', async ({ page }) => {
  await launchWithFakeSpeech(page);
  await startReadingAloud(page);
  await setScreenLocked(page, true);
  await finishSentences(page, 25);
  await pressLockScreenButton(page, 'stop');
  await setScreenLocked(page, false);
  await expect(getReaderPage(page)).toContainText(getNumberedSentence(25));
});

test('turning the page moves speech to the new page', async ({ page }) => {
  await launchWithFakeSpeech(page);
  await startReadingAloud(page);
  await tapScreen(page, 0.95);
  await expect(page.getByTestId('footer-page-number')).toHaveText('2');
  await expect(getHighlight(page)).toBeVisible();
});

test('the volume keys turn pages only while speech is paused', async ({ page }) => {
  await launchWithFakeSpeech(page);
  await startReadingAloud(page);
  await page.keyboard.press('ArrowRight');
  await getButton(page, 'Pause').click();
  await expect(page.getByTestId('footer-page-number')).toHaveText('1');
  await page.keyboard.press('ArrowRight');
  await expect(page.getByTestId('footer-page-number')).toHaveText('2');
});

test('the bar steps through sentences', async ({ page }) => {
  await launchWithFakeSpeech(page);
  await startReadingAloud(page);
  await getButton(page, 'Next sentence').click();
  await expect(getHighlight(page)).toHaveText(getNumberedSentence(1));
  await getButton(page, 'Previous sentence').click();
  await expect(getHighlight(page)).toHaveText('Chapter 1');
  await expectNoAxeViolations(page);
});

test('a long press starts reading from that sentence', async ({ page }) => {
  await launchWithFakeSpeech(page);
  await page.mouse.move(195, 400);
  await page.mouse.down();
  const pressedSentence = await page
    .getByRole('dialog')
    .getByText(/^Sentence \d+/)
    .innerText();
  await page.mouse.up();
  await expectNoAxeViolations(page);
  await getButton(page, 'Read aloud from here').click();
  await expect(getHighlight(page)).toHaveText(pressedSentence);
});

test('speed, pitch and voice apply at once', async ({ page }) => {
  await launchWithFakeSpeech(page);
  await startReadingAloud(page);
  await getButton(page, 'Speed, pitch and voice').click();
  await expectNoAxeViolations(page);
  await setSlider(page, 'Speed', 1);
  await setSlider(page, 'Pitch', 0);
  await page.getByRole('radio', { name: 'Brian' }).click();
  await expect
    .poll(() => getCurrentUtterance(page))
    .toMatchObject({ rate: 2, pitch: 0.5, voiceId: 'en-brian' });
});

test('a sleep mark leads back to what was heard', async ({ page }) => {
  await launchWithFakeSpeech(page);
  await startReadingAloud(page);
  await getButton(page, 'Sleep timer').click();
  await expectNoAxeViolations(page);
  await page.getByRole('radio', { name: 'End of chapter' }).click();
  await finishSentences(page, 20);
  await pressBarButton(page, 'Contents');
  await page.getByRole('tab', { name: 'Bookmarks' }).click();
  await page.getByTestId('bookmark-entry').click();
  await expect(getHighlight(page)).toHaveText(getNumberedSentence(1));
});

test('playback goes on in the library, whose player leads back to the sentence', async ({ page }) => {
  await launchWithFakeSpeech(page);
  await startReadingAloud(page);
  await pressBarButton(page, 'Back');
  await finishSentences(page, 30);
  await expectNoAxeViolations(page);
  await getButton(page, 'Return to Harbour').click();
  await expect(getHighlight(page)).toHaveText(getNumberedSentence(30));
});

test('another book’s reader can stop playback', async ({ page }) => {
  await launchWithFakeSpeech(page);
  await startReadingAloud(page);
  await pressBarButton(page, 'Back');
  await importFiles(page, { 'Other.txt': 'Another tale.' });
  await openTextBook(page, 'Other');
  await expect(page.getByRole('region', { name: 'Read-aloud controls' })).toContainText('Harbour');
  await getButton(page, 'Stop reading aloud').click();
  expect(await getCurrentUtterance(page)).toBeUndefined();
});

test('with no voice for the book’s language, the app says where to get one', async ({ page }) => {
  await launchWithFakeSpeech(page);
  await page.evaluate(() => {
    window.fakeSpeechEngine.voices = [];
  });
  await pressBarButton(page, 'Read aloud');
  await expect(page.getByRole('dialog', { name: 'No English voice is installed' })).toContainText(
    'speech settings',
  );
  await expectNoAxeViolations(page);
});

test('an engine error shows a message and offers Play', async ({ page }) => {
  await launchWithFakeSpeech(page);
  await startReadingAloud(page);
  await page.evaluate(() => window.fakeSpeechEngine.finishUtterance('error'));
  await expect(page.getByText('The speech engine reported an error')).toBeVisible();
  await expect(getButton(page, 'Play')).toBeVisible();
});

test('the comic reader can pause playback', async ({ page }) => {
  await launchWithFakeSpeech(page);
  await startReadingAloud(page);
  await pressBarButton(page, 'Back');
  await importFiles(page, { 'Lantern.cbz': createComic(2) });
  await getBookCard(page, 'Lantern').click();
  await pressBarButton(page, 'Pause');
  await expect.poll(() => getPlaybackState(page)).toBe('paused');
});
