import {
  and,
  asc,
  count,
  desc,
  eq,
  getTableColumns,
  gte,
  inArray,
  isNotNull,
  isNull,
  ne,
  sql,
  type SQL,
} from 'drizzle-orm';

import type { TextEncoding } from '../../core/book';
import type { SourceSection } from '../../core/text/text-source';
import type { SectionEdit } from '../../core/text/working-text';
import type { Orm } from '../database';
import { createReadAhead } from '../read-ahead';
import type { Book } from '../schema/books';
import { pageEdits, type PageEdit } from '../schema/page-edits';

/** Selects the edits that apply to a book: those that were made in its current encoding. */
export type EditScope = Pick<Book, 'id' | 'encoding'>;

export interface StoredEdit extends SectionEdit {
  row: PageEdit;
}

/** The rows of one replace-all. */
export interface EditBatch {
  id: string;
  query: string;
  replacement: string;
  savedAt: number;
  editCount: number;
}

export async function listSectionEdits(
  orm: Orm,
  book: EditScope,
  section: SourceSection,
): Promise<StoredEdit[]> {
  const rows = await orm
    .select()
    .from(pageEdits)
    .where(and(isInScope(book), eq(pageEdits.sectionIndex, section.index)))
    .orderBy(asc(pageEdits.startOffset));
  return rows.map((row) => toStoredEdit(row, section));
}

export type EditReader = (section: SourceSection) => Promise<StoredEdit[]>;

/** Like `listSectionEdits`, for a task that visits many sections in order. Valid until the edits change. */
export function createEditReader(orm: Orm, book: EditScope): EditReader {
  const readRows = createReadAhead(
    (minIndex, limit) =>
      orm
        .select()
        .from(pageEdits)
        .where(and(isInScope(book), gte(pageEdits.sectionIndex, minIndex)))
        .orderBy(asc(pageEdits.sectionIndex), asc(pageEdits.startOffset))
        .limit(limit)
        .all(),
    (row) => row.sectionIndex,
  );
  return async (section) =>
    (await readRows(section.index, section.index)).map((row) => toStoredEdit(row, section));
}

export function toStoredEdit(row: PageEdit, { baseOffset }: SourceSection): StoredEdit {
  return { start: row.startOffset - baseOffset, end: row.endOffset - baseOffset, newText: row.newText, row };
}

export async function listEditedSectionIndexes(
  orm: Orm,
  book: EditScope,
  batchId?: string,
): Promise<number[]> {
  const rows = await orm
    .selectDistinct({ sectionIndex: pageEdits.sectionIndex })
    .from(pageEdits)
    .where(and(isInScope(book), batchId === undefined ? undefined : eq(pageEdits.batchId, batchId)))
    .orderBy(asc(pageEdits.sectionIndex));
  return rows.map((row) => row.sectionIndex);
}

/** Returns the edits that were typed on a page, newest first. */
export function listTypedEdits(orm: Orm, book: EditScope, limit: number): Promise<PageEdit[]> {
  return orm
    .select()
    .from(pageEdits)
    .where(and(isInScope(book), isNull(pageEdits.batchId)))
    .orderBy(desc(pageEdits.savedAt), asc(pageEdits.startOffset))
    .limit(limit)
    .all();
}

/** Returns the edits of one batch in reading order. */
export function listBatchEdits(
  orm: Orm,
  book: EditScope,
  batchId: string,
  limit: number,
): Promise<PageEdit[]> {
  return orm
    .select()
    .from(pageEdits)
    .where(and(isInScope(book), eq(pageEdits.batchId, batchId)))
    .orderBy(asc(pageEdits.sectionIndex), asc(pageEdits.startOffset))
    .limit(limit)
    .all();
}

/** Returns the batches, newest first. */
export async function listEditBatches(orm: Orm, book: EditScope): Promise<EditBatch[]> {
  const rows = await orm
    .select({
      id: pageEdits.batchId,
      query: pageEdits.batchQuery,
      replacement: pageEdits.batchReplacement,
      savedAt: pageEdits.savedAt,
      editCount: count(),
    })
    .from(pageEdits)
    .where(and(isInScope(book), isNotNull(pageEdits.batchId)))
    .groupBy(pageEdits.batchId)
    .orderBy(desc(pageEdits.savedAt));
  // The batch columns are null together, and the filter excludes such rows.
  return rows as EditBatch[];
}

/** Counts the edits that do not apply, because they were made in another encoding. */
export async function countInactiveEdits(
  orm: Orm,
  book: EditScope,
): Promise<{ encoding: TextEncoding; editCount: number }[]> {
  if (book.encoding === null) return [];
  const rows = await orm
    .select({ encoding: pageEdits.encoding, editCount: count() })
    .from(pageEdits)
    .where(and(eq(pageEdits.bookId, book.id), ne(pageEdits.encoding, book.encoding)))
    .groupBy(pageEdits.encoding);
  return rows.flatMap(({ encoding, editCount }) => (encoding ? [{ encoding, editCount }] : []));
}

/** Whether the book has an edit in any encoding. */
export async function hasPageEdits(orm: Orm, bookId: string): Promise<boolean> {
  const rows = await orm
    .select({ id: pageEdits.id })
    .from(pageEdits)
    .where(eq(pageEdits.bookId, bookId))
    .limit(1);
  return rows.length > 0;
}

/** Binds `rows` as one JSON value, because building a parameter for each cell takes most of a replace-all's time. */
export async function insertPageEdits(orm: Orm, rows: PageEdit[]): Promise<void> {
  const cells = Object.keys(getTableColumns(pageEdits)).map((key) => sql`value ->> ${key}`);
  await orm
    .insert(pageEdits)
    .select(sql`select ${sql.join(cells, sql`, `)} from json_each(${JSON.stringify(rows)})`);
}

export async function deletePageEdits(orm: Orm, editIds: string[]): Promise<void> {
  await orm.delete(pageEdits).where(inArray(pageEdits.id, editIds));
}

function isInScope({ id, encoding }: EditScope): SQL | undefined {
  return and(
    eq(pageEdits.bookId, id),
    encoding === null ? isNull(pageEdits.encoding) : eq(pageEdits.encoding, encoding),
  );
}
