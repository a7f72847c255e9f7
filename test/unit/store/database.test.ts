import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from '@jest/globals';

import { openDatabase } from '../../../src/store/database';
import { migrateDatabase } from '../../../src/store/migrate';
import bundledMigrations from '../../../src/store/migrations/bundle.json';
import { shelves } from '../../../src/store/schema/books';
import { createInMemorySqlConnection } from '../../fakes/in-memory-sql';

const MIGRATIONS_DIRECTORY = join(__dirname, '../../../src/store/migrations');

function insertShelf(orm, name) {
  return orm.insert(shelves).values({ id: name, name, createdAt: 0 }).run();
}

async function listShelfNames(database) {
  return (await database.orm.select().from(shelves)).map((shelf) => shelf.name);
}

test('the shipped migrations are the generated SQL files', () => {
  const sqlFiles = readdirSync(MIGRATIONS_DIRECTORY).filter((name) => name.endsWith('.sql'));
  const expectedSql = sqlFiles.map((name) =>
    readFileSync(join(MIGRATIONS_DIRECTORY, name), 'utf8')
      .replace(/\s*--> statement-breakpoint\s*/g, '')
      .trim(),
  );
  expect(bundledMigrations.map(({ statements }) => statements.join(''))).toEqual(expectedSql);
});

test('opening a database again keeps its rows', async () => {
  const connection = await createInMemorySqlConnection();
  await insertShelf((await openDatabase(connection)).orm, '무협');
  expect(await listShelfNames(await openDatabase(connection))).toEqual(['무협']);
});

test('a database from a newer version is refused', async () => {
  const connection = await createInMemorySqlConnection();
  await migrateDatabase(connection, [...bundledMigrations, { tag: 'future', statements: [] }]);
  await expect(openDatabase(connection)).rejects.toMatchObject({ kind: 'database-too-new' });
});

test('a failed transaction does not roll back a write that was issued while it ran', async () => {
  const database = await openDatabase(await createInMemorySqlConnection());
  let concurrentWrite;
  const transaction = database.runTransaction(async (orm) => {
    concurrentWrite = insertShelf(database.orm, 'kept');
    await insertShelf(orm, 'rolled back');
    throw new Error('transaction failed');
  });
  await expect(transaction).rejects.toThrow('transaction failed');
  await concurrentWrite;
  expect(await listShelfNames(database)).toEqual(['kept']);
});
