import { and, between, desc, eq, inArray, sql } from 'drizzle-orm';

import { AppError } from '../../core/errors';
import { createNaturalSortKey, createSearchKey } from '../../core/natural-order';
import { splitIntoBatches } from '../batches';
import type { Orm } from '../database';
import { books, type Book } from '../schema/books';

export type NewBook = Omit<typeof books.$inferInsert, 'titleSortKey' | 'titleSearchKey'>;
export type BookChanges = Partial<Omit<NewBook, 'id'>>;

export function findBook(orm: Orm, bookId: string): Promise<Book | undefined> {
  return orm.select().from(books).where(eq(books.id, bookId)).get();
}

export async function getBook(orm: Orm, bookId: string): Promise<Book> {
  const book = await findBook(orm, bookId);
  if (!book) throw new AppError('book-missing', `no book has bookId "${bookId}"`);
  return book;
}

export function listBooksByFingerprint(orm: Orm, fingerprint: string): Promise<Book[]> {
  return orm.select().from(books).where(eq(books.fingerprint, fingerprint)).all();
}

/** Lists the books whose opening key is a prefix of `openingKey`, the largest file first. */
export function listBooksByOpening(orm: Orm, openingKey: string, limit: number): Promise<Book[]> {
  const [firstCharacter = ''] = openingKey;
  return orm
    .select()
    .from(books)
    .where(
      and(
        // The range lets SQLite use the index.
        between(books.openingKey, firstCharacter, openingKey),
        sql`instr(${openingKey}, ${books.openingKey}) = 1`,
      ),
    )
    .orderBy(desc(books.fileSize))
    .limit(limit)
    .all();
}

export async function insertBook(orm: Orm, book: NewBook): Promise<void> {
  await orm.insert(books).values({ ...book, ...createTitleKeys(book.title) });
}

export async function updateBook(orm: Orm, bookId: string, changes: BookChanges): Promise<void> {
  const titleKeys = changes.title === undefined ? {} : createTitleKeys(changes.title);
  await orm
    .update(books)
    .set({ ...changes, ...titleKeys })
    .where(eq(books.id, bookId));
}

/** Foreign keys delete every record that belongs to the books. */
export async function deleteBookRecords(orm: Orm, bookIds: readonly string[]): Promise<void> {
  for (const batch of splitIntoBatches(bookIds)) await orm.delete(books).where(inArray(books.id, batch));
}

function createTitleKeys(title: string) {
  return { titleSortKey: createNaturalSortKey(title), titleSearchKey: createSearchKey(title) };
}
