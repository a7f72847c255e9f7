export interface Voice {
  id: string;
  name: string;
  /** BCP 47 tag, such as 'ko-KR'. */
  languageTag: string;
}

export interface SpeechEngine {
  /** Lists only the voices that work offline. */
  listVoices(): Promise<Voice[]>;
}

export interface SpeechPorts {
  engine: SpeechEngine;
}
