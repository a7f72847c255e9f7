import { createCheckpoint } from '../../core/async/checkpoint';
import { findEditedTitle } from '../../core/text/editing/chapter-headings';
import { loadEditedSection, type EditedSection } from '../../core/text/editing/edited-book';
import type { TextSource } from '../../core/text/text-source';
import type { Orm } from '../../store/database';
import { getBook } from '../../store/queries/books';
import { createChapterReader, updateEditedTitle, type TitleUpdate } from '../../store/queries/edit-effects';
import type { LibraryContext } from '../context';
import { loadEditedBook } from './load-edited-book';

/** Resolves with the chapters of `section` whose stored edited title differs from its working text. */
export type TitleUpdateFinder = (section: EditedSection) => Promise<TitleUpdate[]>;

export function createTitleUpdateFinder(
  orm: Orm,
  bookId: string,
  format: TextSource['format'],
): TitleUpdateFinder {
  const readChapters = createChapterReader(orm, bookId);
  return async (section) =>
    (await readChapters(section.source)).flatMap((chapter) => {
      const editedTitle = findEditedTitle(format, section, chapter);
      return editedTitle === chapter.editedTitle ? [] : [{ ...chapter, editedTitle }];
    });
}

/** Applies the book's existing edits to the titles of `chapters`, which a scan has just stored. */
export async function refreshEditedTitles(
  { database, platform }: LibraryContext,
  bookId: string,
  source: TextSource,
  chapters: readonly { startOffset: number }[],
): Promise<void> {
  const { orm } = database;
  const book = await getBook(orm, bookId);
  if (!book.hasEdits || chapters.length === 0) return;

  const offsets = chapters.map((chapter) => chapter.startOffset);
  const firstIndex = await source.findSectionAtOffset(offsets.reduce((min, offset) => Math.min(min, offset)));
  const lastIndex = await source.findSectionAtOffset(offsets.reduce((max, offset) => Math.max(max, offset)));
  const editedBook = await loadEditedBook(orm, book, source);
  const findTitleUpdates = createTitleUpdateFinder(orm, bookId, source.format);
  const checkpoint = createCheckpoint(platform.clock);
  for (const index of editedBook.editedSectionIndexes) {
    if (index < firstIndex || index > lastIndex) continue;
    await checkpoint();
    const updates = await findTitleUpdates(await loadEditedSection(editedBook, index));
    for (const update of updates) await updateEditedTitle(orm, update);
  }
}
