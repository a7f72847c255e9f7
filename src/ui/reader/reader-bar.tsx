import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from '../theme/theme-context';

const SLIDE_DISTANCE = 8;
const FADE_TIMING = { duration: 120 };

interface ReaderBarProps {
  edge: 'top' | 'bottom';
  isVisible: boolean;
  children: ReactNode;
}

/** A toolbar that floats over the page. Its children are mounted only while it shows. */
export function ReaderBar({ edge, isVisible, children }: ReaderBarProps) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const opacity = useSharedValue(0);
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    opacity.set(
      withTiming(isVisible ? 1 : 0, FADE_TIMING, (isFinished) => {
        if (isFinished && !isVisible) scheduleOnRN(setIsMounted, false);
      }),
    );
  }, [opacity, isVisible]);

  const hiddenOffset = edge === 'top' ? -SLIDE_DISTANCE : SLIDE_DISTANCE;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateY: (1 - opacity.get()) * hiddenOffset }],
  }));

  if (!isMounted) return null;
  return (
    <Animated.View
      aria-hidden={!isVisible}
      style={[
        edge === 'top'
          ? [styles.top, { paddingTop: insets.top }]
          : [styles.bottom, { paddingBottom: insets.bottom }],
        {
          paddingLeft: insets.left,
          paddingRight: insets.right,
          backgroundColor: theme.surface,
          borderColor: theme.border,
        },
        !isVisible && [styles.exiting, { [edge]: 0 }],
        animatedStyle,
      ]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // A fading bar leaves the layout at once. Otherwise the controls above it would move later, under a finger.
  exiting: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  top: { borderBottomWidth: StyleSheet.hairlineWidth },
  bottom: { borderTopWidth: StyleSheet.hairlineWidth },
});
