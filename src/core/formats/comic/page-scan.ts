import type { TaskOptions } from '../../async/checkpoint';
import { AppError, isAppError } from '../../errors';
import { LIMITS } from '../../limits';
import type { ByteSource } from '../../ports/files';
import { exceedsPixelLimit, readImageInfo, type ImageInfo } from '../image/image-info';
import type { ZipEntry } from '../zip/zip-directory';
import { readEntryPrefix } from '../zip/zip-entry-reader';

/** Headers are read in groups, so that the latencies of their reads overlap. */
const CONCURRENT_READ_COUNT = 8;

export interface ScannedEntry {
  entry: ZipEntry;
  /** Null unless the entry is an image that can be displayed. */
  image: ImageInfo | null;
  /** Set if the entry is corrupt, or is an image past a limit. */
  error?: unknown;
}

/** Reads the image header of each of `entries`. Rejects, with the cause, if none can be displayed. */
export async function scanPageEntries(
  file: ByteSource,
  entries: readonly ZipEntry[],
  { checkpoint, onProgress }: TaskOptions,
): Promise<ScannedEntry[]> {
  const results: ScannedEntry[] = [];
  while (results.length < entries.length) {
    const group = entries.slice(results.length, results.length + CONCURRENT_READ_COUNT);
    results.push(...(await Promise.all(group.map((entry) => scanEntry(file, entry)))));
    onProgress?.(results.length / entries.length);
    await checkpoint();
  }
  if (results.some(({ image }) => image)) return results;
  throw (
    results.find(({ error }) => error)?.error ??
    new AppError('no-images', `none of ${entries.length} entries is a supported image`)
  );
}

async function scanEntry(file: ByteSource, entry: ZipEntry): Promise<ScannedEntry> {
  try {
    const image = await readImageInfo((length) => readEntryPrefix(file, entry, length));
    const error = image && findLimitError(entry, image);
    return error ? { entry, image: null, error } : { entry, image };
  } catch (error) {
    // A password or an unsupported compression method applies to the whole archive, so it refuses the import.
    if (!isAppError(error, 'corrupt-file')) throw error;
    return { entry, image: null, error };
  }
}

function findLimitError({ name, uncompressedSize }: ZipEntry, image: ImageInfo): AppError | null {
  if (exceedsPixelLimit(image)) {
    return new AppError('image-too-large', `entry "${name}" has ${image.width}x${image.height} pixels`);
  }
  if (uncompressedSize > LIMITS.imageFileBytes) {
    return new AppError('unpacked-too-large', `entry "${name}" has ${uncompressedSize} bytes`);
  }
  return null;
}
