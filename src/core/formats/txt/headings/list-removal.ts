import { getTextLengthBetween, MIN_CHAPTER_LENGTH, type HeadingCandidate } from './heading';

/** An entry of a contents list may be followed by a title or a summary of this length. */
const MAX_ENTRY_TEXT_LENGTH = 200;
/** A divider or an author's name may stand between two copies of a heading. */
const MAX_DOUBLED_HEADING_DISTANCE = 60;
const MIN_LIST_LENGTH = 3;
/** Chapters take at least this many times the space of their contents list. */
const MIN_SPAN_RATIO = 4;
const KEPT_LIST_END_LENGTH = 8;

/** Removes the entries of contents lists and of numbered lists. */
export function removeListEntries(candidates: readonly HeadingCandidate[]): HeadingCandidate[] {
  // Separately, because a weak candidate between two headings may be the text of a short chapter.
  const keptCandidates = new Set([
    ...removeUnbrokenLists(candidates.filter(({ strength }) => strength === 'weak')),
    ...removeUnbrokenLists(candidates.filter(({ strength }) => strength !== 'weak')),
  ]);
  return removeRepeatedLists(candidates).filter((candidate) => keptCandidates.has(candidate));
}

/**
 * Appends `candidate` to `candidates`. The middle of a long unbroken list is merged into one entry, because the
 * list is removed in any case, and judging thousands of entries at once would block the screen.
 */
export function appendCandidate(candidates: HeadingCandidate[], candidate: HeadingCandidate): void {
  candidates.push(candidate);
  const lastEntries = candidates.slice(-KEPT_LIST_END_LENGTH);
  const [first, second] = lastEntries;
  const isListEnd =
    lastEntries.length === KEPT_LIST_END_LENGTH &&
    lastEntries.every(
      ({ style, strength }) => style === candidate.style && strength === candidate.strength,
    ) &&
    splitIntoRuns(lastEntries, 0).length === 1;
  if (isListEnd && first && second) {
    candidates.splice(-KEPT_LIST_END_LENGTH, 2, { ...first, nextTextOffset: second.nextTextOffset });
  }
}

/** Many serials state each heading twice, as "Title 3화" and then "3화. Subtitle". Keeps the first. */
export function mergeDoubledHeadings(candidates: readonly HeadingCandidate[]): HeadingCandidate[] {
  const merged: HeadingCandidate[] = [];
  for (const candidate of candidates) {
    const previous = merged.at(-1);
    const isDouble =
      previous !== undefined &&
      getEntryKey(previous) === getEntryKey(candidate) &&
      getTextLengthBetween(previous, candidate) <= MAX_DOUBLED_HEADING_DISTANCE;
    if (!isDouble) merged.push(candidate);
    else if (candidate.strength === 'strong') merged[merged.length - 1] = { ...previous, strength: 'strong' };
  }
  return merged;
}

/** Removes lists that have no text between their entries. */
function removeUnbrokenLists(candidates: readonly HeadingCandidate[]): HeadingCandidate[] {
  return splitIntoRuns(candidates, 0).flatMap((run) =>
    findListStyles(run).size > 0 ? findHeadingsAfterList(run) : run,
  );
}

/** A contents list with summaries differs from very short chapters in that its entries recur, far apart. */
function removeRepeatedLists(candidates: readonly HeadingCandidate[]): HeadingCandidate[] {
  const lastEntryByKey = new Map(candidates.map((candidate) => [getEntryKey(candidate), candidate]));
  // The list may say "Chapter II" where the heading says "II".
  const lastOffsetByNumber = new Map(candidates.map(({ number, offset }) => [number, offset]));
  const getLastOffset = (entry: HeadingCandidate) => lastOffsetByNumber.get(entry.number) ?? entry.offset;
  return splitIntoRuns(candidates, MAX_ENTRY_TEXT_LENGTH).flatMap((run) => {
    const listStyles = findListStyles(run);
    if (listStyles.size === 0) return run;
    const recurringEntries = run.filter(
      (entry) => entry.number !== null && getLastOffset(entry) > entry.offset,
    );
    const isContentsList =
      recurringEntries.length >= run.length / 3 &&
      getSpan(recurringEntries.map(getLastOffset)) >
        MIN_SPAN_RATIO * getSpan(recurringEntries.map(({ offset }) => offset));
    if (!isContentsList) return run;
    const headings = findHeadingsAfterList(run);
    const isListEntry = (entry: HeadingCandidate) =>
      listStyles.has(entry.style) || lastEntryByKey.get(getEntryKey(entry)) !== entry;
    return run.filter((entry) => headings.includes(entry) || !isListEntry(entry));
  });
}

function getSpan(offsets: readonly number[]): number {
  return Math.max(...offsets) - Math.min(...offsets);
}

function splitIntoRuns(candidates: readonly HeadingCandidate[], maxTextLength: number): HeadingCandidate[][] {
  const runs: HeadingCandidate[][] = [];
  candidates.forEach((candidate, index) => {
    const previous = candidates[index - 1];
    if (!previous || !continuesRun(previous, candidate, maxTextLength)) runs.push([]);
    runs.at(-1)?.push(candidate);
  });
  return runs;
}

/** An item of a numbered list may have a line of detail, whatever `maxTextLength` is. */
function continuesRun(
  previous: HeadingCandidate,
  candidate: HeadingCandidate,
  maxTextLength: number,
): boolean {
  const textLength = getTextLengthBetween(previous, candidate);
  const isNextItem =
    candidate.strength === 'weak' &&
    candidate.style === previous.style &&
    candidate.number === (previous.number ?? 0) + 1;
  return textLength <= maxTextLength || (isNextItem && textLength < MIN_CHAPTER_LENGTH);
}

function findListStyles(run: readonly HeadingCandidate[]): Set<string> {
  const countByStyle = new Map<string, number>();
  const listStyles = new Set<string>();
  for (const { style } of run) {
    const count = (countByStyle.get(style) ?? 0) + 1;
    countByStyle.set(style, count);
    if (count >= MIN_LIST_LENGTH) listStyles.add(style);
  }
  return listStyles;
}

/** The book's first headings can follow its contents list directly. They are where the numbering restarts. */
function findHeadingsAfterList(run: readonly HeadingCandidate[]): HeadingCandidate[] {
  const entries = [...run];
  const headings: HeadingCandidate[] = [];
  for (let last = entries.pop(); last && restartsNumbering(last, entries); last = entries.pop()) {
    const { style } = last;
    if (headings.some((heading) => heading.style === style)) break;
    headings.unshift(last);
  }
  return headings;
}

function restartsNumbering(
  candidate: HeadingCandidate,
  earlierEntries: readonly HeadingCandidate[],
): boolean {
  if (candidate.level === 'opening') return true;
  if (candidate.number === null || candidate.level === 'closing') return false;
  const previousNumber = earlierEntries.findLast(({ style }) => style === candidate.style)?.number;
  return candidate.number <= (previousNumber ?? Infinity);
}

function getEntryKey({ style, number }: HeadingCandidate): string {
  return `${style} ${number}`;
}
