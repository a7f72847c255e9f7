import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_TITLE_LENGTH } from '../../../core/importing/titles';
import { LIBRARY_SORTS } from '../../../core/preferences';
import { usePreferences, useServices } from '../../../library/services-context';
import { IconButton } from '../../../ui/controls/icon-button';
import { TextField } from '../../../ui/controls/text-field';
import { MenuSheet } from '../../../ui/overlays/menu-sheet';
import { useStrings } from '../../../ui/strings/language-context';
import { libraryStrings } from '../../../ui/strings/library';
import { SPACING } from '../../../ui/theme/tokens';

interface SearchBarProps {
  searchText: string;
  onChangeSearchText: (text: string) => void;
}

/** The title search, the sort menu and the layout switch. */
export function SearchBar({ searchText, onChangeSearchText }: SearchBarProps) {
  const { preferences } = useServices();
  const strings = useStrings(libraryStrings);
  const { librarySort, libraryLayout } = usePreferences(({ app }) => app);
  const [isSortMenuOpen, setIsSortMenuOpen] = useState(false);
  const otherLayout = libraryLayout === 'grid' ? 'list' : 'grid';
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <TextField
          icon={Search}
          label={strings.search}
          placeholder={strings.searchPlaceholder}
          enterKeyHint="search"
          maxLength={MAX_TITLE_LENGTH}
          value={searchText}
          onChangeText={onChangeSearchText}
        />
      </View>
      <IconButton icon={ArrowUpDown} label={strings.sort} onPress={() => setIsSortMenuOpen(true)} />
      <IconButton
        icon={otherLayout === 'grid' ? LayoutGrid : List}
        label={strings.showLayout[otherLayout]}
        onPress={() => preferences.updateAppPrefs({ libraryLayout: otherLayout })}
      />
      {isSortMenuOpen && (
        <MenuSheet
          title={strings.sort}
          items={LIBRARY_SORTS.map((sort) => ({
            label: strings.sorts[sort],
            isChecked: sort === librarySort,
            onPress: () => preferences.updateAppPrefs({ librarySort: sort }),
          }))}
          onClose={() => setIsSortMenuOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingBottom: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  field: { flex: 1, marginRight: SPACING.xs },
});
