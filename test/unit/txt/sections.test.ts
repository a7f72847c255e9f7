import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';

import { TEXT_ENCODINGS, type TextEncoding } from '../../../src/core/book';
import { countCp949Characters } from '../../../src/core/formats/txt/cp949-counting';
import { decodeText } from '../../../src/core/formats/txt/decoding';
import { createTxtSource } from '../../../src/core/formats/txt/txt-source';
import { encodeText, SAMPLE_TEXTS } from '../../fixtures/txt';
import {
  createRepeatingFile,
  createTestTxtSource,
  loadAllSections,
  scanAllChapters,
} from '../../support/txt-source';

const KIB = 1024;
const WINDOW_START = 64 * KIB;
const SEPARATORS = ['', ' ', '\n', '\r', '\r\n', '\n\n', '\r\n\r\n', '\r\n \r\n', '7'];

/** Returns the second section of a file of x's that has each string at its offset from byte 64 KB. */
async function loadSecondSection(stringsByOffset: Record<number, string>) {
  const bytes = new Uint8Array(100 * KIB).fill('x'.charCodeAt(0));
  for (const [offset, text] of Object.entries(stringsByOffset)) {
    bytes.set(encodeText(text, 'utf-8'), WINDOW_START + Number(offset));
  }
  const { baseOffset, boundary } = await createTestTxtSource(bytes).loadSection(1);
  return [baseOffset - WINDOW_START, boundary];
}

async function joinSections(content: string | Uint8Array, encoding: TextEncoding): Promise<string> {
  return (await loadAllSections(createTestTxtSource(content, encoding))).map(({ text }) => text).join('');
}

function createTextArbitrary(encoding: TextEncoding): fc.Arbitrary<string> {
  return fc
    .record({
      prefixLength: fc.nat(200),
      separator: fc.constantFrom(...SEPARATORS),
      sentenceCount: fc.constantFrom(1, 3, 80),
    })
    .map(({ prefixLength, separator, sentenceCount }) => {
      const line = SAMPLE_TEXTS[encoding].replaceAll(' ', '').repeat(sentenceCount) + separator;
      return 'x'.repeat(prefixLength) + line.repeat(Math.ceil(80_000 / line.length));
    });
}

describe('the cut rule, which stored positions depend on', () => {
  test.each<[string, Record<number, string>, number, string]>([
    ['before a blank line in the first 4 KB', { 10: '\n', 100: '\n\n' }, 101, 'line'],
    ['before a blank line that holds spaces', { 100: '\r\n \t\r\n' }, 102, 'line'],
    ['before a blank line between lone CRs', { 100: '\r\r' }, 101, 'line'],
    ['else after the first line end past 4 KB', { 10: '\n', 5000: '\n', 6000: '\n\n' }, 5001, 'line'],
    ['never inside a CRLF', { 4096: '\r\n' }, 4098, 'line'],
    ['never inside a CRLF at the end of the window', { 9215: '\r\n' }, 9217, 'line'],
    ['else after the first space past 8 KB', { 10: ' ', 8200: ' ' }, 8201, 'inline'],
    ['else at the first character boundary from 9 KB', { 9215: '가' }, 9218, 'inline'],
  ])('cuts %s', async (_, stringsByOffset, expectedOffset, expectedBoundary) => {
    expect(await loadSecondSection(stringsByOffset)).toEqual([expectedOffset, expectedBoundary]);
  });

  test('appending to a file moves no character to another source offset', async () => {
    await fc.assert(
      fc.asyncProperty(createTextArbitrary('windows-1252'), fc.nat(10 * KIB), async (text, tailLength) => {
        const loadSections = (content: string) =>
          loadAllSections(createTestTxtSource(content, 'windows-1252'));
        const longerSections = await loadSections(text);
        for (const section of await loadSections(text.slice(0, WINDOW_START + tailLength))) {
          if (section.text.trim() === '') continue;
          expect(longerSections[section.index]!.baseOffset).toBe(section.baseOffset);
          expect(longerSections[section.index]!.text.startsWith(section.text.trimEnd())).toBe(true);
        }
      }),
    );
  });
});

