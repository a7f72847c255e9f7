import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from './zoom-transform';

const DOUBLE_TAP_MAX_DELAY_MS = 220;
/** The two taps of a double tap rarely land on the same point. */
const DOUBLE_TAP_MAX_DISTANCE = 40;
const TAP_MAX_DISTANCE = 10;

interface TapOptions {
  /** Width of the areas at the left and right edge that have no double tap, and so no delay. */
  immediateMargin: number;
  onTap?: (point: Point) => void;
  /** A worklet. */
  onDoubleTap: (point: Point) => void;
}

export function createTapGesture({ immediateMargin, onTap, onDoubleTap }: TapOptions): ComposedGesture {
  function createSingleTap() {
    return Gesture.Tap()
      .maxDistance(TAP_MAX_DISTANCE)
      .onStart(({ x, y }) => {
        if (onTap) scheduleOnRN(onTap, { x, y });
      });
  }

  const centerArea = { horizontal: -immediateMargin };
  const doubleTap = Gesture.Tap()
    .hitSlop(centerArea)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_MAX_DELAY_MS)
    .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
    .onStart(({ x, y }) => onDoubleTap({ x, y }));

  const hasMargins = immediateMargin > 0;
  return Gesture.Race(
    Gesture.Exclusive(doubleTap, createSingleTap().hitSlop(centerArea)),
    createSingleTap().enabled(hasMargins).hitSlop({ left: 0, width: immediateMargin }),
    createSingleTap().enabled(hasMargins).hitSlop({ right: 0, width: immediateMargin }),
  );
}
