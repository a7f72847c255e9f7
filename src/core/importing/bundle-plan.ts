import { isMetadataName } from '../formats/comic/entry-names';
import { sortNaturally } from '../natural-order';
import { getNameKind } from './file-kinds';
import { normalizeTitle } from './titles';

/** A file of an archive or of a picked directory. */
export interface BundleFile {
  /** Relative to the bundle, with '/' separators. */
  path: string;
  size: number;
}

/** 'extra' is a cover, a note or metadata, which is left out without being an error. */
export type BundleItem<File> =
  | { kind: 'book' | 'extra' | 'unsupported'; path: string; file: File }
  /** `path` is the directory of the images; empty for the bundle itself. */
  | { kind: 'comic'; path: string; files: File[] };

const NOTE_NAME_PATTERN =
  /^[^a-z가-힣]*(?:read[\s_-]?me.*|info|credits?|licen[cs]e|copying|notes?|.*읽어\s?(?:주세요|보세요)|안내문?|공지(?:사항)?|필독|출처)[^a-z\d가-힣]*\.te?xt$/i;
const MAX_NAMED_NOTE_BYTES = 64 * 1024;
/** A text file of at least this size is a book, where it is the only kind of content. */
const MIN_BOOK_BYTES = 2 * 1024;
/** Among the pages of a comic, only a text file of at least this size is a book. */
const MIN_BOOK_BYTES_AMONG_PAGES = 32 * 1024;
/** Deeper directories are not told apart, which bounds the recursion. */
const MAX_DIRECTORY_DEPTH = 8;

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Whether `files` hold books, as opposed to the pages of one comic or nothing but a short note. */
export function isBundle(files: readonly BundleFile[]): boolean {
  const { archives, texts, images } = groupByKind(files);
  if (archives.length > 0) return true;
  if (texts.length > Math.max(images.length, 1)) return true;
  const minBookBytes = arePages(images.length, texts.length) ? MIN_BOOK_BYTES_AMONG_PAGES : MIN_BOOK_BYTES;
  return texts.some((file) => file.size >= minBookBytes);
}

/** Decides what becomes of each file, in natural order. Hidden files are dropped. */
export function planBundle<File extends BundleFile>(files: readonly File[]): BundleItem<File>[] {
  const visibleFiles = files.filter((file) => !isHiddenPath(file.path));
  return sortNaturally(planDirectory(visibleFiles, '', 0), (item) => item.path);
}

function planDirectory<File extends BundleFile>(
  files: File[],
  path: string,
  depth: number,
): BundleItem<File>[] {
  const { images } = groupByKind(files);
  const minPageCount = depth === 0 ? 1 : 2;
  if (images.length >= minPageCount && !isBundle(files)) {
    const otherFiles = files.filter((file) => getNameKind(file.path) !== 'image');
    return [{ kind: 'comic', path, files: images }, ...otherFiles.map(planNonBook)];
  }

  const directFiles: File[] = [];
  const filesBySubdirectory = new Map<string, File[]>();
  for (const file of files) {
    const separatorIndex = file.path.indexOf('/', path.length + 1);
    if (separatorIndex < 0 || depth >= MAX_DIRECTORY_DEPTH) {
      directFiles.push(file);
      continue;
    }
    const subdirectory = file.path.slice(0, separatorIndex);
    const siblings = filesBySubdirectory.get(subdirectory) ?? [];
    siblings.push(file);
    filesBySubdirectory.set(subdirectory, siblings);
  }
  const nestedItems = [...filesBySubdirectory].flatMap(([subdirectory, nestedFiles]) =>
    planDirectory(nestedFiles, subdirectory, depth + 1),
  );
  return [...planDirectFiles(directFiles, path), ...nestedItems];
}

function planDirectFiles<File extends BundleFile>(files: File[], path: string): BundleItem<File>[] {
  const { archives, texts, images } = groupByKind(files);
  const books = [...archives, ...texts];
  const pages = arePages(images.length, books.length) ? images : [];
  const usedFiles = new Set([...books, ...pages]);
  const items: BundleItem<File>[] = [
    ...books.map((file) => ({ kind: 'book' as const, path: file.path, file })),
    ...files.filter((file) => !usedFiles.has(file)).map(planNonBook),
  ];
  if (pages.length > 0) items.push({ kind: 'comic', path, files: pages });
  return items;
}

function planNonBook<File extends BundleFile>(file: File): BundleItem<File> {
  return { kind: getNameKind(file.path) === 'unknown' ? 'unsupported' : 'extra', path: file.path, file };
}

/** Images are covers as long as there is at most one for each book and one for the set. */
function arePages(imageCount: number, bookCount: number): boolean {
  return imageCount > bookCount + 1;
}

function groupByKind<File extends BundleFile>(files: readonly File[]) {
  const groups = { archives: [] as File[], texts: [] as File[], images: [] as File[] };
  for (const file of files) {
    if (isHiddenPath(file.path)) continue;
    const kind = getNameKind(file.path);
    if (kind === 'image') groups.images.push(file);
    else if (kind === 'archive') groups.archives.push(file);
    else if (kind === 'text' && !isNamedNote(file)) groups.texts.push(file);
  }
  return groups;
}

function isNamedNote({ path, size }: BundleFile): boolean {
  return size <= MAX_NAMED_NOTE_BYTES && NOTE_NAME_PATTERN.test(normalizeTitle(getBaseName(path)));
}

/** A title that starts with an ellipsis is not a hidden file. */
function isHiddenPath(path: string): boolean {
  return isMetadataName(path) && !getBaseName(path).startsWith('...');
}
