import { expect, test } from '@jest/globals';

import { sweepStrayFiles } from '../../../src/library/collection/sweep-stray-files';
import { fontFiles } from '../../../src/store/schema/font-files';
import { importBook } from '../../support/import-book';
import { createTestServices, restartServices } from '../../support/test-services';
import { createPage, listStoredPaths } from './support';

test('a launch deletes the files that no record points to, and keeps the others', async () => {
  const services = await createTestServices();
  const { documents, cache } = services.platform;
  const bookId = await importBook(services, 'page.png', createPage());
  await services.database.orm
    .insert(fontFiles)
    .values({ id: 'kept', name: 'Kept', path: 'fonts/kept.ttf', fingerprint: '', importedAt: 0 });
  documents.files.set('fonts/kept.ttf', new Uint8Array());
  cache.files.set(`books/${bookId}/images/0.png`, new Uint8Array());
  const expectedPaths = listStoredPaths(services);

  const strayPaths = [
    'books/gone/source-a',
    `books/${bookId}/source-old`,
    `books/${bookId}/cover.jpg.a.partial`,
    'fonts/gone.ttf',
    'staging/a',
  ];
  for (const path of strayPaths) documents.files.set(path, new Uint8Array());
  for (const path of ['temporary/export.txt', 'books/gone/images/0.png'])
    cache.files.set(path, new Uint8Array());

  await sweepStrayFiles(await restartServices(services));
  expect(listStoredPaths(services)).toEqual(expectedPaths);
});

test('the sweep keeps the files of a running task', async () => {
  const services = await createTestServices();
  await services.platform.documents.createWriter('books/new/source-a.b.partial');
  await services.platform.cache.createWriter('temporary/export.txt');

  await sweepStrayFiles(services);
  expect(listStoredPaths(services)).toEqual(['books/new/source-a.b.partial', 'temporary/export.txt']);
});
