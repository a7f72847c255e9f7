import { Pressable, StyleSheet, View } from 'react-native';

import { PREF_RANGES } from '../../core/preferences';
import { AppText } from '../controls/app-text';
import { Slider } from '../controls/slider';
import { displayStrings } from '../strings/display';
import { formatPercent } from '../strings/format';
import { useStrings } from '../strings/language-context';
import { useTheme } from '../theme/theme-context';
import { PRESSED_OPACITY, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import type { ReaderPrefsProps } from './reader-prefs-props';
import { SettingField } from './setting-field';

/** The slider's value while the system sets the brightness, and the level once "System" is turned off. */
const INITIAL_BRIGHTNESS = 0.5;

export function BrightnessRow({ prefs: { brightness }, onChange }: ReaderPrefsProps<'brightness'>) {
  const theme = useTheme();
  const strings = useStrings(displayStrings);
  const followsSystem = brightness === null;
  const valueText = followsSystem ? undefined : formatPercent(brightness);
  return (
    <SettingField label={strings.brightness} valueText={valueText}>
      <View style={styles.row}>
        <View style={styles.slider}>
          <Slider
            label={strings.brightness}
            range={PREF_RANGES.brightness}
            value={brightness ?? INITIAL_BRIGHTNESS}
            valueText={valueText ?? strings.system}
            onChange={(level) => onChange({ brightness: level })}
          />
        </View>
        <Pressable
          role="switch"
          aria-label={strings.system}
          aria-checked={followsSystem}
          accessibilityHint={strings.brightness}
          onPress={() => onChange({ brightness: followsSystem ? INITIAL_BRIGHTNESS : null })}
          style={({ pressed }) => [styles.toggle, pressed && styles.pressed]}
        >
          <View style={[styles.chip, { backgroundColor: followsSystem ? theme.accent : theme.fill }]}>
            <AppText variant="label" color={followsSystem ? 'onAccent' : 'text'}>
              {strings.system}
            </AppText>
          </View>
        </Pressable>
      </View>
    </SettingField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  slider: { flex: 1 },
  toggle: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  chip: { minHeight: 32, paddingHorizontal: SPACING.md, borderRadius: RADIUS.pill, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
});
