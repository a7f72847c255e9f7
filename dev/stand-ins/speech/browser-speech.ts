import type { SpeechPorts } from '../../../src/core/ports/speech';

export function createBrowserSpeechPorts(_query: URLSearchParams): SpeechPorts {
  return { engine: { listVoices: async () => [] } };
}
