import { expect, test } from '@jest/globals';
import fc from 'fast-check';

import { AppError } from '../../../src/core/errors';
import { createMemorySource } from '../../../src/core/files/byte-sources';
import type { OffsetRange } from '../../../src/core/text/positions';
import { createEpubEntries } from '../../fixtures/epub';
import { createZip } from '../../fixtures/zip';
import { mutateBytes } from '../../support/mutations';
import { loadAllSections, openBook, openFile, parseBody, scanAllChapters } from './epub-test-support';

const VISIBLE_TAGS = 'a b blockquote div h1 i li ol p pre ruby span sup svg table td tr ul'.split(' ');
const WORD = '파도';
const markupToken = fc.oneof(
  fc.constantFrom(...VISIBLE_TAGS.flatMap((tag) => [`<${tag} id="x" href="#x">`, `</${tag}>`, `<${tag}/>`])),
  fc.constantFrom(
    WORD,
    WORD,
    ' ',
    '\n',
    '&nbsp;',
    '& ',
    '< ',
    '\uFFFC',
    '<br>',
    '<hr>',
    '<img>',
    '<rt>a</rt>',
  ),
  // Long tokens move the section boundaries through the markup.
  fc.constantFrom(WORD, `<!--${'-x'.repeat(9000)}-->`, '물 '.repeat(3000)),
);

function areSortedAndDisjoint(ranges: readonly OffsetRange[], textLength: number): boolean {
  return ranges.every(
    ({ start, end }, index) => start >= (ranges[index - 1]?.end ?? 0) && end > start && end <= textLength,
  );
}

async function readText(body: string): Promise<string> {
  const sections = await loadAllSections(await openBook({ chapters: [{ body }] }));
  return sections.map(({ text }) => text).join('');
}

test('keeps every word of arbitrarily nested markup', () =>
  fc.assert(
    fc.asyncProperty(fc.array(markupToken, { maxLength: 60, size: 'max' }), async (tokens) => {
      const wordCount = (await readText(tokens.join(''))).split(WORD).length - 1;
      expect(wordCount).toBe(tokens.filter((token) => token === WORD).length);
    }),
  ));

test('gives sorted, disjoint ranges for arbitrarily nested markup', () =>
  fc.assert(
    fc.asyncProperty(fc.array(markupToken, { maxLength: 60, size: 'max' }), async (tokens) => {
      const source = await openBook({ chapters: [{ body: tokens.join('') }] });
      for (const { text, blocks, spans } of await loadAllSections(source)) {
        expect(areSortedAndDisjoint(blocks, text.length)).toBe(true);
        expect(areSortedAndDisjoint(spans, text.length)).toBe(true);
      }
    }),
  ));

test('gives a result or an AppError when any file of a book is mutated', () => {
  const entries = createEpubEntries({
    navigation: 'both',
    chapters: [
      { title: 'One', head: '<link href="a.css"/>', body: '<p class="x" id="y">The <i>tide</i></p>' },
    ],
    files: { 'a.css': '@import "a.css"; .x { font-style: italic; margin: 2em }' },
  });
  const mutatedEntries = fc
    .nat(entries.length - 1)
    .chain((index) =>
      mutateBytes(Buffer.from(entries[index].content)).map((content) =>
        entries.with(index, { ...entries[index], content }),
      ),
    );

  async function readWholeBook(archive: Uint8Array) {
    const source = await openFile(createMemorySource(archive));
    await loadAllSections(source);
    await scanAllChapters(source);
  }

  return fc.assert(
    fc.asyncProperty(mutatedEntries, (bookEntries) =>
      readWholeBook(createZip(bookEntries)).catch((error) => expect(error).toBeInstanceOf(AppError)),
    ),
    { numRuns: 300 },
  );
});

test('reads text inside 50,000 unclosed elements', async () => {
  expect(await readText(`${'<div><b>'.repeat(25_000)}deep${'</u>'.repeat(25_000)}`)).toBe('deep\n');
});

test('rejects nesting past the limit', async () => {
  await expect(readText('<b>'.repeat(200_001))).rejects.toMatchObject({ kind: 'corrupt-file' });
});

test.each(['{', '/*', '@import ', ' ', 'a,'])('parses a style sheet of 50,000 times %j', async (unit) => {
  expect((await parseBody('<p>text</p>', unit.repeat(50_000))).text).toBe('text\n');
});
