import { use, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { AppText } from '../../../ui/controls/app-text';
import { describeError } from '../../../ui/strings/errors';
import { LanguageContext } from '../../../ui/strings/language-context';
import { SPACING } from '../../../ui/theme/tokens';

/** An error beside a text field, where the keyboard cannot cover it as it would a toast. */
export function FailureNotice({ summary, error }: { summary: string; error: unknown }) {
  const text = `${summary} ${describeError(error, use(LanguageContext))}`;
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <AppText role="alert" variant="label" color="danger" style={styles.notice}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md } });
