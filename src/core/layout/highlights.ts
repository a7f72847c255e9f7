import { clamp } from '../math';
import { getDisplayOffset } from '../text/paragraph';
import type { OffsetRange, TextRange } from '../text/positions';
import { getDisplayRange, type Fragment } from './page';

/** Returns the display range of `fragment` that `range` covers, or null if there is none. */
export function findHighlight({ block, lines }: Fragment, range: TextRange | null): OffsetRange | null {
  if (!range) return null;
  const bounds = getDisplayRange(lines);
  const start = clamp(getDisplayOffset(block.paragraph, range.start), bounds.start, bounds.end);
  const end = clamp(getDisplayOffset(block.paragraph, range.end), bounds.start, bounds.end);
  return end > start ? { start, end } : null;
}

/** Splits `range` into plain and highlighted parts. `highlights` lie inside it, and may overlap. */
export function splitAtHighlights(
  range: OffsetRange,
  highlights: readonly OffsetRange[],
): (OffsetRange & { isHighlighted: boolean })[] {
  const edges = [...new Set([range, ...highlights].flatMap(({ start, end }) => [start, end]))];
  edges.sort((left, right) => left - right);
  return edges.slice(0, -1).map((start, index) => ({
    start,
    end: edges[index + 1] ?? range.end,
    isHighlighted: highlights.some((highlight) => highlight.start <= start && start < highlight.end),
  }));
}
