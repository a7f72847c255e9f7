import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { createBookIdColumn } from './books';

export const chapters = sqliteTable(
  'chapters',
  {
    id: integer().primaryKey(),
    bookId: createBookIdColumn(),
    index: integer().notNull(),
    /** The title in the original text. */
    title: text().notNull(),
    /** The title in the working text, if an edit changed it. */
    editedTitle: text(),
    /** A source offset. */
    startOffset: integer().notNull(),
    progress: real().notNull(),
    depth: integer().notNull(),
    number: real(),
  },
  (table) => [
    uniqueIndex('chapters_by_index').on(table.bookId, table.index),
    index('chapters_by_offset').on(table.bookId, table.startOffset),
    index('chapters_by_progress').on(table.bookId, table.progress),
  ],
);

/** The state of a book's chapter scan. A book without a row has not been scanned. */
export const chapterScans = sqliteTable('chapter_scans', {
  bookId: createBookIdColumn().primaryKey(),
  scannedSectionCount: integer().notNull(),
  /** Null once the scan has ended. */
  resumeState: text(),
});

export type Chapter = typeof chapters.$inferSelect;
export type ChapterScan = typeof chapterScans.$inferSelect;
