import { useImperativeHandle, useRef, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  findPositionAtPoint,
  getPositionKey,
  isPositionOnPage,
  listPageLines,
  type Page,
} from '../../../core/layout/page';
import { fillPageBackward, fillPageForward } from '../../../core/layout/page-filling';
import { comparePositions, isPositionInRange, type TextRange } from '../../../core/text/positions';
import { useToast } from '../../../ui/overlays/toast-context';
import { Strip, type StripHandle } from '../../../ui/strip/strip';
import type { StripViewportEvent } from '../../../ui/strip/strip-controller';
import type { StripSource, StripViewport } from '../../../ui/strip/strip-window';
import { useSession } from '../session/session-context';
import type { ContentHandle } from './content-actions';
import { PageContent } from './page-content';
import { TapSurface, type TapHandlers } from './tap-surface';
import { useSpeechFollowing } from './use-speech-following';
import type { TextLayout } from './use-text-layout';

/** A spoken sentence that starts below the first fraction of the viewport is scrolled up to the second. */
const SPEECH_SCROLL_THRESHOLD = 0.6;
const SPEECH_SCROLL_TARGET = 0.15;

interface ScrollingContentProps {
  layout: TextLayout;
  /** In lines per minute; 0 for none. */
  autoScrollSpeed: number;
  tapHandlers: TapHandlers;
  ref: Ref<ContentHandle>;
}

/** Scroll mode: the pages of the layout, stacked without their unused space. */
export function ScrollingContent({ layout, autoScrollSpeed, tapHandlers, ref }: ScrollingContentProps) {
  const { typesetter, textArea } = layout;
  const { metrics } = typesetter;
  const lineHeight = metrics.size * metrics.lineSpacing;
  const session = useSession();
  const { showError } = useToast();
  const stripRef = useRef<StripHandle<Page>>(null);

  useImperativeHandle(ref, () => ({
    turnPage: (direction) =>
      stripRef.current?.scrollBy(direction * Math.max(textArea.height - lineHeight, lineHeight)),
    findPositionAt(x, y) {
      const placed = stripRef.current?.getMountedItems().findLast(({ top }) => top <= y);
      return placed
        ? findPositionAtPoint(placed.item, x, y - placed.top, metrics)
        : layout.originPage.range.start;
    },
  }));

  useSpeechFollowing(async ({ start }) => {
    const placed = stripRef.current?.getMountedItems().find(({ item }) => isPositionOnPage(start, item));
    if (!placed) return false;
    const line = listPageLines(placed.item).findLast(
      ({ range }) => comparePositions(range.start, start) <= 0,
    );
    const y = placed.top + (line?.top ?? 0);
    if (y < 0 || y > SPEECH_SCROLL_THRESHOLD * textArea.height) {
      stripRef.current?.scrollBy(y - SPEECH_SCROLL_TARGET * textArea.height);
    }
    return true;
  });

  function handleViewportChange(viewport: StripViewportEvent<Page>) {
    const state = session.store.getState();
    const visibleRange = getVisibleRange(viewport);
    if (!isSameRange(visibleRange, state.visibleRange)) session.store.setState({ visibleRange });

    // While the spoken sentence is in view, it is the reading position.
    const isFollowingSpeech =
      state.spokenRange !== null && isPositionInRange(state.spokenRange.start, visibleRange);
    if (!viewport.hasScrolled || isFollowingSpeech) return;
    if (viewport.isAtEnd || comparePositions(visibleRange.start, state.anchor) !== 0) {
      session.moveAnchor(visibleRange.start, { pageNumber: null, isAtEnd: viewport.isAtEnd });
    }
  }

  return (
    <View style={[styles.viewport, { top: textArea.y, height: textArea.height }]}>
      <Strip
        key={layout.id}
        ref={stripRef}
        testID="reader-page"
        source={createPageSource(layout)}
        viewportHeight={textArea.height}
        autoScrollSpeed={(autoScrollSpeed * lineHeight) / 60}
        onViewportChange={handleViewportChange}
        onError={showError}
        renderItem={(page) => (
          <View style={{ marginLeft: textArea.x, width: textArea.width, height: page.stackedHeight }}>
            <PageContent page={page} metrics={metrics} />
          </View>
        )}
        renderCanvas={(items) => <TapSurface {...tapHandlers}>{items}</TapSurface>}
      />
    </View>
  );
}

function createPageSource({ typesetter, originPage }: TextLayout): StripSource<Page> {
  return {
    initialItem: originPage,
    initialOffset: 0,
    getKey: (page) => getPositionKey(page.range.start),
    getHeight: (page) => page.stackedHeight,
    loadPreviousItem: (page) => fillPageBackward(typesetter, page.range.start),
    loadNextItem: async (page) => page.nextStart && fillPageForward(typesetter, page.nextStart, null),
  };
}

/** Returns the lines of which at least half is in the viewport. */
function getVisibleRange({ top, bottom }: StripViewport<Page>): TextRange {
  const firstLine = listPageLines(top.item).find((line) => line.top + line.line.height / 2 >= top.offset);
  const lastLine = listPageLines(bottom.item).findLast(
    (line) => line.top + line.line.height / 2 <= bottom.offset,
  );
  return {
    start: firstLine?.range.start ?? top.item.nextStart ?? top.item.range.start,
    end: lastLine?.range.end ?? bottom.item.range.start,
  };
}

function isSameRange(left: TextRange, right: TextRange | null): boolean {
  return (
    right !== null &&
    comparePositions(left.start, right.start) === 0 &&
    comparePositions(left.end, right.end) === 0
  );
}

const styles = StyleSheet.create({ viewport: { position: 'absolute', left: 0, right: 0 } });
