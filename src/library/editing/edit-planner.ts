import { AppError } from '../../core/errors';
import { createId } from '../../core/ids';
import { mergeChanges, type EditTransition, type MergedEdit } from '../../core/text/editing/edit-merging';
import type { SectionChanges } from '../../core/text/editing/edited-book';
import { diffTexts, isEmptyChange, trimChange } from '../../core/text/editing/text-diff';
import type { SourceSection } from '../../core/text/text-source';
import { applyChanges, shiftRange, type TextChange } from '../../core/text/working-text';
import type { Orm } from '../../store/database';
import type { TitleUpdate } from '../../store/queries/edit-effects';
import {
  createEditReader,
  toStoredEdit,
  type EditReader,
  type StoredEdit,
} from '../../store/queries/page-edits';
import type { PageEdit } from '../../store/schema/page-edits';
import type { BookDocument } from '../reading/book-document';
import { createTitleUpdateFinder, type TitleUpdateFinder } from './edited-titles';
import { restoreSupersededRows, serializeSupersededRows } from './superseded-edits';

/** The columns that all the rows of one save share. */
type SaveColumns = Pick<PageEdit, 'savedAt' | 'batchId' | 'batchQuery' | 'batchReplacement'>;

interface EditDifference extends Omit<EditTransition, 'nextEdits'> {
  deletedEdits: StoredEdit[];
  insertedEdits: StoredEdit[];
}

/** What one write changes in one section. It holds no section text, so a whole book's updates fit in memory. */
export interface SectionUpdate extends EditDifference, EditTransition {
  /** The section's range of source offsets. */
  baseOffset: number;
  endOffset: number;
  titleUpdates: TitleUpdate[];
}

/** Computes the section updates of one write. It only reads. */
export class EditPlanner {
  private readonly readEdits: EditReader;
  private readonly findTitleUpdates: TitleUpdateFinder;
  private readonly changesByTexts = new Map<string, TextChange[]>();

  constructor(
    orm: Orm,
    private readonly current: BookDocument,
  ) {
    this.readEdits = createEditReader(orm, current.book);
    this.findTitleUpdates = createTitleUpdateFinder(orm, current.book.id, current.document.source.format);
  }

  /** Plans the update that stores `changes` of a section's working text. */
  async planChanges({ section, changes }: SectionChanges, saveColumns: SaveColumns): Promise<SectionUpdate> {
    const { source } = section;
    const previousEdits = await this.readEdits(source);
    if (applyChanges(source.text, previousEdits) !== section.text) {
      throw new AppError(
        'unexpected',
        `the edits of section ${source.index} changed after its text was read`,
      );
    }
    const mergedEdits = mergeChanges(section.text, previousEdits, changes);
    return this.createUpdate(source, {
      previousEdits,
      deletedEdits: mergedEdits.flatMap((edit) => edit.supersededEdits),
      insertedEdits: mergedEdits.flatMap((edit) => this.createStoredEdit(source, edit, saveColumns) ?? []),
      changes,
      isRevert: false,
    });
  }

  /** Plans the update that removes the edits of a section that `isReverted` selects. */
  async planRevert(sectionIndex: number, isReverted: (row: PageEdit) => boolean): Promise<SectionUpdate> {
    const source = await this.current.document.source.loadSection(sectionIndex);
    const previousEdits = await this.readEdits(source);
    const deletedEdits = previousEdits.filter((edit) => isReverted(edit.row));
    const insertedEdits: StoredEdit[] = [];
    const changes: TextChange[] = [];
    let shift = 0;
    for (const { row, start, end } of previousEdits) {
      const workingStart = start + shift;
      shift += row.newText.length - (end - start);
      if (!isReverted(row)) continue;
      const restoredEdits = restoreSupersededRows(row).map((restoredRow) =>
        toStoredEdit(restoredRow, source),
      );
      const restoredChanges = restoredEdits.map((edit) => shiftRange(edit, -start));
      const restoredText = applyChanges(row.originalText, restoredChanges);
      insertedEdits.push(...restoredEdits);
      changes.push(
        ...this.diffTextsOnce(row.newText, restoredText).map((change) => shiftRange(change, workingStart)),
      );
    }
    return this.createUpdate(source, { previousEdits, deletedEdits, insertedEdits, changes, isRevert: true });
  }

  /** The rows of a replace-all repeat a few pairs of texts. */
  private diffTextsOnce(oldText: string, newText: string): TextChange[] {
    const key = JSON.stringify([oldText, newText]);
    const changes = this.changesByTexts.get(key) ?? diffTexts(oldText, newText);
    this.changesByTexts.set(key, changes);
    return changes;
  }

  /** Returns null if `mergedEdit` restores the original text and no undo needs it. */
  private createStoredEdit(
    source: SourceSection,
    mergedEdit: MergedEdit<StoredEdit>,
    saveColumns: SaveColumns,
  ): StoredEdit | null {
    const restorableRows =
      saveColumns.batchId === null ? [] : mergedEdit.supersededEdits.map(({ row }) => row);
    // An untrimmed row covers the rows that its undo restores, so no later edit can overlap them.
    const edit = restorableRows.length > 0 ? mergedEdit : trimChange(source.text, mergedEdit);
    if (isEmptyChange(edit) && restorableRows.length === 0) return null;

    const startOffset = source.baseOffset + edit.start;
    const row = {
      id: createId(),
      bookId: this.current.book.id,
      encoding: this.current.book.encoding,
      sectionIndex: source.index,
      startOffset,
      endOffset: source.baseOffset + edit.end,
      originalText: source.text.slice(edit.start, edit.end),
      newText: edit.newText,
      supersededEdits: serializeSupersededRows(restorableRows, startOffset),
      ...saveColumns,
    };
    return toStoredEdit(row, source);
  }

  private async createUpdate(source: SourceSection, difference: EditDifference): Promise<SectionUpdate> {
    const deletedEdits = new Set<TextChange>(difference.deletedEdits);
    const nextEdits = difference.previousEdits
      .filter((edit) => !deletedEdits.has(edit))
      .concat(difference.insertedEdits)
      .sort((left, right) => left.start - right.start);
    const nextSection = { source, edits: nextEdits, text: applyChanges(source.text, nextEdits) };
    return {
      ...difference,
      nextEdits,
      baseOffset: source.baseOffset,
      endOffset: source.baseOffset + source.text.length,
      titleUpdates: await this.findTitleUpdates(nextSection),
    };
  }
}
