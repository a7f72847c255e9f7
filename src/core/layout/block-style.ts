import { match } from 'ts-pattern';

import { clamp } from '../math';
import type { FontWeight, ParagraphTextStyle } from '../ports/line-measurer';
import type { ReaderPrefs } from '../preferences';
import type { TextBlockFormat } from '../text/formatting';
import type { Paragraph } from '../text/paragraph';

/** Everything that line and page breaks depend on. `width` and `height` are those of the text area. */
export interface LayoutMetrics extends Pick<
  ReaderPrefs,
  'weight' | 'size' | 'letterSpacing' | 'lineSpacing' | 'paragraphSpacing' | 'indentFirstLine'
> {
  width: number;
  height: number;
  fontFamily: string;
  monospaceFamily: string;
}

export interface BlockStyle {
  text: ParagraphTextStyle;
  insetLeft: number;
  /** A list marker or an indent, drawn before the first line. React Native has no text-indent. */
  indentText: string;
  /** A list marker to draw in the inset, left of the first line. */
  hangingMarker: string | null;
}

const HEADING_SCALES = [1.4, 1.25, 1.15, 1.05];
const MAX_CENTERED_HEADING_LEVEL = 3;
const MAX_HEADING_LINE_SPACING = 1.5;
const MAX_INSET_FRACTION = 0.35;
const HANGUL_PATTERN = /[가-힣]/;
/** Text whose first letter is Hebrew or Arabic. */
const RIGHT_TO_LEFT_PATTERN = /^[^A-Za-z\u3040-\uD7A3]{0,8}[\u0590-\u06FF]/;
const LIST_MARKER_EM = 0.75;
/** Distinguishes a new line of verse from a wrapped one. */
const VERSE_LINE_GAP_EM = 0.3;
const EM_SPACE = '\u2003';
const NO_BREAK_SPACE = '\u00A0';

export function getBlockStyle(paragraph: Paragraph, metrics: LayoutMetrics): BlockStyle {
  const format = getTextFormat(paragraph);
  const isHeading = format.kind === 'heading';
  const fontSize = Math.round(metrics.size * getFontScale(format));
  const lineSpacing = isHeading
    ? Math.min(metrics.lineSpacing, MAX_HEADING_LINE_SPACING)
    : metrics.lineSpacing;
  const insetEm = (format.indentLevel ?? 0) + (format.kind === 'list-item' ? LIST_MARKER_EM : 0);
  const insetLeft = Math.round(Math.min(insetEm * metrics.size, metrics.width * MAX_INSET_FRACTION));
  // On a phone, 'auto' alignment follows the direction of the UI and not that of the text.
  const isRightToLeft = RIGHT_TO_LEFT_PATTERN.test(paragraph.text);
  const hangingMarker = !isRightToLeft && startsBlock(paragraph) ? (format.marker ?? null) : null;
  const isCentered =
    (isHeading && (format.headingLevel ?? 1) <= MAX_CENTERED_HEADING_LEVEL) || format.kind === 'caption';
  return {
    insetLeft,
    indentText: hangingMarker ? '' : getIndentText(paragraph, metrics),
    hangingMarker,
    text: {
      fontFamily: format.kind === 'preformatted' ? metrics.monospaceFamily : metrics.fontFamily,
      fontSize,
      fontWeight: isHeading ? getBoldWeight(metrics.weight) : toFontWeight(metrics.weight),
      letterSpacing: metrics.letterSpacing,
      lineHeight: Math.round(fontSize * lineSpacing),
      textAlign: format.alignment ?? (isCentered ? 'center' : isRightToLeft ? 'right' : 'auto'),
      width: metrics.width - insetLeft,
      includeFontPadding: false,
      wordBreak: HANGUL_PATTERN.test(paragraph.text) ? 'keep-all' : 'normal',
    },
  };
}

/** Whether `paragraph` is the first line of its block, as opposed to a continuation of it. */
export function startsBlock({ breakBefore }: Paragraph): boolean {
  return breakBefore !== 'none' && breakBefore !== 'line';
}

export function getBoldWeight(weight: number): FontWeight {
  return toFontWeight(Math.max(weight + 200, 700));
}

/** Returns the space above `paragraph` when it begins a page. */
export function getPageTopSpace(paragraph: Paragraph, metrics: LayoutMetrics): number {
  const isSunk = paragraph.startsPage && paragraph.format.kind === 'heading';
  return isSunk ? Math.round(metrics.height * 0.08) : 0;
}

export function getSpaceBetween(previous: Paragraph, next: Paragraph, metrics: LayoutMetrics): number {
  const lineHeight = Math.round(metrics.size * metrics.lineSpacing);
  if (next.startsPage) return lineHeight;
  const isHeadingEdge = (previous.format.kind === 'heading') !== (next.format.kind === 'heading');
  const isInsideCode = previous.format.kind === 'preformatted' && next.format.kind === 'preformatted';
  const sceneSpace = isInsideCode ? 0 : lineHeight;
  return match(next.breakBefore)
    .with('none', () => 0)
    .with('line', () => (next.format.kind === 'verse' ? Math.round(metrics.size * VERSE_LINE_GAP_EM) : 0))
    .with('paragraph', () => metrics.paragraphSpacing + (isHeadingEdge ? metrics.size : 0))
    .with('scene', () => metrics.paragraphSpacing + (isHeadingEdge ? metrics.size : sceneSpace))
    .exhaustive();
}

function getTextFormat({ format }: Paragraph): TextBlockFormat {
  return format.kind === 'image' || format.kind === 'rule' ? { kind: 'body' } : format;
}

function getIndentText(paragraph: Paragraph, metrics: LayoutMetrics): string {
  const { kind, alignment, marker } = getTextFormat(paragraph);
  if (!startsBlock(paragraph)) return '';
  if (marker) return `${marker}${NO_BREAK_SPACE}`;
  return metrics.indentFirstLine && kind === 'body' && !alignment ? EM_SPACE : '';
}

function getFontScale({ kind, headingLevel = 1 }: TextBlockFormat): number {
  return match(kind)
    .with('heading', () => HEADING_SCALES[headingLevel - 1] ?? 1)
    .with('preformatted', () => 0.75)
    .with('caption', 'table-row', () => 0.88)
    .with('body', 'quote', 'list-item', 'verse', () => 1)
    .exhaustive();
}

function toFontWeight(weight: number): FontWeight {
  return String(clamp(Math.round(weight / 100) * 100, 300, 900)) as FontWeight;
}
