const OPENING_KEY_LENGTH = 120;
const NON_LETTER_PATTERN = /\P{L}+/gu;
/** Only this much of a line is examined, so that a file without line ends costs no more than another. */
const MAX_LINE_LENGTH = 400;
/** A title or a heading is at most this long. */
const MAX_HEADING_LENGTH = 80;

interface Opening {
  key: string;
  /** The offset of the last line that contributed to `key`. */
  lineOffset: number;
}

/**
 * Returns the first letters of a book's `text`. Short lines with a digit are skipped, because a title such as
 * "1-300화" and a list of episodes change when the serial grows. Stored keys depend on this rule.
 */
export function readOpening(text: string, keyLength = OPENING_KEY_LENGTH): Opening {
  const opening = { key: '', lineOffset: 0 };
  let offset = 0;
  for (const line of text.split('\n')) {
    const isNumberedHeading = line.length <= MAX_HEADING_LENGTH && /\d/.test(line);
    const letters = isNumberedHeading ? '' : line.slice(0, MAX_LINE_LENGTH).replace(NON_LETTER_PATTERN, '');
    for (const letter of letters) {
      opening.key += letter;
      opening.lineOffset = offset;
      if (opening.key.length >= keyLength) return opening;
    }
    offset += line.length + 1;
  }
  return opening;
}
