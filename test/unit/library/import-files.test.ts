import { beforeEach, describe, expect, jest, test } from '@jest/globals';

import { LIMITS } from '../../../src/core/limits';
import { getBook, updateBook } from '../../../src/store/queries/books';
import { listComicImagePaths } from '../../../src/store/queries/comic-pages';
import { createMemoryFile } from '../../fakes/memory-file-store';
import { createEpub } from '../../fixtures/epub';
import { generateNovel } from '../../fixtures/novels';
import { importBook } from '../../support/import-book';
import { createTestServices } from '../../support/test-services';
import {
  createArchive,
  createFiles,
  createNovel,
  createPage,
  getResults,
  importContents,
  listStoredPaths,
  listTitles,
  setImportListener,
  takeSnapshot,
} from './support';

const EPUB = createEpub({ title: 'Tides', chapters: [{ title: 'One', body: '<p>The tide turned.</p>' }] });
const COMIC = createArchive({ '1.png': createPage(1), '2.png': createPage(2) });
const BINARY = Uint8Array.from({ length: 4000 }, (_, index) => index % 251);

let services;

beforeEach(async () => {
  services = await createTestServices();
});

describe('formats', () => {
  test.each([
    ['novel.zip', 'txt', createNovel(1)],
    ['novel', 'txt', createNovel(1)],
    ['book.txt', 'epub', EPUB],
    ['comic.epub', 'comic', COMIC],
    ['page.txt', 'comic', createPage()],
  ])('the content makes %s a book of format %s', async (fileName, format, content) => {
    const bookId = await importBook(services, fileName, content);
    expect(await getBook(services.database.orm, bookId)).toMatchObject({ format });
  });

  test('several images become one comic, named after what their names share', async () => {
    const { outcomes } = await importContents(services, {
      '항구_10.png': createPage(1),
      '항구_2.png': createPage(2),
    });
    expect(await listTitles(services)).toEqual(['항구']);
    expect(await listComicImagePaths(services.database.orm, outcomes[0].book.id)).toEqual([
      '항구_2.png',
      '항구_10.png',
    ]);
  });

  test.each([
    ['등대 1.5권.TXT'.normalize('NFD'), '등대 1.5권'],
    ['Volume 1.5', 'Volume 1.5'],
    ['100% "true" it\'s.txt', '100% "true" it\'s'],
    ['.txt', '.txt'],
  ])('the file %s gets the title %s', async (fileName, title) => {
    await importBook(services, fileName, createNovel(1));
    expect(await listTitles(services)).toEqual([title]);
  });
});

describe('refusals', () => {
  test.each([
    ['empty.txt', 'empty-file', ''],
    ['program.txt', 'unsupported-format', BINARY],
    ['cut.epub', 'corrupt-file', EPUB.subarray(0, EPUB.length / 2)],
    ['noise.cbz', 'corrupt-file', BINARY],
    ['download.epub', 'corrupt-file', `<html>${'Not found. '.repeat(50)}</html>`],
    ['comic.cbz', 'rar-archive', 'Rar!\x1A\x07\x00 data'],
    ['comic.zip', 'seven-zip-archive', Buffer.from('377abcaf271c0004', 'hex')],
    [
      'report.docx',
      'unsupported-format',
      createArchive({ '[Content_Types].xml': '<a/>', 'media/1.png': createPage() }),
    ],
  ])(
    'a corrupt import of %s is refused as %s and leaves the library untouched',
    async (fileName, kind, content) => {
      await importBook(services, 'kept.txt', createNovel(1));
      const snapshot = await takeSnapshot(services);
      expect(getResults(await importContents(services, { [fileName]: content }))).toEqual({
        [fileName]: kind,
      });
      expect(await takeSnapshot(services)).toEqual(snapshot);
    },
  );

  test('the files after a refused one are imported', async () => {
    const report = await importContents(services, { 'a.txt': '', 'b.txt': createNovel(1) });
    expect(getResults(report)).toEqual({ 'a.txt': 'empty-file', 'b.txt': 'added' });
  });

  test('a TXT past the size limit is refused before it is copied', async () => {
    const source = {
      size: LIMITS.txtFileBytes + 1,
      readBytes: async (_, length) => new Uint8Array(length).fill(97),
      close() {},
    };
    const createWriter = jest.spyOn(services.platform.documents, 'createWriter');
    const report = await services.importQueue.importFiles([
      { ...createMemoryFile('huge.txt', ''), openSource: async () => source },
    ]);
    expect(getResults(report)).toEqual({ 'huge.txt': 'file-too-large' });
    expect(createWriter).not.toHaveBeenCalled();
  });
});

