import { expect, test } from '@jest/globals';
import { strFromU8, strToU8, unzipSync } from 'fflate';

import { createMemorySource } from '../../../src/core/files/byte-sources';
import { listZipEntries } from '../../../src/core/formats/zip/zip-directory';
import { encodeCentralHeader, encodeEndRecords } from '../../../src/core/formats/zip/zip-records';
import { createZipWriter } from '../../../src/core/formats/zip/zip-writer';

async function writeArchive() {
  const chunks: Uint8Array[] = [];
  const writer = createZipWriter({ writeBytes: async (bytes) => void chunks.push(bytes) });
  const entries = [
    await writer.addEntry('책/첫째.txt', 9, [strToU8('high '), strToU8('tide')]),
    await writer.addEntry('empty', 0, []),
  ];
  await writer.finishArchive();
  return { entries, archive: Buffer.concat(chunks) };
}

test('writes an archive that another ZIP library reads', async () => {
  const files = unzipSync((await writeArchive()).archive);
  expect(Object.entries(files).map(([name, bytes]) => [name, strFromU8(bytes)])).toEqual([
    ['책/첫째.txt', 'high tide'],
    ['empty', ''],
  ]);
});

test('returns the entries that the central directory lists', async () => {
  const { entries, archive } = await writeArchive();
  expect(await listZipEntries(createMemorySource(archive))).toEqual(entries);
});

test('rejects content that differs from the declared size', async () => {
  const writer = createZipWriter({ async writeBytes() {} });
  await expect(writer.addEntry('short', 5, [new Uint8Array(4)])).rejects.toMatchObject({
    kind: 'file-unreadable',
  });
});

test('records sizes and offsets past 4 GiB', async () => {
  const [headerOffset, size, directoryOffset] = [5 * 2 ** 30, 6 * 2 ** 30, 12 * 2 ** 30];
  const directory = encodeCentralHeader({ nameBytes: strToU8('large'), headerOffset, size, crc32: 7 });
  const tail = Buffer.concat([directory, encodeEndRecords(1, directoryOffset, directory.length)]);
  const sparseSource = {
    size: directoryOffset + tail.length,
    readBytes: async (offset: number, length: number) =>
      Uint8Array.from({ length }, (_, index) => tail[offset + index - directoryOffset] ?? 0),
  };
  expect(await listZipEntries(sparseSource)).toMatchObject([
    { headerOffset, compressedSize: size, uncompressedSize: size },
  ]);
});
