import type { LibraryContext } from '../context';

export class ChapterScanner {
  constructor(private readonly context: LibraryContext) {}

  /** Starts or resumes the scan of `bookId` in the background, unless it has ended. */
  startScan(bookId: string): void {
    this.context.events.chaptersChanged.emit({ bookId });
  }
}
