import { unzipSync } from 'fflate';

import { readWholeFile } from '../../src/core/files/file-operations';
import type { BackupTask } from '../../src/core/formats/backup/backup-task';
import { createId } from '../../src/core/ids';
import type { PlatformPorts } from '../../src/core/ports/platform';
import { DEFAULT_READER_PREFS, type ReaderPrefs } from '../../src/core/preferences';
import { restoreBackup } from '../../src/library/backup/restore-backup';
import { saveBackup } from '../../src/library/backup/save-backup';
import { shelveBooks } from '../../src/library/collection/shelves';
import { readPreferences } from '../../src/library/preferences-service';
import type { Services } from '../../src/library/services';
import { insertRows, listAllBooks } from '../../src/store/queries/backup';
import { updateBook } from '../../src/store/queries/books';
import { listFontFiles } from '../../src/store/queries/font-files';
import { listShelves } from '../../src/store/queries/shelves';
import { bookmarks } from '../../src/store/schema/bookmarks';
import { chapters } from '../../src/store/schema/chapters';
import { comicPages } from '../../src/store/schema/comic-pages';
import { pageEdits } from '../../src/store/schema/page-edits';
import { createMemoryFile } from '../fakes/memory-file-store';
import { createFont } from '../fixtures/fonts';
import { createPng } from '../fixtures/images';
import { generateNovel } from '../fixtures/novels';
import { createZip } from '../fixtures/zip';
import { importBook } from './import-book';
import { createTestServices } from './test-services';

export const NOVEL = generateNovel({ language: 'en', paragraphsPerChapter: 8 });
export const COMIC = createZip(
  ['1화/a.png', '1화/b.png', '2화/a.png', '2화/b.png'].map((name) => ({ name, content: createPng(20, 30) })),
);
export const UNINTERRUPTED_TASK: BackupTask = { async checkpoint() {} };

export function savePosition(services: Services, bookId: string, offset: number, positionSavedAt: number) {
  const progress = offset / NOVEL.length;
  return updateBook(services.database.orm, bookId, {
    lastLocator: `offset:${offset}`,
    progress,
    positionSavedAt,
  });
}

/** Stores edits of `NOVEL`, each given as `[startOffset, endOffset, newText]`. */
export async function addEdits(services: Services, bookId: string, edits: [number, number, string][]) {
  const rows = edits.map(([startOffset, endOffset, newText]) => ({
    id: createId(),
    bookId,
    encoding: 'utf-8' as const,
    sectionIndex: 0,
    startOffset,
    endOffset,
    originalText: NOVEL.slice(startOffset, endOffset),
    newText,
    savedAt: 1,
  }));
  await insertRows(services.database.orm, 'edits', rows);
  await updateBook(services.database.orm, bookId, { hasEdits: true });
}

export function addBookmark(services: Services, bookId: string, offset: number) {
  const position = {
    locator: `offset:${offset}`,
    encoding: 'utf-8' as const,
    progress: offset / NOVEL.length,
  };
  const excerpt = NOVEL.slice(offset, offset + 20);
  return insertRows(services.database.orm, 'bookmarks', [
    { id: createId(), bookId, kind: 'manual', ...position, excerpt, createdAt: 1 },
  ]);
}

/** Creates a library with one record of every kind that a backup holds. */
export async function createSampleLibrary(platformOverrides: Partial<PlatformPorts> = {}) {
  const services = await createTestServices(platformOverrides);
  const novelId: string = await importBook(services, 'novel.txt', NOVEL);
  const comicId: string = await importBook(services, 'comic.cbz', COMIC);
  const { font } = await services.fonts.importFont(createMemoryFile('harbour.ttf', createFont()));
  await updateBook(services.database.orm, novelId, {
    title: '../등대 "100%"',
    lastOpenedAt: 900,
    pageNumber: 4,
  });
  await savePosition(services, novelId, 500, 1000);
  await addEdits(services, novelId, [[20, 25, 'lantern']]);
  await addBookmark(services, novelId, 300);
  await shelveBooks(services, [novelId], 'Sea stories');
  services.preferences.updateAppPrefs({ uiLanguage: 'ko', librarySort: 'title' });
  services.preferences.updateTtsPrefs({ rate: 1.4 });
  services.preferences.updateReaderPrefs(null, { fontId: font.id, theme: 'sage' });
  services.preferences.setBookReaderPrefs(novelId, { ...DEFAULT_READER_PREFS, fontId: font.id, size: 24 });
  await services.preferences.flushWrites();
  return { services, novelId, comicId };
}

