import type { TaskOptions } from '../async/checkpoint';
import type { ByteSource } from '../ports/files';

/** Small enough to compare within a frame on an engine without a JIT. */
const COMPARISON_CHUNK_BYTES = 512 * 1024;
const WORD_BYTES = Int32Array.BYTES_PER_ELEMENT;

export function countCommonPrefix<Item>(left: ArrayLike<Item>, right: ArrayLike<Item>): number {
  const maxLength = Math.min(left.length, right.length);
  let length = 0;
  while (length < maxLength && left[length] === right[length]) length += 1;
  return length;
}

export function countCommonSuffix(left: string, right: string): number {
  const maxLength = Math.min(left.length, right.length);
  let length = 0;
  while (length < maxLength && left[left.length - 1 - length] === right[right.length - 1 - length])
    length += 1;
  return length;
}

/** Returns the number of leading bytes that two sources share. */
export async function countCommonBytes(
  left: ByteSource,
  right: ByteSource,
  { checkpoint, onProgress }: TaskOptions,
): Promise<number> {
  const size = Math.min(left.size, right.size);
  for (let offset = 0; offset < size; offset += COMPARISON_CHUNK_BYTES) {
    const length = Math.min(COMPARISON_CHUNK_BYTES, size - offset);
    const chunks = await Promise.all([left.readBytes(offset, length), right.readBytes(offset, length)]);
    const commonLength = countCommonChunkBytes(...chunks);
    if (commonLength < length) return offset + commonLength;
    onProgress?.((offset + length) / size);
    await checkpoint();
  }
  return size;
}

/** Compares whole words first, which takes a quarter of the iterations. */
function countCommonChunkBytes(left: Uint8Array, right: Uint8Array): number {
  const offset = countCommonPrefix(viewAsWords(left), viewAsWords(right)) * WORD_BYTES;
  return offset + countCommonPrefix(left.subarray(offset), right.subarray(offset));
}

function viewAsWords(bytes: Uint8Array): Int32Array {
  const aligned = bytes.byteOffset % WORD_BYTES === 0 ? bytes : new Uint8Array(bytes);
  return new Int32Array(aligned.buffer, aligned.byteOffset, Math.floor(aligned.length / WORD_BYTES));
}
