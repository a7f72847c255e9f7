import { Inflate, Z_SYNC_FLUSH } from 'pako';

import { AppError } from '../../errors';
import { clamp } from '../../math';
import { concatBytes } from './concat-bytes';
import type { ZipEntry } from './zip-directory';

/** The library's fast loop needs 258 free bytes of output. */
const OUTPUT_MARGIN_BYTES = 512;
const MIN_OUTPUT_BUFFER_BYTES = 4 * 1024;
const MAX_OUTPUT_BUFFER_BYTES = 64 * 1024;

/** Returns a function that takes the next compressed bytes of `entry`, and returns the output that they complete. */
export function createInflater(entry: ZipEntry): (input: Uint8Array) => Uint8Array {
  const chunkSize = clamp(
    entry.uncompressedSize + OUTPUT_MARGIN_BYTES,
    MIN_OUTPUT_BUFFER_BYTES,
    MAX_OUTPUT_BUFFER_BYTES,
  );
  const stream = new Inflate({ raw: true, chunkSize });
  const outputChunks: Uint8Array[] = [];
  stream.onData = (chunk) => outputChunks.push(chunk);
  return (input) => {
    if (stream.ended)
      throw new AppError('corrupt-file', `deflate stream of entry "${entry.name}" ends before its data`);
    if (!stream.push(input, Z_SYNC_FLUSH)) {
      throw new AppError('corrupt-file', `invalid deflate data in entry "${entry.name}": ${stream.msg}`);
    }
    return concatBytes(outputChunks.splice(0));
  };
}
