import { Gesture, State, type PinchGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import {
  IDENTITY_TRANSFORM,
  scaleAboutPoint,
  type Point,
  type ZoomLayout,
  type ZoomTransform,
} from './zoom-transform';

/** A pinch that ends below this scale returns to 1, because it looks unzoomed but would block page turns. */
const MIN_ZOOMED_SCALE = 1.1;

interface PinchOptions {
  transform: SharedValue<ZoomTransform>;
  layout: ZoomLayout;
  /** A worklet that receives the transform at which the content should come to rest. */
  onSettle: (target: ZoomTransform) => void;
}

export function usePinchGesture({ transform, layout, onSettle }: PinchOptions): PinchGesture {
  const previousFocalPoint = useSharedValue<Point | null>(null);

  return Gesture.Pinch()
    .onTouchesMove((event, stateManager) => {
      // A scroll view among the children would take the touches before the pinch reached its own threshold.
      if (event.numberOfTouches === 2 && event.state !== State.ACTIVE) stateManager.activate();
    })
    .onChange((event) => {
      // When one finger lifts, the focal point jumps to the other.
      if (event.numberOfPointers !== 2) {
        previousFocalPoint.set(null);
        return;
      }
      const focalPoint = { x: event.focalX, y: event.focalY };
      const previous = previousFocalPoint.get() ?? focalPoint;
      const { scale, x, y } = transform.get();
      const moved = { scale, x: x + focalPoint.x - previous.x, y: y + focalPoint.y - previous.y };
      transform.set(scaleAboutPoint(moved, scale * event.scaleChange, focalPoint, layout));
      previousFocalPoint.set(focalPoint);
    })
    .onEnd(() => {
      previousFocalPoint.set(null);
      onSettle(transform.get().scale < MIN_ZOOMED_SCALE ? IDENTITY_TRANSFORM : transform.get());
    });
}
