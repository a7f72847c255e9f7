import { Pressable, StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme-context';
import { PRESSED_OPACITY, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { AppText } from './app-text';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly Value[];
  optionLabels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
  /** 'tab' if the segments switch between views; 'radio' if they choose a setting. */
  role?: 'radio' | 'tab';
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const { label, options, optionLabels, value, onChange, role = 'radio' } = props;
  const theme = useTheme();
  // Equal widths, unless a large label needs more. The segments then wrap.
  const minWidth = `${Math.floor(99 / options.length)}%` as const;
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, { backgroundColor: theme.fill }]}
    >
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <Pressable
            key={option}
            role={role}
            aria-label={optionLabels[option]}
            aria-checked={role === 'radio' ? isSelected : undefined}
            aria-selected={role === 'tab' ? isSelected : undefined}
            onPress={() => onChange(option)}
            style={({ pressed }) => [
              styles.segment,
              { minWidth, borderColor: theme.fill, backgroundColor: isSelected ? theme.accent : theme.fill },
              pressed && styles.pressed,
            ]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'onAccent' : 'text'}
              isBold={isSelected}
              style={styles.label}
            >
              {optionLabels[option]}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.control },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.xs,
    borderWidth: 3,
    borderRadius: RADIUS.control,
    justifyContent: 'center',
  },
  label: { textAlign: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
});
