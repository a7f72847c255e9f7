import { createStore, type StoreApi } from 'zustand/vanilla';

import { createCheckpoint } from '../../core/async/checkpoint';
import { createSerialQueue } from '../../core/async/serial-queue';
import { COMIC_READING_MODES, type ComicReadingMode } from '../../core/book';
import { getTileIndexAt } from '../../core/formats/comic/tiles';
import { formatComicLocator, parseComicLocator, type ComicPosition } from '../../core/locator';
import { clamp } from '../../core/math';
import type { FileSource } from '../../core/ports/files';
import type { TurnDirection } from '../../core/tap-zones';
import { getBook, updateBook } from '../../store/queries/books';
import { getComicPageCount } from '../../store/queries/comic-pages';
import type { Book } from '../../store/schema/books';
import type { ComicPage } from '../../store/schema/comic-pages';
import { createPositionWriter, recordBookOpened } from '../reading/reading-record';
import type { Services } from '../services';
import { ComicImages } from './comic-images';
import { ComicPageList, getSpreadIndex, selectSpreadPages } from './comic-page-list';

/** Scrolling moves the position on every frame. Within one page it is written at most this often. */
const SCROLL_SAVE_INTERVAL_MS = 150;

/** The reading position, with the page records that a view needs to draw it. */
interface ResolvedPosition {
  position: ComicPosition;
  page: ComicPage;
  nearbyPages: readonly ComicPage[];
}

export interface ComicSessionState extends ResolvedPosition {
  readingMode: ComicReadingMode;
  /** Whether the end of the book is in view, which makes the progress 100%. */
  isAtEnd: boolean;
  /** Increases whenever the view must start again from `position`. */
  jumpCount: number;
  /** Where the reader was before a series of jumps. */
  returnPosition: ComicPosition | null;
  hasMovedSinceJump: boolean;
}

/** An open comic. */
export class ComicSession {
  readonly store: StoreApi<ComicSessionState>;
  readonly images: ComicImages;
  /** Orders moves, so that each turn starts where the previous one ended. */
  private readonly enqueue = createSerialQueue();
  private readonly writeLatestPosition: () => Promise<void>;
  private readonly abortController = new AbortController();
  private lastSave: Promise<void> = Promise.resolve();
  private saveTimerId: ReturnType<typeof setTimeout> | undefined;

  private constructor(
    private readonly services: Services,
    /** The record as it was when the book was opened. */
    readonly book: Book,
    readonly pages: ComicPageList,
    private readonly archive: FileSource,
    initialPosition: ResolvedPosition,
  ) {
    const checkpoint = createCheckpoint(services.platform.clock, this.abortController.signal);
    this.images = new ComicImages(services, archive, checkpoint);
    this.store = createStore<ComicSessionState>(() => ({
      ...initialPosition,
      readingMode: COMIC_READING_MODES.find((mode) => mode === book.readingMode) ?? 'paged',
      isAtEnd: false,
      jumpCount: 0,
      returnPosition: null,
      hasMovedSinceJump: true,
    }));
    this.writeLatestPosition = createPositionWriter(services, book, () => this.getPositionColumns());
    this.preloadPosition(initialPosition);
  }

  /** The caller must `close` the session. */
  static async open(services: Services, bookId: string): Promise<ComicSession> {
    const { platform, database } = services;
    const book = await getBook(database.orm, bookId);
    const pages = new ComicPageList(database.orm, bookId, await getComicPageCount(database.orm, bookId));
    const position = await resolvePosition(pages, parseComicLocator(book.lastLocator));
    const archive = await platform.documents.openSource(book.filePath);
    recordBookOpened(services, bookId);
    return new ComicSession(services, book, pages, archive, position);
  }

  /** Moves to the adjacent page, or pair of pages, if there is one. */
  turnPage(direction: TurnDirection, isTwoPage: boolean): Promise<void> {
    return this.enqueue(async () => {
      const { page, nearbyPages } = this.store.getState();
      const [target] = selectSpreadPages(nearbyPages, getSpreadIndex(page, isTwoPage) + direction, isTwoPage);
      if (target) await this.commitMove({ pageIndex: target.index, offsetY: 0 });
    });
  }

