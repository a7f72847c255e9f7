import { findLineEnd, findLineStart } from '../editing/lines';
import { findContinuationLines, getJoinSeparator } from '../joining/line-joining';
import { splitSourceLines } from '../joining/source-lines';
import type { OffsetRange } from '../positions';
import { hasLetterCase } from './case-folding';
import type { SearchPattern } from './search-pattern';

/** Whether the text around `range` lets it count as a match of `pattern`. */
export function hasValidEdges(text: string, { start, end }: OffsetRange, pattern: SearchPattern): boolean {
  if (pattern.matchesWholeWords && (isInsideWord(text, start) || isInsideWord(text, end))) return false;
  return !isVisibleLineBreak(text, start, pattern) && !isVisibleLineBreak(text, end - 1, pattern);
}

/** Excludes Hangul, kana and ideographs, whose words are not set apart from what follows them. */
export function isWordCharacter(character: string): boolean {
  return hasLetterCase(character) || (character >= '0' && character <= '9');
}

function isInsideWord(text: string, offset: number): boolean {
  return isWordCharacter(text.charAt(offset - 1)) && isWordCharacter(text.charAt(offset));
}

/** Whether the character at `offset` is a line break that is not shown as a space. */
function isVisibleLineBreak(text: string, offset: number, { joinProfile }: SearchPattern): boolean {
  if (text[offset] !== '\n') return false;
  const [line, next] = splitSourceLines(
    text.slice(findLineStart(text, offset), findLineEnd(text, offset + 1)),
  );
  if (!line || !next || !joinProfile) return true;
  return (
    !findContinuationLines([line, next], joinProfile)[1] || getJoinSeparator(line, next, joinProfile) === ''
  );
}
