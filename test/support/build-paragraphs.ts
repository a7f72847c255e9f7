import type { Paragraph } from '../../src/core/text/paragraph';
import { buildParagraphs, type ParagraphOptions } from '../../src/core/text/paragraph-builder';
import type { SourceSection } from '../../src/core/text/text-source';

/** Builds the paragraphs of an unedited section. */
export function buildTestParagraphs(
  fields: Partial<SourceSection> & { text: string },
  options: ParagraphOptions = { joinLines: false, joinProfile: null },
  chapterOffsets: number[] = [],
): Paragraph[] {
  const section: SourceSection = {
    index: 0,
    baseOffset: 0,
    blocks: [],
    spans: [],
    startProgress: 0,
    endProgress: 1,
    boundary: 'line',
    ...fields,
  };
  return buildParagraphs(section, section, chapterOffsets, options);
}
