import { writeFileAtomically } from '../../core/files/file-operations';
import type { LibraryContext } from '../context';
import { getBookDirectory } from '../storage-paths';

/** Unpacked images, kept as files in the cache store. */
export class ImageCache {
  constructor(private readonly context: LibraryContext) {}

  /** Returns the URI of a book's image, and unpacks it first if needed. The app must have made `fileName`. */
  async getImageUri(
    bookId: string,
    fileName: string,
    readChunks: () => AsyncIterable<Uint8Array>,
  ): Promise<string> {
    const { cache } = this.context.platform;
    const path = `${getBookDirectory(bookId)}/images/${fileName}`;
    if (!(await cache.hasFile(path))) {
      await writeFileAtomically(cache, path, async (sink) => {
        for await (const chunk of readChunks()) await sink.writeBytes(chunk);
      });
    }
    return cache.getFileUri(path);
  }
}
