import { StyleSheet } from 'react-native';

import { AppText } from '../../ui/controls/app-text';
import { SPACING } from '../../ui/theme/tokens';

export function SectionNote({ text }: { text: string }) {
  return (
    <AppText variant="label" color="muted" style={styles.note}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm } });
