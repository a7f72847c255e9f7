import { getTileCount, getTileIndexAt, getTileRegion } from '../../../core/formats/comic/tiles';
import type { ComicPosition } from '../../../core/locator';
import { clamp } from '../../../core/math';
import { getTileKey, type PageTile } from '../../../library/comics/comic-images';
import type { ComicPageList } from '../../../library/comics/comic-page-list';
import type { ComicPage } from '../../../store/schema/comic-pages';
import type { StripSource } from '../../../ui/strip/strip-window';

interface TileSourceOptions {
  /** The pages to continue into. Null limits the source to `initialPage`. */
  pages: ComicPageList | null;
  initialPage: ComicPage;
  /** In the pixels of `initialPage`. */
  initialOffsetY: number;
  stripWidth: number;
}

export function createTileSource(options: TileSourceOptions): StripSource<PageTile> {
  const { pages, initialPage, initialOffsetY, stripWidth } = options;
  const initialItem = { page: initialPage, tileIndex: getTileIndexAt(initialPage, initialOffsetY) };
  const region = getTileRegion(initialPage, initialItem.tileIndex);
  return {
    initialItem,
    initialOffset: ((initialOffsetY - region.y) / region.height) * getTileHeight(initialItem, stripWidth),
    getKey: getTileKey,
    getHeight: (tile) => getTileHeight(tile, stripWidth),
    async loadPreviousItem({ page, tileIndex }) {
      if (tileIndex > 0) return { page, tileIndex: tileIndex - 1 };
      if (!pages || page.index === 0) return null;
      const previousPage = await pages.getPage(page.index - 1);
      return { page: previousPage, tileIndex: getTileCount(previousPage) - 1 };
    },
    async loadNextItem({ page, tileIndex }) {
      if (tileIndex < getTileCount(page) - 1) return { page, tileIndex: tileIndex + 1 };
      if (!pages || page.index === pages.count - 1) return null;
      return { page: await pages.getPage(page.index + 1), tileIndex: 0 };
    },
  };
}

/** Returns the displayed height. It is a whole number, so that the edges of adjacent tiles coincide. */
export function getTileHeight({ page, tileIndex }: PageTile, stripWidth: number): number {
  return Math.max(Math.round((getTileRegion(page, tileIndex).height * stripWidth) / page.width), 1);
}

/** Converts a displayed distance from the top of `tile` to a position in its page. */
export function getPositionInTile(tile: PageTile, offset: number, stripWidth: number): ComicPosition {
  const region = getTileRegion(tile.page, tile.tileIndex);
  const fraction = clamp(offset / getTileHeight(tile, stripWidth), 0, 1);
  return { pageIndex: tile.page.index, offsetY: region.y + fraction * region.height };
}
