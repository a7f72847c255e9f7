import { Platform } from 'react-native';

import type { Clock } from '../core/ports/clock';

/**
 * iOS frees the buffers of native file reads only when the scheduler's queue is empty, which a chain of idle
 * callbacks prevents. A timer empties the queue but waits for the next frame, so it is used once per interval.
 */
const IOS_TIMER_YIELD_INTERVAL_MS = 100;

export function createPhoneClock(): Clock {
  let lastTimerYieldTime = performance.now();
  return {
    now: () => Date.now(),
    async yieldToEventLoop() {
      if (Platform.OS === 'ios' && performance.now() - lastTimerYieldTime >= IOS_TIMER_YIELD_INTERVAL_MS) {
        await new Promise((resolve) => setTimeout(resolve, 0));
        lastTimerYieldTime = performance.now();
        return;
      }
      // React Native runs an idle callback as its lowest-priority task: after touches and renders, without
      // waiting for a frame, and also while Android suspends timers. Its `setImmediate` is only a microtask.
      await new Promise((resolve) => requestIdleCallback(resolve));
    },
  };
}
