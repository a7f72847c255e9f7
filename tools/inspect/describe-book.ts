import { once } from 'node:events';

import { asc, eq } from 'drizzle-orm';

import { iterateSentences } from '../../src/core/speech/sentences';
import { OBJECT_PLACEHOLDER } from '../../src/core/text/formatting';
import { iterateParagraphsForward } from '../../src/core/text/paragraph-iteration';
import { BOOK_START } from '../../src/core/text/positions';
import type { TextDocument } from '../../src/core/text/text-document';
import { withTextDocument } from '../../src/library/reading/book-document';
import type { Services } from '../../src/library/services';
import { getBook } from '../../src/store/queries/books';
import { listComicImagePaths } from '../../src/store/queries/comic-pages';
import type { Book } from '../../src/store/schema/books';
import { chapters } from '../../src/store/schema/chapters';

const SENTENCE_COUNT = 50;

export async function describeBook(services: Services, bookId: string, includesText: boolean) {
  const book = await getBook(services.database.orm, bookId);
  const { title, format, language, encoding } = book;
  const details =
    format === 'comic'
      ? { pages: await listComicImagePaths(services.database.orm, bookId) }
      : await describeTextBook(services, book, includesText);
  return { title, format, language, encoding, ...details };
}

async function describeTextBook(services: Services, book: Book, includesText: boolean) {
  services.chapterScanner.startScan(book.id);
  await once(process, 'beforeExit');
  const rows = await services.database.orm
    .select()
    .from(chapters)
    .where(eq(chapters.bookId, book.id))
    .orderBy(asc(chapters.index));
  const content = includesText ? await withTextDocument(services, book, describeText) : {};
  return { chapters: rows.map((chapter) => chapter.title), ...content };
}

async function describeText(document: TextDocument) {
  const lines: string[] = [];
  for await (const { text } of iterateParagraphsForward(document, BOOK_START)) {
    if (text !== OBJECT_PLACEHOLDER) lines.push(text);
  }
  const sentences: string[] = [];
  for await (const { text } of iterateSentences(document, BOOK_START)) {
    sentences.push(text);
    if (sentences.length === SENTENCE_COUNT) break;
  }
  return { text: lines.join('\n'), sentences };
}
