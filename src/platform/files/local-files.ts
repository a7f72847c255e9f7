import { File, FileMode } from 'expo-file-system';

import { AppError } from '../../core/errors';
import type { ExternalFile, FileSource } from '../../core/ports/files';
import { translateReadErrors, translateWriteErrors } from './file-errors';

/** `new File(directory, name)` leaves "[" and "]" unescaped, which Android rejects as a URI. */
export function getChildUri(directoryUri: string, name: string): string {
  const separator = directoryUri.endsWith('/') ? '' : '/';
  return directoryUri + separator + encodeURIComponent(name);
}

export function assertFileExists(file: File): void {
  if (!file.exists) throw new AppError('file-missing', `no file at uri "${file.uri}"`);
}

export function openLocalSource(file: File): Promise<FileSource> {
  return translateReadErrors<FileSource>(() => {
    assertFileExists(file);
    const { size } = file;
    const handle = file.open(FileMode.ReadOnly);
    let isClosed = false;
    return {
      size,
      // The seek and the read are synchronous, so overlapping calls cannot interleave.
      readBytes: (offset, length) =>
        translateReadErrors(() => {
          // On iOS, seeking a closed handle raises a native exception that JavaScript cannot catch.
          if (isClosed) throw new AppError('file-unreadable', `source of uri "${file.uri}" is closed`);
          if (offset >= size) return new Uint8Array(0);
          handle.offset = offset;
          return handle.readBytes(Math.min(length, size - offset));
        }),
      close() {
        if (!isClosed) handle.close();
        isClosed = true;
      },
    };
  });
}

/** Replaces `target` and creates its parent directories. */
export function moveLocalFile(source: File, target: File): Promise<void> {
  return translateWriteErrors(async () => {
    assertFileExists(source);
    target.parentDirectory.create({ intermediates: true, idempotent: true });
    await source.move(target, { overwrite: true });
  });
}

export function deleteLocalFile(file: File): Promise<void> {
  return translateWriteErrors(() => {
    if (file.exists) file.delete();
  });
}

/** Wraps a `file://` URI that the app owns, and so may move or delete. */
export function createTemporaryFile(uri: string, name: string): ExternalFile {
  return {
    // iOS decomposes the Hangul syllables of a file name.
    name: name.normalize('NFC'),
    directoryNames: [],
    temporaryUri: uri,
    openSource: () => openLocalSource(new File(uri)),
    release: () => deleteLocalFile(new File(uri)),
  };
}
