import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Size } from '../../core/ports/images';

export interface SlotProps {
  /** The index of this slot's page. */
  index: number;
  /** The index of the current page. */
  pageIndex: number;
  /** The animated, fractional index of the page in view. */
  position: SharedValue<number>;
  size: Size;
  children: ReactNode;
}

export function SlideSlot({ index, position, size: { width }, children }: SlotProps) {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * width }],
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>;
}

export function StaticSlot({ index, pageIndex, size: { width }, children }: SlotProps) {
  return (
    <View style={[StyleSheet.absoluteFill, { transform: [{ translateX: (index - pageIndex) * width }] }]}>
      {children}
    </View>
  );
}
