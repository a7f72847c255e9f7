import { describe, expect, test } from '@jest/globals';

import { migrateDatabase } from '../../../src/store/migrate';
import bundledMigrations from '../../../src/store/migrations/bundle.json';
import { createInMemorySqlConnection } from '../../fakes/in-memory-sql';
import { injectAtEveryWrite, recoverConnection } from '../../fakes/write-faults';

/** Applying any part of it twice would fail or show in the data. */
const LATER_MIGRATION = {
  tag: 'later',
  statements: [
    'ALTER TABLE shelves ADD position integer',
    "UPDATE shelves SET name = name || '!', position = 1",
  ],
};

async function migrateWithFault(connection, migrations, fault, writeIndex) {
  fault.failAfter(writeIndex);
  await Promise.race([
    Promise.allSettled([migrateDatabase(fault.wrapConnection(connection), migrations)]),
    fault.killed,
  ]);
  await migrateDatabase(await recoverConnection(connection), migrations);
}

function readSchema(connection) {
  return connection.executeStatement('SELECT sql FROM sqlite_master', []);
}

describe.each(['kill', 'full disk'])('after a %s at any write, the next launch', (faultKind) => {
  test('completes the first migration', async () => {
    const intactConnection = await createInMemorySqlConnection();
    await migrateDatabase(intactConnection);
    const writeCount = await injectAtEveryWrite(faultKind, async (fault, writeIndex) => {
      const connection = await createInMemorySqlConnection();
      await migrateWithFault(connection, bundledMigrations, fault, writeIndex);
      expect(await readSchema(connection)).toEqual(await readSchema(intactConnection));
    });
    expect(writeCount).toBeGreaterThan(10);
  });

  test('applies an upgrade to the stored rows exactly once', async () => {
    const writeCount = await injectAtEveryWrite(faultKind, async (fault, writeIndex) => {
      const connection = await createInMemorySqlConnection();
      await migrateDatabase(connection);
      await connection.executeStatement(
        "INSERT INTO shelves (id, name, created_at) VALUES ('1', '무협', 0)",
        [],
      );
      await migrateWithFault(connection, [...bundledMigrations, LATER_MIGRATION], fault, writeIndex);
      expect(await connection.executeStatement('SELECT name, position FROM shelves', [])).toEqual([
        ['무협!', 1],
      ]);
    });
    expect(writeCount).toBe(4);
  });
});
