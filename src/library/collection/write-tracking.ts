import type { FileStore } from '../../core/ports/files';
import type { PlatformPorts } from '../../core/ports/platform';

/** A root is the first two segments of a path, such as `books/<id>` or `fonts/<file>`. */
const ROOT_SEGMENT_COUNT = 2;

interface TrackedPlatform {
  platform: PlatformPorts;
  /** The roots that were written to since launch. A running task may own them, so the sweep skips them. */
  writtenRoots: ReadonlySet<string>;
}

/** Returns `platform` with file stores that record where they write. */
export function trackFileWrites(platform: PlatformPorts): TrackedPlatform {
  const writtenRoots = new Set<string>();

  function recordPath(path: string): string {
    writtenRoots.add(path.split('/', ROOT_SEGMENT_COUNT).join('/'));
    return path;
  }

  function trackStore(store: FileStore): FileStore {
    return {
      ...store,
      createWriter: (path) => store.createWriter(recordPath(path)),
      moveTemporaryFile: (temporaryUri, path, options) =>
        store.moveTemporaryFile(temporaryUri, recordPath(path), options),
      moveFile: (sourcePath, targetPath) => store.moveFile(sourcePath, recordPath(targetPath)),
    };
  }

  return {
    platform: { ...platform, documents: trackStore(platform.documents), cache: trackStore(platform.cache) },
    writtenRoots,
  };
}
