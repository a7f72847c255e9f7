import { and, asc, eq, gte } from 'drizzle-orm';

import type { SourceSection } from '../../core/text/text-source';
import type { Orm } from '../database';
import { createReadAhead } from '../read-ahead';
import { bookmarks, type Bookmark } from '../schema/bookmarks';
import { chapters, type Chapter } from '../schema/chapters';

// The records of other tables that follow a book's edits.

export type TitleUpdate = Pick<Chapter, 'bookId' | 'startOffset' | 'title' | 'editedTitle'>;

/** Returns a function that lists the chapters of a section, for a task that visits sections in order. */
export function createChapterReader(
  orm: Orm,
  bookId: string,
): (section: SourceSection) => Promise<Chapter[]> {
  const readRows = createReadAhead(
    (minOffset, limit) =>
      orm
        .select()
        .from(chapters)
        .where(and(eq(chapters.bookId, bookId), gte(chapters.startOffset, minOffset)))
        .orderBy(asc(chapters.startOffset))
        .limit(limit)
        .all(),
    (chapter) => chapter.startOffset,
  );
  return ({ baseOffset, text }) => readRows(baseOffset, baseOffset + text.length - 1);
}

/** Finds the chapter by its content, because a running scan may replace its row and reuse the id. */
export async function updateEditedTitle(orm: Orm, update: TitleUpdate): Promise<void> {
  const { bookId, startOffset, title, editedTitle } = update;
  await orm
    .update(chapters)
    .set({ editedTitle })
    .where(
      and(eq(chapters.bookId, bookId), eq(chapters.startOffset, startOffset), eq(chapters.title, title)),
    );
}

export async function updateEditedBookmark(orm: Orm, { id, locator, excerpt }: Bookmark): Promise<void> {
  await orm.update(bookmarks).set({ locator, excerpt }).where(eq(bookmarks.id, id));
}
