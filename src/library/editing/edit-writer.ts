import type { TaskOptions } from '../../core/async/checkpoint';
import { findFloorIndex } from '../../core/binary-search';
import { formatTextLocator, parseTextLocator } from '../../core/locator';
import { remapOffset, type Affinity } from '../../core/text/editing/edit-merging';
import { comparePositions } from '../../core/text/positions';
import { TextDocument } from '../../core/text/text-document';
import { splitIntoBatches } from '../../store/batches';
import type { Orm } from '../../store/database';
import { listBookmarks } from '../../store/queries/bookmarks';
import { getBook, updateBook } from '../../store/queries/books';
import { updateEditedBookmark, updateEditedTitle } from '../../store/queries/edit-effects';
import {
  deletePageEdits,
  hasPageEdits,
  insertPageEdits,
  listSectionEdits,
} from '../../store/queries/page-edits';
import { readBookmarkExcerpt } from '../bookmarks/text-bookmarks';
import type { LibraryContext } from '../context';
import { getReadingPosition, type BookDocument, type StoredPosition } from '../reading/book-document';
import type { TextSession } from '../reading/text-session';
import { EditPlanner, type SectionUpdate } from './edit-planner';

/** The share of the progress bar for planning. The rest is for writing. */
const PLANNING_FRACTION = 0.6;

type PlanUpdates = (planner: EditPlanner, onProgress: (fraction: number) => void) => Promise<SectionUpdate[]>;

/**
 * Stores the updates from `planUpdates` in one transaction, together with the chapter titles and stored positions
 * that they affect, and shows the new text. If it rejects, also by cancellation, nothing has changed.
 */
export async function writeEdits(
  { database, events }: LibraryContext,
  session: TextSession,
  planUpdates: PlanUpdates,
  options?: TaskOptions,
): Promise<void> {
  const { anchor, visibleRange, book: previousBook } = session.store.getState();
  // After a jump the anchor can be in the middle of the page's first line, which must not break there.
  const isAnchorAtPageStart = visibleRange === null || comparePositions(anchor, visibleRange.start) === 0;

  await session.changeText(async (current) => {
    const bookId = current.book.id;
    const updates = await planUpdates(new EditPlanner(database.orm, current), (fraction) =>
      options?.onProgress?.(fraction * PLANNING_FRACTION),
    );
    // Text typed at the top of the page must come into view, while a bookmark stays on its own text.
    const remapReadingPosition = (position: StoredPosition) =>
      remapPosition(current, updates, position, 'before-insertion');
    await database.runTransaction(async (orm) => {
      await writeUpdates(orm, updates, options);
      await updateBookmarks(orm, current, updates, options);
      await updateBook(orm, bookId, {
        hasEdits: await hasPageEdits(orm, bookId),
        lastLocator: remapReadingPosition(getReadingPosition(await getBook(orm, bookId))).locator,
      });
    });
    session.remapPositions(remapReadingPosition);
  }, isAnchorAtPageStart);

  const { bookId } = session;
  events.chaptersChanged.emit({ bookId });
  events.bookmarksChanged.emit({ bookId });
  if (session.store.getState().book.hasEdits !== previousBook.hasEdits) events.booksChanged.emit();
}

async function writeUpdates(
  orm: Orm,
  updates: readonly SectionUpdate[],
  options?: TaskOptions,
): Promise<void> {
  const deletedIds = updates.flatMap((update) => update.deletedEdits.map(({ row }) => row.id));
  const insertedRows = updates.flatMap((update) => update.insertedEdits.map(({ row }) => row));
  const titleUpdates = updates.flatMap((update) => update.titleUpdates);
  const statements = [
    ...Array.from(splitIntoBatches(deletedIds), (editIds) => () => deletePageEdits(orm, editIds)),
    ...Array.from(splitIntoBatches(insertedRows), (rows) => () => insertPageEdits(orm, rows)),
    ...titleUpdates.map((titleUpdate) => () => updateEditedTitle(orm, titleUpdate)),
  ];
  for (const [index, runStatement] of statements.entries()) {
    await options?.checkpoint();
    options?.onProgress?.(PLANNING_FRACTION + ((1 - PLANNING_FRACTION) * index) / statements.length);
    await runStatement();
  }
}

/** Keeps the bookmarks of the updated sections on their text, and shows that text in their excerpts. */
async function updateBookmarks(
  orm: Orm,
  current: BookDocument,
  updates: readonly SectionUpdate[],
  options?: TaskOptions,
): Promise<void> {
  const { book, document } = current;
  // The session's document reads outside this transaction, so it would wait for it forever.
  const editedDocument = new TextDocument(
    document.source,
    { loadEdits: (section) => listSectionEdits(orm, book, section), loadChapterOffsets: async () => [] },
    document.paragraphOptions,
  );
  for (const bookmark of await listBookmarks(orm, book.id)) {
    const { sourceOffset } = parseTextLocator(bookmark.locator);
    if (bookmark.encoding !== book.encoding || !findUpdate(updates, sourceOffset)) continue;
    await options?.checkpoint();
    const { locator } = remapPosition(current, updates, bookmark, 'after-insertion');
    const excerpt = await readBookmarkExcerpt(editedDocument, await editedDocument.resolveLocator(locator));
    await updateEditedBookmark(orm, { ...bookmark, locator, excerpt });
  }
}

/** `updates` must be in section order. */
function findUpdate(updates: readonly SectionUpdate[], sourceOffset: number): SectionUpdate | null {
  const update = updates[findFloorIndex(updates, sourceOffset, ({ baseOffset }) => baseOffset)];
  return update && sourceOffset <= update.endOffset ? update : null;
}

function remapPosition(
  { book, document }: BookDocument,
  updates: readonly SectionUpdate[],
  position: StoredPosition,
  affinity: Affinity,
): StoredPosition {
  if (position.encoding !== book.encoding) return position;
  const { sourceOffset, replacementOffset } = parseTextLocator(position.locator);
  const update = findUpdate(updates, sourceOffset);
  if (!update) return position;

  const remapped = remapOffset(
    update,
    { offset: sourceOffset - update.baseOffset, replacementOffset },
    affinity,
  );
  const locator = formatTextLocator(document.source.format, {
    sourceOffset: update.baseOffset + remapped.offset,
    replacementOffset: remapped.replacementOffset,
  });
  return { ...position, locator };
}
