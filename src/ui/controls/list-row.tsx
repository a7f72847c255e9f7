import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme-context';
import { DISABLED_OPACITY, SPACING } from '../theme/tokens';
import { AppText, type TextColor } from './app-text';
import { Icon, type IconGlyph } from './icon';

interface ListRowProps {
  label: string;
  onPress: () => void;
  description?: string;
  icon?: IconGlyph;
  color?: TextColor;
  /** A 'radio' row shows a check mark while `isChecked`. */
  role?: 'button' | 'radio' | 'switch';
  isChecked?: boolean;
  isDisabled?: boolean;
  /** Non-interactive content at the end of the row. */
  trailing?: ReactNode;
}

export function ListRow(props: ListRowProps) {
  const {
    label,
    onPress,
    description,
    icon,
    color,
    role = 'button',
    isChecked,
    isDisabled,
    trailing,
  } = props;
  const theme = useTheme();
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.row,
        pressed && { backgroundColor: theme.fill },
        isDisabled && styles.disabled,
      ]}
    >
      {icon && <Icon glyph={icon} color={color} />}
      <View style={styles.texts}>
        <AppText color={color}>{label}</AppText>
        {description ? (
          <AppText variant="label" color="muted">
            {description}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {role === 'radio' && isChecked && <Icon glyph={Check} color="accent" />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: { flex: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
