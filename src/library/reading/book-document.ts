import type { TextEncoding } from '../../core/book';
import { withFileSource } from '../../core/files/byte-sources';
import type { TextPosition } from '../../core/text/positions';
import { TextDocument, type SectionRecords } from '../../core/text/text-document';
import type { TextSource } from '../../core/text/text-source';
import { listSectionChapterOffsets } from '../../store/queries/chapters';
import { listSectionEdits } from '../../store/queries/page-edits';
import type { Book } from '../../store/schema/books';
import type { LibraryContext } from '../context';
import { openTextSource } from './open-text-source';

/** The stored form of a reading position or a bookmark. */
export interface StoredPosition {
  locator: string;
  progress: number;
  /** The encoding that `locator` was recorded in. */
  encoding: TextEncoding | null;
}

export interface BookDocument {
  book: Book;
  document: TextDocument;
}

export function createTextDocument(
  { database }: LibraryContext,
  book: Book,
  source: TextSource,
): TextDocument {
  const records: SectionRecords = {
    loadEdits: async (section) => (book.hasEdits ? listSectionEdits(database.orm, book, section) : []),
    loadChapterOffsets: (section) => listSectionChapterOffsets(database.orm, book.id, section),
  };
  return new TextDocument(source, records, { joinLines: book.joinLines, joinProfile: book.joinProfile });
}

/** Opens a book's text for one task, without marking the book as read. */
export function withTextDocument<Result>(
  context: LibraryContext,
  book: Book,
  task: (document: TextDocument) => Promise<Result>,
): Promise<Result> {
  return withFileSource(context.platform.documents.openSource(book.filePath), async (file) =>
    task(createTextDocument(context, book, await openTextSource(context, book, file))),
  );
}

export async function toStoredPosition(
  { book, document }: BookDocument,
  position: TextPosition,
): Promise<StoredPosition> {
  return {
    locator: await document.getLocator(position),
    progress: await document.getProgress(position),
    encoding: book.encoding,
  };
}

/** A locator counts characters, so under another encoding the position is found by its progress. */
export function resolveStoredPosition(
  { book, document }: BookDocument,
  stored: StoredPosition,
): Promise<TextPosition> {
  return stored.encoding === book.encoding
    ? document.resolveLocator(stored.locator)
    : document.resolveProgress(stored.progress);
}

export function getReadingPosition(book: Book): StoredPosition {
  return { locator: book.lastLocator, progress: book.progress, encoding: book.locatorEncoding };
}
