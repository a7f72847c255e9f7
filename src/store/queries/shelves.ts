import { eq, inArray, notExists } from 'drizzle-orm';

import { createId } from '../../core/ids';
import { sortNaturally } from '../../core/natural-order';
import { splitIntoBatches } from '../batches';
import type { Orm } from '../database';
import { books, shelves, type Shelf } from '../schema/books';

export async function listShelves(orm: Orm): Promise<Shelf[]> {
  return sortNaturally(await orm.select().from(shelves), (shelf) => shelf.name);
}

/** Returns the id of the shelf called `name`. */
export async function findOrInsertShelf(orm: Orm, name: string, createdAt: number): Promise<string> {
  const shelf = await findShelf(orm, name);
  if (shelf) return shelf.id;
  const id = createId();
  await orm.insert(shelves).values({ id, name, createdAt });
  return id;
}

export async function setShelfOfBooks(
  orm: Orm,
  bookIds: readonly string[],
  shelfId: string | null,
): Promise<void> {
  for (const batch of splitIntoBatches(bookIds)) {
    await orm.update(books).set({ shelfId }).where(inArray(books.id, batch));
  }
}

export async function deleteEmptyShelves(orm: Orm): Promise<void> {
  const shelvedBooks = orm.select({ id: books.id }).from(books).where(eq(books.shelfId, shelves.id));
  await orm.delete(shelves).where(notExists(shelvedBooks));
}

export async function deleteShelf(orm: Orm, shelfId: string): Promise<void> {
  await orm.delete(shelves).where(eq(shelves.id, shelfId));
}

/** Names are unique, so another shelf called `name` hands its books over and is deleted. */
export async function setShelfName(orm: Orm, shelfId: string, name: string): Promise<void> {
  const otherShelf = await findShelf(orm, name);
  if (otherShelf && otherShelf.id !== shelfId) {
    await orm.update(books).set({ shelfId }).where(eq(books.shelfId, otherShelf.id));
    await deleteShelf(orm, otherShelf.id);
  }
  await orm.update(shelves).set({ name }).where(eq(shelves.id, shelfId));
}

function findShelf(orm: Orm, name: string): Promise<Shelf | undefined> {
  return orm.select().from(shelves).where(eq(shelves.name, name)).get();
}
