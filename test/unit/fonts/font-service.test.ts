import { describe, expect, jest, test } from '@jest/globals';

import { AppError } from '../../../src/core/errors';
import { DEFAULT_FONT_ID, DEFAULT_READER_PREFS, SYSTEM_FONT_ID } from '../../../src/core/preferences';
import type { Services } from '../../../src/library/services';
import { FONTS_DIRECTORY } from '../../../src/library/storage-paths';
import { createMemoryFile } from '../../fakes/memory-file-store';
import { createFont } from '../../fixtures/fonts';
import { importBook } from '../../support/import-book';
import { createTestServices, restartServices } from '../../support/test-services';

function importFont(services: Services, content: Uint8Array | string = createFont()) {
  return services.fonts.importFont(createMemoryFile('harbour.ttf', content));
}

async function createServicesWithFont() {
  const services = await createTestServices();
  const { font } = await importFont(services);
  return { services, font };
}

async function expectNoFonts(services: Services) {
  expect(await services.fonts.listImportedFonts()).toEqual([]);
  expect(await services.platform.documents.listDirectory(FONTS_DIRECTORY)).toEqual([]);
}

describe('choosing a font', () => {
  test.each([
    ['ko', 'Gowun Batang'],
    ['en', 'serif'],
  ] as const)('the default for a book in %s is %s', async (language, family) => {
    const { fonts } = await createTestServices();
    expect(await fonts.loadFontFamily(DEFAULT_FONT_ID, language)).toBe(family);
  });

  test('a font of another platform falls back to the system font', async () => {
    const { fonts } = await createTestServices();
    expect(await fonts.loadFontFamily('system:Palatino', 'en')).toBe('System');
  });

  test('after a restart an imported font is registered once, on first use', async () => {
    const { services, font } = await createServicesWithFont();
    const registerFont = jest.spyOn(services.platform.fonts, 'registerFont');
    const { fonts } = await restartServices(services);
    expect(registerFont).not.toHaveBeenCalled();

    const [family] = await Promise.all([fonts.loadFontFamily(font.id, 'en'), fonts.listImportedFonts()]);
    expect(registerFont.mock.calls).toEqual([[family, `memory:${font.path}`]]);
  });

  test('a missing font file falls back to the system font', async () => {
    const { services, font } = await createServicesWithFont();
    await services.platform.documents.deletePath(font.path);
    const { fonts } = await restartServices(services);
    expect(await fonts.loadFontFamily(font.id, 'en')).toBe('System');
  });
});

describe('importing a font', () => {
  test('a font without a name takes the name of its file', async () => {
    const { font } = await importFont(await createTestServices(), createFont({ names: [] }));
    expect(font.name).toBe('harbour.ttf');
  });

  test('two fonts with one name get different families', async () => {
    const { services } = await createServicesWithFont();
    await importFont(services, createFont({ tables: { gasp: Buffer.alloc(8) } }));
    const families = (await services.fonts.listImportedFonts()).map((font) => font.family);
    expect(new Set(families).size).toBe(2);
  });

  test('the same file again gives the existing font', async () => {
    const { services, font } = await createServicesWithFont();
    expect(await importFont(services)).toEqual({ font, isDuplicate: true });
    expect(await services.platform.documents.listDirectory(FONTS_DIRECTORY)).toHaveLength(1);
  });

  test('the same file again repairs a font whose file is missing', async () => {
    const { services, font } = await createServicesWithFont();
    await services.platform.documents.deletePath(font.path);
    const restarted = await restartServices(services);
    expect(await restarted.fonts.listImportedFonts()).toMatchObject([{ id: font.id, family: null }]);

    await importFont(restarted);
    expect(await restarted.fonts.listImportedFonts()).toMatchObject([
      { id: font.id, family: expect.any(String) },
    ]);
  });

  test('a file that is not a font leaves nothing', async () => {
    const services = await createTestServices();
    await expect(importFont(services, 'not a font')).rejects.toMatchObject({ kind: 'invalid-font' });
    await expectNoFonts(services);
  });

  test('a font that the system cannot register leaves nothing', async () => {
    const services = await createTestServices();
    jest
      .spyOn(services.platform.fonts, 'registerFont')
      .mockRejectedValue(new AppError('invalid-font', 'rejected'));
    await expect(importFont(services)).rejects.toMatchObject({ kind: 'invalid-font' });
    await expectNoFonts(services);
  });
});

describe('deleting a font', () => {
  test('removes its record and its file', async () => {
    const { services, font } = await createServicesWithFont();
    await services.fonts.deleteFont(font.id);
    await expectNoFonts(services);
  });

  test('changes the global setting to the system font', async () => {
    const { services, font } = await createServicesWithFont();
    services.preferences.updateReaderPrefs(null, { fontId: font.id });
    await services.fonts.deleteFont(font.id);
    expect(services.preferences.store.getState().reader.fontId).toBe(SYSTEM_FONT_ID);
  });

  test('changes only the book that uses it', async () => {
    const { services, font } = await createServicesWithFont();
    const bookId = await importBook(services, 'note.txt', 'The keeper lit the lamp.');
    services.preferences.setBookReaderPrefs(bookId, { ...DEFAULT_READER_PREFS, fontId: font.id });
    await services.fonts.deleteFont(font.id);
    expect(services.preferences.store.getState()).toMatchObject({
      reader: { fontId: DEFAULT_FONT_ID },
      readerByBookId: { [bookId]: { fontId: SYSTEM_FONT_ID } },
    });
  });
});
