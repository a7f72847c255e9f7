import { BackupReader, toBackupError } from '../../core/formats/backup/backup-reader';
import type { BackupTask } from '../../core/formats/backup/backup-task';
import { verifyBackup } from '../../core/formats/backup/backup-verification';
import type { ExportDestination } from '../../core/ports/file-exchange';
import type { LibraryContext } from '../context';
import { exportFile } from '../exporting/export-file';
import { writeBackup } from './write-backup';

interface BackupOptions {
  includesBooks: boolean;
  destination: ExportDestination;
}

/** Writes a backup, reads it back, and then exports it. Resolves with false if the user cancels the system sheet. */
export async function saveBackup(
  context: LibraryContext,
  { includesBooks, destination }: BackupOptions,
  task: BackupTask,
): Promise<boolean> {
  const fileName = `novel-reader-backup-${formatLocalDate(new Date(context.platform.clock.now()))}.zip`;
  try {
    return await exportFile(
      context,
      { fileName, mimeType: 'application/zip', destination },
      (sink) => writeBackup(context, sink, includesBooks, task),
      async (source) => {
        await verifyBackup(await BackupReader.open(source, task.checkpoint), task);
        task.onProgress?.('export', 1);
      },
    );
  } catch (error) {
    throw toBackupError(error);
  }
}

function formatLocalDate(date: Date): string {
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}
