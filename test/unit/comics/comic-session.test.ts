import { describe, expect, it, jest } from '@jest/globals';

import { toggleComicBookmark } from '../../../src/library/comics/comic-bookmarks';
import { ComicSession } from '../../../src/library/comics/comic-session';
import { createServices } from '../../../src/library/services';
import { openDatabase } from '../../../src/store/database';
import { listBookmarks } from '../../../src/store/queries/bookmarks';
import { getBook, updateBook } from '../../../src/store/queries/books';
import { createFakePlatform } from '../../fakes/fake-platform';
import { createInMemorySqlConnection } from '../../fakes/in-memory-sql';
import { createComic } from '../../fixtures/comics';
import { createJpegHeader } from '../../fixtures/images';
import { createZip } from '../../fixtures/zip';
import { importBook } from '../../support/import-book';
import { importAndOpenComic } from './open-comic';

const STRIP = createZip([{ name: '1.jpg', content: createJpegHeader(690, 31_200) }]);

function getPageIndex(session: ComicSession): number {
  return session.store.getState().position.pageIndex;
}

async function countRowsReadOnOpen(pageCount: number): Promise<number> {
  const connection = await createInMemorySqlConnection();
  const services = await createServices(createFakePlatform(), await openDatabase(connection));
  const bookId = await importBook(services, 'Lantern.cbz', createComic(pageCount));
  const executeStatement = jest.spyOn(connection, 'executeStatement');
  await ComicSession.open(services, bookId);
  return (await Promise.all(executeStatement.mock.results.map(({ value }) => value))).flat().length;
}

describe('opening', () => {
  it('reads as few records for 1,000 pages as for 20', async () => {
    expect(await countRowsReadOnOpen(1000)).toBe(await countRowsReadOnOpen(20));
  });

  it('records the time', async () => {
    const { services, bookId } = await importAndOpenComic(createComic(3));
    expect((await getBook(services.database.orm, bookId)).lastOpenedAt).not.toBeNull();
  });

  it('shows the last page if the stored one is past the end', async () => {
    const { services, bookId } = await importAndOpenComic(createComic(3));
    await updateBook(services.database.orm, bookId, { lastLocator: 'page:17' });
    expect(getPageIndex(await ComicSession.open(services, bookId))).toBe(2);
  });

  it('reports a missing file', async () => {
    const { services, bookId, session } = await importAndOpenComic(createComic(3));
    await services.platform.documents.deletePath(session.book.filePath);
    await expect(ComicSession.open(services, bookId)).rejects.toMatchObject({ kind: 'file-missing' });
  });
});

describe('turning', () => {
  it('loses none of many quick turns, and stops at the last page', async () => {
    const { session } = await importAndOpenComic(createComic(40));
    await Promise.all(Array.from({ length: 41 }, () => session.turnPage(1, false)));
    expect(getPageIndex(session)).toBe(39);
  });

  it('moves by a whole spread in a two-page layout', async () => {
    const { session } = await importAndOpenComic(createComic(6));
    const pageIndexes = [];
    for (const direction of [1, 1, 1, -1] as const) {
      await session.turnPage(direction, true);
      pageIndexes.push(getPageIndex(session));
    }
    expect(pageIndexes).toEqual([1, 3, 5, 3]);
  });

  it('offers no way back after a jump to the current page', async () => {
    const { session } = await importAndOpenComic(createComic(3));
    await session.jumpTo({ pageIndex: 0, offsetY: 0 });
    expect(session.store.getState().returnPosition).toBeNull();
  });

  it('returns to where a series of jumps began', async () => {
    const { session } = await importAndOpenComic(createComic(20));
    await session.turnPage(1, false);
    await session.jumpTo({ pageIndex: 10, offsetY: 0 });
    await session.jumpTo({ pageIndex: 15, offsetY: 0 });
    await session.returnFromJump();
    expect(getPageIndex(session)).toBe(1);
  });
});

describe('the stored position', () => {
  it('is exact inside a strip', async () => {
    const { services, bookId, session } = await importAndOpenComic(STRIP);
    await session.recordScroll({ pageIndex: 0, offsetY: 23_400 });
    await session.close();
    const book = await getBook(services.database.orm, bookId);
    expect(book).toMatchObject({ lastLocator: 'page:0:y:23400', progress: 0.75 });
  });

  it('has a progress of 100% once the end is in view', async () => {
    const { services, bookId, session } = await importAndOpenComic(createComic(2));
    await session.turnPage(1, false);
    session.setEndInView(true);
    await session.close();
    expect(await getBook(services.database.orm, bookId)).toMatchObject({
      lastLocator: 'page:1',
      progress: 1,
    });
  });
});

describe('bookmarks', () => {
  it('can mark several positions in one strip', async () => {
    const { services, bookId, session } = await importAndOpenComic(STRIP);
    for (const offsetY of [1000, 9000]) {
      await session.jumpTo({ pageIndex: 0, offsetY });
      await toggleComicBookmark(services, session, false);
    }
    const bookmarks = await listBookmarks(services.database.orm, bookId);
    expect(bookmarks.map(({ locator }) => locator)).toEqual(['page:0:y:1000', 'page:0:y:9000']);
  });

  it('can be removed from either page of a spread', async () => {
    const { services, bookId, session } = await importAndOpenComic(createComic(6));
    for (const pageIndex of [2, 1]) {
      await session.jumpTo({ pageIndex, offsetY: 0 });
      await toggleComicBookmark(services, session, true);
    }
    expect(await listBookmarks(services.database.orm, bookId)).toEqual([]);
  });
});
