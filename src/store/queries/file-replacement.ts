import { and, asc, eq, exists, gte } from 'drizzle-orm';

import { splitIntoBatches } from '../batches';
import type { Orm } from '../database';
import { bookmarks, type Bookmark } from '../schema/bookmarks';
import { books } from '../schema/books';
import { comicPages } from '../schema/comic-pages';
import { pageEdits, type PageEdit } from '../schema/page-edits';
import { deleteChapterScan } from './chapters';

/** Deletes the records that an analysis or a scan of the book's file can rebuild. */
export async function deleteDerivedRecords(orm: Orm, bookId: string): Promise<void> {
  await deleteChapterScan(orm, bookId);
  await orm.delete(comicPages).where(eq(comicPages.bookId, bookId));
}

export async function moveBookmark(orm: Orm, { id, locator, progress, encoding }: Bookmark): Promise<void> {
  await orm.update(bookmarks).set({ locator, progress, encoding }).where(eq(bookmarks.id, id));
}

/** Lists the edits of every encoding from `sectionIndex` onwards, in text order. */
export function listEditsFromSection(orm: Orm, bookId: string, sectionIndex: number): Promise<PageEdit[]> {
  return orm
    .select()
    .from(pageEdits)
    .where(matchEditsFromSection(bookId, sectionIndex))
    .orderBy(asc(pageEdits.sectionIndex), asc(pageEdits.startOffset))
    .all();
}

/** Replaces what `listEditsFromSection` lists with `edits`, and updates the book's `hasEdits`. */
export async function replaceEditsFromSection(
  orm: Orm,
  bookId: string,
  sectionIndex: number,
  edits: readonly PageEdit[],
): Promise<void> {
  await orm.delete(pageEdits).where(matchEditsFromSection(bookId, sectionIndex));
  for (const batch of splitIntoBatches(edits)) await orm.insert(pageEdits).values(batch);
  const hasEdits = exists(orm.select().from(pageEdits).where(eq(pageEdits.bookId, bookId)));
  await orm.update(books).set({ hasEdits }).where(eq(books.id, bookId));
}

function matchEditsFromSection(bookId: string, sectionIndex: number) {
  return and(eq(pageEdits.bookId, bookId), gte(pageEdits.sectionIndex, sectionIndex));
}
