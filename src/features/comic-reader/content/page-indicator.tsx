import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../ui/controls/app-text';
import { useTheme } from '../../../ui/theme/theme-context';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../ui/theme/tokens';
import { useComicSession } from '../session/session-context';
import { formatPageLabel, useVisiblePages } from '../session/use-visible-pages';

interface PageIndicatorProps {
  /** False while the bottom bar shows the same label. */
  isLabelVisible: boolean;
  children: ReactNode;
}

/** The footer with "n/N". The label has its own background, because it can lie over the artwork. */
export function PageIndicator({ isLabelVisible, children }: PageIndicatorProps) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const pageCount = useComicSession().pages.count;
  const { firstIndex, lastIndex } = useVisiblePages();
  return (
    <View style={[styles.footer, { bottom: insets.bottom, left: insets.left, right: insets.right }]}>
      {isLabelVisible && (
        <View style={[styles.label, { backgroundColor: theme.page }]}>
          <AppText testID="comic-page-label" variant="caption" color="muted">
            {formatPageLabel(pageCount, firstIndex, lastIndex)}
          </AppText>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  label: { paddingHorizontal: SPACING.sm, paddingVertical: 2, borderRadius: RADIUS.pill },
});
