import type { RunTextStyle, TextRun } from '../ports/line-measurer';
import type { InlineFormat, InlineSpan, TextLink } from '../text/formatting';
import type { Paragraph } from '../text/paragraph';
import type { OffsetRange } from '../text/positions';
import { getBoldWeight, type BlockStyle, type LayoutMetrics } from './block-style';

const SMALL_FONT_SCALE = 0.65;
const NOTE_REFERENCE_FONT_SCALE = 0.85;
const MONOSPACE_FONT_SCALE = 0.85;
const WORD_JOINER = '\u2060';
const BARE_NOTE_LABEL_PATTERN = /^[\w*†‡]{1,4}$/;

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

  function appendText(end: number, format?: InlineFormat, prefix = '', suffix = '') {
    if (end <= offset) return;
    const style = format && getRunStyle(format, blockStyle, metrics);
    const text = prefix + paragraph.text.slice(offset, end) + suffix;
    runs.push({ start: offset, end, text, style, link: format?.link });
    offset = end;
  }

  if (offset === 0 && blockStyle.indentText !== '')
    runs.push({ start: 0, end: 0, text: blockStyle.indentText });
  for (const span of paragraph.spans) {
    if (span.end <= range.start || span.start >= range.end) continue;
    appendText(span.start);
    const hasBrackets = needsBrackets(paragraph.text, span);
    const prefix = hasBrackets && span.start >= range.start ? `${WORD_JOINER}[` : '';
    const suffix = hasBrackets && span.end <= range.end ? ']' : '';
    appendText(Math.min(span.end, range.end), span.format, prefix, suffix);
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

/** A note reference of one small digit is too narrow to tap, so it is drawn in brackets. */
function needsBrackets(text: string, { start, end, format }: InlineSpan): boolean {
  if (!format.link?.isNoteReference || text[end] === ']' || text[end] === ')') return false;
  return BARE_NOTE_LABEL_PATTERN.test(text.slice(start, end));
}

/** Word joiners keep the reading on the line of its base text, since a page cannot start inside it. */
function formatAnnotation(annotation: string): string {
  return ['', ...`(${annotation.replaceAll(' ', '\u00A0')})`].join(WORD_JOINER);
}

function getRunStyle(format: InlineFormat, blockStyle: BlockStyle, metrics: LayoutMetrics): RunTextStyle {
  const style: RunTextStyle = {};
  if (format.isBold) style.fontWeight = getBoldWeight(metrics.weight);
  if (format.isItalic) style.fontStyle = 'italic';
  if (format.isMonospace) style.fontFamily = metrics.monospaceFamily;
  const fontScale = getFontScale(format);
  if (fontScale !== 1) style.fontSize = Math.round(blockStyle.text.fontSize * fontScale);
  return style;
}

function getFontScale({ link, isSmall, isMonospace }: InlineFormat): number {
  if (link?.isNoteReference) return NOTE_REFERENCE_FONT_SCALE;
  if (isSmall) return SMALL_FONT_SCALE;
  return isMonospace ? MONOSPACE_FONT_SCALE : 1;
}
