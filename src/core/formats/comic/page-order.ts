import type { Checkpoint } from '../../async/checkpoint';
import { createNaturalSortKey } from '../../natural-order';
import { parseEntryName } from './entry-names';

// Both sort before every printable character, so `2` precedes `2 (2)` and `2.5`.
const FILE_SEPARATOR = '\u0001';
const DIRECTORY_SEPARATOR = '\u0002';

/**
 * Returns `entries` in natural order, compared directory by directory.
 * The files of a directory, such as a cover, precede its subdirectories.
 */
export async function sortInPageOrder<Entry extends { name: string }>(
  entries: readonly Entry[],
  checkpoint: Checkpoint,
): Promise<Entry[]> {
  const keyedEntries = [];
  for (const entry of entries) {
    keyedEntries.push({ entry, key: createPageSortKey(entry.name) });
    await checkpoint();
  }
  keyedEntries.sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key));
  return keyedEntries.map(({ entry }) => entry);
}

function createPageSortKey(name: string): string {
  const { directoryNames, stem, extension } = parseEntryName(name);
  const directoryKeys = directoryNames.map((segment) => DIRECTORY_SEPARATOR + createNaturalSortKey(segment));
  const fileKeys = [stem, extension].map((segment) => FILE_SEPARATOR + createNaturalSortKey(segment));
  return [...directoryKeys, ...fileKeys].join('');
}
