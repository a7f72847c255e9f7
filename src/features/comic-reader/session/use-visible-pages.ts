import { getSpreadIndex, selectSpreadPages } from '../../../library/comics/comic-page-list';
import { useReaderPrefs } from '../../../library/services-context';
import type { ComicPage } from '../../../store/schema/comic-pages';
import { useScreenSize } from '../../../ui/screen/screen-size';
import { useComicSession, useComicState } from './session-context';

interface PageRange {
  firstIndex: number;
  lastIndex: number;
}

export function useIsTwoPage(): boolean {
  const { width, height } = useScreenSize();
  const { twoPageSpread } = useReaderPrefs(useComicSession().book.id);
  const isWebtoon = useComicState((state) => state.readingMode === 'webtoon');
  return twoPageSpread && !isWebtoon && width > height;
}

/** Returns the current page, or both pages of the current spread. */
export function useSpreadPages(): ComicPage[] {
  const isTwoPage = useIsTwoPage();
  const page = useComicState((state) => state.page);
  const nearbyPages = useComicState((state) => state.nearbyPages);
  return selectSpreadPages(nearbyPages, getSpreadIndex(page, isTwoPage), isTwoPage);
}

/** Returns the indexes that the page label shows. */
export function useVisiblePages(): PageRange {
  const lastPageIndex = useComicSession().pages.count - 1;
  const indexes = useSpreadPages().map(({ index }) => index);
  const isScrolledToEnd = useComicState((state) => state.isAtEnd && state.readingMode === 'webtoon');
  // A short last page never reaches the top of the screen, which is where the position is taken.
  if (isScrolledToEnd) return { firstIndex: lastPageIndex, lastIndex: lastPageIndex };
  return { firstIndex: Math.min(...indexes), lastIndex: Math.max(...indexes) };
}

/** Formats one page as "2/20", and a spread as "2–3/20". */
export function formatPageLabel(pageCount: number, firstIndex: number, lastIndex = firstIndex): string {
  const pageNumbers = firstIndex === lastIndex ? `${firstIndex + 1}` : `${firstIndex + 1}–${lastIndex + 1}`;
  return `${pageNumbers}/${pageCount}`;
}
