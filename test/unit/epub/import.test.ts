import { describe, expect, test } from '@jest/globals';

import { listZipEntries } from '../../../src/core/formats/zip/zip-directory';
import { LIMITS } from '../../../src/core/limits';
import { analyzeEpubBook, isEpubArchive } from '../../../src/library/formats/epub-book';
import { createMemoryFile } from '../../fakes/memory-file-store';
import { createEpubEntries, type EpubOptions } from '../../fixtures/epub';
import { createPng } from '../../fixtures/images';
import { createZip, type ZipFixtureEntry } from '../../fixtures/zip';
import { createCountingSource } from '../../support/counting-source';
import { createTestServices } from '../../support/test-services';
import { openFile, skipCheckpoint } from './epub-test-support';

const PNG = createPng(20, 30, [10, 80, 160]);
const AES_ALGORITHM = 'http://www.w3.org/2001/04/xmlenc#aes128-cbc';

function createEntries(options: Partial<EpubOptions> = {}): ZipFixtureEntry[] {
  return createEpubEntries({ chapters: [{ title: 'One', body: '<p>The tide came in.</p>' }], ...options });
}

async function analyzeFile(file) {
  const imageProcessor = { createThumbnail: async () => createMemoryFile('cover.jpg', 'thumbnail') };
  const entries = await listZipEntries(file);
  expect(isEpubArchive(entries)).toBe(true);
  return analyzeEpubBook(await createTestServices({ imageProcessor }), file, entries, {
    bookId: 'book',
    checkpoint: skipCheckpoint,
  });
}

function analyzeEntries(entries: ZipFixtureEntry[]) {
  return analyzeFile(createCountingSource(createZip(entries)));
}

function alterChapterEntry(overrides: Partial<ZipFixtureEntry>): ZipFixtureEntry[] {
  return createEntries().map((entry) =>
    entry.name === 'OEBPS/chapter-1.xhtml' ? { ...entry, ...overrides } : entry,
  );
}

function createEncryptedEntries(algorithm: string, path: string): ZipFixtureEntry[] {
  const content = `<encryption><enc:EncryptedData><enc:EncryptionMethod Algorithm="${algorithm}"/>
    <enc:CipherData><enc:CipherReference URI="${path}"/></enc:CipherData></enc:EncryptedData></encryption>`;
  return [...createEntries(), { name: 'META-INF/encryption.xml', content }];
}

describe('the package', () => {
  test.each([
    ['no identifier', createEntries()],
    ['no container file', createEntries().filter(({ name }) => name !== 'META-INF/container.xml')],
    ['an enclosing directory', createEntries().map((entry) => ({ ...entry, name: `book/${entry.name}` }))],
    ['a spine item that is missing', createEntries({ itemrefs: '<itemref idref="missing"/>' })],
    ['an obfuscated font', createEncryptedEntries('http://www.idpf.org/2008/embedding', 'OEBPS/font.dat')],
  ])('opens with %s', async (_, entries) => {
    expect(await analyzeEntries(entries)).toMatchObject({
      title: 'The Lighthouse',
      fields: { format: 'epub', lastLocator: 'spine:0:offset:0' },
    });
  });

  test.each([
    ['\n Salt &amp;\t bread ', 'Salt & bread'],
    ['Unknown', null],
  ])('reads the title %j as %j', async (title, expectedTitle) => {
    expect((await analyzeEntries(createEntries({ title }))).title).toBe(expectedTitle);
  });

  test('takes the language from the text, not from the package', async () => {
    const entries = createEntries({ language: 'en', chapters: [{ body: '<p>밀물이 들어왔다.</p>' }] });
    expect((await analyzeEntries(entries)).fields.language).toBe('ko');
  });

  test.each([
    ['EPUB 3', { manifest: '<item id="a" href="a.png" media-type="image/png" properties="cover-image"/>' }],
    [
      'EPUB 2',
      {
        metadata: '<meta name="cover" content="a"/>',
        manifest: '<item id="a" href="a.png" media-type="image/png"/>',
      },
    ],
    [
      'a cover page',
      { metadata: '<meta name="cover" content="c0"/>', chapters: [{ body: '<img src="a.png"/>' }] },
    ],
  ])('stores the cover of %s', async (_, options) => {
    const { fields } = await analyzeEntries(createEntries({ ...options, files: { 'a.png': PNG } }));
    expect(fields.coverPath).toBe('books/book/cover.jpg');
  });

  test('reads less than 1 MB of a 100 MB book for its card and first page', async () => {
    const video = {
      name: 'OEBPS/video.mp4',
      content: Buffer.alloc(100e6),
      compressionMethod: 0,
      declaredCrc32: 0,
    };
    const file = createCountingSource(createZip([...createEntries(), video]));
    await analyzeFile(file);
    expect((await (await openFile(file)).loadSection(0)).text).toBe('The tide came in.\n');
    expect(file.readByteCount).toBeLessThan(1e6);
  });
});

describe('refusals', () => {
  test.each([
    ['declared encryption', createEncryptedEntries(AES_ALGORITHM, 'OEBPS/chapter-1.xhtml'), 'drm-protected'],
    [
      'undeclared encryption',
      alterChapterEntry({ content: Uint8Array.from({ length: 4096 }, (_, index) => index * 167) }),
      'drm-protected',
    ],
    ['a password', alterChapterEntry({ isEncrypted: true }), 'password-protected'],
    ['an empty spine', createEntries({ chapters: [] }), 'corrupt-file'],
    [
      'a chapter past the size limit',
      alterChapterEntry({ declaredSize: LIMITS.markupEntryBytes + 1 }),
      'unpacked-too-large',
    ],
    [
      'a chapter that inflates past its size',
      alterChapterEntry({ content: ' '.repeat(2 ** 22), declaredSize: 100 }),
      'corrupt-file',
    ],
  ])('refuses a book with %s', async (_, entries, kind) => {
    await expect(analyzeEntries(entries)).rejects.toMatchObject({ kind });
  });
});

describe('fixed layout', () => {
  const fixedLayoutOptions = {
    metadata: '<meta property="rendition:layout">pre-paginated</meta>',
    chapters: [{ body: '<img src="1.png"/>' }, { body: '<svg><image href="2.png"/></svg>' }],
    files: { '1.png': PNG, '2.png': PNG },
  };

  test.each([
    ['ltr', 'paged'],
    ['rtl', 'manga'],
  ])('opens a sequence of images with direction %s as a comic in %s mode', async (direction, readingMode) => {
    const spineAttributes = `page-progression-direction="${direction}"`;
    const { fields } = await analyzeEntries(createEntries({ ...fixedLayoutOptions, spineAttributes }));
    expect(fields).toMatchObject({ format: 'comic', readingMode });
  });

  test('keeps a picture book with text in the text reader', async () => {
    const chapters = [{ body: '<img src="1.png"/>' }, { body: '<img src="2.png"/><p>The tide came in.</p>' }];
    expect((await analyzeEntries(createEntries({ ...fixedLayoutOptions, chapters }))).fields.format).toBe(
      'epub',
    );
  });
});
