import { openDatabaseAsync } from 'expo-sqlite';

import { AppError } from '../../src/core/errors';
import type { SqlConnection } from '../../src/core/ports/sql';
import { createExpoSqliteConnection } from '../../src/store/expo-sqlite-connection';

const DATABASE_NAME = 'library.db';
/** A page that is being reloaded releases its lock well within this time. */
const LOCK_TIMEOUT_MS = 2000;

/** Holds a lock until the page closes. The web build of expo-sqlite cannot share its files between tabs. */
function acquireTabLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(DATABASE_NAME, { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        resolve();
        return new Promise(() => {});
      })
      .catch((cause) =>
        reject(new AppError('database-in-use', `lock "${DATABASE_NAME}" is held`, { cause })),
      );
  });
}

export function createBrowserDatabaseOpener(): () => Promise<SqlConnection> {
  let hasTabLock = false;
  return async () => {
    if (!hasTabLock) await acquireTabLock();
    hasTabLock = true;
    return createExpoSqliteConnection(await openDatabaseAsync(DATABASE_NAME));
  };
}
