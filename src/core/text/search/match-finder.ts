import type { JoinProfile } from '../joining/join-profile';
import { getJoinSeparator } from '../joining/line-joining';
import { splitSourceLines } from '../joining/source-lines';
import type { OffsetRange } from '../positions';
import type { SearchPattern, SearchTerm, Spelling } from './search-pattern';
import type { SearchableText } from './searchable-text';

/** A longer run of spaces ends a phrase. This bounds the length of a match. */
const MAX_SPACE_RUN_LENGTH = 64;
const MAX_UNITS_PER_CODE_UNIT = 3;
/** Covers a line break, the spaces around it and the first word of the next line. */
const MAX_GAP_UNITS = (2 * MAX_SPACE_RUN_LENGTH + 16) * MAX_UNITS_PER_CODE_UNIT;

const ENDS_IN_VOWEL_JAMO = /[\u1161-\u1175]$/;
const STARTS_WITH_FINAL_JAMO = /^[\u11A8-\u11C2]/;

/** Returns an upper bound of a match's length, in code units or in bytes. */
export function getMaxMatchLength({ spellings }: SearchPattern): number {
  const getTermBound = (term: SearchTerm) => term.text.length * MAX_UNITS_PER_CODE_UNIT + MAX_GAP_UNITS;
  return Math.max(...spellings.map((terms) => terms.reduce((sum, term) => sum + getTermBound(term), 0)));
}

/**
 * Returns the leftmost non-overlapping matches that start in `startRange`, in order. A space between two words
 * of the query matches a run of spaces, which may hold one line break if lines are joined.
 */
export function findMatches(
  text: SearchableText,
  pattern: SearchPattern,
  startRange: OffsetRange,
): OffsetRange[] {
  const [firstList = [], ...otherLists] = pattern.spellings
    .map((spelling) => findSpelling(text, spelling, pattern.joinProfile))
    .filter((matches) => matches.length > 0);
  const candidates =
    otherLists.length === 0
      ? firstList
      : firstList.concat(...otherLists).sort((left, right) => left.start - right.start);

  let minStart = startRange.start;
  return candidates.filter(({ start, end }) => {
    if (start < minStart || start >= startRange.end) return false;
    minStart = end;
    return true;
  });
}

/** Returns the number of matches in all of `text`. A plain word, which may have millions, creates no ranges. */
export function countMatches(text: SearchableText, pattern: SearchPattern): number {
  const [term, ...otherTerms] = pattern.spellings.flat();
  const isPlainWord = term !== undefined && otherTerms.length === 0 && !ENDS_IN_VOWEL_JAMO.test(term.text);
  // Occurrences can overlap only if the first character is repeated.
  return isPlainWord && !term.text.includes(term.text.charAt(0), 1)
    ? text.findOccurrences(term.text).length
    : findMatches(text, pattern, { start: 0, end: Infinity }).length;
}

function findSpelling(
  text: SearchableText,
  spelling: Spelling,
  joinProfile: JoinProfile | null,
): OffsetRange[] {
  const [firstTerm, ...otherTerms] = spelling;
  if (!firstTerm) return [];
  // One scan for a long word is cheaper than following up each occurrence of a short first word, such as "the".
  const longestTerm = spelling.reduce((longest, term) =>
    term.text.length > longest.text.length ? term : longest,
  );
  const hasRarerTerm = longestTerm.text.length > 2 * firstTerm.text.length;
  if (hasRarerTerm && text.findOccurrences(longestTerm.text).length === 0) return [];

  const firstLength = text.getTermLength(firstTerm.text);
  let matches = text.findOccurrences(firstTerm.text).map((start) => ({ start, end: start + firstLength }));
  for (const term of otherTerms) matches = extendMatches(text, matches, term, joinProfile);

  // In decomposed Hangul, 가 is a prefix of 각.
  const lastTerm = otherTerms.at(-1) ?? firstTerm;
  if (!ENDS_IN_VOWEL_JAMO.test(lastTerm.text)) return matches;
  return matches.filter(
    ({ end }) => !STARTS_WITH_FINAL_JAMO.test(text.readText(end, end + MAX_UNITS_PER_CODE_UNIT)),
  );
}

/** Returns those of `matches` that continue with `term`, extended over it. */
function extendMatches(
  text: SearchableText,
  matches: readonly OffsetRange[],
  term: SearchTerm,
  joinProfile: JoinProfile | null,
): OffsetRange[] {
  const termLength = text.getTermLength(term.text);
  const extendedMatches: OffsetRange[] = [];
  for (const { start, end } of matches) {
    const spacesEnd = skipSpaces(text, end);
    const lineStart = joinProfile ? spacesEnd + text.getLineBreakLength(spacesEnd) : spacesEnd;
    const hasLineBreak = lineStart > spacesEnd;
    const termStart = hasLineBreak ? skipSpaces(text, lineStart) : spacesEnd;
    if (!text.startsWith(term.text, termStart)) continue;

    const hasExpectedGap = term.followsSpace
      ? termStart > end
      : termStart === end || (hasLineBreak && isJoinedWithoutSpace(text, start, lineStart, joinProfile));
    if (hasExpectedGap) extendedMatches.push({ start, end: termStart + termLength });
  }
  return extendedMatches;
}

function skipSpaces(text: SearchableText, start: number): number {
  let offset = start;
  for (let count = 0; count < MAX_SPACE_RUN_LENGTH; count += 1) {
    const spaceLength = text.getSpaceLength(offset);
    if (spaceLength === 0) break;
    offset += spaceLength;
  }
  return offset;
}

/** Whether the line at `lineStart` is shown directly after the text from `matchStart`. */
function isJoinedWithoutSpace(
  text: SearchableText,
  matchStart: number,
  lineStart: number,
  joinProfile: JoinProfile | null,
): boolean {
  const line = splitSourceLines(text.readText(matchStart, lineStart)).at(-1);
  const nextLine = splitSourceLines(text.readText(lineStart, lineStart + MAX_GAP_UNITS)).at(0);
  if (!line || !nextLine || !joinProfile) return false;
  return getJoinSeparator(line, nextLine, joinProfile) === '';
}
