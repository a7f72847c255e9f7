import type { RunTextStyle, TextRun } from '../ports/line-measurer';
import type { InlineFormat, TextLink } from '../text/formatting';
import type { Paragraph } from '../text/paragraph';
import type { OffsetRange } from '../text/positions';
import { getBoldWeight, type BlockStyle, type LayoutMetrics } from './block-style';

const SMALL_FONT_SCALE = 0.65;

/** A run with its display offsets. Indents and ruby readings are drawn but are not text: their range is empty. */
export interface ParagraphRun extends TextRun, OffsetRange {
  link?: TextLink;
}

/** Returns the runs that measure and draw `range` of the paragraph's display text. */
export function createRuns(
  paragraph: Paragraph,
  range: OffsetRange,
  blockStyle: BlockStyle,
  metrics: LayoutMetrics,
): ParagraphRun[] {
  const runs: ParagraphRun[] = [];
  let offset = range.start;

  function appendText(end: number, format?: InlineFormat) {
    if (end <= offset) return;
    const style = format && getRunStyle(format, blockStyle, metrics);
    runs.push({ start: offset, end, text: paragraph.text.slice(offset, end), style, link: format?.link });
    offset = end;
  }

  if (offset === 0 && blockStyle.indentText !== '')
    runs.push({ start: 0, end: 0, text: blockStyle.indentText });
  for (const span of paragraph.spans) {
    if (span.end <= range.start || span.start >= range.end) continue;
    appendText(span.start);
    appendText(Math.min(span.end, range.end), span.format);
    if (span.format.annotation && span.end <= range.end) {
      const style = getRunStyle({ isSmall: true }, blockStyle, metrics);
      runs.push({ start: offset, end: offset, text: formatAnnotation(span.format.annotation), style });
    }
  }
  appendText(range.end);
  return runs;
}

/** Converts an offset in the concatenated text of `runs` to a display offset. */
export function toDisplayOffset(runs: readonly ParagraphRun[], runTextOffset: number): number {
  let remainingLength = runTextOffset;
  for (const run of runs) {
    if (remainingLength <= run.text.length) return Math.min(run.start + remainingLength, run.end);
    remainingLength -= run.text.length;
  }
  return runs.at(-1)?.end ?? 0;
}

/** Word joiners keep the reading on the line of its base text, since a page cannot start inside it. */
function formatAnnotation(annotation: string): string {
  return ['', ...`(${annotation.replaceAll(' ', '\u00A0')})`].join('\u2060');
}

function getRunStyle(format: InlineFormat, blockStyle: BlockStyle, metrics: LayoutMetrics): RunTextStyle {
  const style: RunTextStyle = {};
  if (format.isBold) style.fontWeight = getBoldWeight(metrics.weight);
  if (format.isItalic) style.fontStyle = 'italic';
  if (format.isMonospace) style.fontFamily = metrics.monospaceFamily;
  if (format.isSmall) style.fontSize = Math.round(blockStyle.text.fontSize * SMALL_FONT_SCALE);
  return style;
}
