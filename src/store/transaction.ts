import type { SqlConnection } from '../core/ports/sql';

export async function runSqlTransaction<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.executeStatement('BEGIN IMMEDIATE', []);
  try {
    const result = await task();
    await connection.executeStatement('COMMIT', []);
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and ROLLBACK fails. That must not mask `error`.
    await Promise.allSettled([connection.executeStatement('ROLLBACK', [])]);
    throw error;
  }
}
