import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStrings } from '../../../ui/strings/language-context';
import { readAloudStrings } from '../../../ui/strings/read-aloud';
import { useTheme } from '../../../ui/theme/theme-context';
import { MAX_CONTENT_WIDTH, SPACING } from '../../../ui/theme/tokens';

interface PlayerFrameProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A full-width row of playback controls. */
export function PlayerFrame({ children, style }: PlayerFrameProps) {
  const theme = useTheme();
  const strings = useStrings(readAloudStrings);
  const insets = useSafeAreaInsets();
  const frameStyle = {
    paddingLeft: insets.left + SPACING.xs,
    paddingRight: insets.right + SPACING.xs,
    backgroundColor: theme.page,
    borderColor: theme.border,
  };
  return (
    <View role="region" aria-label={strings.controls} style={[styles.frame, frameStyle, style]}>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch', alignItems: 'center', borderTopWidth: StyleSheet.hairlineWidth },
  row: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, flexDirection: 'row', alignItems: 'center' },
});
