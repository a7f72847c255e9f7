// Absorbs floating-point error: 0.29 * 100 is just below 29.
const PERCENT_EPSILON = 1e-6;

/** Converts a fraction from 0 to 1. Rounds down, so that only a finished book is at 100. */
export function toWholePercent(fraction: number): number {
  return Math.floor(fraction * 100 + PERCENT_EPSILON);
}
