import type { Checkpoint, TaskOptions } from '../../core/async/checkpoint';
import { AppError } from '../../core/errors';
import { readChunks, withFileSource } from '../../core/files/byte-sources';
import { declaresRightToLeft } from '../../core/formats/comic/comic-info';
import { hasImageExtension, isMetadataName } from '../../core/formats/comic/entry-names';
import { listEpisodes, toChapterEntry, type Episode } from '../../core/formats/comic/episodes';
import { sortInPageOrder } from '../../core/formats/comic/page-order';
import { scanPageEntries, type ScannedEntry } from '../../core/formats/comic/page-scan';
import { chooseReadingMode, createSpreadCounter } from '../../core/formats/comic/page-shapes';
import type { ZipEntry } from '../../core/formats/zip/zip-directory';
import { readEntryChunks } from '../../core/formats/zip/zip-entry-reader';
import { createZipWriter } from '../../core/formats/zip/zip-writer';
import { LIMITS } from '../../core/limits';
import { formatComicLocator } from '../../core/locator';
import type { ByteSink, ByteSource, ExternalFile } from '../../core/ports/files';
import { splitIntoBatches } from '../../store/batches';
import { insertChapters } from '../../store/queries/chapters';
import { insertComicPages } from '../../store/queries/comic-pages';
import type { ComicPage } from '../../store/schema/comic-pages';
import type { LibraryContext } from '../context';
import { storeCoverThumbnail } from '../images/cover-thumbnail';
import type { AnalysisOptions, BookAnalysis } from './book-analysis';

const PLACEHOLDER_IMAGE = { type: null, width: 1000, height: 1400 };
/** Bounds the duration of one CRC step on an engine without a JIT. */
const PACKING_CHUNK_BYTES = 256 * 1024;

interface ComicMetadata {
  title: string | null;
  isRightToLeft: boolean;
  episodes?: readonly Episode[];
}

/** Analyzes an archive of images. Its directories become episodes. */
export async function analyzeComicArchive(
  context: LibraryContext,
  file: ByteSource,
  entries: readonly ZipEntry[],
  options: AnalysisOptions,
): Promise<BookAnalysis> {
  const contentEntries = [];
  for (const entry of await sortInPageOrder(entries, options.checkpoint)) {
    if (entry.uncompressedSize > 0 && !isMetadataName(entry.name)) contentEntries.push(entry);
    await options.checkpoint();
  }
  const scannedEntries = await scanPageEntries(file, contentEntries, options);
  const pages = scannedEntries.filter(({ entry, image }) => image !== null || hasImageExtension(entry.name));
  const metadata = {
    title: null,
    isRightToLeft: await declaresRightToLeft(file, contentEntries),
    episodes: listEpisodes(pages.map(({ entry }) => entry.name)),
  };
  return createAnalysis(context, file, pages, metadata, options);
}

/** Analyzes a comic whose image `entries` are already selected and in reading order. */
export async function analyzeComicPages(
  context: LibraryContext,
  file: ByteSource,
  { entries, ...metadata }: ComicMetadata & { entries: readonly ZipEntry[] },
  options: AnalysisOptions,
): Promise<BookAnalysis> {
  return createAnalysis(context, file, await scanPageEntries(file, entries, options), metadata, options);
}

/** Writes `files` to `sink` as one uncompressed archive. The same files give the same bytes in any order. */
export async function packImageFiles(
  files: readonly ExternalFile[],
  sink: ByteSink,
  { checkpoint, onProgress }: TaskOptions,
): Promise<void> {
  if (files.length > LIMITS.archiveEntryCount) {
    throw new AppError('too-many-entries', `file count ${files.length} exceeds ${LIMITS.archiveEntryCount}`);
  }
  const entries = files.map((file) => ({ file, name: [...file.directoryNames, file.name].join('/') }));
  const zip = createZipWriter(sink);
  for (const [index, { file, name }] of (await sortInPageOrder(entries, checkpoint)).entries()) {
    await withFileSource(file.openSource(), (source) =>
      zip.addEntry(name, source.size, readPackingChunks(source, checkpoint)),
    );
    onProgress?.((index + 1) / entries.length);
  }
  await zip.finishArchive();
}

async function* readPackingChunks(source: ByteSource, checkpoint: Checkpoint): AsyncGenerator<Uint8Array> {
  for await (const chunk of readChunks(source, PACKING_CHUNK_BYTES)) {
    yield chunk;
    await checkpoint();
  }
}

async function createAnalysis(
  context: LibraryContext,
  file: ByteSource,
  pages: readonly ScannedEntry[],
  { title, isRightToLeft, episodes = [] }: ComicMetadata,
  options: AnalysisOptions,
): Promise<BookAnalysis> {
  const { bookId, checkpoint } = options;
  const pageRows = await createPageRows(pages, options);
  const chapters = episodes.map((episode) => toChapterEntry(episode, pages.length));
  return {
    title,
    fields: {
      format: 'comic',
      language: 'other',
      readingMode: chooseReadingMode(pageRows, isRightToLeft),
      lastLocator: formatComicLocator({ pageIndex: 0, offsetY: 0 }),
      coverPath: await storeCover(context, file, pages, options),
    },
    async insertRecords(orm) {
      for (const batch of splitIntoBatches(pageRows)) {
        await insertComicPages(orm, batch);
        await checkpoint();
      }
      await insertChapters(orm, bookId, chapters);
    },
  };
}

async function createPageRows(
  pages: readonly ScannedEntry[],
  { bookId, checkpoint }: AnalysisOptions,
): Promise<ComicPage[]> {
  const assignSpreadIndex = createSpreadCounter();
  const rows: ComicPage[] = [];
  for (const { entry, image } of pages) {
    const { type, width, height } = image ?? PLACEHOLDER_IMAGE;
    rows.push({
      bookId,
      index: rows.length,
      imagePath: entry.name,
      imageType: type,
      width,
      height,
      spreadIndex: assignSpreadIndex({ width, height }),
      headerOffset: entry.headerOffset,
      compressedSize: entry.compressedSize,
      uncompressedSize: entry.uncompressedSize,
      compressionMethod: entry.compressionMethod,
      crc32: entry.crc32,
    });
    await checkpoint();
  }
  return rows;
}

async function storeCover(
  context: LibraryContext,
  file: ByteSource,
  pages: readonly ScannedEntry[],
  { bookId, checkpoint }: AnalysisOptions,
): Promise<string | null> {
  const cover = pages.find(({ image }) => image);
  if (!cover?.image) return null;
  const chunks = readEntryChunks(file, cover.entry, { maxBytes: LIMITS.imageFileBytes, checkpoint });
  return storeCoverThumbnail(context, bookId, cover.image, chunks);
}
