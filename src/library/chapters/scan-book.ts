import type { Checkpoint } from '../../core/async/checkpoint';
import type { ChapterScanStep } from '../../core/text/text-source';
import { getBook } from '../../store/queries/books';
import { findChapterScan, saveChapterScanStep } from '../../store/queries/chapters';
import type { Book } from '../../store/schema/books';
import type { LibraryContext } from '../context';
import { refreshEditedTitles } from '../editing/edited-titles';
import { withTextDocument } from '../reading/book-document';

/** Each `chaptersChanged` event makes an open contents sheet reload all chapters. */
const MIN_EVENT_INTERVAL_MS = 1000;

/** Resumes the chapter scan of a book from its stored state, and resolves once the scan has ended. */
export async function scanBook(
  context: LibraryContext,
  bookId: string,
  checkpoint: Checkpoint,
): Promise<void> {
  const { orm } = context.database;
  let scan = await findChapterScan(orm, bookId);
  while (scan?.resumeState !== null) {
    await runScanSteps(context, await getBook(orm, bookId), scan?.resumeState, checkpoint);
    scan = await findChapterScan(orm, bookId);
  }
}

/** Stores steps until the last one, or until one is stale. `initialState` is undefined for a new scan. */
function runScanSteps(
  context: LibraryContext,
  book: Book,
  initialState: string | undefined,
  checkpoint: Checkpoint,
): Promise<void> {
  const { clock } = context.platform;
  return withTextDocument(context, book, async ({ source }) => {
    let storedState: string | null | undefined = initialState;
    let lastEventTime = -Infinity;
    for await (const step of source.scanChapters(initialState ?? null, checkpoint)) {
      await checkpoint();
      if (!(await saveStepUnlessStale(context, book, storedState, step))) return;
      storedState = step.resumeState;
      await refreshEditedTitles(context, book.id, source, step.chapters);
      if (step.resumeState === null || Math.abs(clock.now() - lastEventTime) >= MIN_EVENT_INTERVAL_MS) {
        lastEventTime = clock.now();
        context.events.chaptersChanged.emit({ bookId: book.id });
      }
    }
  });
}

/** A step is stale if the book's file, encoding or scan state changed while the step was computed. */
function saveStepUnlessStale(
  { database }: LibraryContext,
  book: Book,
  expectedState: string | null | undefined,
  step: ChapterScanStep,
): Promise<boolean> {
  return database.runTransaction(async (orm) => {
    const { encoding, fingerprint } = await getBook(orm, book.id);
    const scan = await findChapterScan(orm, book.id);
    const isCurrent =
      encoding === book.encoding && fingerprint === book.fingerprint && scan?.resumeState === expectedState;
    if (isCurrent) await saveChapterScanStep(orm, book.id, step);
    return isCurrent;
  });
}
