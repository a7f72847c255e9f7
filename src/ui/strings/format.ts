import { toWholePercent } from '../../core/percent';

export function formatPercent(fraction: number): string {
  return `${toWholePercent(fraction)}%`;
}

/** Groups thousands with commas, as both UI languages do. */
export function formatCount(count: number): string {
  return count < 1000 ? String(count) : count.toLocaleString('en-US');
}
