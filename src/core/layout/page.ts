import { findFloorIndex } from '../binary-search';
import { getDisplayOffset, getPositionInParagraph } from '../text/paragraph';
import { comparePositions, type OffsetRange, type TextPosition, type TextRange } from '../text/positions';
import type { LayoutMetrics } from './block-style';
import { estimateAdvance } from './estimates';
import type { Block, Line } from './typesetter';

/** The consecutive lines of one block that are on one page. */
export interface Fragment {
  block: Block;
  /** Never empty. */
  lines: readonly Line[];
  top: number;
}

export interface Page {
  /** Empty only if the book has no text at all. */
  fragments: readonly Fragment[];
  range: TextRange;
  /** The start of the following line. Null on the last page. */
  nextStart: TextPosition | null;
  /** The distance to the top of the following page when pages are stacked for scrolling. */
  stackedHeight: number;
}

export interface PageLine {
  block: Block;
  line: Line;
  top: number;
  range: TextRange;
}

export function getPositionKey({ sectionIndex, offset }: TextPosition): string {
  return `${sectionIndex}:${offset}`;
}

export function sumLineHeights(lines: readonly Line[]): number {
  return lines.reduce((sum, line) => sum + line.height, 0);
}

export function getDisplayRange(lines: readonly Line[]): OffsetRange {
  return { start: lines[0]?.start ?? 0, end: lines.at(-1)?.end ?? 0 };
}

export function getTextRange({ paragraph }: Block, { start, end }: OffsetRange): TextRange {
  return { start: getPositionInParagraph(paragraph, start), end: getPositionInParagraph(paragraph, end) };
}

/** Returns the index of the line of `block` that holds `position`, or of the nearest one. */
export function findLineIndex(block: Block, position: TextPosition): number {
  return findFloorIndex(block.lines, getDisplayOffset(block.paragraph, position), (line) => line.start);
}

/** Whether `position` is on the page or in the white space that follows it. */
export function isPositionOnPage(position: TextPosition, { range, nextStart }: Page): boolean {
  return (
    comparePositions(position, range.start) >= 0 && (!nextStart || comparePositions(position, nextStart) < 0)
  );
}

export function listPageLines(page: Page): PageLine[] {
  return page.fragments.flatMap(({ block, lines, top: fragmentTop }) => {
    let bottom = fragmentTop;
    return lines.map((line) => {
      bottom += line.height;
      return { block, line, top: bottom - line.height, range: getTextRange(block, line) };
    });
  });
}

/** Returns the approximate text position at a point of the page's text area. */
export function findPositionAtPoint(page: Page, x: number, y: number, metrics: LayoutMetrics): TextPosition {
  const pageLine = listPageLines(page).findLast(({ top }) => top <= y);
  if (!pageLine) return page.range.start;

  const { block, line } = pageLine;
  let offset = line.start;
  for (let right = block.style.insetLeft; offset < line.end - 1; offset += 1) {
    right += estimateAdvance(block.paragraph.text, offset, metrics);
    if (right > x) break;
  }
  return getPositionInParagraph(block.paragraph, offset);
}
