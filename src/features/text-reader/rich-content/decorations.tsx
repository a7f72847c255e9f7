import { StyleSheet, Text, View } from 'react-native';

import { startsBlock } from '../../../core/layout/block-style';
import { getDisplayRange, sumLineHeights } from '../../../core/layout/page';
import { PARAGRAPH_TEXT_PROPS } from '../../../core/ports/line-measurer';
import { useTheme } from '../../../ui/theme/theme-context';
import { SPACING } from '../../../ui/theme/tokens';
import type { FragmentProps } from './fragment-props';

/** Wider than the inset, so that a long number extends into the page margin instead of wrapping. */
const MARKER_WIDTH_EM = 5;
const MARKER_GAP_EM = 0.4;

export function Rule({ fragment }: FragmentProps) {
  const theme = useTheme();
  const top = fragment.top + sumLineHeights(fragment.lines) / 2;
  return <View role="separator" style={[styles.rule, { top, backgroundColor: theme.muted }]} />;
}

export function ListMarker({ fragment, metrics }: FragmentProps) {
  const theme = useTheme();
  const { hangingMarker, insetLeft, text: textStyle } = fragment.block.style;
  if (getDisplayRange(fragment.lines).start > 0) return null;
  const width = MARKER_WIDTH_EM * metrics.size;
  const frame = { top: fragment.top, left: insetLeft - MARKER_GAP_EM * metrics.size - width, width };
  return (
    <Text {...PARAGRAPH_TEXT_PROPS} style={[textStyle, styles.listMarker, frame, { color: theme.text }]}>
      {hangingMarker}
    </Text>
  );
}

/** Extends halfway into the space around the paragraph, so that the bars of one quotation meet. */
export function QuoteBar({ fragment, metrics }: FragmentProps) {
  const theme = useTheme();
  const frame = {
    top: fragment.top - metrics.paragraphSpacing / 2,
    left: Math.max(fragment.block.style.insetLeft - metrics.size, 0),
    height: sumLineHeights(fragment.lines) + metrics.paragraphSpacing,
  };
  return <View style={[styles.quoteBar, frame, { backgroundColor: theme.border }]} />;
}

/** The line above a table row. */
export function RowDivider({ fragment, metrics }: FragmentProps) {
  const theme = useTheme();
  const { block, lines, top } = fragment;
  if (!startsBlock(block.paragraph) || getDisplayRange(lines).start > 0) return null;
  const frame = { top: top - metrics.paragraphSpacing / 2, left: block.style.insetLeft };
  return <View style={[styles.rowDivider, frame, { backgroundColor: theme.border }]} />;
}

export function CodeBackground({ fragment, metrics }: FragmentProps) {
  const theme = useTheme();
  const { block, lines, top } = fragment;
  // Padding above a later line of the block would cover the descenders of the line before it.
  const paddingTop = startsBlock(block.paragraph) ? metrics.paragraphSpacing / 2 : 0;
  const frame = {
    top: top - paddingTop,
    left: block.style.insetLeft - SPACING.xs,
    height: paddingTop + sumLineHeights(lines) + metrics.paragraphSpacing / 2,
  };
  return <View style={[styles.codeBackground, frame, { backgroundColor: theme.fill }]} />;
}

const styles = StyleSheet.create({
  rule: { position: 'absolute', left: '40%', width: '20%', height: StyleSheet.hairlineWidth },
  listMarker: { position: 'absolute', textAlign: 'right' },
  quoteBar: { position: 'absolute', width: 2 },
  rowDivider: { position: 'absolute', right: 0, height: StyleSheet.hairlineWidth },
  codeBackground: { position: 'absolute', right: -SPACING.xs },
});
