import type { ByteSource } from '../../ports/files';

const SAMPLE_COUNT = 12;
const SAMPLE_BYTES = 4096;

/**
 * Reads evenly spaced samples that include the start and the end of `file`, or all of a small file as one
 * sample. Samples start at even offsets, but may start and end inside a character.
 */
export async function readFileSamples(file: ByteSource): Promise<Uint8Array[]> {
  if (file.size <= SAMPLE_COUNT * SAMPLE_BYTES) return [await file.readBytes(0, file.size)];
  const stride = (file.size - SAMPLE_BYTES) / (SAMPLE_COUNT - 1);
  return Promise.all(
    Array.from({ length: SAMPLE_COUNT }, (_, index) =>
      file.readBytes(2 * Math.ceil((index * stride) / 2), SAMPLE_BYTES),
    ),
  );
}
