import initSqlJs from 'sql.js';

import type { SqlConnection, SqlValue } from '../../src/core/ports/sql';

export interface InMemorySqlConnection extends SqlConnection {
  /** Returns the database file. This closes and reopens the connection, which resets its pragmas. */
  exportDatabase(): Uint8Array;
}

/** Real SQLite in memory: empty, or loaded from the file content `databaseBytes`. */
export async function createInMemorySqlConnection(
  databaseBytes?: Uint8Array,
): Promise<InMemorySqlConnection> {
  const { Database } = await initSqlJs();
  const database = new Database(databaseBytes);
  return {
    async executeStatement(sql, parameters) {
      const statement = database.prepare(sql, parameters);
      try {
        const rows: SqlValue[][] = [];
        while (statement.step()) rows.push(statement.get() as SqlValue[]);
        return rows;
      } finally {
        statement.free();
      }
    },
    exportDatabase: () => database.export(),
  };
}
