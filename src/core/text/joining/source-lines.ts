import type { OffsetRange } from '../positions';

/** Text copied from web pages has "blank" lines that hold zero-width or filler characters. */
const INVISIBLE_CHARACTERS = '\u200B\u200C\u200D\u2060\u2800\u3164';
const INVISIBLE_LINE_PATTERN = new RegExp(`^[\\s${INVISIBLE_CHARACTERS}]+$`);

/** A line that is not blank. `start`, `end` and `text` exclude the white space around it. */
export interface SourceLine extends OffsetRange {
  text: string;
  /** The number of white space characters before `start`. */
  indent: number;
  hasTrailingSpace: boolean;
  blankLinesBefore: number;
}

export function splitSourceLines(text: string): SourceLine[] {
  const lines: SourceLine[] = [];
  let lineStart = 0;
  let blankLinesBefore = 0;
  for (const rawLine of text.split('\n')) {
    const content = rawLine.trim();
    if (isBlankText(content)) {
      blankLinesBefore += 1;
    } else {
      const indent = rawLine.indexOf(content.charAt(0));
      const start = lineStart + indent;
      const hasTrailingSpace = indent + content.length < rawLine.length;
      lines.push({
        start,
        end: start + content.length,
        text: content,
        indent,
        hasTrailingSpace,
        blankLinesBefore,
      });
      blankLinesBefore = 0;
    }
    lineStart += rawLine.length + 1;
  }
  return lines;
}

function isBlankText(trimmedText: string): boolean {
  if (trimmedText === '') return true;
  return INVISIBLE_CHARACTERS.includes(trimmedText.charAt(0)) && INVISIBLE_LINE_PATTERN.test(trimmedText);
}
