import type { FormattedText } from '../formatting';
import type { SourceLine } from '../joining/source-lines';
import { BODY_FORMAT, createLineGroup, type LineGroup } from './line-group';

/** Gives each line the format of the block that holds it. */
export function groupMarkupLines(
  lines: readonly SourceLine[],
  chapterLines: ReadonlySet<SourceLine>,
  { text, blocks }: Pick<FormattedText, 'text' | 'blocks'>,
): LineGroup[] {
  // Some books put an empty paragraph after every paragraph.
  const paragraphGap = lines.filter((line) => line.blankLinesBefore > 0).length > lines.length / 2 ? 1 : 0;
  let blockIndex = 0;
  let previousLineEnd = -1;
  return lines.map((line) => {
    while ((blocks[blockIndex]?.end ?? Infinity) <= line.start) blockIndex += 1;
    const nextBlock = blocks[blockIndex];
    const block = nextBlock && nextBlock.start < line.end ? nextBlock : undefined;
    const breakInBlock = line.blankLinesBefore > 0 ? 'paragraph' : 'line';
    const breakBetweenBlocks = line.blankLinesBefore > paragraphGap ? 'scene' : 'paragraph';
    const breakBefore = block && block.start < previousLineEnd ? breakInBlock : breakBetweenBlocks;
    previousLineEnd = line.end;

    const format = block?.format ?? BODY_FORMAT;
    const start = format.kind === 'preformatted' ? line.start - line.indent : line.start;
    const content = start === line.start ? line : { start, end: line.end, text: text.slice(start, line.end) };
    return createLineGroup(content, format, breakBefore, chapterLines.has(line));
  });
}
