import { StyleSheet } from 'react-native';

import type { ChangeExcerpt } from '../../../core/text/editing/change-excerpt';
import { AppText } from '../../../ui/controls/app-text';
import { editingStrings } from '../../../ui/strings/editing';
import { useStrings } from '../../../ui/strings/language-context';
import { useTheme } from '../../../ui/theme/theme-context';

/** Shows a change in its context: the old text struck out, and the new text highlighted. */
export function ChangeText({ excerpt }: { excerpt: ChangeExcerpt }) {
  const theme = useTheme();
  const strings = useStrings(editingStrings);
  const { before, oldText, newText, after } = excerpt;
  return (
    <AppText accessibilityHint={strings.describeChange(oldText, newText)}>
      {before}
      <AppText color="danger" style={styles.oldText}>
        {oldText}
      </AppText>
      {oldText !== '' && newText !== '' && ' '}
      <AppText isBold style={{ backgroundColor: theme.highlight }}>
        {newText}
      </AppText>
      {after}
    </AppText>
  );
}

const styles = StyleSheet.create({ oldText: { textDecorationLine: 'line-through' } });
