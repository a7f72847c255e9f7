import type { TaskOptions } from '../../core/async/checkpoint';
import { getUpdatedTitle } from '../../core/importing/titles';
import type { SerialAlignment } from '../../core/importing/serial-alignment';
import { formatTextLocator } from '../../core/locator';
import { listBookmarks } from '../../store/queries/bookmarks';
import { getBook, updateBook, type NewBook } from '../../store/queries/books';
import {
  deleteDerivedRecords,
  listEditsFromSection,
  moveBookmark,
  replaceEditsFromSection,
} from '../../store/queries/file-replacement';
import type { Book } from '../../store/schema/books';
import type { LibraryContext } from '../context';
import {
  getReadingPosition,
  resolveStoredPosition,
  withTextDocument,
  type BookDocument,
  type StoredPosition,
} from '../reading/book-document';
import { relocateEdits } from './edit-relocation';
import type { ImportContext } from './import-context';
import type { ItemContent } from './import-item';
import { replaceBookFile } from './replace-book-file';
import type { Continuation } from './serial-detection';

export async function countLostEdits(context: LibraryContext, continuation: Continuation): Promise<number> {
  return (await loadRelocatedEdits(context, continuation)).lostCount;
}

/**
 * Replaces the file of a book with `content`, which continues it and would otherwise have become `newBook`.
 * The reading position, bookmarks and edits stay on the same text.
 */
export async function updateSerial(
  context: ImportContext,
  continuation: Continuation,
  newBook: NewBook,
  content: ItemContent,
  options: TaskOptions,
): Promise<Book> {
  const { database } = context;
  const { book, encoding, alignment, firstChangedSectionIndex } = continuation;
  const { fileSize, fingerprint, openingKey = null } = newBook;
  const title = getUpdatedTitle(book.title, newBook.title);

  await replaceBookFile(context, book, content, options, async (filePath) => {
    // The reader may have moved while the file was copied.
    const previousBook = await getBook(database.orm, book.id);
    const changes = { title, filePath, fileSize, fingerprint, openingKey, encoding };
    const nextBook = { ...previousBook, ...changes };
    const { position, bookmarks } = await relocatePositions(context, previousBook, nextBook, alignment);
    const { edits } = await loadRelocatedEdits(context, continuation);

    await database.runTransaction(async (orm) => {
      await updateBook(orm, book.id, {
        ...changes,
        lastLocator: position.locator,
        locatorEncoding: position.encoding,
        progress: position.progress,
      });
      for (const bookmark of bookmarks) await moveBookmark(orm, bookmark);
      await replaceEditsFromSection(orm, book.id, firstChangedSectionIndex, edits);
      await deleteDerivedRecords(orm, book.id);
    });
  });
  return { ...book, title };
}

async function loadRelocatedEdits({ database }: LibraryContext, continuation: Continuation) {
  const { book, firstChangedSectionIndex } = continuation;
  return relocateEdits(
    await listEditsFromSection(database.orm, book.id, firstChangedSectionIndex),
    continuation,
  );
}

function relocatePositions(
  context: LibraryContext,
  previousBook: Book,
  nextBook: Book,
  alignment: SerialAlignment,
) {
  // The stored edits still have the offsets of the previous file.
  const uneditedBook = { ...nextBook, hasEdits: false };
  return withTextDocument(context, previousBook, (previousDocument) =>
    withTextDocument(context, uneditedBook, async (nextDocument) => {
      const previous = { book: previousBook, document: previousDocument };
      const next = { book: uneditedBook, document: nextDocument };
      const bookmarks = [];
      for (const bookmark of await listBookmarks(context.database.orm, previousBook.id)) {
        bookmarks.push({ ...bookmark, ...(await relocatePosition(bookmark, previous, next, alignment)) });
      }
      const position = await relocatePosition(getReadingPosition(previousBook), previous, next, alignment);
      return { position, bookmarks };
    }),
  );
}

async function relocatePosition(
  stored: StoredPosition,
  previous: BookDocument,
  next: BookDocument,
  alignment: SerialAlignment,
): Promise<StoredPosition> {
  const position = await previous.document.toSourcePosition(await resolveStoredPosition(previous, stored));
  const sourceOffset = alignment.mapOffset(position.sourceOffset);
  return {
    locator: formatTextLocator('txt', { ...position, sourceOffset }),
    progress: await next.document.getProgress(await next.document.resolveSourceOffset(sourceOffset)),
    encoding: next.book.encoding,
  };
}
