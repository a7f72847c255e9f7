import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { snapToRange, type NumericRange } from '../../core/math';
import { IconButton } from '../controls/icon-button';
import { Slider } from '../controls/slider';
import { displayStrings } from '../strings/display';
import { useStrings } from '../strings/language-context';
import { SPACING } from '../theme/tokens';
import { SettingField } from './setting-field';

interface SliderRowProps {
  label: string;
  range: NumericRange;
  value: number;
  /** The value with its unit. */
  valueText: string;
  onChange: (value: number) => void;
}

/** A labelled slider between two buttons that move it by one step. */
export function SliderRow(props: SliderRowProps) {
  const { label, range, value, valueText, onChange } = props;
  const strings = useStrings(displayStrings);
  return (
    <SettingField label={label} valueText={valueText}>
      <View style={styles.row}>
        <IconButton
          icon={Minus}
          color="accent"
          label={strings.decrease(label)}
          isDisabled={value <= range.min}
          onPress={() => onChange(snapToRange(value - range.step, range))}
        />
        <View style={styles.slider}>
          <Slider {...props} />
        </View>
        <IconButton
          icon={Plus}
          color="accent"
          label={strings.increase(label)}
          isDisabled={value >= range.max}
          onPress={() => onChange(snapToRange(value + range.step, range))}
        />
      </View>
    </SettingField>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the icons, not their touch targets, with the gutter.
  row: { marginHorizontal: -SPACING.md, flexDirection: 'row', alignItems: 'center' },
  slider: { flex: 1 },
});
