import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '../../core/ports/images';
import type { PageTransition } from '../../core/preferences';
import type { TurnDirection } from '../../core/tap-zones';
import { EASE_OUT_TIMING } from '../theme/motion';
import { CurlSlot } from './curl-slot';
import { SlideSlot, StaticSlot } from './slots';
import { createSwipeGesture } from './swipe-gesture';

const SLOT_COMPONENTS = { slide: SlideSlot, curl: CurlSlot, none: StaticSlot };

interface PagerProps {
  /** Identifies the current page. A change by one is animated; a larger change is immediate. */
  pageIndex: number;
  /** Called for `pageIndex` and its two neighbours. Returns null where there is no page. */
  renderPage: (index: number) => ReactNode;
  /** Called when a swipe asks for a turn, also where there is no page. The parent changes `pageIndex`. */
  onTurn: (direction: TurnDirection) => void;
  size: Size;
  transition: PageTransition;
  /** Puts the next page on the left. */
  isReversed?: boolean;
  isSwipeEnabled?: boolean;
}

export function Pager(props: PagerProps) {
  const {
    pageIndex,
    renderPage,
    onTurn,
    size,
    transition,
    isReversed = false,
    isSwipeEnabled = true,
  } = props;
  const Slot = SLOT_COMPONENTS[useReducedMotion() ? 'none' : transition];
  const position = useSharedValue(pageIndex);
  const [settledIndex, setSettledIndex] = useState(pageIndex);
  // A link or a picture that slides under a finger must not take the tap for the next turn.
  const isSliding = Slot === SlideSlot && settledIndex !== pageIndex;

  useEffect(() => {
    const isAdjacent = Math.abs(position.get() - pageIndex) < 2;
    const timing = isAdjacent ? EASE_OUT_TIMING : { duration: 0 };
    position.set(withTiming(pageIndex, timing, () => scheduleOnRN(setSettledIndex, pageIndex)));
  }, [position, pageIndex]);

  // Earlier pages come last, so that a curling page is drawn above the one that it reveals.
  const slots = [pageIndex + 1, pageIndex, pageIndex - 1].map((index) => ({
    index,
    page: renderPage(index),
  }));
  const mountedSlots = slots.filter(({ page }) => page !== null);

  const swipeGesture = createSwipeGesture({
    position,
    pageIndex,
    minIndex: mountedSlots.at(-1)?.index ?? pageIndex,
    maxIndex: mountedSlots[0]?.index ?? pageIndex,
    pageWidth: size.width,
    isReversed,
    isEnabled: isSwipeEnabled,
    onTurn,
  });

  // A reversed pager is a mirrored one whose pages are mirrored back.
  const mirrorStyle = isReversed && styles.mirrored;
  return (
    <GestureDetector gesture={swipeGesture}>
      <View style={[styles.viewport, size]}>
        <View style={[styles.fill, mirrorStyle, isSliding && styles.untouchable]}>
          {mountedSlots.map(({ index, page }) => (
            <Slot key={index} index={index} pageIndex={pageIndex} position={position} size={size}>
              <View aria-hidden={index !== pageIndex} collapsable={false} style={[styles.fill, mirrorStyle]}>
                {page}
              </View>
            </Slot>
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  fill: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
