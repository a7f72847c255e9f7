import type { Orm } from '../database';
import { books } from '../schema/books';
import { fontFiles } from '../schema/font-files';

/** Lists the records that own files in the document store. */
export async function listFileOwners(orm: Orm): Promise<{ bookIds: string[]; fontPaths: string[] }> {
  const bookRows = await orm.select({ id: books.id }).from(books);
  const fontRows = await orm.select({ path: fontFiles.path }).from(fontFiles);
  return { bookIds: bookRows.map((row) => row.id), fontPaths: fontRows.map((row) => row.path) };
}
