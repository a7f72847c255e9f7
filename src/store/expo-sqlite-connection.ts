import type { SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '../core/ports/sql';

/** Adapts a database that an entry point opened with expo-sqlite. */
export function createExpoSqliteConnection(database: SQLiteDatabase): SqlConnection {
  return {
    async executeStatement(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
