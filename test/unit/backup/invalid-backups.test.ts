import { beforeAll, describe, expect, test } from '@jest/globals';
import fc from 'fast-check';
import { unzipSync } from 'fflate';

import { MANIFEST_ENTRY_NAME } from '../../../src/core/formats/backup/entry-names';
import { createMemoryFileStore } from '../../fakes/memory-file-store';
import { createZip } from '../../fixtures/zip';
import {
  COMIC,
  createBackup,
  createSampleLibrary,
  describeLibrary,
  NOVEL,
  readEntryText,
  repackBackup,
  restoreBytes,
} from '../../support/backups';
import { createTestServices } from '../../support/test-services';

type LibraryDescription = Awaited<ReturnType<typeof describeLibrary>>;

const REFUSAL_KINDS = ['backup-damaged', 'backup-too-new', 'not-a-backup'];

let backup: Uint8Array;
let novelId: string;
let sourceLibrary: LibraryDescription;
let emptyLibrary: LibraryDescription;

beforeAll(async () => {
  const sample = await createSampleLibrary();
  novelId = sample.novelId;
  backup = await createBackup(sample.services);
  sourceLibrary = await describeLibrary(sample.services);
  emptyLibrary = await describeLibrary(await createTestServices());
});

async function restoreIntoEmptyApp(bytes: Uint8Array | string) {
  const documents = createMemoryFileStore();
  const services = await createTestServices({ documents });
  const errorKind: string | null = await restoreBytes(services, bytes).then(
    () => null,
    (error) => error.kind,
  );
  return { errorKind, library: await describeLibrary(services), paths: [...documents.files.keys()] };
}

function replaceInEntry(entryName: string, searchValue: string | RegExp, replacement: string): Uint8Array {
  return repackBackup(backup, {
    [entryName]: readEntryText(backup, entryName).replace(searchValue, replacement),
  });
}

function findEntryName(prefix: string): string {
  return Object.keys(unzipSync(backup)).find((name) => name.startsWith(prefix))!;
}

function flipBit(offset: number, bitIndex = 0): Uint8Array {
  return backup.map((byte, index) => (index === offset ? byte ^ (1 << bitIndex) : byte));
}

describe('a refused backup changes nothing and says why', () => {
  test.each<[string, string, () => Uint8Array | string]>([
    ['an empty file', 'not-a-backup', () => ''],
    ['a novel', 'not-a-backup', () => NOVEL],
    ['a comic', 'not-a-backup', () => COMIC],
    [
      'a newer version',
      'backup-too-new',
      () => repackBackup(backup, { [MANIFEST_ENTRY_NAME]: '{"version":2}' }),
    ],
    ['a truncated file', 'backup-damaged', () => backup.subarray(0, backup.length / 2)],
    ['a changed byte in a book', 'backup-damaged', () => flipBit(Buffer.from(backup).indexOf('Chapter 3'))],
    [
      'a missing book file',
      'backup-damaged',
      () => repackBackup(backup, { [findEntryName('books/')]: null }),
    ],
    [
      'a missing batch of edits',
      'backup-damaged',
      () => repackBackup(backup, { 'records/edits-0.json': null }),
    ],
    [
      'a font that is not one',
      'backup-damaged',
      () => repackBackup(backup, { [findEntryName('fonts/')]: NOVEL }),
    ],
    ['invalid JSON', 'backup-damaged', () => replaceInEntry('records/books-0.json', '[', '')],
    [
      'an invalid locator',
      'backup-damaged',
      () => replaceInEntry('records/books-0.json', 'offset:500', 'page:5'),
    ],
    [
      'a record without a book',
      'backup-damaged',
      () => replaceInEntry('records/edits-0.json', novelId, 'other'),
    ],
    [
      'a path as an image type',
      'backup-damaged',
      () => replaceInEntry('records/pages-0.json', '"png"', '"/../x"'),
    ],
    [
      'a decompression bomb',
      'backup-damaged',
      () => repackBackup(backup, { [findEntryName('covers/')]: new Uint8Array(4e6) }),
    ],
  ])('%s: %s', async (_name, errorKind, createFile) => {
    expect(await restoreIntoEmptyApp(createFile())).toEqual({ errorKind, library: emptyLibrary, paths: [] });
  });

  test('damage in a file that the library already has is still reported', async () => {
    const { services } = await createSampleLibrary();
    const damagedBackup = flipBit(Buffer.from(backup).indexOf('Chapter 3'));
    await expect(restoreBytes(services, damagedBackup)).rejects.toMatchObject({ kind: 'backup-damaged' });
  });
});

test('an id in a backup never becomes a path', async () => {
  const replaceId = (text: string) => text.replaceAll(novelId, '../../escaped');
  const entries = Object.entries(unzipSync(backup)).map(([name, content]) => ({
    name: replaceId(name),
    content: name.endsWith('.json') ? replaceId(readEntryText(backup, name)) : content,
  }));
  const { library, paths } = await restoreIntoEmptyApp(createZip(entries));
  expect(library).toEqual(sourceLibrary);
  expect(paths.join()).not.toContain('escaped');
});

describe('fuzzing', () => {
  test('after any flipped bit a backup is either restored exactly or refused', async () => {
    // Uniform offsets mostly hit file content, so half of them are drawn from the central directory.
    const offsets = fc.oneof(
      fc.nat(backup.length - 1),
      fc.integer({ min: backup.length - 800, max: backup.length - 1 }),
    );
    await fc.assert(
      fc.asyncProperty(offsets, fc.nat(7), async (offset, bitIndex) => {
        const { errorKind, library } = await restoreIntoEmptyApp(flipBit(offset, bitIndex));
        expect([null, ...REFUSAL_KINDS]).toContain(errorKind);
        expect(library).toEqual(errorKind === null ? sourceLibrary : emptyLibrary);
      }),
      { numRuns: 80 },
    );
  });

  test('with any value in any field a backup is either restored or refused without a change', async () => {
    const entryNames = Object.keys(unzipSync(backup)).filter((name) => name.endsWith('.json'));
    const values = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.constantFrom(0, 1, -1, '', '__proto__', null));
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...entryNames),
        fc.nat(),
        values,
        async (entryName, fieldSeed, value) => {
          const json = readEntryText(backup, entryName);
          const fieldIndex = fieldSeed % json.split('":').length;
          let visitedCount = 0;
          const mutated = JSON.parse(json, (_key, original) =>
            visitedCount++ === fieldIndex ? value : original,
          );
          const result = await restoreIntoEmptyApp(
            repackBackup(backup, { [entryName]: JSON.stringify(mutated) }),
          );
          expect([null, ...REFUSAL_KINDS]).toContain(result.errorKind);
          if (result.errorKind !== null) expect(result).toMatchObject({ library: emptyLibrary, paths: [] });
        },
      ),
      { numRuns: 80 },
    );
  });
});
