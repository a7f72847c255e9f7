import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { TEXT_READING_MODES } from '../../core/book';
import {
  LIBRARY_LAYOUTS,
  LIBRARY_SORTS,
  PAGE_TRANSITIONS,
  SLEEP_MODES,
  TAP_LAYOUTS,
  THEME_NAMES,
  UI_LANGUAGE_SETTINGS,
} from '../../core/preferences';
import { books } from './books';

/** The id of the row that applies to the whole app. */
export const GLOBAL_PREFS_ID = 'global';

/** One global row, and one row for each book with its own settings, whose id is the book's. */
export const readerPrefs = sqliteTable('reader_prefs', {
  id: text().primaryKey(),
  bookId: text().references(() => books.id, { onDelete: 'cascade' }),
  fontId: text().notNull(),
  weight: integer().notNull(),
  size: integer().notNull(),
  letterSpacing: real().notNull(),
  lineSpacing: real().notNull(),
  paragraphSpacing: integer().notNull(),
  margin: integer().notNull(),
  brightness: real(),
  theme: text({ enum: THEME_NAMES }).notNull(),
  volumeKeys: integer({ mode: 'boolean' }).notNull(),
  indentFirstLine: integer({ mode: 'boolean' }).notNull(),
  keepScreenOn: integer({ mode: 'boolean' }).notNull(),
  tapLayout: text({ enum: TAP_LAYOUTS }).notNull(),
  transition: text({ enum: PAGE_TRANSITIONS }).notNull(),
  autoScrollSpeed: integer().notNull(),
  twoPageSpread: integer({ mode: 'boolean' }).notNull(),
});

export const ttsPrefs = sqliteTable('tts_prefs', {
  id: text().primaryKey(),
  voiceId: text(),
  rate: real().notNull(),
  pitch: real().notNull(),
  sleepMode: text({ enum: SLEEP_MODES }).notNull(),
  skipHanjaGlosses: integer({ mode: 'boolean' }).notNull(),
  hasRequestedNotificationPermission: integer({ mode: 'boolean' }).notNull(),
});

export const appPrefs = sqliteTable('app_prefs', {
  id: text().primaryKey(),
  uiLanguage: text({ enum: UI_LANGUAGE_SETTINGS }).notNull(),
  defaultReadingMode: text({ enum: TEXT_READING_MODES }).notNull(),
  librarySort: text({ enum: LIBRARY_SORTS }).notNull(),
  libraryLayout: text({ enum: LIBRARY_LAYOUTS }).notNull(),
});
