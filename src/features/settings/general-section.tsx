import { StyleSheet, View } from 'react-native';

import { TEXT_READING_MODES } from '../../core/book';
import { UI_LANGUAGE_SETTINGS } from '../../core/preferences';
import { usePreferences, useReaderPrefs, useServices } from '../../library/services-context';
import { SegmentedRow } from '../../ui/settings/segmented-row';
import { ThemeSwatches } from '../../ui/settings/theme-swatches';
import { displayStrings } from '../../ui/strings/display';
import { useStrings } from '../../ui/strings/language-context';
import { settingsStrings } from '../../ui/strings/settings';
import { SPACING } from '../../ui/theme/tokens';

export function GeneralSection() {
  const { preferences } = useServices();
  const strings = useStrings(settingsStrings);
  const { readingModes } = useStrings(displayStrings);
  const appPrefs = usePreferences((state) => state.app);
  const readerPrefs = useReaderPrefs(null);
  return (
    <View style={styles.section}>
      <ThemeSwatches
        label={strings.defaultTheme}
        prefs={readerPrefs}
        onChange={(changes) => preferences.updateReaderPrefs(null, changes)}
      />
      <SegmentedRow
        label={strings.defaultReadingMode}
        note={strings.defaultReadingModeHint}
        options={TEXT_READING_MODES}
        optionLabels={readingModes}
        value={appPrefs.defaultReadingMode}
        onChange={(defaultReadingMode) => preferences.updateAppPrefs({ defaultReadingMode })}
      />
      <SegmentedRow
        label={strings.language}
        options={UI_LANGUAGE_SETTINGS}
        optionLabels={strings.languages}
        value={appPrefs.uiLanguage}
        onChange={(uiLanguage) => preferences.updateAppPrefs({ uiLanguage })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
