import { AppError } from '../../errors';
import { parseComicLocator, parseTextLocator } from '../../locator';
import type { BackupReader } from './backup-reader';
import { BOOK_RECORD_KINDS, type BackupRecord, type BookRecordKind } from './backup-schema';
import { startPhase, type AdvanceProgress, type BackupTask } from './backup-task';
import { getBookEntryName, getCoverEntryName, getFontEntryName } from './entry-names';

/** For progress: validating one batch of records takes about as long as the CRC of this many bytes. */
const BATCH_WEIGHT_BYTES = 512 * 1024;

/**
 * Validates every record of a backup and the CRC of every file. A restore passes the files that it is about
 * to copy as `skippedEntryNames`, because copying checks them.
 */
export async function verifyBackup(
  reader: BackupReader,
  task: BackupTask,
  skippedEntryNames: ReadonlySet<string> = new Set(),
): Promise<void> {
  const books = await reader.readAllRecords('books', task.checkpoint);
  const fonts = await reader.readAllRecords('fonts', task.checkpoint);
  for (const book of books) {
    verifyBook(reader, book);
    await task.checkpoint();
  }

  const entryNames = [
    ...books.filter((book) => book.hasFile).map(getBookEntryName),
    ...books.filter((book) => book.hasCover).map(getCoverEntryName),
    ...fonts.map(getFontEntryName),
  ].filter((entryName) => !skippedEntryNames.has(entryName));
  const totalBytes =
    reader.getTotalSize(entryNames) + reader.getBatchCount(BOOK_RECORD_KINDS) * BATCH_WEIGHT_BYTES;
  const advanceProgress = startPhase(task, 'verification', totalBytes);

  for (const kind of BOOK_RECORD_KINDS) await verifyBookRecords(reader, kind, books, advanceProgress);
  for (const entryName of entryNames) {
    for await (const chunk of reader.readFileChunks(entryName)) await advanceProgress(chunk.length);
  }
}

/** Each record must belong to one of `books`, and the indexes of a book's records must count up from 0. */
async function verifyBookRecords(
  reader: BackupReader,
  kind: BookRecordKind,
  books: readonly BackupRecord<'books'>[],
  advanceProgress: AdvanceProgress,
): Promise<void> {
  const nextIndexByBookId = new Map(books.map((book) => [book.id, 0]));
  for await (const batch of reader.readRecordBatches(kind)) {
    for (const record of batch) {
      const expectedIndex = nextIndexByBookId.get(record.bookId);
      if (expectedIndex === undefined)
        throw new AppError('backup-damaged', `no book has id "${record.bookId}"`);
      if ('index' in record && record.index !== expectedIndex) {
        throw new AppError('backup-damaged', `index ${record.index} in "${kind}", expected ${expectedIndex}`);
      }
      nextIndexByBookId.set(record.bookId, expectedIndex + 1);
    }
    await advanceProgress(BATCH_WEIGHT_BYTES);
  }
}

function verifyBook(reader: BackupReader, book: BackupRecord<'books'>): void {
  const parseLocator = book.format === 'comic' ? parseComicLocator : parseTextLocator;
  parseLocator(book.position.locator);
  if (book.hasFile && reader.getTotalSize([getBookEntryName(book)]) !== book.fileSize) {
    throw new AppError('backup-damaged', `file of book "${book.id}" does not have fileSize ${book.fileSize}`);
  }
}
