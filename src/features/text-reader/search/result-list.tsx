import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SearchResults } from '../../../core/text/search/search-results';
import { formatCount } from '../../../ui/strings/format';
import { ResultPager } from './result-pager';
import { ResultRow } from './result-row';
import { useBookSearch } from './use-book-search';

/** A list keeps a layout record for each row, so millions of matches are shown a page at a time. */
const ROWS_PER_PAGE = 1000;

interface ResultListProps {
  results: SearchResults;
  /** At least 1. */
  matchCount: number;
  onOpenMatch: (index: number) => void;
}

/** Lists the matches. It opens at the one that the reader last went to. */
export function ResultList({ results, matchCount, onOpenMatch }: ResultListProps) {
  const insets = useSafeAreaInsets();
  const search = useBookSearch();
  const [selectedIndex] = useState(search.store.getState().selection?.index ?? null);
  const [requestedPageIndex, setRequestedPageIndex] = useState(
    Math.floor((selectedIndex ?? 0) / ROWS_PER_PAGE),
  );

  const pageCount = Math.ceil(matchCount / ROWS_PER_PAGE);
  const pageIndex = Math.min(requestedPageIndex, pageCount - 1);
  const firstIndex = pageIndex * ROWS_PER_PAGE;
  const rowCount = Math.min(matchCount - firstIndex, ROWS_PER_PAGE);
  const matchIndexes = useMemo(
    () => Array.from({ length: rowCount }, (_, rowIndex) => firstIndex + rowIndex),
    [firstIndex, rowCount],
  );
  const selectedRowIndex = selectedIndex === null ? -1 : matchIndexes.indexOf(selectedIndex);

  return (
    <>
      <FlashList
        key={pageIndex}
        data={matchIndexes}
        initialScrollIndex={selectedRowIndex > 0 ? selectedRowIndex : undefined}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: pageCount > 1 ? 0 : insets.bottom }}
        renderItem={({ item: index }) => (
          <ResultRow
            results={results}
            index={index}
            isSelected={index === selectedIndex}
            onPress={onOpenMatch}
          />
        )}
      />
      {pageCount > 1 && (
        <ResultPager
          pageIndex={pageIndex}
          pageCount={pageCount}
          rangeText={`${formatCount(firstIndex + 1)}–${formatCount(firstIndex + rowCount)}`}
          onChange={setRequestedPageIndex}
        />
      )}
    </>
  );
}
