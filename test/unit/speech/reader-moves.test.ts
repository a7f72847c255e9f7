import { expect, test } from '@jest/globals';

import { loadPageDraft, savePageDraft } from '../../../src/library/editing/page-editing';
import { changeEncoding } from '../../../src/library/encoding/change-encoding';
import { flushPromises, generateLines, startNarration } from './narration-harness';

const TEXT = generateLines(9);
const getPosition = (phrase) => ({ sectionIndex: 0, offset: TEXT.indexOf(phrase) });

/** Reports what a view reports after a page turn or a scroll. */
async function moveView(harness, firstPhrase, endPhrase) {
  const session = await harness.getSession();
  const visibleRange = { start: getPosition(firstPhrase), end: getPosition(endPhrase) };
  session.store.setState({ visibleRange });
  session.moveAnchor(visibleRange.start);
  await flushPromises();
}

test('speech follows a page turn at once', async () => {
  const harness = await startNarration(TEXT);
  await moveView(harness, 'Line 5', 'Line 8');
  expect(harness.getQueuedTexts()).toEqual(['Line 5 ends.', 'Line 6 ends.']);
});

test('turning to the second half of the spoken sentence does not repeat it', async () => {
  const harness = await startNarration(TEXT);
  await moveView(harness, '1 ends', 'Line 4');
  await harness.finishSentences(1);
  expect(harness.getSpokenTexts()).toEqual(['Line 1 ends.', 'Line 2 ends.']);
});

test('after a page turn while paused, Play reads the new page', async () => {
  const harness = await startNarration(TEXT);
  await harness.sendCommands('pause');
  await moveView(harness, 'Line 5', 'Line 8');
  expect(harness.getQueuedTexts()).toEqual([]);
  await harness.sendCommands('play');
  expect(harness.getQueuedTexts()[0]).toBe('Line 5 ends.');
});

test('speech follows a scroll once the sentence has ended', async () => {
  const harness = await startNarration(TEXT);
  await (await harness.getSession()).setReadingMode('scroll');
  await moveView(harness, 'Line 1', 'Line 4');
  await moveView(harness, 'Line 5', 'Line 8');
  expect(harness.getQueuedTexts()[0]).toBe('Line 1 ends.');
  await harness.finishSentences(1);
  expect(harness.getQueuedTexts()[0]).toBe('Line 5 ends.');
});

test('a view that is still scrolling towards the sentence does not pull speech back', async () => {
  const harness = await startNarration(TEXT);
  await (await harness.getSession()).setReadingMode('scroll');
  await harness.finishSentences(5);
  await moveView(harness, 'Line 2', 'Line 5');
  await harness.finishSentences(1);
  expect(harness.getQueuedTexts()[0]).toBe('Line 7 ends.');
});

test('speech follows a jump', async () => {
  const harness = await startNarration(TEXT);
  await (await harness.getSession()).jumpTo(getPosition('Line 7'));
  await flushPromises();
  expect(harness.getQueuedTexts()[0]).toBe('Line 7 ends.');
});

test('an edit replaces the sentence that was already queued', async () => {
  const harness = await startNarration(TEXT);
  const session = await harness.getSession();
  await moveView(harness, 'Line 1', 'Line 4');
  const draft = await loadPageDraft(session);
  await savePageDraft(harness.services, session, draft, draft.text.replace('Line 2', 'Verse 2'));
  await flushPromises();
  expect(harness.getQueuedTexts()).toEqual(['Line 1 ends.', 'Verse 2 ends.']);
});

test('correcting the encoding corrects the spoken text and its voice', async () => {
  const harness = await startNarration('바다는 고요했다. 배는 돌아오지 않았다.');
  const session = await harness.getSession();
  await changeEncoding(harness.services, session, 'windows-1252');
  await flushPromises();
  expect(harness.engine.queue[0].voiceId).toBe('en-amy');
  await changeEncoding(harness.services, session, 'utf-8');
  await flushPromises();
  expect(harness.engine.queue[0]).toMatchObject({ text: '바다는 고요했다.', voiceId: 'ko-sora' });
});

test('listening without a view does not keep the old page number', async () => {
  const harness = await startNarration(TEXT);
  (await harness.getSession()).setPageNumber(1);
  await harness.finishSentences(5);
  expect((await harness.getStoredBook()).pageNumber).toBeNull();
});

test('stopping removes the highlight', async () => {
  const harness = await startNarration(TEXT);
  const session = await harness.getSession();
  await harness.narration.stop();
  expect(session.store.getState().spokenRange).toBeNull();
});
