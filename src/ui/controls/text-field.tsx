import X from 'lucide-react-native/icons/x';
import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { commonStrings } from '../strings/common';
import { useStrings } from '../strings/language-context';
import { getTextInputColors } from '../theme/text-input-colors';
import { useTheme } from '../theme/theme-context';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, TYPE_SCALE } from '../theme/tokens';
import { Icon, type IconGlyph } from './icon';
import { IconButton } from './icon-button';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  /** The accessible name, and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  icon?: IconGlyph;
  ref?: Ref<TextInput>;
}

/** A single-line field with a clear button. */
export function TextField({ label, icon, ...inputProps }: TextFieldProps) {
  const theme = useTheme();
  const strings = useStrings(commonStrings);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.field,
        { backgroundColor: theme.fill, borderColor: isFocused ? theme.accent : theme.fill },
      ]}
    >
      {icon && <Icon glyph={icon} color="muted" size={18} />}
      <TextInput
        aria-label={label}
        placeholder={label}
        {...getTextInputColors(theme)}
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={2}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: theme.text }]}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          color="muted"
          label={strings.clear}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    padding: 0,
    fontSize: TYPE_SCALE.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
