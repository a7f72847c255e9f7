import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import { createCheckpoint, type Checkpoint } from '../../core/async/checkpoint';
import type { Clock } from '../../core/ports/clock';
import type { DirectoryEntry, FileStore, FileWriter } from '../../core/ports/files';
import { translateReadErrors, translateWriteErrors } from './file-errors';
import {
  assertFileExists,
  deleteLocalFile,
  getChildUri,
  moveLocalFile,
  openLocalSource,
} from './local-files';

export function createPhoneFileStore(root: Directory, clock: Clock): FileStore {
  const getFile = (path: string) => new File(root, path);
  return {
    openSource: (path) => openLocalSource(getFile(path)),
    createWriter: (path) => translateWriteErrors(() => createFileWriter(getFile(path))),
    moveTemporaryFile: (temporaryUri, path) => moveLocalFile(new File(temporaryUri), getFile(path)),
    moveFile: (sourcePath, targetPath) => moveLocalFile(getFile(sourcePath), getFile(targetPath)),
    async deletePath(path) {
      const directory = new Directory(root, path);
      if (directory.exists) await translateWriteErrors(() => directory.delete());
      else await deleteLocalFile(getFile(path));
    },
    hasFile: async (path) => getFile(path).exists,
    listDirectory: (path) =>
      translateReadErrors(() => listEntries(new Directory(root, path), createCheckpoint(clock))),
    async getFileUri(path) {
      const file = getFile(path);
      assertFileExists(file);
      return file.uri;
    },
  };
}

function createFileWriter(file: File): FileWriter {
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    writeBytes: (bytes) => translateWriteErrors(() => handle.writeBytes(bytes)),
    close: () => translateWriteErrors(() => handle.close()),
  };
}

/** `Directory.list` is synchronous and parses a URL for each child, which would block the UI in a large library. */
async function listEntries(directory: Directory, checkpoint: Checkpoint): Promise<DirectoryEntry[]> {
  if (!directory.exists) return [];
  const { uri } = directory;
  const entries: DirectoryEntry[] = [];
  for (const name of await readDirectoryAsync(uri)) {
    const { exists, isDirectory } = Paths.info(getChildUri(uri, name));
    if (isDirectory) entries.push({ name, isDirectory, size: 0 });
    else if (exists) entries.push({ name, isDirectory: false, size: new File(getChildUri(uri, name)).size });
    await checkpoint();
  }
  return entries;
}
