import { useEffect } from 'react';
import type Animated from 'react-native-reanimated';
import {
  scrollTo,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
  type AnimatedRef,
} from 'react-native-reanimated';

/** A larger difference from the requested offset means that the user or a rebase moved the scroll view. */
const MAX_DRIFT = 12;
const MAX_FRAME_DURATION_MS = 50;

/** Scrolls down at `pixelsPerSecond`, on the UI thread; 0 stops it. `scrollTarget` is the view's last jump. */
export function useAutoScroll(
  scrollViewRef: AnimatedRef<Animated.ScrollView>,
  scrollTarget: { y: number },
  pixelsPerSecond: number,
): void {
  const actualOffset = useScrollOffset(scrollViewRef);
  // Scroll views round their offset, so the fractional part is accumulated here.
  const requestedOffset = useSharedValue(0);

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    const hasDrifted = Math.abs(actualOffset.get() - requestedOffset.get()) > MAX_DRIFT;
    if (hasDrifted || timeSincePreviousFrame === null) {
      requestedOffset.set(actualOffset.get());
      return;
    }
    const seconds = Math.min(timeSincePreviousFrame, MAX_FRAME_DURATION_MS) / 1000;
    requestedOffset.set(requestedOffset.get() + seconds * pixelsPerSecond);
    scrollTo(scrollViewRef, 0, requestedOffset.get(), false);
  }, false);

  // The offset is otherwise unknown until the first scroll event.
  useEffect(() => actualOffset.set(scrollTarget.y), [actualOffset, scrollTarget]);

  useEffect(() => frameCallback.setActive(pixelsPerSecond > 0), [frameCallback, pixelsPerSecond]);
}
