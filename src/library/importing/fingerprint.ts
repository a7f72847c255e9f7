import { buf as computeCrc32 } from 'crc-32';

import type { ByteSource } from '../../core/ports/files';

const SAMPLE_COUNT = 4;
const SAMPLE_BYTES = 8 * 1024;

/**
 * Returns the size of `source` and the checksums of evenly spaced samples. Equal files have equal
 * fingerprints, but only a comparison of their bytes proves the converse. Stored data depends on this format.
 */
export async function computeFingerprint(source: ByteSource): Promise<string> {
  const lastSampleOffset = Math.max(source.size - SAMPLE_BYTES, 0);
  const samples = await Promise.all(
    Array.from({ length: SAMPLE_COUNT }, (_, index) =>
      source.readBytes(Math.floor((lastSampleOffset * index) / (SAMPLE_COUNT - 1)), SAMPLE_BYTES),
    ),
  );
  const checksums = samples.map((sample) => (computeCrc32(sample) >>> 0).toString(16));
  return [source.size, ...checksums].join('-');
}
