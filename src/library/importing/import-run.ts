import { match } from 'ts-pattern';

import { createCheckpoint, type Checkpoint, type TaskOptions } from '../../core/async/checkpoint';
import { createThrottle } from '../../core/async/throttle';
import { toAppError, type AppError } from '../../core/errors';
import { addBook } from './add-book';
import { detectContent, type BookAnalyzer } from './content-detection';
import type { ImportContext } from './import-context';
import { createBorrowedFile, createImageGroupItem, type ImportItem, type ItemContent } from './import-item';
import type { ImportListener, ImportProgress } from './import-listener';
import type { ImportOutcome, ImportReport, RefusedFile } from './import-report';
import { createUnpackingBudget, listArchiveItems, type ItemList, type UnpackingBudget } from './item-lists';

const PROGRESS_INTERVAL_MS = 200;
/** In a larger import the files pass too quickly to read, and showing each one would slow it down. */
const MAX_INDIVIDUALLY_SHOWN_FILE_COUNT = 20;
const LIBRARY_REFRESH_INTERVAL_MS = 1000;

/** The bundles around an item. */
interface Enclosure {
  archiveDepth: number;
  /** From the outermost bundle that holds several books. */
  shelfName: string | null;
  budget: UnpackingBudget | null;
}

/** One import, from its list of items to its report. */
export class ImportRun {
  private readonly checkpoint: Checkpoint;
  private readonly updateProgress: (progress: ImportProgress) => void;
  private readonly refreshLibrary: () => void;
  /** The books of one import share their time, so that they sort by title among themselves. */
  private readonly startTime: number;
  private readonly outcomes: ImportOutcome[] = [];
  private readonly addedBookIds = new Set<string>();
  private extraFileNames: string[] = [];
  private stopReason: ImportReport['stopReason'] = null;
  private lastRefusal: RefusedFile | null = null;
  private remainingFileCount = 0;

  constructor(
    private readonly context: ImportContext,
    private readonly getListener: () => ImportListener,
    signal: AbortSignal,
  ) {
    const { platform, events } = context;
    this.startTime = platform.clock.now();
    this.checkpoint = createCheckpoint(platform.clock, signal);
    this.updateProgress = createThrottle(platform.clock, PROGRESS_INTERVAL_MS, (progress) =>
      getListener().onProgress(progress),
    );
    this.refreshLibrary = createThrottle(
      platform.clock,
      LIBRARY_REFRESH_INTERVAL_MS,
      events.booksChanged.emit,
    );
  }

  /** Never rejects. `name` stands for the files until `listItems` has resolved. */
  async importAll(
    name: string,
    listItems: (checkpoint: Checkpoint) => Promise<ItemList>,
  ): Promise<ImportReport> {
    try {
      this.reportFileStart(name);
      await this.importList(await listItems(this.checkpoint), {
        archiveDepth: 0,
        shelfName: null,
        budget: null,
      });
    } catch (error) {
      this.recordFailure(name, toAppError(error));
    }
    const { outcomes, extraFileNames, stopReason, remainingFileCount } = this;
    return { outcomes, extraFileNames, stopReason, remainingFileCount };
  }

  private async importList(list: ItemList, enclosure: Enclosure): Promise<void> {
    const shelfName = enclosure.shelfName ?? list.shelfName;
    this.remainingFileCount += list.items.length;
    this.extraFileNames = this.extraFileNames.concat(list.extraFileNames);
    for (const item of list.items) {
      if (this.stopReason !== null) return;
      try {
        await this.checkpoint();
        await this.importItem(item, { ...enclosure, shelfName });
      } catch (error) {
        this.recordFailure(item.fileName, toAppError(error));
      }
    }
  }

  private importItem(item: ImportItem, enclosure: Enclosure): Promise<void> {
    const { checkpoint, context } = this;
    const { documents } = context.platform;
    const onProgress = (fraction: number) => this.updateProgress(this.getProgress(item.fileName, fraction));
    const options = { checkpoint, onProgress };
    this.reportFileStart(item.fileName);

    return item.withContent(options, async (content) =>
      match(await detectContent(context, content, enclosure.archiveDepth, checkpoint))
        .with({ kind: 'book' }, ({ analyzeBook }) =>
          this.importBook(content, analyzeBook, enclosure, options),
        )
        .with({ kind: 'image' }, () => {
          const image = createBorrowedFile(content.fileName, async () => content.source);
          const comic = createImageGroupItem(documents, content.title, [image]);
          return this.importItem(comic, enclosure);
        })
        .with({ kind: 'bundle' }, async ({ files }) => {
          const budget = enclosure.budget ?? createUnpackingBudget();
          const list = await listArchiveItems(documents, content, files, budget, checkpoint);
          // The bundle's items count instead of the bundle.
          this.remainingFileCount -= 1;
          return this.importList(list, { ...enclosure, archiveDepth: enclosure.archiveDepth + 1, budget });
        })
        .exhaustive(),
    );
  }

  private async importBook(
    content: ItemContent,
    analyzeBook: BookAnalyzer,
    { shelfName }: Enclosure,
    options: TaskOptions,
  ): Promise<void> {
    const { fileName } = content;
    const result = await addBook(this.context, content, analyzeBook, {
      ...options,
      shelfName,
      addedAt: this.startTime,
      siblingBookIds: this.addedBookIds,
      confirmUpdate: (offer) => this.getListener().confirmUpdate(offer),
    });
    if (result.status === 'added') this.addedBookIds.add(result.book.id);
    this.recordOutcome({ ...result, fileName });
    this.refreshLibrary();
  }

  private recordFailure(fileName: string, error: AppError): void {
    if (error.kind === 'cancelled' || error.kind === 'storage-full') this.stopReason = error.kind;
    if (error.kind === 'cancelled') return;
    this.lastRefusal = { status: 'refused', fileName, error };
    this.recordOutcome(this.lastRefusal);
  }

  private recordOutcome(outcome: ImportOutcome): void {
    this.outcomes.push(outcome);
    this.remainingFileCount = Math.max(this.remainingFileCount - 1, 0);
  }

  private reportFileStart(fileName: string): void {
    const progress = this.getProgress(fileName, 0);
    if (progress.fileCount > MAX_INDIVIDUALLY_SHOWN_FILE_COUNT) this.updateProgress(progress);
    else this.getListener().onProgress(progress);
  }

  private getProgress(fileName: string, fraction: number): ImportProgress {
    const finishedFileCount = this.outcomes.length;
    const fileCount = finishedFileCount + Math.max(this.remainingFileCount, 1);
    return { fileName, fraction, finishedFileCount, fileCount, lastRefusal: this.lastRefusal };
  }
}
