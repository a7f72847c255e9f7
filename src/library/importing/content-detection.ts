import { match } from 'ts-pattern';

import type { Checkpoint } from '../../core/async/checkpoint';
import { AppError, isAppError } from '../../core/errors';
import { isBackupArchive } from '../../core/formats/backup/entry-names';
import { listZipEntries, type ZipEntry } from '../../core/formats/zip/zip-directory';
import { isBundle, type BundleFile } from '../../core/importing/bundle-plan';
import { detectContentKind, promisesSignature } from '../../core/importing/file-kinds';
import { getFileRole } from '../../core/importing/file-roles';
import { LIMITS } from '../../core/limits';
import type { LibraryContext } from '../context';
import type { AnalysisOptions, BookAnalysis } from '../formats/book-analysis';
import { analyzeComicArchive } from '../formats/comic-book';
import { analyzeEpubBook, isEpubArchive } from '../formats/epub-book';
import { analyzeTxtBook } from '../formats/txt-book';
import type { ItemContent } from './import-item';

/** Office and Hancom documents are ZIP archives with one of these entries. Their pictures are not a comic. */
const DOCUMENT_ENTRY_NAMES = ['[Content_Types].xml', 'mimetype'];
/** Less text than this under the name of an archive or an image is a failed download, not a renamed book. */
const MIN_RENAMED_TEXT_BYTES = 256;
const MARKUP_START_BYTE = '<'.charCodeAt(0);

export type BookAnalyzer = (options: AnalysisOptions) => Promise<BookAnalysis>;

export interface BundleEntry extends BundleFile {
  entry: ZipEntry;
}

type DetectedContent =
  { kind: 'book'; analyzeBook: BookAnalyzer } | { kind: 'bundle'; files: BundleEntry[] } | { kind: 'image' };

/** Decides what `content` is, or rejects with the reason to refuse it. `depth` counts the archives around it. */
export async function detectContent(
  context: LibraryContext,
  content: ItemContent,
  depth: number,
  checkpoint: Checkpoint,
): Promise<DetectedContent> {
  const { source, fileName } = content;
  if (source.size === 0) throw new AppError('empty-file', `"${fileName}" has size 0`);
  return match(await detectContentKind(source))
    .returnType<Promise<DetectedContent>>()
    .with('zip', () => detectArchive(context, content, depth, checkpoint))
    .with('rar', () => Promise.reject(new AppError('rar-archive', `"${fileName}" is a RAR archive`)))
    .with('seven-zip', () =>
      Promise.reject(new AppError('seven-zip-archive', `"${fileName}" is a 7z archive`)),
    )
    .with('image', async () => {
      if (source.size <= LIMITS.imageFileBytes) return { kind: 'image' };
      throw new AppError('image-too-large', `size ${source.size} exceeds ${LIMITS.imageFileBytes}`);
    })
    .with('other', () => detectText(context, content))
    .exhaustive();
}

async function detectArchive(
  context: LibraryContext,
  content: ItemContent,
  depth: number,
  checkpoint: Checkpoint,
): Promise<DetectedContent> {
  const { source, fileName } = content;
  assertFileSize(content, LIMITS.archiveFileBytes);
  const entries = await listZipEntries(source, checkpoint);
  const analyzeComic: BookAnalyzer = (options) => analyzeComicArchive(context, source, entries, options);
  if (content.isImageGroup) return { kind: 'book', analyzeBook: analyzeComic };
  if (depth >= LIMITS.archiveNestingDepth) {
    throw new AppError('nesting-too-deep', `"${fileName}" is inside ${depth} archives`);
  }
  if (isBackupArchive(entries)) throw new AppError('backup-imported-as-book', `"${fileName}" is a backup`);
  if (isEpubArchive(entries)) {
    return { kind: 'book', analyzeBook: (options) => analyzeEpubBook(context, source, entries, options) };
  }
  if (entries.some((entry) => DOCUMENT_ENTRY_NAMES.includes(entry.name))) {
    throw new AppError('unsupported-format', `"${fileName}" is a document of another application`);
  }

  const files: BundleEntry[] = [];
  for (const entry of entries) {
    const { name, uncompressedSize: size } = entry;
    files.push({ entry, name, size, role: getFileRole(name, size) });
    await checkpoint();
  }
  // A CBZ declares itself a comic, so its text files are notes, however long.
  const isCbz = fileName.toLowerCase().endsWith('.cbz');
  const holdsBooks = isBundle(isCbz ? files.filter((file) => file.role === 'archive') : files);
  return holdsBooks ? { kind: 'bundle', files } : { kind: 'book', analyzeBook: analyzeComic };
}

async function detectText(context: LibraryContext, content: ItemContent): Promise<DetectedContent> {
  const { source, fileName } = content;
  assertFileSize(content, LIMITS.txtFileBytes);
  const analyzeBook: BookAnalyzer = (options) => analyzeTxtBook(context, source, options);
  if (!promisesSignature(fileName)) return { kind: 'book', analyzeBook };

  const corruption = new AppError('corrupt-file', `"${fileName}" lacks the signature of its extension`);
  const [firstByte] = await source.readBytes(0, 1);
  if (source.size < MIN_RENAMED_TEXT_BYTES || firstByte === MARKUP_START_BYTE) throw corruption;
  return {
    kind: 'book',
    analyzeBook: (options) =>
      analyzeBook(options).catch((error: unknown) => {
        throw isAppError(error, 'unsupported-format') ? corruption : error;
      }),
  };
}

function assertFileSize({ source, fileName }: ItemContent, maxBytes: number): void {
  if (source.size > maxBytes) {
    throw new AppError('file-too-large', `size ${source.size} of "${fileName}" exceeds ${maxBytes}`);
  }
}
