import { readChunks } from '../../files/byte-sources';
import type { ByteSource } from '../../ports/files';

const SAMPLE_COUNT = 12;
const SAMPLE_BYTES = 4096;
/** More than the longest novels have. */
const NON_ASCII_SEARCH_BYTES = 8 * 1024 * 1024;
const SEARCH_CHUNK_BYTES = 256 * 1024;

/**
 * Reads evenly spaced samples that include the start and the end of `file`, or all of a small file as one
 * sample. Samples start at even offsets, but may start and end inside a character.
 */
export async function readFileSamples(file: ByteSource): Promise<Uint8Array[]> {
  if (file.size <= SAMPLE_COUNT * SAMPLE_BYTES) return [await file.readBytes(0, file.size)];
  const stride = (file.size - SAMPLE_BYTES) / (SAMPLE_COUNT - 1);
  const samples = await Promise.all(
    Array.from({ length: SAMPLE_COUNT }, (_, index) =>
      file.readBytes(2 * Math.ceil((index * stride) / 2), SAMPLE_BYTES),
    ),
  );
  if (samples.some((sample) => findNonAsciiWord(sample) >= 0)) return samples;

  // The encoding of an English book may show in a single "é".
  const offset = await findNonAsciiOffset(file);
  if (offset === null) return samples;
  return [...samples, await file.readBytes(Math.max(offset - SAMPLE_BYTES / 4, 0), SAMPLE_BYTES)];
}

async function findNonAsciiOffset(file: ByteSource): Promise<number | null> {
  let chunkOffset = 0;
  for await (const chunk of readChunks(file, SEARCH_CHUNK_BYTES)) {
    const index = findNonAsciiWord(chunk);
    if (index >= 0) return chunkOffset + index;
    chunkOffset += chunk.length;
    if (chunkOffset >= NON_ASCII_SEARCH_BYTES) break;
  }
  return null;
}

/** Returns the byte index of the first 32-bit word that has a non-ASCII byte, or -1. */
function findNonAsciiWord(bytes: Uint8Array): number {
  const words = new Int32Array(new Uint8Array(bytes).buffer, 0, bytes.length >> 2);
  const wordCount = words.length;
  for (let index = 0; index < wordCount; index += 1) {
    if ((words[index] as number) & 0x80808080) return index * words.BYTES_PER_ELEMENT;
  }
  return -1;
}
