import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme/theme-context';

/**
 * The root of a regular screen: clear of the status bar, side cutouts and the keyboard.
 * Content adds the bottom inset itself, so that lists scroll under the home bar.
 */
export function Screen({ children }: { children: ReactNode }) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  // Edge-to-edge Android does not resize the window for the keyboard, so both platforms need padding.
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.fill, { backgroundColor: theme.page }]}
    >
      <View
        style={[
          styles.fill,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
