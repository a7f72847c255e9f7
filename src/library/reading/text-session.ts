import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSerialQueue } from '../../core/async/serial-queue';
import type { TextReadingMode } from '../../core/book';
import type { ByteSource } from '../../core/ports/files';
import type { TextPosition, TextRange } from '../../core/text/positions';
import type { TextSource } from '../../core/text/text-source';
import { getBook, updateBook } from '../../store/queries/books';
import type { Book } from '../../store/schema/books';
import type { LibraryContext } from '../context';
import {
  createTextDocument,
  getReadingPosition,
  resolveStoredPosition,
  toStoredPosition,
  type BookDocument,
  type StoredPosition,
} from './book-document';
import { openTextSource } from './open-text-source';
import { createPositionWriter } from './reading-record';

export interface TextSessionState extends BookDocument {
  /** The reading position. Only navigation moves it; a new layout does not. */
  anchor: TextPosition;
  /** The stored form of `anchor`. It is more recent than the position columns of `book`. */
  position: StoredPosition;
  /** Null until a view has estimated it. */
  pageNumber: number | null;
  /** A new object whenever the view must lay out from `anchor` again. If exact, a line must start there. */
  layoutRequest: { isAnchorExact: boolean };
  /** The text on screen, as the view reports it. */
  visibleRange: TextRange | null;
  searchHighlight: TextRange | null;
  /** The sentence being read aloud. The view highlights it and keeps it on screen. */
  spokenRange: TextRange | null;
  /** Where the reader was before a series of jumps. */
  returnTarget: { position: StoredPosition; pageNumber: number | null } | null;
  hasMovedSinceJump: boolean;
}

interface MoveOptions {
  /** Defaults to the current page number. */
  pageNumber?: number | null;
  /** Whether the end of the book is in view, which makes the progress 100%. */
  isAtEnd?: boolean;
}

/** An open text book, shared by the reader, search, editing and read-aloud. */
export class TextSession {
  readonly bookId: string;
  readonly store: StoreApi<TextSessionState>;
  /** Orders moves and reloads, so that a position is converted by the document that it belongs to. */
  private readonly enqueue = createSerialQueue();
  private readonly savePosition: () => Promise<void>;
  private lastSave: Promise<void> = Promise.resolve();
  private positionSavedAt: number | null;

  private constructor(
    private readonly context: LibraryContext,
    private readonly file: ByteSource,
    initialState: TextSessionState,
  ) {
    this.bookId = initialState.book.id;
    this.positionSavedAt = initialState.book.positionSavedAt;
    this.store = createStore(() => initialState);
    this.savePosition = createPositionWriter(context, initialState.book, () => this.getPositionColumns());
  }

  /** `file` is the book's file. The caller closes it after the session's last use. */
  static async open(context: LibraryContext, book: Book, file: ByteSource): Promise<TextSession> {
    const source = await openTextSource(context, book, file);
    const position = getReadingPosition(book);
    return new TextSession(context, file, {
      ...(await loadBookState(context, book, source, position)),
      position,
      pageNumber: book.pageNumber,
      layoutRequest: { isAnchorExact: false },
      visibleRange: null,
      searchHighlight: null,
      spokenRange: null,
      returnTarget: null,
      hasMovedSinceJump: true,
    });
  }

  /** Moves the reading position after a page turn, a scroll or a spoken sentence. The layout stays. */
  moveAnchor(anchor: TextPosition, options: MoveOptions = {}): void {
    const state = this.store.getState();
    const { pageNumber = state.pageNumber, isAtEnd = false } = options;
    this.store.setState({ anchor, pageNumber, hasMovedSinceJump: true });
    this.enqueue(async () => {
      const position = await toStoredPosition(state, anchor);
      this.commitPosition({ position: isAtEnd ? { ...position, progress: 1 } : position });
    }).catch(this.context.events.backgroundTaskFailed.emit);
  }

  setPageNumber(pageNumber: number): void {
    if (pageNumber === this.store.getState().pageNumber) return;
    this.store.setState({ pageNumber });
    this.scheduleSave();
  }

