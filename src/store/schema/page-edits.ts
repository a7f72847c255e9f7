import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { TEXT_ENCODINGS } from '../../core/book';
import { createBookIdColumn } from './books';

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
  },
  (table) => [index('page_edits_by_section').on(table.bookId, table.sectionIndex, table.startOffset)],
);

export type PageEdit = typeof pageEdits.$inferSelect;
