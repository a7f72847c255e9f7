import { StyleSheet, Text, type TextProps } from 'react-native';

import { useTheme } from '../theme/theme-context';
import { TYPE_SCALE } from '../theme/tokens';

export type TextColor = 'text' | 'muted' | 'accent' | 'onAccent' | 'danger';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPE_SCALE;
  color?: TextColor;
  isBold?: boolean;
}

/** Text of the UI. It follows the system text size, up to twice the default. */
export function AppText({ variant = 'body', color = 'text', isBold, style, ...textProps }: AppTextProps) {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
      style={[styles[variant], isBold && styles.bold, { color: theme[color] }, style]}
    />
  );
}

const styles = StyleSheet.create({ ...TYPE_SCALE, bold: { fontWeight: '600' } });
