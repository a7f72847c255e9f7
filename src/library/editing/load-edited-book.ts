import type { EditedBook } from '../../core/text/editing/edited-book';
import type { TextSource } from '../../core/text/text-source';
import type { Orm } from '../../store/database';
import { createEditReader, listEditedSectionIndexes, type EditScope } from '../../store/queries/page-edits';

/** The result is valid until the book's edits change. */
export async function loadEditedBook(orm: Orm, book: EditScope, source: TextSource): Promise<EditedBook> {
  return {
    source,
    editedSectionIndexes: new Set(await listEditedSectionIndexes(orm, book)),
    loadEdits: createEditReader(orm, book),
  };
}
