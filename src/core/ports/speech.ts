import type { Unsubscribe } from '../async/emitter';

export interface Voice {
  id: string;
  /** Null if the engine has no name that is fit to show, as on Android. */
  name: string | null;
  /** BCP 47 tag, such as 'ko-KR'. */
  languageTag: string;
}

export interface Utterance {
  id: string;
  text: string;
  voiceId: string;
}

export interface UtteranceEvent {
  utteranceId: string;
  type: 'start' | 'done' | 'error';
}

export interface SpeechEngine {
  /** Lists only the voices that work offline. Within a language, the device's preferred voice is first. */
  listVoices(): Promise<Voice[]>;
  /** Sets the speed of later utterances, as a multiple of the normal speed. */
  setRate(rate: number): void;
  /** Sets the pitch of later utterances, as a multiple of the normal pitch. */
  setPitch(pitch: number): void;
  /** Appends `utterance` to the queue, and resolves once it is queued. */
  speak(utterance: Utterance): Promise<void>;
  /**
   * Falls silent and discards the queue, but stays ready to speak. Android cannot continue an utterance, so the
   * caller resumes by speaking it again. Discarded utterances may still emit events.
   */
  pause(): Promise<void>;
  /** Like `pause`, and releases the engine. `listVoices` starts a new one, and must precede the next `speak`. */
  stop(): Promise<void>;
  subscribe(listener: (event: UtteranceEvent) => void): Unsubscribe;
}

/** A call, other audio and unplugged headphones all arrive as 'pause'. */
export type MediaCommand = 'play' | 'pause' | 'previous' | 'next' | 'stop';

/** The words that the system shows for the controls, and for their notification channel. */
export type MediaLabels = Record<MediaCommand | 'channel', string>;

export interface MediaState {
  title: string;
  subtitle: string;
  isPlaying: boolean;
  labels: MediaLabels;
}

/** The controls in the notification, on the lock screen and on a headset. */
export interface MediaSession {
  /** Resolves once the user has answered. Playback works with either answer. */
  requestNotificationPermission(): Promise<void>;
  /**
   * Shows the controls. While `state.isPlaying`, the session holds the audio output and keeps the app running
   * in the background. Rejects if the system denies that, as during a call.
   */
  update(state: MediaState): Promise<void>;
  release(): Promise<void>;
  subscribe(listener: (command: MediaCommand) => void): Unsubscribe;
}

export type AlarmName = 'sleep' | 'stall';

/** An alarm that expired, or 'shutdown' if the system ended the media session. */
export type BackgroundEvent = AlarmName | 'shutdown';

/** Timing that works while JavaScript timers are suspended. */
export interface BackgroundScheduler {
  /** Replaces the pending alarm of the same name. */
  setAlarm(name: AlarmName, delayMs: number): Promise<void>;
  cancelAlarm(name: AlarmName): Promise<void>;
  /** The system keeps the app running until the promise of `handleEvent` settles. */
  setEventHandler(handleEvent: (event: BackgroundEvent) => Promise<void>): void;
}

export interface SpeechPorts {
  engine: SpeechEngine;
  mediaSession: MediaSession;
  scheduler: BackgroundScheduler;
  /** Opens the system's speech settings. Null where an app cannot link to them, as on iOS. */
  openSpeechSettings: (() => Promise<void>) | null;
}
