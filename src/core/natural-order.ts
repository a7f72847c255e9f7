const NUMBER_WIDTH = 12;

/** Returns `text` in a form that ignores letter case and Unicode normal form. */
export function createSearchKey(text: string): string {
  return text.normalize('NFKC').toLowerCase();
}

/** Returns a key whose code-unit order is the natural order of `text`: 2권 sorts before 10권. */
export function createNaturalSortKey(text: string): string {
  return createSearchKey(text).replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
}
