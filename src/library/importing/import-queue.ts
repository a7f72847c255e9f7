import type { Checkpoint } from '../../core/async/checkpoint';
import type { Unsubscribe } from '../../core/async/emitter';
import { createSerialQueue } from '../../core/async/serial-queue';
import type { ExternalFile } from '../../core/ports/files';
import type { ChapterScanner } from '../chapters/chapter-scanner';
import type { LibraryContext } from '../context';
import type { TextSessionRegistry } from '../reading/text-session-registry';
import type { ImportContext } from './import-context';
import type { ImportListener } from './import-listener';
import type { ImportReport } from './import-report';
import { ImportRun } from './import-run';
import { listDirectoryItems, listPickedItems, type ItemList } from './item-lists';

/** The other books of a large import are scanned when they are first opened. */
const MAX_EAGER_SCAN_COUNT = 3;

/** Without a UI to ask, no book is ever replaced. */
const SILENT_LISTENER: ImportListener = {
  onProgress() {},
  confirmUpdate: async () => 'add',
  onFinish() {},
};

/** Runs imports one at a time. Each takes ownership of its files, and reports failures instead of rejecting. */
export class ImportQueue {
  private readonly context: ImportContext;
  private readonly enqueue = createSerialQueue();
  private listener = SILENT_LISTENER;
  private abortController: AbortController | null = null;

  constructor(context: LibraryContext, chapterScanner: ChapterScanner, textSessions: TextSessionRegistry) {
    this.context = { ...context, chapterScanner, textSessions };
  }

  setListener(listener: ImportListener): Unsubscribe {
    this.listener = listener;
    return () => {
      if (this.listener === listener) this.listener = SILENT_LISTENER;
    };
  }

  importFiles(files: readonly ExternalFile[]): Promise<ImportReport> {
    const { documents } = this.context.platform;
    return this.runImport(files, files[0]?.name, (checkpoint) =>
      listPickedItems(documents, files, checkpoint),
    );
  }

  /** Imports the files of a picked directory as a bundle. */
  importDirectory(files: readonly ExternalFile[]): Promise<ImportReport> {
    const { documents } = this.context.platform;
    return this.runImport(files, files[0]?.directoryNames[0], (checkpoint) =>
      listDirectoryItems(documents, files, checkpoint),
    );
  }

  /** Stops the running import. The books that it has already added stay. */
  cancelImport(): void {
    this.abortController?.abort();
  }

  private runImport(
    files: readonly ExternalFile[],
    name: string | undefined,
    listItems: (checkpoint: Checkpoint) => Promise<ItemList>,
  ): Promise<ImportReport> {
    const { events } = this.context;
    return this.enqueue(async () => {
      this.abortController = new AbortController();
      const run = new ImportRun(this.context, () => this.listener, this.abortController.signal);
      const report = await run.importAll(name ?? '', listItems);
      events.booksChanged.emit();
      this.listener.onFinish(report);
      for (const file of files) await file.release().catch(events.backgroundTaskFailed.emit);
      this.startScans(report);
      return report;
    });
  }

  private startScans({ outcomes }: ImportReport): void {
    for (const outcome of outcomes.slice(0, MAX_EAGER_SCAN_COUNT)) {
      if (outcome.status === 'added' && outcome.book.format !== 'comic') {
        this.context.chapterScanner.startScan(outcome.book.id);
      }
    }
  }
}
