import type { Checkpoint } from '../../async/checkpoint';
import type { TextEncoding } from '../../book';
import type { ChapterScanStep, EncodedSection, SourceSection } from '../../text/text-source';
import { createCandidate } from './headings/candidates';
import type { HeadingCandidate } from './headings/heading';
import { selectHeadings } from './headings/heading-selection';
import { LineFilter } from './headings/line-filter';
import { scanCp949Lines, scanTextLines } from './headings/line-scanning';
import { appendCandidate } from './headings/list-removal';
import { nestHeadings } from './headings/nesting';
import type { TxtSections } from './txt-sections';

/** A step ends at the first of these limits. Most books fit in one step, and so are judged as a whole. */
const MAX_STEP_SECTION_COUNT = 64;
const MAX_STEP_CANDIDATE_COUNT = 600;
/** Bounds the work for a section that is no prose, such as a column of numbers. */
const MAX_SECTION_LINE_COUNT = 10_000;
const MAX_GUESSED_LINE_COUNT = 1000;
const LINES_PER_CHECKPOINT = 100;
/** The last candidates of a step are judged again in the next one, which may complete their series. */
const PROVISIONAL_CANDIDATE_COUNT = 64;
const CONTEXT_CANDIDATE_COUNT = 16;

interface ScanState {
  sectionIndex: number;
  /** The chapters before this source offset are final. */
  finalOffset: number;
  finalChapterCount: number;
  /** The last final heading and its ancestors. */
  finalPath: readonly HeadingCandidate[];
  /** The candidates from `finalOffset` onwards, after some earlier ones as context. */
  candidates: HeadingCandidate[];
}

export function guessChapterOffsets(section: SourceSection): number[] {
  const lines = [...scanTextLines(section.text, new LineFilter())];
  // A page is waiting for the result.
  if (lines.length > MAX_GUESSED_LINE_COUNT) return [];
  const candidates = lines.flatMap((line) => createCandidate(line, section) ?? []);
  return selectHeadings(candidates, section.text.length).map(({ offset }) => offset);
}

export async function* scanChapters(
  sections: TxtSections,
  resumeState: string | null,
  checkpoint: Checkpoint,
): AsyncGenerator<ChapterScanStep, void> {
  let state: ScanState = resumeState
    ? JSON.parse(resumeState)
    : { sectionIndex: 0, finalOffset: 0, finalChapterCount: 0, finalPath: [], candidates: [] };
  const filter = new LineFilter();
  for (const candidate of state.candidates) filter.learnFromCandidate(candidate);

  for await (const section of sections.readSections(state.sectionIndex)) {
    state.candidates.push(...(await findCandidates(section, sections.encoding, filter, checkpoint)));
    await checkpoint();

    const isLastSection = section.index === sections.sectionCount - 1;
    const isStepFull =
      section.index + 1 - state.sectionIndex >= MAX_STEP_SECTION_COUNT ||
      state.candidates.length >= MAX_STEP_CANDIDATE_COUNT;
    if (isLastSection || isStepFull) {
      const { chapters, nextState } = completeStep(state, section);
      yield {
        chapters,
        firstChapterIndex: state.finalChapterCount,
        scannedSectionCount: nextState.sectionIndex,
        resumeState: isLastSection ? null : JSON.stringify(nextState),
      };
      state = nextState;
    }
  }
}

async function findCandidates(
  section: EncodedSection,
  encoding: TextEncoding,
  filter: LineFilter,
  checkpoint: Checkpoint,
): Promise<HeadingCandidate[]> {
  // Phones decode CP949 slowly, and the largest serials use it.
  const lines =
    encoding === 'cp949'
      ? scanCp949Lines(section.bytes, filter)
      : scanTextLines(section.decode().text, filter);
  const candidates: HeadingCandidate[] = [];
  let lineCount = 0;
  for (const line of lines) {
    lineCount += 1;
    if (lineCount > MAX_SECTION_LINE_COUNT) break;
    if (lineCount % LINES_PER_CHECKPOINT === 0) await checkpoint();
    const candidate = createCandidate(line, section);
    if (!candidate) continue;
    appendCandidate(candidates, candidate);
    filter.learnFromCandidate(candidate);
  }
  return candidates;
}

/** Returns the chapters from `state.finalOffset` to the end of `lastSection`. */
function completeStep({ candidates, ...state }: ScanState, lastSection: EncodedSection) {
  const headings = selectHeadings(candidates, estimateTextLength(candidates, lastSection));
  const finalOffset = Math.max(candidates.at(-PROVISIONAL_CANDIDATE_COUNT)?.offset ?? 0, state.finalOffset);
  const finalHeadings = headings.filter(({ offset }) => offset < finalOffset);
  const final = nestHeadings(
    finalHeadings.filter(({ offset }) => offset >= state.finalOffset),
    state.finalPath,
  );
  const provisional = nestHeadings(headings.slice(finalHeadings.length), final.path);

  const recentCandidates = candidates.slice(-PROVISIONAL_CANDIDATE_COUNT - CONTEXT_CANDIDATE_COUNT);
  const earlierHeadings = headings.filter(({ offset }) => offset < (recentCandidates[0]?.offset ?? 0));
  const nextState: ScanState = {
    sectionIndex: lastSection.index + 1,
    finalOffset,
    finalChapterCount: state.finalChapterCount + final.chapters.length,
    finalPath: final.path,
    candidates: [...earlierHeadings.slice(-CONTEXT_CANDIDATE_COUNT), ...recentCandidates],
  };
  return { chapters: [...final.chapters, ...provisional.chapters], nextState };
}

/** Extrapolates the source offset of the end of `lastSection`, which may not have been decoded. */
function estimateTextLength(candidates: readonly HeadingCandidate[], lastSection: EncodedSection): number {
  const lastCandidate = candidates.at(-1);
  return lastCandidate?.progress
    ? (lastCandidate.offset / lastCandidate.progress) * lastSection.endProgress
    : 0;
}
