/** Returns a heading line without its padding: runs of spaces, and the long rules that some sites add. */
export function toChapterTitle(line: string): string {
  return line
    .replace(/[=_*~━─―-]{8,}/g, ' ')
    .replace(/\s{2,}|\t/g, ' ')
    .trim();
}
