import { useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';

/** A press that moves further than this is a swipe or a scroll. */
const MAX_TAP_DISTANCE = 10;

export interface Point {
  x: number;
  y: number;
}

export interface TapHandlers {
  onTap: (point: Point) => void;
  onLongPress: (point: Point) => void;
}

/**
 * Reports presses, in screen coordinates, that no link or image among its children takes.
 * Never put a scroll view inside it: a native one does not scroll while an ancestor is the touch responder.
 */
export function TapSurface({ onTap, onLongPress, children }: TapHandlers & { children?: ReactNode }) {
  const startPointRef = useRef<Point>({ x: 0, y: 0 });

  function recordStartPoint({ nativeEvent }: GestureResponderEvent): boolean {
    startPointRef.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    return false;
  }

  function handlePress({ nativeEvent }: GestureResponderEvent) {
    const { x, y } = startPointRef.current;
    if (Math.hypot(nativeEvent.pageX - x, nativeEvent.pageY - y) <= MAX_TAP_DISTANCE) onTap({ x, y });
  }

  return (
    <View style={StyleSheet.absoluteFill} onStartShouldSetResponderCapture={recordStartPoint}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        android_disableSound
        onPress={handlePress}
        onLongPress={() => onLongPress(startPointRef.current)}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Pressable>
    </View>
  );
}
