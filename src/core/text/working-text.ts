import type { FormattedText } from './formatting';
import type { OffsetRange } from './positions';

/** Replaces a range of a section's original text. The edits of a section are sorted and do not touch. */
export interface SectionEdit extends OffsetRange {
  newText: string;
}

/** A `SourcePosition` relative to its section. */
export interface OriginalOffset {
  offset: number;
  replacementOffset: number;
}

export function applyEdits(original: FormattedText, edits: readonly SectionEdit[]): FormattedText {
  if (edits.length === 0) return { text: original.text, blocks: original.blocks, spans: original.spans };

  const parts: string[] = [];
  let copiedEnd = 0;
  for (const edit of edits) {
    parts.push(original.text.slice(copiedEnd, edit.start), edit.newText);
    copiedEnd = edit.end;
  }
  parts.push(original.text.slice(copiedEnd));
  return {
    text: parts.join(''),
    blocks: shiftRanges(original.blocks, edits),
    spans: shiftRanges(original.spans, edits),
  };
}

/** An offset inside replaced text keeps its distance from the edit's start, within the replacement. */
export function toWorkingOffset(
  edits: readonly SectionEdit[],
  offset: number,
  replacementOffset = 0,
): number {
  let shift = 0;
  for (const edit of edits) {
    if (offset < edit.start) break;
    if (offset === edit.start || offset < edit.end) {
      return edit.start + shift + Math.min(offset - edit.start + replacementOffset, edit.newText.length);
    }
    shift += edit.newText.length - (edit.end - edit.start);
  }
  return offset + shift;
}

export function toOriginalOffset(edits: readonly SectionEdit[], workingOffset: number): OriginalOffset {
  let shift = 0;
  for (const edit of edits) {
    const replacementOffset = workingOffset - (edit.start + shift);
    if (replacementOffset < 0) break;
    if (replacementOffset < edit.newText.length) return { offset: edit.start, replacementOffset };
    // The end of an insertion has the same original offset as its start, so it needs the suffix too.
    if (replacementOffset === edit.newText.length && edit.start === edit.end) {
      return { offset: edit.start, replacementOffset };
    }
    shift += edit.newText.length - (edit.end - edit.start);
  }
  return { offset: workingOffset - shift, replacementOffset: 0 };
}

function shiftRanges<Range extends OffsetRange>(
  ranges: readonly Range[],
  edits: readonly SectionEdit[],
): Range[] {
  return ranges
    .map((range) => ({
      ...range,
      start: toWorkingOffset(edits, range.start),
      end: toWorkingOffset(edits, range.end),
    }))
    .filter((range) => range.end > range.start);
}
