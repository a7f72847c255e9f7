import type { Clock } from '../ports/clock';

/**
 * Wraps `callback` so that a call is dropped unless `intervalMs` have passed since the last one that ran, or
 * since this function was called. It uses no timer, so the caller must deliver the final value itself.
 */
export function createThrottle<Value = void>(
  clock: Clock,
  intervalMs: number,
  callback: (value: Value) => void,
): (value: Value) => void {
  let lastCallTime = clock.now();
  return (value) => {
    if (Math.abs(clock.now() - lastCallTime) < intervalMs) return;
    lastCallTime = clock.now();
    callback(value);
  };
}
