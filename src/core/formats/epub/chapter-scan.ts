import type { Checkpoint } from '../../async/checkpoint';
import { OBJECT_PLACEHOLDER } from '../../text/formatting';
import type { ChapterEntry, ChapterScanStep, SourceSection } from '../../text/text-source';
import { tolerateDamagedEntry } from './container/damaged-entries';
import type { EpubPublication } from './epub-publication';
import { isLongItem } from './item-reader';
import { readTableOfContents, type ContentsEntry } from './table-of-contents';
import { buildTextCache } from './text-cache';

const ENTRIES_PER_STEP = 250;
const MAX_DERIVED_TITLE_LENGTH = 40;

interface ScanState {
  entryIndex: number;
  /** Less than `entryIndex` once an entry without any title has been left out. */
  chapterCount: number;
}

/** Yields the book's own table of contents, else one chapter for each spine item that has text. */
export async function* scanEpubChapters(
  publication: EpubPublication,
  resumeState: string | null,
  checkpoint: Checkpoint,
): AsyncGenerator<ChapterScanStep> {
  const { items, sectionCount } = publication.spine;
  const contents = await readTableOfContents(publication, checkpoint);
  const entries =
    contents.length > 0 ? contents : items.map((item) => ({ title: '', depth: 0, item, fragment: '' }));

  let state: ScanState = resumeState ? JSON.parse(resumeState) : { entryIndex: 0, chapterCount: 0 };
  while (state.entryIndex < entries.length) {
    const { entryIndex, chapterCount } = state;
    const chapters: ChapterEntry[] = [];
    for (const entry of entries.slice(entryIndex, entryIndex + ENTRIES_PER_STEP)) {
      const chapter = await resolveChapter(publication, entry, checkpoint);
      if (chapter.title !== '') chapters.push(chapter);
      await checkpoint();
    }
    state = { entryIndex: entryIndex + ENTRIES_PER_STEP, chapterCount: chapterCount + chapters.length };
    const scannedSectionCount = entries
      .slice(state.entryIndex)
      .reduce((minIndex, { item }) => Math.min(minIndex, item.firstSectionIndex), sectionCount);
    yield {
      chapters,
      firstChapterIndex: chapterCount,
      scannedSectionCount,
      resumeState: JSON.stringify(state),
    };
  }

  await cacheLongItems(publication, checkpoint);
  await buildTextCache(publication, checkpoint);
  yield {
    chapters: [],
    firstChapterIndex: state.chapterCount,
    scannedSectionCount: sectionCount,
    resumeState: null,
  };
}

async function resolveChapter(
  publication: EpubPublication,
  { title, depth, item, fragment }: ContentsEntry,
  checkpoint: Checkpoint,
): Promise<ChapterEntry> {
  const { start: startOffset } = await publication.resolveFragment(item, fragment, checkpoint);
  const itemProgress = publication.spine.getStartProgress(item.firstSectionIndex);
  const chapter = { title, depth, startOffset, progress: itemProgress, number: null };
  if (title !== '' && fragment === '') return chapter;

  const section = await tolerateDamagedEntry(loadSectionAtOffset(publication, startOffset));
  if (!section) return chapter;
  const offset = startOffset - section.baseOffset;
  const sectionFraction = offset / Math.max(section.text.length, 1);
  return {
    ...chapter,
    title: title || deriveTitle(section.text.slice(offset)),
    progress: section.startProgress + sectionFraction * (section.endProgress - section.startProgress),
  };
}

async function loadSectionAtOffset(
  publication: EpubPublication,
  sourceOffset: number,
): Promise<SourceSection> {
  return publication.loadSection(await publication.findSectionAtOffset(sourceOffset));
}

/** Returns the start of the first line of `text` that is not an image or a rule. */
function deriveTitle(text: string): string {
  const firstLine = text.split('\n').find((line) => line.trim() !== '' && line !== OBJECT_PLACEHOLDER);
  const characters = [...(firstLine ?? '').trim()];
  const title = characters.slice(0, MAX_DERIVED_TITLE_LENGTH).join('');
  return characters.length > MAX_DERIVED_TITLE_LENGTH ? `${title.trimEnd()}…` : title;
}

/** Parses each long item once, in the background, so that a later jump into it reads only the cache. */
async function cacheLongItems(publication: EpubPublication, checkpoint: Checkpoint): Promise<void> {
  for (const { firstSectionIndex, sectionCount } of publication.spine.items) {
    if (!isLongItem(sectionCount)) continue;
    for (let index = firstSectionIndex; index < firstSectionIndex + sectionCount; index += 1) {
      if (!(await tolerateDamagedEntry(publication.loadSection(index)))) break;
      await checkpoint();
    }
  }
}
