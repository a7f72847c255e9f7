import type { FormattedText } from './formatting';
import type { JoinProfile } from './joining/join-profile';
import type { Paragraph } from './paragraph';
import type { SourceSection } from './text-source';

export interface ParagraphOptions {
  joinLines: boolean;
  /** Null for formats whose markup defines the paragraphs. */
  joinProfile: JoinProfile | null;
}

/** Splits the working text of `source` into paragraphs. `chapterOffsets` are sorted working offsets. */
export function buildParagraphs(
  source: SourceSection,
  workingText: FormattedText,
  chapterOffsets: readonly number[],
  _options: ParagraphOptions,
): Paragraph[] {
  return [...workingText.text.matchAll(/\S(?:[^\n]*\S)?/g)].map(({ 0: text, index: start }) => {
    const isChapterStart = chapterOffsets.includes(start);
    return {
      sectionIndex: source.index,
      start,
      end: start + text.length,
      text,
      lineOrigins: [{ displayOffset: 0, workingOffset: start }],
      format: isChapterStart ? { kind: 'heading', headingLevel: 2 } : { kind: 'body' },
      spans: [],
      breakBefore: 'paragraph',
      isChapterStart,
      startsPage: isChapterStart,
    };
  });
}
