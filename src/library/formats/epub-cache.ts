import { TextDecoder, TextEncoder } from '@exodus/bytes/encoding.js';

import { isAppError } from '../../core/errors';
import { readWholeFile, writeFileAtomically } from '../../core/files/file-operations';
import type { DerivedCache } from '../../core/formats/epub/derived-cache';
import type { FileStore } from '../../core/ports/files';
import { getBookDirectory } from '../storage-paths';

/** Increment this when the shape or the content of a cached value changes. */
const CACHE_VERSION = 1;

/** Keeps one file for each key. `fileSize` separates the entries of a book whose file was replaced. */
export function createEpubCache(store: FileStore, bookId: string, fileSize: number): DerivedCache {
  const directory = `${getBookDirectory(bookId)}/epub-v${CACHE_VERSION}-${fileSize}`;

  async function readBytes(key: string): Promise<Uint8Array | null> {
    try {
      return await readWholeFile(store, `${directory}/${key}`);
    } catch (error) {
      if (isAppError(error, 'file-missing')) return null;
      throw error;
    }
  }

  async function writeBytes(key: string, bytes: Uint8Array): Promise<void> {
    try {
      await writeFileAtomically(store, `${directory}/${key}`, (sink) => sink.writeBytes(bytes));
    } catch (error) {
      // A book must stay readable on a full disk, and while the system clears the cache.
      if (!isAppError(error, 'storage-full') && !isAppError(error, 'file-missing')) throw error;
    }
  }

  return {
    readBytes,
    writeBytes,
    async readValue(key) {
      const bytes = await readBytes(`${key}.json`);
      try {
        return bytes && JSON.parse(new TextDecoder('utf-8').decode(bytes));
      } catch (error) {
        // A power failure can truncate a file even after it was renamed. The caller rebuilds the value.
        if (error instanceof SyntaxError) return null;
        throw error;
      }
    },
    writeValue: (key, value) => writeBytes(`${key}.json`, new TextEncoder().encode(JSON.stringify(value))),
  };
}