describe.each(TEXT_ENCODINGS)('sections in %s', (encoding) => {
  test('join back to the whole decoded file', async () => {
    const unbrokenText = SAMPLE_TEXTS[encoding].replace(/[ -~똠𠀀]/gu, '').repeat(2000);
    await fc.assert(
      fc.asyncProperty(
        createTextArbitrary(encoding),
        async (text) => (await joinSections(text, encoding)) === text.replace(/\r\n?/g, '\n'),
      ),
      { numRuns: 8, examples: [[unbrokenText], [`x${unbrokenText}`]] },
    );
  });

  test('have ordered, disjoint offsets and a finite chapter scan for arbitrary bytes', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.uint8Array({ minLength: 1, maxLength: 400, size: 'max' }),
        fc.nat(20 * KIB),
        async (pattern, tailLength) => {
          const size = WINDOW_START + tailLength;
          const source = createTestTxtSource(
            await createRepeatingFile(pattern, size).readBytes(0, size),
            encoding,
          );
          const sections = await loadAllSections(source);
          for (const { index, baseOffset, text } of sections) {
            expect(baseOffset + text.length).toBeLessThanOrEqual(sections[index + 1]?.baseOffset ?? size);
            if (text !== '') expect(await source.findSectionAtOffset(baseOffset)).toBe(index);
          }
          expect((await scanAllChapters(source)).every(({ startOffset }) => startOffset < size)).toBe(true);
        },
      ),
      { numRuns: 4 },
    );
  });
});

test('a byte order mark is dropped only at the start of the file', async () => {
  expect(await joinSections('\uFEFF'.repeat(40_000), 'utf-8')).toHaveLength(39_999);
});

test('all 11,172 Hangul syllables decode from CP949', async () => {
  const syllables = Array.from({ length: 11_172 }, (_, index) => String.fromCharCode(0xac00 + index)).join(
    '',
  );
  expect(await joinSections(syllables, 'cp949')).toBe(syllables);
});

test('sequential reading gives the same sections as loading each alone', async () => {
  const source = createTestTxtSource(`${SAMPLE_TEXTS.cp949}\r\n`.repeat(25_000), 'cp949');
  const sections = [];
  for await (const section of source.encodedSections!.readSections(1)) sections.push(section.decode());
  expect(sections).toEqual((await loadAllSections(source)).slice(1));
});

test('any part of a 500 MB file loads with at most two small reads', async () => {
  const file = createRepeatingFile(encodeText(`${SAMPLE_TEXTS.cp949}\n`, 'cp949'), 500 * KIB * KIB);
  const source = createTxtSource(file, 'cp949');
  const section = await source.loadSection(await source.findSectionAtProgress(0.9));
  expect(section.text.startsWith(SAMPLE_TEXTS.cp949)).toBe(true);
  expect(file.readLengths.length).toBeLessThanOrEqual(2);
  expect(Math.max(...file.readLengths)).toBeLessThan(80 * KIB);
});

test('counting CP949 characters agrees with decoding, also for damaged text', () => {
  const sequences = [
    [0xb0, 0xa1],
    [0xc9, 0xa1],
    [0x8c, 0x63],
    [0xb0],
    [0xff],
    [0x80],
    [0x20],
    [0x0a],
    [0x0d],
    [0x0d, 0x0a],
  ];
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...sequences), { maxLength: 6 }),
      fc.constantFrom(1, 1500),
      (parts, repeatCount) => {
        const bytes = Uint8Array.from(Array.from({ length: repeatCount }, () => parts).flat(2));
        expect(countCp949Characters(bytes)).toBe(decodeText(bytes, 'cp949').length);
      },
    ),
    { numRuns: 150 },
  );
});
