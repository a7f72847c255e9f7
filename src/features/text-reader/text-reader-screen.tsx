import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../library/services-context';
import { MenuHint } from '../../ui/reader/menu-hint';
import { ReaderChrome } from '../../ui/reader/reader-chrome';
import type { ScreenProps } from '../../ui/routes';
import { AutoScrollPill } from './bars/auto-scroll-pill';
import { BottomBar } from './bars/bottom-bar';
import { JumpReturn } from './bars/jump-return';
import { ReaderMenu } from './bars/reader-menu';
import { TopBar, type ReaderSheetName } from './bars/top-bar';
import { useAutoScrollState } from './bars/use-auto-scroll-state';
import { ReaderContent } from './content/reader-content';
import { ContentsSheet } from './contents/contents-sheet';
import { DisplaySheet } from './display/display-sheet';
import { EncodingBanner } from './encoding/encoding-banner';
import { EncodingSheet } from './encoding/encoding-sheet';
import { ReadAloudBar } from './read-aloud/read-aloud-bar';
import { RichContentProvider } from './rich-content/rich-content-provider';
import { MatchNavigator } from './search/match-navigator';
import { useSession, useSessionState } from './session/session-context';
import { SessionProvider } from './session/session-provider';

interface TextReaderScreenProps extends ScreenProps<'TextReader'> {
  /** Floats over the last page. */
  endOfBookOffer: ReactNode;
  onExport: (bookId: string) => void;
}

export function TextReaderScreen(props: TextReaderScreenProps) {
  return (
    <SessionProvider bookId={props.route.params.bookId}>
      <RichContentProvider>
        <TextReader {...props} />
      </RichContentProvider>
    </SessionProvider>
  );
}

function TextReader({ navigation, endOfBookOffer, onExport }: TextReaderScreenProps) {
  const { narration } = useServices();
  const { bookId } = useSession();
  const isSpeaking = useStore(narration.store, (state) => state.isPlaying);
  const isNarrationOpen = useStore(narration.store, (state) => state.bookId !== null);
  const isFirstVisit = useSessionState((state) => state.book.lastOpenedAt === null);
  const isAtEnd = useSessionState((state) => state.position.progress === 1);
  const [areBarsVisible, setAreBarsVisible] = useState(false);
  const [openSheet, setOpenSheet] = useState<ReaderSheetName | null>(null);
  const { isAutoScrolling, startAutoScroll, stopAutoScroll } = useAutoScrollState(
    isSpeaking || openSheet !== null,
  );
  const closeSheet = () => setOpenSheet(null);
  const hideBars = useCallback(() => setAreBarsVisible(false), []);

  // The top bar would cover the first lines, which is where a search match or an edit shows.
  useEffect(() => navigation.addListener('blur', hideBars), [navigation, hideBars]);

  function showSheet(name: ReaderSheetName) {
    hideBars();
    setOpenSheet(name);
  }

  return (
    <View role="main" style={styles.screen}>
      <ReaderContent
        isSpeaking={isSpeaking}
        isAutoScrolling={isAutoScrolling}
        onTurn={hideBars}
        onToggleBars={() => setAreBarsVisible((isVisible) => !isVisible)}
      />
      <ReaderChrome
        areBarsVisible={areBarsVisible}
        topBar={<TopBar navigation={navigation} onOpenSheet={showSheet} onStartSpeech={hideBars} />}
        bottomBar={<BottomBar />}
        dockedBar={isNarrationOpen && <ReadAloudBar />}
      >
        {isFirstVisit && <MenuHint areBarsVisible={areBarsVisible} />}
        <EncodingBanner onOpenPicker={() => showSheet('encoding')} />
        {isAtEnd && endOfBookOffer}
        {isAutoScrolling && <AutoScrollPill onStop={stopAutoScroll} />}
        <JumpReturn areBarsVisible={areBarsVisible} />
        <MatchNavigator />
      </ReaderChrome>
      {openSheet === 'contents' && <ContentsSheet onClose={closeSheet} />}
      {openSheet === 'display' && (
        <DisplaySheet onOpenEncodingPicker={() => showSheet('encoding')} onClose={closeSheet} />
      )}
      {openSheet === 'encoding' && <EncodingSheet onClose={closeSheet} />}
      {openSheet === 'menu' && (
        <ReaderMenu
          onStartAutoScroll={startAutoScroll}
          onOpenEdits={() => navigation.navigate('EditList', { bookId })}
          onExport={() => onExport(bookId)}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
