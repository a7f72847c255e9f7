import { and, asc, between, desc, eq, exists, gte, isNotNull, lte, max, sql } from 'drizzle-orm';

import type { ChapterEntry, ChapterScanStep, SourceSection } from '../../core/text/text-source';
import type { Orm } from '../database';
import { chapters, chapterScans, type Chapter, type ChapterScan } from '../schema/chapters';

/** Returns the table of contents, with edited titles in place of the original ones. */
export async function listChapters(orm: Orm, bookId: string): Promise<ChapterEntry[]> {
  // Raw values, because drizzle's row mapping is too slow for 10,000 rows without a JIT.
  const rows = await orm.values<[string, number, number, number, number | null]>(sql`
    select coalesce(${chapters.editedTitle}, ${chapters.title}), ${chapters.startOffset}, ${chapters.progress},
      ${chapters.depth}, ${chapters.number}
    from ${chapters} where ${chapters.bookId} = ${bookId} order by ${chapters.index}`);
  return rows.map((row) => ({
    title: row[0],
    startOffset: row[1],
    progress: row[2],
    depth: row[3],
    number: row[4],
  }));
}

export function findChapterScan(orm: Orm, bookId: string): Promise<ChapterScan | undefined> {
  return orm.select().from(chapterScans).where(eq(chapterScans.bookId, bookId)).get();
}

export async function insertChapters(
  orm: Orm,
  bookId: string,
  entries: readonly ChapterEntry[],
  firstIndex = 0,
): Promise<void> {
  // One statement with one parameter, because page loads wait for the transaction.
  const rows = entries.map(({ title, startOffset, progress, depth, number }) => [
    title,
    startOffset,
    progress,
    depth,
    number,
  ]);
  await orm.run(sql`
    insert into ${chapters} (book_id, "index", title, start_offset, progress, depth, number)
    select ${bookId}, ${firstIndex} + key, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4
    from json_each(${JSON.stringify(rows)})`);
}

/** Call it in a transaction. */
export async function saveChapterScanStep(orm: Orm, bookId: string, step: ChapterScanStep): Promise<void> {
  const { firstChapterIndex, scannedSectionCount, resumeState } = step;
  await orm.delete(chapters).where(and(eq(chapters.bookId, bookId), gte(chapters.index, firstChapterIndex)));
  await insertChapters(orm, bookId, step.chapters, firstChapterIndex);
  await orm
    .insert(chapterScans)
    .values({ bookId, scannedSectionCount, resumeState })
    .onConflictDoUpdate({ target: chapterScans.bookId, set: { scannedSectionCount, resumeState } });
}

/** Deletes a book's chapters and scan state, so that its next scan starts over. Call it in a transaction. */
export async function deleteChapterScan(orm: Orm, bookId: string): Promise<void> {
  await orm.delete(chapters).where(eq(chapters.bookId, bookId));
  await orm.delete(chapterScans).where(eq(chapterScans.bookId, bookId));
}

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

/** During a scan, the last stored chapter has no known end, so no position is said to be in it. */
async function findLastChapterUpTo(
  orm: Orm,
  bookId: string,
  column: typeof chapters.startOffset | typeof chapters.progress,
  maxValue: number,
): Promise<Chapter | undefined> {
  const lastIndex = orm
    .select({ index: max(chapters.index) })
    .from(chapters)
    .where(eq(chapters.bookId, bookId));
  const runningScan = orm
    .select({ bookId: chapterScans.bookId })
    .from(chapterScans)
    .where(and(eq(chapterScans.bookId, bookId), isNotNull(chapterScans.resumeState)));
  const row = await orm
    .select({
      chapter: chapters,
      isOpenEnded: sql`${exists(runningScan)} and ${eq(chapters.index, lastIndex)}`,
    })
    .from(chapters)
    .where(and(eq(chapters.bookId, bookId), lte(column, maxValue)))
    .orderBy(desc(column), desc(chapters.id))
    .limit(1)
    .get();
  return row?.isOpenEnded ? undefined : row?.chapter;
}
