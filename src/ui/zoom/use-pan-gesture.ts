import { Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { constrainTransform, type ZoomLayout, type ZoomTransform } from './zoom-transform';

const EDGE_SWIPE_DISTANCE = 80;
/** An edge swipe must move this many times further horizontally than vertically. */
const EDGE_SWIPE_MIN_RATIO = 2;

export type SwipeDirection = 'left' | 'right';

interface PanOptions {
  transform: SharedValue<ZoomTransform>;
  layout: ZoomLayout;
  overflowY?: SharedValue<number>;
  onEdgeSwipe?: (direction: SwipeDirection) => void;
}

/** Creates the one-finger pan of zoomed content, which continues with momentum after the finger lifts. */
export function usePanGesture({ transform, layout, overflowY, onEdgeSwipe }: PanOptions) {
  // The total distance panned, without bounds. The finger and the momentum both drive it.
  const distanceX = useSharedValue(0);
  const distanceY = useSharedValue(0);
  const startX = useSharedValue(0);
  // The reaction can run once more after the momentum stops, which would cancel an animation of `transform`.
  const isPanning = useSharedValue(false);

  useAnimatedReaction(
    () => ({ x: distanceX.get(), y: distanceY.get() }),
    (distance, previous) => {
      if (previous === null || !isPanning.get()) return;
      const { scale, x, y } = transform.get();
      const requested = { scale, x: x + distance.x - previous.x, y: y + distance.y - previous.y };
      const constrained = constrainTransform(requested, layout);
      transform.set(constrained);
      overflowY?.set(overflowY.get() + (constrained.y - requested.y) / scale);
    },
  );

  function stopMomentum() {
    'worklet';
    isPanning.set(false);
    cancelAnimation(distanceX);
    cancelAnimation(distanceY);
  }

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onBegin(stopMomentum)
    .onStart(() => {
      isPanning.set(true);
      startX.set(transform.get().x);
    })
    .onChange((event) => {
      distanceX.set(distanceX.get() + event.changeX);
      distanceY.set(distanceY.get() + event.changeY);
    })
    .onEnd(({ translationX, translationY, velocityX, velocityY }, isCompleted) => {
      if (!isCompleted) return;
      const wasAtEdge = Math.abs(transform.get().x - startX.get()) < 1;
      const minDistance = Math.max(EDGE_SWIPE_DISTANCE, EDGE_SWIPE_MIN_RATIO * Math.abs(translationY));
      if (onEdgeSwipe && wasAtEdge && Math.abs(translationX) >= minDistance) {
        scheduleOnRN(onEdgeSwipe, translationX < 0 ? 'left' : 'right');
        return;
      }
      distanceX.set(withDecay({ velocity: velocityX }));
      distanceY.set(withDecay({ velocity: velocityY }));
    });

  return { pan, stopMomentum };
}
