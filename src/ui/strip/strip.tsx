import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { StripController, type StripViewportEvent } from './strip-controller';
import { getBottom, type PlacedItem, type StripSource } from './strip-window';
import { useAnimatedScroller, usePanScroll } from './use-animated-scroller';
import { useAutoScroll } from './use-auto-scroll';

export interface StripHandle<Item> {
  scrollBy(distance: number): void;
  /** The mounted items, with `top` relative to the top of the viewport. */
  getMountedItems(): PlacedItem<Item>[];
}

interface StripProps<Item> {
  /** `source` and `viewportHeight` are read once. Change the element's key to apply new ones. */
  source: StripSource<Item>;
  viewportHeight: number;
  renderItem: (item: Item) => ReactNode;
  /** Wraps the items, inside the scroll view. */
  renderCanvas?: (items: ReactNode) => ReactNode;
  onViewportChange: (viewport: StripViewportEvent<Item>) => void;
  onError: (error: unknown) => void;
  /** In pixels per second. */
  autoScrollSpeed?: number;
  isScrollEnabled?: boolean;
  /** Each change of this value scrolls the strip by the same distance, on the UI thread. */
  panDistance?: SharedValue<number>;
  testID?: string;
  ref?: Ref<StripHandle<Item>>;
}

/** A vertical scroll view over an unbounded sequence. Items that load above never move the visible ones. */
export function Strip<Item>(props: StripProps<Item>) {
  const { source, viewportHeight, renderItem, autoScrollSpeed = 0, isScrollEnabled, testID, ref } = props;
  const [controller] = useState(() => new StripController(source, viewportHeight));
  const [scrollRequest, setScrollRequest] = useState<{ distance: number } | null>(null);
  const [isDragging, setIsDragging] = useState(false);
  // Android sends no end event for a drag that another gesture takes over.
  if (isDragging && isScrollEnabled === false) setIsDragging(false);
  const { itemWindow } = controller;
  const { items, scrollTarget } = useStore(itemWindow.store);
  const canvasHeight = Math.max(scrollTarget.y + viewportHeight, ...items.map(getBottom));
  const scroller = useAnimatedScroller(scrollTarget);
  const { scrollViewRef } = scroller;
  const isMotionReduced = useReducedMotion();
  const onViewportChange = useEffectEvent(props.onViewportChange);
  const onError = useEffectEvent(props.onError);

  useAutoScroll(scroller, isDragging ? 0 : autoScrollSpeed);
  usePanScroll(scroller, props.panDistance, canvasHeight - viewportHeight);

  useEffect(() => {
    const unsubscribeFromViewport = controller.viewportChanged.subscribe((event) => onViewportChange(event));
    const unsubscribeFromErrors = controller.loadFailed.subscribe((error) => onError(error));
    return () => {
      unsubscribeFromViewport();
      unsubscribeFromErrors();
      controller.cancelRestTimer();
    };
  }, [controller]);

  // The first run also starts the initial load.
  useEffect(() => controller.setDragging(isDragging), [controller, isDragging]);

  // An effect, so that the canvas has grown around the items that `prepareScroll` loaded.
  useLayoutEffect(() => {
    if (!scrollRequest) return;
    const y = itemWindow.getScrollY() + scrollRequest.distance;
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }, [scrollRequest, itemWindow, scrollViewRef, isMotionReduced]);

  // A native scroll view clamps a jump that arrives before its content has the new size.
  function repeatPendingJump() {
    if (controller.isJumpPending()) scrollViewRef.current?.scrollTo({ ...scrollTarget, animated: false });
  }

  useImperativeHandle(ref, () => ({
    scrollBy: (distance) =>
      controller.prepareScroll().then(() => setScrollRequest({ distance }), props.onError),
    getMountedItems: () => items.map((placed) => ({ ...placed, top: placed.top - itemWindow.getScrollY() })),
  }));

  const itemViews = items.map(({ item, top, height }) => (
    <View key={source.getKey(item)} style={[styles.item, { top, height }]}>
      {renderItem(item)}
    </View>
  ));
  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      testID={testID}
      tabIndex={0}
      contentOffset={scrollTarget}
      scrollEnabled={isScrollEnabled}
      scrollsToTop={false}
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={(event) => controller.handleScroll(event.nativeEvent.contentOffset.y)}
      onScrollBeginDrag={() => setIsDragging(true)}
      onScrollEndDrag={() => setIsDragging(false)}
      onContentSizeChange={repeatPendingJump}
    >
      <View style={{ height: canvasHeight }}>{props.renderCanvas?.(itemViews) ?? itemViews}</View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({ item: { position: 'absolute', left: 0, right: 0 } });
