import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../controls/segmented-control';
import { SPACING } from '../theme/tokens';
import { SettingField } from './setting-field';

type SegmentedRowProps<Value extends string> = ComponentProps<typeof SegmentedControl<Value>> & {
  /** A few words at the end of the caption. */
  note?: string;
};

export function SegmentedRow<Value extends string>({ note, ...controlProps }: SegmentedRowProps<Value>) {
  return (
    <SettingField label={controlProps.label} valueText={note}>
      <View style={styles.control}>
        <SegmentedControl {...controlProps} />
      </View>
    </SettingField>
  );
}

const styles = StyleSheet.create({ control: { paddingVertical: SPACING.sm } });
