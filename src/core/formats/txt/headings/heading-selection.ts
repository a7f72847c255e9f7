import {
  getTextLengthBetween,
  MIN_CHAPTER_LENGTH,
  WORD_STYLE_PREFIX,
  type HeadingCandidate,
} from './heading';
import { mergeDoubledHeadings, removeListEntries } from './list-removal';
import { findRisingSeries, isSuccessor, type NumberedCandidate } from './rising-series';
import { SelectedHeadings, type Neighbours } from './selected-headings';

const MIN_SERIES_LENGTHS = { medium: 2, weak: 3 };
/** A series with shorter chapters is a list of paragraphs, unless it is very long or covers much of the text. */
const USUAL_MIN_CHAPTER_LENGTH = 1000;
const MAX_LIST_LENGTH = 50;
const MIN_COVERAGE = 0.3;
/** The numbered sections of one chapter are seldom as many. */
const MIN_RESTARTED_SERIES_LENGTH = 10;
/** Headings whose numbers are further apart may be stray lines, such as notes that name an episode. */
const MAX_ENCLOSING_STEP = 2;

interface Series {
  members: readonly NumberedCandidate[];
  first: NumberedCandidate;
  last: NumberedCandidate;
}

/** Returns the `allCandidates` that are headings. `textLength` is the range of offsets that was searched. */
export function selectHeadings(
  allCandidates: readonly HeadingCandidate[],
  textLength: number,
): HeadingCandidate[] {
  const candidates = mergeDoubledHeadings(removeListEntries(allCandidates));
  const numberedCandidates = candidates.filter(
    (candidate): candidate is NumberedCandidate => candidate.number !== null,
  );
  const selection = new SelectedHeadings();
  selection.addAll(numberedCandidates.filter(({ strength }) => strength === 'strong'));

  for (const strength of ['medium', 'weak'] as const) {
    const undecided = numberedCandidates.filter(
      (candidate) => !selection.has(candidate) && (strength === 'weak' || candidate.strength === strength),
    );
    for (const series of listSeries(undecided, selection)) {
      const neighbours = selection.findNeighbours(series.first);
      const isSelected =
        continuesNumbering(series, neighbours) ||
        restartsNumbering(series, neighbours) ||
        (isChapterSeries(series, MIN_SERIES_LENGTHS[strength], textLength) &&
          !isInsideChapters(series, selection));
      if (isSelected && hasTextBetween(series)) selection.addAll(series.members);
    }
  }
  const headings = candidates.filter(
    (candidate) => candidate.strength === 'strong' || selection.has(candidate),
  );
  if (headings.length === 0) return candidates.filter(isSingleEpisodeTitle);
  return headings.filter((heading, index) => !isSubtitle(heading, headings[index - 1]));
}

/** "Conclusion" directly below "Chapter 9" is the title of that chapter. */
function isSubtitle(heading: HeadingCandidate, previous: HeadingCandidate | undefined): boolean {
  const followsChapter = previous?.level === 'chapter' || previous?.level === 'episode';
  return followsChapter && heading.number === null && getTextLengthBetween(previous, heading) <= 0;
}

/** Serials are also saved as one file for each episode. */
function isSingleEpisodeTitle({ level, strength, offset }: HeadingCandidate): boolean {
  return level === 'episode' && strength === 'medium' && offset < MIN_CHAPTER_LENGTH;
}

/** Lists the longest series first. A series ends at a selected heading of its own style. */
function listSeries(candidates: readonly NumberedCandidate[], selection: SelectedHeadings): Series[] {
  return findRisingSeries(
    candidates,
    (candidate) => `${candidate.style} ${selection.countEarlierOfStyle(candidate)}`,
  )
    .flatMap((members) => {
      const [first] = members;
      const last = members.at(-1);
      return first && last ? { members, first, last } : [];
    })
    .sort(
      (left, right) => right.members.length - left.members.length || left.first.offset - right.first.offset,
    );
}

/** Whether the series supplies numbers that the selected headings around it lack. */
function continuesNumbering({ first, last }: Series, { previous, next }: Neighbours): boolean {
  if (next && next.offset < last.offset) return false;
  if (!previous) return next?.number === last.number + 1;
  const endsNumbering = !next || next.number <= Math.min(previous.number, 1);
  if (endsNumbering) return first.number === previous.number + 1;
  const startsNextVolume = first.number === 1 && next.number < previous.number;
  if (startsNextVolume) return next.number === last.number + 1;
  const isAdjacent = first.number === previous.number + 1 || last.number === next.number - 1;
  return (
    first.number > previous.number && last.number < next.number && (isAdjacent || first.style === next.style)
  );
}

/** Whether the series starts again at 1, in a selected style, outside any selected series. */
function restartsNumbering({ members, first }: Series, { previous, next }: Neighbours): boolean {
  const neighbour = previous ?? next;
  const isSameForm = neighbour?.style === first.style && neighbour.strength === first.strength;
  // "Storm 1" to "Storm 3", and then "Fog 1" and "Fog 2".
  const isNextTitle =
    members.length > 1 && [first, neighbour].every((heading) => heading?.style.startsWith(WORD_STYLE_PREFIX));
  return first.number === 1 && (isSameForm || isNextTitle) && (next?.number ?? 1) === 1;
}

function isChapterSeries({ members, first, last }: Series, minLength: number, textLength: number): boolean {
  if (members.length < minLength) return false;
  const stepCount = members.length - 1;
  const spanLength = last.offset - first.offset;
  return (
    countSteps(members, isSuccessor) >= Math.max(stepCount / 2, minLength - 1) &&
    (members.length > MAX_LIST_LENGTH ||
      spanLength >= stepCount * USUAL_MIN_CHAPTER_LENGTH ||
      spanLength >= textLength * MIN_COVERAGE)
  );
}

function hasTextBetween({ members }: Series): boolean {
  const longStepCount = countSteps(
    members,
    (earlier, later) => getTextLengthBetween(earlier, later) >= MIN_CHAPTER_LENGTH,
  );
  return longStepCount >= (members.length - 1) / 2;
}

/** Whether the series numbers something within chapters, such as their sections or pages. */
function isInsideChapters({ members, first }: Series, selection: SelectedHeadings): boolean {
  const insideMembers = members.filter((member) => {
    const { previous, next } = selection.findNeighbours(member);
    if (!previous) return false;
    if (next && next.number > previous.number && next.number <= previous.number + MAX_ENCLOSING_STEP)
      return first.number <= previous.number || member.number >= next.number;
    const startsNewNumbering = previous.style === member.style || first.number > previous.number;
    return !startsNewNumbering && members.length < MIN_RESTARTED_SERIES_LENGTH;
  });
  return insideMembers.length > members.length / 2;
}

function countSteps(
  members: readonly NumberedCandidate[],
  predicate: (earlier: NumberedCandidate, later: NumberedCandidate) => boolean,
): number {
  return members.filter((earlier, index) => {
    const later = members[index + 1];
    return later !== undefined && predicate(earlier, later);
  }).length;
}
