import { and, asc, eq, isNull } from 'drizzle-orm';

import type { SourceSection } from '../../core/text/text-source';
import type { SectionEdit } from '../../core/text/working-text';
import type { Orm } from '../database';
import type { Book } from '../schema/books';
import { pageEdits } from '../schema/page-edits';

/** Returns the edits of `section` that were made in the book's current encoding. */
export async function listSectionEdits(
  orm: Orm,
  book: Pick<Book, 'id' | 'encoding'>,
  section: SourceSection,
): Promise<SectionEdit[]> {
  const rows = await orm
    .select({
      startOffset: pageEdits.startOffset,
      endOffset: pageEdits.endOffset,
      newText: pageEdits.newText,
    })
    .from(pageEdits)
    .where(
      and(
        eq(pageEdits.bookId, book.id),
        eq(pageEdits.sectionIndex, section.index),
        book.encoding === null ? isNull(pageEdits.encoding) : eq(pageEdits.encoding, book.encoding),
      ),
    )
    .orderBy(asc(pageEdits.startOffset));
  return rows.map((row) => ({
    start: row.startOffset - section.baseOffset,
    end: row.endOffset - section.baseOffset,
    newText: row.newText,
  }));
}
