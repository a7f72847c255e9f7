const DOTTED_CAPITAL_I = '\u0130';
const KELVIN_SIGN = '\u212A';
const FOLDABLE_RUNS = /[^\u0130\u212A]+/g;

export function hasLetterCase(text: string): boolean {
  return text.toLowerCase() !== text.toUpperCase();
}

/**
 * Lowers the case of `text` and keeps every offset. U+0130 and U+212A are left alone: the first would grow, and
 * both would turn into ASCII letters, which a search of the encoded bytes could not find.
 */
export function foldCase(text: string): string {
  const lowerText =
    text.includes(DOTTED_CAPITAL_I) || text.includes(KELVIN_SIGN)
      ? text.replace(FOLDABLE_RUNS, (run) => run.toLowerCase())
      : text.toLowerCase();
  // The lower case of a sigma depends on its position in the word.
  return lowerText.replaceAll('ς', 'σ');
}
