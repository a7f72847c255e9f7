import { deflateRawSync } from 'node:zlib';

import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';

import { AppError } from '../../../src/core/errors';
import { createMemorySource } from '../../../src/core/files/byte-sources';
import { listZipEntries } from '../../../src/core/formats/zip/zip-directory';
import {
  readEntryBytes,
  readEntryChunks,
  readEntryPrefix,
} from '../../../src/core/formats/zip/zip-entry-reader';
import { LIMITS } from '../../../src/core/limits';
import { encodeCp949 } from '../../fixtures/novels';
import { createZip } from '../../fixtures/zip';
import { createCountingSource } from '../../support/counting-source';
import { mutateBytes } from '../../support/mutations';

const READ_OPTIONS = { maxBytes: 64 * 1024 ** 2 };
const LONG_TEXT = Array.from({ length: 200_000 }, (_, index) => (index * index) % 100_003).join(' ');
const ENTRIES = [
  { name: 'deflated.txt', content: 'The tide came in.' },
  { name: 'stored.txt', content: 'The tide went out.', compressionMethod: 0 },
  { name: 'empty.txt', content: '' },
];
const EXPECTED_TEXTS = Object.fromEntries(ENTRIES.map(({ name, content }) => [name, content]));

async function readTexts(archive: Uint8Array): Promise<Record<string, string>> {
  const source = createMemorySource(archive);
  const texts: Record<string, string> = {};
  for (const entry of await listZipEntries(source)) {
    texts[entry.name] = Buffer.from(await readEntryBytes(source, entry, READ_OPTIONS)).toString();
  }
  return texts;
}

describe('reading an archive', () => {
  test.each([
    ['no format extension', {}],
    ['ZIP64 records', { useZip64: true }],
    ['data descriptors', { useDataDescriptors: true }],
    ['a comment that holds an end record signature', { comment: `PK\x05\x06${'x'.repeat(60_000)}` }],
  ])('reads an archive with %s', async (_, options) => {
    expect(await readTexts(createZip(ENTRIES, options))).toEqual(EXPECTED_TEXTS);
  });

  test('reads an archive that has other data before it', async () => {
    expect(await readTexts(Buffer.concat([Buffer.alloc(700), createZip(ENTRIES)]))).toEqual(EXPECTED_TEXTS);
  });

  test.each([0, 8])('reads a large entry with compression method %i', async (compressionMethod) => {
    const texts = await readTexts(createZip([{ name: 'long', content: LONG_TEXT, compressionMethod }]));
    expect(texts.long).toBe(LONG_TEXT);
  });

  test('lists a central directory that spans several reads', async () => {
    const names = Array.from({ length: 9000 }, (_, index) => `episode/${index}.jpg`);
    const archive = createZip(names.map((name) => ({ name, content: '', compressionMethod: 0 })));
    expect((await listZipEntries(createMemorySource(archive))).map(({ name }) => name)).toEqual(names);
  });

  test('reads a prefix without reading the rest of the entry', async () => {
    const archive = createZip([{ name: 'long', content: LONG_TEXT }]);
    const [entry] = await listZipEntries(createMemorySource(archive));
    const source = createCountingSource(archive);
    expect(Buffer.from(await readEntryPrefix(source, entry, 100)).toString()).toBe(LONG_TEXT.slice(0, 100));
    expect(source.readByteCount).toBeLessThan(4096);
  });
});

describe('entry names', () => {
  test.each([
    ['UTF-8 without the flag', Buffer.from('1화/표지.jpg'), '1화/표지.jpg'],
    ['CP949', encodeCp949('똠방/표지.jpg'), '똠방/표지.jpg'],
    ['CP949 that is also valid UTF-8', encodeCp949('1화/1.png'), '1화/1.png'],
    ['accented UTF-8 without the flag', Buffer.from('café.jpg'), 'café.jpg'],
    ['decomposed Hangul', '표지.jpg'.normalize('NFD'), '표지.jpg'],
    ['backslashes', 'one\\two.jpg', 'one/two.jpg'],
    ['more bytes than a typical header', 'n'.repeat(2000), 'n'.repeat(2000)],
  ])('decodes a name with %s', async (_, name, expectedName) => {
    expect(await readTexts(createZip([{ name, content: 'page' }]))).toEqual({ [expectedName]: 'page' });
  });

  test('leaves out directories', async () => {
    expect(await readTexts(createZip([{ name: 'one/', content: '' }]))).toEqual({});
  });
});

describe('invalid input', () => {
  test.each([
    ['password-protected', { isEncrypted: true }],
    ['unsupported-compression', { compressionMethod: 14 }],
    ['corrupt-file', { declaredCrc32: 1 }],
    ['corrupt-file', { declaredSize: 500 }],
    ['unpacked-too-large', { declaredSize: READ_OPTIONS.maxBytes + 1 }],
  ])('rejects with %s for an entry with %j', async (kind, overrides) => {
    await expect(readTexts(createZip([{ ...ENTRIES[0], ...overrides }]))).rejects.toMatchObject({ kind });
  });

  test('rejects a truncated archive', async () => {
    await expect(readTexts(createZip(ENTRIES).subarray(0, -30))).rejects.toMatchObject({
      kind: 'corrupt-file',
    });
  });

  test('rejects an entry count past the limit', async () => {
    const archive = createZip(ENTRIES, { useZip64: true });
    const totalEntryCountOffset = archive.indexOf('PK\x06\x06') + 32;
    archive.writeUInt32LE(LIMITS.archiveEntryCount + 1, totalEntryCountOffset);
    await expect(readTexts(archive)).rejects.toMatchObject({ kind: 'too-many-entries' });
  });

  test('yields nothing of an entry that inflates past its declared size', async () => {
    const source = createMemorySource(
      createZip([{ name: 'bomb', content: Buffer.alloc(2 ** 22), declaredSize: 10 }]),
    );
    const [entry] = await listZipEntries(source);
    await expect(readEntryChunks(source, entry, READ_OPTIONS).next()).rejects.toMatchObject({
      kind: 'corrupt-file',
    });
  });

  test('stops reading an entry whose deflate stream ends long before its data', async () => {
    const content = Buffer.concat([deflateRawSync('tide'), Buffer.alloc(2 ** 23)]);
    const source = createCountingSource(createZip([{ name: 'padded', content, compressionMethod: 0 }]));
    const [entry] = await listZipEntries(source);
    const read = readEntryBytes(source, { ...entry, compressionMethod: 8 }, READ_OPTIONS);
    await expect(read).rejects.toMatchObject({ kind: 'corrupt-file' });
    expect(source.readByteCount).toBeLessThan(2 ** 20);
  });

  test.each([{}, { useZip64: true }])(
    'gives a result or an AppError for a mutated archive with %j',
    (options) =>
      fc.assert(
        fc.asyncProperty(mutateBytes(createZip(ENTRIES, options)), async (archive) => {
          await readTexts(archive).catch((error) => expect(error).toBeInstanceOf(AppError));
        }),
        { numRuns: 600 },
      ),
  );
});
