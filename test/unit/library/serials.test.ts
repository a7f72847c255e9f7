import { beforeEach, describe, expect, jest, test } from '@jest/globals';

import { createId } from '../../../src/core/ids';
import { addTextBookmark } from '../../../src/library/bookmarks/text-bookmarks';
import { resolveStoredPosition } from '../../../src/library/reading/book-document';
import { listBookmarks } from '../../../src/store/queries/bookmarks';
import { getBook, updateBook } from '../../../src/store/queries/books';
import { listChapters } from '../../../src/store/queries/chapters';
import { pageEdits } from '../../../src/store/schema/page-edits';
import { encodeCp949, generateNovel } from '../../fixtures/novels';
import { importBook } from '../../support/import-book';
import { createTestServices } from '../../support/test-services';
import {
  getResults,
  importContents,
  listStoredPaths,
  listTitles,
  setImportListener,
  takeSnapshot,
} from './support';

const OLD_TEXT = generateNovel({ chapterCount: 60 });
const ADDED_TEXT = generateNovel({ chapterCount: 20, firstChapterNumber: 61, seed: 2 });
const NEW_TEXT = OLD_TEXT + ADDED_TEXT;

let services;
let confirmUpdate;

beforeEach(async () => {
  services = await createTestServices();
  confirmUpdate = jest.fn(async () => 'update');
  setImportListener(services, { confirmUpdate });
});

const importOldFile = (content = OLD_TEXT) => importBook(services, '등대 1-60화.txt', content);
const importNewFile = (content = NEW_TEXT) => importContents(services, { '등대 1-80화.txt': content });
const openSession = (bookId) => services.textSessions.acquireSession(bookId).session;

async function loadSections(session) {
  const { document } = session.store.getState();
  return Promise.all(
    Array.from({ length: document.source.sectionCount }, (_, index) => document.loadSection(index)),
  );
}

async function readTextFrom(session, { sectionIndex, offset }) {
  const sections = (await loadSections(session)).slice(sectionIndex);
  return sections
    .map((section) => section.text)
    .join('')
    .slice(offset);
}

async function readExcerpt(session, position) {
  return (await readTextFrom(session, position)).slice(0, 80);
}

/** Returns the working text from the first episode on. */
async function readBody(session) {
  const text = await readTextFrom(session, { sectionIndex: 0, offset: 0 });
  return text.slice(text.search(/^1화$/m));
}

/** `start` and `end` are offsets in the section. */
function storeEdit(session, section, start, end, newText) {
  const { orm } = services.database;
  const { index, baseOffset, text } = section.source;
  return session.changeText(async ({ book }) => {
    await orm.insert(pageEdits).values({
      id: createId(),
      bookId: book.id,
      encoding: book.encoding,
      sectionIndex: index,
      startOffset: baseOffset + start,
      endOffset: baseOffset + end,
      originalText: text.slice(start, end),
      newText,
      savedAt: 1,
    });
    await updateBook(orm, book.id, { hasEdits: true });
  });
}

