import { useEffect } from 'react';
import { useStore } from 'zustand';

import { getBookSearch, type BookSearch } from '../../../library/search/book-search';
import { useServices } from '../../../library/services-context';
import { useSession } from '../session/session-context';

export function useBookSearch(): BookSearch {
  return getBookSearch(useServices(), useSession());
}

/** Runs the search again after each change of the text, for as long as the caller shows its results. */
export function useSearchRefresh(search: BookSearch): void {
  const isStale = useStore(search.store, (state) => state.status === 'stale');
  useEffect(() => {
    if (isStale) void search.refreshIfStale();
  }, [search, isStale]);
}
