import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { LibraryOverview } from '../../../library/collection/overview';
import type { BookFilter } from '../../../store/queries/book-list';
import { FilterBar } from './filter-bar';
import { SearchBar } from './search-bar';

const MIN_SINGLE_ROW_WIDTH = 740;

interface QueryControlsProps {
  filter: BookFilter;
  overview: LibraryOverview;
  onChange: (filter: BookFilter) => void;
}

/** The search bar and the filters. They share a row where there is room, as on a phone in landscape. */
export function QueryControls({ filter, overview, onChange }: QueryControlsProps) {
  const isSingleRow = useWindowDimensions().width >= MIN_SINGLE_ROW_WIDTH;
  return (
    <View style={isSingleRow && styles.row}>
      <View style={isSingleRow && styles.search}>
        <SearchBar
          searchText={filter.searchText}
          onChangeSearchText={(searchText) => onChange({ ...filter, searchText })}
        />
      </View>
      {overview.hasFilters && (
        <View style={isSingleRow && styles.filters}>
          <FilterBar filter={filter} shelves={overview.shelves} onChange={onChange} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  search: { flex: 1 },
  filters: { maxWidth: '55%' },
});
