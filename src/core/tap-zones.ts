import type { TapLayout } from './preferences';

/** 1 turns to the next page, -1 to the previous one. */
export type TurnDirection = 1 | -1;

/** Width of each edge zone, as a fraction of the screen. */
export const EDGE_ZONE_WIDTH = 0.3;

const EDGE_DIRECTIONS: Record<TapLayout, { leading: TurnDirection; trailing: TurnDirection }> = {
  edges: { leading: -1, trailing: 1 },
  // Either thumb advances; a swipe goes back.
  'one-handed': { leading: 1, trailing: 1 },
};

/** Returns the turn for a tap at `xFraction` of the screen width, or null for the centre zone. */
export function getTapDirection(
  xFraction: number,
  layout: TapLayout,
  isReversed = false,
): TurnDirection | null {
  const readingFraction = isReversed ? 1 - xFraction : xFraction;
  if (readingFraction < EDGE_ZONE_WIDTH) return EDGE_DIRECTIONS[layout].leading;
  if (readingFraction > 1 - EDGE_ZONE_WIDTH) return EDGE_DIRECTIONS[layout].trailing;
  return null;
}
