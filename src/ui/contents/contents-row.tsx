import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../controls/app-text';
import { useTheme } from '../theme/theme-context';
import { PRESSED_OPACITY, SPACING } from '../theme/tokens';

export const CONTENTS_ROW_HEIGHT = 48;
const MAX_INDENT_DEPTH = 4;

interface ContentsRowProps {
  title: string;
  depth: number;
  positionLabel: string;
  /** Describes a missing or repeated number at this entry. */
  warning: string | undefined;
  isCurrent: boolean;
  onPress: () => void;
}

export function ContentsRow({ title, depth, positionLabel, warning, isCurrent, onPress }: ContentsRowProps) {
  const theme = useTheme();
  return (
    <Pressable
      role="button"
      testID="contents-entry"
      aria-label={title}
      aria-current={isCurrent}
      accessibilityState={{ selected: isCurrent }}
      accessibilityHint={warning ?? positionLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.row,
        { paddingLeft: SPACING.lg * (1 + Math.min(depth, MAX_INDENT_DEPTH)) },
        (isCurrent || pressed) && { backgroundColor: theme.fill },
        pressed && styles.pressed,
      ]}
    >
      <View style={styles.texts}>
        <AppText color={isCurrent ? 'accent' : 'text'} isBold={isCurrent} numberOfLines={2}>
          {title}
        </AppText>
        {warning !== undefined && (
          <AppText variant="caption" color="danger">
            {warning}
          </AppText>
        )}
      </View>
      <AppText variant="label" color="muted" style={styles.position}>
        {positionLabel}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTENTS_ROW_HEIGHT,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: { flex: 1 },
  position: { fontVariant: ['tabular-nums'] },
  pressed: { opacity: PRESSED_OPACITY },
});
