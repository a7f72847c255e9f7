import { StyleSheet, View } from 'react-native';

import type { BookSummary } from '../../../store/queries/book-list';
import { AppText } from '../../../ui/controls/app-text';
import { formatPercent } from '../../../ui/strings/format';
import { useStrings } from '../../../ui/strings/language-context';
import { libraryStrings } from '../../../ui/strings/library';
import { useTheme } from '../../../ui/theme/theme-context';
import { RADIUS, SPACING } from '../../../ui/theme/tokens';

/** The format badge and the progress. */
export function BookStatus({ book }: { book: BookSummary }) {
  const theme = useTheme();
  const strings = useStrings(libraryStrings);
  const hasProgress = book.progress > 0;
  return (
    <View style={styles.row}>
      <View style={[styles.badge, { backgroundColor: theme.fill }]}>
        <AppText variant="caption" color="muted" isBold style={styles.badgeText}>
          {strings.formats[book.format]}
        </AppText>
      </View>
      <AppText variant="caption" color={hasProgress ? 'accent' : 'muted'}>
        {formatPercent(book.progress)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  badge: { paddingHorizontal: SPACING.xs, borderRadius: RADIUS.cover },
  badgeText: { fontSize: 10 },
});
