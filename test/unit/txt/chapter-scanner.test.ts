import { expect, jest, test } from '@jest/globals';

import type { Services } from '../../../src/library/services';
import { updateBook } from '../../../src/store/queries/books';
import {
  deleteChapterScan,
  findChapterAtOffset,
  findChapterScan,
  listChapters,
  saveChapterScanStep,
} from '../../../src/store/queries/chapters';
import { encodeCp949, generateNovel } from '../../fixtures/novels';
import { importBook } from '../../support/import-book';
import { createTestServices } from '../../support/test-services';

async function importUnscannedBook(services: Services, seed = 1): Promise<string> {
  const bookId = await importBook(services, `${seed}.txt`, encodeCp949(generateNovel({ seed })));
  await services.chapterScanner.completeScan(bookId);
  await deleteChapterScan(services.database.orm, bookId);
  return bookId;
}

/** Runs `action` while the next scan opens its file, which is after it has read the book's record. */
function interruptNextScan({ platform }: Services, action: () => unknown): void {
  const openSource = platform.documents.openSource.bind(platform.documents);
  jest.spyOn(platform.documents, 'openSource').mockImplementationOnce(async (path) => {
    await action();
    return openSource(path);
  });
}

test('an import starts the scan', async () => {
  const services = await createTestServices();
  const chaptersChanged = new Promise((resolve) => services.events.chaptersChanged.subscribe(resolve));
  const bookId = await importBook(services, 'book.txt', generateNovel());
  await chaptersChanged;
  expect((await listChapters(services.database.orm, bookId)).map(({ title }) => title)).toEqual([
    '1화',
    '2화',
    '3화',
  ]);
});

test('the book being read is scanned before books that were only imported', async () => {
  const services = await createTestServices();
  const bookIds = [
    await importUnscannedBook(services, 1),
    await importUnscannedBook(services, 2),
    await importUnscannedBook(services, 3),
  ];
  await updateBook(services.database.orm, bookIds[1]!, { lastOpenedAt: 1 });
  const scannedBookIds: string[] = [];
  services.events.chaptersChanged.subscribe(({ bookId }) => scannedBookIds.push(bookId));

  await Promise.all(bookIds.map((bookId) => services.chapterScanner.completeScan(bookId)));
  expect(scannedBookIds).toEqual([bookIds[1], bookIds[2], bookIds[0]]);
});

test('chapters found in the previous encoding are not stored', async () => {
  const services = await createTestServices();
  const bookId = await importUnscannedBook(services);
  interruptNextScan(services, () => updateBook(services.database.orm, bookId, { encoding: 'utf-16le' }));

  await services.chapterScanner.completeScan(bookId);
  expect(await listChapters(services.database.orm, bookId)).toEqual([]);
});

test('a scan stores nothing after its book is closed for deletion', async () => {
  const services = await createTestServices();
  const [closedBookId, otherBookId] = [
    await importUnscannedBook(services, 1),
    await importUnscannedBook(services, 2),
  ];
  interruptNextScan(services, () => services.events.bookClosing.emit({ bookId: closedBookId }));

  await services.chapterScanner.completeScan(closedBookId);
  // Scans run one at a time, so the stopped one has returned by the end of this one.
  await services.chapterScanner.completeScan(otherBookId);
  expect(await findChapterScan(services.database.orm, closedBookId)).toBeUndefined();
});

test('a failed scan is reported, and succeeds when it is started again', async () => {
  const services = await createTestServices();
  const bookId = await importUnscannedBook(services);
  const error = new Error('read failed');
  interruptNextScan(services, () => Promise.reject(error));
  const reportedError = new Promise((resolve) => services.events.backgroundTaskFailed.subscribe(resolve));

  services.chapterScanner.startScan(bookId);
  expect(await reportedError).toBe(error);
  await services.chapterScanner.completeScan(bookId);
  expect(await listChapters(services.database.orm, bookId)).toHaveLength(3);
});

test('text that the scan has not reached has no chapter yet', async () => {
  const services = await createTestServices();
  const { orm } = services.database;
  const bookId = await importUnscannedBook(services);
  const chapters = [1, 2].map((number) => ({
    title: `${number}화`,
    startOffset: number * 100,
    progress: 0,
    depth: 0,
    number,
  }));
  await saveChapterScanStep(orm, bookId, {
    chapters,
    firstChapterIndex: 0,
    scannedSectionCount: 1,
    resumeState: '{}',
  });

  expect(await findChapterAtOffset(orm, bookId, 150)).toMatchObject({ title: '1화' });
  expect(await findChapterAtOffset(orm, bookId, 900_000)).toBeUndefined();
});
