import { toChapterTitle } from '../chapters/chapter-title';
import { OBJECT_PLACEHOLDER } from '../formatting';
import type { OffsetRange } from '../positions';
import { foldCase } from '../search/case-folding';
import type { SourceSection, TextSource } from '../text-source';
import { toWorkingOffset, type SectionEdit } from '../working-text';
import type { EditedSection } from './edited-book';
import { mapLineRange } from './format-ranges';
import { findLineEnd, findLineStart } from './lines';

/** A title can combine several lines, such as a number, a name and a subtitle. */
const MAX_HEADING_LINE_COUNT = 3;
const MAX_TITLE_LENGTH = 200;

/**
 * Converts the source offsets of chapters to working offsets on their first lines. A line that was typed above
 * a heading does not take over the chapter, and neither does the line after a deleted heading.
 */
export function toWorkingChapterOffsets(
  source: SourceSection,
  edits: readonly SectionEdit[],
  chapterOffsets: readonly number[],
): number[] {
  return chapterOffsets.flatMap((chapterOffset) => {
    const start = chapterOffset - source.baseOffset;
    const end = findLineEnd(source.text, start);
    if (start === end) return toWorkingOffset(edits, start);
    return mapLineRange({ start, end }, edits)?.start ?? [];
  });
}

/**
 * Returns the title of `chapter` with the edits of its heading applied, or null if they leave it as it is.
 * An EPUB's title comes from its navigation document, so it follows only the lines that it quotes.
 */
export function findEditedTitle(
  format: TextSource['format'],
  section: EditedSection,
  chapter: { title: string; startOffset: number },
): string | null {
  const lines = findHeadingLines(section.source.text, chapter.startOffset - section.source.baseOffset);
  let title = chapter.title;
  let searchStart = 0;
  for (const [lineIndex, line] of lines.entries()) {
    const originalLine = toTitleText(section.source.text.slice(line.start, line.end));
    const workingLine = readWorkingLine(section, line);
    const isEdited = workingLine !== originalLine && workingLine !== '';
    const start = foldCase(title).indexOf(foldCase(originalLine), searchStart);
    if (start >= 0) {
      if (isEdited) title = title.slice(0, start) + workingLine + title.slice(start + originalLine.length);
      searchStart = start + (isEdited ? workingLine : originalLine).length;
    } else if (isEdited && lineIndex === 0 && (format === 'txt' || originalLine.includes(chapter.title))) {
      return workingLine;
    }
  }
  return title === chapter.title ? null : title;
}

function findHeadingLines(text: string, chapterStart: number): OffsetRange[] {
  const lines: OffsetRange[] = [];
  for (let start = chapterStart; start < text.length && lines.length < MAX_HEADING_LINE_COUNT;) {
    const end = findLineEnd(text, start);
    const line = text.slice(start, end).trim();
    if (line !== '' && line !== OBJECT_PLACEHOLDER) lines.push({ start, end });
    start = end + 1;
  }
  return lines;
}

function readWorkingLine({ edits, text }: EditedSection, originalLine: OffsetRange): string {
  const range = mapLineRange(originalLine, edits);
  if (!range) return '';
  return toTitleText(text.slice(findLineStart(text, range.start), findLineEnd(text, range.start)));
}

function toTitleText(line: string): string {
  return toChapterTitle(line.trim().slice(0, MAX_TITLE_LENGTH));
}
