import { createTxtSource } from '../../core/formats/txt/txt-source';
import type { ByteSource } from '../../core/ports/files';
import type { TextSource } from '../../core/text/text-source';
import type { Book } from '../../store/schema/books';
import type { LibraryContext } from '../context';
import { openEpubSource } from '../formats/epub-book';

/** Returns the sections of a text book. `file` is the book's file, and must stay open while they are read. */
export async function openTextSource(
  context: LibraryContext,
  book: Book,
  file: ByteSource,
): Promise<TextSource> {
  if (book.format === 'epub') return openEpubSource(context.platform, book.id, file);
  return createTxtSource(file, book.encoding ?? 'utf-8');
}
