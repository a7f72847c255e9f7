import { Pressable, StyleSheet } from 'react-native';

import { AppText, type TextColor } from '../../../ui/controls/app-text';
import { Icon, type IconGlyph } from '../../../ui/controls/icon';
import { useTheme } from '../../../ui/theme/theme-context';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../ui/theme/tokens';

export const VALUE_BUTTON_MIN_WIDTH = TOUCH_TARGET_SIZE + SPACING.sm;
const COMPACT_ICON_SIZE = 18;
/** With larger text, the icon and the value would outgrow the bar. */
const MAX_FONT_SCALE = 1.4;

interface ValueButtonProps {
  icon: IconGlyph;
  label: string;
  value: string;
  color?: TextColor;
  onPress: () => void;
}

/** An icon button that shows its setting's current value under the icon. */
export function ValueButton({ icon, label, value, color, onPress }: ValueButtonProps) {
  const theme = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={value}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && { backgroundColor: theme.fill }]}
    >
      <Icon glyph={icon} color={color} size={COMPACT_ICON_SIZE} />
      <AppText variant="caption" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.value}>
        {value}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: VALUE_BUTTON_MIN_WIDTH,
    minHeight: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  value: { fontVariant: ['tabular-nums'] },
});
