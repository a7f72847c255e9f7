// Prints what the app's importer makes of each file, as one line of JSON for each book.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { createServices, type Services } from '../../src/library/services';
import { openDatabase } from '../../src/store/database';
import { describeError } from '../../src/ui/strings/errors';
import { createFakePlatform } from '../../test/fakes/fake-platform';
import { createInMemorySqlConnection } from '../../test/fakes/in-memory-sql';
import { createNodeFile, createNodeFileStore } from '../../test/fakes/node-file-store';
import { describeBook } from './describe-book';

const USAGE = 'Usage: npm run -s inspect -- [--text] FILE...';

async function withTemporaryLibrary(task: (services: Services) => Promise<void>): Promise<void> {
  const rootDirectory = await mkdtemp(join(tmpdir(), 'inspect-'));
  try {
    const platform = createFakePlatform({
      documents: createNodeFileStore(join(rootDirectory, 'documents')),
      cache: createNodeFileStore(join(rootDirectory, 'cache')),
    });
    const services = await createServices(platform, await openDatabase(await createInMemorySqlConnection()));
    services.events.backgroundTaskFailed.subscribe(console.error);
    await task(services);
  } finally {
    await rm(rootDirectory, { recursive: true, force: true });
  }
}

function describeRefusal(error: unknown) {
  return { refused: describeError(error, 'en'), cause: String(error) };
}

async function inspectFile(services: Services, file: string, includesText: boolean): Promise<void> {
  // npm runs scripts in the project's root, and passes the caller's working directory in INIT_CWD.
  const absolutePath = resolve(process.env.INIT_CWD ?? '.', file);
  const { outcomes } = await services.importQueue.importFiles([createNodeFile(absolutePath)]);
  const hasBooks = outcomes.some((outcome) => outcome.status !== 'refused');
  for (const outcome of outcomes) {
    if (outcome.status === 'refused' && hasBooks) {
      console.error(`${file}: skipped ${outcome.fileName}: ${describeError(outcome.error, 'en')}`);
      continue;
    }
    const description =
      outcome.status === 'refused'
        ? describeRefusal(outcome.error)
        : await describeBook(services, outcome.book.id, includesText).catch(describeRefusal);
    console.log(JSON.stringify({ file, ...description }));
  }
}

async function main(): Promise<void> {
  const { values, positionals: files } = parseArgs({
    options: { text: { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  if (files.length === 0) throw new Error('FILE is missing');
  for (const file of files) {
    await withTemporaryLibrary((services) => inspectFile(services, file, values.text));
  }
}

main().catch((error: unknown) => {
  console.error(`${String(error)}\n${USAGE}`);
  process.exitCode = 1;
});
