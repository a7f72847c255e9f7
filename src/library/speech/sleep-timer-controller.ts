import { createStore } from 'zustand/vanilla';

import {
  createSleepTimer,
  isPastDeadline,
  shouldSleepBefore,
  type SleepTimer,
} from '../../core/speech/sleep-timer';
import type { SleepMode } from '../../core/preferences';
import type { Sentence } from '../../core/speech/sentences';
import type { LibraryContext } from '../context';
import type { TextSession } from '../reading/text-session';
import { addSleepMark, SLEEP_MARK_INTERVAL_MS } from './sleep-marks';

/** The running sleep timer, with its alarm and its marks. */
export class SleepTimerController {
  readonly store = createStore<{ timer: SleepTimer }>(() => ({ timer: { kind: 'off' } }));
  private nextMarkTime = 0;

  constructor(private readonly context: LibraryContext) {}

  /** Starts the timer anew, and remembers `mode` until the timer expires. */
  setMode(mode: SleepMode): void {
    this.context.preferences.updateTtsPrefs({ sleepMode: mode });
    this.startTimer(mode);
  }

  startRememberedTimer(): void {
    this.startTimer(this.context.preferences.store.getState().tts.sleepMode);
  }

  cancelTimer(): void {
    this.startTimer('off');
  }

  isPastDeadline(): boolean {
    return isPastDeadline(this.store.getState().timer, this.context.platform.clock.now());
  }

  shouldSleepBefore(sentence: Sentence): boolean {
    return shouldSleepBefore(this.store.getState().timer, sentence, this.context.platform.clock.now());
  }

  async addMarkIfDue(session: TextSession, sentence: Sentence): Promise<void> {
    const now = this.context.platform.clock.now();
    if (this.store.getState().timer.kind === 'off' || now < this.nextMarkTime) return;
    this.nextMarkTime = now + SLEEP_MARK_INTERVAL_MS;
    await addSleepMark(this.context, session.store.getState(), sentence);
  }

  private startTimer(mode: SleepMode): void {
    const { clock, speech } = this.context.platform;
    const now = clock.now();
    const timer = createSleepTimer(mode, now);
    this.store.setState({ timer });
    this.nextMarkTime = now;
    const alarmUpdate =
      timer.kind === 'countdown'
        ? speech.scheduler.setAlarm('sleep', timer.deadline - now)
        : speech.scheduler.cancelAlarm('sleep');
    alarmUpdate.catch(this.context.events.backgroundTaskFailed.emit);
  }
}