  /** Shows the text at `anchor`, and offers the way back. */
  jumpTo(anchor: TextPosition, searchHighlight: TextRange | null = null): Promise<void> {
    this.context.events.foregroundTaskRunning.emit();
    return this.enqueue(async () => {
      const state = this.store.getState();
      const position = await toStoredPosition(state, anchor);
      const departure = { position: state.position, pageNumber: state.pageNumber };
      const returnTarget = state.hasMovedSinceJump ? departure : (state.returnTarget ?? departure);
      this.commitJump({ anchor, position, pageNumber: null, searchHighlight, returnTarget });
    });
  }

  async jumpToProgress(progress: number): Promise<void> {
    this.context.events.foregroundTaskRunning.emit();
    await this.jumpTo(await this.store.getState().document.resolveProgress(progress));
  }

  returnFromJump(): Promise<void> {
    return this.enqueue(async () => {
      const state = this.store.getState();
      if (!state.returnTarget) return;
      const anchor = await resolveStoredPosition(state, state.returnTarget.position);
      this.commitJump({ ...state.returnTarget, anchor, searchHighlight: null, returnTarget: null });
    });
  }

  async setReadingMode(readingMode: TextReadingMode): Promise<void> {
    await updateBook(this.context.database.orm, this.bookId, { readingMode });
    this.store.setState(({ book }) => ({ book: { ...book, readingMode } }));
  }

  async setJoinLines(joinLines: boolean): Promise<void> {
    await this.changeText(() => updateBook(this.context.database.orm, this.bookId, { joinLines }));
  }

  /**
   * Runs `writeChange`, which stores new edits or settings of the book, and then shows the new text at the same
   * reading position. If `writeChange` rejects, the session stays as it was.
   */
  changeText<Result>(
    writeChange: (current: BookDocument) => Promise<Result>,
    isAnchorExact = false,
  ): Promise<Result> {
    this.context.events.foregroundTaskRunning.emit();
    return this.enqueue(async () => {
      const previous = this.store.getState();
      const result = await writeChange(previous);
      const book = await getBook(this.context.database.orm, this.bookId);
      const source =
        book.encoding === previous.book.encoding
          ? previous.document.source
          : await openTextSource(this.context, book, this.file);
      this.store.setState({
        ...(await loadBookState(this.context, book, source, this.store.getState().position)),
        layoutRequest: { isAnchorExact },
        visibleRange: null,
        searchHighlight: null,
        spokenRange: null,
      });
      return result;
    });
  }

  /** Rewrites the stored positions that an edit has invalidated. Call it from a `changeText` callback. */
  remapPositions(remapPosition: (position: StoredPosition) => StoredPosition): void {
    this.store.setState(({ position, returnTarget }) => ({
      position: remapPosition(position),
      returnTarget: returnTarget && { ...returnTarget, position: remapPosition(returnTarget.position) },
    }));
    this.scheduleSave();
  }

  /** Reloads the text if the chapter scan changed its headings. Working positions stay valid. */
  refreshChapters(): Promise<void> {
    return this.enqueue(async () => {
      const { book, document } = this.store.getState();
      if (!(await document.hasStaleChapters())) return;
      this.store.setState({ document: createTextDocument(this.context, book, document.source) });
    });
  }

  /** Resolves once every move so far has been written. */
  async flushPosition(): Promise<void> {
    await this.enqueue(() => this.lastSave);
  }

  private commitJump(changes: Partial<TextSessionState>): void {
    this.commitPosition({ ...changes, hasMovedSinceJump: false, layoutRequest: { isAnchorExact: false } });
  }

  private commitPosition(changes: Partial<TextSessionState>): void {
    this.positionSavedAt = this.context.platform.clock.now();
    this.store.setState(changes);
    this.scheduleSave();
  }

  private scheduleSave(): void {
    this.lastSave = this.savePosition().catch(this.context.events.backgroundTaskFailed.emit);
  }

  private getPositionColumns() {
    const { position, pageNumber } = this.store.getState();
    return {
      lastLocator: position.locator,
      locatorEncoding: position.encoding,
      progress: position.progress,
      pageNumber,
      positionSavedAt: this.positionSavedAt,
    };
  }
}

async function loadBookState(
  context: LibraryContext,
  book: Book,
  source: TextSource,
  position: StoredPosition,
) {
  const document = createTextDocument(context, book, source);
  return { book, document, anchor: await resolveStoredPosition({ book, document }, position) };
}
