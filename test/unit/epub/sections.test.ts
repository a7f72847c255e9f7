import { describe, expect, test } from '@jest/globals';

import { AppError } from '../../../src/core/errors';
import { createMemorySource } from '../../../src/core/files/byte-sources';
import { encodeSpineOffset } from '../../../src/core/locator';
import { createFakePlatform } from '../../fakes/fake-platform';
import { createMemoryFileStore } from '../../fakes/memory-file-store';
import { createEpub } from '../../fixtures/epub';
import { createRandom, generateParagraph } from '../../fixtures/novels';
import { createCountingSource } from '../../support/counting-source';
import { describeSpans, loadAllSections, openBook, openFile, scanAllChapters } from './epub-test-support';

const getRandom = createRandom(1);
const PARAGRAPHS = Array.from({ length: 6000 }, () => generateParagraph('ko', getRandom));
const HUGE_CHAPTER_TEXT = `${PARAGRAPHS.join('\n')}\n`;
const HUGE_CHAPTER_BOOK = createEpub({
  chapters: [{ title: 'All', body: `<p>${PARAGRAPHS.join('</p>\n<p>')}</p>` }],
});

/** Returns the sections of a spine item whose whole file is `markup`. */
async function splitMarkup(markup: string) {
  return loadAllSections(await openBook({ chapters: [{ body: '' }], files: { 'chapter-1.xhtml': markup } }));
}

// Stored edits hold section indexes. Changing an expected value needs a data migration.
describe('section boundaries', () => {
  test('cuts after the last block that ends within each 32 KiB of markup', async () => {
    const sections = await splitMarkup(`<p>${'x'.repeat(993)}</p>`.repeat(70));
    expect(sections.map(({ baseOffset, boundary }) => [baseOffset, boundary])).toEqual([
      [0, 'page'],
      [32 * 994, 'line'],
      [65 * 994, 'line'],
    ]);
  });

  test.each([
    ['a line break', 'sea wind<br/>', 22_680, 'line'],
    ['a sentence', 'The sea rose. ', 32_760, 'inline'],
    ['a space', 'breakwater ', 32_758, 'inline'],
    ['a whole character', '🌊', 16_382, 'inline'],
  ])('cuts a very long block after %s', async (_, unit, baseOffset, boundary) => {
    const sections = await splitMarkup(`<p>${unit.repeat(9000)}</p>`);
    expect(sections[1]).toMatchObject({ baseOffset, boundary });
  });

  test('continues emphasis across a cut', async () => {
    const [, section] = await splitMarkup(`<p><i>${'wave '.repeat(9000)}</i></p>`);
    expect(describeSpans(section)).toEqual([{ text: section.text.trimEnd(), isItalic: true }]);
  });

  test('counts offsets from the start of each spine item, also an empty one', async () => {
    const source = await openBook({ chapters: [{ body: 'one' }, { body: '' }, { body: 'three' }] });
    expect((await loadAllSections(source)).map(({ baseOffset, text }) => [baseOffset, text])).toEqual([
      [encodeSpineOffset(0, 0), 'one\n'],
      [encodeSpineOffset(1, 0), ''],
      [encodeSpineOffset(2, 0), 'three\n'],
    ]);
  });
});

describe('one huge chapter', () => {
  const deepOffset = HUGE_CHAPTER_TEXT.length - 50_000;

  async function expectTextAtDeepOffset(source) {
    const { text, baseOffset } = await source.loadSection(await source.findSectionAtOffset(deepOffset));
    expect(deepOffset - baseOffset).toBeLessThan(text.length);
    expect(text.slice(deepOffset - baseOffset)).toBe(
      HUGE_CHAPTER_TEXT.slice(deepOffset, baseOffset + text.length),
    );
  }

  test('loses and repeats no text', async () => {
    const sections = await loadAllSections(await openFile(createMemorySource(HUGE_CHAPTER_BOOK)));
    expect(sections.map(({ text }) => text).join('')).toBe(HUGE_CHAPTER_TEXT);
  });

  test('finds each section by its own progress', async () => {
    const source = await openFile(createMemorySource(HUGE_CHAPTER_BOOK));
    for (const { index, startProgress } of await loadAllSections(source)) {
      expect(await source.findSectionAtProgress(startProgress)).toBe(index);
    }
  });

  test('reads only its first bytes for the first page', async () => {
    const platform = createFakePlatform();
    await openFile(createMemorySource(HUGE_CHAPTER_BOOK), platform);
    const file = createCountingSource(HUGE_CHAPTER_BOOK);
    await (await openFile(file, platform)).loadSection(0);
    expect(file.readByteCount).toBeLessThan(file.size / 2);
  });

  test('yields to the UI while it parses up to a distant section', async () => {
    let time = 0;
    let yieldCount = 0;
    const clock = { now: () => (time += 20), yieldToEventLoop: async () => void (yieldCount += 1) };
    const source = await openFile(createMemorySource(HUGE_CHAPTER_BOOK), createFakePlatform({ clock }));
    yieldCount = 0;
    await source.loadSection(20);
    expect(yieldCount).toBe(20);
  });

  test('resumes from the cache alone after the background scan', async () => {
    const platform = createFakePlatform();
    await scanAllChapters(await openFile(createMemorySource(HUGE_CHAPTER_BOOK), platform));
    const file = createCountingSource(HUGE_CHAPTER_BOOK);
    await expectTextAtDeepOffset(await openFile(file, platform));
    expect(file.readCount).toBe(0);
  });

  test.each([
    ['cleared', (files: Map<string, Uint8Array>) => files.clear()],
    [
      'truncated',
      (files: Map<string, Uint8Array>) => files.forEach((bytes, path) => files.set(path, bytes.slice(0, 9))),
    ],
  ])('resumes after the cache was %s', async (_, damageCache) => {
    const platform = createFakePlatform();
    await scanAllChapters(await openFile(createMemorySource(HUGE_CHAPTER_BOOK), platform));
    damageCache(platform.cache.files);
    await expectTextAtDeepOffset(await openFile(createMemorySource(HUGE_CHAPTER_BOOK), platform));
  });

  test('stays readable on a full disk', async () => {
    const createWriter = () => Promise.reject(new AppError('storage-full', 'ENOSPC'));
    const platform = createFakePlatform({ cache: { ...createMemoryFileStore(), createWriter } });
    await expectTextAtDeepOffset(await openFile(createMemorySource(HUGE_CHAPTER_BOOK), platform));
  });

  test('gives the same sections to concurrent loads in any order', async () => {
    const expectedSections = await loadAllSections(await openFile(createMemorySource(HUGE_CHAPTER_BOOK)));
    const source = await openFile(createMemorySource(HUGE_CHAPTER_BOOK));
    const indexes = [19, 2, 30, 18, 0, 31, 9];
    expect(await Promise.all(indexes.map(source.loadSection))).toEqual(
      indexes.map((index) => expectedSections[index]),
    );
  });
});

test('reads consecutive chapters with a few large reads', async () => {
  const file = createCountingSource(
    createEpub({ chapters: PARAGRAPHS.slice(0, 500).map((body) => ({ body })) }),
  );
  await loadAllSections(await openFile(file));
  expect(file.readCount).toBeLessThan(15);
});
