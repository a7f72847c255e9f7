import { createMemoryFile } from '../fakes/memory-file-store';

/** Imports one file with the app's importer and returns the book's id. Rejects if the file is refused. */
export function importBook(services, fileName, content) {
  return services.importQueue.importFile(createMemoryFile(fileName, content));
}

export async function importAndOpenBook(services, fileName, content) {
  return services.textSessions.acquireSession(await importBook(services, fileName, content)).session;
}