/** Saves a backup and returns the file that reaches the exporter. */
export async function createBackup(services: Services, includesBooks = true): Promise<Uint8Array> {
  const { cache, fileExporter } = services.platform;
  let backupPath = '';
  fileExporter.exportFile = async ({ cachePath }) => {
    backupPath = cachePath;
    return true;
  };
  await saveBackup(services, { includesBooks, destination: 'save' }, UNINTERRUPTED_TASK);
  return readWholeFile(cache, backupPath);
}

export function restoreBytes(services: Services, backup: Uint8Array | string, task = UNINTERRUPTED_TASK) {
  return restoreBackup(services, createMemoryFile('backup.zip', backup), task);
}

/** Repacks `backup` with valid CRCs. `changes` maps an entry name to its new content, or to null to omit it. */
export function repackBackup(
  backup: Uint8Array,
  changes: Record<string, string | Uint8Array | null>,
): Uint8Array {
  const entries = Object.entries({ ...unzipSync(backup), ...changes });
  return createZip(entries.flatMap(([name, content]) => (content === null ? [] : { name, content })));
}

export function readEntryText(backup: Uint8Array, entryName: string): string {
  return new TextDecoder().decode(unzipSync(backup)[entryName]);
}

function omitKeys<Row extends object, Key extends string>(row: Row, ...keys: Key[]): Omit<Row, Key> {
  const entries = Object.entries(row).filter(([key]) => !keys.includes(key as Key));
  return Object.fromEntries(entries) as Omit<Row, Key>;
}

/** Returns everything that is stored, with each id and path replaced by what it refers to. */
export async function describeLibrary({ platform, database }: Services) {
  const { orm } = database;
  const fonts = await listFontFiles(orm);
  const shelves = await listShelves(orm);
  const { readerByBookId, ...preferences } = await readPreferences(platform, database);
  const bookmarkRows = await orm.select().from(bookmarks);
  const editRows = await orm.select().from(pageEdits).orderBy(pageEdits.startOffset);
  const pageRows = await orm.select().from(comicPages);
  const chapterRows = await orm.select().from(chapters);

  async function describeFile(path: string | null) {
    if (path === null || !(await platform.documents.hasFile(path))) return null;
    return Buffer.from(await readWholeFile(platform.documents, path)).toString('base64');
  }
  function describePrefs(prefs: ReaderPrefs | undefined) {
    return (
      prefs && { ...prefs, fontId: fonts.find((font) => font.id === prefs.fontId)?.name ?? prefs.fontId }
    );
  }
  function describeRows<Row extends { bookId: string }>(rows: Row[], bookId: string) {
    return rows.filter((row) => row.bookId === bookId).map((row) => omitKeys(row, 'id', 'bookId'));
  }

  const books = (await listAllBooks(orm)).map(async (book) => ({
    ...omitKeys(book, 'id', 'rowId', 'filePath', 'coverPath', 'shelfId'),
    file: await describeFile(book.filePath),
    cover: await describeFile(book.coverPath),
    shelfName: shelves.find((shelf) => shelf.id === book.shelfId)?.name,
    display: describePrefs(readerByBookId[book.id]),
    bookmarks: describeRows(bookmarkRows, book.id),
    edits: describeRows(editRows, book.id),
    pages: describeRows(pageRows, book.id),
    episodes: book.format === 'comic' ? describeRows(chapterRows, book.id) : [],
  }));
  const fontFiles = fonts.map(async (font) => ({
    ...omitKeys(font, 'id', 'path'),
    file: await describeFile(font.path),
  }));
  return {
    books: await Promise.all(books),
    fonts: await Promise.all(fontFiles),
    shelfNames: shelves.map((shelf) => shelf.name),
    preferences: { ...preferences, reader: describePrefs(preferences.reader) },
  };
}
