import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createBookIdColumn } from './books';

export const comicPages = sqliteTable(
  'comic_pages',
  {
    bookId: createBookIdColumn(),
    index: integer().notNull(),
    /** The entry name in the book's archive. Never used as a path on disk. */
    imagePath: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.bookId, table.index] })],
);

export type ComicPage = typeof comicPages.$inferSelect;
