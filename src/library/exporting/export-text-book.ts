import type { TaskOptions } from '../../core/async/checkpoint';
import { toSafeFileName } from '../../core/files/file-names';
import type { ExportDestination } from '../../core/ports/file-exchange';
import { writeWorkingText } from '../../core/text/editing/text-export';
import type { Book } from '../../store/schema/books';
import type { LibraryContext } from '../context';
import { loadEditedBook } from '../editing/load-edited-book';
import { withTextDocument } from '../reading/book-document';
import { exportFile } from './export-file';

/** Exports the working text of `book`. Resolves with the file's name, or with null if the user cancelled. */
export async function exportTextBook(
  context: LibraryContext,
  book: Book,
  destination: ExportDestination,
  options: TaskOptions,
): Promise<string | null> {
  const fileName = `${toSafeFileName(book.title)}.txt`;
  const isExported = await exportFile(context, { fileName, mimeType: 'text/plain', destination }, (sink) =>
    withTextDocument(context, book, async ({ source }) =>
      writeWorkingText(await loadEditedBook(context.database.orm, book, source), sink, options),
    ),
  );
  return isExported ? fileName : null;
}
