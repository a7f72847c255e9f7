import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../../../ui/controls/icon';
import { useTheme } from '../../../ui/theme/theme-context';
import { RADIUS } from '../../../ui/theme/tokens';

export function SelectionMark({ isSelected, style }: { isSelected: boolean; style?: StyleProp<ViewStyle> }) {
  const theme = useTheme();
  const colors = isSelected
    ? { backgroundColor: theme.accent, borderColor: theme.page }
    : { backgroundColor: theme.page, borderColor: theme.muted };
  return (
    <View style={[styles.mark, colors, style]}>
      {isSelected && <Icon glyph={Check} color="onAccent" size={16} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
  },
});
