import { Linking, Platform } from 'react-native';

import type { SpeechPorts } from '../../core/ports/speech';
import { createPhoneMediaSession } from './phone-media-session';
import { createPhoneScheduler } from './phone-scheduler';
import { createPhoneSpeechEngine } from './phone-speech-engine';

const SPEECH_SETTINGS_ACTION = 'com.android.settings.TTS_SETTINGS';

/** Call it at module scope, because it defines a background task. */
export function createPhoneSpeechPorts(): SpeechPorts {
  return {
    engine: createPhoneSpeechEngine(),
    mediaSession: createPhoneMediaSession(),
    scheduler: createPhoneScheduler(),
    openSpeechSettings: Platform.OS === 'android' ? () => Linking.sendIntent(SPEECH_SETTINGS_ACTION) : null,
  };
}
