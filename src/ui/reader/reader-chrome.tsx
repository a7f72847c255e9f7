import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/tokens';
import { ReaderBar } from './reader-bar';

/** Keeps floating controls above a page's footer while the bottom bar is hidden. */
const FOOTER_CLEARANCE = 32;

interface ReaderChromeProps {
  areBarsVisible: boolean;
  topBar: ReactNode;
  bottomBar: ReactNode;
  /** A bar that covers the page's footer, and rides on the bottom bar while that shows. */
  dockedBar?: ReactNode;
  /** Floating controls, stacked above the bottom bar. */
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
      <View
        style={[
          styles.bottomArea,
          styles.passThrough,
          { minHeight: insets.bottom + (dockedBar ? 0 : FOOTER_CLEARANCE) },
        ]}
      >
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
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
  bottomArea: { justifyContent: 'flex-end' },
});
