import { use } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import type { LayoutMetrics } from '../../../core/layout/block-style';
import { findHighlight, splitAtHighlights } from '../../../core/layout/highlights';
import { getDisplayRange, type Fragment } from '../../../core/layout/page';
import { createRuns } from '../../../core/layout/text-runs';
import { PARAGRAPH_TEXT_PROPS } from '../../../core/ports/line-measurer';
import { useServices } from '../../../library/services-context';
import { useTheme } from '../../../ui/theme/theme-context';
import { useSessionState } from '../session/session-context';
import { LinkPressContext } from './content-actions';

/** Draws the lines of one paragraph that are on a page, with the style that they were measured in. */
export function TextFragment({ fragment, metrics }: { fragment: Fragment; metrics: LayoutMetrics }) {
  const { lineMeasurer } = useServices().platform;
  const theme = useTheme();
  const onLinkPress = use(LinkPressContext);
  const searchHighlight = useHighlight(fragment, 'searchHighlight');
  const speechHighlight = useHighlight(fragment, 'spokenRange');
  const highlights = [searchHighlight, speechHighlight].filter((highlight) => highlight !== null);
  const { paragraph, style } = fragment.block;

  const runs = splitAtHighlights(getDisplayRange(fragment.lines), highlights).flatMap((part) =>
    createRuns(paragraph, part, style, metrics).map((run) => ({ ...run, isHighlighted: part.isHighlighted })),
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

function useHighlight(fragment: Fragment, rangeKey: 'searchHighlight' | 'spokenRange') {
  return useSessionState(useShallow((state) => findHighlight(fragment, state[rangeKey])));
}

const styles = StyleSheet.create({
  paragraph: { position: 'absolute' },
  link: { textDecorationLine: 'underline' },
});
