import { createChangeExcerpt, type ChangeExcerpt } from '../../core/text/editing/change-excerpt';
import type { TextRange } from '../../core/text/positions';
import type { TextDocument } from '../../core/text/text-document';
import { toWorkingOffset } from '../../core/text/working-text';
import type { PageEdit } from '../../store/schema/page-edits';

export interface EditLocation {
  edit: PageEdit;
  range: TextRange;
  progress: number;
  excerpt: ChangeExcerpt;
}

/** Finds `edit` in the working text. */
export async function locateEdit(document: TextDocument, edit: PageEdit): Promise<EditLocation> {
  const { sectionIndex, originalText, newText } = edit;
  const { source, edits, text } = await document.loadSection(sectionIndex);
  const start = toWorkingOffset(edits, edit.startOffset - source.baseOffset);
  const end = start + newText.length;
  const range = { start: { sectionIndex, offset: start }, end: { sectionIndex, offset: end } };
  return {
    edit,
    range,
    progress: await document.getProgress(range.start),
    excerpt: createChangeExcerpt(text, { start, end }, originalText, newText),
  };
}
