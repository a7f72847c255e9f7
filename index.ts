import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';

import { excludeDocumentsFromBackup } from './src/platform/backup-exclusion';
import { createPhonePlatform } from './src/platform/phone-platform';
import { createApp } from './src/shell/create-app';
import { createExpoSqliteConnection } from './src/store/expo-sqlite-connection';

const DATABASE_NAME = 'library.db';

async function openSqlConnection() {
  await excludeDocumentsFromBackup();
  return createExpoSqliteConnection(await openDatabaseAsync(DATABASE_NAME));
}

export function createPhoneApp() {
  return createApp({ ...createPhonePlatform(), openSqlConnection });
}

registerRootComponent(createPhoneApp());
