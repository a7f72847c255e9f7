import { useCallback } from 'react';

import type { TextPosition } from '../../../core/text/positions';
import { addBookmark, removeBookmarks } from '../../../library/bookmarks/bookmarks';
import { resolveStoredPosition } from '../../../library/reading/book-document';
import { useServices } from '../../../library/services-context';
import { listBookmarks } from '../../../store/queries/bookmarks';
import { BookmarkList } from '../../../ui/contents/bookmark-list';
import { LoadState } from '../../../ui/contents/load-state';
import { useAsyncValue } from '../../../ui/hooks/use-async-value';
import { formatPercent } from '../../../ui/strings/format';
import { useSession } from '../session/session-context';

export function BookmarksTab({ onJump }: { onJump: (target: Promise<TextPosition>) => void }) {
  const services = useServices();
  const { bookId, store } = useSession();
  const loadBookmarks = useCallback(() => listBookmarks(services.database.orm, bookId), [services, bookId]);
  const { value: bookmarks, error } = useAsyncValue(
    loadBookmarks,
    services.events.bookmarksChanged.subscribe,
  );

  if (!bookmarks) return <LoadState error={error} />;
  return (
    <BookmarkList
      bookmarks={bookmarks}
      getPositionLabel={({ progress }) => formatPercent(progress)}
      onSelect={(bookmark) => onJump(resolveStoredPosition(store.getState(), bookmark))}
      onRemove={(bookmark) => removeBookmarks(services, bookId, [bookmark.id])}
      onRestore={(bookmark) => addBookmark(services, bookmark)}
    />
  );
}
