import { describe, expect, test } from '@jest/globals';

import { measureJoinProfile } from '../../../src/core/text/joining/join-profile';
import { createRandom, generateParagraph, type NovelLanguage } from '../../fixtures/novels';
import { SAMPLE_TEXTS, wrapLines } from '../../fixtures/txt';
import { buildTestParagraphs } from '../../support/build-paragraphs';
import { createTestTxtSource } from '../../support/txt-source';

const ENGLISH_PARAGRAPHS = generateParagraphs('en');
const KOREAN_PARAGRAPHS = generateParagraphs('ko');
const WRAPPED_ENGLISH = wrapLines(ENGLISH_PARAGRAPHS.join('\n\n'), 70);
const FULL_LINE = 'The keeper watched the water all night long, and in the morning he saw';
const VERSE_LINES = [
  'The lamp is lit above the sleeping town and bay',
  'And all the boats are drawn upon the silver sand',
  'While one old man keeps watch until the day',
];

function generateParagraphs(language: NovelLanguage): string[] {
  const getRandom = createRandom(3);
  return Array.from({ length: 200 }, () => generateParagraph(language, getRandom));
}

/** Joins `text` as a part of a file that is laid out as `sampleText`. */
function joinText(text: string, sampleText = text, chapterOffsets: number[] = []): string[] {
  const options = { joinLines: true, joinProfile: measureJoinProfile([sampleText]) };
  return buildTestParagraphs({ text }, options, chapterOffsets).map((paragraph) => paragraph.text);
}

describe('a file is not hard-wrapped if it has', () => {
  test.each([
    ['one paragraph a line', KOREAN_PARAGRAPHS.join('\n')],
    ['one sentence a line, without full stops', KOREAN_PARAGRAPHS.join(' ').replace(/[.?] /g, '\n')],
    ['status windows', KOREAN_PARAGRAPHS.join('\n\n이름: 김바다\n직업: 등대지기\n\n')],
    ['verse', `${VERSE_LINES.join('\n')}\n\n`.repeat(20)],
  ])('%s', (_, text) => {
    expect(measureJoinProfile([text]).wrap).toBeNull();
  });
});

describe('joining restores every paragraph of', () => {
  test('English with blank lines, also where a sentence ends at the margin', () => {
    expect(WRAPPED_ENGLISH).toMatch(/\.\n[A-Z]/);
    expect(joinText(WRAPPED_ENGLISH)).toEqual(ENGLISH_PARAGRAPHS);
  });

  test('Korean with indents', () => {
    expect(joinText(wrapLines(KOREAN_PARAGRAPHS.join('\n  '), 40))).toEqual(KOREAN_PARAGRAPHS);
  });

  test('Korean that is wrapped inside words', () => {
    const text = KOREAN_PARAGRAPHS.join('\n\n').replace(/.{40}(?=.)/g, '$&\n');
    expect(joinText(text)).toEqual(KOREAN_PARAGRAPHS);
  });

  test.each(['big5', 'shift_jis'] as const)('%s text, without adding spaces', (encoding) => {
    const paragraphs = Array<string>(5).fill(SAMPLE_TEXTS[encoding].repeat(4));
    expect(joinText(paragraphs.join('\n\n').replace(/.{30}(?=.)/g, '$&\n'))).toEqual(paragraphs);
  });
});

test('joining restores most words of Korean whose line ends split words and drop spaces', () => {
  const text = KOREAN_PARAGRAPHS.join('\n\n').replace(/(.{39}[가-힣]) ?(?=[가-힣])/g, '$1\n');
  const restoredParagraphs = joinText(text).filter((paragraph) => KOREAN_PARAGRAPHS.includes(paragraph));
  expect(restoredParagraphs.length / KOREAN_PARAGRAPHS.length).toBeGreaterThan(0.95);
});

describe('in a hard-wrapped file', () => {
  test.each([
    ['verse', VERSE_LINES],
    ['indented verse', [FULL_LINE, ...VERSE_LINES.map((line) => `    ${line}`)]],
    ['dividers', [FULL_LINE, '-'.repeat(70), 'a boat.']],
    ['short lines', ['Dear Sir,', 'The boat is gone.']],
  ])('%s keep their lines', (_, lines) => {
    expect(joinText(lines.join('\n'), WRAPPED_ENGLISH)).toEqual(lines.map((line) => line.trim()));
  });

  test('a heading keeps its line', () => {
    const lines = [FULL_LINE, `Chapter 2. ${FULL_LINE}`, 'It was cold.'];
    expect(joinText(lines.join('\n'), WRAPPED_ENGLISH, [FULL_LINE.length + 1])).toEqual(lines);
  });

  test('a blank line always keeps the break', () => {
    expect(joinText(`${FULL_LINE}\n\na boat.`, WRAPPED_ENGLISH)).toHaveLength(2);
  });

  test('a sentence continues across a section edge', async () => {
    const section = await createTestTxtSource(`${FULL_LINE}\n`.repeat(1200)).loadSection(1);
    const options = { joinLines: true, joinProfile: measureJoinProfile([WRAPPED_ENGLISH]) };
    expect(buildTestParagraphs(section, options)[0]!.breakBefore).toBe('none');
  });
});

describe('with joining turned on for a file that is not hard-wrapped', () => {
  const sampleText = `${'a'.repeat(49)}.\n`.repeat(9);

  test('a line joins from 60% of the median length', () => {
    expect(joinText(`${'a'.repeat(30)}\nb`, sampleText)).toHaveLength(1);
    expect(joinText(`${'a'.repeat(29)}\nb`, sampleText)).toHaveLength(2);
  });

  test.each([...'.!?"”」。…'])('a line that ends in %s does not join', (punctuation) => {
    expect(joinText(`${'a'.repeat(50)}${punctuation}\nb`, sampleText)).toHaveLength(2);
  });
});
