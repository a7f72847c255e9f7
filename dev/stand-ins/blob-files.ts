import { AppError, toAppError } from '../../src/core/errors';
import { createId } from '../../src/core/ids';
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

export function createBlobFile(blob: Blob, name: string): ExternalFile {
  return {
    name,
    directoryNames: [],
    temporaryUri: null,
    openSource: async () => createBlobSource(blob),
    async release() {},
  };
}

/** The files that the user has picked or dropped, by URI. They stand in for the temporary copies of a picker. */
export class TemporaryFiles {
  private readonly filesByUri = new Map<string, File>();

  addFile(file: File): ExternalFile {
    const temporaryUri = `temporary:${createId()}`;
    this.filesByUri.set(temporaryUri, file);
    return {
      ...createBlobFile(file, file.name),
      directoryNames: file.webkitRelativePath.split('/').slice(0, -1),
      temporaryUri,
      release: async () => void this.filesByUri.delete(temporaryUri),
    };
  }

  getFile(temporaryUri: string): File {
    const file = this.filesByUri.get(temporaryUri);
    if (!file) throw new AppError('file-missing', `no file at temporaryUri "${temporaryUri}"`);
    return file;
  }
}
