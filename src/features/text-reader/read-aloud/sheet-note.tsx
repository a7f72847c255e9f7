import { StyleSheet } from 'react-native';

import { AppText } from '../../../ui/controls/app-text';
import { SPACING } from '../../../ui/theme/tokens';

export function SheetNote({ text }: { text: string }) {
  return (
    <AppText variant="label" color="muted" style={styles.note}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ note: { padding: SPACING.lg, paddingTop: SPACING.sm } });
