import type { TextEncoding } from '../../book';
import { CARRIAGE_RETURN, LINE_FEED, SPACE, TAB } from '../../text/characters';
import { findCharacterBoundary } from './character-boundary';
import { createLineFinder, findCodeUnit, toCodeUnits, type CodeUnits } from './code-units';

// Stored positions depend on these values and on the rule in `findSectionCut`.
export const SECTION_BYTES = 64 * 1024;
const PARAGRAPH_RANGE_END = 4 * 1024;
const LINE_RANGE_END = 8 * 1024;
const SPACE_RANGE_END = 9 * 1024;
const MAX_CHARACTER_BYTES = 4;
export const CUT_WINDOW_BYTES = SPACE_RANGE_END + MAX_CHARACTER_BYTES;

export interface SectionCut {
  /** Relative to the start of the window. */
  byteOffset: number;
  boundary: 'line' | 'inline';
}

/**
 * Finds where a section starts in `window`, the CUT_WINDOW_BYTES after a multiple of SECTION_BYTES: before a
 * blank line in the first 4 KB, else after a line end in the next 4 KB, else after a space or a line end in
 * the next 1 KB, else at the next character boundary, else at the end of the file.
 *
 * The ranges follow one another instead of overlapping, so that no cut depends on the text after it. Appending
 * to a file therefore moves no stored position.
 */
export function findSectionCut(window: Uint8Array, encoding: TextEncoding): SectionCut {
  const units = toCodeUnits(window, encoding);
  const unitBytes = units.BYTES_PER_ELEMENT;
  const paragraphRangeEnd = PARAGRAPH_RANGE_END / unitBytes;
  const spaceRangeEnd = SPACE_RANGE_END / unitBytes;
  const createCut = (index: number, boundary: SectionCut['boundary']) => ({
    byteOffset: Math.min(index * unitBytes, window.length),
    boundary,
  });

  const findNextLineStart = createLineFinder(units);
  let lineStart = findNextLineStart(0);
  while (lineStart <= paragraphRangeEnd && !isBlankLine(units, lineStart)) {
    lineStart = findNextLineStart(lineStart);
  }

  const wordStart = findCodeUnit(units, SPACE, LINE_RANGE_END / unitBytes) + 1;
  // One more than the range's end covers a CRLF that lies across it.
  if (lineStart <= Math.min(wordStart, spaceRangeEnd + 1)) return createCut(lineStart, 'line');
  if (wordStart <= spaceRangeEnd) return createCut(wordStart, 'inline');
  if (units.length <= spaceRangeEnd) return { byteOffset: window.length, boundary: 'inline' };
  return createCut(findCharacterBoundary(units, spaceRangeEnd, encoding), 'inline');
}

function isBlankLine(units: CodeUnits, lineStart: number): boolean {
  let index = lineStart;
  while (units[index] === SPACE || units[index] === TAB) index += 1;
  return units[index] === LINE_FEED || units[index] === CARRIAGE_RETURN;
}
