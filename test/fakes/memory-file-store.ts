import { AppError } from '../../src/core/errors';
import type { DirectoryEntry, ExternalFile, FileSource, FileStore } from '../../src/core/ports/files';

export interface MemoryFileStore extends FileStore {
  readonly files: Map<string, Uint8Array>;
}

function openMemorySource(bytes: Uint8Array): FileSource {
  let isClosed = false;
  return {
    size: bytes.length,
    async readBytes(offset, length) {
      if (isClosed) throw new AppError('file-unreadable', `read at offset ${offset} after close`);
      return bytes.subarray(offset, offset + length);
    },
    close() {
      isClosed = true;
    },
  };
}

export function createMemoryFile(
  name: string,
  content: Uint8Array | string,
  directoryNames: string[] = [],
): ExternalFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name,
    directoryNames,
    temporaryUri: null,
    openSource: async () => openMemorySource(bytes),
    async release() {},
  };
}

export function createMemoryFileStore(files = new Map<string, Uint8Array>()): MemoryFileStore {
  function getBytes(path: string): Uint8Array {
    const bytes = files.get(path);
    if (!bytes) throw new AppError('file-missing', `no file at path "${path}"`);
    return bytes;
  }

  async function moveFile(sourcePath: string, targetPath: string) {
    files.set(targetPath, getBytes(sourcePath));
    files.delete(sourcePath);
  }

  return {
    files,
    openSource: async (path) => createMemoryFile(path, getBytes(path)).openSource(),
    async createWriter(path) {
      const chunks: Uint8Array[] = [];
      files.set(path, new Uint8Array());
      return {
        writeBytes: async (bytes) => void chunks.push(new Uint8Array(bytes)),
        close: async () => void files.set(path, new Uint8Array(Buffer.concat(chunks))),
      };
    },
    moveTemporaryFile: moveFile,
    moveFile,
    async deletePath(path) {
      for (const filePath of files.keys()) {
        if (filePath === path || filePath.startsWith(`${path}/`)) files.delete(filePath);
      }
    },
    hasFile: async (path) => files.has(path),
    async listDirectory(path) {
      const entries = new Map<string, DirectoryEntry>();
      for (const [filePath, bytes] of files) {
        if (!filePath.startsWith(`${path}/`)) continue;
        const [name = '', ...descendants] = filePath.slice(path.length + 1).split('/');
        const isDirectory = descendants.length > 0;
        entries.set(name, { name, isDirectory, size: isDirectory ? 0 : bytes.length });
      }
      return [...entries.values()];
    },
    async getFileUri(path) {
      getBytes(path);
      return `memory:${path}`;
    },
  };
}
