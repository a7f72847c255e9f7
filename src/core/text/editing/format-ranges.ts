import type { BlockRange, InlineSpan } from '../formatting';
import type { OffsetRange } from '../positions';
import type { SectionEdit } from '../working-text';
import { locateOffset, type OffsetLocation } from './edit-lookup';
import { findLineEnd, findLineStart } from './lines';

/**
 * Converts blocks to working offsets. A block covers whole lines, so it includes text that was typed at its
 * start or end. Where an edit joined two blocks, the line takes the format of the first.
 */
export function mapBlocks(
  blocks: readonly BlockRange[],
  edits: readonly SectionEdit[],
  workingText: string,
): BlockRange[] {
  const mappedBlocks: BlockRange[] = [];
  let minStart = 0;
  for (const block of blocks) {
    const range = mapLineRange(block, edits);
    if (!range) continue;
    const start = Math.max(findLineStart(workingText, range.start), minStart);
    const end = findLineEnd(workingText, range.end);
    if (end <= start) continue;
    mappedBlocks.push({ ...block, start, end });
    minStart = end + 1;
  }
  return mappedBlocks;
}

/**
 * Converts a range of whole lines to working offsets, without the lines that were typed before or after it.
 * Returns null if all its text was deleted.
 */
export function mapLineRange(range: OffsetRange, edits: readonly SectionEdit[]): OffsetRange | null {
  const startEdge = locateEdge(edits, range.start);
  const endEdge = locateEdge(edits, range.end);
  const start = startEdge.workingStart + (startEdge.edit ? startEdge.edit.newText.lastIndexOf('\n') + 1 : 0);
  const end = endEdge.workingStart + (endEdge.edit ? findLineEnd(endEdge.edit.newText, 0) : 0);
  return end > start ? { start, end } : null;
}

/** Converts spans to working offsets. Text typed between two spans takes the format of the first. */
export function mapSpans(spans: readonly InlineSpan[], edits: readonly SectionEdit[]): InlineSpan[] {
  const mappedSpans: InlineSpan[] = [];
  for (const span of spans) {
    const start = Math.max(mapSpanStart(span, edits), mappedSpans.at(-1)?.end ?? 0);
    const end = mapSpanEnd(span, edits);
    if (end > start) mappedSpans.push({ ...span, start, end });
  }
  return mappedSpans;
}

/** Of the text typed before a span, only the part that is attached to its first word joins it. */
function mapSpanStart(span: InlineSpan, edits: readonly SectionEdit[]): number {
  const { edit, workingStart } = locateEdge(edits, span.start);
  if (!edit) return workingStart;
  const { newText } = edit;
  if (edit.start < span.start) return workingStart + Math.min(span.start - edit.start, newText.length);
  if (!isExtensible(span)) return workingStart + newText.length;
  return workingStart + Math.max(newText.lastIndexOf(' '), newText.lastIndexOf('\n')) + 1;
}

/** Text typed after a span joins it up to the end of the line, as in a word processor. */
function mapSpanEnd(span: InlineSpan, edits: readonly SectionEdit[]): number {
  const { edit, workingStart } = locateEdge(edits, span.end);
  if (!edit) return workingStart;
  if (edit.end > span.end) return workingStart + Math.max(edit.newText.length - (edit.end - span.end), 0);
  return workingStart + (isExtensible(span) ? findLineEnd(edit.newText, 0) : 0);
}

/** Links, superscripts and ruby belong to their exact text. */
function isExtensible({ format }: InlineSpan): boolean {
  return !format.link && !format.isSmall && !format.annotation;
}

/** Like `locateOffset`, but reports only an insertion at `offset` or an edit on both sides of it. */
function locateEdge(edits: readonly SectionEdit[], offset: number): OffsetLocation {
  const { edit, workingStart } = locateOffset(edits, offset);
  const startsAtEdge = edit !== null && edit.start === offset && edit.end > offset;
  return { edit: startsAtEdge ? null : edit, workingStart };
}
