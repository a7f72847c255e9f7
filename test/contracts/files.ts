import type { ByteSource, FileStore } from '../../src/core/ports/files';
import { getErrorKind, type Contract } from './contract';
import { readRange, readText, writeText } from './text-files';

export const SOURCE_CONTENT = '0123456789';

/** The subject holds `SOURCE_CONTENT`. */
export const byteSourceContract: Contract<ByteSource> = [
  { name: 'reports its size', run: async (source) => source.size, expected: 10 },
  { name: 'reads a range', run: (source) => readRange(source, 3, 4), expected: '3456' },
  {
    name: 'shortens a range that crosses the end',
    run: (source) => readRange(source, 8, 100),
    expected: '89',
  },
  { name: 'reads nothing past the end', run: (source) => readRange(source, 50, 4), expected: '' },
  {
    name: 'keeps overlapping reads apart',
    run: (source) => Promise.all([readRange(source, 6, 2), readRange(source, 0, 2), readRange(source, 1, 3)]),
    expected: ['67', '01', '123'],
  },
];

export const fileStoreContract: Contract<FileStore> = [
  {
    name: 'appends chunks to a file in new directories',
    async run(store) {
      await writeText(store, 'a/b/file', '등대', '지기');
      return readText(store.openSource('a/b/file'));
    },
    expected: '등대지기',
  },
  {
    name: 'writes only the bytes of a subarray',
    async run(store) {
      const writer = await store.createWriter('a/file');
      await writer.writeBytes(new TextEncoder().encode('abcdef').subarray(2, 4));
      await writer.close();
      return readText(store.openSource('a/file'));
    },
    expected: 'cd',
  },
  {
    name: 'truncates an existing file',
    async run(store) {
      await writeText(store, 'a/file', 'a long text');
      await writeText(store, 'a/file', 'short');
      return readText(store.openSource('a/file'));
    },
    expected: 'short',
  },
  {
    name: 'moves a file into new directories',
    async run(store) {
      await writeText(store, 'a/file', 'text');
      await store.moveFile('a/file', 'b/c/file');
      return { hasSource: await store.hasFile('a/file'), text: await readText(store.openSource('b/c/file')) };
    },
    expected: { hasSource: false, text: 'text' },
  },
  {
    name: 'replaces the target of a move',
    async run(store) {
      await writeText(store, 'a/source', 'new');
      await writeText(store, 'a/target', 'old text');
      await store.moveFile('a/source', 'a/target');
      return readText(store.openSource('a/target'));
    },
    expected: 'new',
  },
  {
    name: 'deletes a file',
    async run(store) {
      await writeText(store, 'a/file', 'text');
      await store.deletePath('a/file');
      return store.hasFile('a/file');
    },
    expected: false,
  },
  {
    name: 'deletes a tree but not a sibling with the same prefix',
    async run(store) {
      await writeText(store, 'books/1/pages/file', 'text');
      await writeText(store, 'books/12/file', 'text');
      await store.deletePath('books/1');
      return [await store.hasFile('books/1/pages/file'), await store.hasFile('books/12/file')];
    },
    expected: [false, true],
  },
  {
    name: 'deletes a missing path without an error',
    run: (store) => getErrorKind(store.deletePath('a/b')),
    expected: null,
  },
  {
    name: 'does not report a directory as a file',
    async run(store) {
      await writeText(store, 'a/b/file', 'text');
      return store.hasFile('a/b');
    },
    expected: false,
  },
  {
    name: 'lists the direct children of a directory',
    async run(store) {
      await writeText(store, 'a/file', 'text');
      await writeText(store, 'a/nested/file', 'text');
      return (await store.listDirectory('a')).sort((left, right) => left.name.localeCompare(right.name));
    },
    expected: [
      { name: 'file', isDirectory: false, size: 4 },
      { name: 'nested', isDirectory: true, size: 0 },
    ],
  },
  { name: 'lists nothing in a missing directory', run: (store) => store.listDirectory('a/b'), expected: [] },
  {
    name: "rejects each use of a missing file with 'file-missing'",
    run: (store) =>
      Promise.all(
        [store.openSource('a/b'), store.moveFile('a/b', 'a/c'), store.getFileUri('a/b')].map(getErrorKind),
      ),
    expected: ['file-missing', 'file-missing', 'file-missing'],
  },
];
