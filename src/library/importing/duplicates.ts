import type { TaskOptions } from '../../core/async/checkpoint';
import { withFileSource } from '../../core/files/byte-sources';
import { countCommonBytes } from '../../core/importing/comparison';
import type { ByteSource } from '../../core/ports/files';
import { listBooksByFingerprint, updateBook } from '../../store/queries/books';
import { deleteDerivedRecords } from '../../store/queries/file-replacement';
import type { Book } from '../../store/schema/books';
import type { LibraryContext } from '../context';
import type { BookAnalyzer } from './content-detection';
import type { ImportContext } from './import-context';
import type { ItemContent } from './import-item';
import { replaceBookFile } from './replace-book-file';

interface SameBook {
  book: Book;
  isFileMissing: boolean;
}

/** Finds the book whose file equals `source`. If that file is missing, the fingerprint alone decides. */
export async function findSameBook(
  { database, platform }: LibraryContext,
  source: ByteSource,
  fingerprint: string,
  options: TaskOptions,
): Promise<SameBook | null> {
  let bookWithoutFile: Book | null = null;
  for (const book of await listBooksByFingerprint(database.orm, fingerprint)) {
    if (!(await platform.documents.hasFile(book.filePath))) {
      bookWithoutFile ??= book;
      continue;
    }
    const commonBytes = await withFileSource(platform.documents.openSource(book.filePath), (bookFile) =>
      countCommonBytes(bookFile, source, options),
    );
    if (commonBytes === source.size) return { book, isFileMissing: false };
  }
  return bookWithoutFile && { book: bookWithoutFile, isFileMissing: true };
}

/** Gives `book` its missing file back, with the cover and the records that derive from the file. */
export async function repairBook(
  context: ImportContext,
  book: Book,
  content: ItemContent,
  analyzeBook: BookAnalyzer,
  options: TaskOptions,
): Promise<void> {
  const { fields, insertRecords } = await analyzeBook({ checkpoint: options.checkpoint, bookId: book.id });
  await replaceBookFile(context, book, content, options, (filePath) =>
    context.database.runTransaction(async (orm) => {
      await updateBook(orm, book.id, { filePath, coverPath: fields.coverPath });
      await deleteDerivedRecords(orm, book.id);
      await insertRecords?.(orm);
    }),
  );
}
