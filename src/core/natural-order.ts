const NUMBER_WIDTH = 16;
const NUMBER_PATTERN = /(\d+)(\.(?=\d))?/g;
const DIACRITIC_PATTERN = /[\u0300-\u036F]/g;
/** A volume mark that is not a number: 상, 중 or 하, or a Roman numeral. */
const VOLUME_SUFFIX_PATTERN = /[\s([_-](?:[상중하][권편]?|[ivx]+)[)\]]?$/;
const NUMBER_PREFIX_PATTERN = /(?:\s(?:제|vol\.?|volume|book|part))?[\s,#([_-]*$/;

/** Returns `text` in a form that ignores letter case and Unicode normal form. */
export function createSearchKey(text: string): string {
  return text.normalize('NFKC').toLowerCase();
}

/** Returns a key whose code-unit order is the natural order of `text`: 2권, 2.5권, 10권. */
export function createNaturalSortKey(text: string): string {
  const plainText = createSearchKey(text).normalize('NFD').replace(DIACRITIC_PATTERN, '').normalize('NFC');
  // The space after a whole number sorts before the point of a decimal, whatever text follows.
  return plainText.replace(
    NUMBER_PATTERN,
    (_, digits: string, point: string | undefined) => digits.padStart(NUMBER_WIDTH, '0') + (point ?? ' '),
  );
}

export function sortNaturally<Item>(items: readonly Item[], getText: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: createNaturalSortKey(getText(item)) }))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({ item }) => item);
}

/** Returns the prefix of a natural sort key that the volumes of one series share. It may be empty. */
export function getSeriesKey(sortKey: string): string {
  const [beforeNumber = ''] = sortKey.split(/\d/, 1);
  return beforeNumber.replace(VOLUME_SUFFIX_PATTERN, '').replace(NUMBER_PREFIX_PATTERN, '');
}
