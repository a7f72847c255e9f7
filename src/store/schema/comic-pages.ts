import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ImageType } from '../../core/formats/image/image-info';
import { createBookIdColumn } from './books';

export const comicPages = sqliteTable(
  'comic_pages',
  {
    bookId: createBookIdColumn(),
    index: integer().notNull(),
    /** The entry name in the book's archive. Never used as a path on disk. */
    imagePath: text().notNull(),
    /** Null for a page that cannot be displayed. Its size is then that of the placeholder. */
    imageType: text().$type<ImageType>(),
    width: integer().notNull(),
    height: integer().notNull(),
    /** Pages with the same value are displayed side by side in a two-page layout. */
    spreadIndex: integer().notNull(),
    // The entry's location, so that opening a book does not read the archive's central directory.
    headerOffset: integer().notNull(),
    compressedSize: integer().notNull(),
    uncompressedSize: integer().notNull(),
    compressionMethod: integer().notNull(),
    crc32: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.bookId, table.index] })],
);

export type ComicPage = typeof comicPages.$inferSelect;
