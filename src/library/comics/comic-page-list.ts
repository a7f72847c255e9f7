import { PromiseCache } from '../../core/async/promise-cache';
import { AppError } from '../../core/errors';
import type { Orm } from '../../store/database';
import { listComicPages } from '../../store/queries/comic-pages';
import type { ComicPage } from '../../store/schema/comic-pages';

const PAGES_PER_BLOCK = 16;
const CACHED_BLOCK_COUNT = 8;
/** Covers the rest of the current two-page spread and the two spreads beyond it. */
const NEARBY_PAGE_DISTANCE = 5;

/** The page records of one comic. They load in blocks, so no action depends on the length of the book. */
export class ComicPageList {
  private readonly blocks = new PromiseCache<number, ComicPage[]>({ maxSize: CACHED_BLOCK_COUNT });

  constructor(
    private readonly orm: Orm,
    private readonly bookId: string,
    readonly count: number,
  ) {}

  async getPage(pageIndex: number): Promise<ComicPage> {
    const firstIndex = pageIndex - (pageIndex % PAGES_PER_BLOCK);
    const block = await this.blocks.getOrLoad(firstIndex, () =>
      listComicPages(this.orm, this.bookId, firstIndex, firstIndex + PAGES_PER_BLOCK - 1),
    );
    const page = block.find(({ index }) => index === pageIndex);
    if (!page) throw new AppError('book-missing', `book "${this.bookId}" has no pageIndex ${pageIndex}`);
    return page;
  }

  /** Lists the page at `pageIndex` and those around it, in order. */
  listNearbyPages(pageIndex: number): Promise<ComicPage[]> {
    const firstIndex = Math.max(pageIndex - NEARBY_PAGE_DISTANCE, 0);
    const lastIndex = Math.min(pageIndex + NEARBY_PAGE_DISTANCE, this.count - 1);
    return Promise.all(
      Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => this.getPage(firstIndex + offset)),
    );
  }
}

/** Returns the index of the screen that shows `page` in a paged mode. */
export function getSpreadIndex(page: ComicPage, isTwoPage: boolean): number {
  return isTwoPage ? page.spreadIndex : page.index;
}

/** Returns those of `pages` that are on the screen at `spreadIndex`. */
export function selectSpreadPages(
  pages: readonly ComicPage[],
  spreadIndex: number,
  isTwoPage: boolean,
): ComicPage[] {
  return pages.filter((page) => getSpreadIndex(page, isTwoPage) === spreadIndex);
}
