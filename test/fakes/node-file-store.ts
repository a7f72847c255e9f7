import { closeSync, existsSync, fstatSync, openSync, readSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { toAppError } from '../../src/core/errors';
import type { ExternalFile, FileSource, FileStore } from '../../src/core/ports/files';

/** The file at `absolutePath`, as a user's original. */
export function createNodeFile(absolutePath: string): ExternalFile {
  return {
    name: basename(absolutePath),
    directoryNames: [],
    temporaryUri: null,
    openSource: () => openFileSource(absolutePath),
    async release() {},
  };
}

/** A file store in `rootDirectory` on disk, for files that are too large for memory. */
export function createNodeFileStore(rootDirectory: string): FileStore {
  const resolvePath = (path: string) => join(rootDirectory, path);

  async function createParentDirectory(path: string): Promise<string> {
    await mkdir(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  function moveIntoStore(absolutePath: string, path: string): Promise<void> {
    return translateErrors(async () => rename(absolutePath, await createParentDirectory(path)));
  }

  return {
    openSource: (path) => openFileSource(resolvePath(path)),
    async createWriter(path) {
      const handle = await translateErrors(async () => open(await createParentDirectory(path), 'w'));
      return {
        writeBytes: (bytes) => translateErrors(() => handle.appendFile(bytes)),
        close: () => handle.close(),
      };
    },
    moveTemporaryFile: (temporaryUri, path) => moveIntoStore(fileURLToPath(temporaryUri), path),
    moveFile: (sourcePath, targetPath) => moveIntoStore(resolvePath(sourcePath), targetPath),
    deletePath: (path) => rm(resolvePath(path), { recursive: true, force: true }),
    hasFile: async (path) => existsSync(resolvePath(path)) && (await stat(resolvePath(path))).isFile(),
    async listDirectory(path) {
      if (!existsSync(resolvePath(path))) return [];
      const names = await readdir(resolvePath(path));
      return Promise.all(
        names.map(async (name) => {
          const stats = await stat(join(resolvePath(path), name));
          return { name, isDirectory: stats.isDirectory(), size: stats.isDirectory() ? 0 : stats.size };
        }),
      );
    },
    async getFileUri(path) {
      await translateErrors(() => stat(resolvePath(path)));
      return pathToFileURL(resolvePath(path)).href;
    },
  };
}

function openFileSource(absolutePath: string): Promise<FileSource> {
  return translateErrors(async () => {
    const descriptor = openSync(absolutePath, 'r');
    const { size } = fstatSync(descriptor);
    return {
      size,
      readBytes: (offset, length) =>
        translateErrors(async () => {
          const bytes = new Uint8Array(Math.max(Math.min(length, size - offset), 0));
          return bytes.subarray(0, readSync(descriptor, bytes, 0, bytes.length, offset));
        }),
      close: () => closeSync(descriptor),
    };
  });
}

async function translateErrors<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    const isMissing = (error as NodeJS.ErrnoException).code === 'ENOENT';
    throw toAppError(error, isMissing ? 'file-missing' : 'file-unreadable');
  }
}
