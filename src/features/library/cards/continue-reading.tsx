import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, StyleSheet, View } from 'react-native';

import type { BookSummary } from '../../../store/queries/book-list';
import { AppText } from '../../../ui/controls/app-text';
import { Icon } from '../../../ui/controls/icon';
import { ProgressBar } from '../../../ui/controls/progress-bar';
import { formatPercent } from '../../../ui/strings/format';
import { useStrings } from '../../../ui/strings/language-context';
import { libraryStrings } from '../../../ui/strings/library';
import { useTheme } from '../../../ui/theme/theme-context';
import { PRESSED_OPACITY, SPACING } from '../../../ui/theme/tokens';
import { BookCover } from './book-cover';

const COVER_WIDTH = 32;

export function ContinueReading({
  book,
  onOpen,
}: {
  book: BookSummary;
  onOpen: (book: BookSummary) => void;
}) {
  const theme = useTheme();
  const strings = useStrings(libraryStrings);
  const percent = formatPercent(book.progress);
  return (
    <Pressable
      role="button"
      aria-label={`${strings.continueReading}: ${book.title}, ${percent}`}
      onPress={() => onOpen(book)}
      style={({ pressed }) => [styles.row, { borderColor: theme.border }, pressed && styles.pressed]}
    >
      <BookCover book={book} width={COVER_WIDTH} />
      <View style={styles.texts}>
        <AppText variant="caption" color="muted" numberOfLines={1}>
          {`${strings.continueReading} · ${percent}`}
        </AppText>
        <AppText isBold numberOfLines={1} style={styles.title}>
          {book.title}
        </AppText>
        <ProgressBar fraction={book.progress} />
      </View>
      <Icon glyph={ChevronRight} color="muted" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: SPACING.sm,
    marginBottom: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  texts: { flex: 1 },
  title: { marginBottom: SPACING.xs },
  pressed: { opacity: PRESSED_OPACITY },
});
