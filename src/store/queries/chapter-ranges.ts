import { and, between, eq, max } from 'drizzle-orm';

import type { Orm } from '../database';
import { chapters, type Chapter } from '../schema/chapters';

/** Indexes have no gaps, so the largest gives the count without a pass over the rows. */
export async function countChapters(orm: Orm, bookId: string): Promise<number> {
  const row = await orm
    .select({ lastIndex: max(chapters.index) })
    .from(chapters)
    .where(eq(chapters.bookId, bookId))
    .get();
  return (row?.lastIndex ?? -1) + 1;
}

/** Both bounds are inclusive. */
export function listChapterRange(
  orm: Orm,
  bookId: string,
  firstIndex: number,
  lastIndex: number,
): Promise<Chapter[]> {
  return orm
    .select()
    .from(chapters)
    .where(and(eq(chapters.bookId, bookId), between(chapters.index, firstIndex, lastIndex)))
    .all();
}
