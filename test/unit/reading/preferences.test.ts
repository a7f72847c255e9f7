import { expect, test } from '@jest/globals';

import { resolveUiLanguage } from '../../../src/core/preferences';
import { selectReaderPrefs } from '../../../src/library/preferences-service';
import { generateNovel } from '../../fixtures/novels';
import { importBook } from '../../support/import-book';
import { createTestServices, restartServices } from '../../support/test-services';

async function readPreferencesAfterRestart(services) {
  await services.preferences.flushWrites();
  return (await restartServices(services)).preferences.store.getState();
}

async function createBookWithOwnSize(size) {
  const services = await createTestServices();
  const bookId = await importBook(services, '등대.txt', generateNovel());
  services.preferences.setBookReaderPrefs(bookId, services.preferences.store.getState().reader);
  services.preferences.updateReaderPrefs(bookId, { size });
  return { services, bookId };
}

test('the last value of a slider drag survives a restart', async () => {
  const services = await createTestServices();
  for (let size = 19; size <= 30; size += 1) services.preferences.updateReaderPrefs(null, { size });
  expect((await readPreferencesAfterRestart(services)).reader.size).toBe(30);
});

test('a setting for this book only leaves other books alone', async () => {
  const { services, bookId } = await createBookWithOwnSize(30);
  const preferences = await readPreferencesAfterRestart(services);
  expect([selectReaderPrefs(preferences, bookId).size, selectReaderPrefs(preferences, 'other').size]).toEqual(
    [30, 18],
  );
});

test('turning off "this book only" returns to the global settings', async () => {
  const { services, bookId } = await createBookWithOwnSize(30);
  services.preferences.setBookReaderPrefs(bookId, null);
  expect(selectReaderPrefs(await readPreferencesAfterRestart(services), bookId).size).toBe(18);
});

test('a new install on a dark system starts in Dark', async () => {
  const services = await createTestServices({
    deviceSettings: { getLanguages: () => ['en'], prefersDarkTheme: () => true },
  });
  expect(services.preferences.store.getState().reader.theme).toBe('dark');
});

test.each([
  ['system', ['ja', 'ko', 'en'], 'ko'],
  ['system', ['fr'], 'en'],
  ['en', ['ko'], 'en'],
])('the UI language for the setting %s on a %j device is %s', (setting, deviceLanguages, expected) => {
  expect(resolveUiLanguage(setting, deviceLanguages)).toBe(expected);
});
