import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { memo, useEffect, useState } from 'react';

import type { LibrarySort } from '../../core/preferences';
import type { LibraryOverview } from '../../library/collection/overview';
import { useServices } from '../../library/services-context';
import {
  listBookSummaries,
  NO_FILTER,
  type BookFilter,
  type BookSummary,
} from '../../store/queries/book-list';
import { useToast } from '../../ui/overlays/toast-context';
import type { RouteParams } from '../../ui/routes';
import { ActionOverlay } from './actions/action-overlay';
import type { LibraryAction } from './actions/library-action';
import { LibraryHeader, SelectionHeader } from './bars/library-header';
import { QueryControls } from './bars/query-controls';
import { SelectionBar } from './bars/selection-bar';
import { ContinueReading } from './cards/continue-reading';
import { BookList } from './list/book-list';
import { EmptyLibrary, NoMatchingBooks } from './list/empty-states';
import type { BookSelection } from './list/use-selection';
import { useOpenBook } from './use-open-book';

interface LibraryContentProps extends BookSelection {
  books: readonly BookSummary[];
  sort: LibrarySort;
  queryKey: string;
  overview: LibraryOverview;
  filter: BookFilter;
  onChangeFilter: (filter: BookFilter) => void;
  onEndReached: () => void;
  onExport: (bookId: string) => void;
}

/** Memoized, so that navigating to a reader does not render the library again. */
export const LibraryContent = memo(function LibraryContent(props: LibraryContentProps) {
  const { books, sort, queryKey, overview, filter, onChangeFilter, onEndReached, onExport } = props;
  const { selectedBooks, selectBooks, toggleBook, endSelection } = props;
  const { shelves, bookToContinue } = overview;
  const { database } = useServices();
  const navigation = useNavigation<NavigationProp<RouteParams>>();
  const openBook = useOpenBook();
  const { showError } = useToast();
  const [action, setAction] = useState<LibraryAction | null>(null);
  const hasBooks = overview.bookCount > 0;
  const showsShortcut = bookToContinue && filter.searchText === '';

  // A book that another app opens can cover the library while a sheet is open.
  useEffect(() => navigation.addListener('blur', () => setAction(null)), [navigation]);

  return (
    <>
      {selectedBooks ? (
        <SelectionHeader
          selectedCount={selectedBooks.size}
          onSelectAll={() => listBookSummaries(database.orm, filter, 'title').then(selectBooks, showError)}
          onDone={endSelection}
        />
      ) : (
        <LibraryHeader
          hasBooks={hasBooks}
          onShowSettings={() => navigation.navigate('Settings')}
          onShowOptions={() =>
            setAction({ kind: 'library-menu', shelf: shelves.find(({ id }) => id === filter.shelfId) })
          }
        />
      )}
      {!hasBooks && <EmptyLibrary />}
      {hasBooks && (
        <>
          <QueryControls filter={filter} overview={overview} onChange={onChangeFilter} />
          {books.length === 0 ? (
            <NoMatchingBooks onShowAll={() => onChangeFilter(NO_FILTER)} />
          ) : (
            <BookList
              books={books}
              sort={sort}
              queryKey={queryKey}
              header={showsShortcut ? <ContinueReading book={bookToContinue} onOpen={openBook} /> : null}
              selectedBooks={selectedBooks}
              onPressBook={selectedBooks ? toggleBook : openBook}
              onChangeAction={setAction}
              onEndReached={onEndReached}
            />
          )}
        </>
      )}
      {selectedBooks && (
        <SelectionBar
          isDisabled={selectedBooks.size === 0}
          onChoose={(kind) => setAction({ kind, books: [...selectedBooks.values()] })}
        />
      )}
      {action && (
        <ActionOverlay
          action={action}
          shelves={shelves}
          onChangeAction={setAction}
          onSelectBooks={selectBooks}
          onEndSelection={endSelection}
          onExport={onExport}
        />
      )}
    </>
  );
});
