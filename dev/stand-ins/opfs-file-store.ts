import { AppError, toAppError } from '../../src/core/errors';
import type { DirectoryEntry, FileStore } from '../../src/core/ports/files';
import { createBlobSource } from './blob-files';

/** Chromium's rename, which the DOM types omit. */
type MovableFileHandle = FileSystemFileHandle & {
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
};

export interface OpfsFileStore extends FileStore {
  getFile(path: string): Promise<File>;
}

/** A file store in the directory `rootName` of the origin private file system. */
export function createOpfsFileStore(rootName: string): OpfsFileStore {
  const root = navigator.storage
    .getDirectory()
    .then((origin) => origin.getDirectoryHandle(rootName, { create: true }));
  const objectUrls = new Map<string, string>();

  async function getParent(path: string, create: boolean) {
    const names = path.split('/');
    const name = names.pop() as string;
    let directory = await root;
    for (const directoryName of names)
      directory = await directory.getDirectoryHandle(directoryName, { create });
    return { directory, name };
  }

  async function getFileHandle(path: string, create: boolean) {
    const { directory, name } = await getParent(path, create);
    return (await directory.getFileHandle(name, { create })) as MovableFileHandle;
  }

  function getFile(path: string): Promise<File> {
    return translateErrors(async () => (await getFileHandle(path, false)).getFile());
  }

  function revokeObjectUrls(path: string) {
    for (const [filePath, url] of objectUrls) {
      if (filePath !== path && !filePath.startsWith(`${path}/`)) continue;
      URL.revokeObjectURL(url);
      objectUrls.delete(filePath);
    }
  }

  return {
    getFile,
    openSource: async (path) => createBlobSource(await getFile(path)),
    async createWriter(path) {
      revokeObjectUrls(path);
      const stream = await translateErrors(async () => (await getFileHandle(path, true)).createWritable());
      return {
        writeBytes: (bytes) => translateErrors(() => stream.write(bytes as Uint8Array<ArrayBuffer>)),
        close: () => translateErrors(() => stream.close()),
      };
    },
    async moveTemporaryFile(temporaryUri) {
      throw new AppError('file-missing', `a browser has no temporary file at temporaryUri "${temporaryUri}"`);
    },
    moveFile: (sourcePath, targetPath) =>
      translateErrors(async () => {
        const file = await getFileHandle(sourcePath, false);
        const { directory, name } = await getParent(targetPath, true);
        revokeObjectUrls(targetPath);
        await file.move(directory, name);
      }),
    deletePath: (path) =>
      ignoreMissing(undefined, async () => {
        revokeObjectUrls(path);
        const { directory, name } = await getParent(path, false);
        await directory.removeEntry(name, { recursive: true });
      }),
    hasFile: (path) => ignoreMissing(false, async () => Boolean(await getFileHandle(path, false))),
    listDirectory: (path) =>
      ignoreMissing([], async () => {
        const { directory, name } = await getParent(path, false);
        const entries: DirectoryEntry[] = [];
        for await (const handle of (await directory.getDirectoryHandle(name)).values()) {
          const size =
            handle.kind === 'file' ? await ignoreMissing(0, async () => (await handle.getFile()).size) : 0;
          entries.push({ name: handle.name, isDirectory: handle.kind === 'directory', size });
        }
        return entries;
      }),
    async getFileUri(path) {
      const url = objectUrls.get(path) ?? URL.createObjectURL(await getFile(path));
      objectUrls.set(path, url);
      return url;
    },
  };
}

function isMissingError(error: unknown): boolean {
  return (
    error instanceof DOMException && (error.name === 'NotFoundError' || error.name === 'TypeMismatchError')
  );
}

async function translateErrors<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw toAppError(error, isMissingError(error) ? 'file-missing' : 'unexpected');
  }
}

async function ignoreMissing<Result>(fallback: Result, operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    if (isMissingError(error)) return fallback;
    throw toAppError(error);
  }
}
