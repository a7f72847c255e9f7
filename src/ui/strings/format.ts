// Absorbs floating-point error: 0.29 * 100 is just below 29.
const PERCENT_EPSILON = 1e-6;

/** Formats a fraction from 0 to 1. Rounds down, so that only a finished book shows 100%. */
export function formatPercent(fraction: number): string {
  return `${Math.floor(fraction * 100 + PERCENT_EPSILON)}%`;
}

/** Groups thousands with commas, as both UI languages do. */
export function formatCount(count: number): string {
  return count < 1000 ? String(count) : count.toLocaleString('en-US');
}
