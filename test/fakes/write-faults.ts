import { AppError } from '../../src/core/errors';

const SQL_WRITE_PATTERN = /^\s*(insert|update|delete|create|alter|commit|pragma user_version =)/i;

/**
 * Stops the wrapped stores and connections at one chosen write.
 * - 'full disk': that write and every later one that needs space is rejected.
 * - 'kill': that write and every later call never completes, so no clean-up code runs.
 */
export class WriteFault {
  hasOccurred = false;
  /** Resolves when a kill occurs. */
  killed = new Promise((resolve) => (this.resolveKilled = resolve));
  remainingWriteCount = Infinity;

  constructor(kind) {
    this.kind = kind;
  }

  /** Lets `writeCount` more writes succeed. */
  failAfter(writeCount) {
    this.remainingWriteCount = writeCount;
  }

  wrapStore(store) {
    const guardWrite =
      (operation, needsSpace = true) =>
      async (...parameters) => {
        const isDiskFull = await this.countWrite();
        if (isDiskFull && needsSpace) throw new AppError('storage-full', 'injected fault');
        return operation(...parameters);
      };
    return {
      ...store,
      createWriter: guardWrite(async (path) => {
        const writer = await store.createWriter(path);
        return { writeBytes: guardWrite(writer.writeBytes), close: guardWrite(writer.close) };
      }),
      moveTemporaryFile: guardWrite(store.moveTemporaryFile),
      moveFile: guardWrite(store.moveFile),
      deletePath: guardWrite(store.deletePath, false),
    };
  }

  wrapConnection(connection) {
    return {
      executeStatement: async (sql, parameters) => {
        await this.haltIfKilled();
        if (SQL_WRITE_PATTERN.test(sql) && (await this.countWrite()))
          throw new Error('database or disk is full');
        return connection.executeStatement(sql, parameters);
      },
    };
  }

  /** Resolves with whether the disk is full. */
  async countWrite() {
    this.hasOccurred ||= this.remainingWriteCount === 0;
    this.remainingWriteCount -= 1;
    await this.haltIfKilled();
    return this.hasOccurred;
  }

  async haltIfKilled() {
    if (!this.hasOccurred || this.kind !== 'kill') return;
    this.resolveKilled();
    await new Promise(() => {});
  }
}

/** Discards an open transaction, as SQLite does when it opens the database of a killed process. */
export async function recoverConnection(connection) {
  await Promise.allSettled([connection.executeStatement('ROLLBACK', [])]);
  return connection;
}

/** Calls `runAttempt` with a fault at the first write, then the second, and so on. Resolves with the write count. */
export async function injectAtEveryWrite(kind, runAttempt) {
  for (let writeIndex = 0; ; writeIndex += 1) {
    const fault = new WriteFault(kind);
    await runAttempt(fault, writeIndex);
    if (!fault.hasOccurred) return writeIndex;
  }
}
