import { eq } from 'drizzle-orm';

import { AppError } from '../../core/errors';
import { createNaturalSortKey, createSearchKey } from '../../core/natural-order';
import type { Orm } from '../database';
import { books, type Book } from '../schema/books';

export type NewBook = Omit<typeof books.$inferInsert, 'titleSortKey' | 'titleSearchKey'>;
export type BookChanges = Partial<Omit<NewBook, 'id'>>;

export async function getBook(orm: Orm, bookId: string): Promise<Book> {
  const book = await orm.select().from(books).where(eq(books.id, bookId)).get();
  if (!book) throw new AppError('book-missing', `no book has bookId "${bookId}"`);
  return book;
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

function createTitleKeys(title: string) {
  return { titleSortKey: createNaturalSortKey(title), titleSearchKey: createSearchKey(title) };
}
