import { toAppError } from '../../src/core/errors';
import type { DirectoryEntry, FileStore } from '../../src/core/ports/files';
import { createBlobSource, TemporaryFiles } from './blob-files';

const COPY_STEP_BYTES = 16 * 1024 * 1024;

/** Chromium's rename, which the DOM types omit. */
type MovableFileHandle = FileSystemFileHandle & {
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
};

export interface OpfsFileStore extends FileStore {
  getFile(path: string): Promise<File>;
}

/** A file store in the directory `rootName` of the origin private file system. */
export function createOpfsFileStore(rootName: string, temporaryFiles = new TemporaryFiles()): OpfsFileStore {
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

  function deletePath(path: string): Promise<void> {
    return ignoreMissing(undefined, async () => {
      revokeObjectUrls(path);
      const { directory, name } = await getParent(path, false);
      await directory.removeEntry(name, { recursive: true });
    });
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
    // The browser copies each slice itself, without passing it through JavaScript.
    moveTemporaryFile: (temporaryUri, path, options) =>
      translateErrors(async () => {
        const file = temporaryFiles.getFile(temporaryUri);
        const stream = await (await getFileHandle(path, true)).createWritable();
        try {
          for (let offset = 0; offset < file.size; offset += COPY_STEP_BYTES) {
            options?.onProgress?.(offset / file.size);
            await options?.checkpoint();
            await stream.write(file.slice(offset, offset + COPY_STEP_BYTES));
          }
          await stream.close();
        } catch (error) {
          await stream.abort();
          await deletePath(path);
          throw error;
        }
      }),
    moveFile: (sourcePath, targetPath) =>
      translateErrors(async () => {
        const file = await getFileHandle(sourcePath, false);
        const { directory, name } = await getParent(targetPath, true);
        revokeObjectUrls(targetPath);
        await file.move(directory, name);
      }),
    deletePath,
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
