import { createContext, use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { Size } from '../../core/ports/images';

const TABLET_MIN_SIZE = 600;

const ScreenSizeContext = createContext<Size>({ width: 0, height: 0 });

/** Measures the root view, so that a reader knows its exact size before its first layout. */
export function ScreenSizeProvider({ children }: { children: ReactNode }) {
  const frame = useSafeAreaFrame();
  const [size, setSize] = useState({ width: frame.width, height: frame.height });
  return (
    <View
      style={styles.root}
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      <ScreenSizeContext value={size}>{children}</ScreenSizeContext>
    </View>
  );
}

/** Returns the size of a full screen, including the areas under the system bars. */
export function useScreenSize(): Size {
  return use(ScreenSizeContext);
}

export function isTabletSize({ width, height }: Size): boolean {
  return Math.min(width, height) >= TABLET_MIN_SIZE;
}

const styles = StyleSheet.create({ root: { flex: 1 } });
