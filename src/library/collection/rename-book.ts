import { normalizeTitle } from '../../core/importing/titles';
import { updateBook } from '../../store/queries/books';
import type { Services } from '../services';

/** `name` must not be blank. */
export async function renameBook(
  { database, events, textSessions }: Services,
  bookId: string,
  name: string,
): Promise<void> {
  const title = normalizeTitle(name);
  await updateBook(database.orm, bookId, { title });
  events.booksChanged.emit();
  // Read-aloud keeps a book's session open while the library is in front.
  const session = await textSessions.findSession(bookId);
  session?.store.setState(({ book }) => ({ book: { ...book, title } }));
}
