import { setImmediate } from 'node:timers/promises';

import { beforeAll, describe, expect, test } from '@jest/globals';

import { toAppError } from '../../../src/core/errors';
import { createPageDraft } from '../../../src/core/text/editing/page-draft';
import { BOOK_START } from '../../../src/core/text/positions';
import { deleteBooks } from '../../../src/library/collection/delete-books';
import { sweepStrayFiles } from '../../../src/library/collection/sweep-stray-files';
import { savePageDraft } from '../../../src/library/editing/page-editing';
import { replaceAllMatches } from '../../../src/library/editing/replace-all';
import { getBookSearch } from '../../../src/library/search/book-search';
import { createServices } from '../../../src/library/services';
import { openDatabase } from '../../../src/store/database';
import { listAllBooks } from '../../../src/store/queries/backup';
import { createFakePlatform } from '../../fakes/fake-platform';
import { createInMemorySqlConnection } from '../../fakes/in-memory-sql';
import { createMemoryFile } from '../../fakes/memory-file-store';
import { injectAtEveryWrite, recoverConnection, WriteFault } from '../../fakes/write-faults';
import { createComic } from '../../fixtures/comics';
import { createEpub } from '../../fixtures/epub';
import { createFont } from '../../fixtures/fonts';
import { createPng } from '../../fixtures/images';
import { generateNovel } from '../../fixtures/novels';
import { createZip } from '../../fixtures/zip';
import {
  addBookmark,
  addEdits,
  COMIC,
  createBackup,
  createSampleLibrary,
  describeLibrary,
  NOVEL,
  restoreBytes,
  savePosition,
  UNINTERRUPTED_TASK,
} from '../../support/backups';
import { importBook } from '../../support/import-book';

const CONTINUED_NOVEL = NOVEL + generateNovel({ language: 'en', firstChapterNumber: 4, seed: 2 });

/** With these, two runs of one operation store the same data. */
const REPEATABLE_PORTS = {
  clock: { now: () => 5000, yieldToEventLoop: setImmediate },
  imageProcessor: { createThumbnail: async () => createMemoryFile('thumbnail.jpg', 'thumbnail') },
};

/** Each entry prepares one operation on a library that holds `NOVEL` and `COMIC`, and returns it. */
const OPERATIONS = {
  'importing a TXT': (services) => () => importBook(services, 'new.txt', generateNovel()),
  'importing an EPUB': (services) => () =>
    importBook(services, 'new.epub', createEpub({ chapters: [{ title: 'Dusk', body: '<p>The lamp.</p>' }] })),
  'importing a comic': (services) => () => importBook(services, 'new.cbz', createComic(2)),
  'importing an image': (services) => () => importBook(services, 'new.png', createPng(20, 30)),
  'importing a bundle': (services) => () =>
    importBook(services, 'new.zip', createZip([{ name: '1.cbz', content: createComic(2) }])),
  'importing a font': (services) => () =>
    services.fonts.importFont(createMemoryFile('new.ttf', createFont())),
  'deleting books': async (services) => {
    const books = await listAllBooks(services.database.orm);
    return () =>
      deleteBooks(
        services,
        books.map((book) => book.id),
      );
  },
  'saving an edit': async (services, novelId) => {
    const session = await services.textSessions.acquireSession(novelId).session;
    const range = { start: BOOK_START, end: { sectionIndex: 0, offset: 400 } };
    const draft = await createPageDraft(session.store.getState().document, range);
    return () => savePageDraft(services, session, draft, draft.text.replaceAll('e ', 'ee '));
  },
  'replacing all': async (services, novelId) => {
    const session = await services.textSessions.acquireSession(novelId).session;
    const search = getBookSearch(services, session);
    await search.startSearch('l');
    const rule = { query: 'l', replacement: 'll', correctsParticles: false };
    return () =>
      replaceAllMatches(services, session, search.store.getState().results, rule, UNINTERRUPTED_TASK);
  },
  'updating a serial': (services) => {
    services.importQueue.setListener({ onProgress() {}, onFinish() {}, confirmUpdate: async () => 'update' });
    return () => importBook(services, 'novel.txt', CONTINUED_NOVEL);
  },
  'restoring a backup': async (services) => {
    const { services: otherServices } = await createSampleLibrary(REPEATABLE_PORTS);
    await importBook(otherServices, 'other.txt', generateNovel());
    const backup = await createBackup(otherServices);
    return () => restoreBytes(services, backup);
  },
};

