import { withFileSource } from '../../core/files/byte-sources';
import type { BackupRecord } from '../../core/formats/backup/backup-schema';
import { startPhase, type BackupTask } from '../../core/formats/backup/backup-task';
import { BackupWriter } from '../../core/formats/backup/backup-writer';
import { getBookEntryName, getCoverEntryName, getFontEntryName } from '../../core/formats/backup/entry-names';
import type { ByteSink, FileStore } from '../../core/ports/files';
import type { ReaderPrefs } from '../../core/preferences';
import type { Orm } from '../../store/database';
import { countRows, readRowBatches, type TableName, type TableRow } from '../../store/queries/backup';
import { listFontFiles } from '../../store/queries/font-files';
import { listShelves } from '../../store/queries/shelves';
import type { Book } from '../../store/schema/books';
import type { LibraryContext } from '../context';

const LIBRARY_TABLES = ['books', 'bookmarks', 'edits'] as const;
/** These describe the files of comics, so they are saved only with the books. */
const COMIC_FILE_TABLES = ['pages', 'episodes'] as const;

/** The files to copy into the backup after its records. */
class PendingFiles {
  readonly pathsByEntryName = new Map<string, string>();
  /** Counts the files whose size is known, which are all the large ones. */
  knownBytes = 0;

  constructor(private readonly documents: FileStore) {}

  /** Resolves with false if there is no file at `path`. One lost file must not prevent a backup. */
  async addFile(entryName: string, path: string | null, size = 0): Promise<boolean> {
    if (path === null || !(await this.documents.hasFile(path))) return false;
    this.pathsByEntryName.set(entryName, path);
    this.knownBytes += size;
    return true;
  }
}

interface RecordSources {
  orm: Orm;
  files: PendingFiles;
  readerByBookId: Record<string, ReaderPrefs>;
  includesBooks: boolean;
}

export async function writeBackup(
  { platform, database, preferences }: LibraryContext,
  sink: ByteSink,
  includesBooks: boolean,
  task: BackupTask,
): Promise<void> {
  const writer = new BackupWriter(sink);
  const files = new PendingFiles(platform.documents);
  const { app, reader, tts, readerByBookId } = preferences.store.getState();

  // The transaction makes the records one snapshot, also while an import runs.
  await database.runTransaction((orm) =>
    writeRecords(writer, { orm, files, readerByBookId, includesBooks }, task),
  );

  const advanceProgress = startPhase(task, 'files', files.knownBytes);
  for (const [entryName, path] of files.pathsByEntryName) {
    await withFileSource(platform.documents.openSource(path), (source) =>
      writer.addFile(entryName, source, advanceProgress),
    );
  }
  await writer.finishBackup(platform.clock.now(), { app, display: reader, speech: tts });
}

async function writeRecords(writer: BackupWriter, sources: RecordSources, task: BackupTask): Promise<void> {
  const { orm, includesBooks } = sources;
  const tableNames = includesBooks ? [...LIBRARY_TABLES, ...COMIC_FILE_TABLES] : LIBRARY_TABLES;
  const advanceProgress = startPhase(task, 'records', await countRows(orm, tableNames));

  async function writeTable<Name extends TableName>(
    name: Name,
    createRecord: (row: TableRow<Name>) => BackupRecord<Name> | Promise<BackupRecord<Name>>,
  ): Promise<void> {
    for await (const rows of readRowBatches(orm, name)) {
      await writer.addRecords(name, await Promise.all(rows.map(createRecord)));
      await advanceProgress(rows.length);
    }
  }

  await writer.addRecords('fonts', await createFontRecords(sources));
  const shelfNamesById = new Map((await listShelves(orm)).map((shelf) => [shelf.id, shelf.name]));
  await writeTable('books', (book) => createBookRecord(book, shelfNamesById, sources));
  await writeTable('bookmarks', (bookmark) => bookmark);
  await writeTable('edits', (edit) => edit);
  if (!includesBooks) return;
  await writeTable('pages', (page) => page);
  await writeTable('episodes', (episode) => ({ ...episode, pageIndex: episode.startOffset }));
}

async function createFontRecords({ orm, files }: RecordSources): Promise<BackupRecord<'fonts'>[]> {
  const records: BackupRecord<'fonts'>[] = [];
  for (const font of await listFontFiles(orm)) {
    const record: BackupRecord<'fonts'> = { ...font, extension: font.path.endsWith('.otf') ? 'otf' : 'ttf' };
    if (await files.addFile(getFontEntryName(record), font.path)) records.push(record);
  }
  return records;
}

async function createBookRecord(
  book: Book,
  shelfNamesById: ReadonlyMap<string | null, string>,
  { files, readerByBookId, includesBooks }: RecordSources,
): Promise<BackupRecord<'books'>> {
  const hasFile =
    includesBooks && (await files.addFile(getBookEntryName(book), book.filePath, book.fileSize));
  return {
    ...book,
    hasFile,
    hasCover: hasFile && (await files.addFile(getCoverEntryName(book), book.coverPath)),
    shelfName: shelfNamesById.get(book.shelfId) ?? null,
    display: readerByBookId[book.id] ?? null,
    position: {
      locator: book.lastLocator,
      encoding: book.locatorEncoding,
      progress: book.progress,
      pageNumber: book.pageNumber,
      savedAt: book.positionSavedAt,
    },
  };
}
