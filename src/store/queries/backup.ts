import { and, asc, count, eq, getTableColumns, gt, gte, isNull, lte, sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { splitIntoBatches } from '../batches';
import type { Orm } from '../database';
import { bookmarks } from '../schema/bookmarks';
import { books, type Book } from '../schema/books';
import { chapters } from '../schema/chapters';
import { comicPages } from '../schema/comic-pages';
import { pageEdits, type PageEdit } from '../schema/page-edits';

/** Keeps the conversion of one batch within a few frames on an engine without a JIT. */
export const ROWS_PER_READ = 200;

const TABLES = { books, bookmarks, edits: pageEdits, pages: comicPages, episodes: chapters };

export type TableName = keyof typeof TABLES;
export type TableRow<Name extends TableName> = (typeof TABLES)[Name]['$inferSelect'];
type NewTableRow<Name extends TableName> = (typeof TABLES)[Name]['$inferInsert'];
type EditLocation = Pick<PageEdit, 'bookId' | 'encoding' | 'sectionIndex' | 'startOffset' | 'endOffset'>;

/** Yields all rows of a table in insertion order, with one batch in memory at a time. */
export async function* readRowBatches<Name extends TableName>(
  orm: Orm,
  name: Name,
): AsyncGenerator<TableRow<Name>[]> {
  const table: SQLiteTable = TABLES[name];
  const rowId = sql<number>`rowid`;
  for (let lastRowId = 0; ;) {
    const results = await orm
      .select({ ...getTableColumns(table), rowId })
      .from(table)
      .where(and(gt(rowId, lastRowId), getRowFilter(name)))
      .orderBy(asc(rowId))
      .limit(ROWS_PER_READ);
    const lastResult = results.at(-1);
    if (!lastResult) return;
    lastRowId = lastResult.rowId;
    // drizzle cannot infer the columns of a table that is a type parameter.
    yield results as unknown as TableRow<Name>[];
  }
}

export async function listAllBooks(orm: Orm): Promise<Book[]> {
  const rows: Book[] = [];
  for await (const batch of readRowBatches(orm, 'books')) rows.push(...batch);
  return rows;
}

export async function countRows(orm: Orm, names: readonly TableName[]): Promise<number> {
  let totalCount = 0;
  for (const name of names) {
    const row = await orm.select({ rowCount: count() }).from(TABLES[name]).where(getRowFilter(name)).get();
    totalCount += row?.rowCount ?? 0;
  }
  return totalCount;
}

export async function insertRows<Name extends TableName>(
  orm: Orm,
  name: Name,
  rows: readonly NewTableRow<Name>[],
): Promise<void> {
  const table: SQLiteTable = TABLES[name];
  for (const batch of splitIntoBatches(rows)) await orm.insert(table).values(batch);
}

export async function getLibrarySize(orm: Orm): Promise<{ bookCount: number; totalBytes: number }> {
  const row = await orm
    .select({ bookCount: count(), totalBytes: sql<number>`total(${books.fileSize})` })
    .from(books)
    .get();
  return row ?? { bookCount: 0, totalBytes: 0 };
}

/** Lists the stored edits that reach into the range of `sectionEdits`, which share a book, encoding and section. */
export function listEditsNear(
  orm: Orm,
  sectionEdits: readonly [EditLocation, ...EditLocation[]],
): Promise<Pick<PageEdit, 'startOffset' | 'endOffset' | 'newText'>[]> {
  const [{ bookId, encoding, sectionIndex }] = sectionEdits;
  return orm
    .select({
      startOffset: pageEdits.startOffset,
      endOffset: pageEdits.endOffset,
      newText: pageEdits.newText,
    })
    .from(pageEdits)
    .where(
      and(
        eq(pageEdits.bookId, bookId),
        encoding === null ? isNull(pageEdits.encoding) : eq(pageEdits.encoding, encoding),
        eq(pageEdits.sectionIndex, sectionIndex),
        gte(pageEdits.endOffset, Math.min(...sectionEdits.map((edit) => edit.startOffset))),
        lte(pageEdits.startOffset, Math.max(...sectionEdits.map((edit) => edit.endOffset))),
      ),
    )
    .orderBy(asc(pageEdits.startOffset))
    .all();
}

/** Episodes are the chapters of comics. The subquery is correlated, so that the scan stays in rowid order. */
function getRowFilter(name: TableName): SQL | undefined {
  if (name !== 'episodes') return undefined;
  return sql`(select ${books.format} from ${books} where ${books.id} = ${chapters.bookId}) = 'comic'`;
}
