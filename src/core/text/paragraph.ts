import { findFloorIndex } from '../binary-search';
import { clamp } from '../math';
import type { BlockFormat, InlineSpan } from './formatting';
import type { TextPosition } from './positions';

/** The start of one source line in a paragraph. */
export interface LineOrigin {
  displayOffset: number;
  workingOffset: number;
}

/**
 * What separates a paragraph from the previous one:
 * - 'none': nothing; a very long paragraph or a section edge was cut here.
 * - 'line': a line break within one block, as in verse.
 * - 'paragraph': a regular paragraph break.
 * - 'scene': more blank lines than the file uses between paragraphs.
 */
export type ParagraphBreak = 'none' | 'line' | 'paragraph' | 'scene';

/** The unit of display, search and speech. */
export interface Paragraph {
  sectionIndex: number;
  /** Working offsets of the first displayed character and of the end of the last one. */
  start: number;
  end: number;
  /** The display text. Never empty, and free of line feeds. */
  text: string;
  /** One entry for each joined source line, in order. */
  lineOrigins: readonly LineOrigin[];
  format: BlockFormat;
  /** Ranges are display offsets. */
  spans: readonly InlineSpan[];
  breakBefore: ParagraphBreak;
  isChapterStart: boolean;
  startsPage: boolean;
}

export function getPositionInParagraph(paragraph: Paragraph, displayOffset: number): TextPosition {
  const { lineOrigins, sectionIndex } = paragraph;
  const origin = lineOrigins[findFloorIndex(lineOrigins, displayOffset, (line) => line.displayOffset)];
  const offset = origin ? origin.workingOffset + displayOffset - origin.displayOffset : paragraph.start;
  return { sectionIndex, offset };
}

/** Returns the display offset of `position`, clamped to the paragraph. */
export function getDisplayOffset(paragraph: Paragraph, position: TextPosition): number {
  const { lineOrigins, sectionIndex, text } = paragraph;
  if (position.sectionIndex !== sectionIndex) return position.sectionIndex < sectionIndex ? 0 : text.length;

  const lineIndex = findFloorIndex(lineOrigins, position.offset, (line) => line.workingOffset);
  const origin = lineOrigins[lineIndex];
  if (!origin) return 0;
  const lineEnd = lineOrigins[lineIndex + 1]?.displayOffset ?? text.length;
  return clamp(origin.displayOffset + position.offset - origin.workingOffset, 0, lineEnd);
}
