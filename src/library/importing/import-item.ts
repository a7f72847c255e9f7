import type { Checkpoint, TaskOptions } from '../../core/async/checkpoint';
import { createMemorySource, withFileSource } from '../../core/files/byte-sources';
import { storeExternalFile, writeFileAtomically } from '../../core/files/file-operations';
import type { ZipEntry } from '../../core/formats/zip/zip-directory';
import { readEntryBytes, readEntryChunks } from '../../core/formats/zip/zip-entry-reader';
import { getBaseName, getNameKind } from '../../core/importing/file-kinds';
import { getFileTitle } from '../../core/importing/titles';
import { createId } from '../../core/ids';
import { LIMITS } from '../../core/limits';
import type { ByteSink, ByteSource, ExternalFile, FileStore } from '../../core/ports/files';
import { STAGING_DIRECTORY } from '../collection/book-paths';
import { discardPath } from '../collection/discard-path';
import { packImageFiles } from '../formats/comic-book';

/** The content of an item, open for random access. */
export interface ItemContent {
  fileName: string;
  /** The title to use unless the content has one of its own. */
  title: string;
  source: ByteSource;
  /** Whether `source` is an archive that the importer packed from loose images. */
  isImageGroup: boolean;
  /** Puts the content at `path` in the document store. `source` must not be read afterwards. */
  storeAt(path: string, options: TaskOptions): Promise<void>;
}

/** One unit of an import: a file, an entry of a bundle, or a group of images. */
export interface ImportItem {
  fileName: string;
  withContent(options: TaskOptions, task: (content: ItemContent) => Promise<void>): Promise<void>;
}

/** The file is read in place, so one that is refused is never copied. */
export function createFileItem(documents: FileStore, file: ExternalFile): ImportItem {
  const fileName = file.name.normalize('NFC');
  const storeAt: ItemContent['storeAt'] = (path, options) =>
    storeExternalFile(documents, file, path, options);
  return {
    fileName,
    withContent: (_options, task) =>
      withFileSource(file.openSource(), (source) =>
        task({ fileName, title: getFileTitle(fileName), isImageGroup: false, source, storeAt }),
      ),
  };
}

export function createEntryItem(documents: FileStore, archive: ByteSource, entry: ZipEntry): ImportItem {
  const fileName = getBaseName(entry.name);
  const maxBytes = getNameKind(fileName) === 'text' ? LIMITS.txtFileBytes : LIMITS.archiveFileBytes;
  const description = { fileName, title: getFileTitle(fileName), isImageGroup: false };
  return createStagedItem(documents, description, async (sink, options) => {
    let writtenBytes = 0;
    for await (const chunk of readEntryChunks(archive, entry, { maxBytes, checkpoint: options.checkpoint })) {
      await sink.writeBytes(chunk);
      writtenBytes += chunk.length;
      options.onProgress?.(writtenBytes / entry.uncompressedSize);
    }
  });
}

export function createImageGroupItem(
  documents: FileStore,
  title: string,
  images: readonly ExternalFile[],
): ImportItem {
  const [firstImage] = images;
  const fileName = firstImage && images.length === 1 ? firstImage.name : title;
  return createStagedItem(documents, { fileName, title, isImageGroup: true }, (sink, options) =>
    packImageFiles(images, sink, options),
  );
}

/** Presents an image in `archive` as a file. Opening it unpacks it into memory. */
export function createEntryImage(archive: ByteSource, entry: ZipEntry, checkpoint: Checkpoint): ExternalFile {
  return createBorrowedFile(entry.name, async () =>
    createMemorySource(await readEntryBytes(archive, entry, { maxBytes: LIMITS.imageFileBytes, checkpoint })),
  );
}

/** A file over a source that its owner closes. */
export function createBorrowedFile(path: string, loadSource: () => Promise<ByteSource>): ExternalFile {
  return {
    name: getBaseName(path),
    directoryNames: path.split('/').slice(0, -1),
    temporaryUri: null,
    async openSource() {
      const source = await loadSource();
      return {
        size: source.size,
        readBytes: (offset, length) => source.readBytes(offset, length),
        close() {},
      };
    },
    async release() {},
  };
}

/** An item whose content is a stream. It is written to the staging directory first, and moved from there. */
function createStagedItem(
  documents: FileStore,
  description: Omit<ItemContent, 'source' | 'storeAt'>,
  writeContent: (sink: ByteSink, options: TaskOptions) => Promise<void>,
): ImportItem {
  return {
    fileName: description.fileName,
    async withContent(options, task) {
      const stagedPath = `${STAGING_DIRECTORY}/${createId()}`;
      const storeAt = (path: string) => documents.moveFile(stagedPath, path);
      await writeFileAtomically(documents, stagedPath, (sink) => writeContent(sink, options));
      try {
        await withFileSource(documents.openSource(stagedPath), (source) =>
          task({ ...description, source, storeAt }),
        );
      } finally {
        await discardPath(documents, stagedPath);
      }
    },
  };
}
