import { createStore, type StoreApi } from 'zustand/vanilla';

import { createCheckpoint } from '../../core/async/checkpoint';
import { createSerialQueue } from '../../core/async/serial-queue';
import { toAppError, type AppError } from '../../core/errors';
import type { TextPosition } from '../../core/text/positions';
import { cleanQuery, createSearchPattern } from '../../core/text/search/search-pattern';
import { SearchResults } from '../../core/text/search/search-results';
import { searchSections } from '../../core/text/search/section-search';
import type { LibraryContext } from '../context';
import { loadEditedBook } from '../editing/load-edited-book';
import type { TextSession } from '../reading/text-session';

/** Each update renders the result list, which takes time from the search. */
const UPDATE_INTERVAL_MS = 150;

export interface SearchState {
  /** 'stale' means that the text has changed since the search, so it must run again. */
  status: 'idle' | 'running' | 'done' | 'cancelled' | 'failed' | 'stale';
  query: string;
  /** Grows while the search runs. */
  results: SearchResults | null;
  matchCount: number;
  /** The searched fraction of the book, from 0 to 1. */
  progress: number;
  error: AppError | null;
  /** The match that the reader went to. Its index is null once the text has changed. */
  selection: { index: number | null; position: TextPosition } | null;
}

const IDLE_STATE: SearchState = {
  status: 'idle',
  query: '',
  results: null,
  matchCount: 0,
  progress: 0,
  error: null,
  selection: null,
};

/** The search of one open book. It outlives the Search screen, so the reader can step through its matches. */
export class BookSearch {
  readonly store: StoreApi<SearchState> = createStore(() => IDLE_STATE);
  private readonly enqueueJump = createSerialQueue();
  private controller: AbortController | null = null;

  constructor(
    private readonly context: LibraryContext,
    private readonly session: TextSession,
  ) {
    session.store.subscribe((state, previousState) => {
      // Only `changeText` replaces both.
      if (state.document !== previousState.document && state.book !== previousState.book) this.markStale();
    });
  }

  /** Replaces the current search. An empty `query` only clears it. A failure is reported in the state. */
  async startSearch(query: string): Promise<void> {
    this.controller?.abort();
    this.store.setState({ ...IDLE_STATE, query: cleanQuery(query) });
    if (this.store.getState().query !== '') await this.runSearch();
  }

  async refreshIfStale(): Promise<void> {
    if (this.store.getState().status === 'stale') await this.runSearch();
  }

  /** Stops a running search and keeps the matches that it has found. */
  cancelSearch(): void {
    if (this.store.getState().status !== 'running') return;
    this.controller?.abort();
    this.store.setState(({ results }) => ({ status: 'cancelled', matchCount: results?.matchCount ?? 0 }));
  }

  /** Jumps to the match at `index` and highlights it. */
  showMatch(index: number): Promise<void> {
    return this.enqueueJump(() => this.jumpToMatch(index));
  }

  /** Shows the next or previous match, continuing at the other end of the book. */
  showAdjacentMatch(direction: 1 | -1): Promise<void> {
    return this.enqueueJump(async () => {
      const { results, matchCount, selection } = this.store.getState();
      if (!results || !selection || matchCount === 0) return;
      const index =
        selection.index === null
          ? (await results.countMatchesBefore(selection.position)) + Math.min(direction, 0)
          : selection.index + direction;
      await this.jumpToMatch((index + matchCount) % matchCount);
    });
  }

  clearSelection(): void {
    this.store.setState({ selection: null });
    this.session.store.setState({ searchHighlight: null });
  }

  private async jumpToMatch(index: number): Promise<void> {
    const { results } = this.store.getState();
    if (!results) return;
    const { range } = await results.loadMatch(index);
    await this.session.jumpTo(range.start, range);
    this.store.setState({ selection: { index, position: range.start } });
  }

  private markStale(): void {
    const { status, query, selection } = this.store.getState();
    if (status === 'idle') return;
    this.controller?.abort();
    this.store.setState({
      ...IDLE_STATE,
      status: 'stale',
      query,
      selection: selection && { ...selection, index: null },
    });
  }

  private async runSearch(): Promise<void> {
    const { database, platform, events } = this.context;
    const { clock } = platform;
    const { book, document } = this.session.store.getState();
    this.controller = new AbortController();
    const { signal } = this.controller;
    // Whoever aborts a run sets the state.
    const updateState = (changes: Partial<SearchState>) => {
      if (!signal.aborted) this.store.setState(changes);
    };

    events.foregroundTaskRunning.emit();
    updateState({ status: 'running' });
    try {
      const pattern = createSearchPattern(this.store.getState().query, document.paragraphOptions);
      const results = new SearchResults(await loadEditedBook(database.orm, book, document.source), pattern);
      let updateTime = clock.now();
      for await (const summary of searchSections(results.book, pattern, createCheckpoint(clock, signal))) {
        events.foregroundTaskRunning.emit();
        results.addSummary(summary);
        if (Math.abs(clock.now() - updateTime) < UPDATE_INTERVAL_MS) continue;
        updateTime = clock.now();
        const progress = summary.sectionIndex / document.source.sectionCount;
        updateState({ results, matchCount: results.matchCount, progress });
      }
      updateState({ status: 'done', results, matchCount: results.matchCount, progress: 1 });
    } catch (error) {
      updateState({ status: 'failed', error: toAppError(error) });
    }
  }
}

const searchesBySession = new WeakMap<TextSession, BookSearch>();

/** Returns the search that all the screens of `session` share. */
export function getBookSearch(context: LibraryContext, session: TextSession): BookSearch {
  const search = searchesBySession.get(session) ?? new BookSearch(context, session);
  searchesBySession.set(session, search);
  return search;
}
