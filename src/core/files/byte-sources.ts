import { AppError } from '../errors';
import type { ByteSource, FileSource } from '../ports/files';

const DEFAULT_CHUNK_BYTES = 2 * 1024 * 1024;

export function createMemorySource(bytes: Uint8Array): ByteSource {
  return {
    size: bytes.length,
    readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

/** Each chunk is read while the previous one is consumed. */
export async function* readChunks(
  source: ByteSource,
  chunkBytes = DEFAULT_CHUNK_BYTES,
): AsyncGenerator<Uint8Array> {
  function startRead(offset: number): Promise<Uint8Array> | null {
    if (offset >= source.size) return null;
    const read = source.readBytes(offset, Math.min(chunkBytes, source.size - offset));
    // A consumer that stops early never awaits this read, and its failure must not count as unhandled.
    void Promise.allSettled([read]);
    return read;
  }

  let offset = 0;
  let pendingRead = startRead(offset);
  while (pendingRead) {
    const chunk = await pendingRead;
    if (chunk.length === 0) {
      throw new AppError(
        'file-unreadable',
        `source ended at offset ${offset}, before its size ${source.size}`,
      );
    }
    offset += chunk.length;
    pendingRead = startRead(offset);
    yield chunk;
  }
}

/** Runs `task` on the opened file and closes the file afterwards. */
export async function withFileSource<Result>(
  openedSource: Promise<FileSource>,
  task: (source: ByteSource) => Promise<Result>,
): Promise<Result> {
  const source = await openedSource;
  try {
    return await task(source);
  } finally {
    source.close();
  }
}
