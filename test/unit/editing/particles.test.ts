import { expect, test } from '@jest/globals';

import { canAffectParticles } from '../../../src/core/text/editing/particles';
import { createReplacer } from '../../../src/core/text/editing/replacement';
import { applyChanges } from '../../../src/core/text/working-text';

function replaceWord(text, query, replacement) {
  const matches = [...text.matchAll(new RegExp(query, 'g'))].map(({ index }) => ({
    start: index,
    end: index + query.length,
  }));
  return applyChanges(text, createReplacer({ query, replacement, correctsParticles: true })(text, matches));
}

const PARTICLE_PAIRS = (
  '가/이 는/은 를/을 와/과 와는/과는 와의/과의 로/으로 로부터/으로부터 로서는/으로서는 야/아 랑/이랑 랑은/이랑은 ' +
  '나/이나 라고/이라고 라는/이라는 야말로/이야말로 였다/이었다 예요/이에요 다/이다'
)
  .split(' ')
  .map((pair) => pair.split('/'));

test.each(PARTICLE_PAIRS)('turns 철수%s into 민혁%s', (afterVowel, afterConsonant) => {
  expect(replaceWord(`철수${afterVowel} 끝`, '철수', '민혁')).toBe(`민혁${afterConsonant} 끝`);
});

test.each(PARTICLE_PAIRS)('restores 철수%s from 민혁%s', (afterVowel, afterConsonant) => {
  expect(replaceWord(`민혁${afterConsonant}.`, '민혁', '철수')).toBe(`철수${afterVowel}.`);
});

test('leaves the first syllable of a compound noun alone', () => {
  expect(replaceWord('철수가방 철수와인 철수로봇 철수나무', '철수', '민혁')).toBe(
    '민혁가방 민혁와인 민혁로봇 민혁나무',
  );
});

test('keeps 로 after a final ㄹ', () => {
  expect(replaceWord('철수로 철수가', '철수', '하늘')).toBe('하늘로 하늘이');
});

test('turns 으로 into 로 after a final ㄹ', () => {
  expect(replaceWord('민혁으로부터 민혁이', '민혁', '하늘')).toBe('하늘로부터 하늘이');
});

test('drops the familiar 이 of a name that now ends in a vowel', () => {
  expect(replaceWord('민혁이가 민혁이는 민혁이야', '민혁', '철수')).toBe('철수가 철수는 철수야');
});

test('corrects a particle after a closing quote', () => {
  expect(replaceWord('‘철수’가', '철수', '민혁')).toBe('‘민혁’이');
});

test('corrects either form after a word that was not in Hangul', () => {
  expect(replaceWord('Tom은 Tom는', 'Tom', '토미')).toBe('토미는 토미는');
});

test.each([
  ['철수', '영희'],
  ['민혁', '지훈'],
  ['철수', 'Tom'],
  ['철수', ''],
])('has no correction to offer for "%s" → "%s"', (oldWord, newWord) => {
  expect(canAffectParticles(oldWord, newWord)).toBe(false);
});
