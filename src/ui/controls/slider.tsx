import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { snapToRange, type NumericRange } from '../../core/math';
import { useTheme } from '../theme/theme-context';
import { RADIUS, TOUCH_TARGET_SIZE } from '../theme/tokens';

const THUMB_SIZE = 20;
const TRACK_HEIGHT = 4;
/** A screen reader or keyboard crosses the range in at most this many steps. */
const MAX_ADJUSTMENT_STEPS = 100;
const STEPS_BY_KEY: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  End: Infinity,
  Home: -Infinity,
};

interface SliderProps {
  label: string;
  range: NumericRange;
  value: number;
  /** The value as a screen reader announces it. */
  valueText: string;
  /** Called with each new value, also during a drag. */
  onChange?: (value: number) => void;
  /** Called once with the final value of a drag, tap or key press. */
  onCommit?: (value: number) => void;
  /** Puts the minimum on the right. */
  isReversed?: boolean;
}

export function Slider({ label, range, value, valueText, onChange, onCommit, isReversed }: SliderProps) {
  const theme = useTheme();
  const [width, setWidth] = useState(0);
  const [dragValue, setDragValue] = useState<number | null>(null);
  const span = range.max - range.min;
  const shownValue = dragValue ?? value;
  const fraction = span > 0 ? (shownValue - range.min) / span : 0;

  function getValueAt(x: number): number {
    const trackFraction = (x - THUMB_SIZE / 2) / Math.max(width - THUMB_SIZE, 1);
    return snapToRange(range.min + (isReversed ? 1 - trackFraction : trackFraction) * span, range);
  }

  function dragTo(x: number) {
    const newValue = getValueAt(x);
    if (newValue === dragValue) return;
    setDragValue(newValue);
    onChange?.(newValue);
  }

  function commitValue(newValue: number) {
    onChange?.(newValue);
    onCommit?.(newValue);
    setDragValue(null);
  }

  function adjustValue(stepCount: number) {
    commitValue(snapToRange(value + stepCount * Math.max(range.step, span / MAX_ADJUSTMENT_STEPS), range));
  }

  // A vertical drag fails the pan, so that scrolling a list of sliders changes none of them.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onUpdate((event) => dragTo(event.x))
    .onEnd((event) => commitValue(getValueAt(event.x)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onStart((event) => commitValue(getValueAt(event.x)));

  // React Native supports onKeyDown on View, but its TypeScript types omit it.
  const keyboardProps = {
    onKeyDown(event: { nativeEvent: { key: string }; preventDefault(): void }) {
      const stepCount = STEPS_BY_KEY[event.nativeEvent.key];
      if (stepCount === undefined) return;
      event.preventDefault();
      adjustValue(stepCount);
    },
  };

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={toAccessibleValue(range.min, range)}
        aria-valuemax={toAccessibleValue(range.max, range)}
        aria-valuenow={toAccessibleValue(shownValue, range)}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={(event) => adjustValue(event.nativeEvent.actionName === 'increment' ? 1 : -1)}
        tabIndex={0}
        {...keyboardProps}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={[styles.slider, isReversed && styles.reversed]}
      >
        <View style={[styles.track, { flexGrow: fraction, backgroundColor: theme.accent }]} />
        <View
          style={[styles.thumb, { backgroundColor: theme.accent }, dragValue !== null && styles.activeThumb]}
        />
        <View style={[styles.track, { flexGrow: 1 - fraction, backgroundColor: theme.border }]} />
      </View>
    </GestureDetector>
  );
}

/** Native accessibility values are integers, and a fraction throws. Fractional ranges are given in steps. */
function toAccessibleValue(value: number, { step }: NumericRange): number {
  return Math.round(value / Math.min(step, 1));
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center' },
  reversed: { flexDirection: 'row-reverse' },
  track: { height: TRACK_HEIGHT, borderRadius: RADIUS.pill, marginHorizontal: -1 },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.pill, zIndex: 1 },
  activeThumb: { transform: [{ scale: 1.25 }] },
});
