import type { TextEncoding } from '../../core/book';
import type { Orm } from '../../store/database';
import {
  countInactiveEdits,
  listBatchEdits,
  listEditBatches,
  listTypedEdits,
  type EditBatch,
  type EditScope,
} from '../../store/queries/page-edits';
import type { PageEdit } from '../../store/schema/page-edits';

export type EditListEntry =
  | { kind: 'inactive'; encoding: TextEncoding; editCount: number }
  | { kind: 'heading'; group: 'batches' | 'typedEdits' }
  | { kind: 'batch'; batch: EditBatch; isExpanded: boolean }
  | { kind: 'edit'; edit: PageEdit }
  | { kind: 'more' };

interface EditListOptions {
  expandedBatchId: string | null;
  /** The most edits in one group. A longer group ends in a 'more' entry. */
  rowLimit: number;
}

/** Lists the book's replace-alls and then its typed edits, each newest first. */
export async function loadEditList(
  orm: Orm,
  book: EditScope,
  options: EditListOptions,
): Promise<EditListEntry[]> {
  const { expandedBatchId, rowLimit } = options;
  const [inactiveCounts, batches, typedEdits, batchEdits] = await Promise.all([
    countInactiveEdits(orm, book),
    listEditBatches(orm, book),
    listTypedEdits(orm, book, rowLimit + 1),
    expandedBatchId === null ? [] : listBatchEdits(orm, book, expandedBatchId, rowLimit + 1),
  ]);
  const batchEntries = batches.flatMap((batch): EditListEntry[] => {
    const isExpanded = batch.id === expandedBatchId;
    return [{ kind: 'batch', batch, isExpanded }, ...(isExpanded ? toEditEntries(batchEdits, rowLimit) : [])];
  });
  return [
    ...inactiveCounts.map((count): EditListEntry => ({ kind: 'inactive', ...count })),
    ...addHeading('batches', batchEntries),
    ...addHeading('typedEdits', toEditEntries(typedEdits, rowLimit)),
  ];
}

function toEditEntries(edits: readonly PageEdit[], rowLimit: number): EditListEntry[] {
  return edits.map((edit, index) => (index < rowLimit ? { kind: 'edit', edit } : { kind: 'more' }));
}

function addHeading(group: 'batches' | 'typedEdits', entries: EditListEntry[]): EditListEntry[] {
  return entries.length === 0 ? [] : [{ kind: 'heading', group }, ...entries];
}
