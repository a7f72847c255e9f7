import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { TurnDirection } from '../../core/tap-zones';
import { EASE_OUT_TIMING } from '../theme/motion';

const ACTIVATION_DISTANCE = 12;
const TURN_DISTANCE = 60;
/** The release velocity is extrapolated over this time, so that a short flick turns the page. */
const VELOCITY_PROJECTION_SECONDS = 0.15;

interface SwipeOptions {
  /** The fractional index of the page in view. */
  position: SharedValue<number>;
  pageIndex: number;
  minIndex: number;
  maxIndex: number;
  pageWidth: number;
  isReversed: boolean;
  isEnabled: boolean;
  onTurn: (direction: TurnDirection) => void;
}

export function createSwipeGesture(options: SwipeOptions): PanGesture {
  const { position, pageIndex, minIndex, maxIndex, pageWidth, isReversed, isEnabled, onTurn } = options;
  const forwardSign = isReversed ? 1 : -1;

  function clampIndex(index: number): number {
    'worklet';
    return Math.min(Math.max(index, minIndex), maxIndex);
  }

  return Gesture.Pan()
    .enabled(isEnabled)
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate((event) => position.set(clampIndex(pageIndex + (forwardSign * event.translationX) / pageWidth)))
    .onEnd((event, isCompleted) => {
      const dragDistance = forwardSign * event.translationX;
      const direction = dragDistance > 0 ? 1 : -1;
      const projectedDistance = dragDistance + forwardSign * event.velocityX * VELOCITY_PROJECTION_SECONDS;
      const shouldTurn = isCompleted && direction * projectedDistance >= TURN_DISTANCE;
      position.set(withTiming(clampIndex(shouldTurn ? pageIndex + direction : pageIndex), EASE_OUT_TIMING));
      if (shouldTurn) scheduleOnRN(onTurn, direction);
    });
}