describe('an import that ends early', () => {
  const CONTENTS = { 'a.txt': createNovel(1), 'b.txt': createNovel(2), 'c.txt': createNovel(3) };

  function runAtSecondFile(action) {
    setImportListener(services, { onProgress: ({ fileName }) => fileName === 'b.txt' && action() });
  }

  function fillDisk() {
    const { documents } = services.platform;
    const { createWriter } = documents;
    documents.createWriter = async (path) => ({
      ...(await createWriter(path)),
      writeBytes: () => Promise.reject(new Error('ENOSPC')),
    });
  }

  test('a full disk aborts the batch and leaves no partial copy', async () => {
    runAtSecondFile(fillDisk);
    const report = await importContents(services, CONTENTS);
    expect(getResults(report)).toEqual({ 'a.txt': 'added', 'b.txt': 'storage-full' });
    expect(report).toMatchObject({ stopReason: 'storage-full', remainingFileCount: 1 });
    expect(listStoredPaths(services)).toHaveLength(1);
  });

  test('cancelling keeps the books that were already added', async () => {
    runAtSecondFile(() => services.importQueue.cancelImport());
    expect(await importContents(services, CONTENTS)).toMatchObject({
      stopReason: 'cancelled',
      remainingFileCount: 2,
    });
    expect(await listTitles(services)).toEqual(['a']);
    expect(listStoredPaths(services)).toHaveLength(1);
  });

  test('every picked file is released', async () => {
    const release = jest.fn(async () => {});
    runAtSecondFile(() => services.importQueue.cancelImport());
    await services.importQueue.importFiles(createFiles(CONTENTS).map((file) => ({ ...file, release })));
    expect(release).toHaveBeenCalledTimes(3);
  });
});

describe('duplicates', () => {
  test('the same file under another name points to the book already there', async () => {
    const bookId = await importBook(services, 'a.txt', createNovel(1));
    const { outcomes } = await importContents(services, { 'b.txt': createNovel(1) });
    expect(outcomes).toMatchObject([{ status: 'duplicate', book: { id: bookId } }]);
  });

  test('a file that differs in one byte outside the fingerprint is another book', async () => {
    const text = generateNovel({ language: 'en', chapterCount: 50 });
    const firstId = await importBook(services, 'a.txt', text);
    const secondId = await importBook(services, 'b.txt', `${text.slice(0, 20_001)}#${text.slice(20_002)}`);
    const { orm } = services.database;
    expect((await getBook(orm, secondId)).fingerprint).toBe((await getBook(orm, firstId)).fingerprint);
    expect(await listTitles(services)).toEqual(['a', 'b']);
  });

  test('importing again repairs a book whose files are missing, and keeps its position', async () => {
    const { orm } = services.database;
    const bookId = await importBook(services, 'comic.cbz', COMIC);
    await updateBook(orm, bookId, { lastLocator: 'page:1', coverPath: null });
    services.platform.documents.files.clear();

    expect(getResults(await importContents(services, { 'comic.cbz': COMIC }))).toEqual({
      'comic.cbz': 'repaired',
    });
    const book = await getBook(orm, bookId);
    expect(book.lastLocator).toBe('page:1');
    expect(listStoredPaths(services)).toEqual([book.coverPath, book.filePath]);
    expect(await listComicImagePaths(orm, bookId)).toEqual(['1.png', '2.png']);
  });
});
