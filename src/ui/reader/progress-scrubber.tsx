import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../controls/app-text';
import { Slider } from '../controls/slider';
import { useStrings } from '../strings/language-context';
import { readerStrings } from '../strings/reader';
import { SPACING } from '../theme/tokens';

interface ProgressScrubberProps extends Omit<ComponentProps<typeof Slider>, 'label'> {
  /** The chapter or episode at `value`. */
  title: string;
}

/** The content of a reader's bottom bar. The labels are above the slider, where a thumb does not cover them. */
export function ProgressScrubber({ title, ...sliderProps }: ProgressScrubberProps) {
  const strings = useStrings(readerStrings);
  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <AppText variant="label" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="label" color="muted">
          {sliderProps.valueText}
        </AppText>
      </View>
      <Slider label={strings.progress} {...sliderProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  labels: { flexDirection: 'row', gap: SPACING.lg },
  title: { flex: 1 },
});
