import { expect, test } from '@jest/globals';

import { addTextBookmark } from '../../../src/library/bookmarks/text-bookmarks';
import { changeEncoding } from '../../../src/library/encoding/change-encoding';
import { loadEncodingPreviews } from '../../../src/library/encoding/encoding-previews';
import { resolveStoredPosition } from '../../../src/library/reading/book-document';
import { listBookmarks } from '../../../src/store/queries/bookmarks';
import { listChapters } from '../../../src/store/queries/chapters';
import { encodeCp949, generateNovel } from '../../fixtures/novels';
import { importAndOpenBook } from '../../support/import-book';
import { createTestServices } from '../../support/test-services';

/** Opens a CP949 book of 30 chapters at the start of a paragraph in its second section. */
async function openBook() {
  const services = await createTestServices();
  const session = await importAndOpenBook(
    services,
    'book.txt',
    encodeCp949(generateNovel({ chapterCount: 30 })),
  );
  const paragraph = (await session.store.getState().document.loadSection(1)).paragraphs[32]!;
  const anchor = { sectionIndex: 1, offset: paragraph.start };
  await session.jumpTo(anchor);
  return { services, session, anchor, paragraph };
}

test('another encoding keeps the percentage', async () => {
  const { services, session } = await openBook();
  const { progress } = session.store.getState().position;
  await changeEncoding(services, session, 'windows-1252');
  const { document, anchor } = session.store.getState();
  expect(await document.getProgress(anchor)).toBeCloseTo(progress, 4);
});

test('switching back returns to the same character', async () => {
  const { services, session, anchor } = await openBook();
  for (const encoding of ['utf-8', 'utf-16be', 'cp949'] as const)
    await changeEncoding(services, session, encoding);
  expect(session.store.getState().anchor).toEqual(anchor);
});

test('the language is detected again', async () => {
  const { services, session } = await openBook();
  await changeEncoding(services, session, 'gb18030');
  expect(session.store.getState().book.language).toBe('other');
});

test('the chapters are scanned again', async () => {
  const { services, session } = await openBook();
  const chapterCounts = [];
  for (const encoding of ['utf-16le', 'cp949'] as const) {
    await changeEncoding(services, session, encoding);
    await services.chapterScanner.completeScan(session.bookId);
    chapterCounts.push((await listChapters(services.database.orm, session.bookId)).length);
  }
  expect(chapterCounts).toEqual([0, 30]);
});

test('joining stays as the reader set it', async () => {
  const { services, session } = await openBook();
  await session.setJoinLines(true);
  await changeEncoding(services, session, 'utf-8');
  expect(session.store.getState().book.joinLines).toBe(true);
});

test('a bookmark stays at its position in the file', async () => {
  const { services, session, anchor } = await openBook();
  await addTextBookmark(services, session.store.getState(), anchor, 'manual');
  await changeEncoding(services, session, 'windows-1252');
  const state = session.store.getState();
  const [bookmark] = await listBookmarks(services.database.orm, session.bookId);
  expect(await resolveStoredPosition(state, bookmark!)).toEqual(state.anchor);
});

test('the previews show the text at the reading position', async () => {
  const { services, session, anchor, paragraph } = await openBook();
  const previews = await loadEncodingPreviews(services, session.store.getState(), anchor);
  expect(previews.get('cp949')!.slice(0, 15)).toBe(paragraph.text.slice(0, 15));
  expect(previews.get('utf-8')).toContain('\uFFFD');
});
