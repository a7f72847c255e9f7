import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../controls/app-text';
import { useStrings } from '../strings/language-context';
import { readerStrings } from '../strings/reader';
import { SPACING } from '../theme/tokens';
import { FloatingPill } from './floating-pill';

const HINT_DURATION_MS = 3000;

/** Tells a reader how to reach the hidden bars. It disappears by itself, or when they first show. */
export function MenuHint({ areBarsVisible }: { areBarsVisible: boolean }) {
  const strings = useStrings(readerStrings);
  const [isVisible, setIsVisible] = useState(true);
  if (isVisible && areBarsVisible) setIsVisible(false);

  useEffect(() => {
    const timerId = setTimeout(() => setIsVisible(false), HINT_DURATION_MS);
    return () => clearTimeout(timerId);
  }, []);

  if (!isVisible) return null;
  return (
    <FloatingPill style={styles.pill}>
      <AppText variant="label">{strings.menuHint}</AppText>
    </FloatingPill>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, pointerEvents: 'none' },
});
