import { getSeriesKey } from '../../core/natural-order';
import { listFollowingBooks } from '../../store/queries/book-list';
import { getBook } from '../../store/queries/books';
import type { Book } from '../../store/schema/books';
import type { LibraryContext } from '../context';

/** Other titles with the same beginning may sort between two volumes. */
const MAX_CANDIDATE_COUNT = 50;

/** Finds the next book with the same title and a higher volume number, else the next book on the shelf. */
export async function findNextVolume(
  { database }: LibraryContext,
  bookId: string,
): Promise<Book | undefined> {
  const { orm } = database;
  const { titleSortKey, shelfId, format } = await getBook(orm, bookId);
  const seriesKey = getSeriesKey(titleSortKey);
  if (seriesKey !== '') {
    const candidates = await listFollowingBooks(
      orm,
      titleSortKey,
      { keyPrefix: seriesKey },
      MAX_CANDIDATE_COUNT,
    );
    // A novel and its comic adaptation often share a title.
    const nextVolume = candidates.find(
      (book) =>
        getSeriesKey(book.titleSortKey) === seriesKey && (book.format === 'comic') === (format === 'comic'),
    );
    if (nextVolume) return nextVolume;
  }
  if (shelfId === null) return undefined;
  const [nextOnShelf] = await listFollowingBooks(orm, titleSortKey, { shelfId }, 1);
  return nextOnShelf;
}
