import type { FileSource } from '../../core/ports/files';
import { getBook } from '../../store/queries/books';
import type { ChapterScanner } from '../chapters/chapter-scanner';
import type { LibraryContext } from '../context';
import { recordBookOpened } from './reading-record';
import { TextSession } from './text-session';

/** One user's hold on a session. The session closes when its last lease is released. */
export interface SessionLease {
  session: Promise<TextSession>;
  /** Call it exactly once. */
  release(): void;
}

interface OpenSession {
  session: TextSession;
  file: FileSource;
}

interface RegistryEntry {
  opening: Promise<OpenSession>;
  leaseCount: number;
}

/** Keeps at most one session for each book. */
export class TextSessionRegistry {
  private readonly entries = new Map<string, RegistryEntry>();
  private lastClosing: Promise<void> = Promise.resolve();

  constructor(
    private readonly context: LibraryContext,
    private readonly chapterScanner: ChapterScanner,
  ) {
    context.events.chaptersChanged.subscribe(({ bookId }) => {
      this.findSession(bookId)
        .then((session) => session?.refreshChapters())
        .catch(context.events.backgroundTaskFailed.emit);
    });
    // Existing leases keep the old session until they are released; a new lease opens the new file.
    context.events.bookClosing.subscribe(({ bookId }) => this.entries.delete(bookId));
  }

  acquireSession(bookId: string): SessionLease {
    const entry = this.entries.get(bookId) ?? { opening: this.openSession(bookId), leaseCount: 0 };
    this.entries.set(bookId, entry);
    entry.leaseCount += 1;
    return {
      session: entry.opening.then(({ session }) => session),
      release: () => {
        entry.leaseCount -= 1;
        if (entry.leaseCount > 0) return;
        if (this.entries.get(bookId) === entry) this.entries.delete(bookId);
        this.lastClosing = closeEntry(entry);
      },
    };
  }

  /** Resolves with the session of `bookId` if it is open, without taking a lease. */
  async findSession(bookId: string): Promise<TextSession | undefined> {
    const entry = this.entries.get(bookId);
    return entry && (await settleEntry(entry))?.session;
  }

  private async openSession(bookId: string): Promise<OpenSession> {
    const { platform, database } = this.context;
    await this.lastClosing;
    const book = await getBook(database.orm, bookId);
    const file = await platform.documents.openSource(book.filePath);
    try {
      const session = await TextSession.open(this.context, book, file);
      recordBookOpened(this.context, bookId);
      this.chapterScanner.startScan(bookId);
      return { session, file };
    } catch (error) {
      file.close();
      throw error;
    }
  }
}

/** Resolves with undefined if opening failed. The lease holders receive that error. */
async function settleEntry(entry: RegistryEntry): Promise<OpenSession | undefined> {
  const [result] = await Promise.allSettled([entry.opening]);
  return result.status === 'fulfilled' ? result.value : undefined;
}

async function closeEntry(entry: RegistryEntry): Promise<void> {
  const openSession = await settleEntry(entry);
  await openSession?.session.flushPosition();
  openSession?.file.close();
}
