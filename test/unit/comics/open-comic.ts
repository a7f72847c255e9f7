import { ComicSession } from '../../../src/library/comics/comic-session';
import type { Services } from '../../../src/library/services';
import { importBook } from '../../support/import-book';
import { createTestServices } from '../../support/test-services';

/** Imports `archive` into an empty library and opens it. */
export async function importAndOpenComic(archive: Uint8Array, platformOverrides = {}) {
  const services: Services = await createTestServices(platformOverrides);
  const bookId: string = await importBook(services, 'Lantern.cbz', archive);
  return { services, bookId, session: await ComicSession.open(services, bookId) };
}
