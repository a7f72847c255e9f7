import type { SpeechPorts } from '../../../src/core/ports/speech';
import { TimerSpeechEngine } from '../../../test/fakes/fake-speech-engine';
import { createBrowserMediaSession } from './browser-media-session';
import { createBrowserScheduler } from './browser-scheduler';
import { createBrowserSpeechEngine } from './browser-speech-engine';

declare global {
  interface Window {
    /** Set under `?speech=fake`, so that a test can read what was spoken. */
    fakeSpeechEngine: TimerSpeechEngine;
  }
}

export function createBrowserSpeechPorts(query: URLSearchParams): SpeechPorts {
  return {
    engine: query.get('speech') === 'fake' ? installFakeEngine() : createBrowserSpeechEngine(),
    mediaSession: createBrowserMediaSession(),
    scheduler: createBrowserScheduler(),
    openSpeechSettings: null,
  };
}

function installFakeEngine(): TimerSpeechEngine {
  window.fakeSpeechEngine = new TimerSpeechEngine();
  return window.fakeSpeechEngine;
}
