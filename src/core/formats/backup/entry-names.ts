import type { BookFormat } from '../../book';

/** The entry that marks a ZIP archive as a backup. Every version of the format keeps this name. */
export const MANIFEST_ENTRY_NAME = 'offline-novel-reader-backup.json';

const BOOK_EXTENSIONS: Record<BookFormat, string> = { txt: 'txt', epub: 'epub', comic: 'cbz' };

export function isBackupArchive(entries: readonly { name: string }[]): boolean {
  return entries.some((entry) => entry.name === MANIFEST_ENTRY_NAME);
}

export function getRecordsEntryName(kind: string, batchIndex: number): string {
  return `records/${kind}-${batchIndex}.json`;
}

export function getBookEntryName(book: { id: string; format: BookFormat }): string {
  return `books/${book.id}.${BOOK_EXTENSIONS[book.format]}`;
}

export function getCoverEntryName(book: { id: string }): string {
  return `covers/${book.id}.jpg`;
}

export function getFontEntryName(font: { id: string; extension: string }): string {
  return `fonts/${font.id}.${font.extension}`;
}
