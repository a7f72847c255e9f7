/** The long rules that some sites add, and Aozora Bunko's layout notes. */
const PADDING_PATTERN = /[=_*~━─―-]{8,}|［＃[^］]*］/g;

/** Returns a heading line without its padding and its runs of spaces. */
export function toChapterTitle(line: string): string {
  return line
    .replace(PADDING_PATTERN, ' ')
    .replace(/\s{2,}|\t/g, ' ')
    .trim();
}
