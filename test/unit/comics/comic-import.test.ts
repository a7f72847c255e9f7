import { describe, expect, it } from '@jest/globals';

import { readWholeFile } from '../../../src/core/files/file-operations';
import { getBook } from '../../../src/store/queries/books';
import { listChapters } from '../../../src/store/queries/chapters';
import { listComicImagePaths, listComicPages } from '../../../src/store/queries/comic-pages';
import { createMemoryFile } from '../../fakes/memory-file-store';
import { createPageEntries, RIGHT_TO_LEFT_INFO } from '../../fixtures/comics';
import { createJpegHeader, createPng } from '../../fixtures/images';
import { createZip, type ZipFixtureEntry } from '../../fixtures/zip';
import { importBook } from '../../support/import-book';
import { createTestServices } from '../../support/test-services';

const PAGE = createPng(4, 6);

function createEntries(...names: (string | Uint8Array)[]): ZipFixtureEntry[] {
  return names.map((name) => ({ name, content: PAGE }));
}

function createSizedEntries(...sizes: [width: number, height: number][]): ZipFixtureEntry[] {
  return sizes.map(([width, height], index) => ({
    name: `${index}.jpg`,
    content: createJpegHeader(width, height),
  }));
}

async function importComic(entries: ZipFixtureEntry[], { zipOptions = {}, platformOverrides = {} } = {}) {
  const services = await createTestServices(platformOverrides);
  const { orm } = services.database;
  const bookId = await importBook(services, 'Lantern.cbz', createZip(entries, zipOptions));
  return {
    services,
    book: await getBook(orm, bookId),
    pageNames: await listComicImagePaths(orm, bookId),
    pages: await listComicPages(orm, bookId, 0, entries.length),
    episodes: await listChapters(orm, bookId),
  };
}

describe('page order', () => {
  it.each([
    ['numbers by value, in any letter case', ['p1.png', 'P2.png', 'p010.png']],
    ['directories 2, 2 (2) and 2.5', ['2/1.png', '2 (2)/1.png', '2.5/1.png', '10/1.png']],
    ['inserted pages after the page that they follow', ['7.png', '7 (2).png', '7-1.png', '7a.png', '8.png']],
    ['a cover before the directories beside it', ['cover.png', 'chapter 1/1.png']],
  ])('puts %s in order', async (_, expectedNames) => {
    const { pageNames } = await importComic(createEntries(...expectedNames).reverse());
    expect(pageNames).toEqual(expectedNames);
  });
});

describe('page selection', () => {
  it('ignores hidden files, thumbnails, empty entries and files that are not images', async () => {
    const { pageNames } = await importComic([
      ...createEntries('1.png', '__MACOSX/1.png', '._1.png', '.cache/2.png', 'folder.tbn'),
      { name: '3.png', content: '' },
      { name: 'credits.txt', content: 'Drawn on the night ferry.' },
    ]);
    expect(pageNames).toEqual(['1.png']);
  });

  it('knows an image by its content, whatever its name', async () => {
    const { pages } = await importComic(createEntries('1.jpg', '2', '3.dat'));
    expect(pages.map((page) => page.imageType)).toEqual(['png', 'png', 'png']);
  });

  it('keeps pages whose names start with ./ or ../', async () => {
    const { pageNames } = await importComic(createEntries('./1.png', '../2.png'));
    expect(pageNames).toEqual(['./1.png', '../2.png']);
  });

  it('keeps a placeholder where a page is damaged', async () => {
    const { pages } = await importComic([
      ...createEntries('1.png', '3.png'),
      { name: '2.png', content: '404' },
    ]);
    expect(pages.map((page) => page.imageType)).toEqual(['png', null, 'png']);
  });

  it('reads CP949 names', async () => {
    const { pageNames } = await importComic(createEntries(Buffer.from('1\xc8\xad/1.png', 'latin1')));
    expect(pageNames).toEqual(['1화/1.png']);
  });

  it('reads an archive with data descriptors', async () => {
    const { pages } = await importComic(createEntries('1.png'), { zipOptions: { useDataDescriptors: true } });
    expect(pages).toMatchObject([{ imageType: 'png', width: 4, height: 6 }]);
  });

  it('makes one comic of several selected images', async () => {
    const services = await createTestServices();
    const files = ['10.png', '2.png', '1.png'].map((name) => createMemoryFile(name, PAGE));
    const { outcomes } = await services.importQueue.importFiles(files);
    const pageNames = await listComicImagePaths(services.database.orm, outcomes[0].book.id);
    expect(pageNames).toEqual(['1.png', '2.png', '10.png']);
  });
});

