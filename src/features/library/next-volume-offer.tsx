import BookOpen from 'lucide-react-native/icons/book-open';
import X from 'lucide-react-native/icons/x';
import { useCallback, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { findNextVolume } from '../../library/collection/next-volume';
import { useServices } from '../../library/services-context';
import { AppText } from '../../ui/controls/app-text';
import { Icon } from '../../ui/controls/icon';
import { IconButton } from '../../ui/controls/icon-button';
import { useAsyncValue } from '../../ui/hooks/use-async-value';
import { FloatingPill } from '../../ui/reader/floating-pill';
import { commonStrings } from '../../ui/strings/common';
import { useStrings } from '../../ui/strings/language-context';
import { libraryStrings } from '../../ui/strings/library';
import { PRESSED_OPACITY, SPACING, TOUCH_TARGET_SIZE } from '../../ui/theme/tokens';
import { useOpenBook } from './use-open-book';

/** Offers the volume after `bookId`, if the library has one. */
export function NextVolumeOffer({ bookId }: { bookId: string }) {
  const services = useServices();
  const strings = useStrings(libraryStrings);
  const common = useStrings(commonStrings);
  const openBook = useOpenBook();
  const [isDismissed, setIsDismissed] = useState(false);
  const loadNextVolume = useCallback(() => findNextVolume(services, bookId), [services, bookId]);
  const { value: nextVolume } = useAsyncValue(loadNextVolume, services.events.booksChanged.subscribe);
  if (!nextVolume || isDismissed) return null;

  return (
    <FloatingPill>
      <Pressable
        role="button"
        onPress={() => openBook(nextVolume)}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <Icon glyph={BookOpen} color="accent" size={18} />
        {/* The volume number is at the end of a title. */}
        <AppText color="accent" isBold numberOfLines={1} ellipsizeMode="middle" style={styles.label}>
          {strings.nextVolume(nextVolume.title)}
        </AppText>
      </Pressable>
      <IconButton icon={X} color="muted" label={common.dismiss} onPress={() => setIsDismissed(true)} />
    </FloatingPill>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
  pressed: { opacity: PRESSED_OPACITY },
});
