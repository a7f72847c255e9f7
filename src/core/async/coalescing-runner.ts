import { createSerialQueue } from './serial-queue';

/**
 * Wraps `task` so that runs never overlap, and all calls made during one run share a single next run.
 * Suits a task that writes the latest value of some state.
 */
export function createCoalescingRunner(task: () => Promise<void>): () => Promise<void> {
  const enqueue = createSerialQueue();
  let pendingRun: Promise<void> | null = null;
  return () => {
    pendingRun ??= enqueue(() => {
      pendingRun = null;
      return task();
    });
    return pendingRun;
  };
}
