import { memo, useEffect } from 'react';
import { AppState, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import { PARAGRAPH_TEXT_PROPS } from '../../core/ports/line-measurer';
import type { LayoutBatch, LayoutParagraph, LayoutQueue } from './layout-queue';

const LAYOUT_TIMEOUT_MS = 10_000;
/**
 * Android converts the measuring width to pixels and rounds it up. At densities such as 2.625, floating-point
 * error would make it one pixel wider than the drawn Text, which could then need an extra line.
 */
const ROUNDING_INSET = 0.01;

/** Lays out the queued paragraphs where neither the user nor a screen reader finds them. */
export function LayoutHost({ queue }: { queue: LayoutQueue }) {
  const batches = useStore(queue, (state) => state.batches);
  return (
    <View accessibilityElementsHidden importantForAccessibility="no-hide-descendants" style={styles.host}>
      {/* A Text whose lines are unchanged emits no second event, so no key is ever reused. */}
      {batches.map((batch) => (
        <BatchTexts key={batch.id} batch={batch} />
      ))}
    </View>
  );
}

const BatchTexts = memo(function BatchTexts({ batch }: { batch: LayoutBatch }) {
  useForegroundTimeout(batch.handleTimeout, LAYOUT_TIMEOUT_MS);
  return batch.paragraphs.map((paragraph, index) => <ParagraphText key={index} {...paragraph} />);
});

function ParagraphText({ request, handleLayout }: LayoutParagraph) {
  return (
    <Text
      {...PARAGRAPH_TEXT_PROPS}
      style={[styles.paragraph, request.style]}
      onTextLayout={(event) => handleLayout(event.nativeEvent.lines)}
    >
      {request.runs.map(({ text, style }, index) =>
        style ? (
          <Text key={index} style={style}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

/** Android delivers no layout events in the background, so the timer runs only while the app is active. */
function useForegroundTimeout(onTimeout: () => void, delayMs: number): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function restartTimer() {
      clearTimeout(timer);
      if (AppState.currentState === 'active') timer = setTimeout(onTimeout, delayMs);
    }
    restartTimer();
    const subscription = AppState.addEventListener('change', restartTimer);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [onTimeout, delayMs]);
}

const styles = StyleSheet.create({
  host: { position: 'absolute', top: 0, left: 0, opacity: 0, pointerEvents: 'none' },
  paragraph: { position: 'absolute', top: 0, left: 0, paddingRight: ROUNDING_INSET },
});
