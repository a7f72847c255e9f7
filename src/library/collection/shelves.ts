import { normalizeTitle } from '../../core/importing/titles';
import {
  deleteEmptyShelves,
  deleteShelf,
  findOrInsertShelf,
  setShelfName,
  setShelfOfBooks,
} from '../../store/queries/shelves';
import type { LibraryContext } from '../context';

/** Moves books to the shelf `shelfName`, or off their shelves for null. A shelf exists while it has books. */
export async function shelveBooks(
  { database, events, platform }: LibraryContext,
  bookIds: readonly string[],
  shelfName: string | null,
): Promise<void> {
  await database.runTransaction(async (orm) => {
    const shelfId =
      shelfName === null
        ? null
        : await findOrInsertShelf(orm, normalizeTitle(shelfName), platform.clock.now());
    await setShelfOfBooks(orm, bookIds, shelfId);
    await deleteEmptyShelves(orm);
  });
  events.booksChanged.emit();
}

/** Renames a shelf. Another shelf of that name is merged into it. */
export async function renameShelf(
  { database, events }: LibraryContext,
  shelfId: string,
  name: string,
): Promise<void> {
  await database.runTransaction((orm) => setShelfName(orm, shelfId, normalizeTitle(name)));
  events.booksChanged.emit();
}

/** Removes a shelf. Its books stay in the library. */
export async function removeShelf({ database, events }: LibraryContext, shelfId: string): Promise<void> {
  await deleteShelf(database.orm, shelfId);
  events.booksChanged.emit();
}
