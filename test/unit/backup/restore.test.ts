import { describe, expect, test } from '@jest/globals';

import type { Services } from '../../../src/library/services';
import { getBook, updateBook } from '../../../src/store/queries/books';
import {
  addBookmark,
  addEdits,
  COMIC,
  createBackup,
  createSampleLibrary,
  describeLibrary,
  NOVEL,
  repackBackup,
  restoreBytes,
  savePosition,
} from '../../support/backups';
import { importBook } from '../../support/import-book';
import { createTestServices } from '../../support/test-services';

/** Creates a library that has only `NOVEL`, on a clock that stays at `currentTime`. */
async function createDeviceWithNovel(currentTime: number) {
  const services = await createTestServices({
    clock: { now: () => currentTime, async yieldToEventLoop() {} },
  });
  const novelId: string = await importBook(services, 'Local title.txt', NOVEL);
  return { services, novelId };
}

async function createSampleBackup(includesBooks = true) {
  return createBackup((await createSampleLibrary()).services, includesBooks);
}

async function describeNovel(services: Services) {
  return (await describeLibrary(services)).books.find((book) => book.format === 'txt');
}

describe('restoring into an empty app', () => {
  test('every book, position, bookmark, edit, shelf, font and setting is there', async () => {
    const { services: source } = await createSampleLibrary();
    const target = await createTestServices();
    await restoreBytes(target, await createBackup(source));
    expect(await describeLibrary(target)).toEqual(await describeLibrary(source));
  });

  test('records that span several batches are all there', async () => {
    const { services: source, novelId } = await createSampleLibrary();
    await addEdits(
      source,
      novelId,
      Array.from({ length: 450 }, (_, index) => [100 + index * 3, 101 + index * 3, '*']),
    );
    const target = await createTestServices();
    await restoreBytes(target, await createBackup(source));
    expect(await describeNovel(target)).toEqual(await describeNovel(source));
  });

  test('the settings apply without a restart', async () => {
    const target = await createTestServices();
    await restoreBytes(target, await createSampleBackup());
    expect(target.preferences.store.getState()).toMatchObject({
      app: { uiLanguage: 'ko' },
      reader: { theme: 'sage' },
    });
  });

  test('the new device still asks for the notification permission', async () => {
    const source = await createTestServices();
    source.preferences.updateTtsPrefs({ hasRequestedNotificationPermission: true });
    const target = await createTestServices();
    await restoreBytes(target, await createBackup(source));
    expect(target.preferences.store.getState().tts.hasRequestedNotificationPermission).toBe(false);
  });

  test('a backup that another tool compressed is restored', async () => {
    const backup = repackBackup(await createSampleBackup(), {});
    expect(await restoreBytes(await createTestServices(), backup)).toMatchObject({ addedBookCount: 2 });
  });

  test('restoring twice changes nothing more', async () => {
    const backup = await createSampleBackup();
    const target = await createTestServices();
    await restoreBytes(target, backup);
    const expectedLibrary = await describeLibrary(target);
    expect(await restoreBytes(target, backup)).toMatchObject({ addedBookCount: 0, conflictingEditCount: 0 });
    expect(await describeLibrary(target)).toEqual(expectedLibrary);
  });

  test('two books with the same fingerprint stay two books', async () => {
    const { services: source, novelId } = await createSampleLibrary();
    const { fingerprint } = await getBook(source.database.orm, novelId);
    await updateBook(source.database.orm, await importBook(source, 'twin.txt', 'Another text.'), {
      fingerprint,
    });
    const { services: target } = await createDeviceWithNovel(0);
    const summary = await restoreBytes(target, await createBackup(source));
    expect(summary).toMatchObject({ addedBookCount: 2, mergedBookCount: 1 });
  });
});

