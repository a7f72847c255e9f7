import { useEffect, useEffectEvent, useImperativeHandle, useRef, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { Size } from '../../../core/ports/images';
import type { TurnDirection } from '../../../core/tap-zones';
import type { PageTile } from '../../../library/comics/comic-images';
import type { ComicPage } from '../../../store/schema/comic-pages';
import { useToast } from '../../../ui/overlays/toast-context';
import { Strip, type StripHandle } from '../../../ui/strip/strip';
import type { StripViewportEvent } from '../../../ui/strip/strip-controller';
import { useComicSession } from '../session/session-context';
import { TileImage } from './tile-image';
import { createTileSource, getPositionInTile, getTileHeight } from './tile-source';

/** Webtoons are drawn about this wide, so on a wider screen they gain nothing from stretching. */
const MAX_STRIP_WIDTH = 720;
/** A tap or key scrolls this fraction of the viewport, so that a cut speech bubble is seen whole. */
const SCROLL_STEP_FRACTION = 0.8;

export interface TileStripHandle {
  /** Scrolls by most of a screen. Returns false if the strip already ends there. */
  scrollScreen(direction: TurnDirection): boolean;
}

export interface ComicViewProps {
  viewportSize: Size;
  isZoomed: boolean;
  /** The vertical pan of a zoomed strip, which scrolls it. */
  panDistance: SharedValue<number>;
  /** Receives the strip in view, if there is one. */
  stripRef: Ref<TileStripHandle>;
}

interface TileStripProps extends ComicViewProps {
  /** Limits the strip to this page. Without it, the strip covers the whole book. */
  singlePage?: ComicPage;
  /** False for a pager's neighbour, which is mounted but not in view. */
  isCurrent?: boolean;
}

export function getStripSize({ width, height }: Size): Size {
  return { width: Math.min(width, MAX_STRIP_WIDTH), height };
}

/** Pages stacked without gaps in a vertical scroll view that starts at the reading position. */
export function TileStrip(props: TileStripProps) {
  const { viewportSize, isZoomed, panDistance, stripRef, singlePage, isCurrent = true } = props;
  const session = useComicSession();
  const { showError } = useToast();
  const scrollerRef = useRef<StripHandle<PageTile>>(null);
  const viewportRef = useRef<StripViewportEvent<PageTile>>(null);
  const { width, height } = getStripSize(viewportSize);

  useImperativeHandle(isCurrent ? stripRef : null, () => ({
    scrollScreen(direction) {
      const viewport = viewportRef.current;
      if (viewport) {
        const { pageIndex, offsetY } = getPositionInTile(viewport.top.item, viewport.top.offset, width);
        const isAtStart = offsetY < 1 && pageIndex === (singlePage?.index ?? 0);
        if (direction === 1 ? viewport.isAtEnd : isAtStart) return false;
      }
      scrollerRef.current?.scrollBy(direction * SCROLL_STEP_FRACTION * height);
      return true;
    },
  }));

  function reportViewport() {
    if (!isCurrent || !viewportRef.current) return;
    const { top, bottom, isAtEnd, hasScrolled } = viewportRef.current;
    if (hasScrolled) session.recordScroll(getPositionInTile(top.item, top.offset, width)).catch(showError);
    session.setEndInView(isAtEnd && bottom.item.page.index === session.pages.count - 1);
  }

  // A pager's neighbour keeps its scroll offset, which becomes the position when the reader turns to it.
  const handleCurrentChange = useEffectEvent(reportViewport);
  useEffect(() => handleCurrentChange(), [isCurrent]);

  const { page, position } = session.store.getState();
  return (
    <Strip
      key={`${width}x${height}`}
      ref={scrollerRef}
      testID={isCurrent ? 'comic-page' : undefined}
      source={createTileSource({
        pages: singlePage ? null : session.pages,
        initialPage: singlePage ?? page,
        initialOffsetY: isCurrent ? position.offsetY : 0,
        stripWidth: width,
      })}
      viewportHeight={height}
      isScrollEnabled={!isZoomed}
      panDistance={isCurrent ? panDistance : undefined}
      onViewportChange={(viewport) => {
        viewportRef.current = viewport;
        reportViewport();
      }}
      onError={showError}
      renderItem={(tile) => (
        <View style={styles.item}>
          {/* The overlap with the next tile hides the antialiased edge of a zoomed one. */}
          <TileImage {...tile} width={width} height={getTileHeight(tile, width) + StyleSheet.hairlineWidth} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({ item: { alignItems: 'center' } });
