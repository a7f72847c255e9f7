import { useEffect, useImperativeHandle, useMemo, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { findPositionAtPoint, type Page } from '../../../core/layout/page';
import type { Rectangle } from '../../../core/ports/images';
import type { PageTransition } from '../../../core/preferences';
import type { TurnDirection } from '../../../core/tap-zones';
import { PageNavigator } from '../../../library/reading/page-navigator';
import { useToast } from '../../../ui/overlays/toast-context';
import { Pager } from '../../../ui/pager/pager';
import { useSession } from '../session/session-context';
import type { ContentHandle } from './content-actions';
import { PageContent } from './page-content';
import { useSpeechFollowing } from './use-speech-following';
import type { TextLayout } from './use-text-layout';

/** Long enough for the current page to be drawn first, and for a slider drag to skip the neighbours. */
const PRELOAD_DELAY_MS = 40;

interface PagedContentProps {
  layout: TextLayout;
  transition: PageTransition;
  onSwipe: (direction: TurnDirection) => void;
  ref: Ref<ContentHandle>;
}

export function PagedContent({ layout, transition, onSwipe, ref }: PagedContentProps) {
  const { typesetter, originPage, screenSize, textArea } = layout;
  const session = useSession();
  const { showError } = useToast();
  const pageNavigator = useMemo(
    () => new PageNavigator(session, typesetter, originPage),
    [session, typesetter, originPage],
  );
  const { pageIndex, previous, current, next } = useStore(pageNavigator.store);

  useImperativeHandle(ref, () => ({
    turnPage: (direction) => pageNavigator.turnPage(direction).catch(showError),
    findPositionAt: (x, y) => findPositionAtPoint(current, x, y, typesetter.metrics),
  }));

  useSpeechFollowing((range) => pageNavigator.revealRange(range));

  useEffect(() => {
    // A failed preload is repeated, and reported, by the turn that needs the page.
    const preloadPages = () =>
      Promise.allSettled([pageNavigator.loadAdjacentPage(1), pageNavigator.loadAdjacentPage(-1)]);
    const timerId = setTimeout(preloadPages, PRELOAD_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [pageNavigator, current]);

  function renderPage(index: number) {
    const page = [previous, current, next][index - pageIndex + 1];
    if (!page) return null;
    return (
      <View
        testID={index === pageIndex ? 'reader-page' : undefined}
        style={[styles.textArea, getContentBounds(page, textArea)]}
      >
        <PageContent page={page} metrics={typesetter.metrics} />
      </View>
    );
  }

  return (
    <Pager
      key={layout.id}
      pageIndex={pageIndex}
      renderPage={renderPage}
      onTurn={onSwipe}
      size={screenSize}
      transition={transition}
    />
  );
}

/** An image that is alone on its page is centred vertically. */
function getContentBounds({ fragments }: Page, textArea: Rectangle) {
  const loneImageSize = fragments.length === 1 ? fragments[0]?.block.imageSize : null;
  const height = loneImageSize?.height ?? textArea.height;
  return {
    left: textArea.x,
    top: textArea.y + (textArea.height - height) / 2,
    width: textArea.width,
    height,
  };
}

const styles = StyleSheet.create({ textArea: { position: 'absolute' } });