  /** Records the position that the view has scrolled to. */
  recordScroll(position: ComicPosition): Promise<void> {
    return this.enqueue(async () => {
      if (position.pageIndex !== this.store.getState().position.pageIndex) return this.commitMove(position);
      this.store.setState({ position, hasMovedSinceJump: true });
      this.saveTimerId ??= setTimeout(() => this.savePosition(), SCROLL_SAVE_INTERVAL_MS);
    });
  }

  /** Shows the page at `target`, and offers the way back. */
  jumpTo(target: ComicPosition): Promise<void> {
    return this.enqueue(async () => {
      const { position, returnPosition, hasMovedSinceJump } = this.store.getState();
      if (target.pageIndex === position.pageIndex && target.offsetY === position.offsetY) return;
      await this.commitJump(target, hasMovedSinceJump ? position : (returnPosition ?? position));
    });
  }

  returnFromJump(): Promise<void> {
    return this.enqueue(async () => {
      const { returnPosition } = this.store.getState();
      if (returnPosition) await this.commitJump(returnPosition, null);
    });
  }

  setEndInView(isAtEnd: boolean): void {
    if (isAtEnd === this.store.getState().isAtEnd) return;
    this.store.setState({ isAtEnd });
    this.savePosition();
  }

  async setReadingMode(readingMode: ComicReadingMode): Promise<void> {
    await updateBook(this.services.database.orm, this.book.id, { readingMode });
    this.store.setState({ readingMode });
  }

  /** Returns the reading position in the form that books and bookmarks store. */
  getStoredPosition(): { locator: string; progress: number } {
    const { position, page, isAtEnd } = this.store.getState();
    const progress = (position.pageIndex + position.offsetY / page.height) / this.pages.count;
    return { locator: formatComicLocator(position), progress: isAtEnd ? 1 : progress };
  }

  /** Writes an unsaved position, cancels pending image work and closes the archive. */
  async close(): Promise<void> {
    this.abortController.abort();
    this.archive.close();
    if (this.saveTimerId !== undefined) this.savePosition();
    await this.lastSave;
  }

  private async commitMove(target: ComicPosition): Promise<void> {
    this.store.setState({ ...(await resolvePosition(this.pages, target)), hasMovedSinceJump: true });
    this.savePosition();
  }

  private async commitJump(target: ComicPosition, returnPosition: ComicPosition | null): Promise<void> {
    const resolved = await resolvePosition(this.pages, target);
    this.preloadPosition(resolved);
    const jumpCount = this.store.getState().jumpCount + 1;
    this.store.setState({ ...resolved, jumpCount, returnPosition, hasMovedSinceJump: false });
    this.savePosition();
  }

  /** Requests the image in view before a view requests its neighbours. */
  private preloadPosition({ page, position }: ResolvedPosition): void {
    this.images.preloadTile({ page, tileIndex: getTileIndexAt(page, position.offsetY) });
  }

  private savePosition(): void {
    clearTimeout(this.saveTimerId);
    this.saveTimerId = undefined;
    this.lastSave = this.writeLatestPosition().catch(this.services.events.backgroundTaskFailed.emit);
  }

  private getPositionColumns() {
    const { locator, progress } = this.getStoredPosition();
    return { lastLocator: locator, progress, positionSavedAt: this.services.platform.clock.now() };
  }
}

/** Limits `target` to the book, which may be shorter than when the position was stored. */
async function resolvePosition(pages: ComicPageList, target: ComicPosition): Promise<ResolvedPosition> {
  const pageIndex = clamp(target.pageIndex, 0, pages.count - 1);
  const [page, nearbyPages] = await Promise.all([pages.getPage(pageIndex), pages.listNearbyPages(pageIndex)]);
  return { position: { pageIndex, offsetY: clamp(target.offsetY, 0, page.height - 1) }, page, nearbyPages };
}
