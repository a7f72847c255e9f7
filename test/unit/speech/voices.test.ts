import { expect, test } from '@jest/globals';

import { selectVoice } from '../../../src/core/speech/voice-selection';
import { FAKE_VOICES } from '../../fakes/fake-speech-engine';
import { restartServices } from '../../support/test-services';
import { createNarrationHarness, flushPromises, generateLines, startNarration } from './narration-harness';

const KOREAN_TEXT = '바다는 무정(無情)했다. 배는 돌아오지 않았다.';

test('the default voice follows the book, not the device', () => {
  expect(selectVoice(FAKE_VOICES, 'ko', null, ['en']).id).toBe('ko-sora');
});

test('the device language decides when the book is neither Korean nor English', () => {
  expect(selectVoice(FAKE_VOICES, 'other', null, ['fr', 'ko', 'en']).id).toBe('ko-sora');
});

test('the remembered voice reads a book in its language', () => {
  expect(selectVoice(FAKE_VOICES, 'ko', 'ko-minho', ['en']).id).toBe('ko-minho');
});

test.each(['en-brian', 'uninstalled-voice'])(
  'the remembered voice %s does not read a Korean book',
  (voiceId) => {
    expect(selectVoice(FAKE_VOICES, 'ko', voiceId, ['en']).id).toBe('ko-sora');
  },
);

test('a Konkani voice is not taken for a Korean one', () => {
  expect(selectVoice([{ id: 'konkani', name: null, languageTag: 'kok-IN' }], 'ko', null, [])).toBeUndefined();
});

test('with no voice for the language, nothing is spoken and the language is reported', async () => {
  const harness = await createNarrationHarness(KOREAN_TEXT);
  harness.engine.voices = FAKE_VOICES.filter((voice) => voice.languageTag !== 'ko-KR');
  await harness.startReading();
  expect(harness.getSpokenTexts()).toEqual([]);
  expect(harness.narration.store.getState()).toMatchObject({ bookId: null, missingVoiceLanguage: 'ko' });
});

test('speed, pitch and voice apply to the sentence being spoken', async () => {
  const harness = await startNarration(generateLines(3));
  const settings = { rate: 1.5, pitch: 0.8, voiceId: 'en-brian' };
  harness.narration.updateSettings(settings);
  await flushPromises();
  expect(harness.engine.queue[0]).toMatchObject({ text: 'Line 1 ends.', ...settings });
});

test('speed, pitch and voice are remembered after a relaunch', async () => {
  const harness = await startNarration(generateLines(3));
  const settings = { rate: 1.5, pitch: 0.8, voiceId: 'en-brian' };
  harness.narration.updateSettings(settings);
  await harness.narration.stop();
  expect((await restartServices(harness.services)).preferences.store.getState().tts).toMatchObject(settings);
});

test('a voice of another language, picked for this book, outlasts a pause', async () => {
  const harness = await startNarration(generateLines(3));
  harness.narration.updateSettings({ voiceId: 'ko-minho' });
  await harness.sendCommands('pause', 'play');
  expect(harness.engine.queue[0].voiceId).toBe('ko-minho');
});

test('turning on the Hanja option drops the gloss from the sentence being spoken', async () => {
  const harness = await startNarration(KOREAN_TEXT);
  harness.narration.updateSettings({ skipHanjaGlosses: true });
  await flushPromises();
  expect(harness.getSpokenTexts()).toEqual(['바다는 무정(無情)했다.', '바다는 무정했다.']);
});
