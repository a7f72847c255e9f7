import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LibraryLayout, LibrarySort } from '../../../core/preferences';
import { usePreferences } from '../../../library/services-context';
import type { BookSummary } from '../../../store/queries/book-list';
import { isTabletSize } from '../../../ui/screen/screen-size';
import { SPACING } from '../../../ui/theme/tokens';
import type { LibraryAction } from '../actions/library-action';
import { BookCard, CARD_PADDING } from '../cards/book-card';

const LIST_PADDING = SPACING.lg - CARD_PADDING;
const MIN_COLUMN_WIDTHS: Record<LibraryLayout, number> = { grid: 114, list: 360 };
const TABLET_COLUMN_SCALE = 1.3;
/** A book that moves to the top must come into view. */
const NO_SCROLL_ANCHORING = { disabled: true };

interface BookListProps {
  books: readonly BookSummary[];
  /** The order that `books` is in. */
  sort: LibrarySort;
  /** The list scrolls to the top when this changes. */
  queryKey: string;
  header: ReactElement | null;
  /** Null unless the library is selecting books. */
  selectedBooks: ReadonlyMap<string, BookSummary> | null;
  onPressBook: (book: BookSummary) => void;
  onChangeAction: (action: LibraryAction) => void;
  onEndReached: () => void;
}

export function BookList(props: BookListProps) {
  const { books, sort, queryKey, header, selectedBooks, onPressBook, onChangeAction, onEndReached } = props;
  const layout = usePreferences((preferences) => preferences.app.libraryLayout);
  const { columnCount, cardWidth } = useColumns(layout);
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<BookSummary>>(null);

  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [queryKey]);

  const showMenu = useCallback(
    (book: BookSummary) => onChangeAction({ kind: 'book-menu', book }),
    [onChangeAction],
  );
  const renderCard = useCallback<ListRenderItem<BookSummary>>(
    ({ item }) => (
      <BookCard
        book={item}
        layout={layout}
        width={cardWidth}
        isSelected={selectedBooks?.has(item.id)}
        onPress={onPressBook}
        onShowMenu={showMenu}
      />
    ),
    [layout, cardWidth, selectedBooks, onPressBook, showMenu],
  );

  // Cells are keyed by index and remounted for a new sort, which keeps their focus order the visual one.
  return (
    <FlashList
      key={`${layout} ${sort}`}
      ref={listRef}
      data={books}
      numColumns={columnCount}
      renderItem={renderCard}
      ListHeaderComponent={header}
      onEndReached={onEndReached}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: LIST_PADDING, paddingBottom: insets.bottom + SPACING.lg }}
    />
  );
}

function useColumns(layout: LibraryLayout) {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const listWidth = width - insets.left - insets.right - 2 * LIST_PADDING;
  const deviceScale = isTabletSize({ width, height }) ? TABLET_COLUMN_SCALE : 1;
  const minColumnWidth = MIN_COLUMN_WIDTHS[layout] * Math.max(deviceScale, fontScale);
  const columnCount = Math.max(Math.floor(listWidth / minColumnWidth), layout === 'grid' ? 2 : 1);
  return { columnCount, cardWidth: Math.floor(listWidth / columnCount) - 2 * CARD_PADDING };
}
