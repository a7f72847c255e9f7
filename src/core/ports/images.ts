import type { ExternalFile } from './files';

export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Size {
  x: number;
  y: number;
}

/** Image operations of the device. Results are JPEG files that the caller stores and then releases. */
export interface ImageProcessor {
  /** Crops the image to `region`, in its own pixels, and scales the result to `targetWidth`. */
  createThumbnail(imageUri: string, region: Rectangle, targetWidth: number): Promise<ExternalFile>;
  /** Decodes the image once and yields one file for each of `regions`, in order. */
  cutTiles(imageUri: string, regions: readonly Rectangle[]): AsyncIterable<ExternalFile>;
}
