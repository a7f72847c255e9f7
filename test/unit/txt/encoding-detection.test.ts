import { describe, expect, test } from '@jest/globals';

import { TEXT_ENCODINGS } from '../../../src/core/book';
import { createMemorySource } from '../../../src/core/files/byte-sources';
import { decodeText, isMisdecodedText } from '../../../src/core/formats/txt/decoding';
import { detectSampleEncoding } from '../../../src/core/formats/txt/encoding-detection';
import { readFileSamples } from '../../../src/core/formats/txt/file-samples';
import type { ByteSource } from '../../../src/core/ports/files';
import { detectLanguage } from '../../../src/core/text/language';
import { analyzeTxtBook } from '../../../src/library/formats/txt-book';
import { createRandom, generateNovel } from '../../fixtures/novels';
import { encodeText, SAMPLE_TEXTS } from '../../fixtures/txt';
import { createTestServices } from '../../support/test-services';
import { createRepeatingFile } from '../../support/txt-source';

const ASCII_LINE = 'The keeper watched the water all night.\n';

async function detectBytesEncoding(bytes: Uint8Array) {
  return detectSampleEncoding(await readFileSamples(createMemorySource(bytes)));
}

async function analyzeFile(file: ByteSource) {
  return analyzeTxtBook(await createTestServices(), file, { bookId: 'book', checkpoint: async () => {} });
}

describe('encoding detection', () => {
  test.each(TEXT_ENCODINGS)('recognises one sentence in %s', async (encoding) => {
    expect(await detectBytesEncoding(encodeText(SAMPLE_TEXTS[encoding], encoding))).toBe(encoding);
  });

  test.each(TEXT_ENCODINGS)('recognises a long file in %s', async (encoding) => {
    expect(
      await detectBytesEncoding(encodeText(`${SAMPLE_TEXTS[encoding]}\r\n`.repeat(2000), encoding)),
    ).toBe(encoding);
  });

  test.each(['utf-8', 'utf-16le', 'utf-16be'] as const)('follows a %s byte order mark', async (encoding) => {
    expect(await detectBytesEncoding(encodeText('\uFEFF漢', encoding))).toBe(encoding);
  });

  test.each(['안녕', '똠방각하', '아햏햏', 'ㅋㅋㅋ 진짜', '天下第一劍은 江湖를 떠났다.', 'Part 1: 폭풍'])(
    'reads the short text "%s" as CP949',
    async (text) => {
      expect(await detectBytesEncoding(encodeText(text, 'cp949'))).toBe('cp949');
    },
  );

  test.each(['cp949', 'windows-1252'] as const)(
    'finds one %s line in the middle of 6 MB of ASCII',
    async (encoding) => {
      const text = ASCII_LINE.repeat(75_000) + SAMPLE_TEXTS[encoding] + ASCII_LINE.repeat(75_000);
      expect(await detectBytesEncoding(encodeText(text, encoding))).toBe(encoding);
    },
  );

  test.each([
    ['cp949', '“I don’t know,” said the keeper, and he went down to the harbour.'],
    ['shift_jis', '船は戻らなかった。'],
    ['euc-jp', '船は戻らなかった。'],
    ['gb18030', '他的船没有回来。'],
    ['big5', '他的船沒有回來。'],
    ['windows-1251', 'Лодка пропала'],
    ['windows-1252', 'A embarcação'],
    ['utf-16le', SAMPLE_TEXTS.shift_jis],
    ['utf-16be', SAMPLE_TEXTS.big5],
  ] as const)('recognises %s in "%s"', async (encoding, text) => {
    expect(await detectBytesEncoding(encodeText(text, encoding))).toBe(encoding);
  });

  test('keeps the damage in a UTF-8 file local', async () => {
    const text = generateNovel();
    const bytes = encodeText(text, 'utf-8').fill(0xff, 1000, 1040);
    const decodedText = decodeText(bytes, await detectBytesEncoding(bytes));
    expect(decodedText.startsWith(text.slice(0, 300)) && decodedText.endsWith(text.slice(600))).toBe(true);
  });

  test('suspects the encoding only above 1% of replacement characters', () => {
    expect(isMisdecodedText('\uFFFD'.padEnd(100, 'a'))).toBe(false);
    expect(isMisdecodedText('\uFFFD'.padEnd(99, 'a'))).toBe(true);
  });
});

describe('language detection', () => {
  test.each([
    ['ko', '가'.repeat(31) + 'a'.repeat(69)],
    ['en', '가'.repeat(30) + 'a'.repeat(70)],
    ['ko', '1234567890 …… 가'],
    ['ko', SAMPLE_TEXTS.cp949.normalize('NFD')],
    ['other', SAMPLE_TEXTS.shift_jis],
    ['other', SAMPLE_TEXTS['windows-1251']],
  ])('gives %s for sample %#', (language, text) => {
    expect(detectLanguage(text)).toBe(language);
  });

  test('uses the tie-break language only in a near-tie', () => {
    expect(detectLanguage('가'.repeat(30) + 'a'.repeat(70), 'ko')).toBe('ko');
    expect(detectLanguage('가'.repeat(29) + 'a'.repeat(71), 'ko')).toBe('en');
  });
});

describe('TXT analysis', () => {
  const getRandom = createRandom(1);
  test.each([
    ['empty-file', ''],
    ['empty-file', '\uFEFF \r\n\t\r\n'],
    ['unsupported-format', `%PDF-1.4\n${ASCII_LINE}`],
    ['unsupported-format', `{\\rtf1\\ansi ${ASCII_LINE}}`],
    ['unsupported-format', `\x7FELF\x02\x01\x01\0\0${ASCII_LINE.repeat(50)}`],
    ['unsupported-format', Uint8Array.from({ length: 5000 }, () => 1 + getRandom(255))],
  ])('refuses with %s sample %#', async (kind, content) => {
    const bytes = typeof content === 'string' ? encodeText(content, 'utf-8') : content;
    await expect(analyzeFile(createMemorySource(bytes))).rejects.toMatchObject({ kind });
  });

  test('accepts text with a DOS end mark and zero padding', async () => {
    const bytes = encodeText(`${SAMPLE_TEXTS.cp949}\r\n\x1A${'\0'.repeat(4000)}`, 'cp949');
    expect((await analyzeFile(createMemorySource(bytes))).fields).toMatchObject({
      encoding: 'cp949',
      language: 'ko',
    });
  });

  test.each([SAMPLE_TEXTS.cp949, ASCII_LINE])(
    'reads as much of 500 MB as of 10 MB, for sample %#',
    async (line) => {
      const smallFile = createRepeatingFile(encodeText(line, 'cp949'), 10_000_000);
      const largeFile = createRepeatingFile(encodeText(line, 'cp949'), 500_000_000);
      await Promise.all([analyzeFile(smallFile), analyzeFile(largeFile)]);
      expect(largeFile.readLengths).toEqual(smallFile.readLengths);
    },
  );
});
