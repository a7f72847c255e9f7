import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { BOOK_FORMATS, BOOK_LANGUAGES, READING_MODES, TEXT_ENCODINGS } from '../../core/book';
import type { JoinProfile } from '../../core/text/joining/join-profile';

export const shelves = sqliteTable('shelves', {
  id: text().primaryKey(),
  name: text().notNull().unique(),
  createdAt: integer().notNull(),
});

/** Times are milliseconds since the Unix epoch. Paths are relative to the document store. */
export const books = sqliteTable(
  'books',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    titleSortKey: text().notNull(),
    titleSearchKey: text().notNull(),
    format: text({ enum: BOOK_FORMATS }).notNull(),
    filePath: text().notNull(),
    fileSize: integer().notNull(),
    /** Identifies the file's content, for finding duplicates and for matching a backup. */
    fingerprint: text().notNull(),
    /** For a TXT, the first letters of its text. A file that continues the book starts with the same ones. */
    openingKey: text(),
    encoding: text({ enum: TEXT_ENCODINGS }),
    joinLines: integer({ mode: 'boolean' }).notNull().default(false),
    joinProfile: text({ mode: 'json' }).$type<JoinProfile>(),
    addedAt: integer().notNull(),
    lastOpenedAt: integer(),
    progress: real().notNull().default(0),
    lastLocator: text().notNull(),
    /** The encoding that `lastLocator` was recorded in. Under another one, `progress` gives the position. */
    locatorEncoding: text({ enum: TEXT_ENCODINGS }),
    pageNumber: integer(),
    positionSavedAt: integer(),
    language: text({ enum: BOOK_LANGUAGES }).notNull(),
    coverPath: text(),
    hasEdits: integer({ mode: 'boolean' }).notNull().default(false),
    readingMode: text({ enum: READING_MODES }).notNull(),
    shelfId: text().references(() => shelves.id, { onDelete: 'set null' }),
  },
  (table) => [
    index('books_by_title').on(table.titleSortKey),
    index('books_by_fingerprint').on(table.fingerprint),
    index('books_by_opening').on(table.openingKey),
    index('books_by_last_opened').on(table.lastOpenedAt),
    index('books_by_shelf').on(table.shelfId, table.titleSortKey),
  ],
);

/** A column that ties a record to a book, so that deleting the book deletes the record. */
export function createBookIdColumn() {
  return text()
    .notNull()
    .references(() => books.id, { onDelete: 'cascade' });
}

export type Book = typeof books.$inferSelect;
export type Shelf = typeof shelves.$inferSelect;
