import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../controls/app-text';
import { SPACING } from '../theme/tokens';

interface SettingFieldProps {
  label: string;
  valueText?: string;
  /** The control. Screen readers skip the caption, so the control must carry `label` itself. */
  children: ReactNode;
}

/** A full-width control under a caption. */
export function SettingField({ label, valueText, children }: SettingFieldProps) {
  return (
    <View style={styles.field}>
      <View aria-hidden style={styles.caption}>
        <AppText style={styles.label}>{label}</AppText>
        {valueText !== undefined && (
          <AppText variant="label" color="muted" style={styles.value}>
            {valueText}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  caption: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { fontVariant: ['tabular-nums'] },
});
