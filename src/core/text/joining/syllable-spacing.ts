import { isHangulSyllable, SPACE } from '../characters';

/** The share of adjacent syllables in Korean prose that have a space between them. */
const USUAL_SPACE_PERCENT = 30;
/** A rare syllable stays near the usual share, as if it had been seen this many more times. */
const PRIOR_COUNT = 2;
/** Below 1, because a margin on either side of a space drops that space. */
const MIN_SPACE_ODDS = 0.5;

/** For each syllable of a book, the percentage of its occurrences that have a space on that side. */
export interface SyllableSpacing {
  after: Record<string, number>;
  before: Record<string, number>;
}

type SpaceCounts = Map<string, { spaceCount: number; totalCount: number }>;

export function measureSyllableSpacing(text: string): SyllableSpacing {
  const countsAfter: SpaceCounts = new Map();
  const countsBefore: SpaceCounts = new Map();
  for (let index = 0; index < text.length; index += 1) {
    const hasSpace = text.charCodeAt(index + 1) === SPACE;
    const nextIndex = hasSpace ? index + 2 : index + 1;
    if (isHangulSyllable(text.charCodeAt(index)) && isHangulSyllable(text.charCodeAt(nextIndex))) {
      countSyllable(countsAfter, text.charAt(index), hasSpace);
      countSyllable(countsBefore, text.charAt(nextIndex), hasSpace);
    }
  }
  return { after: toPercentages(countsAfter), before: toPercentages(countsBefore) };
}

/** A naive Bayes estimate from the two syllables around a line break. */
export function isSpaceLikely(
  { after, before }: SyllableSpacing,
  lastSyllable: string,
  firstSyllable: string,
): boolean {
  const odds = (toOdds(after[lastSyllable]) * toOdds(before[firstSyllable])) / toOdds(USUAL_SPACE_PERCENT);
  return odds >= MIN_SPACE_ODDS;
}

function toOdds(percent = USUAL_SPACE_PERCENT): number {
  return percent / (100 - percent);
}

function countSyllable(counts: SpaceCounts, syllable: string, hasSpace: boolean): void {
  const { spaceCount = 0, totalCount = 0 } = counts.get(syllable) ?? {};
  counts.set(syllable, { spaceCount: spaceCount + Number(hasSpace), totalCount: totalCount + 1 });
}

function toPercentages(counts: SpaceCounts): Record<string, number> {
  return Object.fromEntries(
    Array.from(counts, ([syllable, { spaceCount, totalCount }]) => [
      syllable,
      Math.ceil((100 * spaceCount + USUAL_SPACE_PERCENT * PRIOR_COUNT) / (totalCount + PRIOR_COUNT)),
    ]),
  );
}
