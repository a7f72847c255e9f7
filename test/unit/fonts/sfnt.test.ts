import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';

import { createMemorySource } from '../../../src/core/files/byte-sources';
import { readFontName } from '../../../src/core/formats/font/font-name';
import { readSfntFont } from '../../../src/core/formats/font/sfnt';
import { LIMITS } from '../../../src/core/limits';
import type { UiLanguage } from '../../../src/core/preferences';
import { createFont } from '../../fixtures/fonts';

const BILINGUAL_NAMES = [{ text: '항구 고딕', languageId: 0x412 }, { text: 'Harbour Gothic' }];

async function parseFont(bytes: Uint8Array, language: UiLanguage = 'en') {
  const source = createMemorySource(bytes);
  const font = await readSfntFont(source);
  return { extension: font.extension, name: await readFontName(source, font, language) };
}

describe('font validation', () => {
  test('accepts a TrueType font', async () => {
    expect(await parseFont(createFont())).toEqual({ extension: 'ttf', name: 'Harbour Sans' });
  });

  test('accepts an OpenType font with CFF outlines', async () => {
    const font = createFont({
      versionTag: 'OTTO',
      tables: { glyf: null, loca: null, 'CFF ': Buffer.alloc(8) },
    });
    expect(await parseFont(font)).toMatchObject({ extension: 'otf' });
  });

  test.each([
    ['an empty file', Buffer.alloc(0)],
    ['a text file', Buffer.from('This is a note, and it is not a font.')],
    ['a web font', createFont({ versionTag: 'wOFF' })],
    ['a truncated download', createFont().subarray(0, -8)],
    ['a font without a character map', createFont({ tables: { cmap: null } })],
    ['a font without outlines', createFont({ tables: { glyf: null } })],
    ['a font with a zeroed head table', createFont({ tables: { head: Buffer.alloc(54) } })],
  ])('rejects %s', async (_name, bytes) => {
    await expect(parseFont(bytes)).rejects.toMatchObject({ kind: 'invalid-font' });
  });

  test('rejects a file over the size limit', async () => {
    const source = { ...createMemorySource(createFont()), size: LIMITS.fontFileBytes + 1 };
    await expect(readSfntFont(source)).rejects.toMatchObject({ kind: 'file-too-large' });
  });

  test('gives a font or an invalid-font error for any mutation of a font', async () => {
    const font = createFont({ names: BILINGUAL_NAMES });
    const mutations = fc.array(fc.tuple(fc.nat(font.length - 1), fc.nat(255)), {
      minLength: 1,
      maxLength: 12,
    });
    await fc.assert(
      fc.asyncProperty(mutations, async (changes) => {
        const bytes = Uint8Array.from(font);
        for (const [offset, value] of changes) bytes[offset] = value;
        const outcome = await parseFont(bytes).then(
          () => 'accepted',
          (error) => error.kind,
        );
        expect(['accepted', 'invalid-font']).toContain(outcome);
      }),
      { numRuns: 1000 },
    );
  });
});

describe('font name', () => {
  test.each([
    ['ko', '항구 고딕'],
    ['en', 'Harbour Gothic'],
  ] as const)('follows the UI language %s', async (language, name) => {
    expect(await parseFont(createFont({ names: BILINGUAL_NAMES }), language)).toMatchObject({ name });
  });

  test('includes the weight, so that the files of one family differ', async () => {
    const names = [{ text: 'Harbour', nameId: 1 }, { text: 'Harbour Bold' }];
    expect(await parseFont(createFont({ names }))).toMatchObject({ name: 'Harbour Bold' });
  });

  test('omits "Regular"', async () => {
    const names = [{ text: 'Harbour Regular' }];
    expect(await parseFont(createFont({ names }))).toMatchObject({ name: 'Harbour' });
  });
});
