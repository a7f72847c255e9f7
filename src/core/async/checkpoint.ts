import { AppError } from '../errors';
import type { Clock } from '../ports/clock';

const TIME_SLICE_MS = 8;

/**
 * Awaited between the steps of a long task. Yields to the UI once the task has used its time slice, and
 * rejects with a 'cancelled' AppError once the task is aborted.
 */
export type Checkpoint = () => Promise<void>;

/** Options of a long task. `onProgress` receives the completed fraction, from 0 to 1. */
export interface TaskOptions {
  checkpoint: Checkpoint;
  onProgress?: (fraction: number) => void;
}

export function createCheckpoint(clock: Clock, signal?: AbortSignal): Checkpoint {
  let sliceStartTime = clock.now();
  return async () => {
    // The absolute value keeps the task yielding when the system time is set back.
    if (Math.abs(clock.now() - sliceStartTime) >= TIME_SLICE_MS) {
      await clock.yieldToEventLoop();
      sliceStartTime = clock.now();
    }
    if (signal?.aborted) throw new AppError('cancelled', 'signal was aborted');
  };
}
