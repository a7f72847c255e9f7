import { PREF_RANGES } from '../../../core/preferences';
import { SliderRow } from '../../../ui/settings/slider-row';
import { displayStrings } from '../../../ui/strings/display';
import { useStrings } from '../../../ui/strings/language-context';
import { usePrefsControl } from './use-prefs-control';

const VALUE_FORMATTERS = {
  size: (value: number) => `${value} pt`,
  weight: (value: number) => `${value}`,
  letterSpacing: (value: number) => `${value.toFixed(1)} px`,
  lineSpacing: (value: number) => value.toFixed(1),
  paragraphSpacing: (value: number) => `${value} px`,
  margin: (value: number) => `${value} px`,
};

export function TypographySlider({ prefKey }: { prefKey: keyof typeof VALUE_FORMATTERS }) {
  const strings = useStrings(displayStrings);
  const { prefs, onChange } = usePrefsControl(prefKey);
  const value = prefs[prefKey];
  return (
    <SliderRow
      label={strings.typography[prefKey]}
      range={PREF_RANGES[prefKey]}
      value={value}
      valueText={VALUE_FORMATTERS[prefKey](value)}
      onChange={(newValue) => onChange({ [prefKey]: newValue })}
    />
  );
}
