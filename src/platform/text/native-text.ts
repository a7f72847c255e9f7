import type { MeasuredLine } from '../../core/ports/line-measurer';

/** The fields of an `onTextLayout` line that the app uses. */
export interface NativeLine {
  text: string;
  height: number;
}

const SURROGATES_OR_NUL = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF\0]/g;

/**
 * Replaces each NUL and lone surrogate with U+FFFD. Text reaches native layout as a UTF-8 C string, in which
 * they would truncate or erase their line.
 */
export function replaceUnencodableCharacters(text: string): string {
  return text.replace(SURROGATES_OR_NUL, (match) => (match.length === 2 ? match : '\uFFFD'));
}

/**
 * Converts the lines of `drawnText` to lengths in `sourceText`. `drawnText` is `sourceText` with joiners
 * inserted. The last line takes the remainder, so the lengths always sum to the length of `sourceText`.
 */
export function toSourceLines(
  nativeLines: readonly NativeLine[],
  drawnText: string,
  sourceText: string,
): MeasuredLine[] {
  let drawnIndex = 0;
  let sourceIndex = 0;
  return nativeLines.map(({ text, height }, lineIndex) => {
    const lineStart = sourceIndex;
    if (lineIndex === nativeLines.length - 1) return { length: sourceText.length - lineStart, height };
    for (const drawnEnd = drawnIndex + text.length; drawnIndex < drawnEnd; drawnIndex += 1) {
      if (drawnText.charCodeAt(drawnIndex) === sourceText.charCodeAt(sourceIndex)) sourceIndex += 1;
    }
    return { length: sourceIndex - lineStart, height };
  });
}
