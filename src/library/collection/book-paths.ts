import { createId } from '../../core/ids';
import { getBookDirectory } from '../storage-paths';

/** In the document store. Holds an unpacked or packed file until the import knows which book it is. */
export const STAGING_DIRECTORY = 'staging';

export const BOOK_FILE_PREFIX = 'source';

/** Returns an unused path for a book's file, so that a replacement never overwrites the current file. */
export function createBookFilePath(bookId: string): string {
  return `${getBookDirectory(bookId)}/${BOOK_FILE_PREFIX}-${createId()}`;
}
