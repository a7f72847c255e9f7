import { expect, test } from '@jest/globals';

import { createCheckpoint } from '../../../src/core/async/checkpoint';
import { toSafeFileName } from '../../../src/core/files/file-names';
import { createEpub } from '../../fixtures/epub';
import { createPng } from '../../fixtures/images';
import { encodeCp949, generateNovel } from '../../fixtures/novels';
import { openEditableBook } from '../../support/editing';

test('exports a CP949 book of many sections as UTF-8', async () => {
  const text = generateNovel({ chapterCount: 160 });
  const book = await openEditableBook(encodeCp949(text));
  expect(await book.exportText()).toBe(text);
});

test.each([
  ['LF', '\n'],
  ['CRLF', '\r\n'],
  ['CR', '\r'],
])('keeps the %s line breaks of a book whose lines are shown joined', async (_name, lineBreak) => {
  const book = await openEditableBook(['The keeper walked down', 'to teh harbour.', ''].join(lineBreak));
  await book.session.setJoinLines(true);
  await book.editPage((text) => text.replace('teh ', 'the\n'));
  expect(await book.exportText()).toBe(['The keeper walked down', 'to the', 'harbour.', ''].join(lineBreak));
});

test('exports an EPUB as plain text', async () => {
  const chapters = [
    {
      title: 'One',
      body: '<img src="map.png" alt=""/><h1>One</h1><p>A <em>calm</em> sea.</p><hr/><p>Night.</p>',
    },
    { title: 'Two', body: '<h1>Two</h1><p>Dawn.</p>' },
  ];
  const book = await openEditableBook(
    createEpub({ chapters, files: { 'map.png': createPng(40, 40) } }),
    'book.epub',
  );
  expect(await book.exportText()).toBe('One\nA calm sea.\n\nNight.\n\nTwo\nDawn.\n');
});

test('never rewrites the imported file', async () => {
  const { editPage, exportText, services, session } = await openEditableBook('A smal boat.');
  await editPage(() => 'A small boat.');
  await exportText();
  const storedBytes = services.platform.documents.files.get(session.store.getState().book.filePath);
  expect(Buffer.from(storedBytes).toString()).toBe('A smal boat.');
});

test('leaves no file when the export is cancelled', async () => {
  const { exportText, services } = await openEditableBook('A small boat.');
  const checkpoint = createCheckpoint(services.platform.clock, AbortSignal.abort());
  await expect(exportText({ checkpoint })).rejects.toMatchObject({ kind: 'cancelled' });
  expect([...services.platform.cache.files.keys()]).toEqual([]);
});

test.each([
  ['../a/b: "c"?', 'a b c'],
  ['무정 100%', '무정 100%'],
  ['...', 'book'],
  ['CON', 'CON_'],
  ['😀'.repeat(100), '😀'.repeat(60)],
])('makes a safe file name of the title %#', (title, expectedName) => {
  expect(toSafeFileName(title)).toBe(expectedName);
});
