import { createId } from '../../core/ids';
import type { SectionRange } from '../../core/importing/sequential-text';
import type { PageEdit } from '../../store/schema/page-edits';
import type { Continuation } from './serial-detection';

/** A row that was split or merged can no longer be undone with its replace-all, so it becomes a page's edit. */
const NO_BATCH = { batchId: null, batchQuery: null, batchReplacement: null, supersededEdits: null };

interface RelocatedEdits {
  edits: PageEdit[];
  /** Counts the edits whose text the new file changes, or that were made in another encoding. */
  lostCount: number;
}

/** Moves `edits`, which are in text order, to the same text in the new file. */
export function relocateEdits(
  edits: readonly PageEdit[],
  { book, encoding, alignment }: Continuation,
): RelocatedEdits {
  const relocated: RelocatedEdits = { edits: [], lostCount: 0 };
  for (const edit of edits) {
    const ranges = edit.encoding === book.encoding ? alignment.mapRange(edit) : [];
    if (ranges.length === 0) relocated.lostCount += 1;
    for (const piece of splitEdit({ ...edit, encoding }, ranges)) appendEdit(relocated.edits, piece);
  }
  return relocated;
}

/** An edit lies within one section. Across a new edge, its first piece gets the text and the others delete. */
function splitEdit(edit: PageEdit, ranges: readonly SectionRange[]): PageEdit[] {
  if (ranges.length === 1) return [{ ...edit, ...ranges[0] }];
  let textOffset = 0;
  return ranges.map((range, index) => {
    const originalText = edit.originalText.slice(
      textOffset,
      textOffset + range.endOffset - range.startOffset,
    );
    textOffset += originalText.length;
    const newText = index === 0 ? edit.newText : '';
    return { ...edit, ...range, ...NO_BATCH, id: createId(), originalText, newText };
  });
}

/** Edits must not touch, so two that met at an edge which no longer exists are merged. */
function appendEdit(edits: PageEdit[], edit: PageEdit): void {
  const previous = edits.at(-1);
  if (previous?.sectionIndex !== edit.sectionIndex || previous.endOffset !== edit.startOffset) {
    edits.push(edit);
    return;
  }
  edits[edits.length - 1] = {
    ...previous,
    ...NO_BATCH,
    endOffset: edit.endOffset,
    originalText: previous.originalText + edit.originalText,
    newText: previous.newText + edit.newText,
  };
}
