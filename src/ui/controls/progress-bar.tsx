import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme-context';
import { RADIUS } from '../theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Omit it where adjacent text states the progress; screen readers then skip the bar. */
  label?: string;
}

export function ProgressBar({ fraction, label }: ProgressBarProps) {
  const theme = useTheme();
  return (
    <View
      role="progressbar"
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.track, { backgroundColor: theme.border }]}
    >
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: theme.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 3, borderRadius: RADIUS.pill, overflow: 'hidden' },
  bar: { height: '100%' },
});
