import type { BackupReader } from '../../core/formats/backup/backup-reader';
import { BOOK_RECORD_KINDS, type BackupRecord } from '../../core/formats/backup/backup-schema';
import { startPhase, type BackupTask } from '../../core/formats/backup/backup-task';
import { isBackupStateNewer } from '../../core/formats/backup/merge-rules';
import type { ReaderPrefs } from '../../core/preferences';
import type { Orm } from '../../store/database';
import { ROWS_PER_READ } from '../../store/queries/backup';
import { getBook, insertBook, updateBook } from '../../store/queries/books';
import { insertFontFile } from '../../store/queries/font-files';
import { saveAppPrefs, saveReaderPrefs, saveTtsPrefs } from '../../store/queries/preferences';
import { deleteEmptyShelves, findOrInsertShelf } from '../../store/queries/shelves';
import { createBookFilePath } from '../collection/book-paths';
import type { Preferences } from '../preferences-service';
import { mergeBookRecords } from './merge-book-records';
import type { BookPlan, RestorePlan } from './restore-plan';

interface Merge {
  /** Belongs to the restore's transaction. */
  orm: Orm;
  reader: BackupReader;
  plan: RestorePlan;
  localPreferences: Preferences;
}

/** Writes every record of a verified backup. docs/backup.md states the rules. */
export async function mergeBackup(merge: Merge, task: BackupTask): Promise<{ conflictingEditCount: number }> {
  const { orm, reader, plan } = merge;
  const recordCount = plan.books.length + reader.getBatchCount(BOOK_RECORD_KINDS) * ROWS_PER_READ;
  const advanceProgress = startPhase(task, 'records', recordCount);

  for (const { record, fontId, path } of plan.fonts.filter((font) => font.isNew)) {
    const { name, fingerprint, importedAt } = record;
    await insertFontFile(orm, { id: fontId, name, path, fingerprint, importedAt });
  }
  await replaceSettings(merge);

  const shelfIds = await mergeShelves(merge);
  for (const bookPlan of plan.books) {
    const shelfId = shelfIds.get(bookPlan.record.shelfName) ?? null;
    if (bookPlan.isNew) await addBook(merge, bookPlan, shelfId);
    else await mergeBook(merge, bookPlan, shelfId);
    await advanceProgress(1);
  }
  await deleteEmptyShelves(orm);
  return mergeBookRecords(orm, reader, plan.books, advanceProgress);
}

async function replaceSettings(merge: Merge): Promise<void> {
  const { app, display, speech } = merge.reader.manifest.settings;
  await saveAppPrefs(merge.orm, { ...merge.localPreferences.app, ...app });
  await saveTtsPrefs(merge.orm, { ...merge.localPreferences.tts, ...speech });
  await saveDisplaySettings(merge, null, display);
}

async function saveDisplaySettings(
  { orm, plan }: Merge,
  bookId: string | null,
  display: ReaderPrefs,
): Promise<void> {
  const fontId = plan.fonts.find((font) => font.record.id === display.fontId)?.fontId ?? display.fontId;
  await saveReaderPrefs(orm, bookId, { ...display, fontId });
}

/** Adds the backup's shelves that do not exist here. Returns the local id for each shelf name. */
async function mergeShelves({ orm, plan }: Merge): Promise<ReadonlyMap<string | null, string>> {
  const shelfIds = new Map<string, string>();
  for (const { shelfName, addedAt } of plan.books.map((bookPlan) => bookPlan.record)) {
    if (shelfName === null || shelfIds.has(shelfName)) continue;
    shelfIds.set(shelfName, await findOrInsertShelf(orm, shelfName, addedAt));
  }
  return shelfIds;
}

async function addBook(merge: Merge, bookPlan: BookPlan, shelfId: string | null): Promise<void> {
  const { record, bookId, filePath, coverPath } = bookPlan;
  await insertBook(merge.orm, {
    ...getReadingState(record),
    id: bookId,
    format: record.format,
    fingerprint: record.fingerprint,
    openingKey: record.openingKey,
    fileSize: record.fileSize,
    // A path without a file makes the book report a missing file, until an import completes it.
    filePath: filePath ?? createBookFilePath(bookId),
    coverPath,
    shelfId,
    addedAt: record.addedAt,
    lastOpenedAt: record.lastOpenedAt,
  });
  if (record.display) await saveDisplaySettings(merge, bookId, record.display);
}

async function mergeBook(merge: Merge, bookPlan: BookPlan, shelfId: string | null): Promise<void> {
  const { record, bookId, filePath, coverPath } = bookPlan;
  const localBook = await getBook(merge.orm, bookId);
  const { createdAt } = merge.reader.manifest;
  const isNewer = isBackupStateNewer({ createdAt, positionSavedAt: record.position.savedAt }, localBook);
  const replacesState = isNewer && !bookPlan.hasDifferentFile;
  await updateBook(merge.orm, bookId, {
    ...(replacesState && getReadingState(record)),
    filePath: filePath ?? localBook.filePath,
    coverPath: coverPath ?? localBook.coverPath,
    shelfId: replacesState ? (shelfId ?? localBook.shelfId) : (localBook.shelfId ?? shelfId),
    addedAt: Math.min(record.addedAt, localBook.addedAt),
    lastOpenedAt: Math.max(record.lastOpenedAt ?? 0, localBook.lastOpenedAt ?? 0) || null,
  });
  const hasLocalDisplay = bookId in merge.localPreferences.readerByBookId;
  if (record.display && (replacesState || !hasLocalDisplay))
    await saveDisplaySettings(merge, bookId, record.display);
}

/** Returns the columns of a book that come from whichever side was read last. */
function getReadingState(record: BackupRecord<'books'>) {
  const { title, language, encoding, joinLines, joinProfile, readingMode, position } = record;
  return {
    title,
    language,
    encoding,
    joinLines,
    joinProfile,
    readingMode,
    lastLocator: position.locator,
    locatorEncoding: position.encoding,
    progress: position.progress,
    pageNumber: position.pageNumber,
    positionSavedAt: position.savedAt,
  };
}
