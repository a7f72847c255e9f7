import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSerialQueue } from '../../core/async/serial-queue';
import { isPositionOnPage, type Page } from '../../core/layout/page';
import { Paginator } from '../../core/layout/paginator';
import type { Typesetter } from '../../core/layout/typesetter';
import type { TurnDirection } from '../../core/tap-zones';
import { comparePositions, type TextRange } from '../../core/text/positions';
import { resolvePageNumber } from './page-number';
import type { TextSession } from './text-session';

export interface PageWindow {
  /** Counts turns from the origin page, which has index 0. */
  pageIndex: number;
  current: Page;
  /** Null until loaded, and where there is no page. */
  previous: Page | null;
  next: Page | null;
}

/** Turns the pages of one layout, and moves the session's reading position with them. */
export class PageNavigator {
  readonly store: StoreApi<PageWindow>;
  private readonly paginator: Paginator;
  private readonly enqueue = createSerialQueue();

  constructor(
    private readonly session: TextSession,
    private readonly typesetter: Typesetter,
    originPage: Page,
  ) {
    this.paginator = new Paginator(typesetter, originPage);
    this.store = createStore<PageWindow>(() => ({
      pageIndex: 0,
      current: originPage,
      previous: null,
      next: null,
    }));
  }

  async loadAdjacentPage(direction: TurnDirection): Promise<Page | null> {
    const { current } = this.store.getState();
    const page = await (direction === 1
      ? this.paginator.getNextPage(current)
      : this.paginator.getPreviousPage(current));
    if (this.store.getState().current === current)
      this.store.setState(direction === 1 ? { next: page } : { previous: page });
    return page;
  }

  /** Turns are queued, so that none is lost when they come faster than pages are measured. */
  turnPage(direction: TurnDirection): Promise<void> {
    return this.enqueue(async () => {
      const page = await this.loadAdjacentPage(direction);
      if (page) {
        const pageNumber = await this.showAdjacentPage(page, direction);
        this.session.moveAnchor(page.range.start, { pageNumber, isAtEnd: page.nextStart === null });
      } else if (direction === 1) {
        this.session.moveAnchor(this.store.getState().current.range.start, { isAtEnd: true });
      }
    });
  }

  /**
   * Turns one page if that brings `range` into view, and leaves the reading position alone.
   * Resolves with false if `range` is further away.
   */
  revealRange(range: TextRange): Promise<boolean> {
    return this.enqueue(async () => {
      const { current } = this.store.getState();
      if (isPositionOnPage(range.start, current)) return true;
      const direction = comparePositions(range.start, current.range.start) > 0 ? 1 : -1;
      // A sentence that starts on the previous page and ends on this one is already in view.
      if (direction === -1 && comparePositions(range.end, current.range.start) > 0) return true;

      const page = await this.loadAdjacentPage(direction);
      if (!page || !isPositionOnPage(range.start, page)) return false;
      this.session.setPageNumber(await this.showAdjacentPage(page, direction));
      return true;
    });
  }

  /** Resolves with the number of `page`. */
  private async showAdjacentPage(page: Page, direction: TurnDirection): Promise<number> {
    const currentNumber = this.session.store.getState().pageNumber;
    const expectedNumber = currentNumber === null ? null : currentNumber + direction;
    const pageNumber = await resolvePageNumber(this.typesetter, page.range.start, expectedNumber);
    this.store.setState(({ pageIndex, current }) => ({
      pageIndex: pageIndex + direction,
      current: page,
      previous: direction === 1 ? current : null,
      next: direction === 1 ? null : current,
    }));
    this.session.store.setState({ visibleRange: page.range });
    return pageNumber;
  }
}
