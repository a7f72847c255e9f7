import { useCallback, useState } from 'react';

import { loadLibraryOverview } from '../../../library/collection/overview';
import { usePreferences, useServices } from '../../../library/services-context';
import { listBookSummaries, type BookFilter } from '../../../store/queries/book-list';
import { useAsyncValue } from '../../../ui/hooks/use-async-value';
import { useLibraryChanges } from './use-library-changes';

/** The first query loads only a few screens of books, so that its cost does not follow the library's size. */
const INITIAL_BOOK_LIMIT = 60;
const BOOK_LIMIT_GROWTH = 3;

/** Loads the books that match `filter`, and facts about the whole library. Both stay current. */
export function useLibraryData(filter: BookFilter) {
  const services = useServices();
  const { orm } = services.database;
  const sort = usePreferences((preferences) => preferences.app.librarySort);
  const subscribeToChanges = useLibraryChanges();
  const queryKey = JSON.stringify([filter, sort]);
  const [raisedLimit, setRaisedLimit] = useState<{ queryKey: string; limit: number } | null>(null);
  if (raisedLimit && raisedLimit.queryKey !== queryKey) setRaisedLimit(null);
  const limit = raisedLimit?.limit ?? INITIAL_BOOK_LIMIT;

  const loadPage = useCallback(
    async () => ({ queryKey, sort, books: await listBookSummaries(orm, filter, sort, limit) }),
    [orm, queryKey, filter, sort, limit],
  );
  const loadOverview = useCallback(() => loadLibraryOverview(services), [services]);
  const page = useAsyncValue(loadPage, subscribeToChanges);
  const overview = useAsyncValue(loadOverview, subscribeToChanges);

  const hasMoreBooks = page.value?.books.length === limit;
  const loadMoreBooks = useCallback(() => {
    if (hasMoreBooks) setRaisedLimit({ queryKey, limit: limit * BOOK_LIMIT_GROWTH });
  }, [hasMoreBooks, queryKey, limit]);

  return { page: page.value, overview: overview.value, error: page.error ?? overview.error, loadMoreBooks };
}
