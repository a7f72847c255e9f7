import { locateOffset } from './editing/edit-lookup';
import { mapBlocks, mapSpans } from './editing/format-ranges';
import type { FormattedText } from './formatting';
import type { OffsetRange } from './positions';

/** Replaces a range of a string. A list of changes is sorted and disjoint, with offsets in the old string. */
export interface TextChange extends OffsetRange {
  newText: string;
}

/** A change of a section's original text. The edits of a section do not touch. */
export type SectionEdit = TextChange;

/** A `SourcePosition` relative to its section. */
export interface OriginalOffset {
  offset: number;
  replacementOffset: number;
}

export function applyChanges(text: string, changes: readonly TextChange[]): string {
  if (changes.length === 0) return text;
  const parts: string[] = [];
  let copiedEnd = 0;
  for (const change of changes) {
    parts.push(text.slice(copiedEnd, change.start), change.newText);
    copiedEnd = change.end;
  }
  parts.push(text.slice(copiedEnd));
  return parts.join('');
}

export function shiftRange<Range extends OffsetRange>(range: Range, distance: number): Range {
  return { ...range, start: range.start + distance, end: range.end + distance };
}

export function applyEdits(original: FormattedText, edits: readonly SectionEdit[]): FormattedText {
  if (edits.length === 0) return { text: original.text, blocks: original.blocks, spans: original.spans };
  const text = applyChanges(original.text, edits);
  return { text, blocks: mapBlocks(original.blocks, edits, text), spans: mapSpans(original.spans, edits) };
}

/** An offset inside replaced text keeps its distance from the edit's start, within the replacement. */
export function toWorkingOffset(
  edits: readonly SectionEdit[],
  offset: number,
  replacementOffset = 0,
): number {
  const { edit, workingStart } = locateOffset(edits, offset);
  if (!edit) return workingStart;
  return workingStart + Math.min(offset - edit.start + replacementOffset, edit.newText.length);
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
