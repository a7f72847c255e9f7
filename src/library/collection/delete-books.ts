import { createCheckpoint } from '../../core/async/checkpoint';
import { deleteBookRecords } from '../../store/queries/books';
import { deleteEmptyShelves } from '../../store/queries/shelves';
import type { LibraryContext } from '../context';
import { getBookDirectory } from '../storage-paths';
import { discardPath } from './discard-path';

/** Deletes the records before the files, so that an interruption never leaves a book without its file. */
export async function deleteBooks(context: LibraryContext, bookIds: readonly string[]): Promise<void> {
  const { database, events, platform, preferences } = context;
  for (const bookId of bookIds) events.bookClosing.emit({ bookId });
  await database.runTransaction(async (orm) => {
    await deleteBookRecords(orm, bookIds);
    await deleteEmptyShelves(orm);
  });
  events.booksChanged.emit();

  const checkpoint = createCheckpoint(platform.clock);
  for (const bookId of bookIds) {
    if (bookId in preferences.store.getState().readerByBookId) preferences.setBookReaderPrefs(bookId, null);
    await discardBookFiles(context, bookId);
    await checkpoint();
  }
}

export async function discardBookFiles({ platform }: LibraryContext, bookId: string): Promise<void> {
  await discardPath(platform.documents, getBookDirectory(bookId));
  await discardPath(platform.cache, getBookDirectory(bookId));
}
