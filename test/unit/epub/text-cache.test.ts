import { expect, jest, test } from '@jest/globals';

import { createEpub } from '../../fixtures/epub';
import { openEditableBook } from '../../support/editing';

const CHAPTER_COUNT = 150;

async function openScannedBook() {
  const chapters = Array.from({ length: CHAPTER_COUNT }, (_, index) => ({
    title: `${index + 1}화`,
    body: '<p>The Light<em>house</em> &amp; 등대&#51648;기</p>',
  }));
  const book = await openEditableBook(createEpub({ chapters }), 'book.epub');
  await book.services.chapterScanner.completeScan(book.session.bookId);
  return book;
}

test('a search of a scanned book parses no chapter', async () => {
  const book = await openScannedBook();
  const loadSection = jest.spyOn(book.getDocument().source, 'loadSection');
  expect((await book.findAll('lighthouse & 등대지기')).matchCount).toBe(CHAPTER_COUNT);
  expect(loadSection).not.toHaveBeenCalled();
});

test('a search sees an edit that was made after the text was cached', async () => {
  const book = await openScannedBook();
  await book.replaceAll('등대지기', '선장');
  expect((await book.findAll('선장')).matchCount).toBe(CHAPTER_COUNT);
});

test('a search finds every match after the system has cleared the cache', async () => {
  const book = await openScannedBook();
  book.services.platform.cache.files.clear();
  expect((await book.findAll('등대지기')).matchCount).toBe(CHAPTER_COUNT);
});

test('a search finds every match when a cache file is truncated', async () => {
  const book = await openScannedBook();
  const { files } = book.services.platform.cache;
  const path = [...files.keys()].find((key) => key.endsWith('/text-128'));
  files.set(path, files.get(path).subarray(0, 100));
  expect((await book.findAll('등대지기')).matchCount).toBe(CHAPTER_COUNT);
});
