import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useServices } from '../../../library/services-context';
import { AppText } from '../../../ui/controls/app-text';
import { Button } from '../../../ui/controls/button';
import { EmptyState } from '../../../ui/screen/empty-state';
import { useStrings } from '../../../ui/strings/language-context';
import { libraryStrings } from '../../../ui/strings/library';
import { SPACING } from '../../../ui/theme/tokens';
import { useFilePicking } from '../importing/use-file-picking';
import { ShelfIllustration } from './shelf-illustration';

export function EmptyLibrary() {
  const fontFamily = useServices().platform.fonts.bundledSerifFamily;
  const strings = useStrings(libraryStrings);
  const { pickFiles, pickDirectory } = useFilePicking();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <ShelfIllustration />
      <AppText role="heading" variant="display" style={[styles.title, { fontFamily }]}>
        {strings.emptyTitle}
      </AppText>
      <AppText color="muted" style={styles.message}>
        {strings.emptyMessage}
      </AppText>
      <View style={styles.actions}>
        <Button icon={Plus} label={strings.import} onPress={pickFiles} />
        <Button variant="plain" label={strings.importDirectory} onPress={pickDirectory} />
      </View>
    </ScrollView>
  );
}

export function NoMatchingBooks({ onShowAll }: { onShowAll: () => void }) {
  const strings = useStrings(libraryStrings);
  return (
    <EmptyState icon={SearchX} title={strings.noMatchesTitle} message={strings.noMatchesMessage}>
      <Button variant="secondary" label={strings.showAll} onPress={onShowAll} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.xxl,
  },
  title: { marginTop: SPACING.lg, fontSize: 24, textAlign: 'center' },
  message: { maxWidth: 300, marginTop: SPACING.sm, textAlign: 'center' },
  actions: { minWidth: 220, marginTop: SPACING.xl, gap: SPACING.sm },
});
