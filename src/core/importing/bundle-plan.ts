import type { Checkpoint } from '../async/checkpoint';
import { sortInPageOrder } from '../formats/comic/page-order';
import type { FileRole } from './file-roles';

/** A file of an archive or of a picked directory. */
export interface BundleFile {
  /** The path in the bundle, with '/' separators. */
  name: string;
  size: number;
  role: FileRole;
}

/** 'extra' is a cover, a note or metadata, which is left out without being an error. */
type BundleItem<File> =
  | { kind: 'book' | 'extra' | 'unsupported'; name: string; file: File }
  /** `name` is the path of the images' directory; empty for the bundle itself. */
  | { kind: 'comic'; name: string; files: File[] };

/** A single text file that is smaller than this is a note. */
const MIN_BOOK_BYTES = 2 * 1024;
/** Among the pages of a comic, a text file that is smaller than this is a note. */
const MIN_BOOK_BYTES_AMONG_PAGES = 32 * 1024;
const VOLUME_NAME_PATTERN = /(?:\d ?권|vol(?:ume)?\.? ?\d+)[^/]*$/i;
/** Deeper directories are not told apart, which bounds the recursion. */
const MAX_DIRECTORY_DEPTH = 8;

/** Whether `files` hold books, as opposed to the pages of one comic or nothing but a short note. */
export function isBundle(files: readonly BundleFile[]): boolean {
  if (files.some((file) => file.role === 'archive')) return true;
  const texts = filterByRole(files, 'text');
  const imageCount = filterByRole(files, 'image').length;
  if (texts.length > Math.max(imageCount, 1)) return true;
  const hasPages = arePages(imageCount, texts.length);
  return texts.some(({ name, size }) => {
    const isIllustratedVolume = VOLUME_NAME_PATTERN.test(name) && size >= imageCount * MIN_BOOK_BYTES;
    return size >= (hasPages && !isIllustratedVolume ? MIN_BOOK_BYTES_AMONG_PAGES : MIN_BOOK_BYTES);
  });
}

/** Decides what becomes of each file, in natural order. Hidden files are dropped. */
export function planBundle<File extends BundleFile>(
  files: readonly File[],
  checkpoint: Checkpoint,
): Promise<BundleItem<File>[]> {
  const visibleFiles = files.filter((file) => file.role !== 'hidden');
  return sortInPageOrder(planDirectory(visibleFiles, '', 0), checkpoint);
}

/** `files` are all the files under `path`, at any depth. */
function planDirectory<File extends BundleFile>(
  files: File[],
  path: string,
  depth: number,
): BundleItem<File>[] {
  const images = filterByRole(files, 'image');
  // A lone image in a subdirectory is a cover.
  const minPageCount = depth === 0 ? 1 : 2;
  if (images.length >= minPageCount && !isBundle(files)) {
    const otherFiles = files.filter((file) => file.role !== 'image');
    return [{ kind: 'comic', name: path, files: images }, ...otherFiles.map(planNonBook)];
  }
  if (depth >= MAX_DIRECTORY_DEPTH) return planDirectFiles(files, path);
  return [...groupBySubdirectory(files, path)].flatMap(([directory, group]) =>
    directory === path ? planDirectFiles(group, path) : planDirectory(group, directory, depth + 1),
  );
}

/** The files directly in `path` are grouped under `path` itself. */
function groupBySubdirectory<File extends BundleFile>(files: File[], path: string): Map<string, File[]> {
  const groups = new Map<string, File[]>();
  for (const file of files) {
    const separatorIndex = file.name.indexOf('/', path.length + 1);
    const directory = separatorIndex < 0 ? path : file.name.slice(0, separatorIndex);
    const group = groups.get(directory) ?? [];
    group.push(file);
    groups.set(directory, group);
  }
  return groups;
}

function planDirectFiles<File extends BundleFile>(files: File[], path: string): BundleItem<File>[] {
  const images = filterByRole(files, 'image');
  const items = files.filter((file) => file.role !== 'image').map(planFile);
  const bookCount = items.filter((item) => item.kind === 'book').length;
  return arePages(images.length, bookCount)
    ? [...items, { kind: 'comic', name: path, files: images }]
    : [...items, ...images.map(planNonBook)];
}

function planFile<File extends BundleFile>(file: File): BundleItem<File> {
  const isBook = file.role === 'archive' || file.role === 'text';
  return isBook ? { kind: 'book', name: file.name, file } : planNonBook(file);
}

function planNonBook<File extends BundleFile>(file: File): BundleItem<File> {
  return { kind: file.role === 'unknown' ? 'unsupported' : 'extra', name: file.name, file };
}

/** Images are covers as long as there is at most one for each book and one for the set. */
function arePages(imageCount: number, bookCount: number): boolean {
  return imageCount > bookCount + 1;
}

function filterByRole<File extends BundleFile>(files: readonly File[], role: FileRole): File[] {
  return files.filter((file) => file.role === role);
}
