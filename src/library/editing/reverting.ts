import type { TaskOptions } from '../../core/async/checkpoint';
import { listEditedSectionIndexes } from '../../store/queries/page-edits';
import type { PageEdit } from '../../store/schema/page-edits';
import type { LibraryContext } from '../context';
import type { TextSession } from '../reading/text-session';
import type { SectionUpdate } from './edit-planner';
import { writeEdits } from './edit-writer';

export function revertEdit(context: LibraryContext, session: TextSession, edit: PageEdit): Promise<void> {
  return writeEdits(context, session, async (planner) => [
    await planner.planRevert(edit.sectionIndex, (row) => row.id === edit.id),
  ]);
}

/** Undoes a replace-all in one transaction. A match that was edited again since then keeps its later text. */
export function revertBatch(
  context: LibraryContext,
  session: TextSession,
  batchId: string,
  options: TaskOptions,
): Promise<void> {
  const { orm } = context.database;
  return writeEdits(
    context,
    session,
    async (planner, onProgress) => {
      const sectionIndexes = await listEditedSectionIndexes(orm, session.store.getState().book, batchId);
      const updates: SectionUpdate[] = [];
      for (const sectionIndex of sectionIndexes) {
        await options.checkpoint();
        onProgress(updates.length / sectionIndexes.length);
        updates.push(await planner.planRevert(sectionIndex, (row) => row.batchId === batchId));
      }
      return updates;
    },
    options,
  );
}
