import { iterateSentences } from '../../src/core/speech/sentences';
import { OBJECT_PLACEHOLDER } from '../../src/core/text/formatting';
import { iterateParagraphsForward } from '../../src/core/text/paragraph-iteration';
import { BOOK_START } from '../../src/core/text/positions';
import type { TextDocument } from '../../src/core/text/text-document';
import { withTextDocument } from '../../src/library/reading/book-document';
import type { Services } from '../../src/library/services';
import { getBook } from '../../src/store/queries/books';
import { listChapters } from '../../src/store/queries/chapters';
import { listComicImagePaths } from '../../src/store/queries/comic-pages';
import type { Book } from '../../src/store/schema/books';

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
  await services.chapterScanner.completeScan(book.id);
  const chapters = await listChapters(services.database.orm, book.id);
  const content = includesText ? await withTextDocument(services, book, describeText) : {};
  return { chapters: chapters.map((chapter) => chapter.title), ...content };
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
