import { AppError } from '../errors';
import type { ByteSource, FileSource } from '../ports/files';

const DEFAULT_CHUNK_BYTES = 2 * 1024 * 1024;

export function createMemorySource(bytes: Uint8Array): ByteSource {
  return {
    size: bytes.length,
    readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

export async function* readChunks(
  source: ByteSource,
  chunkBytes = DEFAULT_CHUNK_BYTES,
): AsyncGenerator<Uint8Array> {
  for (let offset = 0; offset < source.size;) {
    const chunk = await source.readBytes(offset, Math.min(chunkBytes, source.size - offset));
    if (chunk.length === 0) {
      throw new AppError(
        'file-unreadable',
        `source ended at offset ${offset}, before its size ${source.size}`,
      );
    }
    offset += chunk.length;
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
