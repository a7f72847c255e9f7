import type { TaskOptions } from '../../core/async/checkpoint';
import { listEditedSectionIndexes } from '../../store/queries/page-edits';
import type { PageEdit } from '../../store/schema/page-edits';
import type { LibraryContext } from '../context';
import type { TextSession } from '../reading/text-session';
import { writeEdits } from './edit-writer';
import { planRevert, type SectionUpdate } from './section-update';

export function revertEdit(context: LibraryContext, session: TextSession, edit: PageEdit): Promise<void> {
  return writeEdits(context, session, async (current) => {
    const source = await current.document.source.loadSection(edit.sectionIndex);
    return [await planRevert(context.database.orm, current, source, (row) => row.id === edit.id)];
  });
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
    async (current, onProgress) => {
      const sectionIndexes = await listEditedSectionIndexes(orm, current.book, batchId);
      const updates: SectionUpdate[] = [];
      for (const sectionIndex of sectionIndexes) {
        await options.checkpoint();
        onProgress(updates.length / sectionIndexes.length);
        const source = await current.document.source.loadSection(sectionIndex);
        updates.push(await planRevert(orm, current, source, (row) => row.batchId === batchId));
      }
      return updates;
    },
    options,
  );
}
