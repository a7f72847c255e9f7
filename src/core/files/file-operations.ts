import type { TaskOptions } from '../async/checkpoint';
import { createId } from '../ids';
import type { ByteSink, ExternalFile, FileStore } from '../ports/files';
import { readChunks, withFileSource } from './byte-sources';

/** Suffix of a file that is still being written. One that remains after a restart is garbage. */
export const PARTIAL_FILE_SUFFIX = '.partial';

/** Writes to a temporary name and then renames, so that `path` never holds partial content. */
export async function writeFileAtomically(
  store: FileStore,
  path: string,
  writeContent: (sink: ByteSink) => Promise<void>,
): Promise<void> {
  const partialPath = `${path}.${createId()}${PARTIAL_FILE_SUFFIX}`;
  try {
    const writer = await store.createWriter(partialPath);
    try {
      await writeContent(writer);
    } catch (writeError) {
      // A failure to close must not mask the write error.
      await Promise.allSettled([writer.close()]);
      throw writeError;
    }
    await writer.close();
    await store.moveFile(partialPath, path);
  } catch (error) {
    await store.deletePath(partialPath);
    throw error;
  }
}

/** Reads a whole file. Only for files that are known to be small. */
export function readWholeFile(store: FileStore, path: string): Promise<Uint8Array> {
  return withFileSource(store.openSource(path), (source) => source.readBytes(0, source.size));
}

/** Puts `file` at `path`: moves a temporary copy, and copies a user's original in chunks. */
export async function storeExternalFile(
  store: FileStore,
  file: ExternalFile,
  path: string,
  options?: TaskOptions,
): Promise<void> {
  if (file.temporaryUri !== null) return store.moveTemporaryFile(file.temporaryUri, path, options);

  await withFileSource(file.openSource(), (source) =>
    writeFileAtomically(store, path, async (sink) => {
      let copiedBytes = 0;
      for await (const chunk of readChunks(source)) {
        await sink.writeBytes(chunk);
        copiedBytes += chunk.length;
        options?.onProgress?.(copiedBytes / source.size);
        await options?.checkpoint();
      }
    }),
  );
}
