import { TextDecoder, TextEncoder } from '@exodus/bytes/encoding.js';

import { isAppError } from '../../core/errors';
import { readWholeFile, writeFileAtomically } from '../../core/files/file-operations';
import type { JsonCache } from '../../core/formats/epub/json-cache';
import type { FileStore } from '../../core/ports/files';
import { getBookDirectory } from '../storage-paths';

/** Increment this when the shape or the content of a cached value changes. */
const CACHE_VERSION = 1;

/** Keeps one JSON file for each key. `fileSize` separates the values of a book whose file was replaced. */
export function createEpubCache(store: FileStore, bookId: string, fileSize: number): JsonCache {
  const getPath = (key: string) =>
    `${getBookDirectory(bookId)}/epub-v${CACHE_VERSION}-${fileSize}/${key}.json`;
  return {
    async readValue(key) {
      try {
        return JSON.parse(new TextDecoder('utf-8').decode(await readWholeFile(store, getPath(key))));
      } catch (error) {
        // A power failure can truncate a file even after it was renamed. The caller rebuilds the value.
        if (isAppError(error, 'file-missing') || error instanceof SyntaxError) return null;
        throw error;
      }
    },

    async writeValue(key, value) {
      const bytes = new TextEncoder().encode(JSON.stringify(value));
      try {
        await writeFileAtomically(store, getPath(key), (sink) => sink.writeBytes(bytes));
      } catch (error) {
        // A book must stay readable on a full disk, and while the system clears the cache.
        if (!isAppError(error, 'storage-full') && !isAppError(error, 'file-missing')) throw error;
      }
    },
  };
}
