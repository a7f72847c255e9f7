import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { getImageBackgroundModule } from '../../modules/image-background';
import { toAppError } from '../core/errors';
import type { ExternalFile } from '../core/ports/files';
import type { ImageProcessor, Rectangle } from '../core/ports/images';
import { translateWriteErrors } from './files/file-errors';
import { createTemporaryFile } from './files/local-files';

const JPEG_QUALITY = 0.92;

/** Contexts and images hold native bitmaps, so each is released at once and not left to the garbage collector. */
export function createPhoneImageProcessor(): ImageProcessor {
  return {
    async createThumbnail(imageUri, region, targetWidth) {
      const targetHeight = Math.max(Math.round((region.height * targetWidth) / region.width), 1);
      const context = createCropContext(imageUri, region);
      context.resize({ width: targetWidth, height: targetHeight });
      return saveJpeg(await renderImage(context));
    },
    async *cutTiles(imageUri, regions) {
      const image = await renderImage(ImageManipulator.manipulate(imageUri));
      try {
        for (const region of regions)
          yield await saveJpeg(await renderImage(createCropContext(image, region)));
      } finally {
        image.release();
      }
    },
  };
}

function createCropContext(source: string | ImageRef, region: Rectangle): ImageManipulatorContext {
  const context = ImageManipulator.manipulate(source);
  context.crop({ originX: region.x, originY: region.y, width: region.width, height: region.height });
  return context;
}

/** Releases `context`. */
async function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } catch (error) {
    throw toAppError(error, 'corrupt-file');
  } finally {
    context.release();
  }
}

/** Releases `image`. */
async function saveJpeg(image: ImageRef): Promise<ExternalFile> {
  try {
    if (Platform.OS === 'android') await getImageBackgroundModule().fillBackground(image);
    const { uri } = await translateWriteErrors(() =>
      image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY }),
    );
    return createTemporaryFile(uri, 'image.jpg');
  } finally {
    image.release();
  }
}
