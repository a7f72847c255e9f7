import { createServices } from '../../src/library/services';
import { openDatabase } from '../../src/store/database';
import { createFakePlatform } from '../fakes/fake-platform';
import { createInMemorySqlConnection } from '../fakes/in-memory-sql';

/** Creates the app's services on fake ports and an empty database. */
export async function createTestServices(platformOverrides = {}) {
  return createServices(
    createFakePlatform(platformOverrides),
    await openDatabase(await createInMemorySqlConnection()),
  );
}

/** Creates new services on the same files and database, as a relaunch does. */
export function restartServices(services) {
  return createServices(services.platform, services.database);
}
