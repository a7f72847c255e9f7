import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { createSerialQueue } from '../core/async/serial-queue';
import { toAppError } from '../core/errors';
import type { SqlConnection, SqlValue } from '../core/ports/sql';
import { migrateDatabase } from './migrate';
import { runSqlTransaction } from './transaction';

export type Orm = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

export interface Database {
  /** Runs single statements. They wait for a running transaction, so never await one inside a transaction. */
  readonly orm: Orm;
  /** Runs `task` atomically and exclusively. `task` must use the `Orm` that it receives. */
  runTransaction<Result>(task: (orm: Orm) => Promise<Result>): Promise<Result>;
}

// WAL with synchronous=NORMAL keeps the database consistent after a kill, without an fsync per page turn.
const CONNECTION_PRAGMAS = [
  'foreign_keys = ON',
  'locking_mode = EXCLUSIVE',
  'journal_mode = WAL',
  'synchronous = NORMAL',
];

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  for (const pragma of CONNECTION_PRAGMAS) await connection.executeStatement(`PRAGMA ${pragma}`, []);
  await migrateDatabase(connection);

  const enqueue = createSerialQueue();
  const transactionOrm = createOrm((sql, parameters) => connection.executeStatement(sql, parameters));
  return {
    orm: createOrm((sql, parameters) => enqueue(() => connection.executeStatement(sql, parameters))),
    async runTransaction(task) {
      try {
        return await enqueue(() => runSqlTransaction(connection, () => task(transactionOrm)));
      } catch (error) {
        throw toAppError(error);
      }
    },
  };
}

function createOrm(executeStatement: SqlConnection['executeStatement']): Orm {
  return drizzle(
    async (sql, parameters: SqlValue[], method) => {
      const rows = await executeStatement(sql, parameters);
      // For 'get' the proxy driver expects one row, or undefined, although its type says array.
      return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
    },
    // The driver reads `casing` only from its third argument.
    undefined,
    { casing: 'snake_case' },
  );
}
