// Every path is built from ids that the app creates, never from a name in a file or from the user.

export const BOOKS_DIRECTORY = 'books';
export const FONTS_DIRECTORY = 'fonts';
/** In the cache store. Holds files that one task needs while it runs, and is emptied at launch. */
export const TEMPORARY_DIRECTORY = 'temporary';

/** Holds all of a book's files. The document store and the cache store each have one. */
export function getBookDirectory(bookId: string): string {
  return `${BOOKS_DIRECTORY}/${bookId}`;
}
