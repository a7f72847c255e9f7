import List from 'lucide-react-native/icons/list';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/controls/icon-button';
import { MenuHint } from '../../ui/reader/menu-hint';
import { ReaderChrome } from '../../ui/reader/reader-chrome';
import type { ScreenProps } from '../../ui/routes';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { useStrings } from '../../ui/strings/language-context';
import { readerStrings } from '../../ui/strings/reader';
import { BookmarkButton } from './bars/bookmark-button';
import { BottomBar } from './bars/bottom-bar';
import { JumpReturn } from './bars/jump-return';
import { ComicContent } from './content/comic-content';
import { useComicSession, useComicState } from './session/session-context';
import { ComicSessionProvider } from './session/session-provider';
import { ContentsSheet } from './sheets/contents-sheet';
import { DisplaySheet } from './sheets/display-sheet';

type SheetName = 'contents' | 'display';

interface ComicReaderScreenProps extends ScreenProps<'ComicReader'> {
  /** Floats over the last page. */
  endOfBookOffer: ReactNode;
  /** Controls a novel that is being read aloud. It shows with the bars. */
  playerBar: ReactNode;
}

export function ComicReaderScreen(props: ComicReaderScreenProps) {
  return (
    <ComicSessionProvider bookId={props.route.params.bookId}>
      <ComicReader {...props} />
    </ComicSessionProvider>
  );
}

function ComicReader({ navigation, endOfBookOffer, playerBar }: ComicReaderScreenProps) {
  const strings = useStrings(readerStrings);
  const { book, store } = useComicSession();
  const isAtEnd = useComicState((state) => state.isAtEnd);
  const [areBarsVisible, setAreBarsVisible] = useState(false);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = () => setOpenSheet(null);

  // A turn or a scroll hides the bars. A jump leaves them, because the slider may be used again.
  useEffect(
    () =>
      store.subscribe(({ position, hasMovedSinceJump }, previous) => {
        if (hasMovedSinceJump && position !== previous.position) setAreBarsVisible(false);
      }),
    [store],
  );

  function showSheet(name: SheetName) {
    setAreBarsVisible(false);
    setOpenSheet(name);
  }

  return (
    <View role="main" style={styles.screen}>
      <ComicContent
        areBarsVisible={areBarsVisible}
        onToggleBars={() => setAreBarsVisible((isVisible) => !isVisible)}
      />
      <ReaderChrome
        areBarsVisible={areBarsVisible}
        topBar={
          <ScreenHeader title={book.title} onBack={navigation.goBack}>
            <IconButton icon={List} label={strings.contents} onPress={() => showSheet('contents')} />
            <IconButton
              icon={Settings2}
              label={strings.displaySettings}
              onPress={() => showSheet('display')}
            />
            <BookmarkButton />
          </ScreenHeader>
        }
        bottomBar={<BottomBar />}
        dockedBar={areBarsVisible && playerBar}
      >
        {book.lastOpenedAt === null && <MenuHint areBarsVisible={areBarsVisible} />}
        {isAtEnd && endOfBookOffer}
        <JumpReturn areBarsVisible={areBarsVisible} />
      </ReaderChrome>
      {openSheet === 'contents' && <ContentsSheet onClose={closeSheet} />}
      {openSheet === 'display' && <DisplaySheet onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
