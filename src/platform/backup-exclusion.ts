import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { getBackupExclusionModule } from '../../modules/backup-exclusion';

/** The document directory holds the books and the database. On Android the manifest disables backup. */
export async function excludeDocumentsFromBackup(): Promise<void> {
  if (Platform.OS === 'ios') await getBackupExclusionModule().excludeDirectory(Paths.document.uri);
}
