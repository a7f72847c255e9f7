import { createCheckpoint } from '../../core/async/checkpoint';
import type { PlatformPorts } from '../../core/ports/platform';
import { BOOKS_DIRECTORY, getBookDirectory } from '../storage-paths';

/** The most recent files may not have been decoded yet, so they are kept whatever their size. */
const MIN_FILE_COUNT = 12;
/** Bounds the duration of the directory scan in the next launch. */
const MAX_FILE_COUNT = 300;

export function getImageDirectory(bookId: string): string {
  return `${getBookDirectory(bookId)}/images`;
}

/** Tracks the size and order of use of the cached images of all books. */
export class ImageCacheIndex {
  /** Ordered from the least to the most recently used. */
  private sizesByPath = new Map<string, number>();

  /** Marks `path` as the most recently used. Without `size`, its known size stays. */
  recordUse(path: string, size = this.sizesByPath.get(path) ?? 0): void {
    this.sizesByPath.delete(path);
    this.sizesByPath.set(path, size);
  }

  /** Adds the files of earlier launches, as less recently used than any of this launch. */
  async addStoredFiles({ cache, clock }: PlatformPorts): Promise<void> {
    const checkpoint = createCheckpoint(clock);
    const storedSizes = new Map<string, number>();
    for (const { name: bookId } of await cache.listDirectory(BOOKS_DIRECTORY)) {
      const directory = getImageDirectory(bookId);
      for (const { name, size } of await cache.listDirectory(directory)) {
        storedSizes.set(`${directory}/${name}`, size);
      }
      await checkpoint();
    }
    const usedSizes = this.sizesByPath;
    this.sizesByPath = storedSizes;
    for (const [path, size] of usedSizes) this.recordUse(path, storedSizes.get(path) ?? size);
  }

  /** Removes the least recently used paths until the rest fit in `maxBytes`, and returns them. */
  removeExcessPaths(maxBytes: number): string[] {
    let totalBytes = [...this.sizesByPath.values()].reduce((sum, size) => sum + size, 0);
    const removedPaths = [];
    for (const [path, size] of this.sizesByPath) {
      const fileCount = this.sizesByPath.size;
      if (fileCount <= MIN_FILE_COUNT || (totalBytes <= maxBytes && fileCount <= MAX_FILE_COUNT)) break;
      this.sizesByPath.delete(path);
      totalBytes -= size;
      removedPaths.push(path);
    }
    return removedPaths;
  }
}
