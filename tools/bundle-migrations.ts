// Collects the SQL files that drizzle-kit generates into one JSON module that every bundler can import.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const MIGRATIONS_DIRECTORY = join(__dirname, '../src/store/migrations');

function readMigrationFile(fileName: string): string {
  return readFileSync(join(MIGRATIONS_DIRECTORY, fileName), 'utf8');
}

const journal: { entries: { tag: string }[] } = JSON.parse(readMigrationFile('meta/_journal.json'));
const migrations = journal.entries.map(({ tag }) => ({
  tag,
  statements: readMigrationFile(`${tag}.sql`)
    .split('--> statement-breakpoint')
    .map((statement) => statement.trim()),
}));
writeFileSync(join(MIGRATIONS_DIRECTORY, 'bundle.json'), `${JSON.stringify(migrations, null, 2)}\n`);
