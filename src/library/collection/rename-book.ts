import { normalizeTitle } from '../../core/importing/titles';
import { updateBook } from '../../store/queries/books';
import type { LibraryContext } from '../context';

/** `title` must not be blank. */
export async function renameBook(
  { database, events }: LibraryContext,
  bookId: string,
  title: string,
): Promise<void> {
  await updateBook(database.orm, bookId, { title: normalizeTitle(title) });
  events.booksChanged.emit();
}
