import Pause from 'lucide-react-native/icons/pause';
import { StyleSheet, View } from 'react-native';

import { PREF_RANGES } from '../../../core/preferences';
import { useReaderPrefs, useServices } from '../../../library/services-context';
import { AppText } from '../../../ui/controls/app-text';
import { IconButton } from '../../../ui/controls/icon-button';
import { Slider } from '../../../ui/controls/slider';
import { FloatingPill } from '../../../ui/reader/floating-pill';
import { useStrings } from '../../../ui/strings/language-context';
import { readerStrings } from '../../../ui/strings/reader';
import { SPACING } from '../../../ui/theme/tokens';
import { useSession } from '../session/session-context';

export function AutoScrollPill({ onStop }: { onStop: () => void }) {
  const strings = useStrings(readerStrings);
  const { preferences } = useServices();
  const { bookId } = useSession();
  const { autoScrollSpeed } = useReaderPrefs(bookId);
  return (
    <FloatingPill style={styles.pill}>
      <IconButton icon={Pause} color="accent" isFilled label={strings.stopAutoScroll} onPress={onStop} />
      <View style={styles.slider}>
        <Slider
          label={strings.autoScrollSpeed}
          range={PREF_RANGES.autoScrollSpeed}
          value={autoScrollSpeed}
          valueText={strings.linesPerMinute(autoScrollSpeed)}
          onChange={(value) => preferences.updateReaderPrefs(bookId, { autoScrollSpeed: value })}
        />
      </View>
      <AppText variant="caption" color="muted" style={styles.speed}>
        {strings.linesPerMinute(autoScrollSpeed)}
      </AppText>
    </FloatingPill>
  );
}

const styles = StyleSheet.create({
  pill: { width: 320, paddingRight: SPACING.lg },
  slider: { flex: 1 },
  speed: { minWidth: 84, textAlign: 'right' },
});
