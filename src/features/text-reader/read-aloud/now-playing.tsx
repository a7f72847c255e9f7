import Volume2 from 'lucide-react-native/icons/volume-2';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../ui/controls/app-text';
import { Icon } from '../../../ui/controls/icon';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../ui/theme/tokens';
import { useNarrationState } from './use-narration-state';

/** The title and chapter of the book being read aloud. */
export function NowPlaying() {
  const bookTitle = useNarrationState((state) => state.bookTitle);
  const chapterTitle = useNarrationState((state) => state.chapterTitle);
  return (
    <View style={styles.row}>
      <Icon glyph={Volume2} color="accent" />
      <View style={styles.titles}>
        <AppText variant="label" isBold numberOfLines={1}>
          {bookTitle}
        </AppText>
        {chapterTitle !== '' && (
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {chapterTitle}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  titles: { flex: 1 },
});
