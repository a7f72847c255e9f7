import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/tokens';
import { ReaderBar } from './reader-bar';

interface ReaderChromeProps {
  areBarsVisible: boolean;
  topBar: ReactNode;
  bottomBar: ReactNode;
  /** A bar that covers the page's footer, and rides on the bottom bar while that shows. */
  dockedBar?: ReactNode;
  /** Floating controls, in rows at the bottom. Without a bar, the last row lies on the footer and hides no text. */
  children?: ReactNode;
}

/** The layer above a reader's pages. It never changes their size. */
export function ReaderChrome({ areBarsVisible, topBar, bottomBar, dockedBar, children }: ReaderChromeProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[StyleSheet.absoluteFill, styles.passThrough]}>
      <ReaderBar edge="top" isVisible={areBarsVisible}>
        {topBar}
      </ReaderBar>
      <View
        style={[
          styles.floatingControls,
          styles.passThrough,
          { marginLeft: insets.left, marginRight: insets.right },
        ]}
      >
        {children}
      </View>
      {dockedBar}
      <View style={[styles.bottomArea, styles.passThrough, { minHeight: insets.bottom }]}>
        <ReaderBar edge="bottom" isVisible={areBarsVisible}>
          {bottomBar}
        </ReaderBar>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  passThrough: { pointerEvents: 'box-none' },
  floatingControls: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-end',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  bottomArea: { justifyContent: 'flex-end' },
});
