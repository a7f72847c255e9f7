import type { SpeechPorts } from '../../src/core/ports/speech';

export function createFakeSpeechPorts(): SpeechPorts {
  return { engine: { listVoices: async () => [] } };
}
