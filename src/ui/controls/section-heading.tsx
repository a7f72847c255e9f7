import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/tokens';
import { AppText } from './app-text';

export function SectionHeading({ title }: { title: string }) {
  return (
    <AppText role="heading" variant="label" color="muted" isBold style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
});
