import type { Unsubscribe } from '../async/emitter';
import { createSerialQueue } from '../async/serial-queue';
import { AppError, toAppError } from '../errors';
import { createId } from '../ids';
import type { SpeechPorts, Utterance, UtteranceEvent } from '../ports/speech';
import type { Sentence } from './sentences';
import { getSpokenText } from './spoken-text';

/** The time that an engine gets to start up, or to start an utterance. */
export const ENGINE_TIMEOUT_MS = 15_000;
/** About twice the time that a Korean syllable takes at a rate of 1. */
const TIMEOUT_PER_CHARACTER_MS = 400;

export interface SpeechSettings {
  voiceId: string;
  rate: number;
  pitch: number;
  skipHanjaGlosses: boolean;
}

interface NarratorDelegate {
  /** Called for every sentence but the first: before it is queued, and again when its turn comes. */
  shouldStopBefore(sentence: Sentence): boolean;
  onSentenceStart(sentence: Sentence): void;
  /** `nextSentence` is null if the sentences ran out. */
  onStop(nextSentence: Sentence | null): void;
  onError(error: AppError): void;
}

interface QueueEntry {
  sentence: Sentence;
  utterance: Utterance;
  isQueued: boolean;
}

/**
 * Speaks one uninterrupted run of sentences, with the next one always queued. Only engine events advance it, so
 * it works while JavaScript timers are suspended. It keeps the 'stall' alarm set; its owner handles the expiry.
 */
export class Narrator {
  private readonly enqueue = createSerialQueue();
  private readonly unsubscribe: Unsubscribe;
  private currentEntry: QueueEntry | null = null;
  private nextEntry: QueueEntry | null = null;
  private isCancelled = false;

  constructor(
    private readonly ports: Pick<SpeechPorts, 'engine' | 'scheduler'>,
    private readonly sentences: AsyncIterator<Sentence, void>,
    private readonly settings: SpeechSettings,
    private readonly delegate: NarratorDelegate,
  ) {
    this.unsubscribe = ports.engine.subscribe((event) => this.runStep(() => this.handleEvent(event)));
  }

  start(): void {
    this.runStep(async () => {
      this.ports.engine.setRate(this.settings.rate);
      this.ports.engine.setPitch(this.settings.pitch);
      await this.advanceTo(await this.loadEntry());
    });
  }

  /** Silences the engine. The owner calls it exactly once, also after `onStop` and `onError`. */
  async cancel(): Promise<void> {
    this.isCancelled = true;
    this.unsubscribe();
    await Promise.all([this.ports.engine.pause(), this.ports.scheduler.cancelAlarm('stall')]);
  }

  private runStep(step: () => Promise<void>): void {
    this.enqueue(step).catch((error) => {
      if (!this.isCancelled) this.delegate.onError(toAppError(error, 'speech-failed'));
    });
  }

  private async handleEvent({ utteranceId, type }: UtteranceEvent): Promise<void> {
    // Android synthesizes the next utterance early, so its error can come before the current one is done.
    const entry = [this.currentEntry, this.nextEntry].find((item) => item?.utterance.id === utteranceId);
    if (!entry || this.isCancelled) return;
    if (type === 'error') throw new AppError('speech-failed', `engine failed on utterance ${utteranceId}`);

    if (type === 'start') {
      const speakingTimeoutMs = (entry.utterance.text.length * TIMEOUT_PER_CHARACTER_MS) / this.settings.rate;
      await this.ports.scheduler.setAlarm('stall', ENGINE_TIMEOUT_MS + speakingTimeoutMs);
    } else if (entry === this.currentEntry) {
      await this.advanceTo(this.nextEntry);
    }
  }

  private async advanceTo(entry: QueueEntry | null): Promise<void> {
    if (this.isCancelled) return;
    if (!entry || (this.currentEntry && this.delegate.shouldStopBefore(entry.sentence))) {
      this.delegate.onStop(entry?.sentence ?? null);
      return;
    }
    this.currentEntry = entry;
    this.delegate.onSentenceStart(entry.sentence);
    await Promise.all([
      this.ports.scheduler.setAlarm('stall', ENGINE_TIMEOUT_MS),
      this.queueUtterance(entry),
    ]);

    this.nextEntry = await this.loadEntry();
    if (this.nextEntry && !this.delegate.shouldStopBefore(this.nextEntry.sentence)) {
      await this.queueUtterance(this.nextEntry);
    }
  }

  private async loadEntry(): Promise<QueueEntry | null> {
    const { done, value: sentence } = await this.sentences.next();
    if (done) return null;
    const text = getSpokenText(sentence.text, this.settings.skipHanjaGlosses);
    return { sentence, utterance: { id: createId(), text, voiceId: this.settings.voiceId }, isQueued: false };
  }

  private async queueUtterance(entry: QueueEntry): Promise<void> {
    if (entry.isQueued || this.isCancelled) return;
    entry.isQueued = true;
    await this.ports.engine.speak(entry.utterance);
  }
}
