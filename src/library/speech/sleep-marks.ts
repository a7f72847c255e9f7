import type { Sentence } from '../../core/speech/sentences';
import { MINUTE_MS } from '../../core/speech/sleep-timer';
import { listBookmarks } from '../../store/queries/bookmarks';
import { addBookmark, removeBookmarks } from '../bookmarks/bookmarks';
import type { LibraryContext } from '../context';
import { toStoredPosition, type BookDocument } from '../reading/book-document';

export const SLEEP_MARK_INTERVAL_MS = 5 * MINUTE_MS;
/** Marks that are this much older than a new one belong to an earlier night. */
const NIGHT_DURATION_MS = 12 * 60 * MINUTE_MS;

/** Adds a sleep mark at `sentence`, and removes the book's sleep marks from earlier nights. */
export async function addSleepMark(
  context: LibraryContext,
  bookDocument: BookDocument,
  sentence: Sentence,
): Promise<void> {
  const bookId = bookDocument.book.id;
  const position = await toStoredPosition(bookDocument, sentence.range.start);
  await addBookmark(context, { ...position, bookId, kind: 'sleep', excerpt: sentence.text });

  const nightStartTime = context.platform.clock.now() - NIGHT_DURATION_MS;
  const staleMarkIds = (await listBookmarks(context.database.orm, bookId))
    .filter(({ kind, createdAt }) => kind === 'sleep' && createdAt < nightStartTime)
    .map(({ id }) => id);
  if (staleMarkIds.length > 0) await removeBookmarks(context, bookId, staleMarkIds);
}
