import { createCheckpoint } from '../../core/async/checkpoint';
import type { BookLanguage } from '../../core/book';
import { assertNoDeclaredDrm, assertNotCiphertext } from '../../core/formats/epub/container/drm';
import { EpubArchive } from '../../core/formats/epub/container/epub-archive';
import { readPackageDocument } from '../../core/formats/epub/container/package-document';
import { EpubImages } from '../../core/formats/epub/epub-images';
import { buildEpubIndex, loadEpubIndex, saveEpubIndex } from '../../core/formats/epub/epub-index';
import { EpubPublication } from '../../core/formats/epub/epub-publication';
import { createEpubSource } from '../../core/formats/epub/epub-source';
import { readImageSequence } from '../../core/formats/epub/image-sequence';
import { assertNotLegacyEncoding, assertNotUtf16, readTextSample } from '../../core/formats/epub/text-sample';
import type { ZipEntry } from '../../core/formats/zip/zip-directory';
import { formatTextLocator } from '../../core/locator';
import type { ByteSource } from '../../core/ports/files';
import type { PlatformPorts } from '../../core/ports/platform';
import { detectLanguage } from '../../core/text/language';
import type { TextSource } from '../../core/text/text-source';
import type { LibraryContext } from '../context';
import { storeCoverThumbnail } from '../images/cover-thumbnail';
import type { AnalysisOptions, BookAnalysis } from './book-analysis';
import { analyzeComicPages } from './comic-book';
import { createEpubCache } from './epub-cache';

export { isEpubArchive } from '../../core/formats/epub/container/package-locator';

/** Analyzes an EPUB. The result is a comic if the book has a fixed layout and is a sequence of images. */
export async function analyzeEpubBook(
  context: LibraryContext,
  file: ByteSource,
  entries: readonly ZipEntry[],
  options: AnalysisOptions,
): Promise<BookAnalysis> {
  const { bookId, checkpoint } = options;
  const archive = new EpubArchive(file, entries);
  await assertNoDeclaredDrm(archive, checkpoint);
  const packageDocument = await readPackageDocument(archive, checkpoint);
  const { title, languageTag, coverCandidates, isFixedLayout, isRightToLeft } = packageDocument;
  const index = await buildEpubIndex(archive, packageDocument, checkpoint);
  const cache = createEpubCache(context.platform.cache, bookId, file.size);
  const publication = new EpubPublication(file, index, cache, checkpoint);

  const imageSequence = isFixedLayout ? await readImageSequence(publication) : null;
  if (imageSequence)
    return analyzeComicPages(context, file, { ...imageSequence, title, isRightToLeft }, options);

  const textSample = await readTextSample(publication);
  // The order matters: UTF-16 would pass for ciphertext, and ciphertext for a legacy encoding.
  assertNotUtf16(textSample);
  assertNotCiphertext(textSample);
  assertNotLegacyEncoding(textSample);
  await saveEpubIndex(cache, index);
  const cover = await new EpubImages(archive, checkpoint).findCover(coverCandidates);
  return {
    title,
    fields: {
      format: 'epub',
      language: detectLanguage(textSample, toBookLanguage(languageTag)),
      readingMode: context.preferences.store.getState().app.defaultReadingMode,
      lastLocator: formatTextLocator('epub', { sourceOffset: 0, replacementOffset: 0 }),
      coverPath: cover && (await storeCoverThumbnail(context, bookId, cover, cover.readChunks())),
    },
  };
}

export async function openEpubSource(
  platform: PlatformPorts,
  bookId: string,
  file: ByteSource,
): Promise<TextSource> {
  const checkpoint = createCheckpoint(platform.clock);
  const cache = createEpubCache(platform.cache, bookId, file.size);
  const index = await loadEpubIndex(file, cache, checkpoint);
  return createEpubSource(new EpubPublication(file, index, cache, checkpoint));
}

function toBookLanguage(languageTag: string | null): BookLanguage {
  const languageCode = languageTag?.slice(0, 2).toLowerCase();
  return languageCode === 'ko' || languageCode === 'en' ? languageCode : 'other';
}
