import { ScrollView, StyleSheet } from 'react-native';

import { COMIC_READING_MODES } from '../../../core/book';
import type { ReaderPrefs } from '../../../core/preferences';
import { useReaderPrefs, useServices } from '../../../library/services-context';
import { AppText } from '../../../ui/controls/app-text';
import { SectionHeading } from '../../../ui/controls/section-heading';
import { SwitchRow } from '../../../ui/controls/switch-row';
import { Sheet } from '../../../ui/overlays/sheet';
import { useToast } from '../../../ui/overlays/toast-context';
import { BrightnessRow } from '../../../ui/settings/brightness-row';
import {
  KeepScreenOnRow,
  TapLayoutRow,
  TransitionRow,
  VolumeKeysRow,
} from '../../../ui/settings/page-turn-rows';
import { SegmentedRow } from '../../../ui/settings/segmented-row';
import { ThemeSwatches } from '../../../ui/settings/theme-swatches';
import { comicStrings } from '../../../ui/strings/comics';
import { displayStrings } from '../../../ui/strings/display';
import { useStrings } from '../../../ui/strings/language-context';
import { readerStrings } from '../../../ui/strings/reader';
import { SPACING } from '../../../ui/theme/tokens';
import { useComicSession, useComicState } from '../session/session-context';

const HEIGHT_FRACTION = 0.56;

export function DisplaySheet({ onClose }: { onClose: () => void }) {
  const { preferences } = useServices();
  const { showError } = useToast();
  const { displaySettings } = useStrings(readerStrings);
  const display = useStrings(displayStrings);
  const strings = useStrings(comicStrings);
  const session = useComicSession();
  const readingMode = useComicState((state) => state.readingMode);
  const prefs = useReaderPrefs(session.book.id);
  const control = {
    prefs,
    onChange: (changes: Partial<ReaderPrefs>) => preferences.updateReaderPrefs(session.book.id, changes),
  };

  return (
    <Sheet title={displaySettings} heightFraction={HEIGHT_FRACTION} hasScrim={false} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <SegmentedRow
          label={display.readingMode}
          options={COMIC_READING_MODES}
          optionLabels={strings.readingModes}
          value={readingMode}
          onChange={(mode) => session.setReadingMode(mode).catch(showError)}
        />
        <AppText variant="caption" color="muted" style={styles.hint}>
          {strings.readingModeHints[readingMode]}
        </AppText>
        <ThemeSwatches {...control} />
        <BrightnessRow {...control} />

        <SectionHeading title={display.turningSection} />
        {readingMode !== 'webtoon' && (
          <>
            <TransitionRow {...control} />
            <SwitchRow
              label={strings.twoPageSpread}
              description={strings.twoPageSpreadHint}
              value={prefs.twoPageSpread}
              onChange={(twoPageSpread) => control.onChange({ twoPageSpread })}
            />
          </>
        )}
        <VolumeKeysRow {...control} />
        <TapLayoutRow {...control} />
        <KeepScreenOnRow {...control} />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
  hint: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
