import { createMemoryFile } from '../fakes/memory-file-store';

/** Imports one file with the app's importer and returns the book's id. Rejects if the file is refused. */
export async function importBook(services, fileName, content) {
  const { outcomes } = await services.importQueue.importFiles([createMemoryFile(fileName, content)]);
  if (outcomes[0].status === 'refused') throw outcomes[0].error;
  return outcomes[0].book.id;
}

export async function importAndOpenBook(services, fileName, content) {
  return services.textSessions.acquireSession(await importBook(services, fileName, content)).session;
}
