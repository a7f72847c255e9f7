import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../ui/controls/app-text';
import { formatPercent } from '../../../ui/strings/format';
import { SPACING } from '../../../ui/theme/tokens';
import { useSessionState } from '../session/session-context';
import { useChapterTitle } from '../session/use-chapter-title';
import { FOOTER_HEIGHT } from './page-geometry';
import type { TextLayout } from './use-text-layout';

export function PageFooter({ layout, children }: { layout: TextLayout; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const chapterTitle = useChapterTitle();
  const pageNumber = useSessionState((state) => state.pageNumber);
  const progress = useSessionState((state) => state.position.progress);
  const { textArea, screenSize, isScrolling } = layout;
  const bounds = {
    bottom: insets.bottom,
    paddingLeft: Math.max(textArea.x, SPACING.md),
    paddingRight: Math.max(screenSize.width - textArea.x - textArea.width, SPACING.md),
  };
  return (
    <View style={[styles.footer, bounds]}>
      <AppText
        testID="footer-chapter"
        variant="caption"
        color="muted"
        numberOfLines={1}
        style={styles.chapter}
      >
        {chapterTitle}
      </AppText>
      {!isScrolling && (
        <AppText testID="footer-page-number" variant="caption" color="muted">
          {pageNumber}
        </AppText>
      )}
      <AppText testID="footer-percent" variant="caption" color="muted" style={!isScrolling && styles.percent}>
        {formatPercent(progress)}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: FOOTER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  chapter: { flex: 1 },
  percent: { flex: 1, textAlign: 'right' },
});
