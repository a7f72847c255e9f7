import { expect, test } from '@jest/globals';

import { findPreviousSentence, findSentenceAt, iterateSentences } from '../../../src/core/speech/sentences';
import { BOOK_START } from '../../../src/core/text/positions';
import { createEpub } from '../../fixtures/epub';
import { importAndOpenBook } from '../../support/import-book';
import { createTestServices } from '../../support/test-services';

async function openDocument(fileName, content) {
  const session = await importAndOpenBook(await createTestServices(), fileName, content);
  return session.store.getState().document;
}

async function listSentences(fileName, content) {
  const document = await openDocument(fileName, content);
  const sentences = [];
  for await (const sentence of iterateSentences(document, BOOK_START)) sentences.push(sentence);
  return sentences;
}

async function listSentenceTexts(fileName, content) {
  return (await listSentences(fileName, content)).map((sentence) => sentence.text);
}

test('dividers are not spoken', async () => {
  const dividers = ['* * *', '-----', '◆◇◆', 'ㅡㅡㅡㅡ', '=-=-=', 'x x x', '-o0o-', '“……”'];
  const text = ['Before.', ...dividers, 'After.'].join('\n\n');
  expect(await listSentenceTexts('book.txt', text)).toEqual(['Before.', 'After.']);
});

test('a line break ends a sentence that has no end mark', async () => {
  expect(await listSentenceTexts('book.txt', 'Chapter 1\n\nThe tide turned.')).toEqual([
    'Chapter 1',
    'The tide turned.',
  ]);
});

test('a hard-wrapped sentence is one utterance, also across section edges', async () => {
  const sentence =
    'The keeper watched the grey sea while the people of the village waited for the morning fog to lift.';
  const wrappedText = `${sentence} `.repeat(2500).replace(/(.{1,64}) /g, '$1\n');
  const texts = await listSentenceTexts('book.txt', wrappedText);
  expect(new Set(texts)).toEqual(new Set([sentence]));
  expect(texts).toHaveLength(2500);
});

test('a position inside a sentence finds the whole sentence', async () => {
  const document = await openDocument('book.txt', 'The tide turned. The boats came in.');
  expect(await findSentenceAt(document, { sectionIndex: 0, offset: 24 })).toMatchObject({
    text: 'The boats came in.',
  });
});

test('the previous sentence is found across a divider', async () => {
  const text = 'One. Two.\n\n* * *\n\nThree.';
  const position = { sectionIndex: 0, offset: text.indexOf('Three') };
  expect(await findPreviousSentence(await openDocument('book.txt', text), position)).toMatchObject({
    text: 'Two.',
  });
});

test('a sentence with italics is one utterance', async () => {
  const epub = createEpub({
    chapters: [{ title: 'One', body: '<p>It was <i>very</i>\n<b>cold</b> at sea.</p>' }],
  });
  expect(await listSentenceTexts('book.epub', epub)).toEqual(['It was very cold at sea.']);
});

test('a note reference is not spoken, and does not join two sentences', async () => {
  const body =
    '<p>The tide turned.<a epub:type="noteref" href="#note">12</a> The boats came in.</p>' +
    '<aside epub:type="footnote" id="note"><p>At six.</p></aside>';
  const texts = await listSentenceTexts('book.epub', createEpub({ chapters: [{ title: 'One', body }] }));
  expect(texts.slice(0, 2)).toEqual(['The tide turned.', 'The boats came in.']);
});

test('a chapter that opens with a rule starts at its first spoken sentence', async () => {
  const chapters = [
    { title: 'One', body: '<p>It began. It went on.</p>' },
    { title: 'Two', body: '<hr/><p>It ended. All slept.</p>' },
  ];
  const sentences = await listSentences('book.epub', createEpub({ chapters }));
  expect(sentences.map((sentence) => sentence.isChapterStart)).toEqual([true, false, true, false]);
});
