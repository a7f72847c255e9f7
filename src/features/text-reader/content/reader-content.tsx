import { useRef, useState } from 'react';

import { getTapDirection, type TurnDirection } from '../../../core/tap-zones';
import type { TextPosition } from '../../../core/text/positions';
import { useReaderPrefs, useServices } from '../../../library/services-context';
import { PageTurnButtons } from '../../../ui/reader/page-turn-buttons';
import { useReaderDeviceControls } from '../../../ui/reader/use-reader-device-controls';
import { LoadingView } from '../../../ui/screen/loading-view';
import { SentenceMenu } from '../read-aloud/sentence-menu';
import { useSession } from '../session/session-context';
import type { ContentHandle } from './content-actions';
import { PageFooter } from './page-footer';
import { PagedContent } from './paged-content';
import { ScrollingContent } from './scrolling-content';
import { TapSurface, type Point } from './tap-surface';
import { useTextLayout } from './use-text-layout';

interface ReaderContentProps {
  isSpeaking: boolean;
  isAutoScrolling: boolean;
  onTurn: () => void;
  onToggleBars: () => void;
}

/** The text in the book's reading mode, and the taps and keys that move through it. */
export function ReaderContent({ isSpeaking, isAutoScrolling, onTurn, onToggleBars }: ReaderContentProps) {
  const { platform } = useServices();
  const prefs = useReaderPrefs(useSession().bookId);
  const layout = useTextLayout();
  const contentRef = useRef<ContentHandle>(null);
  const [pressedPosition, setPressedPosition] = useState<TextPosition>();

  function turnPage(direction: TurnDirection) {
    onTurn();
    contentRef.current?.turnPage(direction);
  }

  useReaderDeviceControls(platform, {
    brightness: prefs.brightness,
    keepScreenOn: prefs.keepScreenOn || isAutoScrolling,
    volumeKeys: prefs.volumeKeys && !isSpeaking,
    onTurn: turnPage,
  });

  if (!layout) return <LoadingView />;
  const { screenSize, textArea } = layout;

  function handleTap({ x }: Point) {
    const direction = getTapDirection(x / screenSize.width, prefs.tapLayout);
    if (direction === null) onToggleBars();
    else turnPage(direction);
  }

  function handleLongPress({ x, y }: Point) {
    setPressedPosition(contentRef.current?.findPositionAt(x - textArea.x, y - textArea.y));
  }

  const tapHandlers = { onTap: handleTap, onLongPress: handleLongPress };
  return (
    <>
      <TapSurface {...tapHandlers}>
        {!layout.isScrolling && (
          <PagedContent ref={contentRef} layout={layout} transition={prefs.transition} onSwipe={turnPage} />
        )}
      </TapSurface>
      {layout.isScrolling && (
        <ScrollingContent
          ref={contentRef}
          layout={layout}
          tapHandlers={tapHandlers}
          autoScrollSpeed={isAutoScrolling ? prefs.autoScrollSpeed : 0}
        />
      )}
      <PageFooter layout={layout}>
        <PageTurnButtons onTurn={turnPage} onToggleBars={onToggleBars} />
      </PageFooter>
      {pressedPosition && (
        <SentenceMenu position={pressedPosition} onClose={() => setPressedPosition(undefined)} />
      )}
    </>
  );
}
