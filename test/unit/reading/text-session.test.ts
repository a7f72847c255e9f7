import { expect, test } from '@jest/globals';

import { layOutOriginPage } from '../../../src/core/layout/paginator';
import { PageNavigator } from '../../../src/library/reading/page-navigator';
import { getBook } from '../../../src/store/queries/books';
import { generateNovel } from '../../fixtures/novels';
import { importAndOpenBook, importBook } from '../../support/import-book';
import { createTypesetter } from '../../support/test-layout';
import { createTestServices, restartServices } from '../../support/test-services';

async function openNovel(options = { chapterCount: 40 }) {
  const services = await createTestServices();
  const session = await importAndOpenBook(services, '등대.txt', generateNovel(options));
  const typesetter = createTypesetter(session.store.getState().document);
  const pageNavigator = new PageNavigator(
    session,
    typesetter,
    await layOutOriginPage(typesetter, session.store.getState().anchor),
  );
  session.setPageNumber(1);
  return { services, session, pageNavigator };
}

test('turns that come faster than pages are measured all count', async () => {
  const { session, pageNavigator } = await openNovel();
  await Promise.all([1, 1, 1, -1, 1].map((direction) => pageNavigator.turnPage(direction)));
  expect(session.store.getState().pageNumber).toBe(4);
});

test('an app that is killed without closing the book reopens at the last page', async () => {
  const { services, session, pageNavigator } = await openNovel();
  await pageNavigator.turnPage(1);
  await pageNavigator.turnPage(1);
  await session.flushPosition();

  const reopenedSession = await (await restartServices(services)).textSessions.acquireSession(session.bookId)
    .session;
  expect(reopenedSession.store.getState()).toMatchObject({
    anchor: session.store.getState().anchor,
    pageNumber: 3,
  });
});

test('turning back on the first page changes nothing', async () => {
  const { pageNavigator } = await openNovel();
  await pageNavigator.turnPage(-1);
  expect(pageNavigator.store.getState().pageIndex).toBe(0);
});

test('the last page is 100%', async () => {
  const { services, session, pageNavigator } = await openNovel({ chapterCount: 1 });
  while (pageNavigator.store.getState().current.nextStart) await pageNavigator.turnPage(1);
  await session.flushPosition();
  expect((await getBook(services.database.orm, session.bookId)).progress).toBe(1);
});

test('the way back after several jumps leads to where reading stopped', async () => {
  const { session, pageNavigator } = await openNovel();
  await pageNavigator.turnPage(1);
  const { anchor } = session.store.getState();
  await session.jumpToProgress(0.5);
  await session.jumpToProgress(0.9);
  await session.returnFromJump();
  expect(session.store.getState()).toMatchObject({ anchor, pageNumber: 2, returnTarget: null });
});

test('a failed change leaves the open book as it was', async () => {
  const { session } = await openNovel();
  const { book, layoutRequest } = session.store.getState();
  await expect(session.changeText(() => Promise.reject(new Error('write failed')))).rejects.toThrow(
    'write failed',
  );
  expect(session.store.getState().book).toBe(book);
  expect(session.store.getState().layoutRequest).toBe(layoutRequest);
});

test('two screens share one session of a book', async () => {
  const { services, session } = await openNovel();
  expect(await services.textSessions.acquireSession(session.bookId).session).toBe(session);
});

test('a book whose file is gone reports the missing file', async () => {
  const services = await createTestServices();
  const bookId = await importBook(services, '등대.txt', generateNovel());
  await services.platform.documents.deletePath((await getBook(services.database.orm, bookId)).filePath);
  await expect(services.textSessions.acquireSession(bookId).session).rejects.toMatchObject({
    kind: 'file-missing',
  });
});

test('the library is notified of a move only if it changes the whole percent', async () => {
  const { services, session } = await openNovel();
  const notifiedProgresses = [];
  for (const progress of [0.505, 0.508, 0.515]) {
    const unsubscribe = services.events.booksChanged.subscribe(() => notifiedProgresses.push(progress));
    await session.jumpToProgress(progress);
    await session.flushPosition();
    unsubscribe();
  }
  expect(notifiedProgresses).toEqual([0.505, 0.515]);
});
