import type { TextPosition } from '../../core/text/positions';
import type { ChapterEntry } from '../../core/text/text-source';
import { findChapterAtOffset, findChapterScan, listChapters } from '../../store/queries/chapters';
import type { LibraryContext } from '../context';
import type { BookDocument } from '../reading/book-document';

interface TableOfContents {
  chapters: ChapterEntry[];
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
  return {
    chapters: await listChapters(database.orm, book.id),
    currentIndex: (await findChapterAtOffset(database.orm, book.id, sourceOffset))?.index ?? -1,
    scanProgress: scan?.resumeState === null || scannedFraction >= 1 ? null : scannedFraction,
  };
}
