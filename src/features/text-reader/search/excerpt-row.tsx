import { use, useCallback, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { AppError } from '../../../core/errors';
import { useServices } from '../../../library/services-context';
import { findChapterAtOffset, getChapterTitle } from '../../../store/queries/chapters';
import { AppText } from '../../../ui/controls/app-text';
import { useAsyncValue } from '../../../ui/hooks/use-async-value';
import { describeError } from '../../../ui/strings/errors';
import { formatPercent } from '../../../ui/strings/format';
import { LanguageContext } from '../../../ui/strings/language-context';
import { useTheme } from '../../../ui/theme/theme-context';
import { SPACING } from '../../../ui/theme/tokens';
import { useSession } from '../session/session-context';

interface ExcerptRowProps {
  sourceOffset: number;
  progress: number;
  onPress: () => void;
  isSelected?: boolean;
  testID?: string;
  /** A control at the end of the row. */
  action?: ReactNode;
  /** The excerpt. */
  children: ReactNode;
}

/** A list row for a position in the book: an excerpt, with its chapter and percentage. */
export function ExcerptRow({
  sourceOffset,
  progress,
  onPress,
  isSelected,
  testID,
  action,
  children,
}: ExcerptRowProps) {
  const theme = useTheme();
  const { database, events } = useServices();
  const { bookId } = useSession();
  const loadChapter = useCallback(
    () => findChapterAtOffset(database.orm, bookId, sourceOffset),
    [database, bookId, sourceOffset],
  );
  const { value: chapter } = useAsyncValue(loadChapter, events.chaptersChanged.subscribe);

  return (
    <View style={[styles.row, { borderColor: theme.border }]}>
      <Pressable
        testID={testID}
        role="button"
        onPress={() => onPress()}
        style={({ pressed }) => [styles.content, (pressed || isSelected) && { backgroundColor: theme.fill }]}
      >
        {children}
        <AppText variant="caption" color="muted" numberOfLines={1}>
          {formatPercent(progress)}
          {chapter && ` · ${getChapterTitle(chapter)}`}
        </AppText>
      </Pressable>
      {action}
    </View>
  );
}

/** Takes the space of an `ExcerptRow` whose excerpt is still loading or has failed to load. */
export function PendingExcerptRow({ error }: { error: AppError | undefined }) {
  const theme = useTheme();
  const language = use(LanguageContext);
  return (
    <View style={[styles.row, { borderColor: theme.border }]}>
      <View style={styles.content}>
        {error && <AppText color="danger">{describeError(error, language)}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: StyleSheet.hairlineWidth },
  content: {
    flex: 1,
    // Two lines of excerpt and the caption, so that most rows keep their height when they load.
    minHeight: 88,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
