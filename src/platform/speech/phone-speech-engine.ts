import { getLocales } from 'expo-localization';

import { ReadAloud, type NativeVoice } from '../../../modules/read-aloud';
import type { SpeechEngine } from '../../core/ports/speech';

/** The accent for English books on a device whose locales name none. */
const FALLBACK_ENGLISH_TAG = 'en-US';

export function createPhoneSpeechEngine(): SpeechEngine {
  const settings = { rate: 1, pitch: 1 };
  return {
    async listVoices() {
      const offlineVoices = (await ReadAloud.listVoices()).filter((voice) => voice.isOffline);
      return sortByPreference(offlineVoices).map(({ id, name, languageTag }) => ({ id, name, languageTag }));
    },
    setRate(rate) {
      settings.rate = rate;
    },
    setPitch(pitch) {
      settings.pitch = pitch;
    },
    speak: (utterance) => ReadAloud.speak({ ...utterance, ...settings }),
    pause: () => ReadAloud.cancelUtterances(),
    stop: () => ReadAloud.releaseEngine(),
    subscribe(listener) {
      const subscription = ReadAloud.addListener('onUtterance', listener);
      return () => subscription.remove();
    },
  };
}

/** The id decides last, because Android returns the voices as a set with no stable order. */
function sortByPreference(voices: NativeVoice[]): NativeVoice[] {
  const deviceLanguageTags = getLocales().map((locale) => locale.languageTag);
  const matchesDeviceLocale = (voice: NativeVoice) => deviceLanguageTags.includes(voice.languageTag);
  const hasFallbackAccent = (voice: NativeVoice) => voice.languageTag === FALLBACK_ENGLISH_TAG;
  return voices.sort(
    (left, right) =>
      Number(right.isDefault) - Number(left.isDefault) ||
      Number(matchesDeviceLocale(right)) - Number(matchesDeviceLocale(left)) ||
      Number(hasFallbackAccent(right)) - Number(hasFallbackAccent(left)) ||
      right.quality - left.quality ||
      (left.id < right.id ? -1 : 1),
  );
}
