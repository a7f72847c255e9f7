import { createInMemorySqlConnection } from '../../fakes/in-memory-sql';
import { registerNativeModule } from './module-registry';

let connection = null;

export function resetDatabase(): void {
  connection = null;
}

class NativeDatabase {
  async initAsync() {
    connection ??= await createInMemorySqlConnection();
  }

  async prepareAsync(statement: NativeStatement, sql: string) {
    statement.sql = sql;
  }
}

/** Like the native statement, `runAsync` returns the first row and `getAllAsync` the remaining ones. */
class NativeStatement {
  sql = '';
  private rows: unknown[][] = [];

  async runAsync(_database: NativeDatabase, parametersByIndex: object) {
    this.rows = await connection.executeStatement(this.sql, Object.values(parametersByIndex));
    return { lastInsertRowId: 0, changes: 0, firstRowValues: this.rows[0] ?? [] };
  }

  async getAllAsync() {
    return this.rows.slice(1);
  }

  async getColumnNamesAsync() {
    return [];
  }

  async finalizeAsync() {}
}

registerNativeModule('ExpoSQLite', {
  defaultDatabaseDirectory: '/mock/document/SQLite',
  async ensureDatabasePathExistsAsync() {},
  NativeDatabase,
  NativeStatement,
});
