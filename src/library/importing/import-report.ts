import type { BookFormat } from '../../core/book';
import type { AppError } from '../../core/errors';

/**
 * A file that led to a book:
 * - 'added': a new book.
 * - 'duplicate': the library already had the same file.
 * - 'repaired': the file of an existing book was missing, and this one replaced it.
 * - 'updated': the file continues an existing book, and replaced its file.
 */
export interface ImportedBook {
  status: 'added' | 'duplicate' | 'repaired' | 'updated';
  fileName: string;
  book: { id: string; title: string; format: BookFormat };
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
}
