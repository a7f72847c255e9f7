import type { TextPosition } from '../../core/text/positions';
import type { ChapterEntry } from '../../core/text/text-source';
import { countChapters, listChapterRange } from '../../store/queries/chapter-ranges';
import { findChapterAtOffset, findChapterScan, getChapterTitle } from '../../store/queries/chapters';
import type { LibraryContext } from '../context';
import type { BookDocument } from '../reading/book-document';

/** More rows than a tablet shows. */
const NEARBY_CHAPTER_COUNT = 40;

interface TableOfContents {
  /** One slot for each chapter. Only those near `currentIndex` are loaded. */
  chapters: (ChapterEntry | undefined)[];
  /** The index of the chapter that holds the reading position, or -1. */
  currentIndex: number;
  /** The scanned fraction of the book, or null once the scan has ended. */
  scanProgress: number | null;
}

export async function loadTableOfContents(
  { database }: LibraryContext,
  { book, document }: BookDocument,
  position: TextPosition,
): Promise<TableOfContents> {
  const { sourceOffset } = await document.toSourcePosition(position);
  // Read before the chapters, so that an ended scan never comes with an incomplete list.
  const scan = await findChapterScan(database.orm, book.id);
  const scannedFraction = (scan?.scannedSectionCount ?? 0) / document.source.sectionCount;
  const currentIndex = (await findChapterAtOffset(database.orm, book.id, sourceOffset))?.index ?? -1;
  const chapters = new Array<ChapterEntry | undefined>(await countChapters(database.orm, book.id)).fill(
    undefined,
  );
  const nearbyChapters = await listChapterRange(
    database.orm,
    book.id,
    currentIndex - NEARBY_CHAPTER_COUNT,
    currentIndex + NEARBY_CHAPTER_COUNT,
  );
  for (const chapter of nearbyChapters)
    chapters[chapter.index] = { ...chapter, title: getChapterTitle(chapter) };
  return {
    chapters,
    currentIndex,
    scanProgress: scan?.resumeState === null || scannedFraction >= 1 ? null : scannedFraction,
  };
}
