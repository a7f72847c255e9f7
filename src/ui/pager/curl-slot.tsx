import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { useTheme } from '../theme/theme-context';
import type { SlotProps } from './slots';

/** Horizontal distance between the fold's ends and its middle at mid-turn, as a fraction of the page width. */
const MAX_FOLD_SKEW = 0.25;

/**
 * A page that folds over along a tilted line. A rotated container clips everything right of the fold.
 * Inside it, the page is transformed back to its resting position, and the flap is its mirror image.
 */
export function CurlSlot({ index, pageIndex, position, size, children }: SlotProps) {
  const theme = useTheme();
  const { width, height } = size;
  const extent = width + height;

  const fold = useDerivedValue(() => {
    const turnFraction = Math.min(Math.max(position.get() - index, 0), 1);
    const intensity = Math.sin(turnFraction * Math.PI);
    return {
      x: width * (1 - turnFraction),
      radians: Number(Math.atan((intensity * MAX_FOLD_SKEW * width) / (height / 2)).toFixed(4)),
      opacity: Math.min(intensity * 20, 1),
    };
  });

  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: fold.get().x }, { rotate: `${fold.get().radians}rad` }],
  }));
  const pageStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-fold.get().radians}rad` }, { translateX: -fold.get().x }],
  }));
  const flapStyle = useAnimatedStyle(() => ({
    opacity: fold.get().opacity,
    transform: [{ scaleX: -1 }, { rotate: `${-fold.get().radians}rad` }, { translateX: -fold.get().x }],
  }));
  const shadowStyle = useAnimatedStyle(() => ({
    opacity: fold.get().opacity,
    transform: [{ translateX: fold.get().x }, { rotate: `${fold.get().radians}rad` }],
  }));

  const foldBounds = { top: height / 2 - extent, height: 2 * extent };
  const pageBounds = { left: extent, top: extent - height / 2, width, height };
  return (
    <View style={[StyleSheet.absoluteFill, index !== pageIndex && styles.inert]}>
      <Animated.View style={[styles.clip, foldBounds, { left: -extent, width: extent }, clipStyle]}>
        <Animated.View style={[styles.page, pageBounds, { backgroundColor: theme.page }, pageStyle]}>
          {children}
        </Animated.View>
        <Animated.View
          style={[styles.page, styles.flap, pageBounds, { backgroundColor: theme.fill }, flapStyle]}
        />
      </Animated.View>
      <Animated.View style={[styles.foldShadow, foldBounds, shadowStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  clip: { position: 'absolute', overflow: 'hidden', transformOrigin: 'right center' },
  page: { position: 'absolute', transformOrigin: 'left center' },
  flap: { pointerEvents: 'none', boxShadow: '0 0 18px rgba(0, 0, 0, 0.35)' },
  foldShadow: {
    position: 'absolute',
    left: 0,
    width: 1,
    pointerEvents: 'none',
    backgroundColor: 'rgba(0, 0, 0, 0.25)',
    boxShadow: '4px 0 24px 8px rgba(0, 0, 0, 0.3)',
  },
});
