import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { TEXT_ENCODINGS } from '../../core/book';
import { createBookIdColumn } from './books';

/** The edits of one book and encoding are disjoint and do not touch. Each lies within one section. */
export const pageEdits = sqliteTable(
  'page_edits',
  {
    id: text().primaryKey(),
    bookId: createBookIdColumn(),
    /** The edit applies only while the book has this encoding. Null for EPUB. */
    encoding: text({ enum: TEXT_ENCODINGS }),
    sectionIndex: integer().notNull(),
    /** Source offsets. */
    startOffset: integer().notNull(),
    endOffset: integer().notNull(),
    originalText: text().notNull(),
    newText: text().notNull(),
    savedAt: integer().notNull(),
    /** The rows that one replace-all wrote form a batch. The batch columns are null for a page's edit. */
    batchId: text(),
    batchQuery: text(),
    batchReplacement: text(),
    /** JSON of the rows that a batch merged into this one. Undoing the batch restores them. */
    supersededEdits: text(),
  },
  (table) => [
    index('page_edits_by_section').on(table.bookId, table.encoding, table.sectionIndex, table.startOffset),
  ],
);

export type PageEdit = typeof pageEdits.$inferSelect;
