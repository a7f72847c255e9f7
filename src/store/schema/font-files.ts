import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const fontFiles = sqliteTable('font_files', {
  id: text().primaryKey(),
  name: text().notNull(),
  path: text().notNull(),
  importedAt: integer().notNull(),
});

export type FontFile = typeof fontFiles.$inferSelect;
