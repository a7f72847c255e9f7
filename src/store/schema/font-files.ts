import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const fontFiles = sqliteTable('font_files', {
  id: text().primaryKey(),
  name: text().notNull(),
  path: text().notNull(),
  /** Identifies the file's content, for finding duplicates and for matching a backup. */
  fingerprint: text().notNull().unique(),
  importedAt: integer().notNull(),
});

export type FontFile = typeof fontFiles.$inferSelect;
