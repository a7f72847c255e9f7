import { createId } from '../../core/ids';
import type { Sentence } from '../../core/speech/sentences';
import { MINUTE_MS } from '../../core/speech/sleep-timer';
import { deleteBookmarks, insertBookmark, listBookmarks } from '../../store/queries/bookmarks';
import type { LibraryContext } from '../context';
import { toStoredPosition, type BookDocument } from '../reading/book-document';

export const SLEEP_MARK_INTERVAL_MS = 5 * MINUTE_MS;
/** Marks that are this much older than a new one belong to an earlier night. */
const NIGHT_DURATION_MS = 12 * 60 * MINUTE_MS;

/** Adds a sleep mark at `sentence`, and deletes the book's sleep marks from earlier nights. */
export async function addSleepMark(
  { database, events, platform }: LibraryContext,
  bookDocument: BookDocument,
  sentence: Sentence,
): Promise<void> {
  const bookId = bookDocument.book.id;
  const now = platform.clock.now();
  const staleMarkIds = (await listBookmarks(database.orm, bookId))
    .filter(({ kind, createdAt }) => kind === 'sleep' && now - createdAt > NIGHT_DURATION_MS)
    .map(({ id }) => id);
  await deleteBookmarks(database.orm, staleMarkIds);
  await insertBookmark(database.orm, {
    ...(await toStoredPosition(bookDocument, sentence.range.start)),
    id: createId(),
    bookId,
    kind: 'sleep',
    excerpt: [...sentence.text].slice(0, 80).join(''),
    createdAt: now,
  });
  events.bookmarksChanged.emit({ bookId });
}
