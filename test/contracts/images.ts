import type { ExternalFile } from '../../src/core/ports/files';
import type { ImageProcessor, Size } from '../../src/core/ports/images';
import { getErrorKind, type Contract } from './contract';

export const IMAGE_SIZE = { width: 200, height: 500 };

interface ImageSubject {
  imageProcessor: ImageProcessor;
  /** An image of `IMAGE_SIZE`. */
  imageUri: string;
  corruptUri: string;
  readImageSize(file: ExternalFile): Promise<Size>;
}

const TOP_REGION = { x: 0, y: 0, width: 200, height: 300 };
const BOTTOM_REGION = { x: 0, y: 300, width: 200, height: 200 };

export const imageProcessorContract: Contract<ImageSubject> = [
  {
    name: 'scales the region to the target width',
    run: async ({ imageProcessor, imageUri, readImageSize }) =>
      readImageSize(await imageProcessor.createThumbnail(imageUri, TOP_REGION, 100)),
    expected: { width: 100, height: 150 },
  },
  {
    name: 'keeps a very wide thumbnail one pixel high',
    run: async ({ imageProcessor, imageUri, readImageSize }) =>
      readImageSize(await imageProcessor.createThumbnail(imageUri, { ...TOP_REGION, height: 1 }, 20)),
    expected: { width: 20, height: 1 },
  },
  {
    name: 'cuts one tile for each region, in order',
    async run({ imageProcessor, imageUri, readImageSize }) {
      const heights: number[] = [];
      for await (const tile of imageProcessor.cutTiles(imageUri, [TOP_REGION, BOTTOM_REGION])) {
        heights.push((await readImageSize(tile)).height);
      }
      return heights;
    },
    expected: [300, 200],
  },
  {
    name: "rejects a file that is not an image with 'corrupt-file'",
    run: ({ imageProcessor, corruptUri }) =>
      getErrorKind(imageProcessor.createThumbnail(corruptUri, TOP_REGION, 100)),
    expected: 'corrupt-file',
  },
];