async function restartAndDescribe(platform, connection) {
  const services = await createServices(platform, await openDatabase(await recoverConnection(connection)));
  await sweepStrayFiles(services);
  const library = await describeLibrary(services);
  // Ids are random, so two runs differ in them.
  for (const edit of library.books.flatMap((book) => book.edits)) edit.batchId &&= 'batch';
  const cachedPaths = [...platform.cache.files.keys()];
  return {
    ...library,
    documentFileCount: platform.documents.files.size,
    strayCachePaths: cachedPaths.filter((path) => /^temporary|\.partial$/.test(path)),
  };
}

/** Runs the operation under `fault` in a new library, and describes the library after a restart. */
async function runOperation(prepareOperation, fault = new WriteFault('kill'), writeIndex = Infinity) {
  const platform = createFakePlatform(REPEATABLE_PORTS);
  const connection = await createInMemorySqlConnection();
  const services = await createServices(
    { ...platform, documents: fault.wrapStore(platform.documents), cache: fault.wrapStore(platform.cache) },
    await openDatabase(fault.wrapConnection(connection)),
  );
  const novelId = await importBook(services, 'novel.txt', NOVEL);
  await importBook(services, 'comic.cbz', COMIC);
  await savePosition(services, novelId, 0, 1);
  await addEdits(services, novelId, [[40, 45, 'beacon']]);
  await addBookmark(services, novelId, 200);
  const performOperation = await prepareOperation(services, novelId);
  // The fakes use only microtasks, so background tasks have ended after one turn of the event loop.
  await setImmediate();

  fault.failAfter(writeIndex);
  const [result] = await Promise.race([
    Promise.allSettled([performOperation()]),
    fault.killed.then(() => [{ status: 'killed' }]),
  ]);
  await setImmediate();
  return { result, library: await restartAndDescribe(platform, connection) };
}

describe.each(Object.entries(OPERATIONS))('%s', (_name, prepareOperation) => {
  let libraryBefore;
  let libraryAfter;

  beforeAll(async () => {
    async function prepareOnly(services, novelId) {
      await prepareOperation(services, novelId);
      return () => {};
    }
    libraryBefore = (await runOperation(prepareOnly)).library;
    libraryAfter = (await runOperation(prepareOperation)).library;
  });

  test('changes the library when nothing interrupts it', () => {
    expect(libraryAfter).not.toEqual(libraryBefore);
  });

  test('leaves the library as before or after when the app is killed at any write', async () => {
    const writeCount = await injectAtEveryWrite('kill', async (fault, writeIndex) => {
      const { library } = await runOperation(prepareOperation, fault, writeIndex);
      expect([libraryBefore, libraryAfter]).toContainEqual(library);
    });
    expect(writeCount).toBeGreaterThan(1);
  });

  test('either succeeds, or reports full storage and changes nothing, when the disk fills at any write', async () => {
    const writeCount = await injectAtEveryWrite('full disk', async (fault, writeIndex) => {
      const { result, library } = await runOperation(prepareOperation, fault, writeIndex);
      const expected =
        result.status === 'fulfilled'
          ? { library: libraryAfter }
          : { library: libraryBefore, errorKind: 'storage-full' };
      expect({ library, errorKind: result.reason && toAppError(result.reason).kind }).toEqual(expected);
    });
    expect(writeCount).toBeGreaterThan(1);
  });
});
