import Library from 'lucide-react-native/icons/library';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../../ui/controls/button';
import { commonStrings } from '../../../ui/strings/common';
import { useStrings } from '../../../ui/strings/language-context';
import { libraryStrings } from '../../../ui/strings/library';
import { useTheme } from '../../../ui/theme/theme-context';
import { SPACING } from '../../../ui/theme/tokens';

interface SelectionBarProps {
  isDisabled: boolean;
  onChoose: (action: 'shelve' | 'delete') => void;
}

export function SelectionBar({ isDisabled, onChoose }: SelectionBarProps) {
  const theme = useTheme();
  const strings = useStrings(libraryStrings);
  const common = useStrings(commonStrings);
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.md;
  const buttonProps = { isDisabled, style: styles.button };
  return (
    <View style={[styles.bar, { paddingBottom, backgroundColor: theme.surface, borderColor: theme.border }]}>
      <Button
        {...buttonProps}
        variant="secondary"
        icon={Library}
        label={strings.moveToShelf}
        onPress={() => onChoose('shelve')}
      />
      <Button
        {...buttonProps}
        variant="danger"
        icon={Trash}
        label={common.delete}
        onPress={() => onChoose('delete')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  button: { flexGrow: 1, flexShrink: 1 },
});
