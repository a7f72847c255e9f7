import QuickLRU from 'quick-lru';

import { createSerialQueue } from '../async/serial-queue';
import { getDisplayOffset, getPositionInParagraph } from '../text/paragraph';
import { iterateParagraphsBackward } from '../text/paragraph-iteration';
import { comparePositions, type TextPosition } from '../text/positions';
import { getPositionKey, type Page } from './page';
import { fillPageBackward, fillPageForward } from './page-filling';
import type { Typesetter } from './typesetter';

const CACHED_PAGE_COUNT = 200;
/** How far back, in characters, a chapter start is looked for. It covers an episode of a web serial. */
const MAX_REFILL_DISTANCE = 8000;

/** Returns the page that starts with the line holding `anchor`, or the last page if no text follows it. */
export async function layOutOriginPage(typesetter: Typesetter, anchor: TextPosition): Promise<Page> {
  const emptyPage = {
    fragments: [],
    range: { start: anchor, end: anchor },
    nextStart: null,
    stackedHeight: 0,
  };
  return (
    (await fillPageForward(typesetter, anchor, null)) ??
    (await fillPageBackward(typesetter, anchor)) ??
    emptyPage
  );
}

/** Extends a sequence of pages from an origin page in both directions, and remembers their breaks. */
export class Paginator {
  private readonly pagesByStart = new QuickLRU<string, Page>({ maxSize: CACHED_PAGE_COUNT });
  private readonly pagesByNextStart = new QuickLRU<string, Page>({ maxSize: CACHED_PAGE_COUNT });
  private readonly enqueue = createSerialQueue();

  constructor(
    private readonly typesetter: Typesetter,
    private readonly originPage: Page,
  ) {
    this.cachePage(originPage);
  }

  async getNextPage(page: Page): Promise<Page | null> {
    if (!page.nextStart) return null;
    const origin = this.originPage.range.start;
    const limit = comparePositions(page.nextStart, origin) < 0 ? origin : null;
    const cachedPage = this.pagesByStart.get(getPositionKey(page.nextStart));
    return this.cachePage(cachedPage ?? (await fillPageForward(this.typesetter, page.nextStart, limit)));
  }

  getPreviousPage(page: Page): Promise<Page | null> {
    const end = page.range.start;
    return this.enqueue(async () =>
      this.cachePage(this.pagesByNextStart.get(getPositionKey(end)) ?? (await this.layOutPageBefore(end))),
    );
  }

  /**
   * Fills forwards from a nearby chapter start, which reproduces the pages that the reader saw on the way to
   * `end`. Deeper in a chapter it fills one page backwards, so that the cost stays bounded and the page is full.
   */
  private async layOutPageBefore(end: TextPosition): Promise<Page | null> {
    let start = await this.findNearbyPageBreak(end);
    if (!start) return fillPageBackward(this.typesetter, end);

    let page: Page | null = null;
    while (start && comparePositions(start, end) < 0) {
      page = this.cachePage(await fillPageForward(this.typesetter, start, end));
      start = page?.nextStart ?? null;
    }
    return page;
  }

  private async findNearbyPageBreak(end: TextPosition): Promise<TextPosition | null> {
    let distance = 0;
    let start: TextPosition | null = null;
    for await (const paragraph of iterateParagraphsBackward(this.typesetter.document, end)) {
      distance += getDisplayOffset(paragraph, end);
      if (distance > MAX_REFILL_DISTANCE) return null;
      start = getPositionInParagraph(paragraph, 0);
      if (paragraph.startsPage) break;
    }
    return start;
  }

  private cachePage(page: Page | null): Page | null {
    if (page) this.pagesByStart.set(getPositionKey(page.range.start), page);
    if (page?.nextStart) this.pagesByNextStart.set(getPositionKey(page.nextStart), page);
    return page;
  }
}
