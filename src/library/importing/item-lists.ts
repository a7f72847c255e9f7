import { match } from 'ts-pattern';

import type { Checkpoint } from '../../core/async/checkpoint';
import { AppError } from '../../core/errors';
import { withFileSource } from '../../core/files/byte-sources';
import { planBundle, type BundleFile } from '../../core/importing/bundle-plan';
import { detectContentKind, getBaseName, getNameKind } from '../../core/importing/file-kinds';
import { getFileRole } from '../../core/importing/file-roles';
import { getImageGroupTitle, normalizeTitle } from '../../core/importing/titles';
import { LIMITS } from '../../core/limits';
import { sortNaturally } from '../../core/natural-order';
import type { ByteSource, ExternalFile, FileStore } from '../../core/ports/files';
import type { BundleEntry } from './content-detection';
import {
  createEntryImage,
  createEntryItem,
  createFileItem,
  createImageGroupItem,
  type ImportItem,
  type ItemContent,
} from './import-item';

/** What a selection, a directory or a bundle holds. */
export interface ItemList {
  items: ImportItem[];
  extraFileNames: string[];
  /** The shelf that the books go on. Null for loose files and for a single book. */
  shelfName: string | null;
}

/** What a bundle and the bundles inside it may still unpack. */
export interface UnpackingBudget {
  remainingBytes: number;
  remainingEntryCount: number;
}

interface ItemFactory<File> {
  createBookItem(file: File): ImportItem;
  createComicItem(title: string, files: File[]): ImportItem;
}

export function createUnpackingBudget(): UnpackingBudget {
  return { remainingBytes: LIMITS.bundleUnpackedBytes, remainingEntryCount: LIMITS.archiveEntryCount };
}

/** Lists one item for each picked file, and one for all the images together. */
export async function listPickedItems(
  documents: FileStore,
  files: readonly ExternalFile[],
  checkpoint: Checkpoint,
): Promise<ItemList> {
  const items: ImportItem[] = [];
  const images: ExternalFile[] = [];
  for (const file of sortNaturally(files, ({ name }) => name)) {
    if ((await probeFile(file, detectContentKind)) === 'image') images.push(file);
    else items.push(createFileItem(documents, file));
    await checkpoint();
  }
  if (images.length > 0) {
    items.push(createImageGroupItem(documents, getImageGroupTitle(images.map(({ name }) => name)), images));
  }
  return { items, extraFileNames: [], shelfName: null };
}

export async function listDirectoryItems(
  documents: FileStore,
  files: readonly ExternalFile[],
  checkpoint: Checkpoint,
): Promise<ItemList> {
  const bundleFiles = [];
  for (const file of files) {
    // The plan depends only on the sizes of text files, so no other file is opened for it.
    const isText = getNameKind(file.name) === 'text';
    const size = (isText ? await probeFile(file, async (source) => source.size) : null) ?? 0;
    const name = [...file.directoryNames.slice(1), file.name].join('/');
    bundleFiles.push({ file, name, size, role: getFileRole(name, size) });
    await checkpoint();
  }
  return listPlannedItems(normalizeTitle(files[0]?.directoryNames[0] ?? ''), bundleFiles, checkpoint, {
    createBookItem: ({ file }) => createFileItem(documents, file),
    createComicItem: (title, images) =>
      createImageGroupItem(
        documents,
        title,
        images.map(({ file }) => file),
      ),
  });
}

/** Lists the items of a ZIP bundle, and charges them to `budget`. */
export async function listArchiveItems(
  documents: FileStore,
  { source, title, fileName }: ItemContent,
  files: readonly BundleEntry[],
  budget: UnpackingBudget,
  checkpoint: Checkpoint,
): Promise<ItemList> {
  if (files.every(({ entry }) => entry.isEncrypted)) {
    throw new AppError('password-protected', `every entry of "${fileName}" is encrypted`);
  }
  chargeBudget(budget, files);
  const toImage = ({ entry }: BundleEntry) => createEntryImage(source, entry, checkpoint);
  return listPlannedItems(title, files, checkpoint, {
    createBookItem: ({ entry }) => createEntryItem(documents, source, entry),
    createComicItem: (comicTitle, images) => createImageGroupItem(documents, comicTitle, images.map(toImage)),
  });
}

function chargeBudget(budget: UnpackingBudget, files: readonly BundleFile[]): void {
  const totalBytes = files.reduce((sum, file) => sum + file.size, 0);
  if (totalBytes > budget.remainingBytes) {
    throw new AppError('unpacked-too-large', `size ${totalBytes} exceeds ${budget.remainingBytes}`);
  }
  if (files.length > budget.remainingEntryCount) {
    throw new AppError('too-many-entries', `count ${files.length} exceeds ${budget.remainingEntryCount}`);
  }
  budget.remainingBytes -= totalBytes;
  budget.remainingEntryCount -= files.length;
}

async function listPlannedItems<File extends BundleFile>(
  bundleTitle: string,
  files: readonly File[],
  checkpoint: Checkpoint,
  factory: ItemFactory<File>,
): Promise<ItemList> {
  const plan = await planBundle(files, checkpoint);
  const list: ItemList = { items: [], extraFileNames: [], shelfName: null };
  for (const planned of plan) {
    const name = getBaseName(planned.name);
    match(planned)
      .with({ kind: 'book' }, ({ file }) => list.items.push(factory.createBookItem(file)))
      .with({ kind: 'comic' }, (comic) =>
        list.items.push(factory.createComicItem(normalizeTitle(name) || bundleTitle, comic.files)),
      )
      .with({ kind: 'unsupported' }, () => list.items.push(createUnsupportedItem(name)))
      .with({ kind: 'extra' }, () => list.extraFileNames.push(name))
      .exhaustive();
  }
  const bookCount = plan.filter(({ kind }) => kind === 'book' || kind === 'comic').length;
  return bookCount > 1 && bundleTitle !== '' ? { ...list, shelfName: bundleTitle } : list;
}

function createUnsupportedItem(fileName: string): ImportItem {
  return {
    fileName,
    withContent: () =>
      Promise.reject(new AppError('unsupported-format', `"${fileName}" has an unknown extension`)),
  };
}

/** Resolves with null if `file` cannot be read. Its import then meets the same error, and reports it. */
async function probeFile<Result>(
  file: ExternalFile,
  probe: (source: ByteSource) => Promise<Result>,
): Promise<Result | null> {
  const [result] = await Promise.allSettled([withFileSource(file.openSource(), probe)]);
  return result.status === 'fulfilled' ? result.value : null;
}
