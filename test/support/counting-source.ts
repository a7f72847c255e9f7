import type { ByteSource } from '../../src/core/ports/files';

/** A source over `bytes` that counts what is read from it. */
export function createCountingSource(
  bytes: Uint8Array,
): ByteSource & { readCount: number; readByteCount: number } {
  const source = {
    size: bytes.length,
    readCount: 0,
    readByteCount: 0,
    async readBytes(offset: number, length: number) {
      const result = bytes.subarray(offset, offset + length);
      source.readCount += 1;
      source.readByteCount += result.length;
      return result;
    },
  };
  return source;
}
