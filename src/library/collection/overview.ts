import {
  countBooks,
  findLastReadBook,
  NO_FILTER,
  type BookFilter,
  type BookSummary,
} from '../../store/queries/book-list';
import { listShelves } from '../../store/queries/shelves';
import type { Shelf } from '../../store/schema/books';
import type { LibraryContext } from '../context';

/** This many books fit on one screen, and need neither filters nor a shortcut. */
const MAX_PLAIN_BOOK_COUNT = 6;

export interface LibraryOverview {
  bookCount: number;
  shelves: Shelf[];
  hasFilters: boolean;
  /** The last read book, if the library is too large to show it anyway. */
  bookToContinue: BookSummary | undefined;
}

export async function loadLibraryOverview({ database: { orm } }: LibraryContext): Promise<LibraryOverview> {
  const [bookCount, shelves, lastReadBook] = await Promise.all([
    countBooks(orm),
    listShelves(orm),
    findLastReadBook(orm),
  ]);
  const isLarge = bookCount > MAX_PLAIN_BOOK_COUNT;
  return {
    bookCount,
    shelves,
    hasFilters: isLarge || shelves.length > 0,
    bookToContinue: isLarge ? lastReadBook : undefined,
  };
}

/** Drops the parts of `filter` that the library no longer has a control for. Returns `filter` if there are none. */
export function restrictFilter(
  filter: BookFilter,
  { bookCount, shelves, hasFilters }: LibraryOverview,
): BookFilter {
  if (bookCount === 0) return NO_FILTER;
  const status = hasFilters ? filter.status : null;
  const shelfId = shelves.some((shelf) => shelf.id === filter.shelfId) ? filter.shelfId : null;
  return status === filter.status && shelfId === filter.shelfId ? filter : { ...filter, status, shelfId };
}
