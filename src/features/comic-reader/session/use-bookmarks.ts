import { useCallback } from 'react';

import { useServices } from '../../../library/services-context';
import { listBookmarks } from '../../../store/queries/bookmarks';
import type { Bookmark } from '../../../store/schema/bookmarks';
import { useAsyncValue, type AsyncValue } from '../../../ui/hooks/use-async-value';
import { useComicSession } from './session-context';

export function useBookmarks(): AsyncValue<Bookmark[]> {
  const { database, events } = useServices();
  const bookId = useComicSession().book.id;
  const loadBookmarks = useCallback(() => listBookmarks(database.orm, bookId), [database, bookId]);
  return useAsyncValue(loadBookmarks, events.bookmarksChanged.subscribe);
}
