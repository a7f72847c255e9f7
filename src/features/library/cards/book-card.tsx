import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import type { LibraryLayout } from '../../../core/preferences';
import type { BookSummary } from '../../../store/queries/book-list';
import { IconButton } from '../../../ui/controls/icon-button';
import { formatPercent } from '../../../ui/strings/format';
import { useStrings } from '../../../ui/strings/language-context';
import { libraryStrings } from '../../../ui/strings/library';
import { PRESSED_OPACITY, SPACING } from '../../../ui/theme/tokens';
import { getCoverHeight } from './book-cover';
import { GridCardLayout, RowCardLayout } from './card-layouts';

export const CARD_PADDING = SPACING.sm;

interface BookCardProps {
  book: BookSummary;
  layout: LibraryLayout;
  /** The width of the card's content. */
  width: number;
  /** Undefined unless the library is selecting books. */
  isSelected: boolean | undefined;
  onPress: (book: BookSummary) => void;
  onShowMenu: (book: BookSummary) => void;
}

export const BookCard = memo(function BookCard(props: BookCardProps) {
  const { book, layout, width, isSelected, onPress, onShowMenu } = props;
  const strings = useStrings(libraryStrings);
  const isSelecting = isSelected !== undefined;
  const besideStatus = { top: getCoverHeight(width) + SPACING.xs };
  return (
    <View>
      <Pressable
        testID="book-card"
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        aria-label={`${book.title}, ${strings.formats[book.format]}, ${formatPercent(book.progress)}`}
        onPress={() => onPress(book)}
        onLongPress={isSelecting ? undefined : () => onShowMenu(book)}
        style={({ pressed }) => [styles.card, pressed && styles.pressed]}
      >
        {layout === 'grid' ? (
          <GridCardLayout book={book} isSelected={isSelected} coverWidth={width} />
        ) : (
          <RowCardLayout book={book} isSelected={isSelected} />
        )}
      </Pressable>
      {!isSelecting && (
        <View style={[styles.menuButton, layout === 'grid' ? besideStatus : styles.centered]}>
          <IconButton
            icon={Ellipsis}
            color="muted"
            label={strings.bookOptions(book.title)}
            onPress={() => onShowMenu(book)}
          />
        </View>
      )}
    </View>
  );
}, haveEqualProps);

/** Each query returns new objects, so books are compared by their fields. */
function haveEqualProps({ book, ...props }: BookCardProps, { book: nextBook, ...nextProps }: BookCardProps) {
  return shallow(book, nextBook) && shallow(props, nextProps);
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: CARD_PADDING, userSelect: 'none' },
  pressed: { opacity: PRESSED_OPACITY },
  menuButton: { position: 'absolute', right: -SPACING.xs, pointerEvents: 'box-none' },
  centered: { top: 0, bottom: 0, justifyContent: 'center' },
});
