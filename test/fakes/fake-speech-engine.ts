import { createEmitter } from '../../src/core/async/emitter';
import type { SpeechEngine, Utterance, UtteranceEvent, Voice } from '../../src/core/ports/speech';

export const FAKE_VOICES: readonly Voice[] = [
  { id: 'en-amy', name: 'Amy', languageTag: 'en-US' },
  { id: 'en-brian', name: 'Brian', languageTag: 'en-GB' },
  { id: 'ko-sora', name: '소라', languageTag: 'ko-KR' },
  { id: 'ko-minho', name: '민호', languageTag: 'ko-KR' },
];

interface RecordedUtterance extends Utterance {
  rate: number;
  pitch: number;
}

/** A silent engine that ends an utterance only when a test calls `finishUtterance`. */
export class FakeSpeechEngine implements SpeechEngine {
  voices = [...FAKE_VOICES];
  /** The first entry is being spoken. */
  queue: RecordedUtterance[] = [];
  readonly startedUtterances: RecordedUtterance[] = [];
  private readonly events = createEmitter<UtteranceEvent>();
  private readonly settings = { rate: 1, pitch: 1 };
  readonly subscribe = this.events.subscribe;

  async listVoices(): Promise<Voice[]> {
    return this.voices;
  }

  setRate(rate: number): void {
    this.settings.rate = rate;
  }

  setPitch(pitch: number): void {
    this.settings.pitch = pitch;
  }

  async speak(utterance: Utterance): Promise<void> {
    const recordedUtterance = { ...utterance, ...this.settings };
    this.queue.push(recordedUtterance);
    if (this.queue.length === 1) this.startUtterance(recordedUtterance);
  }

  async pause(): Promise<void> {
    const [interruptedUtterance] = this.queue;
    this.queue = [];
    // iOS may report an interrupted utterance as done.
    if (interruptedUtterance) this.events.emit({ utteranceId: interruptedUtterance.id, type: 'done' });
  }

  stop(): Promise<void> {
    return this.pause();
  }

  finishUtterance(type: 'done' | 'error' = 'done'): void {
    const utterance = this.queue.shift();
    if (!utterance) throw new Error('finishUtterance was called with an empty queue');
    const [nextUtterance] = this.queue;
    this.events.emit({ utteranceId: utterance.id, type });
    if (nextUtterance && nextUtterance === this.queue[0]) this.startUtterance(nextUtterance);
  }

  protected startUtterance(utterance: RecordedUtterance): void {
    this.startedUtterances.push(utterance);
    this.events.emit({ utteranceId: utterance.id, type: 'start' });
  }
}

/** A silent engine that ends each utterance on a timer. */
export class TimerSpeechEngine extends FakeSpeechEngine {
  /** The duration of any utterance at a rate of 1. */
  utteranceDurationMs = 3000;
  private timeout: ReturnType<typeof setTimeout> | undefined;

  override pause(): Promise<void> {
    clearTimeout(this.timeout);
    return super.pause();
  }

  override finishUtterance(type?: 'done' | 'error'): void {
    clearTimeout(this.timeout);
    super.finishUtterance(type);
  }

  protected override startUtterance(utterance: RecordedUtterance): void {
    this.timeout = setTimeout(() => this.finishUtterance(), this.utteranceDurationMs / utterance.rate);
    super.startUtterance(utterance);
  }
}
