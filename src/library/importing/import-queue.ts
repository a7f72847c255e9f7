import { createCheckpoint } from '../../core/async/checkpoint';
import { withFileSource } from '../../core/files/byte-sources';
import { storeExternalFile } from '../../core/files/file-operations';
import { createId } from '../../core/ids';
import type { ExternalFile } from '../../core/ports/files';
import { insertBook } from '../../store/queries/books';
import type { ChapterScanner } from '../chapters/chapter-scanner';
import type { LibraryContext } from '../context';
import { analyzeTxtBook } from '../formats/txt-book';
import { getBookDirectory } from '../storage-paths';

export class ImportQueue {
  constructor(
    private readonly context: LibraryContext,
    private readonly chapterScanner: ChapterScanner,
  ) {}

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
