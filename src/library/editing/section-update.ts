import { AppError } from '../../core/errors';
import { createId } from '../../core/ids';
import { mergeChanges, type EditTransition } from '../../core/text/editing/edit-merging';
import type { SectionChanges } from '../../core/text/editing/edited-book';
import { diffTexts, isEmptyChange, trimChange } from '../../core/text/editing/text-diff';
import type { SourceSection } from '../../core/text/text-source';
import { applyChanges, shiftRange, toWorkingOffset, type TextChange } from '../../core/text/working-text';
import type { Orm } from '../../store/database';
import type { TitleUpdate } from '../../store/queries/edit-effects';
import { listSectionEdits, toStoredEdit, type StoredEdit } from '../../store/queries/page-edits';
import type { PageEdit } from '../../store/schema/page-edits';
import type { BookDocument } from '../reading/book-document';
import { findTitleUpdates } from './edited-titles';
import { restoreSupersededRows, serializeSupersededRows } from './superseded-edits';

/** The columns that all the rows of one save share. */
export type SaveColumns = Pick<PageEdit, 'savedAt' | 'batchId' | 'batchQuery' | 'batchReplacement'>;

/** What one write changes in one section. It holds no section text, so a whole book's updates fit in memory. */
export interface SectionUpdate extends EditTransition {
  /** The section's range of source offsets. */
  baseOffset: number;
  endOffset: number;
  deletedEditIds: string[];
  insertedRows: PageEdit[];
  titleUpdates: TitleUpdate[];
}

interface EditDifference extends Omit<EditTransition, 'previousEdits' | 'nextEdits'> {
  previousEdits: StoredEdit[];
  deletedEdits: StoredEdit[];
  insertedEdits: StoredEdit[];
}

/** Plans the update that stores `changes` of a section's working text. */
export async function planChanges(
  orm: Orm,
  current: BookDocument,
  { section, changes }: SectionChanges,
  saveColumns: SaveColumns,
): Promise<SectionUpdate> {
  const { book } = current;
  const { source } = section;
  const previousEdits = await listSectionEdits(orm, book, source);
  if (applyChanges(source.text, previousEdits) !== section.text) {
    throw new AppError('unexpected', `the edits of section ${source.index} changed after its text was read`);
  }
  const mergedEdits = mergeChanges(section.text, previousEdits, changes);
  const insertedEdits = mergedEdits.flatMap((mergedEdit) => {
    const restorableRows =
      saveColumns.batchId === null ? [] : mergedEdit.supersededEdits.map(({ row }) => row);
    // An untrimmed row covers the rows that its undo restores, so no later edit can overlap them.
    const edit = restorableRows.length > 0 ? mergedEdit : trimChange(source.text, mergedEdit);
    if (isEmptyChange(edit) && restorableRows.length === 0) return [];
    const startOffset = source.baseOffset + edit.start;
    const row = {
      id: createId(),
      bookId: book.id,
      encoding: book.encoding,
      sectionIndex: source.index,
      startOffset,
      endOffset: source.baseOffset + edit.end,
      originalText: source.text.slice(edit.start, edit.end),
      newText: edit.newText,
      supersededEdits: serializeSupersededRows(restorableRows, startOffset),
      ...saveColumns,
    };
    return toStoredEdit(row, source);
  });
  const deletedEdits = mergedEdits.flatMap((edit) => edit.supersededEdits);
  return createUpdate(orm, current, source, {
    previousEdits,
    deletedEdits,
    insertedEdits,
    changes,
    isRevert: false,
  });
}

/** Plans the update that removes the edits of `source` that `isReverted` selects. */
export async function planRevert(
  orm: Orm,
  current: BookDocument,
  source: SourceSection,
  isReverted: (row: PageEdit) => boolean,
): Promise<SectionUpdate> {
  const previousEdits = await listSectionEdits(orm, current.book, source);
  const deletedEdits = previousEdits.filter((edit) => isReverted(edit.row));
  const insertedEdits: StoredEdit[] = [];
  const changes: TextChange[] = [];
  for (const { row, start } of deletedEdits) {
    const restoredEdits = restoreSupersededRows(row).map((restoredRow) => toStoredEdit(restoredRow, source));
    const restoredText = applyChanges(
      row.originalText,
      restoredEdits.map((edit) => shiftRange(edit, -start)),
    );
    const workingStart = toWorkingOffset(previousEdits, start);
    insertedEdits.push(...restoredEdits);
    changes.push(...diffTexts(row.newText, restoredText).map((change) => shiftRange(change, workingStart)));
  }
  return createUpdate(orm, current, source, {
    previousEdits,
    deletedEdits,
    insertedEdits,
    changes,
    isRevert: true,
  });
}

async function createUpdate(
  orm: Orm,
  { book, document }: BookDocument,
  source: SourceSection,
  { deletedEdits, insertedEdits, ...transition }: EditDifference,
): Promise<SectionUpdate> {
  const deletedEditSet = new Set(deletedEdits);
  const nextEdits = transition.previousEdits
    .filter((edit) => !deletedEditSet.has(edit))
    .concat(insertedEdits)
    .sort((left, right) => left.start - right.start);
  const nextSection = { source, edits: nextEdits, text: applyChanges(source.text, nextEdits) };
  return {
    ...transition,
    nextEdits,
    baseOffset: source.baseOffset,
    endOffset: source.baseOffset + source.text.length,
    deletedEditIds: deletedEdits.map(({ row }) => row.id),
    insertedRows: insertedEdits.map(({ row }) => row),
    titleUpdates: await findTitleUpdates(orm, book.id, document.source.format, nextSection),
  };
}
