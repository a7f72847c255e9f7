import { isHangulSyllable } from '../characters';
import { isFullLine, type JoinProfile, type WrapProfile } from './join-profile';
import {
  endsWithClosingPunctuation,
  isDivider,
  joinsWithoutSpace,
  startsWithKoreanSuffix,
  startsWithLowerCase,
  startsWithUpperCase,
} from './line-features';
import type { SourceLine } from './source-lines';
import { isSpaceLikely } from './syllable-spacing';

const MIN_MEDIAN_LENGTH_RATIO = 0.6;
/** A longer line was never wrapped, even if it has only narrow characters in a file of wide ones. */
const MAX_WRAPPED_LENGTH_RATIO = 2.2;

/** Returns, for each of `lines`, whether it continues the paragraph of the line before it. */
export function findContinuationLines(lines: readonly SourceLine[], profile: JoinProfile): boolean[] {
  return splitAtBlankLines(lines).flatMap((block) => {
    const isStanza = profile.wrap !== null && isUnindentedStanza(block, profile.wrap);
    return block.map((line, index) => {
      const previousLine = index > 0 && block[index - 1];
      return previousLine && !isStanza ? continuesLine(previousLine, line, profile) : false;
    });
  });
}

/** Returns what replaces the line break between `line` and `next`. */
export function getJoinSeparator(line: SourceLine, next: SourceLine, { wrap }: JoinProfile): '' | ' ' {
  const lastCodeUnit = line.text.charCodeAt(line.text.length - 1);
  const firstCodeUnit = next.text.charCodeAt(0);
  if (joinsWithoutSpace(lastCodeUnit, firstCodeUnit)) return '';
  if (!wrap || line.hasTrailingSpace || next.indent > wrap.continuationIndent) return ' ';
  if (wrap.splitsWords) return '';
  if (!isHangulSyllable(lastCodeUnit) || !isHangulSyllable(firstCodeUnit)) return ' ';
  if (startsWithKoreanSuffix(next.text)) return '';
  if (!wrap.syllableSpacing) return ' ';
  return isSpaceLikely(wrap.syllableSpacing, line.text.slice(-1), next.text.charAt(0)) ? ' ' : '';
}

function continuesLine(line: SourceLine, next: SourceLine, profile: JoinProfile): boolean {
  const { medianLineLength, paragraphGap, wrap } = profile;
  if (isDivider(line.text) || isDivider(next.text)) return false;
  const isUnfinished =
    line.text.length >= (wrap?.lineLength ?? medianLineLength) * MIN_MEDIAN_LENGTH_RATIO &&
    !endsWithClosingPunctuation(line.text);
  if (!wrap) return isUnfinished && !isIndentedVerse(next);

  const isFull =
    isFullLine(line, wrap.lineLength) && line.text.length <= wrap.lineLength * MAX_WRAPPED_LENGTH_RATIO;
  if (next.indent > wrap.continuationIndent) {
    // An indent starts a paragraph or a verse, except where a space was wrapped and in a block quote.
    const isWrappedSpace = wrap.splitsWords && isFull && next.indent === wrap.continuationIndent + 1;
    if (isWrappedSpace) return isUnfinished || paragraphGap > 0;
    return isUnfinished && next.indent >= line.indent && startsWithLowerCase(next.text);
  }
  return isUnfinished || (isFull && (wrap.marksParagraphs || startsWithLowerCase(next.text)));
}

function isIndentedVerse(line: SourceLine): boolean {
  return line.indent > 0 && startsWithUpperCase(line.text);
}

/** In wrapped prose, some line of a paragraph reaches the margin or starts in lower case. */
function isUnindentedStanza(block: readonly SourceLine[], wrap: WrapProfile): boolean {
  if (block.some((line) => isFullLine(line, wrap.lineLength) || startsWithLowerCase(line.text))) return false;
  return block.length >= 3 || block.every((line) => startsWithUpperCase(line.text));
}

function splitAtBlankLines(lines: readonly SourceLine[]): SourceLine[][] {
  const blocks: SourceLine[][] = [];
  let block: SourceLine[] | undefined;
  for (const line of lines) {
    if (!block || line.blankLinesBefore > 0) {
      block = [];
      blocks.push(block);
    }
    block.push(line);
  }
  return blocks;
}
