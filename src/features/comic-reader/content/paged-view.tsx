import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { isTallStrip } from '../../../core/formats/comic/page-shapes';
import { fitSpread } from '../../../core/formats/comic/spread-layout';
import type { PageTransition } from '../../../core/preferences';
import type { TurnDirection } from '../../../core/tap-zones';
import { getSpreadIndex, selectSpreadPages } from '../../../library/comics/comic-page-list';
import { Pager } from '../../../ui/pager/pager';
import { useComicSession, useComicState } from '../session/session-context';
import { useIsTwoPage, useVisiblePages } from '../session/use-visible-pages';
import { TileImage } from './tile-image';
import { TileStrip, type ComicViewProps } from './tile-strip';

interface PagedViewProps extends ComicViewProps {
  isReversed: boolean;
  transition: PageTransition;
  onSwipe: (direction: TurnDirection) => void;
}

/** The Paged and Manga modes. A page fits the screen, except for a tall strip, which scrolls. */
export function PagedView({ isReversed, transition, onSwipe, ...viewProps }: PagedViewProps) {
  const { viewportSize, isZoomed } = viewProps;
  const session = useComicSession();
  const currentPage = useComicState((state) => state.page);
  const nearbyPages = useComicState((state) => state.nearbyPages);
  const isTwoPage = useIsTwoPage();
  const currentSpreadIndex = getSpreadIndex(currentPage, isTwoPage);
  const isLastSpread = useVisiblePages().lastIndex === session.pages.count - 1;

  useEffect(() => {
    // A strip reports the end itself, once it is scrolled there.
    if (!isTallStrip(currentPage)) session.setEndInView(isLastSpread);
  }, [session, currentPage, isLastSpread]);

  // The pager decodes the adjacent pages. Unpacking those after them keeps up with quick turns.
  useEffect(() => {
    for (const page of nearbyPages) {
      if (page.index > currentPage.index && !isTallStrip(page))
        session.images.preloadTile({ page, tileIndex: 0 });
    }
  }, [session, currentPage, nearbyPages]);

  function renderSpread(spreadIndex: number) {
    const pages = selectSpreadPages(nearbyPages, spreadIndex, isTwoPage);
    if (pages.length === 0) return null;
    const isCurrent = spreadIndex === currentSpreadIndex;
    const tallPage = pages.find(isTallStrip);
    if (tallPage) return <TileStrip {...viewProps} singlePage={tallPage} isCurrent={isCurrent} />;

    const { height } = fitSpread(pages, viewportSize);
    return (
      <View style={styles.screen}>
        <View
          testID={isCurrent ? 'comic-page' : undefined}
          style={isReversed ? styles.reversedSpread : styles.spread}
        >
          {pages.map((page) => (
            <TileImage
              key={page.index}
              page={page}
              tileIndex={0}
              width={(height * page.width) / page.height}
              height={height}
            />
          ))}
        </View>
      </View>
    );
  }

  return (
    <Pager
      key={String(isTwoPage)}
      pageIndex={currentSpreadIndex}
      renderPage={renderSpread}
      onTurn={onSwipe}
      size={viewportSize}
      transition={transition}
      isReversed={isReversed}
      isSwipeEnabled={!isZoomed}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  spread: { flexDirection: 'row' },
  reversedSpread: { flexDirection: 'row-reverse' },
});
