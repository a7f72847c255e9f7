import { withFileSource } from '../../core/files/byte-sources';
import { writeFileAtomically } from '../../core/files/file-operations';
import type { BackupReader } from '../../core/formats/backup/backup-reader';
import { startPhase, type BackupTask } from '../../core/formats/backup/backup-task';
import { getBookEntryName, getCoverEntryName, getFontEntryName } from '../../core/formats/backup/entry-names';
import { readSfntFont } from '../../core/formats/font/sfnt';
import type { FileStore } from '../../core/ports/files';
import { discardPath } from '../collection/discard-path';
import { getBookDirectory } from '../storage-paths';
import type { RestorePlan } from './restore-plan';

/** Returns the destination of each entry that `plan` copies. No destination holds a file yet. */
export function getPathsByEntryName({ books, fonts }: RestorePlan): Map<string, string> {
  const paths = new Map<string, string>();
  for (const { record, path, needsFile } of fonts) {
    if (needsFile) paths.set(getFontEntryName(record), path);
  }
  for (const { record, filePath, coverPath } of books) {
    if (filePath !== null) paths.set(getBookEntryName(record), filePath);
    if (coverPath !== null) paths.set(getCoverEntryName(record), coverPath);
  }
  return paths;
}

export async function copyPlannedFiles(
  documents: FileStore,
  reader: BackupReader,
  plan: RestorePlan,
  task: BackupTask,
): Promise<void> {
  const pathsByEntryName = getPathsByEntryName(plan);
  const advanceProgress = startPhase(task, 'files', reader.getTotalSize([...pathsByEntryName.keys()]));
  for (const [entryName, path] of pathsByEntryName) {
    await writeFileAtomically(documents, path, async (sink) => {
      for await (const chunk of reader.readFileChunks(entryName)) {
        await sink.writeBytes(chunk);
        await advanceProgress(chunk.length);
      }
    });
  }
  for (const { path, needsFile } of plan.fonts) {
    if (needsFile) await withFileSource(documents.openSource(path), readSfntFont);
  }
}

export async function deletePlannedFiles(documents: FileStore, plan: RestorePlan): Promise<void> {
  const newDirectories = plan.books.filter((book) => book.isNew).map((book) => getBookDirectory(book.bookId));
  for (const path of [...newDirectories, ...getPathsByEntryName(plan).values()])
    await discardPath(documents, path);
}
