import { createExcerpt } from '../../core/text/excerpt';
import { getDisplayOffset, getPositionInParagraph } from '../../core/text/paragraph';
import { iterateParagraphsForward } from '../../core/text/paragraph-iteration';
import { isPositionInRange, type TextPosition, type TextRange } from '../../core/text/positions';
import type { TextDocument } from '../../core/text/text-document';
import { listManualBookmarksBetween } from '../../store/queries/bookmarks';
import type { Bookmark } from '../../store/schema/bookmarks';
import type { LibraryContext } from '../context';
import { resolveStoredPosition, toStoredPosition, type BookDocument } from '../reading/book-document';
import { addBookmark, MAX_EXCERPT_LENGTH, removeBookmarks } from './bookmarks';

/** Bookmarks `position`, with the text that follows it as the excerpt. */
export async function addTextBookmark(
  context: LibraryContext,
  bookDocument: BookDocument,
  position: TextPosition,
  kind: Bookmark['kind'],
): Promise<void> {
  await addBookmark(context, {
    ...(await toStoredPosition(bookDocument, position)),
    bookId: bookDocument.book.id,
    kind,
    excerpt: await readBookmarkExcerpt(bookDocument.document, position),
  });
}

/** Removes the bookmarks in `range`, or adds one at its start if it has none. */
export async function toggleBookmark(
  context: LibraryContext,
  bookDocument: BookDocument,
  range: TextRange,
): Promise<void> {
  const bookmarkIds = await listBookmarkIdsInRange(context, bookDocument, range);
  if (bookmarkIds.length > 0) await removeBookmarks(context, bookDocument.book.id, bookmarkIds);
  else await addTextBookmark(context, bookDocument, range.start, 'manual');
}

/** Returns the ids of the manual bookmarks whose text starts in `range`. */
export async function listBookmarkIdsInRange(
  { database }: LibraryContext,
  bookDocument: BookDocument,
  range: TextRange,
): Promise<string[]> {
  const { book, document } = bookDocument;
  const { startProgress } = (await document.loadSection(range.start.sectionIndex)).source;
  const { endProgress } = (await document.loadSection(range.end.sectionIndex)).source;
  const bookmarkIds: string[] = [];
  for (const bookmark of await listManualBookmarksBetween(
    database.orm,
    book.id,
    startProgress,
    endProgress,
  )) {
    const position = await skipWhiteSpace(document, await resolveStoredPosition(bookDocument, bookmark));
    if (isPositionInRange(position, range)) bookmarkIds.push(bookmark.id);
  }
  return bookmarkIds;
}

/** After an edit or an encoding change, a bookmark can lie in the white space between two pages. */
async function skipWhiteSpace(document: TextDocument, position: TextPosition): Promise<TextPosition> {
  const { value: paragraph } = await iterateParagraphsForward(document, position).next();
  return paragraph ? getPositionInParagraph(paragraph, getDisplayOffset(paragraph, position)) : position;
}

export async function readBookmarkExcerpt(document: TextDocument, position: TextPosition): Promise<string> {
  let text = '';
  for await (const paragraph of iterateParagraphsForward(document, position)) {
    text += `${paragraph.text.slice(getDisplayOffset(paragraph, position))} `;
    if (text.length > MAX_EXCERPT_LENGTH) break;
  }
  return createExcerpt(text, MAX_EXCERPT_LENGTH);
}
