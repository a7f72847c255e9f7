import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../theme/theme-context';
import { DISABLED_OPACITY, PRESSED_OPACITY, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { AppText } from './app-text';
import { Icon, type IconGlyph } from './icon';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'fill', foreground: 'text' },
  danger: { background: 'danger', foreground: 'onAccent' },
  plain: { background: null, foreground: 'accent' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconGlyph;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, variant = 'primary', icon, isDisabled, style }: ButtonProps) {
  const theme = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        background && { backgroundColor: theme[background] },
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {icon && <Icon glyph={icon} color={foreground} size={18} />}
      <AppText color={foreground} isBold style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
