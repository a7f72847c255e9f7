import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { TEXT_ENCODINGS } from '../../core/book';
import { createBookIdColumn } from './books';

export const bookmarks = sqliteTable(
  'bookmarks',
  {
    id: text().primaryKey(),
    bookId: createBookIdColumn(),
    /** 'sleep' marks are created periodically while the sleep timer runs. */
    kind: text({ enum: ['manual', 'sleep'] }).notNull(),
    locator: text().notNull(),
    /** The encoding that `locator` was recorded in. Under another one, `progress` gives the position. */
    encoding: text({ enum: TEXT_ENCODINGS }),
    progress: real().notNull(),
    excerpt: text().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [index('bookmarks_by_progress').on(table.bookId, table.progress)],
);

export type Bookmark = typeof bookmarks.$inferSelect;
