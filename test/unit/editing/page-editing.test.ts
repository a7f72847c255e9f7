import { expect, test } from '@jest/globals';
import { sql } from 'drizzle-orm';

import { savePageDraft } from '../../../src/library/editing/page-editing';
import { updateBook } from '../../../src/store/queries/books';
import { getChapterTitle } from '../../../src/store/queries/chapters';
import { chapters, chapterScans } from '../../../src/store/schema/chapters';
import { encodeCp949, generateNovel } from '../../fixtures/novels';
import { openEditableBook } from '../../support/editing';

const SHORT_TEXT = 'The keeper lit teh lamp.\nA ship passed.\nThe bell rang twise.\n';
const NOVEL = generateNovel({ language: 'en', chapterCount: 2, paragraphsPerChapter: 10 });

async function listChanges(book) {
  return (await book.listEdits()).map((edit) => [edit.originalText, edit.newText]);
}

async function listTitles({ services, session }) {
  await services.chapterScanner.completeScan(session.bookId);
  return (await services.database.orm.select().from(chapters)).map(getChapterTitle);
}

async function openScannedNovel() {
  const book = await openEditableBook(NOVEL);
  await book.services.chapterScanner.completeScan(book.session.bookId);
  return book;
}

async function listHeadings(book) {
  const [{ paragraphs }] = await book.loadSections();
  return paragraphs.filter((paragraph) => paragraph.isChapterStart).map((paragraph) => paragraph.text);
}

test('stores two fixes on one page as two small edits', async () => {
  const book = await openEditableBook(SHORT_TEXT);
  await book.editPage((text) => text.replace('teh', 'the').replace('twise', 'twice'));
  expect(await listChanges(book)).toEqual([
    ['eh', 'he'],
    ['s', 'c'],
  ]);
});

test('stores a rewritten phrase as one edit', async () => {
  const book = await openEditableBook(SHORT_TEXT);
  await book.editPage((text) => text.replace('A ship passed', 'Two boats sank'));
  expect(await listChanges(book)).toEqual([['A ship passed', 'Two boats sank']]);
});

test('merges two edits of one word', async () => {
  const book = await openEditableBook(SHORT_TEXT);
  await book.editPage((text) => text.replace('ship', 'boat'));
  await book.editPage((text) => text.replace('boat', 'boats'));
  expect(await listChanges(book)).toEqual([['ship', 'boats']]);
});

test('has no edits once the original text is typed back', async () => {
  const book = await openEditableBook(SHORT_TEXT);
  await book.editPage((text) => text.replace('ship', 'boat'));
  expect(book.session.store.getState().book.hasEdits).toBe(true);
  await book.editPage(() => SHORT_TEXT);
  expect(book.session.store.getState().book.hasEdits).toBe(false);
});

test('accepts new text in a book that was edited down to nothing', async () => {
  const book = await openEditableBook(SHORT_TEXT);
  await book.editPage(() => '');
  expect(await book.exportText()).toBe('');
  await book.editPage(() => 'A new start.');
  expect(await book.exportText()).toBe('A new start.');
});

test('never splits a surrogate pair', async () => {
  const book = await openEditableBook('She smiled 😀 at him.');
  await book.editPage((text) => text.replace('😀', '😁'));
  expect(await listChanges(book)).toEqual([['😀', '😁']]);
});

test('converts pasted CRLF to LF', async () => {
  const book = await openEditableBook('One.');
  await book.editPage(() => 'One.\r\nTwo.');
  expect(await book.exportText()).toBe('One.\nTwo.');
});

test('stores a long pasted text', async () => {
  const book = await openEditableBook(SHORT_TEXT);
  await book.editPage((text) => NOVEL + text.replace('twise', 'twice'));
  expect(await book.exportText()).toBe(NOVEL + SHORT_TEXT.replace('twise', 'twice'));
});

test('edits a page that spans two sections', async () => {
  const original = generateNovel({ language: 'en', chapterCount: 30 });
  const book = await openEditableBook(original);
  const edgeOffset = (await book.loadSections())[0].text.length;
  const range = { start: { sectionIndex: 0, offset: edgeOffset - 30 }, end: { sectionIndex: 1, offset: 30 } };
  await book.editPage(() => '#', range);
  expect(await book.exportText()).toBe(
    `${original.slice(0, edgeOffset - 30)}#${original.slice(edgeOffset + 30)}`,
  );
});

test('leaves the book as it was when the last statement of a write fails', async () => {
  const book = await openEditableBook(SHORT_TEXT);
  await book.editPage((text) => text.replace('ship', 'boat'));
  const document = book.getDocument();
  await book.services.database.orm.run(
    sql`CREATE TRIGGER fail_write BEFORE UPDATE OF has_edits ON books BEGIN SELECT RAISE(ABORT, 'disk is full'); END`,
  );
  await expect(book.editPage((text) => text.replace('boat', 'raft'))).rejects.toMatchObject({
    kind: 'storage-full',
  });
  expect(book.getDocument()).toBe(document);
  expect(await listChanges(book)).toEqual([['ship', 'boat']]);
});

test('refuses a draft whose text has changed since it was loaded', async () => {
  const book = await openEditableBook(SHORT_TEXT);
  const staleDraft = await book.loadDraft();
  await book.replaceAll('keeper', 'old man');
  await expect(savePageDraft(book.services, book.session, staleDraft, 'Other text.')).rejects.toThrow(
    'changed',
  );
});

test('applies an edit only in the encoding that it was made in', async () => {
  const original = generateNovel({ chapterCount: 1 });
  const book = await openEditableBook(encodeCp949(original));
  const { services, session } = book;
  const setEncoding = (encoding) =>
    session.changeText(() => updateBook(services.database.orm, session.bookId, { encoding }));
  await book.editPage((text) => `EDIT${text}`);
  await setEncoding('utf-8');
  expect(await book.exportText()).not.toContain('EDIT');
  await setEncoding('cp949');
  expect(await book.exportText()).toBe(`EDIT${original}`);
});

test('shows an edited heading in the chapter titles', async () => {
  const book = await openScannedNovel();
  await book.editPage((text) => text.replace('Chapter 2', 'Chapter 2: Fog'));
  expect(await listTitles(book)).toEqual(['Chapter 1', 'Chapter 2: Fog']);
});

test('keeps an edited title when the chapters are scanned again', async () => {
  const book = await openScannedNovel();
  await book.editPage((text) => text.replace('Chapter 2', 'Chapter 2: Fog'));
  await book.services.database.orm.delete(chapters);
  await book.services.database.orm.delete(chapterScans);
  expect(await listTitles(book)).toEqual(['Chapter 1', 'Chapter 2: Fog']);
});

test('restores the title when the edit of its heading is reverted', async () => {
  const book = await openScannedNovel();
  await book.editPage((text) => text.replace('Chapter 2', 'Chapter 2: Fog'));
  await book.revertEdit((await book.listEdits())[0]);
  expect(await listTitles(book)).toEqual(['Chapter 1', 'Chapter 2']);
});

test('keeps a chapter on its heading when a line is typed above it', async () => {
  const book = await openScannedNovel();
  await book.editPage((text) => `A dedication.\n${text}`);
  expect(await listHeadings(book)).toEqual(['Chapter 1', 'Chapter 2']);
});

test('does not turn the paragraph after a deleted heading into a heading', async () => {
  const book = await openScannedNovel();
  await book.editPage((text) => text.replace('Chapter 2\n\n', ''));
  expect(await listHeadings(book)).toEqual(['Chapter 1']);
});
