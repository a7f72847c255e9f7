import { describe, expect, test } from '@jest/globals';

import { renameBook } from '../../../src/library/collection/rename-book';
import { mediaLabels } from '../../../src/ui/strings/read-aloud';
import { importBook } from '../../support/import-book';
import { createNarrationHarness, flushPromises, generateLines, startNarration } from './narration-harness';

const TEXT = generateLines(6);

test('the next sentence is queued before the current one ends, so fast speech has no gaps', async () => {
  const harness = await startNarration(TEXT);
  expect(harness.getQueuedTexts()).toEqual(['Line 1 ends.', 'Line 2 ends.']);
  await harness.finishSentences(1);
  expect(harness.getQueuedTexts()).toEqual(['Line 2 ends.', 'Line 3 ends.']);
});

test('the position is saved at each sentence', async () => {
  const harness = await startNarration(TEXT);
  await harness.finishSentences(2);
  expect((await harness.getStoredBook()).lastLocator).toBe(`offset:${TEXT.indexOf('Line 3')}`);
});

test('reading starts from a chosen sentence', async () => {
  const harness = await createNarrationHarness(TEXT);
  await harness.startReading({ sectionIndex: 0, offset: TEXT.indexOf('4 ends') });
  expect(harness.getSpokenTexts()).toEqual(['Line 4 ends.']);
});

test('the end of the book stops playback at 100%', async () => {
  const harness = await startNarration(TEXT);
  await harness.finishSentences(6);
  expect(harness.narration.store.getState()).toMatchObject({ bookId: null, isPlaying: false });
  expect((await harness.getStoredBook()).progress).toBe(1);
});

test('reading another book aloud replaces the first', async () => {
  const harness = await startNarration(TEXT);
  await harness.narration.start(
    await importBook(harness.services, 'Other.txt', 'Another tale.'),
    mediaLabels,
  );
  await flushPromises();
  expect(harness.getQueuedTexts()).toEqual(['Another tale.']);
  expect(harness.mediaSession.state).toMatchObject({ title: 'Other', isPlaying: true });
});

test('playback stops when its book is about to be deleted', async () => {
  const harness = await startNarration(TEXT);
  harness.services.events.bookClosing.emit({ bookId: harness.bookId });
  await flushPromises();
  expect(harness.getQueuedTexts()).toEqual([]);
  expect(harness.mediaSession.state).toBeNull();
});

test('notification permission is requested at the first Play only', async () => {
  const harness = await startNarration(TEXT);
  await harness.narration.stop();
  await harness.startReading();
  expect(harness.mediaSession.permissionRequestCount).toBe(1);
});

describe('system controls', () => {
  test('pause, which unplugged headphones and calls also send, silences the engine', async () => {
    const harness = await startNarration(TEXT);
    await harness.sendCommands('pause');
    expect(harness.getQueuedTexts()).toEqual([]);
    expect(harness.mediaSession.state.isPlaying).toBe(false);
  });

  test('play after pause repeats the interrupted sentence', async () => {
    const harness = await startNarration(TEXT);
    await harness.finishSentences(1);
    await harness.sendCommands('pause', 'play');
    expect(harness.getSpokenTexts()).toEqual(['Line 1 ends.', 'Line 2 ends.', 'Line 2 ends.']);
  });

  test('pause right after play leaves the engine silent', async () => {
    const harness = await startNarration(TEXT);
    await harness.sendCommands('pause', 'play', 'pause');
    expect(harness.getQueuedTexts()).toEqual([]);
  });

  test('each quick press of next or previous moves by one sentence', async () => {
    const harness = await startNarration(TEXT);
    await harness.sendCommands('next', 'next', 'next', 'previous');
    expect(harness.getQueuedTexts()).toEqual(['Line 3 ends.', 'Line 4 ends.']);
  });

  test('next while paused moves on without speaking', async () => {
    const harness = await startNarration(TEXT);
    await harness.sendCommands('pause', 'next');
    expect(harness.getQueuedTexts()).toEqual([]);
    await harness.sendCommands('play');
    expect(harness.getQueuedTexts()[0]).toBe('Line 2 ends.');
  });

  test('the notification names the current chapter', async () => {
    const harness = await startNarration('Chapter 1\n\nIt began.\n\nChapter 2\n\nIt ended.');
    await harness.finishSentences(2);
    expect(harness.mediaSession.state).toMatchObject({ title: 'Harbour', subtitle: 'Chapter 2' });
  });

  test('the notification follows the UI language', async () => {
    const harness = await startNarration(TEXT);
    harness.services.preferences.updateAppPrefs({ uiLanguage: 'ko' });
    await flushPromises();
    expect(harness.mediaSession.state.labels.pause).toBe('일시 정지');
  });

  test('a shutdown by the system leaves no alarm, session or open book behind', async () => {
    const harness = await startNarration(TEXT);
    harness.narration.sleepTimer.setMode('m15');
    await harness.scheduler.reportShutdown();
    expect(harness.scheduler.alarmDelays.size).toBe(0);
    expect(harness.mediaSession.state).toBeNull();
    expect(await harness.getSession()).toBeUndefined();
  });
});

describe('failures', () => {
  function expectPausedWithError(harness, errorKind) {
    expect(harness.errorKinds).toEqual([errorKind]);
    expect(harness.narration.store.getState().isPlaying).toBe(false);
    expect(harness.getQueuedTexts()).toEqual([]);
  }

  test('an engine error pauses with a message', async () => {
    const harness = await startNarration(TEXT);
    harness.engine.finishUtterance('error');
    await flushPromises();
    expectPausedWithError(harness, 'speech-failed');
  });

  test('an engine that refuses an utterance pauses with a message', async () => {
    const harness = await createNarrationHarness(TEXT);
    harness.engine.speak = () => Promise.reject(new Error('voice is not installed'));
    await harness.startReading();
    expectPausedWithError(harness, 'speech-failed');
  });

  test('an engine that falls silent pauses with a message', async () => {
    const harness = await startNarration(TEXT);
    await harness.scheduler.expireAlarm('stall');
    expectPausedWithError(harness, 'speech-stalled');
  });

  test('an engine that never starts pauses with a message', async () => {
    const harness = await createNarrationHarness(TEXT);
    harness.engine.listVoices = () => new Promise(() => {});
    harness.startReading();
    await flushPromises();
    await harness.scheduler.expireAlarm('stall');
    expectPausedWithError(harness, 'speech-stalled');
  });

  test('Play during a call stays paused with a message', async () => {
    const harness = await createNarrationHarness(TEXT);
    harness.mediaSession.isAudioAvailable = false;
    await harness.startReading();
    expectPausedWithError(harness, 'audio-unavailable');
  });

  test('Play after a stall repeats the sentence that stalled', async () => {
    const harness = await startNarration(TEXT);
    await harness.finishSentences(1);
    await harness.scheduler.expireAlarm('stall');
    await harness.sendCommands('play');
    expect(harness.getQueuedTexts()[0]).toBe('Line 2 ends.');
  });
});

test('renaming a paused book renames it in the player', async () => {
  const { services, narration, bookId } = await startNarration(generateLines(3));
  await narration.pause();
  await renameBook(services, bookId, 'Lighthouse');
  await flushPromises();
  expect(narration.store.getState().bookTitle).toBe('Lighthouse');
});
