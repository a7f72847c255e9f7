import { expect, test } from '@jest/globals';
import fc from 'fast-check';

import { MAX_SENTENCE_LENGTH, splitSentences } from '../../../src/core/speech/sentence-splitter';
import { getSpokenText } from '../../../src/core/speech/spoken-text';

const splitText = (text) => splitSentences(text).map(({ start, end }) => text.slice(start, end));

test.each([
  ['each end mark', ['It rained.', 'Run!', 'Where?', 'Well…', 'Home']],
  ['a run of marks', ['You did what?!', 'I see...', '그랬구나……', '정말?!?']],
  ['a spaced ellipsis', ['She waited . . .', 'Nobody came.']],
  ['closing quotes and brackets', ['“Go home.”', "'Why?'", '(He knew.)', '「가자!」', '"She said \'no.\'"']],
  ['the pronoun I', ['So did I.', 'Then we left.']],
  [
    'a word that looks like a title',
    ['He said no.', 'It was the 1st.', 'They crossed the col.', 'Night fell.'],
  ],
  ['an abbreviation before a capital', ['Bring rope, oil, etc.', 'We sail at six.']],
  ['a year', ['It was 1912.', 'The ice was early.']],
])('a sentence ends after %s', (_, sentences) => {
  expect(splitText(sentences.join(' '))).toEqual(sentences);
});

test.each([
  ['titles', 'Mr. and Mrs. Hale met Dr. Voss at St. Anne’s with MR. POOLE.'],
  ['initials', 'J. R. Hale wrote to I. M. Voss and W.B. Poole of the U.S. Navy.'],
  ['decimals', 'It was 3.14 metres, or .5 more than 2.64.'],
  ['abbreviations', 'Bring rope, oil, etc. by 6 a.m. to No. 7, i.e. the barn.'],
  ['a date', '그날은 1917. 3. 14일이었다.'],
  ['a list number', '12. 항구의 밤'],
  ['an address', 'It says harbour.example.org on the hull.'],
  ['a leading ellipsis', '“…… 그래.”'],
  ['a stammer', '그……그게 아니라...나는 몰랐다.'],
  ['a quote that a particle continues', '그는 “가자.”라고 말했다.'],
])('a sentence with %s stays whole', (_, sentence) => {
  expect(splitText(sentence)).toEqual([sentence]);
});

test('Korean and Japanese sentences split without a space between them', () => {
  expect(splitText('비가 왔다.그는 떠났다!왜일까?')).toEqual(['비가 왔다.', '그는 떠났다!', '왜일까?']);
  expect(splitText('雨だ。「行こう！」彼は言った。')).toEqual(['雨だ。', '「行こう！」', '彼は言った。']);
});

test('two quotations split without a space between them', () => {
  expect(splitText('“가자.”“그래.”')).toEqual(['“가자.”', '“그래.”']);
});

test('text without end marks is cut between words', () => {
  const text = 'harbour '.repeat(400).trim();
  const parts = splitText(text);
  expect(parts.join(' ')).toBe(text);
  expect(Math.max(...parts.map((part) => part.length))).toBeLessThanOrEqual(MAX_SENTENCE_LENGTH);
});

test('a cut never falls inside a surrogate pair', () => {
  const parts = splitText(`a${'𠮷'.repeat(MAX_SENTENCE_LENGTH)}`);
  expect(parts.map((part) => part.isWellFormed())).toEqual([true, true, true]);
});

test('splitting loses and repeats nothing but white space', () => {
  const token = fc.constantFrom('Mr', 'A', 'sea', '바다', '3', '.', '…', '?', '”', '“', ' ', ' ', '。', '*');
  fc.assert(
    fc.property(fc.array(token, { maxLength: 60 }), (tokens) => {
      const text = tokens.join('');
      expect(splitText(text).join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
    }),
  );
});

test.each([
  ['무정(無情)한 세상', '무정한 세상'],
  ['경성 （京城）과 평양[平壤]', '경성과 평양'],
  ['형식(스물넷)은 三月에 왔다', '형식(스물넷)은 三月에 왔다'],
  ['(一)', '(一)'],
])('with Hanja glosses skipped, %s is spoken as %s', (text, expectedText) => {
  expect(getSpokenText(text, true)).toBe(expectedText);
});

test('Hanja glosses are spoken unless the option is on', () => {
  expect(getSpokenText('무정(無情)', false)).toBe('무정(無情)');
});

test('decoration around words is not spoken', () => {
  expect(getSpokenText('===== ◆ 3화 ◆ =====', false)).toBe('3화');
  expect(getSpokenText('It was _very_ cold.', false)).toBe('It was very cold.');
});
