import { isTallStrip } from '../../core/formats/comic/page-shapes';
import { parseComicLocator } from '../../core/locator';
import { listBookmarks } from '../../store/queries/bookmarks';
import { findChapterAtOffset } from '../../store/queries/chapters';
import type { Bookmark } from '../../store/schema/bookmarks';
import { addBookmark, removeBookmarks } from '../bookmarks/bookmarks';
import type { LibraryContext } from '../context';
import { getSpreadIndex, selectSpreadPages } from './comic-page-list';
import type { ComicSession, ComicSessionState } from './comic-session';

export function isBookmarkInView(bookmark: Bookmark, state: ComicSessionState, isTwoPage: boolean): boolean {
  const { pageIndex, offsetY } = parseComicLocator(bookmark.locator);
  const { page, nearbyPages, position } = state;
  // A strip spans many screens, so it can hold many bookmarks. Its width is about half a screen's height.
  if (isTallStrip(page)) return pageIndex === page.index && Math.abs(offsetY - position.offsetY) < page.width;
  const spreadPages = selectSpreadPages(nearbyPages, getSpreadIndex(page, isTwoPage), isTwoPage);
  return spreadPages.some(({ index }) => index === pageIndex);
}

/** Removes the bookmarks in view, or adds one at the reading position if there is none. */
export async function toggleComicBookmark(
  context: LibraryContext,
  session: ComicSession,
  isTwoPage: boolean,
): Promise<void> {
  const { orm } = context.database;
  const bookId = session.book.id;
  const state = session.store.getState();
  const storedPosition = session.getStoredPosition();
  const idsInView = (await listBookmarks(orm, bookId))
    .filter((bookmark) => isBookmarkInView(bookmark, state, isTwoPage))
    .map(({ id }) => id);
  if (idsInView.length > 0) return removeBookmarks(context, bookId, idsInView);

  const episode = await findChapterAtOffset(orm, bookId, state.position.pageIndex);
  const excerpt = episode?.title ?? '';
  await addBookmark(context, { bookId, kind: 'manual', encoding: null, excerpt, ...storedPosition });
}
