import type { Checkpoint } from '../../async/checkpoint';
import { concatBytes } from '../../formats/zip/concat-bytes';
import {
  loadEditedSection,
  streamSections,
  type EditedBook,
  type EditedSection,
  type StreamedSection,
} from '../editing/edited-book';
import type { OffsetRange } from '../positions';
import { foldCase } from './case-folding';
import { canSearchBytes, createEncodedTextFactory, type EncodedTextFactory } from './encoded-text';
import { hasValidEdges } from './match-edges';
import { countMatches, findMatches, getMaxMatchLength } from './match-finder';
import type { SearchPattern } from './search-pattern';
import { createDecodedText } from './searchable-text';

/** All that a search keeps of one section. `loadSectionMatches` finds the matches again from it. */
export interface SectionSummary {
  sectionIndex: number;
  matchCount: number;
  /** The text before this offset belongs to the last match of the previous section. */
  startOffset: number;
  /** How much of the last match lies in the next section. */
  overflowLength: number;
}

export interface SectionMatches {
  section: EditedSection;
  /** The section's working text, followed by the start of the next section if a match can continue there. */
  text: string;
  /** Offsets in `text`. */
  ranges: readonly OffsetRange[];
}

/** Counts the matches in the working text of `book`, and yields one summary for each section. */
export async function* searchSections(
  book: EditedBook,
  pattern: SearchPattern,
  checkpoint: Checkpoint,
): AsyncGenerator<SectionSummary, void> {
  const countEncodedMatches = createEncodedMatchCounter(book, pattern);
  let startOffset = 0;
  for await (const [section, nextSection] of pairWithNext(streamSections(book))) {
    await checkpoint();
    const continuation = nextSection && canContinueMatch(book, pattern, nextSection) ? nextSection : null;
    let matchCount = startOffset === 0 ? countEncodedMatches(section, continuation) : null;
    let overflowLength = 0;
    if (matchCount === null) {
      const loadedSection = await section.load();
      const { ranges } = findSectionMatches(pattern, loadedSection, await continuation?.load(), startOffset);
      matchCount = ranges.length;
      overflowLength = Math.max((ranges.at(-1)?.end ?? 0) - loadedSection.text.length, 0);
    }
    yield { sectionIndex: section.index, matchCount, startOffset, overflowLength };
    startOffset = overflowLength;
  }
}

export async function loadSectionMatches(
  book: EditedBook,
  pattern: SearchPattern,
  { sectionIndex, startOffset, overflowLength }: SectionSummary,
): Promise<SectionMatches> {
  const section = await loadEditedSection(book, sectionIndex);
  const continuation = overflowLength > 0 ? await loadEditedSection(book, sectionIndex + 1) : undefined;
  return findSectionMatches(pattern, section, continuation, startOffset);
}

function findSectionMatches(
  pattern: SearchPattern,
  section: EditedSection,
  continuation: EditedSection | undefined,
  startOffset: number,
): SectionMatches {
  const text = section.text + (continuation?.text.slice(0, getMaxMatchLength(pattern)) ?? '');
  const searchableText = createDecodedText(pattern.hasLetterCase ? foldCase(text) : text);
  const ranges = findMatches(searchableText, pattern, { start: startOffset, end: section.text.length });
  return { section, text, ranges: ranges.filter((range) => hasValidEdges(text, range, pattern)) };
}

/** The returned function gives null if the section must be decoded to be searched. */
function createEncodedMatchCounter(
  { source }: EditedBook,
  pattern: SearchPattern,
): (section: StreamedSection, continuation: StreamedSection | null) => number | null {
  const encoding = source.encodedSections?.encoding ?? 'utf-8';
  if (!canSearchBytes(pattern, encoding)) return () => null;

  let createEncodedText: EncodedTextFactory | undefined;
  return ({ bytes }, continuation) => {
    if (!bytes || continuation?.bytes === null) return null;
    createEncodedText ??= createEncodedTextFactory(encoding, bytes);
    if (!continuation) return countMatches(createEncodedText(bytes), pattern);
    const text = createEncodedText(
      concatBytes([bytes, continuation.bytes.subarray(0, getMaxMatchLength(pattern))]),
    );
    const ranges = findMatches(text, pattern, { start: 0, end: bytes.length });
    const crossesSectionEnd = (ranges.at(-1)?.end ?? 0) > bytes.length;
    return crossesSectionEnd ? null : ranges.length;
  };
}

function canContinueMatch(book: EditedBook, pattern: SearchPattern, nextSection: StreamedSection): boolean {
  if (nextSection.boundary !== 'line') return nextSection.boundary === 'inline';
  const canSpanLines = pattern.joinProfile !== null && pattern.spellings.some((terms) => terms.length > 1);
  // An edit may have deleted the line break that ended the previous section.
  return canSpanLines || book.editedSectionIndexes.has(nextSection.index - 1);
}

async function* pairWithNext<Item>(items: AsyncIterable<Item>): AsyncGenerator<[Item, Item | null], void> {
  let previousItem: Item | null = null;
  for await (const item of items) {
    if (previousItem) yield [previousItem, item];
    previousItem = item;
  }
  if (previousItem) yield [previousItem, null];
}
