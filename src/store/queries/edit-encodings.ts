import { and, count, eq, ne, sql } from 'drizzle-orm';

import type { TextEncoding } from '../../core/book';
import type { Orm } from '../database';
import { pageEdits } from '../schema/page-edits';

/** Counts, for each encoding but `encoding`, the edits of a TXT book that were made in it. */
export function countEditsInOtherEncodings(
  orm: Orm,
  bookId: string,
  encoding: TextEncoding,
): Promise<{ encoding: TextEncoding; editCount: number }[]> {
  return orm
    .select({ encoding: sql<TextEncoding>`${pageEdits.encoding}`, editCount: count() })
    .from(pageEdits)
    .where(and(eq(pageEdits.bookId, bookId), ne(pageEdits.encoding, encoding)))
    .groupBy(pageEdits.encoding)
    .all();
}
