import { useCallback } from 'react';

import { listBookmarkIdsInRange, toggleBookmark } from '../../../library/bookmarks/text-bookmarks';
import { useServices } from '../../../library/services-context';
import { useAsyncValue } from '../../../ui/hooks/use-async-value';
import { BookmarkToggle } from '../../../ui/reader/bookmark-toggle';
import { useSessionState } from '../session/session-context';

/** Shows whether the text on screen has a bookmark, and adds or removes it. */
export function BookmarkButton() {
  const services = useServices();
  const book = useSessionState((state) => state.book);
  const document = useSessionState((state) => state.document);
  const visibleRange = useSessionState((state) => state.visibleRange);

  const loadIsBookmarked = useCallback(
    async () =>
      visibleRange !== null &&
      (await listBookmarkIdsInRange(services, { book, document }, visibleRange)).length > 0,
    [services, book, document, visibleRange],
  );
  const { value: isBookmarked } = useAsyncValue(loadIsBookmarked, services.events.bookmarksChanged.subscribe);

  async function togglePageBookmark() {
    if (visibleRange) await toggleBookmark(services, { book, document }, visibleRange);
  }

  return <BookmarkToggle isBookmarked={isBookmarked ?? false} onToggle={togglePageBookmark} />;
}
