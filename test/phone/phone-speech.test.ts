import { afterEach, expect, jest, test } from '@jest/globals';
import { defineTask } from 'expo-task-manager';
import { Linking, PermissionsAndroid, Platform } from 'react-native';

import { ReadAloud } from '../../modules/read-aloud';
import { createPhoneSpeechPorts } from '../../src/platform/speech/phone-speech';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-GB' }] }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('../../modules/read-aloud', () => ({
  ReadAloud: {
    listVoices: jest.fn(),
    registerBackgroundTask: jest.fn(() => Promise.resolve()),
    setAlarm: jest.fn(),
    speak: jest.fn(),
  },
}));

const isAndroid = Platform.OS === 'android';

afterEach(() => {
  jest.clearAllMocks();
});

async function listVoiceIds(nativeVoices) {
  const defaults = { name: null, languageTag: 'en-AU', isOffline: true, isDefault: false, quality: 1 };
  ReadAloud.listVoices.mockResolvedValue(nativeVoices.map((voice) => ({ ...defaults, ...voice })));
  return (await createPhoneSpeechPorts().engine.listVoices()).map(({ id }) => id);
}

test('voices that need a network are not listed', async () => {
  const voices = [{ id: 'network', isOffline: false, isDefault: true }, { id: 'local' }];
  expect(await listVoiceIds(voices)).toEqual(['local']);
});

test('the system’s voice is first, then the device’s accent, then the better quality', async () => {
  const voices = [
    { id: 'basic' },
    { id: 'enhanced', quality: 2 },
    { id: 'british', languageTag: 'en-GB' },
    { id: 'system', isDefault: true },
  ];
  expect(await listVoiceIds(voices)).toEqual(['system', 'british', 'enhanced', 'basic']);
});

test('every utterance carries its voice, rate and pitch', async () => {
  const { engine } = createPhoneSpeechPorts();
  engine.setRate(1.5);
  engine.setPitch(0.8);
  await engine.speak({ id: '1', text: 'Hello.', voiceId: 'local' });
  expect(ReadAloud.speak).toHaveBeenCalledWith({
    id: '1',
    text: 'Hello.',
    voiceId: 'local',
    rate: 1.5,
    pitch: 0.8,
  });
});

test('the defined task is registered once, at the first alarm', async () => {
  const { scheduler } = createPhoneSpeechPorts();
  await scheduler.setAlarm('stall', 1000);
  await scheduler.setAlarm('sleep', 2000);
  const [[taskName]] = defineTask.mock.calls;
  expect(ReadAloud.registerBackgroundTask.mock.calls).toEqual([[taskName]]);
});

test('the background task ends only after the bookkeeping', async () => {
  const handledEvents = [];
  createPhoneSpeechPorts().scheduler.setEventHandler(async (event) => {
    await new Promise((resolve) => setTimeout(resolve));
    handledEvents.push(event);
  });
  const [[, executeTask]] = defineTask.mock.calls;
  await executeTask({ data: { event: 'sleep' } });
  expect(handledEvents).toEqual(['sleep']);
});

test.each([32, 33])(
  'notification permission is requested only from Android 13, and may be denied (version %i)',
  async (version) => {
    Object.defineProperty(Platform, 'Version', { value: version });
    const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
    await createPhoneSpeechPorts().mediaSession.requestNotificationPermission();
    expect(request.mock.calls).toEqual(
      isAndroid && version === 33 ? [['android.permission.POST_NOTIFICATIONS']] : [],
    );
  },
);

test('only Android links to the speech settings', async () => {
  await createPhoneSpeechPorts().openSpeechSettings?.();
  expect(Linking.sendIntent.mock.calls).toEqual(isAndroid ? [['com.android.settings.TTS_SETTINGS']] : []);
});
