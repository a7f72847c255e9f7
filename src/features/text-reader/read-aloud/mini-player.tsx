import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStrings } from '../../../ui/strings/language-context';
import { readAloudStrings } from '../../../ui/strings/read-aloud';
import { useTheme } from '../../../ui/theme/theme-context';
import { PRESSED_OPACITY, SPACING } from '../../../ui/theme/tokens';
import { NowPlaying } from './now-playing';
import { PlayPauseButton, StopButton } from './playback-buttons';
import { PlayerFrame } from './player-frame';
import { SleepTimerButton } from './sleep-timer-button';
import { useNarrationState } from './use-narration-state';

/** The player at the bottom of the library. */
export function MiniPlayer({ onOpenBook }: { onOpenBook: (bookId: string) => void }) {
  const theme = useTheme();
  const strings = useStrings(readAloudStrings);
  const insets = useSafeAreaInsets();
  const bookId = useNarrationState((state) => state.bookId);
  const bookTitle = useNarrationState((state) => state.bookTitle);
  if (bookId === null) return null;

  const frameStyle = {
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.sm + insets.bottom,
    backgroundColor: theme.surface,
  };
  return (
    <PlayerFrame style={frameStyle}>
      <Pressable
        role="button"
        aria-label={strings.openBook(bookTitle)}
        onPress={() => onOpenBook(bookId)}
        style={({ pressed }) => [styles.bookButton, pressed && styles.pressed]}
      >
        <NowPlaying />
      </Pressable>
      <SleepTimerButton />
      <PlayPauseButton />
      <StopButton />
    </PlayerFrame>
  );
}

const styles = StyleSheet.create({
  bookButton: { flex: 1, flexDirection: 'row' },
  pressed: { opacity: PRESSED_OPACITY },
});
