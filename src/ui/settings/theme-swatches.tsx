import { Pressable, StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { THEME_NAMES } from '../../core/preferences';
import { commonStrings } from '../strings/common';
import { displayStrings } from '../strings/display';
import { useStrings } from '../strings/language-context';
import { PALETTES } from '../theme/palettes';
import { useTheme } from '../theme/theme-context';
import { PRESSED_OPACITY, RADIUS, SPACING, TOUCH_TARGET_SIZE, TYPE_SCALE } from '../theme/tokens';
import type { ReaderPrefsProps } from './reader-prefs-props';
import { SettingField } from './setting-field';

/** A narrower window shows the swatches in two rows, so that each keeps a full touch target. */
const SINGLE_ROW_WINDOW_WIDTH = THEME_NAMES.length * TOUCH_TARGET_SIZE + 2 * SPACING.xs;

export function ThemeSwatches({ prefs, onChange, label }: ReaderPrefsProps<'theme'> & { label?: string }) {
  const theme = useTheme();
  const { themeNames } = useStrings(commonStrings);
  const { background } = useStrings(displayStrings);
  const isSingleRow = useWindowDimensions().width >= SINGLE_ROW_WINDOW_WIDTH;
  return (
    <SettingField label={label ?? background} valueText={themeNames[prefs.theme]}>
      <View
        role="radiogroup"
        aria-label={label ?? background}
        style={[styles.group, isSingleRow ? styles.singleRow : styles.twoRows]}
      >
        {THEME_NAMES.map((name) => (
          <Pressable
            key={name}
            role="radio"
            aria-label={themeNames[name]}
            aria-checked={name === prefs.theme}
            onPress={() => onChange({ theme: name })}
            style={({ pressed }) => [!isSingleRow && styles.quarterCell, pressed && styles.pressed]}
          >
            <View style={[styles.ring, name === prefs.theme && { borderColor: theme.accent }]}>
              <View
                style={[styles.swatch, { backgroundColor: PALETTES[name].page, borderColor: theme.muted }]}
              >
                <Text
                  aria-hidden
                  allowFontScaling={false}
                  style={[styles.sample, { color: PALETTES[name].text }]}
                >
                  Aa
                </Text>
              </View>
            </View>
          </Pressable>
        ))}
      </View>
    </SettingField>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: SPACING.sm, flexDirection: 'row' },
  singleRow: {
    width: '100%',
    minWidth: THEME_NAMES.length * TOUCH_TARGET_SIZE,
    alignSelf: 'center',
    justifyContent: 'space-between',
  },
  twoRows: { flexWrap: 'wrap', rowGap: SPACING.xs },
  quarterCell: { width: '25%', alignItems: 'center' },
  ring: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.pill,
  },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.pill,
  },
  sample: TYPE_SCALE.caption,
  pressed: { opacity: PRESSED_OPACITY },
});
