import { findFloorIndex } from '../binary-search';
import type { FormattedText, InlineSpan } from './formatting';
import type { JoinProfile } from './joining/join-profile';
import { splitSourceLines, type SourceLine } from './joining/source-lines';
import { getDisplayOffset, type Paragraph } from './paragraph';
import { capParagraphLength } from './paragraphs/length-cap';
import type { LineGroup } from './paragraphs/line-group';
import { groupMarkupLines } from './paragraphs/markup-line-groups';
import { groupPlainLines } from './paragraphs/plain-line-groups';
import type { SourceSection } from './text-source';

/** Text views break lines at these, expand them or drop them, which would upset measured offsets. */
const CONTROL_CHARACTER_PATTERN = /[\0-\t\v-\x1F\x7F-\x9F\u2028\u2029]/g;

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
  { joinLines, joinProfile }: ParagraphOptions,
): Paragraph[] {
  const text = workingText.text.replace(CONTROL_CHARACTER_PATTERN, ' ');
  // Plain text copied from a web page can have a no-break space between all its words, and would not wrap.
  const lines = splitSourceLines(joinProfile ? text.replaceAll('\u00A0', ' ') : text);
  const chapterLines = findChapterLines(lines, chapterOffsets);
  const previousLine = splitSourceLines(source.previousLine ?? '')[0];
  const groups = joinProfile
    ? groupPlainLines(lines, chapterLines, { profile: joinProfile, joinLines, previousLine })
    : groupMarkupLines(lines, chapterLines, { text, blocks: workingText.blocks });

  const paragraphs = groups.flatMap((group) => capParagraphLength(createParagraph(source.index, group)));
  const [firstParagraph] = paragraphs;
  if (firstParagraph && source.boundary === 'page') firstParagraph.startsPage = true;
  if (firstParagraph && source.boundary === 'inline' && lines[0]?.blankLinesBefore === 0) {
    firstParagraph.breakBefore = 'none';
  }
  if (workingText.spans.length > 0) {
    for (const paragraph of paragraphs) paragraph.spans = listDisplaySpans(paragraph, workingText.spans);
  }
  return paragraphs;
}

/** Returns the line that holds each offset, or the next line where the offset is in white space. */
function findChapterLines(lines: readonly SourceLine[], chapterOffsets: readonly number[]): Set<SourceLine> {
  return new Set(
    chapterOffsets.flatMap((offset) => lines[findFloorIndex(lines, offset, (line) => line.end) + 1] ?? []),
  );
}

function createParagraph(sectionIndex: number, group: LineGroup): Paragraph {
  const { start, end, text, lineOrigins, format, breakBefore, isChapterStart } = group;
  return {
    sectionIndex,
    start,
    end,
    text,
    lineOrigins,
    format,
    spans: [],
    breakBefore,
    isChapterStart,
    startsPage: isChapterStart,
  };
}

/** Returns the parts of `spans` that lie in `paragraph`, with display offsets. */
function listDisplaySpans(paragraph: Paragraph, spans: readonly InlineSpan[]): InlineSpan[] {
  const { sectionIndex } = paragraph;
  const firstIndex = findFloorIndex(spans, paragraph.start, (span) => span.end) + 1;
  const lastIndex = findFloorIndex(spans, paragraph.end - 1, (span) => span.start);
  return spans.slice(firstIndex, lastIndex + 1).map((span) => ({
    start: getDisplayOffset(paragraph, { sectionIndex, offset: span.start }),
    end: getDisplayOffset(paragraph, { sectionIndex, offset: span.end }),
    format: span.format,
  }));
}
