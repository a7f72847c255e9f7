import { describe, expect, test } from '@jest/globals';

import { findNumberingIssues } from '../../../src/core/text/chapters/numbering-issues';
import type { ChapterScanStep, TextSource } from '../../../src/core/text/text-source';
import { generateNovel } from '../../fixtures/novels';
import { encodeText, SAMPLE_TEXTS } from '../../fixtures/txt';
import { createTestTxtSource, scanAllChapters } from '../../support/txt-source';

function createSource(titles: readonly string[]): TextSource {
  return createTestTxtSource(
    titles.map((title) => `${title}\n\n${SAMPLE_TEXTS.cp949}\n\n`).join(''),
    'cp949',
  );
}

async function listSteps(source: TextSource, resumeState: string | null): Promise<ChapterScanStep[]> {
  const steps = [];
  for await (const step of source.scanChapters(resumeState, async () => {})) steps.push(step);
  return steps;
}

describe('chapter offsets', () => {
  test.each([
    ['cp949', '\n'],
    ['cp949', '\r\n'],
    ['cp949', '\r'],
    ['utf-8', '\r\n'],
    ['utf-16be', '\r\n'],
  ] as const)('point at their headings in a damaged %s file with %j line ends', async (encoding, lineEnd) => {
    const text = generateNovel({ chapterCount: 40 })
      .replaceAll('창고', '똠방')
      .replaceAll('\n', `${lineEnd}\u3000`);
    const source = createTestTxtSource(encodeText(text, encoding).fill(0xc9, 500, 503), encoding);
    const chapters = await scanAllChapters(source);
    expect(chapters).toHaveLength(40);
    for (const { title, startOffset } of chapters) {
      const section = await source.loadSection(await source.findSectionAtOffset(startOffset));
      expect(section.text.startsWith(title, startOffset - section.baseOffset)).toBe(true);
    }
  });

  test('are guessed from one section as the scan finds them', async () => {
    const source = createSource(['프롤로그', '1화', '2화']);
    const scannedOffsets = (await scanAllChapters(source)).map(({ startOffset }) => startOffset);
    expect(source.guessChapterOffsets(await source.loadSection(0))).toEqual(scannedOffsets);
  });
});

describe('a scan of several steps', () => {
  const titles = Array.from({ length: 4000 }, (_, index) => String(index + 1));

  test('lists each heading once', async () => {
    expect((await scanAllChapters(createSource(titles))).map(({ title }) => title)).toEqual(titles);
  });

  test('resumes from a stored step with the same result', async () => {
    const [firstStep, ...laterSteps] = await listSteps(createSource(titles), null);
    expect(laterSteps).not.toEqual([]);
    expect(await listSteps(createSource(titles), firstStep!.resumeState)).toEqual(laterSteps);
  });

  test('skips a contents list that is longer than a step', async () => {
    const episodeTitles = titles.map((number) => `${number}화 폭풍이 지나간 자리`);
    const chapters = await scanAllChapters(createSource([episodeTitles.join('\n'), ...episodeTitles]));
    expect(chapters.map(({ title }) => title)).toEqual(episodeTitles);
  });
});

test('parts hold their chapters, and chapters their episodes', async () => {
  const source = createSource([
    '프롤로그',
    '제1부\n제1장\n1화',
    '2화',
    '제2장\n3화',
    '제2부\n제3장\n4화',
    '에필로그',
  ]);
  expect((await scanAllChapters(source)).map(({ depth }) => depth)).toEqual([
    0, 0, 1, 2, 2, 1, 2, 0, 1, 2, 0,
  ]);
});

test.each([
  ['Chapter XLIV', 44],
  ['Chapter One Hundred and Twenty-One', 121],
  ['第一百十九回', 119],
  ['제이십삼장', 23],
  ['2권 007화', 7],
  ['12-1화', 12.1],
])('"%s" has the number %d', async (title, number) => {
  expect(await scanAllChapters(createSource([title]))).toMatchObject([{ number }]);
});

describe('episode numbers', () => {
  async function describeIssues(titles: string): Promise<string[]> {
    const issues = findNumberingIssues(
      await scanAllChapters(
        createSource(titles.split(', ').map((title) => `${title}\n${SAMPLE_TEXTS.cp949}`)),
      ),
    );
    return issues.map(
      ({ kind, firstNumber, lastNumber, entryIndex }) =>
        `${kind} ${firstNumber}-${lastNumber} at ${entryIndex}`,
    );
  }

  test('that are missing or repeated are reported', async () => {
    expect(await describeIssues('1화, 2화, 5화, 6화, 6화, 7화')).toEqual([
      'missing 3-4 at 2',
      'repeated 6-6 at 4',
    ]);
  });

  test('that repeat where two files were joined are reported', async () => {
    expect(await describeIssues('7화, 8화, 9화, 8화, 9화, 10화')).toEqual([
      'repeated 8-8 at 3',
      'repeated 9-9 at 4',
    ]);
  });

  test.each([
    ['restart in each volume', '1권, 1화, 2권, 1화, 2화'],
    ['continue across volumes', '1권, 1화, 2화, 2권, 3화'],
    ['start late', '101화, 102화'],
    ['are out of order', '2화, 4화, 3화, 5화'],
    ['surround side stories', '8화, 외전 1화, 외전 2화, 9화'],
    ['are split into parts', '1화, 2화 (상), 2화 (하), 3-1화, 3-2화, 3.5화, 4화'],
  ])('that %s are not reported', async (_, titles) => {
    expect(await describeIssues(titles)).toEqual([]);
  });
});
