import type { TaskOptions } from '../../core/async/checkpoint';
import type { Book } from '../../store/schema/books';
import { createBookFilePath } from '../collection/book-paths';
import { discardPath } from '../collection/discard-path';
import type { ImportContext } from './import-context';
import type { ItemContent } from './import-item';

/**
 * Stores `content` beside the file of `book`, and calls `commitRecords`, which must switch the book to the new
 * path in one transaction. An interruption therefore leaves the book wholly as before, or wholly replaced.
 */
export async function replaceBookFile(
  { platform, events, textSessions, chapterScanner }: ImportContext,
  book: Book,
  content: ItemContent,
  options: TaskOptions,
  commitRecords: (filePath: string) => Promise<void>,
): Promise<void> {
  const filePath = createBookFilePath(book.id);
  try {
    await content.storeAt(filePath, options);
    await options.checkpoint();
    const session = await textSessions.findSession(book.id);
    events.bookClosing.emit({ bookId: book.id });
    await session?.flushPosition();
    await commitRecords(filePath);
  } catch (error) {
    await discardPath(platform.documents, filePath);
    throw error;
  }
  await discardPath(platform.documents, book.filePath);
  if (book.format !== 'comic') chapterScanner.startScan(book.id);
}
