/** A position in the working text, which is the original text with the edits applied. Never stored. */
export interface TextPosition {
  sectionIndex: number;
  offset: number;
}

/** A range of working text. `end` is exclusive. */
export interface TextRange {
  start: TextPosition;
  end: TextPosition;
}

/** A position in the original text. Edits never move it, so this is the form that is stored. */
export interface SourcePosition {
  /** `SourceSection.baseOffset` plus a character offset. Unique and ordered, but not a character count. */
  sourceOffset: number;
  /** Offset inside the replacement text of the edit that starts at `sourceOffset`; otherwise 0. */
  replacementOffset: number;
}

/** A range of offsets in one string. `end` is exclusive. */
export interface OffsetRange {
  start: number;
  end: number;
}

export const BOOK_START: TextPosition = { sectionIndex: 0, offset: 0 };

export function comparePositions(left: TextPosition, right: TextPosition): number {
  return left.sectionIndex - right.sectionIndex || left.offset - right.offset;
}

export function isPositionInRange(position: TextPosition, range: TextRange): boolean {
  return comparePositions(position, range.start) >= 0 && comparePositions(position, range.end) < 0;
}
