import { toAppError } from '../../src/core/errors';
import type { ExternalFile, FileSource } from '../../src/core/ports/files';

export function createBlobSource(blob: Blob): FileSource {
  return {
    size: blob.size,
    async readBytes(offset, length) {
      try {
        return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
      } catch (error) {
        throw toAppError(error, 'file-unreadable');
      }
    },
    close() {},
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
