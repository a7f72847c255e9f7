import { expect, test } from '@jest/globals';
import fc from 'fast-check';

import { createMemorySource } from '../../../src/core/files/byte-sources';
import { decodeText } from '../../../src/core/formats/txt/decoding';
import { SECTION_BYTES } from '../../../src/core/formats/txt/section-cut';
import { createTxtSource } from '../../../src/core/formats/txt/txt-source';
import { measureJoinProfile } from '../../../src/core/text/joining/join-profile';
import { buildParagraphs } from '../../../src/core/text/paragraph-builder';
import { createSearchPattern } from '../../../src/core/text/search/search-pattern';
import { SearchResults } from '../../../src/core/text/search/search-results';
import { searchSections } from '../../../src/core/text/search/section-search';
import { encodeCp949, generateNovel } from '../../fixtures/novels';

const SPLIT_WORDS_PROFILE = {
  medianLineLength: 30,
  paragraphGap: 1,
  wrap: { lineLength: 30, continuationIndent: 0, marksParagraphs: true, splitsWords: true },
};
const ENCODERS = { 'utf-8': (text) => new TextEncoder().encode(text), cp949: encodeCp949 };

function createSource(content, encoding = 'utf-8') {
  return createTxtSource(
    createMemorySource(typeof content === 'string' ? ENCODERS[encoding](content) : content),
    encoding,
  );
}

async function searchSource(source, query, joinProfile = null) {
  const book = { source, editedSectionIndexes: new Set(), loadEdits: async () => [] };
  const results = new SearchResults(book, createSearchPattern(query, { joinLines: true, joinProfile }));
  for await (const summary of searchSections(book, results.pattern, async () => {}))
    results.addSummary(summary);
  return results;
}

async function countMatches(text, query, joinProfile = null) {
  return (await searchSource(createSource(text), query, joinProfile)).matchCount;
}

test.each([
  ['ignores the case of ASCII letters', 'Sea, SEA and sea', 'sEa', 3],
  ['ignores the case of other alphabets', 'Été, ÉTÉ, ΟΔΟΣ', 'été', 2],
  ['ignores the position of a sigma', 'ΟΔΟΣ οδος', 'οδοσ', 2],
  ['treats pattern characters as text', 'a.*b (a+b) [ab] \\d', '.*', 1],
  ['does not overlap matches', 'aaaaa', 'aa', 2],
  ['matches either apostrophe', "don't don’t", "don't", 2],
  ['matches a no-break space with a space', 'Mr.\u00A0Grey', 'mr. grey', 1],
  ['keeps a space at the end of the query', 'the theme', 'the ', 1],
  ['finds composed text with a decomposed query', '바다', '바다'.normalize('NFD'), 1],
  ['finds whole syllables of decomposed text', '바다 바닥'.normalize('NFD'), '바다', 1],
  ['finds a compatibility ideograph as typed', '\uF914園', '\uF914', 1],
  ['does not match across lines that are not joined', 'grey\nsea', 'grey sea', 0],
])('%s', async (_name, text, query, expectedCount) => {
  expect(await countMatches(text, query)).toBe(expectedCount);
});

test.each([
  ['finds a phrase across a line break', 'the grey \r\n  sea', 'grey sea', 1],
  ['does not match across a blank line', 'the grey\n\nsea', 'grey sea', 0],
  ['finds a Chinese word across a line break', '東方的大\n海很深', '大海', 1],
  ['finds a Korean word that the margin has split', '넓은 바\n다를 보았다', '바다', 1],
  ['does not join two Korean words at a line break', '넓은 바 \n다를 보았다', '바다', 0],
])('with joined lines, %s', async (_name, text, query, expectedCount) => {
  expect(await countMatches(text, query, SPLIT_WORDS_PROFILE)).toBe(expectedCount);
});

test('keeps the offsets after a letter whose lower case is longer', async () => {
  const { excerpt } = await (await searchSource(createSource('İİİ Harbour'), 'harbour')).loadMatch(0);
  expect(excerpt.text).toBe('Harbour');
});

test('shows about 20 characters on each side of a match', async () => {
  const text = 'The old keeper climbed the stairs\nand lit the great lamp before the fog came in.';
  const { excerpt } = await (await searchSource(createSource(text), 'lit')).loadMatch(0);
  expect(excerpt).toEqual({
    before: '…climbed the stairs and ',
    text: 'lit',
    after: ' the great lamp before…',
  });
});

