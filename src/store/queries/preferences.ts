import { eq } from 'drizzle-orm';

import type { AppPrefs, ReaderPrefs, TtsPrefs } from '../../core/preferences';
import type { Orm } from '../database';
import { appPrefs, GLOBAL_PREFS_ID, readerPrefs, ttsPrefs } from '../schema/preferences';

/** A group is undefined until the user first changes it. */
export interface StoredPreferences {
  app: AppPrefs | undefined;
  tts: TtsPrefs | undefined;
  reader: ReaderPrefs | undefined;
  readerByBookId: Record<string, ReaderPrefs>;
}

export async function loadPreferences(orm: Orm): Promise<StoredPreferences> {
  const [appRows, ttsRows, readerRows] = await Promise.all([
    orm.select().from(appPrefs),
    orm.select().from(ttsPrefs),
    orm.select().from(readerPrefs),
  ]);
  const { [GLOBAL_PREFS_ID]: reader, ...readerByBookId } = Object.fromEntries(
    readerRows.map(({ id, bookId, ...prefs }) => [id, prefs]),
  );
  return {
    app: appRows.map(({ id, ...prefs }) => prefs)[0],
    tts: ttsRows.map(({ id, ...prefs }) => prefs)[0],
    reader,
    readerByBookId,
  };
}

export async function saveAppPrefs(orm: Orm, prefs: AppPrefs): Promise<void> {
  await orm
    .insert(appPrefs)
    .values({ ...prefs, id: GLOBAL_PREFS_ID })
    .onConflictDoUpdate({ target: appPrefs.id, set: prefs });
}

export async function saveTtsPrefs(orm: Orm, prefs: TtsPrefs): Promise<void> {
  await orm
    .insert(ttsPrefs)
    .values({ ...prefs, id: GLOBAL_PREFS_ID })
    .onConflictDoUpdate({ target: ttsPrefs.id, set: prefs });
}

/** Saves the override of `bookId`, or the global settings if `bookId` is null. */
export async function saveReaderPrefs(orm: Orm, bookId: string | null, prefs: ReaderPrefs): Promise<void> {
  await orm
    .insert(readerPrefs)
    .values({ ...prefs, id: bookId ?? GLOBAL_PREFS_ID, bookId })
    .onConflictDoUpdate({ target: readerPrefs.id, set: prefs });
}

export async function deleteBookReaderPrefs(orm: Orm, bookId: string): Promise<void> {
  await orm.delete(readerPrefs).where(eq(readerPrefs.bookId, bookId));
}
