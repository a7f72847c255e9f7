import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { BookSummary } from '../../../store/queries/book-list';
import { AppText } from '../../../ui/controls/app-text';
import { useTheme } from '../../../ui/theme/theme-context';
import { SPACING, TOUCH_TARGET_SIZE, TYPE_SCALE } from '../../../ui/theme/tokens';
import { BookCover } from './book-cover';
import { BookStatus } from './book-status';
import { SelectionMark } from './selection-mark';

const ROW_COVER_WIDTH = 48;
const TITLE_LINE_COUNT = 2;

interface CardLayoutProps {
  book: BookSummary;
  /** Undefined unless the library is selecting books. */
  isSelected: boolean | undefined;
}

export function GridCardLayout({ book, isSelected, coverWidth }: CardLayoutProps & { coverWidth: number }) {
  // Every cell has the same height, because FlashList keeps a row's measured height when books change places.
  const titleHeight = TITLE_LINE_COUNT * TYPE_SCALE.label.lineHeight * useWindowDimensions().fontScale;
  return (
    <View style={styles.cell}>
      <BookCover book={book} width={coverWidth} />
      <View style={styles.cellStatus}>
        <BookStatus book={book} />
      </View>
      <AppText variant="label" numberOfLines={TITLE_LINE_COUNT} style={{ minHeight: titleHeight }}>
        {book.title}
      </AppText>
      {isSelected !== undefined && <SelectionMark isSelected={isSelected} style={styles.cellMark} />}
    </View>
  );
}

export function RowCardLayout({ book, isSelected }: CardLayoutProps) {
  const theme = useTheme();
  return (
    <View style={[styles.row, { borderColor: theme.border }]}>
      <BookCover book={book} width={ROW_COVER_WIDTH} />
      <View style={styles.rowTexts}>
        <AppText numberOfLines={2}>{book.title}</AppText>
        <BookStatus book={book} />
      </View>
      <View style={styles.rowEnd}>
        {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingVertical: SPACING.sm },
  cellStatus: { marginTop: 10, marginBottom: SPACING.xs },
  cellMark: { position: 'absolute', top: SPACING.md, right: SPACING.xs },
  row: {
    paddingVertical: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  rowTexts: { flex: 1, marginLeft: SPACING.lg, gap: SPACING.xs },
  rowEnd: { width: TOUCH_TARGET_SIZE, alignItems: 'flex-end' },
});
