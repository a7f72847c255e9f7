export const TAB = 0x09;
export const LINE_FEED = 0x0a;
export const CARRIAGE_RETURN = 0x0d;
export const SPACE = 0x20;

export function isHangulSyllable(codeUnit: number): boolean {
  return codeUnit >= 0xac00 && codeUnit <= 0xd7a3;
}

export function isLowSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xdc00 && codeUnit <= 0xdfff;
}

/** Counts the non-overlapping occurrences of `substring`, which must not be empty. */
export function countOccurrences(text: string, substring: string): number {
  let count = 0;
  for (
    let index = text.indexOf(substring);
    index >= 0;
    index = text.indexOf(substring, index + substring.length)
  ) {
    count += 1;
  }
  return count;
}
