import { imageMeta, type ImageMeta } from 'image-meta';

import { LIMITS } from '../../limits';
import type { Size } from '../../ports/images';

/** Each type is also its file extension. */
const IMAGE_TYPES = ['jpg', 'png', 'webp', 'gif'] as const;
export type ImageType = (typeof IMAGE_TYPES)[number];

/** `width` and `height` are those of the displayed image, after its EXIF orientation is applied. */
export interface ImageInfo extends Size {
  type: ImageType;
}

/** A JPEG states its size after its metadata, and colour profiles or editing history can take megabytes. */
const HEADER_LENGTHS = [1024, 16 * 1024, 256 * 1024, 4 * 1024 ** 2, 32 * 1024 ** 2];

/** The EXIF orientations that rotate an image by 90 degrees. */
const TRANSPOSING_ORIENTATIONS = [5, 6, 7, 8];

/**
 * Identifies a JPEG, PNG, WebP or GIF image by its content. Resolves with null for any other content.
 * `readHeader` returns the first `length` bytes of the file, or the whole file if it is shorter.
 */
export async function readImageInfo(
  readHeader: (length: number) => Promise<Uint8Array>,
): Promise<ImageInfo | null> {
  for (const length of HEADER_LENGTHS) {
    const header = await readHeader(length);
    const info = parseImageInfo(header);
    if (info || header.length < length || !hasJpegSignature(header)) return info;
  }
  return null;
}

export function exceedsPixelLimit({ width, height }: Size): boolean {
  return width * height > LIMITS.imagePixelCount;
}

function hasJpegSignature(header: Uint8Array): boolean {
  return header[0] === 0xff && header[1] === 0xd8;
}

function parseImageInfo(header: Uint8Array): ImageInfo | null {
  let meta: ImageMeta;
  try {
    meta = imageMeta(header);
  } catch {
    // The library reports an unknown or truncated header by throwing.
    return null;
  }
  const type = IMAGE_TYPES.find((imageType) => imageType === meta.type);
  if (!type || meta.height === 0) return null;
  return TRANSPOSING_ORIENTATIONS.includes(meta.orientation ?? 1)
    ? { type, width: meta.height, height: meta.width }
    : { type, width: meta.width, height: meta.height };
}
