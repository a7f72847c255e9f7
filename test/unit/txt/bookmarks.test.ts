import { expect, test } from '@jest/globals';

import { createExcerpt } from '../../../src/core/text/excerpt';
import {
  addTextBookmark,
  listBookmarkIdsInRange,
  toggleBookmark,
} from '../../../src/library/bookmarks/text-bookmarks';
import { listBookmarks } from '../../../src/store/queries/bookmarks';
import { importAndOpenBook } from '../../support/import-book';
import { createTestServices } from '../../support/test-services';

const TEXT = `Chapter 1\n\n${'The keeper watched the water. '.repeat(20)}`;

function createRange(start: number, end: number) {
  return { start: { sectionIndex: 0, offset: start }, end: { sectionIndex: 0, offset: end } };
}

async function openBook() {
  const services = await createTestServices();
  const state = (await importAndOpenBook(services, 'book.txt', TEXT)).store.getState();
  return { services, state, loadBookmarks: () => listBookmarks(services.database.orm, state.book.id) };
}

test('a bookmark quotes at most 80 characters from the top of the page', async () => {
  const { services, state, loadBookmarks } = await openBook();
  await toggleBookmark(services, state, createRange(0, 200));
  expect(await loadBookmarks()).toMatchObject([
    { locator: 'offset:0', excerpt: `${TEXT.replace('\n\n', ' ').slice(0, 79)}…` },
  ]);
});

test('toggling removes a bookmark that a new layout moved to the middle of the page', async () => {
  const { services, state, loadBookmarks } = await openBook();
  await toggleBookmark(services, state, createRange(101, 200));
  await toggleBookmark(services, state, createRange(41, 161));
  expect(await loadBookmarks()).toEqual([]);
});

test('a bookmark does not mark the page before it', async () => {
  const { services, state } = await openBook();
  await toggleBookmark(services, state, createRange(101, 200));
  expect(await listBookmarkIdsInRange(services, state, createRange(0, 101))).toEqual([]);
});

test('a sleep mark does not count as a bookmark of its page', async () => {
  const { services, state } = await openBook();
  await addTextBookmark(services, state, { sectionIndex: 0, offset: 0 }, 'sleep');
  expect(await listBookmarkIdsInRange(services, state, createRange(0, 100))).toEqual([]);
});

test('an excerpt never ends inside a surrogate pair', () => {
  expect(createExcerpt('🌊🌊🌊', 4)).toBe('🌊…');
});
