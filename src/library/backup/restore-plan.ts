import type { Checkpoint } from '../../core/async/checkpoint';
import type { BackupReader } from '../../core/formats/backup/backup-reader';
import type { BackupRecord } from '../../core/formats/backup/backup-schema';
import { matchBooks } from '../../core/formats/backup/merge-rules';
import { createId } from '../../core/ids';
import type { FileStore } from '../../core/ports/files';
import { listAllBooks } from '../../store/queries/backup';
import { findFontFileByFingerprint } from '../../store/queries/font-files';
import type { Book } from '../../store/schema/books';
import { createBookFilePath } from '../collection/book-paths';
import type { LibraryContext } from '../context';
import { getFontPath } from '../fonts/font-service';
import { getBookDirectory } from '../storage-paths';

export interface BookPlan {
  record: BackupRecord<'books'>;
  /** The id in this library. A new book gets a new id, because ids become directory names. */
  bookId: string;
  isNew: boolean;
  /** Whether the local book has been updated to another file since the backup. */
  hasDifferentFile: boolean;
  /** Whether neither this device nor the backup has the book's file. */
  isFileMissing: boolean;
  /** Where to copy the backup's file and cover. Null if they are absent or not needed. */
  filePath: string | null;
  coverPath: string | null;
}

interface FontPlan {
  record: BackupRecord<'fonts'>;
  fontId: string;
  path: string;
  isNew: boolean;
  needsFile: boolean;
}

export interface RestorePlan {
  books: BookPlan[];
  fonts: FontPlan[];
}

/** Decides which local book and font each record of the backup becomes. Changes nothing. */
export async function planRestore(
  context: LibraryContext,
  reader: BackupReader,
  checkpoint: Checkpoint,
): Promise<RestorePlan> {
  const plan: RestorePlan = { books: [], fonts: [] };
  const bookRecords = await reader.readAllRecords('books', checkpoint);
  const matches = matchBooks(bookRecords, await listAllBooks(context.database.orm));
  for (const record of bookRecords) {
    plan.books.push(await planBook(context.platform.documents, record, matches.get(record.id)));
    await checkpoint();
  }
  for (const record of await reader.readAllRecords('fonts', checkpoint)) {
    plan.fonts.push(await planFont(context, record));
  }
  return plan;
}

async function planBook(
  documents: FileStore,
  record: BackupRecord<'books'>,
  localBook: Book | undefined,
): Promise<BookPlan> {
  const bookId = localBook?.id ?? createId();
  const hasLocalFile = localBook !== undefined && (await documents.hasFile(localBook.filePath));
  const hasDifferentFile = localBook !== undefined && localBook.fingerprint !== record.fingerprint;
  const copiesFile = record.hasFile && !hasLocalFile && !hasDifferentFile;
  return {
    record,
    bookId,
    isNew: localBook === undefined,
    hasDifferentFile,
    isFileMissing: !hasLocalFile && !copiesFile,
    filePath: copiesFile ? createBookFilePath(bookId) : null,
    // A unique name, so that cleaning up after a failure cannot delete the local cover.
    coverPath: copiesFile && record.hasCover ? `${getBookDirectory(bookId)}/cover-${createId()}.jpg` : null,
  };
}

async function planFont(
  { platform, database }: LibraryContext,
  record: BackupRecord<'fonts'>,
): Promise<FontPlan> {
  const localFont = await findFontFileByFingerprint(database.orm, record.fingerprint);
  const fontId = localFont?.id ?? createId();
  const path = localFont?.path ?? getFontPath(fontId, record.extension);
  return { record, fontId, path, isNew: !localFont, needsFile: !(await platform.documents.hasFile(path)) };
}
