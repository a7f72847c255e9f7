export type SqlValue = string | number | null;

/** One SQLite connection. The store never overlaps calls. */
export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  executeStatement(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
}
