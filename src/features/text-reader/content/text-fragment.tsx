import { use } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import type { LayoutMetrics } from '../../../core/layout/block-style';
import { getDisplayRange, type Fragment } from '../../../core/layout/page';
import { createRuns } from '../../../core/layout/text-runs';
import { clamp } from '../../../core/math';
import { PARAGRAPH_TEXT_PROPS } from '../../../core/ports/line-measurer';
import { getDisplayOffset } from '../../../core/text/paragraph';
import type { OffsetRange } from '../../../core/text/positions';
import type { TextSessionState } from '../../../library/reading/text-session';
import { useServices } from '../../../library/services-context';
import { useTheme } from '../../../ui/theme/theme-context';
import { useSessionState } from '../session/session-context';
import { LinkPressContext } from './content-actions';

/** Draws the lines of one paragraph that are on a page, with the style that they were measured in. */
export function TextFragment({ fragment, metrics }: { fragment: Fragment; metrics: LayoutMetrics }) {
  const { lineMeasurer } = useServices().platform;
  const theme = useTheme();
  const onLinkPress = use(LinkPressContext);
  const highlight = useSessionState(useShallow((state: TextSessionState) => findHighlight(fragment, state)));
  const { paragraph, style } = fragment.block;

  const runs = splitAtHighlight(getDisplayRange(fragment.lines), highlight).flatMap((range) =>
    createRuns(paragraph, range, style, metrics).map((run) => ({
      ...run,
      isHighlighted: range === highlight,
    })),
  );
  const runTexts = lineMeasurer.prepareRunTexts(runs.map((run) => run.text));

  return (
    <Text
      {...PARAGRAPH_TEXT_PROPS}
      role={paragraph.format.kind === 'heading' ? 'heading' : undefined}
      style={[styles.paragraph, style.text, { top: fragment.top, left: style.insetLeft, color: theme.text }]}
    >
      {runs.map(({ style: runStyle, link, isHighlighted, start, end }, index) => {
        const hasHighlight = isHighlighted && end > start;
        if (!runStyle && !hasHighlight) return runTexts[index];
        return (
          <Text
            key={index}
            testID={hasHighlight ? 'highlight' : undefined}
            role={link && 'link'}
            onPress={link && (() => onLinkPress?.(link))}
            style={[
              runStyle,
              link && [styles.link, { color: theme.accent }],
              hasHighlight && { color: theme.text, backgroundColor: theme.highlight },
            ]}
          >
            {runTexts[index]}
          </Text>
        );
      })}
    </Text>
  );
}

/** Returns the display range of the fragment that is highlighted. A search match wins over speech. */
function findHighlight({ block, lines }: Fragment, state: TextSessionState): OffsetRange | null {
  const fragmentRange = getDisplayRange(lines);
  for (const range of [state.searchHighlight, state.spokenRange]) {
    if (!range) continue;
    const start = clamp(
      getDisplayOffset(block.paragraph, range.start),
      fragmentRange.start,
      fragmentRange.end,
    );
    const end = clamp(getDisplayOffset(block.paragraph, range.end), fragmentRange.start, fragmentRange.end);
    if (end > start) return { start, end };
  }
  return null;
}

function splitAtHighlight(range: OffsetRange, highlight: OffsetRange | null): OffsetRange[] {
  if (!highlight) return [range];
  return [
    { start: range.start, end: highlight.start },
    highlight,
    { start: highlight.end, end: range.end },
  ].filter(({ start, end }) => end > start);
}

const styles = StyleSheet.create({
  paragraph: { position: 'absolute' },
  link: { textDecorationLine: 'underline' },
});
