import { AppError, toAppError } from '../../src/core/errors';
import type { ExternalFile } from '../../src/core/ports/files';
import type { ImageProcessor, Rectangle } from '../../src/core/ports/images';
import { createBlobFile } from './blob-files';

const JPEG_QUALITY = 0.92;

async function decodeImage(imageUri: string): Promise<ImageBitmap> {
  try {
    return await createImageBitmap(await (await fetch(imageUri)).blob());
  } catch (error) {
    throw toAppError(error, 'corrupt-file');
  }
}

async function encodeRegion(
  bitmap: ImageBitmap,
  region: Rectangle,
  targetWidth: number,
): Promise<ExternalFile> {
  const targetHeight = Math.max(Math.round((region.height * targetWidth) / region.width), 1);
  const canvas = new OffscreenCanvas(targetWidth, targetHeight);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context)
    throw new AppError('image-too-large', `no 2d context for ${targetWidth}x${targetHeight} canvas`);
  context.fillStyle = 'white';
  context.fillRect(0, 0, targetWidth, targetHeight);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, region.x, region.y, region.width, region.height, 0, 0, targetWidth, targetHeight);
  return createBlobFile(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }),
    'image.jpg',
  );
}

export function createCanvasImageProcessor(): ImageProcessor {
  return {
    async createThumbnail(imageUri, region, targetWidth) {
      const bitmap = await decodeImage(imageUri);
      return encodeRegion(bitmap, region, targetWidth).finally(() => bitmap.close());
    },
    async *cutTiles(imageUri, regions) {
      const bitmap = await decodeImage(imageUri);
      try {
        for (const region of regions) yield await encodeRegion(bitmap, region, region.width);
      } finally {
        bitmap.close();
      }
    },
  };
}
