import type { BackupReader } from '../../core/formats/backup/backup-reader';
import type { BackupRecord, BookRecordKind } from '../../core/formats/backup/backup-schema';
import type { AdvanceProgress } from '../../core/formats/backup/backup-task';
import { groupItems, selectMergeableEdits } from '../../core/formats/backup/merge-rules';
import { createId } from '../../core/ids';
import type { Orm } from '../../store/database';
import { insertRows, listEditsNear } from '../../store/queries/backup';
import { listBookmarks } from '../../store/queries/bookmarks';
import { updateBook } from '../../store/queries/books';
import { deleteChapterScan } from '../../store/queries/chapters';
import { deleteDerivedRecords } from '../../store/queries/file-replacement';
import type { BookPlan } from './restore-plan';

/** Batches of records whose `bookId` is that of the local book. */
type LocalBatches<Kind extends BookRecordKind> = AsyncIterable<BackupRecord<Kind>[]>;

export async function mergeBookRecords(
  orm: Orm,
  reader: BackupReader,
  bookPlans: readonly BookPlan[],
  advanceProgress: AdvanceProgress,
): Promise<{ conflictingEditCount: number }> {
  const plansByRecordId = new Map(bookPlans.map((bookPlan) => [bookPlan.record.id, bookPlan]));

  async function* readLocalBatches<Kind extends BookRecordKind>(
    kind: Kind,
    includesBook: (bookPlan: BookPlan) => boolean = () => true,
  ): LocalBatches<Kind> {
    for await (const batch of reader.readRecordBatches(kind)) {
      yield batch.flatMap((record) => {
        const bookPlan = plansByRecordId.get(record.bookId);
        return bookPlan && includesBook(bookPlan) ? [{ ...record, bookId: bookPlan.bookId }] : [];
      });
      await advanceProgress(batch.length);
    }
  }

  for (const { bookId } of bookPlans.filter(isCopiedComic)) await deleteDerivedRecords(orm, bookId);
  for await (const pages of readLocalBatches('pages', isCopiedComic)) await insertRows(orm, 'pages', pages);
  await insertEpisodes(orm, readLocalBatches('episodes', isCopiedComic));
  await mergeBookmarks(orm, readLocalBatches('bookmarks'));
  return mergeEdits(orm, readLocalBatches('edits', acceptsEdits));
}

function isCopiedComic({ record, filePath }: BookPlan): boolean {
  return record.format === 'comic' && filePath !== null;
}

/** The offsets of an edit are valid only in the file that it was made in. */
function acceptsEdits({ record, hasDifferentFile }: BookPlan): boolean {
  return record.format !== 'comic' && !hasDifferentFile;
}

async function insertEpisodes(orm: Orm, batches: LocalBatches<'episodes'>): Promise<void> {
  for await (const batch of batches) {
    const rows = batch.map(({ pageIndex, ...episode }) => ({ ...episode, startOffset: pageIndex, depth: 0 }));
    await insertRows(orm, 'episodes', rows);
  }
}

async function mergeBookmarks(orm: Orm, batches: LocalBatches<'bookmarks'>): Promise<void> {
  const getKey = ({ kind, encoding, locator }: BackupRecord<'bookmarks'>) => `${kind} ${encoding} ${locator}`;
  for await (const batch of batches) {
    const newBookmarks = [];
    for (const [bookId, bookmarks] of groupItems(batch, (bookmark) => bookmark.bookId)) {
      const localKeys = new Set((await listBookmarks(orm, bookId)).map(getKey));
      newBookmarks.push(...bookmarks.filter((bookmark) => !localKeys.has(getKey(bookmark))));
    }
    await insertRows(orm, 'bookmarks', newBookmarks.map(addNewId));
  }
}

async function mergeEdits(
  orm: Orm,
  batches: LocalBatches<'edits'>,
): Promise<{ conflictingEditCount: number }> {
  const editedBookIds = new Set<string>();
  let conflictingEditCount = 0;
  for await (const batch of batches) {
    const newEdits = [];
    const editsBySection = groupItems(
      batch,
      (edit) => `${edit.bookId} ${edit.encoding} ${edit.sectionIndex}`,
    );
    for (const sectionEdits of editsBySection.values()) {
      const { edits, conflictCount } = selectMergeableEdits(
        sectionEdits,
        await listEditsNear(orm, sectionEdits),
      );
      newEdits.push(...edits);
      conflictingEditCount += conflictCount;
    }
    await insertRows(orm, 'edits', newEdits.map(addNewId));
    for (const { bookId } of newEdits) editedBookIds.add(bookId);
  }

  for (const bookId of editedBookIds) {
    await updateBook(orm, bookId, { hasEdits: true });
    // An edit may change a heading. The chapter scan runs again when the book is next opened.
    await deleteChapterScan(orm, bookId);
  }
  return { conflictingEditCount };
}

function addNewId<Row>(row: Row): Row & { id: string } {
  return { ...row, id: createId() };
}
