import { createEmitter } from '../../../src/core/async/emitter';
import { AppError } from '../../../src/core/errors';
import type { SpeechEngine, UtteranceEvent } from '../../../src/core/ports/speech';

/** A browser without voices never fires 'voiceschanged'. */
const VOICE_LIST_TIMEOUT_MS = 1000;

export function createBrowserSpeechEngine(): SpeechEngine {
  const events = createEmitter<UtteranceEvent>();
  const settings = { rate: 1, pitch: 1 };
  const cancelUtterances = async () => speechSynthesis.cancel();
  return {
    async listVoices() {
      if (speechSynthesis.getVoices().length === 0) await waitForVoiceList();
      return getLocalVoices()
        .sort((left, right) => Number(right.default) - Number(left.default))
        .map((voice) => ({ id: voice.voiceURI, name: voice.name, languageTag: voice.lang }));
    },
    setRate(rate) {
      settings.rate = rate;
    },
    setPitch(pitch) {
      settings.pitch = pitch;
    },
    async speak({ id: utteranceId, text, voiceId }) {
      const voice = getLocalVoices().find(({ voiceURI }) => voiceURI === voiceId);
      if (!voice) throw new AppError('speech-failed', `voiceId ${voiceId} is not a local voice`);
      const utterance = Object.assign(new SpeechSynthesisUtterance(text), settings, {
        voice,
        lang: voice.lang,
      });
      utterance.onstart = () => events.emit({ utteranceId, type: 'start' });
      utterance.onend = () => events.emit({ utteranceId, type: 'done' });
      utterance.onerror = () => events.emit({ utteranceId, type: 'error' });
      speechSynthesis.speak(utterance);
    },
    pause: cancelUtterances,
    stop: cancelUtterances,
    subscribe: events.subscribe,
  };
}

function getLocalVoices(): SpeechSynthesisVoice[] {
  return speechSynthesis.getVoices().filter((voice) => voice.localService);
}

function waitForVoiceList(): Promise<unknown> {
  return new Promise((resolve) => {
    speechSynthesis.addEventListener('voiceschanged', resolve, { once: true });
    setTimeout(resolve, VOICE_LIST_TIMEOUT_MS);
  });
}
