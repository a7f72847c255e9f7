import type { TaskOptions } from '../../core/async/checkpoint';
import { createTxtSource } from '../../core/formats/txt/txt-source';
import { createId } from '../../core/ids';
import { readOpening } from '../../core/importing/opening';
import { normalizeTitle } from '../../core/importing/titles';
import { insertBook, type NewBook } from '../../store/queries/books';
import { findOrInsertShelf } from '../../store/queries/shelves';
import { createBookFilePath } from '../collection/book-paths';
import { discardBookFiles } from '../collection/delete-books';
import { shelveBooks } from '../collection/shelves';
import type { BookAnalysis } from '../formats/book-analysis';
import type { BookAnalyzer } from './content-detection';
import { findSameBook, repairBook } from './duplicates';
import { computeFingerprint } from './fingerprint';
import type { ImportContext } from './import-context';
import type { ItemContent } from './import-item';
import type { ImportListener } from './import-listener';
import type { ImportedBook } from './import-report';
import { findContinuedBook } from './serial-detection';
import { countLostEdits, updateSerial } from './serial-update';

interface AddBookOptions extends TaskOptions, Pick<ImportListener, 'confirmUpdate'> {
  shelfName: string | null;
  addedAt: number;
  /** The books of the same import. Files that were picked together are never offered as updates of each other. */
  siblingBookIds: ReadonlySet<string>;
}

type AddedBook = Omit<ImportedBook, 'fileName'>;

/** Adds `content` to the library, unless a book already has it. */
export async function addBook(
  context: ImportContext,
  content: ItemContent,
  analyzeBook: BookAnalyzer,
  options: AddBookOptions,
): Promise<AddedBook> {
  const fingerprint = await computeFingerprint(content.source);
  const sameBook = await findSameBook(context, content.source, fingerprint, options);
  if (sameBook) {
    const { book, isFileMissing } = sameBook;
    if (options.shelfName !== null && book.shelfId === null)
      await shelveBooks(context, [book.id], options.shelfName);
    if (isFileMissing) await repairBook(context, book, content, analyzeBook, options);
    return { status: isFileMissing ? 'repaired' : 'duplicate', book };
  }

  const bookId = createId();
  try {
    const analysis = await analyzeBook({
      bookId,
      checkpoint: options.checkpoint,
      onProgress: options.onProgress,
    });
    const book: NewBook = {
      ...analysis.fields,
      id: bookId,
      title: normalizeTitle(analysis.title ?? '') || content.title,
      filePath: createBookFilePath(bookId),
      fileSize: content.source.size,
      fingerprint,
      openingKey: await readOpeningKey(content, analysis),
      addedAt: options.addedAt,
    };
    return await addOrUpdateBook(context, content, book, analysis, options);
  } catch (error) {
    await discardBookFiles(context, bookId);
    throw error;
  }
}

async function addOrUpdateBook(
  context: ImportContext,
  content: ItemContent,
  book: NewBook,
  analysis: BookAnalysis,
  options: AddBookOptions,
): Promise<AddedBook> {
  const continuation = await findContinuedBook(context, book, content.source, options);
  if (continuation) {
    const choice = await options.confirmUpdate({
      fileName: content.fileName,
      bookTitle: continuation.book.title,
      lostEditCount: await countLostEdits(context, continuation),
    });
    if (choice === 'skip') return { status: 'declined', book: continuation.book };
    if (choice === 'update') {
      return { status: 'updated', book: await updateSerial(context, continuation, book, content, options) };
    }
  }

  // Files come first and the records last, so that an interruption leaves nothing but files without a record.
  await content.storeAt(book.filePath, options);
  await options.checkpoint();
  await context.database.runTransaction(async (orm) => {
    const { shelfName, addedAt } = options;
    const shelfId = shelfName === null ? null : await findOrInsertShelf(orm, shelfName, addedAt);
    await insertBook(orm, { ...book, shelfId });
    await analysis.insertRecords?.(orm);
  });
  return { status: 'added', book };
}

async function readOpeningKey({ source }: ItemContent, { fields }: BookAnalysis): Promise<string | null> {
  if (fields.format !== 'txt' || !fields.encoding) return null;
  const { text } = await createTxtSource(source, fields.encoding).loadSection(0);
  return readOpening(text).key || null;
}
