import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';

import type { BlockRange, TextBlockFormat } from '../../../src/core/text/formatting';
import { measureJoinProfile } from '../../../src/core/text/joining/join-profile';
import { getPositionInParagraph } from '../../../src/core/text/paragraph';
import { MAX_PARAGRAPH_LENGTH } from '../../../src/core/text/paragraphs/length-cap';
import { buildTestParagraphs } from '../../support/build-paragraphs';

function buildPlainParagraphs(text: string, chapterOffsets: number[] = [], joinLines = false) {
  return buildTestParagraphs(
    { text },
    { joinLines, joinProfile: measureJoinProfile([text]) },
    chapterOffsets,
  );
}

function createBlock(start: number, end: number, kind: TextBlockFormat['kind']): BlockRange {
  return { start, end, format: { kind } };
}

describe('plain text', () => {
  test.each([
    ['at its start', 6],
    ['in the white space before it', 4],
    ['inside it', 9],
  ])('a line is a heading if the chapter offset is %s', (_, offset) => {
    expect(buildPlainParagraphs('End.\n\nChapter 2\nText.', [offset])).toMatchObject([
      { format: { kind: 'body' }, startsPage: false },
      { format: { kind: 'heading' }, isChapterStart: true, startsPage: true },
      { format: { kind: 'body' }, startsPage: false },
    ]);
  });

  test('dividers are centred, and a silent line of dialogue is not', () => {
    expect(buildPlainParagraphs('* * *\n◆◇◆\n……').map(({ format }) => 'alignment' in format)).toEqual([
      true,
      true,
      false,
    ]);
  });

  test('more blank lines than usual are a scene break', () => {
    const breaks = buildPlainParagraphs('A.\n\nB.\n\n\n\nC.\n\nD.').map(({ breakBefore }) => breakBefore);
    expect(breaks.slice(1)).toEqual(['paragraph', 'scene', 'paragraph']);
  });

  test('a line of zero-width characters is blank', () => {
    expect(buildPlainParagraphs('A.\n\u200B\nB.').map(({ text }) => text)).toEqual(['A.', 'B.']);
  });

  test('tabs and control characters become spaces', () => {
    expect(buildPlainParagraphs('\ta\tb\0c\u2028d\x1A')[0]).toMatchObject({
      text: 'a b c d',
      start: 1,
      end: 8,
    });
  });

  test('no-break spaces from a web page become spaces, so that the text wraps', () => {
    expect(buildPlainParagraphs('a\u00A0b')[0]!.text).toBe('a b');
  });

  test('every character is shown once, at its own position', () => {
    const tokens = [
      'word',
      '가나다',
      '漢字',
      ' ',
      '  ',
      '.',
      '\n',
      '\n\n',
      '* * *',
      'long text '.repeat(450),
    ];
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom(...tokens), { maxLength: 30, size: 'max' }),
        fc.boolean(),
        (parts, joinLines) => {
          const text = parts.join('');
          const shownOffsets = buildPlainParagraphs(text, [], joinLines).flatMap((paragraph) =>
            [...paragraph.text.matchAll(/\S/g)].map(
              ({ index }) => getPositionInParagraph(paragraph, index).offset,
            ),
          );
          return shownOffsets.join() === [...text.matchAll(/\S/g)].map(({ index }) => index).join();
        },
      ),
    );
  });
});

describe('a very long paragraph', () => {
  test.each([
    ['at sentence ends', 'The boat is gone. ', /gone\.$/],
    ['else at spaces', 'harbour ', /harbour$/],
    ['never inside a surrogate pair', '🌊', /🌊$/u],
  ])('is cut %s', (_, unit, expectedEnd) => {
    const paragraphs = buildPlainParagraphs(`x${unit.repeat(3000)}`);
    expect(
      paragraphs.every(({ text }) => text.length <= MAX_PARAGRAPH_LENGTH && expectedEnd.test(text)),
    ).toBe(true);
    expect(new Set(paragraphs.slice(1).map(({ breakBefore }) => breakBefore))).toEqual(new Set(['none']));
  });

  test('continues after a section edge inside its line', () => {
    expect(buildTestParagraphs({ text: 'rest.', boundary: 'inline' })[0]!.breakBefore).toBe('none');
  });
});

describe('text with markup', () => {
  test('a line feed inside a block is a line break', () => {
    const blocks = [createBlock(0, 3, 'verse'), createBlock(4, 5, 'body')];
    expect(buildTestParagraphs({ text: 'a\nb\nc\n', blocks })).toMatchObject([
      { format: { kind: 'verse' }, breakBefore: 'paragraph' },
      { format: { kind: 'verse' }, breakBefore: 'line' },
      { format: { kind: 'body' }, breakBefore: 'paragraph' },
    ]);
  });

  test('preformatted lines keep their leading spaces', () => {
    const paragraphs = buildTestParagraphs({ text: 'a\n  b\n', blocks: [createBlock(0, 5, 'preformatted')] });
    expect(paragraphs.map(({ text }) => text)).toEqual(['a', '  b']);
  });

  test('a span is split between paragraphs, with display offsets', () => {
    const format = { isBold: true };
    const paragraphs = buildTestParagraphs({
      text: ' abc\n def\nghi',
      spans: [{ start: 2, end: 8, format }],
    });
    expect(paragraphs.map(({ spans }) => spans)).toEqual([
      [{ start: 1, end: 3, format }],
      [{ start: 0, end: 2, format }],
      [],
    ]);
  });

  test('a chapter start keeps its format', () => {
    expect(buildTestParagraphs({ text: 'a\nb\n' }, undefined, [2])[1]).toMatchObject({
      format: { kind: 'body' },
      isChapterStart: true,
    });
  });

  test('a section after a page break starts a page', () => {
    expect(
      buildTestParagraphs({ text: 'a\nb\n', boundary: 'page' }).map(({ startsPage }) => startsPage),
    ).toEqual([true, false]);
  });
});
