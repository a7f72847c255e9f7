import { createCheckpoint, type Checkpoint } from '../../core/async/checkpoint';
import { PARTIAL_FILE_SUFFIX } from '../../core/files/file-operations';
import type { FileStore } from '../../core/ports/files';
import { findBook } from '../../store/queries/books';
import { listFileOwners } from '../../store/queries/file-owners';
import type { LibraryContext } from '../context';
import { BOOKS_DIRECTORY, FONTS_DIRECTORY, getBookDirectory, TEMPORARY_DIRECTORY } from '../storage-paths';
import { BOOK_FILE_PREFIX, STAGING_DIRECTORY } from './book-paths';

/** One sweep looks inside this many book directories. A larger library is covered over several launches. */
const MAX_INSPECTED_BOOK_COUNT = 64;

/** Deletes the files that an interrupted task of an earlier launch left behind. */
export async function sweepStrayFiles(context: LibraryContext): Promise<void> {
  const { documents, cache, clock } = context.platform;
  const checkpoint = createCheckpoint(clock);
  const { bookIds, fontPaths } = await listFileOwners(context.database.orm);
  const referencedRoots = new Set([...bookIds.map(getBookDirectory), ...fontPaths]);

  async function sweepDirectory(store: FileStore, directory: string): Promise<void> {
    for (const { name } of await store.listDirectory(directory)) {
      const root = `${directory}/${name}`;
      if (referencedRoots.has(root)) continue;
      await checkpoint();
      if (!context.writtenRoots.has(root)) await store.deletePath(root);
    }
  }

  await sweepDirectory(cache, TEMPORARY_DIRECTORY);
  await sweepDirectory(cache, BOOKS_DIRECTORY);
  await sweepDirectory(documents, STAGING_DIRECTORY);
  await sweepDirectory(documents, FONTS_DIRECTORY);
  await sweepDirectory(documents, BOOKS_DIRECTORY);

  const firstIndex = clock.now() % Math.max(bookIds.length, 1);
  const rotatedIds = [...bookIds.slice(firstIndex), ...bookIds.slice(0, firstIndex)];
  for (const bookId of rotatedIds.slice(0, MAX_INSPECTED_BOOK_COUNT)) {
    await sweepBookDirectory(context, bookId, checkpoint);
  }
}

/** Deletes partial files, and book files that the book's record does not point to. */
async function sweepBookDirectory(
  context: LibraryContext,
  bookId: string,
  checkpoint: Checkpoint,
): Promise<void> {
  const { documents } = context.platform;
  const directory = getBookDirectory(bookId);
  await checkpoint();
  const entries = await documents.listDirectory(directory);
  const book = await findBook(context.database.orm, bookId);
  for (const { name } of entries) {
    const path = `${directory}/${name}`;
    const isSuperseded = name.startsWith(BOOK_FILE_PREFIX) && path !== book?.filePath;
    const isStray = isSuperseded || name.endsWith(PARTIAL_FILE_SUFFIX);
    if (isStray && !context.writtenRoots.has(directory)) await documents.deletePath(path);
  }
}
