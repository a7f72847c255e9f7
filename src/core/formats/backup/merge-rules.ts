import { findFloorIndex } from '../../binary-search';
import type { BookFormat } from '../../book';

interface BookIdentity {
  id: string;
  format: BookFormat;
  fingerprint: string;
  addedAt: number;
}

interface EditSpan {
  startOffset: number;
  endOffset: number;
  newText: string;
}

/** Tried in order. Two books can share a fingerprint, so `addedAt`, which a restore keeps, breaks the tie. */
const MATCH_KEY_GETTERS: readonly ((book: BookIdentity) => string)[] = [
  (book) => `${book.format} ${book.id}`,
  (book) => `${book.format} ${book.fingerprint} ${book.addedAt}`,
  (book) => `${book.format} ${book.fingerprint}`,
];

/** Pairs the books of a backup one-to-one with local books. Returns the local book for each matched backup id. */
export function matchBooks<LocalBook extends BookIdentity>(
  backupBooks: readonly BookIdentity[],
  localBooks: readonly LocalBook[],
): Map<string, LocalBook> {
  const matches = new Map<string, LocalBook>();
  const unmatchedBooks = new Set(localBooks);
  for (const getKey of MATCH_KEY_GETTERS) {
    const candidatesByKey = groupItems(unmatchedBooks, getKey);
    for (const backupBook of backupBooks) {
      const localBook = matches.has(backupBook.id)
        ? undefined
        : candidatesByKey.get(getKey(backupBook))?.shift();
      if (!localBook) continue;
      matches.set(backupBook.id, localBook);
      unmatchedBooks.delete(localBook);
    }
  }
  return matches;
}

/**
 * Whether the backup's state of a book replaces the local one: its position was saved later, or the local
 * book is an unread import that was made after the backup.
 */
export function isBackupStateNewer(
  backup: { createdAt: number; positionSavedAt: number | null },
  local: { addedAt: number; positionSavedAt: number | null },
): boolean {
  if (local.positionSavedAt === null)
    return backup.positionSavedAt !== null || local.addedAt > backup.createdAt;
  return backup.positionSavedAt !== null && backup.positionSavedAt > local.positionSavedAt;
}

/**
 * Selects the `backupEdits` that neither overlap nor touch a local edit or each other. `localEdits` must be
 * sorted and disjoint. An edit that the book already has is not a conflict.
 */
export function selectMergeableEdits<Edit extends EditSpan>(
  backupEdits: readonly Edit[],
  localEdits: readonly EditSpan[],
): { edits: Edit[]; conflictCount: number } {
  const edits: Edit[] = [];
  let conflictCount = 0;
  for (const edit of [...backupEdits].sort((first, second) => first.startOffset - second.startOffset)) {
    const nearestLocalEdit =
      localEdits[findFloorIndex(localEdits, edit.endOffset, (local) => local.startOffset)];
    const touchedEdit = [nearestLocalEdit, edits.at(-1)].find(
      (other) => other && other.endOffset >= edit.startOffset,
    );
    if (!touchedEdit) edits.push(edit);
    else if (!isSameEdit(touchedEdit, edit)) conflictCount += 1;
  }
  return { edits, conflictCount };
}

export function groupItems<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

function isSameEdit(first: EditSpan, second: EditSpan): boolean {
  return (
    first.startOffset === second.startOffset &&
    first.endOffset === second.endOffset &&
    first.newText === second.newText
  );
}
