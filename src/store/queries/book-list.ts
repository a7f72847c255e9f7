import { and, asc, count, desc, eq, gt, gte, isNotNull, isNull, lt, sql, type SQL } from 'drizzle-orm';
import { match } from 'ts-pattern';

import { createSearchKey } from '../../core/natural-order';
import type { LibrarySort } from '../../core/preferences';
import type { Orm } from '../database';
import { books, type Book } from '../schema/books';

export const READING_STATUSES = ['unread', 'reading', 'finished'] as const;
type ReadingStatus = (typeof READING_STATUSES)[number];

export interface BookFilter {
  searchText: string;
  status: ReadingStatus | null;
  shelfId: string | null;
}

export const NO_FILTER: BookFilter = { searchText: '', status: null, shelfId: null };

const SUMMARY_COLUMNS = {
  id: books.id,
  title: books.title,
  format: books.format,
  progress: books.progress,
  coverPath: books.coverPath,
  hasEdits: books.hasEdits,
  shelfId: books.shelfId,
};

/** Keeps the condition of a search below SQLite's limit on the depth of an expression. */
const MAX_SEARCH_WORD_COUNT = 32;
const LAST_CODE_POINT = '\u{10FFFF}';

export type BookSummary = Pick<Book, keyof typeof SUMMARY_COLUMNS>;

/** Lists the first `limit` books that match `filter`; all of them without a limit. */
export function listBookSummaries(
  orm: Orm,
  filter: BookFilter,
  sort: LibrarySort,
  limit?: number,
): Promise<BookSummary[]> {
  const query = orm
    .select(SUMMARY_COLUMNS)
    .from(books)
    .where(matchFilter(filter))
    .orderBy(...getSortOrder(sort), asc(books.titleSortKey));
  return limit === undefined ? query.all() : query.limit(limit).all();
}

export async function countBooks(orm: Orm): Promise<number> {
  const row = await orm.select({ bookCount: count() }).from(books).get();
  return row?.bookCount ?? 0;
}

export function findLastReadBook(orm: Orm): Promise<BookSummary | undefined> {
  return orm
    .select(SUMMARY_COLUMNS)
    .from(books)
    .where(isNotNull(books.lastOpenedAt))
    .orderBy(desc(books.lastOpenedAt))
    .limit(1)
    .get();
}

/** Lists the books after `titleSortKey` in title order, among those with a key prefix or those on a shelf. */
export function listFollowingBooks(
  orm: Orm,
  titleSortKey: string,
  scope: { keyPrefix: string } | { shelfId: string },
  limit: number,
): Promise<Book[]> {
  const scopeCondition =
    'shelfId' in scope
      ? eq(books.shelfId, scope.shelfId)
      : lt(books.titleSortKey, scope.keyPrefix + LAST_CODE_POINT);
  return orm
    .select()
    .from(books)
    .where(and(gt(books.titleSortKey, titleSortKey), scopeCondition))
    .orderBy(asc(books.titleSortKey))
    .limit(limit)
    .all();
}

function matchFilter({ searchText, status, shelfId }: BookFilter): SQL | undefined {
  const words = createSearchKey(searchText).match(/[^\s\0]+/g) ?? [];
  return and(
    // Unlike LIKE, instr has no pattern characters. Spaces are ignored, because Korean titles vary in spacing.
    ...words
      .slice(0, MAX_SEARCH_WORD_COUNT)
      .map((word) => sql`instr(replace(${books.titleSearchKey}, ' ', ''), ${word}) > 0`),
    status === null ? undefined : matchStatus(status),
    shelfId === null ? undefined : eq(books.shelfId, shelfId),
  );
}

function matchStatus(status: ReadingStatus): SQL | undefined {
  return match(status)
    .with('unread', () => isNull(books.lastOpenedAt))
    .with('reading', () => and(isNotNull(books.lastOpenedAt), lt(books.progress, 1)))
    .with('finished', () => gte(books.progress, 1))
    .exhaustive();
}

/** Ties are broken by title. */
function getSortOrder(sort: LibrarySort): SQL[] {
  return (
    match(sort)
      // A book that was never opened counts from its import, so that a new one is not buried.
      .with('recent', () => [desc(sql`coalesce(${books.lastOpenedAt}, ${books.addedAt})`)])
      .with('added', () => [desc(books.addedAt)])
      .with('title', () => [])
      .with('progress', () => [desc(books.progress)])
      .exhaustive()
  );
}
