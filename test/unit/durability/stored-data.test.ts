// The archive holds the database, the documents and a backup as version 1.0.0 stored them. Never regenerate it.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, test } from '@jest/globals';
import { unzipSync } from 'fflate';

import { ComicSession } from '../../../src/library/comics/comic-session';
import { revertBatch } from '../../../src/library/editing/reverting';
import { resolveStoredPosition } from '../../../src/library/reading/book-document';
import { createServices } from '../../../src/library/services';
import { openDatabase } from '../../../src/store/database';
import { listAllBooks } from '../../../src/store/queries/backup';
import { listBookmarks } from '../../../src/store/queries/bookmarks';
import { pageEdits } from '../../../src/store/schema/page-edits';
import { createFakePlatform } from '../../fakes/fake-platform';
import { createInMemorySqlConnection } from '../../fakes/in-memory-sql';
import { createMemoryFileStore } from '../../fakes/memory-file-store';
import { describeLibrary, restoreBytes, UNINTERRUPTED_TASK } from '../../support/backups';
import { createTestServices } from '../../support/test-services';

function readStoredFiles() {
  return unzipSync(readFileSync(join(__dirname, '../../fixtures/stored-data/1.0.0.zip')));
}

async function upgradeLibrary() {
  const storedFiles = readStoredFiles();
  const documentEntries = Object.entries(storedFiles)
    .filter(([name]) => name.startsWith('documents/'))
    .map(([name, bytes]) => [name.replace('documents/', ''), bytes]);
  return createServices(
    createFakePlatform({ documents: createMemoryFileStore(new Map(documentEntries)) }),
    await openDatabase(await createInMemorySqlConnection(storedFiles['library.db'])),
  );
}

async function restoreLibrary() {
  const services = await createTestServices();
  await restoreBytes(services, readStoredFiles()['backup.zip']);
  return services;
}

async function findBookId({ database }, title) {
  return (await listAllBooks(database.orm)).find((book) => book.title === title).id;
}

async function readLineAt(session, { sectionIndex, offset }) {
  const { text } = await session.store.getState().document.loadSection(sectionIndex);
  return text.slice(offset).split('\n')[0];
}

async function readAllLines(session) {
  const { document } = session.store.getState();
  const sections = await Promise.all(
    Array.from({ length: document.source.sectionCount }, (_, index) => document.loadSection(index)),
  );
  return sections.flatMap((section) => section.text.split('\n'));
}

const TEXT_BOOKS = [
  {
    title: '등대지기',
    lastLine: '여기까지 읽었다.',
    bookmarkedLine: '책갈피를 꽂은 문장이다.',
    editedLines: ['민혁이 왔다.', '오타가 있는 문장이었다.', '민혁은 떠났다. 여기까지 읽었다.'],
    unreplacedLine: '철수가 왔다.',
  },
  {
    title: 'The Lighthouse',
    lastLine: 'Reading stopped here.',
    bookmarkedLine: 'The bookmark is here.',
    editedLines: ['Annabel lit the lamp.', 'A misspelt word.', 'Annabel left. Reading stopped here.'],
    unreplacedLine: 'Ann lit the lamp.',
  },
];

describe.each([
  ['an upgrade from', upgradeLibrary],
  ['restoring a backup of', restoreLibrary],
])('after %s version 1.0.0', (_name, openLibrary) => {
  describe.each(TEXT_BOOKS)('$title', (expected) => {
    async function openBook() {
      const services = await openLibrary();
      const session = await services.textSessions.acquireSession(await findBookId(services, expected.title))
        .session;
      return { services, session };
    }

    test('resumes on the same text', async () => {
      const { session } = await openBook();
      expect(await readLineAt(session, session.store.getState().anchor)).toBe(expected.lastLine);
    });

    test('has its bookmark on the same text', async () => {
      const { services, session } = await openBook();
      const [bookmark] = await listBookmarks(services.database.orm, session.bookId);
      const position = await resolveStoredPosition(session.store.getState(), bookmark);
      expect(await readLineAt(session, position)).toBe(expected.bookmarkedLine);
    });

    test('shows every edit', async () => {
      const { session } = await openBook();
      expect(await readAllLines(session)).toEqual(expect.arrayContaining(expected.editedLines));
    });

    test('can still undo its replace-all', async () => {
      const { services, session } = await openBook();
      const edits = await services.database.orm.select().from(pageEdits);
      const { batchId } = edits.find((edit) => edit.bookId === session.bookId && edit.batchId !== null);
      await revertBatch(services, session, batchId, UNINTERRUPTED_TASK);
      expect(await readAllLines(session)).toContain(expected.unreplacedLine);
    });
  });

  test('the comic resumes inside the same page, in the same mode', async () => {
    const services = await openLibrary();
    const session = await ComicSession.open(services, await findBookId(services, 'Lantern'));
    expect(session.store.getState()).toMatchObject({
      page: { imagePath: '2화/a.png' },
      position: { offsetY: 12 },
      readingMode: 'webtoon',
    });
  });

  test('the shelves, fonts and settings are there', async () => {
    const { books, preferences } = await describeLibrary(await openLibrary());
    expect(books.find((book) => book.title === '등대지기')).toMatchObject({
      shelfName: '바다',
      display: { size: 24 },
    });
    expect(preferences).toMatchObject({
      app: { uiLanguage: 'ko', librarySort: 'title' },
      tts: { rate: 1.4 },
      reader: { theme: 'sage', fontId: 'Harbour Sans' },
    });
  });
});
