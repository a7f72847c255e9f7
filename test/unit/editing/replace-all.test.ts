import { expect, test } from '@jest/globals';

import { createCheckpoint } from '../../../src/core/async/checkpoint';
import { LIMITS } from '../../../src/core/limits';
import { addTextBookmark } from '../../../src/library/bookmarks/text-bookmarks';
import { loadEditList } from '../../../src/library/editing/edit-list';
import { replaceAllMatches } from '../../../src/library/editing/replace-all';
import { loadReplaceScopes } from '../../../src/library/editing/replace-scopes';
import { listBookmarks } from '../../../src/store/queries/bookmarks';
import { openEditableBook, UNINTERRUPTED_TASK } from '../../support/editing';

const TEXT = '철수가 왔다. 철수는 철수가방을 들었다.\n';

test('replaces every match and corrects the particles', async () => {
  const book = await openEditableBook(TEXT);
  await book.replaceAll('철수', '민혁');
  expect(await book.exportText()).toBe('민혁이 왔다. 민혁은 민혁가방을 들었다.\n');
});

test('leaves the particles when correction is off', async () => {
  const book = await openEditableBook(TEXT);
  await book.replaceAll('철수', '민혁', { correctsParticles: false });
  expect(await book.exportText()).toBe(TEXT.replaceAll('철수', '민혁'));
});

test('keeps the capitals of each match', async () => {
  const book = await openEditableBook('Teh end. TEH END. In teh end.');
  await book.replaceAll('teh', 'the');
  expect(await book.exportText()).toBe('The end. THE END. In the end.');
});

test('applies a replacement that changes only the case as it was typed', async () => {
  const book = await openEditableBook('ANNA met anna.');
  await book.replaceAll('anna', 'Anna');
  expect(await book.exportText()).toBe('Anna met Anna.');
});

test('treats pattern characters in the replacement as text', async () => {
  const book = await openEditableBook('It cost five.');
  await book.replaceAll('five', '$& $1');
  expect(await book.exportText()).toBe('It cost $& $1.');
});

test('keeps the line break inside a match', async () => {
  const book = await openEditableBook('They all waited for Jon\nSmyth to come home.');
  await book.session.setJoinLines(true);
  await book.replaceAll('Jon Smyth', 'John Smith');
  expect(await book.exportText()).toBe('They all waited for John\nSmith to come home.');
});

test('replaces matches that cross section edges', async () => {
  const word = 'abcdefghijklmnopqrstuvwxyz0123456789'.repeat(10);
  const book = await openEditableBook(`${word}.`.repeat(500));
  await book.replaceAll(word, '#');
  expect(await book.exportText()).toBe('#.'.repeat(500));
});

test('undoes in one step, and restores the typed edit that it had changed', async () => {
  const book = await openEditableBook(TEXT);
  await book.editPage((text) => `철수를 보았다. ${text}`);
  await book.undoBatch(await book.replaceAll('철수', '민혁'));
  expect(await book.exportText()).toBe(`철수를 보았다. ${TEXT}`);
});

test('undoes a replacement that had restored the original text', async () => {
  const book = await openEditableBook('one cat');
  await book.replaceAll('cat', 'dog');
  await book.undoBatch(await book.replaceAll('dog', 'cat'));
  expect(await book.exportText()).toBe('one dog');
});

test('keeps a later edit of one match when the replacement is undone', async () => {
  const book = await openEditableBook('cat and cat');
  const batchId = await book.replaceAll('cat', 'dog');
  await book.editPage((text) => text.replace('dog', 'hen'));
  await book.undoBatch(batchId);
  expect(await book.exportText()).toBe('hen and cat');
});

test('changes nothing when it is cancelled after some rows were written', async () => {
  const book = await openEditableBook('one cat.\n'.repeat(500));
  const controller = new AbortController();
  const options = {
    checkpoint: createCheckpoint(book.services.platform.clock, controller.signal),
    onProgress: (fraction) => fraction > 0.7 && controller.abort(),
  };
  await expect(book.replaceAll('cat', 'dog', { options })).rejects.toMatchObject({ kind: 'cancelled' });
  expect(await book.listEdits()).toEqual([]);
});

test('refuses more matches than the limit', async () => {
  const book = await openEditableBook('a '.repeat(LIMITS.replacementCount + 1));
  await expect(book.replaceAll('a', 'b')).rejects.toMatchObject({ kind: 'too-many-replacements' });
});

test('lists a replacement as one entry, which expands to a limited number of its edits', async () => {
  const { replaceAll, services, session } = await openEditableBook(TEXT);
  const expandedBatchId = await replaceAll('철수', '민혁');
  const entries = await loadEditList(services.database.orm, session.store.getState().book, {
    expandedBatchId,
    rowLimit: 2,
  });
  expect(entries.map((entry) => entry.kind)).toEqual(['heading', 'batch', 'edit', 'edit', 'more']);
});

test('can leave the longer words that contain the query', async () => {
  const book = await openEditableBook('Ann cannot find Ann’s annual pass.');
  const { wholeWords } = await loadReplaceScopes(
    await book.findAll('Ann'),
    'Ann',
    UNINTERRUPTED_TASK.checkpoint,
  );
  const rule = { query: 'Ann', replacement: 'Anne', correctsParticles: true };
  await replaceAllMatches(book.services, book.session, wholeWords.results, rule, UNINTERRUPTED_TASK);
  expect(await book.exportText()).toBe('Anne cannot find Anne’s annual pass.');
});

test.each([
  ['every match is a whole word', 'Ann met Ann.', 'Ann'],
  ['no match is a whole word', 'He recieved it.', 'ciev'],
  ['particles follow a Korean name', '철수, 철수가 왔다.', '철수'],
])('offers no whole-word choice if %s', async (_, text, query) => {
  const results = await (await openEditableBook(text)).findAll(query);
  expect((await loadReplaceScopes(results, query, UNINTERRUPTED_TASK.checkpoint)).wholeWords).toBeNull();
});

test('a space at the end of the query matches a joined line end, but no paragraph end', async () => {
  const book = await openEditableBook(
    'They all stood and waited for Jon\nto come home, and then came Jon\n\nThe end.',
  );
  await book.session.setJoinLines(true);
  await book.replaceAll(' Jon ', ' John ');
  expect(await book.exportText()).toBe(
    'They all stood and waited for John\nto come home, and then came Jon\n\nThe end.',
  );
});

test('shows the replacement in the excerpt of a bookmark', async () => {
  const { replaceAll, services, session } = await openEditableBook('one cat');
  await addTextBookmark(services, session.store.getState(), { sectionIndex: 0, offset: 0 }, 'manual');
  await replaceAll('cat', 'dog');
  expect(await listBookmarks(services.database.orm, session.bookId)).toMatchObject([{ excerpt: 'one dog' }]);
});

test('stores quotes, backslashes, emoji and digits as they are', async () => {
  const book = await openEditableBook('cat, hen');
  await book.replaceAll('cat', '"\\n🌊');
  await book.replaceAll('hen', '007');
  expect(await book.exportText()).toBe('"\\n🌊, 007');
});
