import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SectionHeading } from '../../ui/controls/section-heading';
import type { ScreenProps } from '../../ui/routes';
import { Screen } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { useStrings } from '../../ui/strings/language-context';
import { settingsStrings } from '../../ui/strings/settings';
import { MAX_CONTENT_WIDTH, SPACING } from '../../ui/theme/tokens';
import { BackupSection } from './backup-section';
import { FontsSection } from './fonts-section';
import { GeneralSection } from './general-section';
import { SectionNote } from './section-note';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const strings = useStrings(settingsStrings);
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <ScreenHeader title={strings.title} onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}>
        <GeneralSection />
        <FontsSection />
        <BackupSection />
        <SectionHeading title={strings.aboutSection} />
        <SectionNote text={strings.privacy} />
        <SectionNote text={strings.fontCredit} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, paddingTop: SPACING.sm, alignSelf: 'center' },
});
