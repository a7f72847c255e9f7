import { buf as updateCrc32 } from 'crc-32';

import { AppError } from '../../errors';
import type { ByteSink } from '../../ports/files';
import { concatBytes } from './concat-bytes';
import type { ZipEntry } from './zip-directory';
import { COMPRESSION_METHODS } from './zip-format';
import {
  encodeCentralHeader,
  encodeDataDescriptor,
  encodeEndRecords,
  encodeLocalHeader,
  type StoredEntry,
} from './zip-records';

/** Writes an archive of uncompressed entries as a stream. Await each call before the next. */
export interface ZipWriter {
  /** Appends an entry. `chunks` must total `size` bytes. */
  addEntry(
    name: string,
    size: number,
    chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
  ): Promise<ZipEntry>;
  /** Writes the central directory. Does not close the sink. */
  finishArchive(): Promise<void>;
}

export function createZipWriter(sink: ByteSink): ZipWriter {
  const centralHeaders: Uint8Array[] = [];
  let offset = 0;

  async function writeBytes(bytes: Uint8Array): Promise<void> {
    offset += bytes.length;
    await sink.writeBytes(bytes);
  }

  return {
    async addEntry(name, size, chunks) {
      const nameBytes = new TextEncoder().encode(name);
      const entry: StoredEntry = { nameBytes, headerOffset: offset, size, crc32: 0 };
      await writeBytes(encodeLocalHeader(entry));
      const dataOffset = offset;
      for await (const chunk of chunks) {
        entry.crc32 = updateCrc32(chunk, entry.crc32) >>> 0;
        await writeBytes(chunk);
      }
      if (offset - dataOffset !== size) {
        throw new AppError('file-unreadable', `"${name}" has ${offset - dataOffset} bytes, expected ${size}`);
      }
      await writeBytes(encodeDataDescriptor(entry));
      centralHeaders.push(encodeCentralHeader(entry));
      return {
        name,
        headerOffset: entry.headerOffset,
        compressedSize: size,
        uncompressedSize: size,
        compressionMethod: COMPRESSION_METHODS.stored,
        crc32: entry.crc32,
        isEncrypted: false,
      };
    },

    async finishArchive() {
      const directory = concatBytes(centralHeaders);
      const endRecords = encodeEndRecords(centralHeaders.length, offset, directory.length);
      await writeBytes(concatBytes([directory, endRecords]));
    },
  };
}
