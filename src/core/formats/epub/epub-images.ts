import { fromBase64 } from '@exodus/bytes/base64.js';
import { buf as computeCrc32 } from 'crc-32';

import type { Checkpoint } from '../../async/checkpoint';
import { AppError } from '../../errors';
import { createMemorySource, readChunks } from '../../files/byte-sources';
import { LIMITS } from '../../limits';
import type { Size } from '../../ports/images';
import type { BookImage } from '../../text/text-source';
import { exceedsPixelLimit, readImageInfo, type ImageInfo } from '../image/image-info';
import type { ZipEntry } from '../zip/zip-directory';
import { readEntryChunks, readEntryPrefix } from '../zip/zip-entry-reader';
import { tolerateDamagedEntry } from './container/damaged-entries';
import type { EpubArchive } from './container/epub-archive';
import { getImagePath, isSvgPath } from './container/hrefs';
import { listElements, type Attributes } from './container/markup-reader';

/** The size that browsers give an SVG image that states none. */
const DEFAULT_SVG_SIZE: Size = { width: 300, height: 150 };

type RasterImage = BookImage & ImageInfo;

/** Opens the images of an EPUB. Each method resolves with null for a missing or damaged image. */
export class EpubImages {
  constructor(
    private readonly archive: EpubArchive,
    private readonly checkpoint: Checkpoint,
  ) {}

  /** `resourcePath` is an archive path or a data URL. */
  openImage(resourcePath: string): Promise<BookImage | null> {
    return tolerateDamagedEntry(
      isSvgPath(resourcePath) ? this.openSvg(resourcePath) : this.openRaster(resourcePath),
    );
  }

  /** Returns the first of `candidates` that is a raster image, or is a document that starts with one. */
  async findCover(candidates: readonly ZipEntry[]): Promise<RasterImage | null> {
    for (const entry of candidates) {
      const image =
        (await tolerateDamagedEntry(this.openRaster(entry.name))) ??
        (await tolerateDamagedEntry(this.openFirstEmbeddedImage(entry)));
      if (image) return image;
    }
    return null;
  }

  private async openFirstEmbeddedImage(entry: ZipEntry): Promise<RasterImage | null> {
    const [element] = await listElements(this.archive.source, entry, ['img', 'image'], this.checkpoint);
    return element ? this.openRaster(getImagePath(entry.name, element.attributes)) : null;
  }

  private async openRaster(resourcePath: string): Promise<RasterImage | null> {
    const image = await (resourcePath.startsWith('data:')
      ? openDataUrl(resourcePath)
      : this.openRasterEntry(resourcePath));
    return image && !exceedsPixelLimit(image) ? image : null;
  }

  private async openRasterEntry(path: string): Promise<RasterImage | null> {
    const entry = this.archive.findEntry(path);
    if (!entry || entry.uncompressedSize > LIMITS.imageFileBytes) return null;
    const info = await readImageInfo((length) => readEntryPrefix(this.archive.source, entry, length));
    return info && { ...info, ...this.describeEntryFile(entry, info.type) };
  }

  private async openSvg(path: string): Promise<BookImage | null> {
    const entry = this.archive.findEntry(path);
    if (!entry) return null;
    const elements = await listElements(this.archive.source, entry, ['svg', 'image'], this.checkpoint);
    // Image views load no file that an SVG refers to, so a wrapped image is shown in place of its wrapper.
    const wrappedElement = elements.find(({ name }) => name === 'image');
    const wrappedPath = wrappedElement ? getImagePath(entry.name, wrappedElement.attributes) : '';
    if (this.archive.findEntry(wrappedPath)) return this.openRaster(wrappedPath);

    const [root] = elements;
    return root ? { ...getSvgSize(root.attributes), ...this.describeEntryFile(entry, 'svg') } : null;
  }

  private describeEntryFile(entry: ZipEntry, extension: string): Pick<BookImage, 'fileName' | 'readChunks'> {
    const options = { maxBytes: LIMITS.imageFileBytes, checkpoint: this.checkpoint };
    return {
      fileName: `${entry.headerOffset}-${entry.crc32}.${extension}`,
      readChunks: () => readEntryChunks(this.archive.source, entry, options),
    };
  }
}

async function openDataUrl(dataUrl: string): Promise<RasterImage | null> {
  const bytes = decodeDataUrl(dataUrl);
  const source = createMemorySource(bytes);
  const info = await readImageInfo((length) => source.readBytes(0, length));
  if (!info) return null;
  const fileName = `inline-${bytes.length}-${computeCrc32(bytes) >>> 0}.${info.type}`;
  return { ...info, fileName, readChunks: () => readChunks(source) };
}

function decodeDataUrl(dataUrl: string): Uint8Array {
  try {
    return fromBase64(dataUrl.slice(dataUrl.indexOf(',') + 1).replace(/\s+/g, ''));
  } catch (error) {
    throw new AppError('corrupt-file', 'dataUrl does not hold valid base64', { cause: error });
  }
}

function getSvgSize({ width = '', height = '', viewbox = '' }: Attributes): Size {
  const [, , viewBoxWidth, viewBoxHeight] = viewbox.trim().split(/[\s,]+/);
  const sizes = [
    { width: Number(width.replace('px', '')), height: Number(height.replace('px', '')) },
    { width: Number(viewBoxWidth), height: Number(viewBoxHeight) },
  ];
  const isValidLength = (length: number) => Number.isFinite(length) && length > 0;
  return sizes.find((size) => isValidLength(size.width) && isValidLength(size.height)) ?? DEFAULT_SVG_SIZE;
}
