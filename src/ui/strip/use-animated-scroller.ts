import { useLayoutEffect } from 'react';
import type Animated from 'react-native-reanimated';
import {
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useScrollOffset,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';

/** A scroll view as the UI thread sees it. */
export interface AnimatedScroller {
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
  scrollOffset: SharedValue<number>;
}

/** Jumps to `scrollTarget` whenever its identity changes. */
export function useAnimatedScroller(scrollTarget: { y: number }): AnimatedScroller {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollViewRef);

  useLayoutEffect(() => {
    // The offset would otherwise be stale until the next scroll event.
    scrollOffset.set(scrollTarget.y);
    scrollViewRef.current?.scrollTo({ y: scrollTarget.y, animated: false });
  }, [scrollViewRef, scrollOffset, scrollTarget]);

  return { scrollViewRef, scrollOffset };
}

/** Scrolls by each change of `panDistance`, within 0 and `maxOffset`. */
export function usePanScroll(
  { scrollViewRef, scrollOffset }: AnimatedScroller,
  panDistance: SharedValue<number> | undefined,
  maxOffset: number,
): void {
  useAnimatedReaction(
    () => panDistance?.get() ?? null,
    (distance, previousDistance) => {
      if (distance === null || previousDistance === null || distance === previousDistance) return;
      scrollOffset.set(Math.min(Math.max(scrollOffset.get() + distance - previousDistance, 0), maxOffset));
      scrollTo(scrollViewRef, 0, scrollOffset.get(), false);
    },
  );
}
