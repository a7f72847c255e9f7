import type { ByteSource } from '../../ports/files';

/** The read-ahead doubles for as long as reads stay sequential, as in a search. */
const MIN_READ_AHEAD_BYTES = 128 * 1024;
const MAX_READ_AHEAD_BYTES = 2 * 1024 * 1024;
/** Consecutive entry reads are not exactly adjacent: they overlap, or skip a data descriptor. */
const SEQUENTIAL_TOLERANCE_BYTES = 4096;

/** Turns a sequence of small consecutive reads into a few large ones. Other reads pass through. */
export function createReadAheadSource(source: ByteSource): ByteSource {
  let buffer: { offset: number; bytes: Uint8Array } = { offset: 0, bytes: new Uint8Array() };
  let readAheadBytes = MIN_READ_AHEAD_BYTES;
  let lastEndOffset = -Infinity;
  return {
    size: source.size,
    async readBytes(offset, length) {
      const isSequential = Math.abs(offset - lastEndOffset) <= SEQUENTIAL_TOLERANCE_BYTES;
      lastEndOffset = offset + length;
      const start = offset - buffer.offset;
      if (start >= 0 && start + length <= buffer.bytes.length)
        return buffer.bytes.subarray(start, start + length);
      if (!isSequential) readAheadBytes = MIN_READ_AHEAD_BYTES;
      if (!isSequential || length >= readAheadBytes) return source.readBytes(offset, length);

      const bytes = await source.readBytes(offset, readAheadBytes);
      readAheadBytes = Math.min(readAheadBytes * 2, MAX_READ_AHEAD_BYTES);
      buffer = { offset, bytes };
      return bytes.subarray(0, length);
    },
  };
}
