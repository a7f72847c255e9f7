import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '../core/ports/sql';

const MAX_CACHED_STATEMENT_COUNT = 64;

/** Adapts a database that an entry point opened with expo-sqlite. */
export function createExpoSqliteConnection(database: SQLiteDatabase): SqlConnection {
  // Preparing and finalizing are half of a query's asynchronous native calls. The order is least recent first.
  const statementsBySql = new Map<string, SQLiteStatement>();

  async function getStatement(sql: string): Promise<SQLiteStatement> {
    const statement = statementsBySql.get(sql) ?? (await database.prepareAsync(sql));
    statementsBySql.delete(sql);
    statementsBySql.set(sql, statement);
    const [oldestSql] = statementsBySql.keys();
    if (oldestSql && statementsBySql.size > MAX_CACHED_STATEMENT_COUNT) await discardStatement(oldestSql);
    return statement;
  }

  async function discardStatement(sql: string): Promise<void> {
    const statement = statementsBySql.get(sql);
    statementsBySql.delete(sql);
    await statement?.finalizeAsync();
  }

  return {
    async executeStatement(sql, parameters) {
      const statement = await getStatement(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } catch (error) {
        // Finalizing a statement that has failed repeats its error.
        await Promise.allSettled([discardStatement(sql)]);
        throw error;
      }
    },
  };
}
