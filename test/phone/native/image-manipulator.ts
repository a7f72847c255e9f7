import { File, Paths } from 'expo-file-system';
import { imageMeta } from 'image-meta';
import { Platform } from 'react-native';

import { createId } from '../../../src/core/ids';
import type { Size } from '../../../src/core/ports/images';
import { createJpegHeader } from '../../fixtures/images';
import { registerNativeModule } from './module-registry';

export const imageStatistics = { decodeCount: 0, unreleasedCount: 0 };
/** For each saved JPEG, the colour that its transparent pixels became. */
export const savedBackgroundColors: string[] = [];

export function resetImageManipulator(): void {
  savedBackgroundColors.length = 0;
  Object.assign(imageStatistics, { decodeCount: 0, unreleasedCount: 0 });
}

class SharedObject {
  isReleased = false;

  constructor() {
    imageStatistics.unreleasedCount += 1;
  }

  assertNotReleased() {
    if (this.isReleased) throw new Error('Cannot use shared object that was already released');
  }

  release() {
    this.assertNotReleased();
    this.isReleased = true;
    imageStatistics.unreleasedCount -= 1;
  }
}

/** An image that has a size and no pixels. */
class Image extends SharedObject {
  backgroundColor = Platform.OS === 'android' ? 'black' : 'white';

  constructor(readonly size: Size) {
    super();
  }

  async saveAsync() {
    this.assertNotReleased();
    savedBackgroundColors.push(this.backgroundColor);
    const file = new File(Paths.cache, `${createId()}.jpg`);
    file.write(createJpegHeader(this.size.width, this.size.height));
    return { uri: file.uri, ...this.size };
  }
}

class Context extends SharedObject {
  private outputSize: Size | null = null;

  constructor(private readonly source: string | Image) {
    super();
    if (source instanceof Image) source.assertNotReleased();
  }

  crop({ width, height }: Size) {
    this.outputSize = { width, height };
  }

  resize(size: Size) {
    this.outputSize = size;
  }

  async renderAsync() {
    this.assertNotReleased();
    const sourceSize = this.source instanceof Image ? this.source.size : decodeImage(this.source);
    return new Image(this.outputSize ?? sourceSize);
  }
}

function decodeImage(uri: string): Size {
  imageStatistics.decodeCount += 1;
  return imageMeta(new File(uri).bytesSync()) as Size;
}

registerNativeModule('ExpoImageManipulator', {
  Context,
  Image,
  manipulate: (source: string | Image) => new Context(source),
});

if (Platform.OS === 'android') {
  registerNativeModule('ImageBackground', {
    async fillBackground(image: Image) {
      image.assertNotReleased();
      image.backgroundColor = 'white';
    },
  });
}
