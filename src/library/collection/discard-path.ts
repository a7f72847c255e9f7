import type { FileStore } from '../../core/ports/files';

/**
 * Deletes a path that no record points to. A failure changes neither the result nor the error of the calling
 * task, because `sweepStrayFiles` deletes the path at a later launch.
 */
export async function discardPath(store: FileStore, path: string): Promise<void> {
  await Promise.allSettled([store.deletePath(path)]);
}
