import { Pressable, StyleSheet } from 'react-native';

import { useTheme } from '../theme/theme-context';
import { DISABLED_OPACITY, RADIUS, TOUCH_TARGET_SIZE } from '../theme/tokens';
import type { TextColor } from './app-text';
import { Icon, type IconGlyph } from './icon';

interface IconButtonProps {
  icon: IconGlyph;
  label: string;
  onPress: () => void;
  color?: TextColor;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, isFilled, isDisabled }: IconButtonProps) {
  const theme = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        pressed && { backgroundColor: theme.fill },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon glyph={icon} color={color} isFilled={isFilled} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: DISABLED_OPACITY },
});
