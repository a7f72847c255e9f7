import { AppError } from '../core/errors';
import type { SqlConnection } from '../core/ports/sql';
import bundledMigrations from './migrations/bundle.json';
import { runSqlTransaction } from './transaction';

export interface Migration {
  tag: string;
  statements: string[];
}

/** Applies each pending migration in its own transaction. `user_version` counts the applied ones. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly Migration[] = bundledMigrations,
): Promise<void> {
  const rows = await connection.executeStatement('PRAGMA user_version', []);
  const appliedCount = Number(rows[0]?.[0]);
  if (appliedCount > migrations.length) {
    throw new AppError(
      'database-too-new',
      `user_version ${appliedCount} exceeds the migration count ${migrations.length}`,
    );
  }

  for (const [index, migration] of migrations.entries()) {
    if (index < appliedCount) continue;
    await runSqlTransaction(connection, async () => {
      for (const statement of migration.statements) await connection.executeStatement(statement, []);
      await connection.executeStatement(`PRAGMA user_version = ${index + 1}`, []);
    });
  }
}
