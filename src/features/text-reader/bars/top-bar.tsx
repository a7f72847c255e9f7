import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import List from 'lucide-react-native/icons/list';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '../../../ui/controls/icon-button';
import type { ScreenProps } from '../../../ui/routes';
import { ScreenHeader } from '../../../ui/screen/screen-header';
import { commonStrings } from '../../../ui/strings/common';
import { useStrings } from '../../../ui/strings/language-context';
import { readerStrings } from '../../../ui/strings/reader';
import { SPACING } from '../../../ui/theme/tokens';
import { BookmarkButton } from '../contents/bookmark-button';
import { ReadAloudButton } from '../read-aloud/read-aloud-button';
import { useSessionState } from '../session/session-context';

/** On a narrower screen the tools take a second row, so that the title stays readable. */
const SINGLE_ROW_MIN_WIDTH = 560;

export type ReaderSheetName = 'contents' | 'display' | 'encoding' | 'menu';

interface TopBarProps {
  navigation: ScreenProps<'TextReader'>['navigation'];
  onOpenSheet: (name: ReaderSheetName) => void;
  onStartSpeech: () => void;
}

export function TopBar({ navigation, onOpenSheet, onStartSpeech }: TopBarProps) {
  const strings = useStrings(readerStrings);
  const common = useStrings(commonStrings);
  const { id: bookId, title } = useSessionState((state) => state.book);
  const isSingleRow = useWindowDimensions().width >= SINGLE_ROW_MIN_WIDTH;

  const tools = (
    <>
      <IconButton icon={List} label={strings.contents} onPress={() => onOpenSheet('contents')} />
      <IconButton
        icon={Search}
        label={strings.search}
        onPress={() => navigation.navigate('Search', { bookId })}
      />
      <IconButton
        icon={Pencil}
        label={strings.edit}
        onPress={() => navigation.navigate('EditPage', { bookId })}
      />
      <IconButton
        icon={CaseSensitive}
        label={strings.displaySettings}
        onPress={() => onOpenSheet('display')}
      />
      <ReadAloudButton onStart={onStartSpeech} />
    </>
  );

  return (
    <>
      <ScreenHeader title={title} onBack={navigation.goBack}>
        {isSingleRow && tools}
        <BookmarkButton />
        <IconButton icon={Ellipsis} label={common.more} onPress={() => onOpenSheet('menu')} />
      </ScreenHeader>
      {!isSingleRow && <View style={styles.toolRow}>{tools}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  toolRow: { flexDirection: 'row', justifyContent: 'space-around', paddingBottom: SPACING.xs },
});
