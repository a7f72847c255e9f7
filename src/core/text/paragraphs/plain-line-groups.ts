import type { BlockFormat } from '../formatting';
import type { JoinProfile } from '../joining/join-profile';
import { isDivider } from '../joining/line-features';
import { findContinuationLines, getJoinSeparator } from '../joining/line-joining';
import type { SourceLine } from '../joining/source-lines';
import type { ParagraphBreak } from '../paragraph';
import { BODY_FORMAT, createLineGroup, type LineGroup } from './line-group';

const HEADING_FORMAT: BlockFormat = { kind: 'heading', headingLevel: 2 };
const DIVIDER_FORMAT: BlockFormat = { kind: 'body', alignment: 'center' };
/** After an edit deletes a heading, the chapter starts at a line of prose. */
const MAX_HEADING_LENGTH = 120;

interface PlainLineOptions {
  profile: JoinProfile;
  joinLines: boolean;
  /** The last line of the previous section. */
  previousLine: SourceLine | undefined;
}

/** Finds the headings, dividers, breaks and wrapped lines of text that has no markup. */
export function groupPlainLines(
  lines: readonly SourceLine[],
  chapterLines: ReadonlySet<SourceLine>,
  options: PlainLineOptions,
): LineGroup[] {
  const { profile, joinLines } = options;
  const isContinuation = findContinuations(lines, chapterLines, options);
  const groups: LineGroup[] = [];
  let group: LineGroup | undefined;
  let previousLine: SourceLine | undefined;
  lines.forEach((line, index) => {
    if (joinLines && isContinuation[index] && group && previousLine) {
      group.text += getJoinSeparator(previousLine, line, profile);
      group.lineOrigins.push({ displayOffset: group.text.length, workingOffset: line.start });
      group.text += line.text;
      group.end = line.end;
    } else {
      const isChapterStart = chapterLines.has(line);
      const format = getLineFormat(line, isChapterStart);
      const isBetweenBodyLines = format === BODY_FORMAT && (group?.format ?? BODY_FORMAT) === BODY_FORMAT;
      const continuationBreak = joinLines ? 'none' : 'line';
      const breakBefore = isContinuation[index]
        ? continuationBreak
        : getParagraphBreak(line, profile, isBetweenBodyLines);
      group = createLineGroup(line, format, breakBefore, isChapterStart);
      groups.push(group);
    }
    previousLine = line;
  });
  return groups;
}

function findContinuations(
  lines: readonly SourceLine[],
  chapterLines: ReadonlySet<SourceLine>,
  { profile, joinLines, previousLine }: PlainLineOptions,
): boolean[] {
  if (!joinLines && !profile.wrap) return [];
  const isContinuation = previousLine
    ? findContinuationLines([previousLine, ...lines], profile).slice(1)
    : findContinuationLines(lines, profile);

  for (const heading of chapterLines) {
    const index = lines.indexOf(heading);
    // A long heading is itself wrapped if it forms a block of two lines.
    const isTwoLineBlock = heading.blankLinesBefore > 0 && (lines[index + 2]?.blankLinesBefore ?? 0) > 0;
    isContinuation[index] = false;
    isContinuation[index + 1] &&= isTwoLineBlock;
  }
  return isContinuation;
}

function getLineFormat({ text }: SourceLine, isChapterStart: boolean): BlockFormat {
  if (isChapterStart && text.length <= MAX_HEADING_LENGTH) return HEADING_FORMAT;
  return isDivider(text) ? DIVIDER_FORMAT : BODY_FORMAT;
}

function getParagraphBreak(
  { blankLinesBefore }: SourceLine,
  { paragraphGap }: JoinProfile,
  isBetweenBodyLines: boolean,
): ParagraphBreak {
  if (blankLinesBefore > paragraphGap) return 'scene';
  return isBetweenBodyLines && blankLinesBefore === 0 && paragraphGap > 0 ? 'line' : 'paragraph';
}
