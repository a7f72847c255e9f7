import { createCheckpoint } from '../../core/async/checkpoint';
import { toAppError } from '../../core/errors';
import { withFileSource } from '../../core/files/byte-sources';
import { storeExternalFile } from '../../core/files/file-operations';
import { createId } from '../../core/ids';
import type { ExternalFile } from '../../core/ports/files';
import { getBook, insertBook } from '../../store/queries/books';
import type { ChapterScanner } from '../chapters/chapter-scanner';
import type { LibraryContext } from '../context';
import { analyzeTxtBook } from '../formats/txt-book';
import { getBookDirectory } from '../storage-paths';
import type { ImportOutcome, ImportReport } from './import-report';

export class ImportQueue {
  constructor(
    private readonly context: LibraryContext,
    private readonly chapterScanner: ChapterScanner,
    _textSessions?: unknown,
  ) {}

  async importFiles(files: readonly ExternalFile[]): Promise<ImportReport> {
    const outcomes: ImportOutcome[] = [];
    for (const file of files) {
      try {
        const book = await getBook(this.context.database.orm, await this.importFile(file));
        outcomes.push({ status: 'added', fileName: file.name, book });
      } catch (error) {
        outcomes.push({ status: 'refused', fileName: file.name, error: toAppError(error) });
      }
    }
    return { outcomes };
  }

  async importFile(file: ExternalFile): Promise<string> {
    const { platform, database, events } = this.context;
    const bookId = createId();
    const filePath = `${getBookDirectory(bookId)}/source`;
    const checkpoint = createCheckpoint(platform.clock);
    await storeExternalFile(platform.documents, file, filePath, { checkpoint });
    await withFileSource(platform.documents.openSource(filePath), async (source) => {
      const { fields } = await analyzeTxtBook(this.context, source, { bookId, checkpoint });
      await insertBook(database.orm, {
        ...fields,
        id: bookId,
        title: file.name.replace(/\.\w+$/, ''),
        filePath,
        fileSize: source.size,
        fingerprint: bookId,
        addedAt: platform.clock.now(),
      });
    });
    events.booksChanged.emit();
    this.chapterScanner.startScan(bookId);
    return bookId;
  }
}
