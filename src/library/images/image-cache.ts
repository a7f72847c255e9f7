import { AppError, toAppError } from '../../core/errors';
import { writeFileAtomically } from '../../core/files/file-operations';
import { createId } from '../../core/ids';
import type { LibraryContext } from '../context';
import { TEMPORARY_DIRECTORY } from '../storage-paths';
import { getImageDirectory, ImageCacheIndex } from './image-cache-index';

const DEFAULT_MAX_BYTES = 192 * 1024 ** 2;

type ChunkReader = () => AsyncIterable<Uint8Array>;

/** Unpacked images, kept as files in the cache store. The least recently used are deleted past `maxBytes`. */
export class ImageCache {
  private readonly index = new ImageCacheIndex();
  private readonly pendingLoads = new Map<string, { uri: Promise<string>; controller: AbortController }>();
  private initialScan: Promise<void> | null = null;
  private lastDeletion: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly context: LibraryContext,
    private readonly maxBytes = DEFAULT_MAX_BYTES,
  ) {
    // A load that finished later would recreate the book's cache directory after its deletion.
    context.events.bookClosing.subscribe(({ bookId }) => {
      for (const [path, { controller }] of this.pendingLoads) {
        if (path.startsWith(getImageDirectory(bookId))) controller.abort();
      }
    });
  }

  /** Returns the URI of a book's image, and unpacks it first if needed. The app must have made `fileName`. */
  getImageUri(bookId: string, fileName: string, readChunks: ChunkReader): Promise<string> {
    const path = `${getImageDirectory(bookId)}/${fileName}`;
    const pendingLoad = this.pendingLoads.get(path);
    if (pendingLoad) return pendingLoad.uri;

    const controller = new AbortController();
    const uri = this.loadImage(path, readChunks, controller.signal).finally(() =>
      this.pendingLoads.delete(path),
    );
    this.pendingLoads.set(path, { uri, controller });
    return uri;
  }

  /** Returns the URI of a book's image if it is cached, else null. */
  findImageUri(bookId: string, fileName: string): Promise<string | null> {
    return this.findFileUri(`${getImageDirectory(bookId)}/${fileName}`);
  }

  private async findFileUri(path: string): Promise<string | null> {
    const { cache } = this.context.platform;
    this.index.recordUse(path);
    // An eviction that is in progress may include `path`.
    await this.lastDeletion;
    // The index cannot answer this, because the system may clear the cache store at any time.
    return (await cache.hasFile(path)) ? cache.getFileUri(path) : null;
  }

  private async loadImage(path: string, readChunks: ChunkReader, signal: AbortSignal): Promise<string> {
    const cachedUri = await this.findFileUri(path);
    if (cachedUri !== null) return cachedUri;
    try {
      await this.writeImage(path, readChunks, signal);
    } catch (error) {
      if (toAppError(error).kind !== 'storage-full') throw error;
      // On a full device, the images already read make room for the next.
      await this.evictImages(0);
      await this.writeImage(path, readChunks, signal);
    }
    this.evictImages(this.maxBytes).catch(this.context.events.backgroundTaskFailed.emit);
    return this.context.platform.cache.getFileUri(path);
  }

  private async writeImage(path: string, readChunks: ChunkReader, signal: AbortSignal): Promise<void> {
    const { cache } = this.context.platform;
    // Written outside the book's directory, which the scan lists and a deletion removes meanwhile.
    const temporaryPath = `${TEMPORARY_DIRECTORY}/${createId()}`;
    let size = 0;
    await writeFileAtomically(cache, temporaryPath, async (sink) => {
      for await (const chunk of readChunks()) {
        await sink.writeBytes(chunk);
        size += chunk.length;
      }
    });
    if (signal.aborted) {
      await cache.deletePath(temporaryPath);
      throw new AppError('cancelled', `the book of path "${path}" was closed`);
    }
    await cache.moveFile(temporaryPath, path);
    this.index.recordUse(path, size);
  }

  private async evictImages(maxBytes: number): Promise<void> {
    const { platform, events } = this.context;
    this.initialScan ??= this.index.addStoredFiles(platform).catch(events.backgroundTaskFailed.emit);
    await this.initialScan;
    const deletions = this.index.removeExcessPaths(maxBytes).map((path) => platform.cache.deletePath(path));
    this.lastDeletion = Promise.allSettled([this.lastDeletion, ...deletions]).then(() => undefined);
    await Promise.all(deletions);
  }
}
