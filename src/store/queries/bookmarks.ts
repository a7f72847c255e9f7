import { and, asc, between, eq, inArray } from 'drizzle-orm';

import type { Orm } from '../database';
import { bookmarks, type Bookmark } from '../schema/bookmarks';

export function listBookmarks(orm: Orm, bookId: string): Promise<Bookmark[]> {
  return orm
    .select()
    .from(bookmarks)
    .where(eq(bookmarks.bookId, bookId))
    .orderBy(asc(bookmarks.progress))
    .all();
}

export function listManualBookmarksBetween(
  orm: Orm,
  bookId: string,
  minProgress: number,
  maxProgress: number,
): Promise<Bookmark[]> {
  return orm
    .select()
    .from(bookmarks)
    .where(
      and(
        eq(bookmarks.bookId, bookId),
        between(bookmarks.progress, minProgress, maxProgress),
        eq(bookmarks.kind, 'manual'),
      ),
    )
    .all();
}

export async function insertBookmark(orm: Orm, bookmark: Bookmark): Promise<void> {
  await orm.insert(bookmarks).values(bookmark);
}

export async function deleteBookmarks(orm: Orm, bookmarkIds: string[]): Promise<void> {
  await orm.delete(bookmarks).where(inArray(bookmarks.id, bookmarkIds));
}
