import { useEffect } from 'react';
import { scrollTo, useFrameCallback, useSharedValue } from 'react-native-reanimated';

import type { AnimatedScroller } from './use-animated-scroller';

/** A larger difference from the requested offset means that the user or a rebase moved the scroll view. */
const MAX_DRIFT = 24;
const DEFAULT_FRAME_DURATION_MS = 16;
const MAX_FRAME_DURATION_MS = 50;

/** Scrolls down at `pixelsPerSecond`, on the UI thread. A speed of 0 stops it. */
export function useAutoScroll(
  { scrollViewRef, scrollOffset }: AnimatedScroller,
  pixelsPerSecond: number,
): void {
  // Scroll views round their offset, so the fractional part is accumulated here.
  const requestedOffset = useSharedValue(0);

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    if (Math.abs(scrollOffset.get() - requestedOffset.get()) > MAX_DRIFT) {
      requestedOffset.set(scrollOffset.get());
      return;
    }
    const seconds =
      Math.min(timeSincePreviousFrame ?? DEFAULT_FRAME_DURATION_MS, MAX_FRAME_DURATION_MS) / 1000;
    requestedOffset.set(requestedOffset.get() + seconds * pixelsPerSecond);
    scrollTo(scrollViewRef, 0, requestedOffset.get(), false);
  }, false);

  useEffect(() => {
    // A negative value counts as drift, so the first frame starts from the actual offset.
    requestedOffset.set(-2 * MAX_DRIFT);
    frameCallback.setActive(pixelsPerSecond > 0);
  }, [frameCallback, requestedOffset, pixelsPerSecond]);
}
