import { asc, eq } from 'drizzle-orm';

import type { Orm } from '../database';
import { fontFiles, type FontFile } from '../schema/font-files';

export function listFontFiles(orm: Orm): Promise<FontFile[]> {
  return orm.select().from(fontFiles).orderBy(asc(fontFiles.importedAt), asc(fontFiles.id)).all();
}

export function findFontFile(orm: Orm, fontId: string): Promise<FontFile | undefined> {
  return orm.select().from(fontFiles).where(eq(fontFiles.id, fontId)).get();
}

export function findFontFileByFingerprint(orm: Orm, fingerprint: string): Promise<FontFile | undefined> {
  return orm.select().from(fontFiles).where(eq(fontFiles.fingerprint, fingerprint)).get();
}

export async function insertFontFile(orm: Orm, fontFile: FontFile): Promise<void> {
  await orm.insert(fontFiles).values(fontFile);
}

export async function deleteFontFile(orm: Orm, fontId: string): Promise<void> {
  await orm.delete(fontFiles).where(eq(fontFiles.id, fontId));
}
