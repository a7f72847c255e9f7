import type { TaskOptions } from '../../core/async/checkpoint';
import type { TextEncoding } from '../../core/book';
import { withFileSource } from '../../core/files/byte-sources';
import { createTxtSource } from '../../core/formats/txt/txt-source';
import { countCommonBytes } from '../../core/importing/comparison';
import { alignSerial, type SerialAlignment } from '../../core/importing/serial-alignment';
import type { ByteSource } from '../../core/ports/files';
import { listBooksByOpening, type NewBook } from '../../store/queries/books';
import type { Book } from '../../store/schema/books';
import type { LibraryContext } from '../context';

/** Bounds the work when many books start with the same notice. */
const MAX_CANDIDATE_COUNT = 16;

/** A book of the library, and how its text lies in a file that continues it. */
export interface Continuation {
  book: Book;
  /** The encoding of the new file. */
  encoding: TextEncoding;
  /** The sections before this one are the same in both files. */
  firstChangedSectionIndex: number;
  alignment: SerialAlignment;
}

/** Finds the longest book that `file`, which would otherwise become `newBook`, continues. */
export async function findContinuedBook(
  { database, platform }: LibraryContext,
  newBook: NewBook,
  file: ByteSource,
  options: TaskOptions & { siblingBookIds: ReadonlySet<string> },
): Promise<Continuation | null> {
  const { openingKey, encoding } = newBook;
  if (!openingKey || !encoding) return null;
  for (const book of await listBooksByOpening(database.orm, openingKey, MAX_CANDIDATE_COUNT)) {
    if (options.siblingBookIds.has(book.id) || !(await platform.documents.hasFile(book.filePath))) continue;
    const continuation = await withFileSource(platform.documents.openSource(book.filePath), (bookFile) =>
      alignFiles(book, bookFile, file, encoding, options),
    );
    if (continuation) return continuation;
  }
  return null;
}

async function alignFiles(
  book: Book,
  bookFile: ByteSource,
  file: ByteSource,
  detectedEncoding: TextEncoding,
  options: TaskOptions,
): Promise<Continuation | null> {
  const bookEncoding = book.encoding ?? detectedEncoding;
  const previous = createTxtSource(bookFile, bookEncoding);
  // Equal bytes need no decoding. One equal section is still compared, as the measure for a changed ending.
  const commonBytes = await countCommonBytes(bookFile, file, options);
  const equalSectionCount = Math.max((await previous.findSectionAtOffset(commonBytes)) - 1, 0);

  // The book's encoding is the right one if the user had to correct the detected one.
  for (const encoding of new Set([detectedEncoding, bookEncoding])) {
    const firstChangedSectionIndex = encoding === bookEncoding ? equalSectionCount : 0;
    const next = createTxtSource(file, encoding);
    const alignment = await alignSerial(previous, next, firstChangedSectionIndex, options);
    if (alignment) return { book, encoding, firstChangedSectionIndex, alignment };
  }
  return null;
}
