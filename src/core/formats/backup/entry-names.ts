/** The entry that marks a ZIP archive as a backup. Every version of the format keeps this name. */
export const MANIFEST_ENTRY_NAME = 'offline-novel-reader-backup.json';

export function isBackupArchive(entries: readonly { name: string }[]): boolean {
  return entries.some((entry) => entry.name === MANIFEST_ENTRY_NAME);
}
