import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../controls/app-text';
import { Icon, type IconGlyph } from '../controls/icon';
import { SPACING } from '../theme/tokens';

interface EmptyStateProps {
  title: string;
  /** What to do next. */
  message?: string;
  icon?: IconGlyph;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, children }: EmptyStateProps) {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {icon && <Icon glyph={icon} color="muted" size={36} />}
      <AppText role="heading" aria-level={1} variant="title" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="label" color="muted" style={styles.text}>
          {message}
        </AppText>
      )}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  actions: {
    marginTop: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