describe('refusals', () => {
  it.each<[string, ZipFixtureEntry]>([
    ['no-images', { name: 'notes.nfo', content: 'Nothing was drawn.' }],
    ['password-protected', { name: '1.png', content: PAGE, isEncrypted: true }],
    ['unsupported-compression', { name: '1.png', content: PAGE, compressionMethod: 14 }],
    ['image-too-large', { name: '1.jpg', content: createJpegHeader(20_000, 20_000) }],
    ['unpacked-too-large', { name: '1.png', content: PAGE, declaredSize: 2 ** 31 }],
  ])('names the cause %s', async (kind, entry) => {
    await expect(importComic([entry])).rejects.toMatchObject({ kind });
  });
});

describe('initial reading mode', () => {
  it.each<[string, string, ZipFixtureEntry[]]>([
    ['paged', 'printed pages', createPageEntries(3)],
    ['manga', 'a right-to-left ComicInfo.xml', [...createPageEntries(3), RIGHT_TO_LEFT_INFO]],
    ['webtoon', 'slices of a strip', createSizedEntries([690, 1600], [690, 1600], [690, 400])],
    ['webtoon', 'one strip between two banners', createSizedEntries([690, 900], [690, 31_200], [690, 300])],
  ])('is %s for %s', async (expectedMode, _, entries) => {
    expect((await importComic(entries)).book.readingMode).toBe(expectedMode);
  });

  it('reads a ComicInfo.xml that is in UTF-16 and in a directory', async () => {
    const info = {
      name: 'v1/comicinfo.XML',
      content: Buffer.from(`\uFEFF${RIGHT_TO_LEFT_INFO.content}`, 'utf16le'),
    };
    expect((await importComic([...createPageEntries(1), info])).book.readingMode).toBe('manga');
  });
});

describe('episodes', () => {
  it('lists each directory without the one that holds them all', async () => {
    const { episodes } = await importComic(
      createEntries('등불/표지.png', '등불/1화/1.png', '등불/1화/2.png', '등불/2화/1.png'),
    );
    expect(episodes).toMatchObject([
      { title: '1화', startOffset: 1 },
      { title: '2화', startOffset: 3 },
    ]);
  });

  it('lists none for a comic in one directory', async () => {
    expect((await importComic(createEntries('v1/1.png', 'v1/2.png'))).episodes).toEqual([]);
  });
});

describe('two-page spreads', () => {
  it('leaves the cover and a wide page alone', async () => {
    const { pages } = await importComic(
      createSizedEntries([4, 6], [4, 6], [4, 6], [4, 6], [8, 6], [4, 6], [4, 6]),
    );
    expect(pages.map((page) => page.spreadIndex)).toEqual([0, 1, 1, 2, 3, 4, 4]);
  });
});

describe('cover', () => {
  function importWithFailingThumbnail(message: string) {
    const imageProcessor = { createThumbnail: () => Promise.reject(new Error(message)) };
    return importComic(createPageEntries(1), { platformOverrides: { imageProcessor } });
  }

  it('is a small thumbnail of the top of a strip', async () => {
    const { services, book } = await importComic(createSizedEntries([690, 31_200]));
    const thumbnail = await readWholeFile(services.platform.documents, book.coverPath as string);
    expect(JSON.parse(Buffer.from(thumbnail).toString())).toMatchObject({
      region: { x: 0, y: 0, width: 690, height: 1035 },
      targetWidth: 360,
    });
  });

  it('is left out if the first image cannot be decoded', async () => {
    expect((await importWithFailingThumbnail('decoding failed')).book.coverPath).toBeNull();
  });

  it('fails the import if storage is full', async () => {
    await expect(importWithFailingThumbnail('ENOSPC')).rejects.toMatchObject({ kind: 'storage-full' });
  });
});
