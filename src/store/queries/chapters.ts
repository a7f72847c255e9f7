import { and, asc, between, desc, eq, lte } from 'drizzle-orm';

import type { SourceSection } from '../../core/text/text-source';
import type { Orm } from '../database';
import { chapters, chapterScans, type Chapter } from '../schema/chapters';

/** Returns the source offsets of the chapters in `section`, or null if the scan has not reached it. */
export async function listSectionChapterOffsets(
  orm: Orm,
  bookId: string,
  section: SourceSection,
): Promise<number[] | null> {
  const lastOffset = section.baseOffset + section.text.length - 1;
  const rows = await orm
    .select({ scannedSectionCount: chapterScans.scannedSectionCount, startOffset: chapters.startOffset })
    .from(chapterScans)
    .leftJoin(
      chapters,
      and(eq(chapters.bookId, bookId), between(chapters.startOffset, section.baseOffset, lastOffset)),
    )
    .where(eq(chapterScans.bookId, bookId))
    .orderBy(asc(chapters.startOffset));
  if (section.index >= (rows[0]?.scannedSectionCount ?? 0)) return null;
  return rows.flatMap((row) => row.startOffset ?? []);
}

export function findChapterAtOffset(
  orm: Orm,
  bookId: string,
  sourceOffset: number,
): Promise<Chapter | undefined> {
  return findLastChapterUpTo(orm, bookId, chapters.startOffset, sourceOffset);
}

export function findChapterAtProgress(
  orm: Orm,
  bookId: string,
  progress: number,
): Promise<Chapter | undefined> {
  return findLastChapterUpTo(orm, bookId, chapters.progress, progress);
}

export function getChapterTitle(chapter: Pick<Chapter, 'title' | 'editedTitle'>): string {
  return chapter.editedTitle ?? chapter.title;
}

function findLastChapterUpTo(
  orm: Orm,
  bookId: string,
  column: typeof chapters.startOffset | typeof chapters.progress,
  maxValue: number,
): Promise<Chapter | undefined> {
  return orm
    .select()
    .from(chapters)
    .where(and(eq(chapters.bookId, bookId), lte(column, maxValue)))
    .orderBy(desc(column), desc(chapters.id))
    .limit(1)
    .get();
}
