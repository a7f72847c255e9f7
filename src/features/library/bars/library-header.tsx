import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../library/services-context';
import { AppText } from '../../../ui/controls/app-text';
import { Button } from '../../../ui/controls/button';
import { IconButton } from '../../../ui/controls/icon-button';
import { LiveText } from '../../../ui/controls/live-text';
import { commonStrings } from '../../../ui/strings/common';
import { useStrings } from '../../../ui/strings/language-context';
import { libraryStrings } from '../../../ui/strings/library';
import { SPACING } from '../../../ui/theme/tokens';
import { useFilePicking } from '../importing/use-file-picking';

interface LibraryHeaderProps {
  /** An empty library has its own Import button, and no options. */
  hasBooks: boolean;
  onShowSettings: () => void;
  onShowOptions: () => void;
}

export function LibraryHeader({ hasBooks, onShowSettings, onShowOptions }: LibraryHeaderProps) {
  const fontFamily = useServices().platform.fonts.bundledSerifFamily;
  const strings = useStrings(libraryStrings);
  const { pickFiles } = useFilePicking();
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="display"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={[styles.title, { fontFamily }]}
      >
        {strings.library}
      </AppText>
      {hasBooks && (
        <Button
          variant="plain"
          icon={Plus}
          label={strings.import}
          onPress={pickFiles}
          style={styles.button}
        />
      )}
      <IconButton icon={Settings} label={strings.settings} onPress={onShowSettings} />
      {hasBooks && (
        <IconButton icon={EllipsisVertical} label={strings.libraryOptions} onPress={onShowOptions} />
      )}
    </View>
  );
}

interface SelectionHeaderProps {
  selectedCount: number;
  onSelectAll: () => void;
  onDone: () => void;
}

export function SelectionHeader({ selectedCount, onSelectAll, onDone }: SelectionHeaderProps) {
  const strings = useStrings(libraryStrings);
  const common = useStrings(commonStrings);
  return (
    <View style={[styles.header, styles.selectionHeader]}>
      <LiveText role="heading" variant="title" containerStyle={styles.count}>
        {strings.selectedCount(selectedCount)}
      </LiveText>
      <Button variant="plain" label={strings.selectAll} onPress={onSelectAll} style={styles.button} />
      <Button variant="plain" label={common.done} onPress={onDone} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  selectionHeader: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'flex-end' },
  title: { flex: 1 },
  count: { flexGrow: 1 },
  button: { paddingHorizontal: SPACING.md, gap: SPACING.xs },
});
