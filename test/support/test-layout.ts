import { getDisplayRange } from '../../src/core/layout/page';
import { Typesetter } from '../../src/core/layout/typesetter';
import { DEFAULT_READER_PREFS } from '../../src/core/preferences';
import { TextDocument } from '../../src/core/text/text-document';
import { createFixedWidthMeasurer } from '../fakes/fixed-width-measurer';

const SECTION_OFFSET_STRIDE = 1_000_000;

export const TEST_METRICS = {
  ...DEFAULT_READER_PREFS,
  width: 338,
  height: 770,
  fontFamily: 'serif',
  monospaceFamily: 'monospace',
};

/** Creates a document with one section for each string. A line that starts with '#' starts a chapter. */
export function createDocumentFromSections(sectionTexts) {
  const sectionCount = sectionTexts.length;
  const source = {
    format: 'txt',
    sectionCount,
    resources: null,
    loadSection: async (index) => ({
      index,
      baseOffset: index * SECTION_OFFSET_STRIDE,
      text: sectionTexts[index],
      blocks: [],
      spans: [],
      startProgress: index / sectionCount,
      endProgress: (index + 1) / sectionCount,
      boundary: 'line',
    }),
  };
  const records = {
    loadEdits: async () => [],
    loadChapterOffsets: async ({ text, baseOffset }) =>
      [...text.matchAll(/^#/gm)].map((match) => baseOffset + match.index),
  };
  return new TextDocument(source, records, { joinLines: false, joinProfile: null });
}

export function createTypesetter(
  document,
  metrics = {},
  measurer = createFixedWidthMeasurer(),
  forcedLineStart = null,
) {
  return new Typesetter(document, { ...TEST_METRICS, ...metrics }, measurer, forcedLineStart);
}

export function getPageText(page) {
  return page.fragments
    .map(({ block, lines }) => {
      const { start, end } = getDisplayRange(lines);
      return block.paragraph.text.slice(start, end);
    })
    .join('\n');
}
