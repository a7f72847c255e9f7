import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';

import { findPositionAtPoint, listPageLines } from '../../../src/core/layout/page';
import { fillPageBackward } from '../../../src/core/layout/page-filling';
import { layOutOriginPage, Paginator } from '../../../src/core/layout/paginator';
import { BOOK_START } from '../../../src/core/text/positions';
import { createFixedWidthMeasurer } from '../../fakes/fixed-width-measurer';
import { createRandom, generateNovel, generateParagraph } from '../../fixtures/novels';
import { createDocumentFromSections, createTypesetter, getPageText } from '../../support/test-layout';

const lineArbitrary = fc.oneof(
  {
    weight: 30,
    arbitrary: fc.nat(9999).map((seed) => generateParagraph(seed % 2 ? 'ko' : 'en', createRandom(seed))),
  },
  { weight: 3, arbitrary: fc.constantFrom('', '   ', '“응.”', '😀'.repeat(70), '가나다'.repeat(1500)) },
  { weight: 1, arbitrary: fc.constant('# 제목') },
);

const layoutArbitrary = fc
  .record({
    sectionTexts: fc.array(
      fc.array(lineArbitrary, { maxLength: 40, size: 'max' }).map((lines) => `${lines.join('\n')}\n`),
      { minLength: 1, maxLength: 4 },
    ),
    anchorSeed: fc.nat(),
    metrics: fc.record({
      width: fc.integer({ min: 200, max: 800 }),
      height: fc.integer({ min: 100, max: 1000 }),
      size: fc.integer({ min: 12, max: 40 }),
      lineSpacing: fc.constantFrom(1, 1.7, 3),
      paragraphSpacing: fc.integer({ min: 0, max: 40 }),
      indentFirstLine: fc.boolean(),
    }),
  })
  .map(({ sectionTexts, anchorSeed, metrics }) => {
    const sectionIndex = anchorSeed % sectionTexts.length;
    const anchor = { sectionIndex, offset: anchorSeed % (sectionTexts[sectionIndex].length + 1) };
    return { sectionTexts, anchor, metrics };
  });

function removeWhiteSpace(text) {
  return text.replace(/\s/g, '');
}

async function collectPages(firstPage, getAdjacentPage) {
  const pages = [];
  for (let page = firstPage; page; page = await getAdjacentPage(page)) pages.push(page);
  return pages;
}

/** Turns back from the anchor to the first page, and then forwards to the last. */
async function walkBook({ sectionTexts, anchor, metrics }) {
  const typesetter = createTypesetter(createDocumentFromSections(sectionTexts), metrics);
  const originPage = await layOutOriginPage(typesetter, anchor);
  const paginator = new Paginator(typesetter, originPage);
  const backwardPages = await collectPages(originPage, (page) => paginator.getPreviousPage(page));
  const forwardPages = await collectPages(backwardPages.at(-1), (page) => paginator.getNextPage(page));
  return { backwardPages, forwardPages };
}

function assertForAllLayouts(assertLayout) {
  return fc.assert(fc.asyncProperty(layoutArbitrary, assertLayout), { numRuns: 50 });
}

