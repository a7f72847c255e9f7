import { beforeEach, describe, expect, test } from '@jest/globals';

import { DEFAULT_READER_PREFS } from '../../../src/core/preferences';
import { deleteBooks } from '../../../src/library/collection/delete-books';
import { findNextVolume } from '../../../src/library/collection/next-volume';
import { renameBook } from '../../../src/library/collection/rename-book';
import { removeShelf, renameShelf, shelveBooks } from '../../../src/library/collection/shelves';
import { insertBook } from '../../../src/store/queries/books';
import { listChapters } from '../../../src/store/queries/chapters';
import { listShelves } from '../../../src/store/queries/shelves';
import { importBook } from '../../support/import-book';
import { createTestServices } from '../../support/test-services';
import { createNovel, listShelfNames, listTitles, takeSnapshot } from './support';

const BOOK_FIELDS = {
  format: 'txt',
  filePath: 'none',
  fileSize: 1,
  fingerprint: '',
  addedAt: 0,
  lastLocator: 'offset:0',
  language: 'en',
  readingMode: 'page',
};

let services;

beforeEach(async () => {
  services = await createTestServices();
});

/** Inserts a record whose id is its title. */
function addRecord(title, fields = {}) {
  return insertBook(services.database.orm, { ...BOOK_FIELDS, id: title, title, ...fields });
}

async function addRecords(titles) {
  for (const title of titles) await addRecord(title);
}

describe('the book list', () => {
  test('sorts titles naturally, whatever their case and accents', async () => {
    const titles = ['apple', 'Banana', 'Émile', 'fig', '등대 2권', '등대 2.5권', '등대 10권', '등대 외전'];
    await addRecords([...titles].reverse());
    expect(await listTitles(services)).toEqual(titles);
  });

  test.each([
    ['recent', ['opened', 'new', 'finished']],
    ['added', ['new', 'finished', 'opened']],
    ['progress', ['finished', 'opened', 'new']],
  ])('sorts by %s', async (sort, expectedTitles) => {
    await addRecord('opened', { addedAt: 1, lastOpenedAt: 9, progress: 0.5 });
    await addRecord('finished', { addedAt: 2, lastOpenedAt: 3, progress: 1 });
    await addRecord('new', { addedAt: 5 });
    expect(await listTitles(services, {}, sort)).toEqual(expectedTitles);
  });

  test.each(['unread', 'reading', 'finished'])('filters the %s books', async (status) => {
    await addRecord('unread');
    await addRecord('reading', { lastOpenedAt: 1, progress: 0.99 });
    await addRecord('finished', { lastOpenedAt: 1, progress: 1 });
    expect(await listTitles(services, { status })).toEqual([status]);
  });

  test.each([
    ['HARB', ['The Harbour']],
    ['harbour the', ['The Harbour']],
    ['운수'.normalize('NFD'), ['운수 없는 밤']],
    ['운수없는', ['운수 없는 밤']],
    ['%', ['100% wool']],
    ['_', ['a_b']],
    ["'", ["It's late"]],
    ['.*', []],
  ])('searches for %s', async (searchText, expectedTitles) => {
    await addRecords(['The Harbour', '운수 없는 밤', '100% wool', 'a_b', "It's late"]);
    expect(await listTitles(services, { searchText })).toEqual(expectedTitles);
  });

  test('finds a renamed book by its new title', async () => {
    await addRecord('old');
    await renameBook(services, 'old', '  New   name ');
    expect(await listTitles(services, { searchText: 'name' })).toEqual(['New name']);
  });
});

test('deleting a book removes its files, records, settings and emptied shelf', async () => {
  await importBook(services, 'kept.txt', createNovel(1));
  const snapshot = await takeSnapshot(services);
  const bookId = await importBook(services, 'deleted.txt', createNovel(2));
  await services.chapterScanner.completeScan(bookId);
  await shelveBooks(services, [bookId], 'Sea');
  services.preferences.setBookReaderPrefs(bookId, DEFAULT_READER_PREFS);
  await services.preferences.flushWrites();
  services.platform.cache.files.set(`books/${bookId}/index`, new Uint8Array());

  await deleteBooks(services, [bookId]);
  expect(await takeSnapshot(services)).toEqual(snapshot);
  expect(await listChapters(services.database.orm, bookId)).toEqual([]);
  expect(await listShelfNames(services)).toEqual([]);
  expect(services.preferences.store.getState().readerByBookId).toEqual({});
});

describe('shelves', () => {
  let seaShelfId;

  beforeEach(async () => {
    await addRecords(['a', 'b', 'c']);
    await shelveBooks(services, ['a', 'b'], 'Sea');
    [{ id: seaShelfId }] = await listShelves(services.database.orm);
  });

  test('a shelf lists only its books', async () => {
    expect(await listTitles(services, { shelfId: seaShelfId })).toEqual(['a', 'b']);
  });

  test('a shelf disappears with its last book', async () => {
    await shelveBooks(services, ['a', 'b'], null);
    expect(await listShelfNames(services)).toEqual([]);
  });

  test('renaming a shelf to the name of another merges them', async () => {
    await shelveBooks(services, ['c'], 'Sky');
    await renameShelf(services, seaShelfId, 'Sky');
    expect(await listShelfNames(services)).toEqual(['Sky']);
    expect(await listTitles(services, { shelfId: seaShelfId })).toEqual(['a', 'b', 'c']);
  });

  test('removing a shelf keeps its books', async () => {
    await removeShelf(services, seaShelfId);
    expect(await listTitles(services)).toEqual(['a', 'b', 'c']);
  });
});

describe('the next volume', () => {
  test.each([
    ['등대 2권', '등대 10권'],
    ['등대 10권', undefined],
    ['항구 (상)', '항구 (하)'],
    ['Tides', 'Tides Vol. 2'],
    ['Gulls II', 'Gulls III'],
    ['1984', undefined],
  ])('after %s is %s', async (title, expectedTitle) => {
    await addRecords(['등대 2권', '등대 10권', '등대지기 1권', '항구 (상)', '항구 (하)', '1984', '2001']);
    await addRecords(['Tides', 'Tides of War', 'Tides Vol. 2', 'Gulls II', 'Gulls III']);
    expect((await findNextVolume(services, title))?.title).toBe(expectedTitle);
  });

  test('of a book without a series title is the next on its shelf', async () => {
    await addRecords(['1. Ebb', '2. Other', '3. Flow']);
    await shelveBooks(services, ['1. Ebb', '3. Flow'], 'Sea');
    expect(await findNextVolume(services, '1. Ebb')).toMatchObject({ title: '3. Flow' });
  });
});
