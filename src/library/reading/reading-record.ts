import { createCoalescingRunner } from '../../core/async/coalescing-runner';
import { toWholePercent } from '../../core/percent';
import { updateBook } from '../../store/queries/books';
import type { Book } from '../../store/schema/books';
import type { LibraryContext } from '../context';

type PositionColumns = Pick<Book, 'lastLocator' | 'progress' | 'positionSavedAt'> &
  Partial<Pick<Book, 'locatorEncoding' | 'pageNumber'>>;

/** Stores the time of opening, without making the first page wait for the write. */
export function recordBookOpened({ platform, database, events }: LibraryContext, bookId: string): void {
  updateBook(database.orm, bookId, { lastOpenedAt: platform.clock.now() }).then(
    events.booksChanged.emit,
    events.backgroundTaskFailed.emit,
  );
}

/** Returns a function that stores the latest position of `book`. It emits `booksChanged` for each new whole percent. */
export function createPositionWriter(
  { database, events }: LibraryContext,
  book: Book,
  getColumns: () => PositionColumns,
): () => Promise<void> {
  let storedPercent = toWholePercent(book.progress);
  return createCoalescingRunner(async () => {
    const columns = getColumns();
    await updateBook(database.orm, book.id, columns);
    const percent = toWholePercent(columns.progress);
    if (percent !== storedPercent) events.booksChanged.emit();
    storedPercent = percent;
  });
}
