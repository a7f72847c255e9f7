import { createCheckpoint, type Checkpoint } from '../../core/async/checkpoint';
import { isAppError } from '../../core/errors';
import { getBook } from '../../store/queries/books';
import { findChapterScan } from '../../store/queries/chapters';
import type { Book } from '../../store/schema/books';
import type { LibraryContext } from '../context';
import { scanBook } from './scan-book';

/** Long scans pause for this time after a foreground task, and after a request, which precedes a first page. */
const FOREGROUND_PAUSE_MS = 400;
const MIN_PAUSED_FILE_BYTES = 256 * 1024;

interface ScanRequest {
  book: Book;
  resolve(): void;
  reject(error: unknown): void;
}

/** Builds tables of contents in the background, one book at a time, the most recently opened book first. */
export class ChapterScanner {
  /** Unfinished requests, the most urgent first. */
  private requests: ScanRequest[] = [];
  private activeScan: { request: ScanRequest; controller: AbortController } | null = null;
  private pauseStartTime = -Infinity;

  constructor(private readonly context: LibraryContext) {
    context.events.foregroundTaskRunning.subscribe(() => this.pauseLongScans());
    context.events.bookClosing.subscribe(({ bookId }) => {
      for (const request of this.removeRequests(({ book }) => book.id === bookId)) request.resolve();
      this.scheduleScan();
    });
  }

  /** Starts or resumes the scan of `bookId` in the background, unless it has ended. */
  startScan(bookId: string): void {
    this.pauseLongScans();
    this.completeScan(bookId).catch((error) => {
      // A book that was deleted in the meantime needs no chapters.
      if (!isAppError(error, 'book-missing')) this.context.events.backgroundTaskFailed.emit(error);
    });
  }

  /** Resolves once the scan of `bookId` has ended, or was stopped by `bookClosing`. */
  async completeScan(bookId: string): Promise<void> {
    const { orm } = this.context.database;
    if ((await findChapterScan(orm, bookId))?.resumeState === null) return;
    const book = await getBook(orm, bookId);
    await new Promise<void>((resolve, reject) => {
      const moreUrgentCount = this.requests.filter(
        (other) => getPriority(other.book) > getPriority(book),
      ).length;
      this.requests.splice(moreUrgentCount, 0, { book, resolve, reject });
      this.scheduleScan();
    });
  }

  private pauseLongScans(): void {
    this.pauseStartTime = this.context.platform.clock.now();
  }

  /** Runs the first request. A scan that it interrupts resumes later from its last stored step. */
  private scheduleScan(): void {
    const [request] = this.requests;
    if (this.activeScan) {
      if (this.activeScan.request.book.id !== request?.book.id) this.activeScan.controller.abort();
    } else if (request) {
      void this.runRequest(request);
    }
  }

  private async runRequest(request: ScanRequest): Promise<void> {
    const controller = new AbortController();
    this.activeScan = { request, controller };
    const checkpoint = this.createScanCheckpoint(request.book, controller.signal);
    try {
      await checkpoint();
      await scanBook(this.context, request.book.id, checkpoint);
      request.resolve();
    } catch (error) {
      if (!controller.signal.aborted) request.reject(error);
    }
    if (!controller.signal.aborted) this.removeRequests((other) => other === request);
    this.activeScan = null;
    this.scheduleScan();
  }

  private createScanCheckpoint(book: Book, signal: AbortSignal): Checkpoint {
    const { clock } = this.context.platform;
    const checkpoint = createCheckpoint(clock, signal);
    if (book.fileSize < MIN_PAUSED_FILE_BYTES) return checkpoint;
    const getRemainingPauseMs = () => FOREGROUND_PAUSE_MS - Math.abs(clock.now() - this.pauseStartTime);
    return async () => {
      while (getRemainingPauseMs() > 0 && !signal.aborted) {
        await new Promise((resolve) => setTimeout(resolve, getRemainingPauseMs()));
      }
      await checkpoint();
    };
  }

  private removeRequests(predicate: (request: ScanRequest) => boolean): ScanRequest[] {
    const removedRequests = this.requests.filter(predicate);
    this.requests = this.requests.filter((request) => !predicate(request));
    return removedRequests;
  }
}

function getPriority(book: Book): number {
  return book.lastOpenedAt ?? 0;
}
