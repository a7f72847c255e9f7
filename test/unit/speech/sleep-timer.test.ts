import { afterEach, expect, jest, test } from '@jest/globals';

import { MINUTE_MS } from '../../../src/core/speech/sleep-timer';
import { listBookmarks } from '../../../src/store/queries/bookmarks';
import { chapters, chapterScans } from '../../../src/store/schema/chapters';
import { createNarrationHarness, flushPromises, generateLines, startNarration } from './narration-harness';

const TEXT = `Chapter 1\n\n${generateLines(4)}Chapter 2\n\n${generateLines(30, 5)}`;

afterEach(() => {
  jest.useRealTimers();
});

async function startWithSleepTimer(mode) {
  const harness = await startNarration(TEXT);
  harness.narration.sleepTimer.setMode(mode);
  return harness;
}

async function listSleepMarkLines({ services, bookId }) {
  const bookmarks = await listBookmarks(services.database.orm, bookId);
  return bookmarks.filter(({ kind }) => kind === 'sleep').map(({ excerpt }) => excerpt.match(/^\w+ \d+/)[0]);
}

test('with no view and JavaScript timers frozen, it crosses a chapter and stops on time', async () => {
  const harness = await createNarrationHarness(TEXT);
  jest.useFakeTimers();
  await harness.startReading();
  harness.narration.sleepTimer.setMode('m15');

  await harness.finishSentences(14, MINUTE_MS);
  expect(harness.getSpokenTexts()).toContain('Chapter 2');
  expect(harness.getQueuedTexts()[0]).toBe('Line 13 ends.');

  await harness.finishSentences(1, MINUTE_MS);
  expect(harness.getQueuedTexts()).toEqual([]);
  expect((await harness.getStoredBook()).lastLocator).toBe(`offset:${TEXT.indexOf('Line 14')}`);
  expect(jest.getTimerCount()).toBe(0);
});

test.each([
  ['m15', 15],
  ['m30', 30],
  ['m60', 60],
])('mode %s sets a native alarm for %i minutes', async (mode, minuteCount) => {
  const harness = await startWithSleepTimer(mode);
  expect(harness.scheduler.alarmDelays.get('sleep')).toBe(minuteCount * MINUTE_MS);
});

test('the alarm stops playback in the middle of a sentence, and turns the timer off', async () => {
  const harness = await startWithSleepTimer('m15');
  await harness.scheduler.expireAlarm('sleep');
  expect(harness.getQueuedTexts()).toEqual([]);
  expect(harness.mediaSession.state.isPlaying).toBe(false);
  expect(harness.services.preferences.store.getState().tts.sleepMode).toBe('off');
});

test('turning the timer off keeps playback going', async () => {
  const harness = await startWithSleepTimer('m15');
  harness.narration.sleepTimer.setMode('off');
  await harness.finishSentences(2, 15 * MINUTE_MS);
  expect(harness.narration.store.getState().isPlaying).toBe(true);
  expect(harness.scheduler.alarmDelays.has('sleep')).toBe(false);
});

test('a deadline that passed during a pause does not stop the next playback', async () => {
  const harness = await startWithSleepTimer('m15');
  await harness.sendCommands('pause');
  harness.advanceClock(480 * MINUTE_MS);
  await harness.sendCommands('play');
  await harness.finishSentences(2);
  expect(harness.narration.store.getState().isPlaying).toBe(true);
});

test('End of chapter never sends the next heading to the engine', async () => {
  const harness = await startWithSleepTimer('chapter');
  await harness.finishSentences(5);
  expect(harness.getSpokenTexts().at(-1)).toBe('Line 4 ends.');
  expect(harness.narration.store.getState().isPlaying).toBe(false);
});

test('End of chapter, chosen during the last sentence, still stops there', async () => {
  const harness = await startNarration(TEXT);
  await harness.finishSentences(4);
  harness.narration.sleepTimer.setMode('chapter');
  await harness.finishSentences(1);
  expect(harness.getQueuedTexts()).toEqual([]);
});

test('Play after End of chapter starts the next chapter', async () => {
  const harness = await startWithSleepTimer('chapter');
  await harness.finishSentences(5);
  await harness.sendCommands('play');
  expect(harness.getQueuedTexts()).toEqual(['Chapter 2', 'Line 5 ends.']);
});

test('End of chapter works before the chapter scan has reached the text', async () => {
  const harness = await createNarrationHarness(TEXT);
  const { database, chapterScanner } = harness.services;
  await flushPromises();
  jest.spyOn(chapterScanner, 'startScan').mockImplementation(() => {});
  await database.orm.delete(chapters);
  await database.orm.delete(chapterScans);

  await harness.startReading();
  harness.narration.sleepTimer.setMode('chapter');
  await harness.finishSentences(5);
  expect(harness.narration.store.getState().isPlaying).toBe(false);
  expect(await database.orm.select().from(chapters)).toEqual([]);
});

test('a running timer leaves a mark every five minutes', async () => {
  const harness = await startWithSleepTimer('m15');
  await harness.finishSentences(15, MINUTE_MS);
  expect(await listSleepMarkLines(harness)).toEqual(['Line 1', 'Line 5', 'Line 10']);
});

test('without a timer no marks are left', async () => {
  const harness = await startNarration(TEXT);
  await harness.finishSentences(15, MINUTE_MS);
  expect(await listSleepMarkLines(harness)).toEqual([]);
});

test('the next night’s marks replace the earlier ones', async () => {
  const harness = await startWithSleepTimer('m15');
  await harness.finishSentences(15, MINUTE_MS);
  harness.advanceClock(24 * 60 * MINUTE_MS);
  harness.narration.sleepTimer.setMode('m15');
  await harness.sendCommands('play');
  expect(await listSleepMarkLines(harness)).toEqual(['Line 14']);
});
