import { useRef } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { match } from 'ts-pattern';
import { useStore } from 'zustand';

import { isTallStrip } from '../../../core/formats/comic/page-shapes';
import { fitSpread } from '../../../core/formats/comic/spread-layout';
import { getTapDirection, type TurnDirection } from '../../../core/tap-zones';
import { useReaderPrefs, useServices } from '../../../library/services-context';
import { useToast } from '../../../ui/overlays/toast-context';
import { PageTurnButtons } from '../../../ui/reader/page-turn-buttons';
import { useReaderDeviceControls } from '../../../ui/reader/use-reader-device-controls';
import { useScreenSize } from '../../../ui/screen/screen-size';
import { ZoomView } from '../../../ui/zoom/zoom-view';
import { useComicSession, useComicState } from '../session/session-context';
import { useIsTwoPage, useSpreadPages } from '../session/use-visible-pages';
import { PageIndicator } from './page-indicator';
import { PagedView } from './paged-view';
import { getStripSize, TileStrip, type TileStripHandle } from './tile-strip';

/** The outer part of each edge zone turns at once. Further in, a tap may be the first half of a double tap. */
const IMMEDIATE_TAP_FRACTION = 0.18;

interface ComicContentProps {
  areBarsVisible: boolean;
  onToggleBars: () => void;
}

/** The pages in the book's reading mode, and the gestures and keys that move through them. */
export function ComicContent({ areBarsVisible, onToggleBars }: ComicContentProps) {
  const { platform, narration } = useServices();
  const isSpeaking = useStore(narration.store, (state) => state.isPlaying);
  const { showError } = useToast();
  const session = useComicSession();
  const prefs = useReaderPrefs(session.book.id);
  const readingMode = useComicState((state) => state.readingMode);
  const jumpCount = useComicState((state) => state.jumpCount);
  const isTwoPage = useIsTwoPage();
  const spreadPages = useSpreadPages();
  const screenSize = useScreenSize();
  const insets = useSafeAreaInsets();
  const stripRef = useRef<TileStripHandle>(null);
  const panDistance = useSharedValue(0);

  const isWebtoon = readingMode === 'webtoon';
  const isReversed = readingMode === 'manga';
  const viewportSize = {
    width: screenSize.width - insets.left - insets.right,
    // A webtoon scrolls under the home bar, as a list does.
    height: screenSize.height - insets.top - (isWebtoon ? 0 : insets.bottom),
  };
  const isScrolling = isWebtoon || spreadPages.some(isTallStrip);

  function turnPage(direction: TurnDirection) {
    if (!isWebtoon) session.turnPage(direction, isTwoPage).catch(showError);
  }

  function scrollOrTurnPage(direction: TurnDirection) {
    const hasScrolled = stripRef.current?.scrollScreen(direction);
    if (!hasScrolled) turnPage(direction);
  }

  function handleTap({ x }: { x: number }) {
    const direction = getTapDirection(x / viewportSize.width, prefs.tapLayout, isReversed);
    if (direction === null) onToggleBars();
    else scrollOrTurnPage(direction);
  }

  useReaderDeviceControls(platform, {
    brightness: prefs.brightness,
    keepScreenOn: prefs.keepScreenOn,
    volumeKeys: prefs.volumeKeys && !isSpeaking,
    onTurn: scrollOrTurnPage,
  });

  function renderPages(isZoomed: boolean) {
    const viewProps = { viewportSize, isZoomed, panDistance, stripRef };
    return match(readingMode)
      .with('webtoon', () => <TileStrip key={jumpCount} {...viewProps} />)
      .with('paged', 'manga', () => (
        <PagedView
          key={jumpCount}
          {...viewProps}
          isReversed={isReversed}
          transition={prefs.transition}
          onSwipe={turnPage}
        />
      ))
      .exhaustive();
  }

  return (
    <>
      <View style={{ marginTop: insets.top, marginLeft: insets.left }}>
        <ZoomView
          viewportSize={viewportSize}
          contentSize={isScrolling ? getStripSize(viewportSize) : fitSpread(spreadPages, viewportSize)}
          resetKey={[readingMode, jumpCount, isWebtoon ? null : spreadPages[0]?.index].join()}
          overflowY={panDistance}
          immediateTapMargin={IMMEDIATE_TAP_FRACTION * viewportSize.width}
          onTap={handleTap}
          onEdgeSwipe={(direction) => turnPage((direction === 'right') === isReversed ? 1 : -1)}
        >
          {renderPages}
        </ZoomView>
      </View>
      <PageIndicator isLabelVisible={!areBarsVisible}>
        <PageTurnButtons onTurn={scrollOrTurnPage} onToggleBars={onToggleBars} isReversed={isReversed} />
      </PageIndicator>
    </>
  );
}
