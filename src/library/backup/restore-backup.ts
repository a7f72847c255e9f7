import { withFileSource } from '../../core/files/byte-sources';
import { BackupReader, toBackupError } from '../../core/formats/backup/backup-reader';
import type { BackupTask } from '../../core/formats/backup/backup-task';
import { verifyBackup } from '../../core/formats/backup/backup-verification';
import type { ByteSource, ExternalFile } from '../../core/ports/files';
import { readPreferences } from '../preferences-service';
import type { Services } from '../services';
import { mergeBackup } from './merge-backup';
import { copyPlannedFiles, deletePlannedFiles, getPathsByEntryName } from './restore-files';
import { planRestore, type RestorePlan } from './restore-plan';

export interface RestoreSummary {
  addedBookCount: number;
  mergedBookCount: number;
  /** Books whose records were restored, but whose file must be imported again. */
  missingFileCount: number;
  /** Edits of the backup that were left out, because the same text has another edit here. */
  conflictingEditCount: number;
}

/** Merges the backup in `file` into the library, and releases the file. A failed merge changes nothing. */
export async function restoreBackup(
  services: Services,
  file: ExternalFile,
  task: BackupTask,
): Promise<RestoreSummary> {
  const { platform, database, preferences, events, fonts } = services;
  try {
    const summary = await withFileSource(file.openSource(), (source) =>
      restoreSource(services, source, task),
    );
    preferences.store.setState(await readPreferences(platform, database));
    fonts.fontsChanged.emit();
    events.booksChanged.emit();
    return summary;
  } catch (error) {
    throw toBackupError(error);
  } finally {
    await file.release();
  }
}

/** Files come first and one transaction last, so that a kill leaves only files that the next launch sweeps up. */
async function restoreSource(
  services: Services,
  source: ByteSource,
  task: BackupTask,
): Promise<RestoreSummary> {
  const { platform, database, preferences } = services;
  const reader = await BackupReader.open(source, task.checkpoint);
  const plan = await planRestore(services, reader, task.checkpoint);
  await verifyBackup(reader, task, new Set(getPathsByEntryName(plan).keys()));
  try {
    await copyPlannedFiles(platform.documents, reader, plan, task);
    await closeMergedBooks(services, plan);
    await preferences.flushWrites();
    const { conflictingEditCount } = await database.runTransaction((orm) =>
      mergeBackup({ orm, reader, plan, localPreferences: preferences.store.getState() }, task),
    );
    const addedBookCount = plan.books.filter((book) => book.isNew).length;
    return {
      addedBookCount,
      mergedBookCount: plan.books.length - addedBookCount,
      missingFileCount: plan.books.filter((book) => book.isFileMissing).length,
      conflictingEditCount,
    };
  } catch (error) {
    await deletePlannedFiles(platform.documents, plan);
    throw error;
  }
}

/** An open session would keep its cached text and later overwrite the merged position. */
async function closeMergedBooks({ textSessions, events }: Services, plan: RestorePlan): Promise<void> {
  for (const { bookId } of plan.books.filter((book) => !book.isNew)) {
    const session = await textSessions.findSession(bookId);
    events.bookClosing.emit({ bookId });
    await session?.flushPosition();
  }
}
