import { listBookSummaries, NO_FILTER } from '../../../src/store/queries/book-list';
import { listShelves } from '../../../src/store/queries/shelves';
import { books } from '../../../src/store/schema/books';
import { createMemoryFile } from '../../fakes/memory-file-store';
import { createPng } from '../../fixtures/images';
import { generateNovel } from '../../fixtures/novels';
import { createZip } from '../../fixtures/zip';

export const createNovel = (seed) => generateNovel({ seed });
export const createPage = (shade = 0) => createPng(20, 30, [shade, 0, 0]);

/** `contents` maps each entry name to a string or bytes. */
export function createArchive(contents) {
  return createZip(Object.entries(contents).map(([name, content]) => ({ name, content })));
}

/** `contents` maps each path to a string or bytes. */
export function createFiles(contents) {
  return Object.entries(contents).map(([path, content]) => {
    const names = path.split('/');
    return createMemoryFile(names.pop(), content, names);
  });
}

export function importContents(services, contents) {
  return services.importQueue.importFiles(createFiles(contents));
}

export function setImportListener(services, handlers) {
  services.importQueue.setListener({
    onProgress() {},
    onFinish() {},
    confirmUpdate: async () => 'add',
    ...handlers,
  });
}

/** Maps each file name to its status, or to the kind of its refusal. */
export function getResults({ outcomes }) {
  return Object.fromEntries(outcomes.map(({ fileName, status, error }) => [fileName, error?.kind ?? status]));
}

export async function listTitles(services, filter = {}, sort = 'title') {
  const summaries = await listBookSummaries(services.database.orm, { ...NO_FILTER, ...filter }, sort);
  return summaries.map((book) => book.title);
}

export async function listShelfNames(services) {
  return (await listShelves(services.database.orm)).map((shelf) => shelf.name);
}

export function listStoredPaths({ platform }) {
  return [...platform.documents.files.keys(), ...platform.cache.files.keys()].sort();
}

export async function takeSnapshot(services) {
  return { books: await services.database.orm.select().from(books), paths: listStoredPaths(services) };
}
