import type { Checkpoint } from '../../core/async/checkpoint';
import { createSerialQueue } from '../../core/async/serial-queue';
import { AppError } from '../../core/errors';
import { readChunks, withFileSource } from '../../core/files/byte-sources';
import { getTileCount, getTileRegion } from '../../core/formats/comic/tiles';
import { readEntryChunks } from '../../core/formats/zip/zip-entry-reader';
import { LIMITS } from '../../core/limits';
import type { ByteSource, ExternalFile } from '../../core/ports/files';
import type { ComicPage } from '../../store/schema/comic-pages';
import type { Services } from '../services';

/** A whole page, or one part of a page that is too tall to draw whole. */
export interface PageTile {
  page: ComicPage;
  tileIndex: number;
}

export function getTileKey({ page, tileIndex }: PageTile): string {
  return `${page.index}-${tileIndex}`;
}

/** Turns the pages of an open comic into image files, on demand. */
export class ComicImages {
  // Pages unpack one at a time, so that the page in view does not share the CPU with its neighbours.
  private readonly enqueueUnpacking = createSerialQueue();
  // Strips are cut one at a time, because a decoded one takes about 100 MB.
  private readonly enqueueCutting = createSerialQueue();
  private readonly pendingUris = new Map<string, Promise<string>>();

  constructor(
    private readonly services: Pick<Services, 'platform' | 'imageCache'>,
    private readonly archive: ByteSource,
    private readonly checkpoint: Checkpoint,
  ) {}

  async getTileUri(tile: PageTile): Promise<string> {
    const key = getTileKey(tile);
    const pendingUri = this.pendingUris.get(key);
    if (pendingUri) return pendingUri;
    if (getTileCount(tile.page) === 1) return this.startUnpacking(tile);

    const cachedUri = await this.services.imageCache.findImageUri(tile.page.bookId, getTileFileName(tile));
    // A request for another tile of the page may have started the cutting meanwhile.
    return cachedUri ?? this.pendingUris.get(key) ?? this.startCutting(tile);
  }

  /** A failed preload is repeated, and reported, by the view that needs the tile. */
  preloadTile(tile: PageTile): void {
    void Promise.allSettled([this.getTileUri(tile)]);
  }

  private startUnpacking(tile: PageTile): Promise<string> {
    return this.trackPendingUri(
      tile,
      this.enqueueUnpacking(() => this.unpackPage(tile.page)),
    );
  }

  private async unpackPage(page: ComicPage): Promise<string> {
    if (page.imageType === null) {
      throw new AppError('corrupt-file', `entry "${page.imagePath}" is not a displayable image`);
    }
    await this.checkpoint();
    const entry = { ...page, name: page.imagePath, isEncrypted: false };
    return this.services.imageCache.getImageUri(page.bookId, `page-${page.index}.${page.imageType}`, () =>
      readEntryChunks(this.archive, entry, { maxBytes: LIMITS.imageFileBytes, checkpoint: this.checkpoint }),
    );
  }

  /** Cuts every tile of the page from one decode, and resolves as soon as `firstTile` is stored. */
  private startCutting(firstTile: PageTile): Promise<string> {
    const { page } = firstTile;
    const getDistance = ({ tileIndex }: PageTile) => Math.abs(tileIndex - firstTile.tileIndex);
    const otherTiles = Array.from({ length: getTileCount(page) }, (_, tileIndex) => ({ page, tileIndex }))
      .filter((tile) => getDistance(tile) > 0)
      .sort((left, right) => getDistance(left) - getDistance(right) || right.tileIndex - left.tileIndex);

    const files = this.cutTiles(page, [firstTile, ...otherTiles]);
    const enqueueTile = (tile: PageTile) =>
      this.trackPendingUri(
        tile,
        this.enqueueCutting(() => this.storeNextFile(files, tile)),
      );
    const firstUri = enqueueTile(firstTile);
    otherTiles.forEach(enqueueTile);
    // Ending the iteration releases the decoded image.
    void this.enqueueCutting(() => files.return(undefined));
    return firstUri;
  }

  private async *cutTiles(page: ComicPage, tiles: readonly PageTile[]): AsyncGenerator<ExternalFile> {
    const regions = tiles.map(({ tileIndex }) => getTileRegion(page, tileIndex));
    yield* this.services.platform.imageProcessor.cutTiles(await this.unpackPage(page), regions);
  }

  private async storeNextFile(files: AsyncIterator<ExternalFile>, tile: PageTile): Promise<string> {
    await this.checkpoint();
    const result = await files.next();
    if (result.done) throw new AppError('corrupt-file', `cutting ended before tile ${getTileKey(tile)}`);
    return withFileSource(result.value.openSource(), (source) =>
      this.services.imageCache.getImageUri(tile.page.bookId, getTileFileName(tile), () => readChunks(source)),
    ).finally(() => result.value.release());
  }

  private trackPendingUri(tile: PageTile, uri: Promise<string>): Promise<string> {
    const key = getTileKey(tile);
    this.pendingUris.set(key, uri);
    void Promise.allSettled([uri]).then(() => this.pendingUris.delete(key));
    return uri;
  }
}

function getTileFileName(tile: PageTile): string {
  return `tile-${getTileKey(tile)}.jpg`;
}
