import type { SectionEdit } from '../working-text';

export interface OffsetLocation {
  /** The edit that starts at the offset or replaces its character. */
  edit: SectionEdit | null;
  /** The working offset of the start of `edit`, or of the offset itself if `edit` is null. */
  workingStart: number;
}

/** Finds how `edits` affect `offset`, an offset in the original text. */
export function locateOffset(edits: readonly SectionEdit[], offset: number): OffsetLocation {
  let shift = 0;
  for (const edit of edits) {
    if (offset < edit.start) break;
    if (offset === edit.start || offset < edit.end) return { edit, workingStart: edit.start + shift };
    shift += edit.newText.length - (edit.end - edit.start);
  }
  return { edit: null, workingStart: offset + shift };
}
