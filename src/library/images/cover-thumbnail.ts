import { toAppError } from '../../core/errors';
import { storeExternalFile, writeFileAtomically } from '../../core/files/file-operations';
import { exceedsPixelLimit, type ImageInfo } from '../../core/formats/image/image-info';
import { createId } from '../../core/ids';
import type { Rectangle, Size } from '../../core/ports/images';
import type { LibraryContext } from '../context';
import { getBookDirectory, TEMPORARY_DIRECTORY } from '../storage-paths';

/** A grid card is about 120 points wide, at up to 3 pixels per point. */
const THUMBNAIL_WIDTH = 360;
const COVER_HEIGHT_TO_WIDTH = 1.5;

/**
 * Stores a small JPEG of an image as the cover of `bookId`, and returns its path in the document store.
 * Resolves with null if the image cannot be read or decoded. Rejects only if storage is full or on cancel.
 */
export async function storeCoverThumbnail(
  { platform }: LibraryContext,
  bookId: string,
  info: ImageInfo,
  chunks: AsyncIterable<Uint8Array>,
): Promise<string | null> {
  if (exceedsPixelLimit(info)) return null;
  const imagePath = `${TEMPORARY_DIRECTORY}/${createId()}.${info.type}`;
  const coverPath = `${getBookDirectory(bookId)}/cover.jpg`;
  try {
    await writeFileAtomically(platform.cache, imagePath, async (sink) => {
      for await (const chunk of chunks) await sink.writeBytes(chunk);
    });
    const region = getCoverRegion(info);
    const thumbnail = await platform.imageProcessor.createThumbnail(
      await platform.cache.getFileUri(imagePath),
      region,
      Math.min(THUMBNAIL_WIDTH, region.width),
    );
    await storeExternalFile(platform.documents, thumbnail, coverPath).finally(() => thumbnail.release());
    return coverPath;
  } catch (error) {
    const appError = toAppError(error);
    if (appError.kind === 'storage-full' || appError.kind === 'cancelled') throw appError;
    // The library draws a title tile for a book without a cover.
    return null;
  } finally {
    await platform.cache.deletePath(imagePath);
  }
}

/** Returns the whole image, or the top of one that is taller than a cover. */
function getCoverRegion({ width, height }: Size): Rectangle {
  return { x: 0, y: 0, width, height: Math.min(height, Math.ceil(width * COVER_HEIGHT_TO_WIDTH)) };
}
