import { useEffect, type ComponentProps } from 'react';
import { AccessibilityInfo, Platform, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './app-text';

interface LiveTextProps extends ComponentProps<typeof AppText> {
  children: string;
  /** Set it while the text changes too often to be spoken. */
  isSilent?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
}

/** Text that a screen reader speaks when it changes. */
export function LiveText({ children, isSilent, containerStyle, ...textProps }: LiveTextProps) {
  // iOS has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios' && !isSilent) AccessibilityInfo.announceForAccessibility(children);
  }, [children, isSilent]);

  // React Native reads `aria-live` on a View, but not on a Text.
  return (
    <View aria-live={isSilent ? 'off' : 'polite'} collapsable={false} style={containerStyle}>
      <AppText {...textProps}>{children}</AppText>
    </View>
  );
}
