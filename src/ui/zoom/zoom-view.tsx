import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { EASE_OUT_TIMING } from '../theme/motion';
import { createTapGesture } from './tap-gesture';
import { usePanGesture, type SwipeDirection } from './use-pan-gesture';
import { usePinchGesture } from './use-pinch-gesture';
import {
  IDENTITY_TRANSFORM,
  scaleAboutPoint,
  type Point,
  type ZoomLayout,
  type ZoomTransform,
} from './zoom-transform';

export const DOUBLE_TAP_SCALE = 2;

interface ZoomViewProps extends ZoomLayout {
  /** Fills the viewport. Swipes and scrolling inside it must be disabled while `isZoomed`. */
  children: ReactNode | ((isZoomed: boolean) => ReactNode);
  /** A change of this value returns the scale to 1, as does a change of `viewportSize`. */
  resetKey?: string | number;
  /** Called for a tap, in viewport coordinates, once it cannot become a double tap. */
  onTap?: (point: Point) => void;
  /** While not zoomed, a tap this close to the left or right edge is reported without that delay. */
  immediateTapMargin?: number;
  /** Called for a horizontal swipe that starts with the zoomed content already panned to its edge. */
  onEdgeSwipe?: (direction: SwipeDirection) => void;
  /** Accumulates the pan past the top (negative) and bottom bounds, unscaled, for content that scrolls. */
  overflowY?: SharedValue<number>;
}

/** Zooms its children on a double tap or a pinch, and pans them while zoomed. It all runs on the UI thread. */
export function ZoomView(props: ZoomViewProps) {
  const { viewportSize, contentSize, children, resetKey, immediateTapMargin = 0 } = props;
  const { onTap, onEdgeSwipe, overflowY } = props;
  const layout = { viewportSize, contentSize };
  const transform = useSharedValue<ZoomTransform>(IDENTITY_TRANSFORM);
  const [isZoomed, setIsZoomed] = useState(false);
  const { pan, stopMomentum } = usePanGesture({ transform, layout, overflowY, onEdgeSwipe });

  function animateTransform({ scale, x, y }: ZoomTransform) {
    'worklet';
    stopMomentum();
    transform.set(withTiming({ scale, x, y }, EASE_OUT_TIMING));
    scheduleOnRN(setIsZoomed, scale > 1);
  }

  function toggleZoom(point: Point) {
    'worklet';
    animateTransform(
      isZoomed ? IDENTITY_TRANSFORM : scaleAboutPoint(transform.get(), DOUBLE_TAP_SCALE, point, layout),
    );
  }

  const resetZoom = useEffectEvent(() => {
    if (isZoomed) scheduleOnUI(animateTransform, IDENTITY_TRANSFORM);
  });
  useEffect(() => resetZoom(), [resetKey, viewportSize.width, viewportSize.height]);

  const pinch = usePinchGesture({ transform, layout, onSettle: animateTransform });
  const tap = createTapGesture({
    immediateMargin: isZoomed ? 0 : immediateTapMargin,
    onTap,
    onDoubleTap: toggleZoom,
  });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan.enabled(isZoomed)), tap)}>
      <View style={[styles.viewport, viewportSize]}>
        <Animated.View style={[styles.content, animatedStyle]}>
          {typeof children === 'function' ? children(isZoomed) : children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { overflow: 'hidden' }, content: { flex: 1 } });
