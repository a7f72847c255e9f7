import { Inflate, inflateSync } from 'fflate';

import { AppError } from '../../errors';
import { concatBytes } from './concat-bytes';
import type { ZipEntry } from './zip-directory';

/** No deflate block needs this much input for its first output. The library would buffer it without bound. */
const MAX_INPUT_BYTES_WITHOUT_OUTPUT = 256 * 1024;

/** Takes the next compressed bytes of an entry, and returns the output that they complete. */
export type Inflater = (input: Uint8Array) => Uint8Array;

export function createStreamingInflater(entry: ZipEntry): Inflater {
  const outputChunks: Uint8Array[] = [];
  const stream = new Inflate((chunk) => outputChunks.push(chunk));
  let inputBytesWithoutOutput = 0;
  return (input) => {
    runInflate(entry, () => stream.push(input));
    const output = concatBytes(outputChunks.splice(0));
    inputBytesWithoutOutput = output.length > 0 ? 0 : inputBytesWithoutOutput + input.length;
    if (inputBytesWithoutOutput > MAX_INPUT_BYTES_WITHOUT_OUTPUT) {
      throw new AppError('corrupt-file', `deflate stream of entry "${entry.name}" ends before its data`);
    }
    return output;
  };
}

/** Inflates the whole entry with its last input. A small entry then needs none of a stream's large buffers. */
export function createOneShotInflater(entry: ZipEntry): Inflater {
  const inputChunks: Uint8Array[] = [];
  let inputBytes = 0;
  return (input) => {
    inputChunks.push(input);
    inputBytes += input.length;
    if (inputBytes < entry.compressedSize) return new Uint8Array();
    // The extra byte reveals an entry that inflates past its declared size.
    const out = new Uint8Array(entry.uncompressedSize + 1);
    return runInflate(entry, () => inflateSync(concatBytes(inputChunks), { out }));
  };
}

function runInflate<Result>(entry: ZipEntry, inflate: () => Result): Result {
  try {
    return inflate();
  } catch (error) {
    throw new AppError('corrupt-file', `invalid deflate data in entry "${entry.name}"`, { cause: error });
  }
}
