import { createId } from '../../core/ids';
import { createExcerpt } from '../../core/text/excerpt';
import { deleteBookmarks, insertBookmark } from '../../store/queries/bookmarks';
import type { Bookmark } from '../../store/schema/bookmarks';
import type { LibraryContext } from '../context';

export const MAX_EXCERPT_LENGTH = 80;

/** `createdAt` defaults to the current time. */
export type NewBookmark = Omit<Bookmark, 'id' | 'createdAt'> & { createdAt?: number };

/** Stores a bookmark, with its excerpt cut to MAX_EXCERPT_LENGTH. */
export async function addBookmark(
  { database, events, platform }: LibraryContext,
  bookmark: NewBookmark,
): Promise<void> {
  await insertBookmark(database.orm, {
    ...bookmark,
    id: createId(),
    excerpt: createExcerpt(bookmark.excerpt, MAX_EXCERPT_LENGTH),
    createdAt: bookmark.createdAt ?? platform.clock.now(),
  });
  events.bookmarksChanged.emit({ bookId: bookmark.bookId });
}

export async function removeBookmarks(
  { database, events }: LibraryContext,
  bookId: string,
  bookmarkIds: string[],
): Promise<void> {
  await deleteBookmarks(database.orm, bookmarkIds);
  events.bookmarksChanged.emit({ bookId });
}
