import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../controls/segmented-control';
import { SPACING } from '../theme/tokens';
import { SettingField } from './setting-field';

export function SegmentedRow<Value extends string>(props: ComponentProps<typeof SegmentedControl<Value>>) {
  return (
    <SettingField label={props.label}>
      <View style={styles.control}>
        <SegmentedControl {...props} />
      </View>
    </SettingField>
  );
}

const styles = StyleSheet.create({ control: { paddingVertical: SPACING.sm } });
