import { Platform, type TextInputProps } from 'react-native';

import type { Palette } from './palettes';

export function getTextInputColors(theme: Palette): TextInputProps {
  return {
    placeholderTextColor: theme.muted,
    cursorColor: theme.accent,
    selectionHandleColor: theme.accent,
    // iOS derives the caret and a translucent selection from this colour; Android paints it opaque behind the text.
    selectionColor: Platform.OS === 'ios' ? theme.accent : theme.highlight,
    keyboardAppearance: theme.isDark ? 'dark' : 'light',
  };
}