test.each(['utf-8', 'cp949'])('counts the matches in %s without decoding a section', async (encoding) => {
  const text = generateNovel({ chapterCount: 60 });
  const source = createSource(text, encoding);
  async function* readSections(firstIndex) {
    for await (const section of source.encodedSections.readSections(firstIndex))
      yield { ...section, decode: null };
  }
  const results = await searchSource({ ...source, encodedSections: { encoding, readSections } }, '다');
  expect(results.matchCount).toBe(text.split('다').length - 1);
});

/** Short text around a section edge, with invalid bytes and with trail bytes that look like other characters. */
function createFileArbitrary(encoding) {
  const characters = ['a', 'A', 'b', 'c', 'C', ' ', ' ', '\n', '\r\n', '\u3000', '가', '“', '똠', '갂'];
  const partArbitrary = fc.constantFrom(...characters.map(ENCODERS[encoding]), [0xc9], [0xb0], [0xff]);
  const cutDistanceArbitrary = fc.constantFrom(0, 4 * 1024, 8 * 1024, 9 * 1024);
  return fc
    .tuple(cutDistanceArbitrary, fc.array(partArbitrary, { minLength: 40, maxLength: 80 }))
    .map(([cutDistance, parts]) => {
      const tail = Buffer.concat(parts.map((part) => Buffer.from(part)));
      const padding = Buffer.alloc(SECTION_BYTES + cutDistance - 20, '-');
      return {
        bytes: new Uint8Array(Buffer.concat([padding, tail])),
        tailText: decodeText(new Uint8Array(tail), encoding),
      };
    });
}

function createSearchProperty(encoding, expectAgreement) {
  return fc.asyncProperty(
    createFileArbitrary(encoding),
    fc.nat(25),
    fc.nat(6),
    async (file, start, extraLength) => {
      const query = file.tailText
        .slice(start, start + 1 + extraLength)
        .replace(/\s+/g, ' ')
        .trim();
      fc.pre(query !== '');
      await expectAgreement(file, query);
    },
  );
}

test.each(['utf-8', 'cp949'])(
  'finds in the bytes of %s what a plain search finds in the whole text',
  async (encoding) => {
    const property = createSearchProperty(encoding, async ({ bytes, tailText }, query) => {
      const expectedMatches = tailText.match(new RegExp(query.replaceAll(' ', '[ \u3000]+'), 'gi')) ?? [];
      expect((await searchSource(createSource(bytes, encoding), query)).matchCount).toBe(
        expectedMatches.length,
      );
    });
    await fc.assert(property, { numRuns: 150 });
  },
);

test.each(['utf-8', 'cp949'])(
  'with joined lines, finds the same in the bytes of %s as in its text',
  async (encoding) => {
    const property = createSearchProperty(encoding, async ({ bytes }, query) => {
      const source = createSource(bytes, encoding);
      const expected = await searchSource({ ...source, encodedSections: null }, query, SPLIT_WORDS_PROFILE);
      expect((await searchSource(source, query, SPLIT_WORDS_PROFILE)).summaries).toEqual(expected.summaries);
    });
    await fc.assert(property, { numRuns: 100 });
  },
);

test.each([
  ['English wrapped between words', generateNovel({ language: 'en' }).replace(/(.{50,}?) /g, '$1\n')],
  ['Korean wrapped inside words', generateNovel({ language: 'ko' }).replace(/(.{30})(?=.)/g, '$1\n')],
])('finds every phrase that is shown in %s', async (_name, text) => {
  const source = createSource(text);
  const joinProfile = measureJoinProfile([text]);
  const section = await source.loadSection(0);
  const paragraphs = buildParagraphs(section, section, [], { joinLines: true, joinProfile });
  expect(paragraphs.some((paragraph) => paragraph.lineOrigins.length > 1)).toBe(true);
  for (const paragraph of paragraphs) {
    const { range } = await (await searchSource(source, paragraph.text, joinProfile)).loadMatch(0);
    expect([range.start.offset, range.end.offset]).toEqual([paragraph.start, paragraph.end]);
  }
});
