import type { TextEncoding } from '../../core/book';
import { withFileSource } from '../../core/files/byte-sources';
import { decodeText } from '../../core/formats/txt/decoding';
import { readFileSamples } from '../../core/formats/txt/file-samples';
import { updateBook } from '../../store/queries/books';
import { deleteChapterScan } from '../../store/queries/chapters';
import type { ChapterScanner } from '../chapters/chapter-scanner';
import type { LibraryContext } from '../context';
import { deriveEncodingFields } from '../formats/txt-book';
import type { TextSession } from '../reading/text-session';

/**
 * Shows the TXT book of `session` in `encoding`. The reading position, bookmarks and edits are not rewritten:
 * each records its own encoding, so all are exact again after switching back.
 */
export async function changeEncoding(
  context: LibraryContext & { chapterScanner: ChapterScanner },
  session: TextSession,
  encoding: TextEncoding,
): Promise<void> {
  if (encoding === session.store.getState().book.encoding) return;

  await session.changeText(async ({ book }) => {
    const samples = await withFileSource(
      context.platform.documents.openSource(book.filePath),
      readFileSamples,
    );
    const fields = deriveEncodingFields(
      context,
      samples.map((sample) => decodeText(sample, encoding)),
      encoding,
    );
    const isJoiningOverridden = book.joinLines !== Boolean(book.joinProfile?.wrap);
    await context.database.runTransaction(async (orm) => {
      await updateBook(orm, book.id, {
        ...fields,
        joinLines: isJoiningOverridden ? book.joinLines : fields.joinLines,
      });
      await deleteChapterScan(orm, book.id);
    });
  });
  context.events.chaptersChanged.emit({ bookId: session.bookId });
  context.chapterScanner.startScan(session.bookId);
}
