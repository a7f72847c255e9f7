import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme-context';
import { RADIUS } from '../theme/tokens';
import { ListRow } from './list-row';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that it is one touch target and one accessibility element. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps) {
  const theme = useTheme();
  const trackColors = value
    ? { backgroundColor: theme.accent, borderColor: theme.accent }
    : { backgroundColor: theme.fill, borderColor: theme.muted };
  return (
    <ListRow
      role="switch"
      label={label}
      description={description}
      isChecked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, trackColors, value && styles.checkedTrack]}>
          <View style={[styles.thumb, { backgroundColor: value ? theme.onAccent : theme.muted }]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 3, borderWidth: 1, borderRadius: RADIUS.pill },
  checkedTrack: { alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: RADIUS.pill },
});
