import { useState, type ReactNode } from 'react';

import { restrictFilter } from '../../library/collection/overview';
import { useServices } from '../../library/services-context';
import { NO_FILTER } from '../../store/queries/book-list';
import type { ScreenProps } from '../../ui/routes';
import { ErrorScreen } from '../../ui/screen/error-screen';
import { LoadingView } from '../../ui/screen/loading-view';
import { Screen } from '../../ui/screen/screen';
import { commonStrings } from '../../ui/strings/common';
import { useStrings } from '../../ui/strings/language-context';
import { LibraryContent } from './library-content';
import { useLibraryData } from './list/use-library-data';
import { useSelection } from './list/use-selection';

interface LibraryScreenProps extends ScreenProps<'Library'> {
  /** Docked below the list. */
  miniPlayer: ReactNode;
  onExport: (bookId: string) => void;
}

export function LibraryScreen({ miniPlayer, onExport }: LibraryScreenProps) {
  const { events } = useServices();
  const strings = useStrings(commonStrings);
  const [filter, setFilter] = useState(NO_FILTER);
  const { page, overview, error, loadMoreBooks } = useLibraryData(filter);
  const selection = useSelection();

  if (error)
    return <ErrorScreen title={strings.appFailed} error={error} onRetry={events.booksChanged.emit} />;

  const validFilter = overview ? restrictFilter(filter, overview) : filter;
  if (validFilter !== filter) setFilter(validFilter);

  return (
    <Screen>
      {page && overview ? (
        <LibraryContent
          {...page}
          {...selection}
          overview={overview}
          filter={filter}
          onChangeFilter={setFilter}
          onEndReached={loadMoreBooks}
          onExport={onExport}
        />
      ) : (
        <LoadingView />
      )}
      {selection.selectedBooks === null && miniPlayer}
    </Screen>
  );
}
