import { and, asc, between, eq, max } from 'drizzle-orm';

import type { Orm } from '../database';
import { comicPages, type ComicPage } from '../schema/comic-pages';

/** `pages` must fit in one statement; see `splitIntoBatches`. */
export async function insertComicPages(orm: Orm, pages: ComicPage[]): Promise<void> {
  await orm.insert(comicPages).values(pages);
}

export async function getComicPageCount(orm: Orm, bookId: string): Promise<number> {
  // MAX is one index lookup, whereas COUNT visits every page.
  const row = await orm
    .select({ lastIndex: max(comicPages.index) })
    .from(comicPages)
    .where(eq(comicPages.bookId, bookId))
    .get();
  return (row?.lastIndex ?? -1) + 1;
}

/** Lists the pages from `firstIndex` to `lastIndex`, both inclusive. */
export function listComicPages(
  orm: Orm,
  bookId: string,
  firstIndex: number,
  lastIndex: number,
): Promise<ComicPage[]> {
  return orm
    .select()
    .from(comicPages)
    .where(and(eq(comicPages.bookId, bookId), between(comicPages.index, firstIndex, lastIndex)))
    .orderBy(asc(comicPages.index))
    .all();
}

/** Lists the entry names of a comic's pages, in reading order. */
export async function listComicImagePaths(orm: Orm, bookId: string): Promise<string[]> {
  const rows = await orm
    .select({ imagePath: comicPages.imagePath })
    .from(comicPages)
    .where(eq(comicPages.bookId, bookId))
    .orderBy(asc(comicPages.index));
  return rows.map((row) => row.imagePath);
}
