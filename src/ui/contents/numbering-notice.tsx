import ChevronDown from 'lucide-react-native/icons/chevron-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Pressable, StyleSheet } from 'react-native';

import type { NumberingIssue } from '../../core/text/chapters/numbering-issues';
import { AppText } from '../controls/app-text';
import { Icon } from '../controls/icon';
import { contentsStrings } from '../strings/contents';
import { useStrings } from '../strings/language-context';
import { useTheme } from '../theme/theme-context';
import { SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';

const LISTED_ISSUE_COUNT = 3;

interface NumberingNoticeProps {
  issues: readonly NumberingIssue[];
  onPress: () => void;
}

/** Sums up the missing and repeated numbers. */
export function NumberingNotice({ issues, onPress }: NumberingNoticeProps) {
  const theme = useTheme();
  const strings = useStrings(contentsStrings);

  const summary = (['missing', 'repeated'] as const)
    .flatMap((kind) => {
      const ranges = issues.filter((issue) => issue.kind === kind).map(formatIssueNumbers);
      const listedRanges = ranges.slice(0, LISTED_ISSUE_COUNT).join(', ');
      const unlistedCount = ranges.length - LISTED_ISSUE_COUNT;
      const numbers = unlistedCount > 0 ? strings.andMore(listedRanges, unlistedCount) : listedRanges;
      return ranges.length > 0 ? strings.numberingIssues[kind](numbers) : [];
    })
    .join('\n');

  return (
    <Pressable
      role="button"
      aria-label={summary}
      accessibilityHint={strings.showNextIssue}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.notice,
        { borderColor: theme.border },
        pressed && { backgroundColor: theme.fill },
      ]}
    >
      <Icon glyph={TriangleAlert} color="danger" size={18} />
      <AppText variant="label" style={styles.summary}>
        {summary}
      </AppText>
      <Icon glyph={ChevronDown} color="muted" size={18} />
    </Pressable>
  );
}

export function formatIssueNumbers({ firstNumber, lastNumber }: NumberingIssue): string {
  return firstNumber === lastNumber ? String(firstNumber) : `${firstNumber}–${lastNumber}`;
}

const styles = StyleSheet.create({
  notice: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  summary: { flex: 1 },
});
