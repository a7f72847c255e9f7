import type { AppError } from '../../core/errors';
import type { Book } from '../../store/schema/books';

/**
 * A file that led to a book:
 * - 'added': a new book.
 * - 'duplicate': the library already had the same file.
 * - 'repaired': the file of an existing book was missing, and this one replaced it.
 * - 'updated': the file continues an existing book, and replaced its file.
 * - 'declined': the file continues an existing book, and the user chose not to import it.
 */
export interface ImportedBook {
  status: 'added' | 'duplicate' | 'repaired' | 'updated' | 'declined';
  fileName: string;
  book: Pick<Book, 'id' | 'title' | 'format'>;
}

export interface RefusedFile {
  status: 'refused';
  fileName: string;
  error: AppError;
}

export type ImportOutcome = ImportedBook | RefusedFile;

export interface ImportReport {
  /** One outcome for each book or refused file, in natural order. */
  outcomes: ImportOutcome[];
  /** The covers, notes and metadata files of bundles. */
  extraFileNames: string[];
  /** Why the import ended early. The books before that point stay in the library. */
  stopReason: 'cancelled' | 'storage-full' | null;
  /** The files without an outcome, because the import ended early. */
  remainingFileCount: number;
}
