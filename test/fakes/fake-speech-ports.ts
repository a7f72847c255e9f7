import { createEmitter } from '../../src/core/async/emitter';
import type {
  AlarmName,
  BackgroundEvent,
  BackgroundScheduler,
  MediaCommand,
  MediaSession,
  MediaState,
  SpeechPorts,
} from '../../src/core/ports/speech';
import { FakeSpeechEngine } from './fake-speech-engine';

class FakeMediaSession implements MediaSession {
  /** Null while no controls are shown. */
  state: MediaState | null = null;
  permissionRequestCount = 0;
  isAudioAvailable = true;
  private readonly commands = createEmitter<MediaCommand>();
  readonly subscribe = this.commands.subscribe;
  readonly sendCommand = this.commands.emit;

  async requestNotificationPermission(): Promise<void> {
    this.permissionRequestCount += 1;
  }

  async update(state: MediaState): Promise<void> {
    if (state.isPlaying && !this.isAudioAvailable) throw new Error('audio focus was denied');
    this.state = state;
  }

  async release(): Promise<void> {
    this.state = null;
  }
}

/** Records alarms. They expire only when a test calls `expireAlarm`. */
class FakeScheduler implements BackgroundScheduler {
  readonly alarmDelays = new Map<AlarmName, number>();
  private handleEvent: ((event: BackgroundEvent) => Promise<void>) | undefined;

  async setAlarm(name: AlarmName, delayMs: number): Promise<void> {
    this.alarmDelays.set(name, delayMs);
  }

  async cancelAlarm(name: AlarmName): Promise<void> {
    this.alarmDelays.delete(name);
  }

  setEventHandler(handleEvent: (event: BackgroundEvent) => Promise<void>): void {
    this.handleEvent = handleEvent;
  }

  async expireAlarm(name: AlarmName): Promise<void> {
    if (!this.alarmDelays.delete(name)) throw new Error(`alarm '${name}' is not set`);
    await this.handleEvent?.(name);
  }

  async reportShutdown(): Promise<void> {
    await this.handleEvent?.('shutdown');
  }
}

export function createFakeSpeechPorts() {
  return {
    engine: new FakeSpeechEngine(),
    mediaSession: new FakeMediaSession(),
    scheduler: new FakeScheduler(),
    openSpeechSettings: null,
  } satisfies SpeechPorts;
}
