import { expect, test } from '@jest/globals';

import { SECTION_BYTES } from '../../../src/core/formats/txt/section-cut';
import { createEpub } from '../../fixtures/epub';
import { generateNovel } from '../../fixtures/novels';
import { openEditableBook } from '../../support/editing';

const TEXT = 'One gull. Two gulls. A third gull.';

function getHighlightOffset({ session }) {
  return session.store.getState().searchHighlight.start.offset;
}

test('reaches the last match of a one-letter query', async () => {
  const text = generateNovel({ language: 'en', chapterCount: 60 });
  const book = await openEditableBook(text);
  const results = await book.findAll('e');
  const { sourceOffset } = await results.loadMatch(text.match(/e/gi).length - 1);
  expect(sourceOffset).toBe(text.lastIndexOf('e'));
});

test('finds edited text in place of the original', async () => {
  const book = await openEditableBook(TEXT);
  await book.editPage((text) => text.replace('gulls', 'terns'));
  expect([(await book.findAll('tern')).matchCount, (await book.findAll('gull')).matchCount]).toEqual([1, 2]);
});

test('finds a phrase across a section edge whose line break was deleted', async () => {
  const book = await openEditableBook(`${'-'.repeat(SECTION_BYTES)} grey\n\nsea`);
  const range = { start: { sectionIndex: 0, offset: SECTION_BYTES }, end: { sectionIndex: 1, offset: 4 } };
  await book.editPage((text) => text.replace('\n\n', ' '), range);
  expect((await book.findAll('grey sea')).matchCount).toBe(1);
});

test('finds a word across the emphasis of an EPUB', async () => {
  const epub = createEpub({ chapters: [{ title: 'One', body: '<p>A light<em>house</em>.</p>' }] });
  expect((await (await openEditableBook(epub, 'book.epub')).findAll('lighthouse')).matchCount).toBe(1);
});

test('continues from the first match back to the last', async () => {
  const book = await openEditableBook(TEXT);
  await book.findAll('gull');
  await book.search.showMatch(0);
  await book.search.showAdjacentMatch(-1);
  expect(getHighlightOffset(book)).toBe(TEXT.lastIndexOf('gull'));
});

test('goes on to the following match after the current one was edited away', async () => {
  const book = await openEditableBook(TEXT);
  await book.findAll('gull');
  await book.search.showMatch(1);
  await book.editPage((text) => text.replace('gulls', 'terns'));
  await book.search.refreshIfStale();
  await book.search.showAdjacentMatch(1);
  expect(getHighlightOffset(book)).toBe(TEXT.lastIndexOf('gull'));
});

test('stays cancelled after the running search has stopped', async () => {
  const { search } = await openEditableBook(TEXT);
  const searching = search.startSearch('gull');
  search.cancelSearch();
  await searching;
  expect(search.store.getState()).toMatchObject({ status: 'cancelled', matchCount: 0, error: null });
});

test('shows only the results of the latest query', async () => {
  const { search } = await openEditableBook(TEXT);
  await Promise.all([search.startSearch('gull'), search.startSearch('third')]);
  expect(search.store.getState()).toMatchObject({ status: 'done', query: 'third', matchCount: 1 });
});
