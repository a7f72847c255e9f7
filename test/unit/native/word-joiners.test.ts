import { expect, test } from '@jest/globals';
import fc from 'fast-check';

import { toSourceLines } from '../../../src/platform/text/native-text';
import { insertWordJoiners } from '../../../src/platform/text/word-joiners';

const JOINER = '+';
const texts = fc.string({ unit: fc.constantFrom('가', '똠', 'a', '1', ' ', ')', '劍', '🌊', JOINER) });

function joinWords(...runTexts: string[]): string {
  return insertWordJoiners(runTexts, JOINER).join('');
}

test.each([
  ['등대 지기는', '등+대 지+기+는'],
  ['제3화 NPC가', '제+3+화 NPC+가'],
  ['검(劍)을 ㅋㅋ', '검+(劍)+을 ㅋ+ㅋ'],
  ['plain words', 'plain words'],
  ['灯台守は海を見た', '灯台守は海を見た'],
])('%s is drawn as %s', (text, expected) => {
  expect(joinWords(text)).toBe(expected);
});

test('a highlight that splits a paragraph into runs moves no joiner', () => {
  fc.assert(
    fc.property(fc.array(texts), (runTexts) => joinWords(...runTexts) === joinWords(runTexts.join(''))),
  );
});

test("a paragraph's tail gets the same joiners alone", () => {
  fc.assert(
    fc.property(texts, texts, (head, tail) => insertWordJoiners([head, tail], JOINER)[1] === joinWords(tail)),
  );
});

test('line lengths count no inserted joiner', () => {
  fc.assert(
    fc.property(fc.array(texts), (lineTexts) => {
      const nativeLines = insertWordJoiners(lineTexts, JOINER).map((text) => ({ text, height: 30 }));
      const lines = toSourceLines(nativeLines, joinWords(...lineTexts), lineTexts.join(''));
      expect(lines.map((line) => line.length)).toEqual(lineTexts.map((text) => text.length));
    }),
  );
});
