import { AppError, toAppError } from '../../src/core/errors';
import type { ExternalFile, FileSource } from '../../src/core/ports/files';

export function createBlobSource(blob: Blob): FileSource {
  let isClosed = false;
  return {
    size: blob.size,
    async readBytes(offset, length) {
      // A phone's file handle cannot be read after it is closed.
      if (isClosed) throw new AppError('file-unreadable', `read at offset ${offset} after close`);
      try {
        return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
      } catch (error) {
        throw toAppError(error, 'file-unreadable');
      }
    },
    close() {
      isClosed = true;
    },
  };
}

export function createBlobFile(blob: Blob, name: string, directoryNames: string[] = []): ExternalFile {
  return {
    name,
    directoryNames,
    temporaryUri: null,
    openSource: async () => createBlobSource(blob),
    async release() {},
  };
}
