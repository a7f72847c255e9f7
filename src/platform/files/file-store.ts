import { Directory, File, FileMode } from 'expo-file-system';

import type { DirectoryEntry, FileStore, FileWriter } from '../../core/ports/files';
import { translateReadErrors, translateWriteErrors } from './file-errors';
import { assertFileExists, deleteLocalFile, moveLocalFile, openLocalSource } from './local-files';

export function createPhoneFileStore(root: Directory): FileStore {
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
    listDirectory: (path) => translateReadErrors(() => listEntries(new Directory(root, path))),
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

function listEntries(directory: Directory): DirectoryEntry[] {
  if (!directory.exists) return [];
  return directory.list().map((child) => {
    const isDirectory = child instanceof Directory;
    return { name: child.name, isDirectory, size: isDirectory ? 0 : child.size };
  });
}
