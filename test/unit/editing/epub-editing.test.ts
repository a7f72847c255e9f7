import { expect, test } from '@jest/globals';

import { getChapterTitle } from '../../../src/store/queries/chapters';
import { chapters } from '../../../src/store/schema/chapters';
import { createEpub } from '../../fixtures/epub';
import { createPng } from '../../fixtures/images';
import { openEditableBook } from '../../support/editing';

const BODY = `<h1>The Strom</h1>
<p>Teh keeper saw <em>grey sails</em> near <a href="#end">the reef</a> at dwan.</p>
<p><img src="map.png" alt="Map"/></p>
<p id="end">He rang the bell.</p>`;

async function openEpub(title = 'The Strom') {
  const epub = createEpub({ chapters: [{ title, body: BODY }], files: { 'map.png': createPng(40, 40) } });
  const book = await openEditableBook(epub, 'book.epub');
  await book.services.chapterScanner.completeScan(book.session.bookId);
  return book;
}

async function listBlocks(book) {
  const [{ paragraphs }] = await book.loadSections();
  return paragraphs.map(({ format, text }) =>
    format.kind === 'image' ? 'image' : `${format.kind}: ${text}`,
  );
}

async function listSpanTexts(book) {
  const [{ text, spans }] = await book.loadSections();
  return spans.map(({ start, end }) => text.slice(start, end));
}

test('shows the text around an image without a placeholder', async () => {
  const { text } = await (await openEpub()).loadDraft();
  expect(text).toBe('The Strom\nTeh keeper saw grey sails near the reef at dwan.\nHe rang the bell.\n');
});

test('keeps the emphasis and the link between two fixes', async () => {
  const book = await openEpub();
  await book.editPage((text) => text.replace('Teh', 'The old').replace('dwan', 'dawn'));
  expect(await listSpanTexts(book)).toEqual(['grey sails', 'the reef']);
});

test.each([
  ['letters at its end', 'grey sailships', 'grey sailships'],
  ['letters at its start', 'ashgrey sails', 'ashgrey sails'],
  ['a word inside it', 'grey torn sails', 'grey torn sails'],
  ['a word before it', 'great grey sails', 'grey sails'],
  ['a word after it', 'grey sails drift', 'grey sails'],
])('keeps an emphasised run on its words after typing %s', async (_name, typedText, expectedRun) => {
  const book = await openEpub();
  await book.editPage((text) => text.replace('grey sails', typedText));
  expect(await listSpanTexts(book)).toEqual([expectedRun, 'the reef']);
});

test('includes text typed at both ends of a heading in the heading', async () => {
  const book = await openEpub();
  await book.editPage((text) => text.replace('The Strom', '1. The Strom Ends'));
  expect((await listBlocks(book))[0]).toBe('heading: 1. The Strom Ends');
});

test('makes lines typed above and below a heading plain paragraphs', async () => {
  const book = await openEpub();
  await book.editPage((text) => text.replace('The Strom', 'Above\nThe Strom\nBelow'));
  expect((await listBlocks(book)).slice(0, 3)).toEqual(['body: Above', 'heading: The Strom', 'body: Below']);
});

test('keeps an image when all the text around it is deleted', async () => {
  const book = await openEpub();
  await book.editPage(() => '');
  expect(await listBlocks(book)).toEqual(['image']);
});

test('keeps an image on its own line when the lines around it are joined', async () => {
  const book = await openEpub();
  await book.editPage((text) => text.replace('dwan.\nHe', 'dawn and'));
  expect((await listBlocks(book)).map((block) => block.split(':')[0])).toEqual([
    'heading',
    'body',
    'image',
    'body',
  ]);
});

test.each([
  ['equals', 'The Strom', 'The Storm'],
  ['contains', 'I. The Strom', 'I. The Storm'],
  ['differs from', 'First night', 'First night'],
])('follows an edited heading as far as the contents title %s it', async (_name, title, expectedTitle) => {
  const book = await openEpub(title);
  await book.editPage((text) => text.replace('Strom', 'Storm'));
  const rows = await book.services.database.orm.select().from(chapters);
  expect(rows.map(getChapterTitle)).toEqual([expectedTitle]);
});