describe('a book whose file is not in the backup', () => {
  test('is reported as missing its file', async () => {
    const summary = await restoreBytes(await createTestServices(), await createSampleBackup(false));
    expect(summary).toMatchObject({ addedBookCount: 2, missingFileCount: 2 });
  });

  test('is complete once its file is imported again', async () => {
    const { services: source } = await createSampleLibrary();
    const target = await createTestServices();
    await restoreBytes(target, await createBackup(source, false));
    await importBook(target, 'novel.txt', NOVEL);
    await importBook(target, 'comic.cbz', COMIC);
    const expectedBooks = (await describeLibrary(source)).books.map(({ cover, ...book }) => book);
    expect((await describeLibrary(target)).books).toMatchObject(expectedBooks);
  });

  test('is complete once a backup with the books is restored', async () => {
    const { services: source } = await createSampleLibrary();
    const target = await createTestServices();
    await restoreBytes(target, await createBackup(source, false));
    await restoreBytes(target, await createBackup(source, true));
    expect(await describeLibrary(target)).toEqual(await describeLibrary(source));
  });

  test('does not prevent a backup of the other books', async () => {
    const { services: source, comicId } = await createSampleLibrary();
    await source.platform.documents.deletePath((await getBook(source.database.orm, comicId)).filePath);
    const summary = await restoreBytes(await createTestServices(), await createBackup(source));
    expect(summary).toMatchObject({ addedBookCount: 2, missingFileCount: 1 });
  });
});

describe('merging with a book that is already here', () => {
  test('keeps a position that is newer than the backup', async () => {
    const { services, novelId } = await createDeviceWithNovel(0);
    await savePosition(services, novelId, 40, 2000);
    await restoreBytes(services, await createSampleBackup());
    expect(await describeNovel(services)).toMatchObject({ lastLocator: 'offset:40', title: 'Local title' });
  });

  test('replaces a position that is older than the backup', async () => {
    const { services, novelId } = await createDeviceWithNovel(0);
    await savePosition(services, novelId, 900, 10);
    await restoreBytes(services, await createSampleBackup());
    expect(await describeNovel(services)).toMatchObject({ lastLocator: 'offset:500', pageNumber: 4 });
  });

  test('gives an unread book that was imported after the backup its saved title', async () => {
    const { services: source, novelId } = await createDeviceWithNovel(1000);
    await updateBook(source.database.orm, novelId, { title: 'Saved title' });
    const { services: target } = await createDeviceWithNovel(2000);
    await restoreBytes(target, await createBackup(source, false));
    expect(await describeNovel(target)).toMatchObject({ title: 'Saved title' });
  });

  test('keeps the bookmarks of both sides, each once', async () => {
    const { services, novelId } = await createDeviceWithNovel(0);
    await addBookmark(services, novelId, 100);
    await restoreBytes(services, await createSampleBackup());
    await restoreBytes(services, await createSampleBackup());
    expect((await describeNovel(services))?.bookmarks).toMatchObject([
      { locator: 'offset:100' },
      { locator: 'offset:300' },
    ]);
  });

  test('keeps the edits of both sides', async () => {
    const { services, novelId } = await createDeviceWithNovel(0);
    await addEdits(services, novelId, [[60, 62, 'local']]);
    await restoreBytes(services, await createSampleBackup());
    expect((await describeNovel(services))?.edits).toMatchObject([
      { newText: 'lantern' },
      { newText: 'local' },
    ]);
  });

  test('keeps the local edit where two overlap, and reports the conflict', async () => {
    const { services, novelId } = await createDeviceWithNovel(0);
    await addEdits(services, novelId, [[22, 30, 'local']]);
    expect(await restoreBytes(services, await createSampleBackup())).toMatchObject({
      conflictingEditCount: 1,
    });
    expect((await describeNovel(services))?.edits).toMatchObject([{ newText: 'local' }]);
  });

  test('does not add an older copy of a serial that has grown since', async () => {
    const { services, novelId } = await createSampleLibrary();
    const backup = await createBackup(services);
    await updateBook(services.database.orm, novelId, { fingerprint: 'longer-file' });
    expect(await restoreBytes(services, backup)).toMatchObject({ addedBookCount: 0 });
  });

  test('reopens a book that was open at the restored position', async () => {
    const { services, novelId } = await createDeviceWithNovel(0);
    await services.textSessions.acquireSession(novelId).session;
    await restoreBytes(services, await createSampleBackup());
    const session = await services.textSessions.acquireSession(novelId).session;
    expect(session.store.getState().position.locator).toBe('offset:500');
  });
});