describe('for any text, settings and starting position', () => {
  test('pages lose and repeat nothing going forwards', () =>
    assertForAllLayouts(async (layout) => {
      const { forwardPages } = await walkBook(layout);
      expect(removeWhiteSpace(forwardPages.map(getPageText).join(''))).toBe(
        removeWhiteSpace(layout.sectionTexts.join('')),
      );
    }));

  test('pages lose and repeat nothing going backwards from the end', () =>
    assertForAllLayouts(async ({ sectionTexts, metrics }) => {
      const anchor = { sectionIndex: sectionTexts.length - 1, offset: sectionTexts.at(-1).length };
      const { backwardPages } = await walkBook({ sectionTexts, anchor, metrics });
      expect(removeWhiteSpace(backwardPages.reverse().map(getPageText).join(''))).toBe(
        removeWhiteSpace(sectionTexts.join('')),
      );
    }));

  test('back and then forward gives the same pages', () =>
    assertForAllLayouts(async ({ sectionTexts, anchor, metrics }) => {
      const typesetter = createTypesetter(createDocumentFromSections(sectionTexts), metrics);
      const originPage = await layOutOriginPage(typesetter, anchor);
      const paginator = new Paginator(typesetter, originPage);
      await collectPages(originPage, async (page) => {
        const previousPage = await paginator.getPreviousPage(page);
        if (previousPage) expect((await paginator.getNextPage(previousPage)).range).toEqual(page.range);
        return previousPage;
      });
    }));

  test('no line is clipped on a page of several lines', () =>
    assertForAllLayouts(async (layout) => {
      const { forwardPages } = await walkBook(layout);
      const bottoms = forwardPages
        .flatMap((page) => listPageLines(page).slice(1))
        .map(({ top, line }) => top + line.height);
      expect(Math.max(0, ...bottoms)).toBeLessThanOrEqual(layout.metrics.height);
    }));
});

test('a chapter begins a page', async () => {
  const { forwardPages } = await walkBook({
    sectionTexts: ['앞 이야기.\n# 둘째 장\n뒷 이야기.\n'],
    anchor: BOOK_START,
  });
  expect(forwardPages.map(getPageText)).toEqual(['앞 이야기.', '# 둘째 장\n뒷 이야기.']);
});

test('after reopening in a chapter, the earlier pages are the ones that were read', async () => {
  const sectionTexts = [generateNovel({ chapterCount: 1, paragraphsPerChapter: 40 })];
  const readPages = (await walkBook({ sectionTexts, anchor: BOOK_START })).forwardPages.slice(0, 6);
  const { backwardPages } = await walkBook({ sectionTexts, anchor: readPages[5].range.start });
  expect(backwardPages.reverse().map(getPageText)).toEqual(readPages.map(getPageText));
});

test('a page filled backwards is full', async () => {
  const text = '가'.repeat(3000);
  const typesetter = createTypesetter(createDocumentFromSections([text]), {
    height: 310,
    size: 20,
    lineSpacing: 1.5,
  });
  const page = await fillPageBackward(typesetter, { sectionIndex: 0, offset: text.length });
  expect(listPageLines(page)).toHaveLength(10);
});

test('the first page measures about a page of text, not the book', async () => {
  const measurer = createFixedWidthMeasurer();
  let measuredLength = 0;
  const countingMeasurer = {
    ...measurer,
    measureParagraphs(requests) {
      measuredLength += requests
        .flatMap((request) => request.runs)
        .reduce((sum, run) => sum + run.text.length, 0);
      return measurer.measureParagraphs(requests);
    },
  };
  const document = createDocumentFromSections([generateNovel({ chapterCount: 20 })]);
  const page = await layOutOriginPage(createTypesetter(document, {}, countingMeasurer), {
    sectionIndex: 0,
    offset: 20_000,
  });
  expect(measuredLength).toBeLessThan(3 * getPageText(page).length);
});

test('a forced line start begins the page exactly there', async () => {
  const anchor = { sectionIndex: 0, offset: 4 };
  const typesetter = createTypesetter(
    createDocumentFromSections(['one two three']),
    {},
    createFixedWidthMeasurer(),
    anchor,
  );
  expect(getPageText(await layOutOriginPage(typesetter, anchor))).toBe('two three');
});

test('a point on the page maps to the character under it', async () => {
  const typesetter = createTypesetter(createDocumentFromSections(['가나다라\n마바사아']), {
    size: 20,
    lineSpacing: 1.5,
    paragraphSpacing: 0,
  });
  const page = await layOutOriginPage(typesetter, BOOK_START);
  expect(findPositionAtPoint(page, 50, 45, typesetter.metrics)).toEqual({ sectionIndex: 0, offset: 7 });
});