describe.each([
  ['nothing else changes', OLD_TEXT, NEW_TEXT],
  ['its closing lines are gone', `${OLD_TEXT}\n\n(다음 화에 계속)\n\n\n`, NEW_TEXT],
  ['the title on top changes', `등대 1-60화\n\n${OLD_TEXT}`, `등대 1-80화 (완결)\n\n${NEW_TEXT}`],
  ['it gets a BOM and CRLF line ends', OLD_TEXT, `\uFEFF${NEW_TEXT.replaceAll('\n', '\r\n')}`],
  ['its encoding changes', OLD_TEXT, encodeCp949(NEW_TEXT)],
])('a serial gains chapters and %s', (_, oldContent, newContent) => {
  let bookId;
  let oldSession;

  beforeEach(async () => {
    bookId = await importOldFile(oldContent);
    oldSession = await openSession(bookId);
  });

  test.each([0, 3])(
    'the reader stays on the same text of section %d, not the same percent',
    async (sectionIndex) => {
      const anchor = { sectionIndex, offset: 900 };
      await oldSession.jumpTo(anchor);
      await importNewFile(newContent);

      const session = await openSession(bookId);
      const state = session.store.getState();
      expect(await readExcerpt(session, state.anchor)).toBe(await readExcerpt(oldSession, anchor));
      expect(state.position.progress).toBeLessThan(oldSession.store.getState().position.progress);
    },
  );

  test('a bookmark stays on the same text', async () => {
    const position = { sectionIndex: 2, offset: 12_345 };
    await addTextBookmark(services, oldSession.store.getState(), position, 'manual');
    await importNewFile(newContent);

    const session = await openSession(bookId);
    const [bookmark] = await listBookmarks(services.database.orm, bookId);
    const newPosition = await resolveStoredPosition(session.store.getState(), bookmark);
    expect(await readExcerpt(session, newPosition)).toBe(await readExcerpt(oldSession, position));
    expect(bookmark.progress).toBeCloseTo(
      await session.store.getState().document.getProgress(newPosition),
      6,
    );
  });

  test('edits stay, also across the old and the new section edges', async () => {
    const sections = await loadSections(oldSession);
    await storeEdit(oldSession, sections[0], 500, 505, '첫째');
    await storeEdit(oldSession, sections[1], 10, sections[1].text.length, '둘째');
    await storeEdit(oldSession, sections[2], 0, 7, '셋째');
    await storeEdit(oldSession, sections[3], 40, 40, '넷째');
    const editedBody = (await readBody(oldSession)).replace(/\n\n\(다음 화에 계속\)\n+$/, '');
    await importNewFile(newContent);

    expect(await readBody(await openSession(bookId))).toBe(editedBody + ADDED_TEXT);
  });
});

describe('an update', () => {
  test('lists the new chapters', async () => {
    const bookId = await importOldFile();
    await services.chapterScanner.completeScan(bookId);
    await importNewFile();
    await services.chapterScanner.completeScan(bookId);
    expect(await listChapters(services.database.orm, bookId)).toHaveLength(80);
  });

  test('deletes the old file', async () => {
    const bookId = await importOldFile();
    await importNewFile();
    expect(listStoredPaths(services)).toEqual([(await getBook(services.database.orm, bookId)).filePath]);
  });

  test.each([
    ['등대 1-60화', '등대 1-80화'],
    ['내 등대', '내 등대'],
  ])('turns the title %s into %s', async (title, expectedTitle) => {
    await updateBook(services.database.orm, await importOldFile(), { title });
    await importNewFile();
    expect(await listTitles(services)).toEqual([expectedTitle]);
  });

  test('is offered for a serial of two lines', async () => {
    await importOldFile('1화\n배가 떠났다.\n\n\n');
    const report = await importNewFile('1화\n배가 떠났다.\n2화\n배가 돌아왔다.\n');
    expect(getResults(report)).toEqual({ '등대 1-80화.txt': 'updated' });
  });

  test('warns of an edit in text that the new file dropped', async () => {
    const session = await openSession(await importOldFile(`${OLD_TEXT}(계속)`));
    const section = (await loadSections(session)).findLast(({ text }) => text !== '');
    await storeEdit(session, section, section.text.length - 3, section.text.length - 1, '끝');
    await importNewFile();
    expect(confirmUpdate).toHaveBeenCalledWith(expect.objectContaining({ lostEditCount: 1 }));
  });

  test.each([
    ['is shorter', OLD_TEXT.slice(0, -500)],
    ['differs in the middle', `${OLD_TEXT.slice(0, 50_000)}${NEW_TEXT}`],
    ['shares only a notice on top', `${OLD_TEXT.slice(0, 600)}${ADDED_TEXT.repeat(4)}`],
  ])('is not offered for a file that %s', async (_, content) => {
    await importOldFile();
    expect(getResults(await importNewFile(content))).toEqual({ '등대 1-80화.txt': 'added' });
  });

  test('that the user skips changes nothing', async () => {
    await importOldFile();
    const snapshot = await takeSnapshot(services);
    confirmUpdate.mockResolvedValue('skip');
    await importNewFile();
    expect(await takeSnapshot(services)).toEqual(snapshot);
  });

  test('can be added as a new book instead', async () => {
    await importOldFile();
    confirmUpdate.mockResolvedValue('add');
    await importNewFile();
    expect(await listTitles(services)).toEqual(['등대 1-60화', '등대 1-80화']);
  });
});
