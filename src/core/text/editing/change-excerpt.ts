import type { OffsetRange } from '../positions';
import { createExcerpt } from '../search/excerpt';
import { WORD_CHARACTER } from './text-diff';
import { cleanTypedText } from './typed-text';

const MAX_WORD_PART_LENGTH = 16;
const MAX_SHOWN_LENGTH = 80;
const LINE_BREAK_SYMBOL = '↵';

/** A change with the text around it, on one line. */
export interface ChangeExcerpt {
  before: string;
  oldText: string;
  newText: string;
  after: string;
}

/**
 * Describes a change of `oldText` to `newText`. `range` of `text` holds either of them.
 * A change inside a word is widened to the word, since a few letters alone are hard to recognize.
 */
export function createChangeExcerpt(
  text: string,
  range: OffsetRange,
  oldText: string,
  newText: string,
): ChangeExcerpt {
  const [startsInWord, endsInWord] = [0, -1].map((index) =>
    [oldText, newText].some((changedText) => WORD_CHARACTER.test(changedText.at(index) ?? '')),
  );
  const start = range.start - (startsInWord ? countWordCharacters(text, range.start - 1, -1) : 0);
  const end = range.end + (endsInWord ? countWordCharacters(text, range.end, 1) : 0);
  const formatWord = (changedText: string) =>
    formatChangedText(text.slice(start, range.start) + changedText + text.slice(range.end, end));
  const { before, after } = createExcerpt(text, { start, end });
  return { before, oldText: formatWord(oldText), newText: formatWord(newText), after };
}

function countWordCharacters(text: string, firstOffset: number, direction: -1 | 1): number {
  let count = 0;
  while (count < MAX_WORD_PART_LENGTH && WORD_CHARACTER.test(text.charAt(firstOffset + direction * count))) {
    count += 1;
  }
  return count;
}

function formatChangedText(text: string): string {
  const shownText =
    text.length > MAX_SHOWN_LENGTH ? `${cleanTypedText(text.slice(0, MAX_SHOWN_LENGTH))}…` : text;
  return shownText.replaceAll('\n', LINE_BREAK_SYMBOL);
}
