import type { Checkpoint } from '../../../async/checkpoint';
import { AppError } from '../../../errors';
import type { ZipEntry } from '../../zip/zip-directory';
import type { EpubArchive } from './epub-archive';
import { listElements } from './markup-reader';

const CONTAINER_PATH = 'meta-inf/container.xml';

/** Finds the file at the lower-case `path`, also in an EPUB that was zipped with its enclosing directory. */
export function findRootEntry(entries: readonly ZipEntry[], path: string): ZipEntry | undefined {
  return entries.find(({ name }) => {
    const prefixLength = name.length - path.length;
    const isAtRoot = prefixLength === 0 || prefixLength === name.indexOf('/') + 1;
    return isAtRoot && name.toLowerCase().endsWith(path);
  });
}

export function isEpubArchive(entries: readonly ZipEntry[]): boolean {
  if (findRootEntry(entries, CONTAINER_PATH)) return true;
  return findRootEntry(entries, 'mimetype') !== undefined && entries.some(isPackageEntry);
}

/** Returns the first package document that the container lists, else the first one in the archive. */
export async function locatePackageEntry(archive: EpubArchive, checkpoint: Checkpoint): Promise<ZipEntry> {
  const container = findRootEntry(archive.entries, CONTAINER_PATH);
  if (container) {
    const rootPath = container.name.slice(0, -CONTAINER_PATH.length);
    for (const { attributes } of await listElements(archive.source, container, ['rootfile'], checkpoint)) {
      const entry = archive.findReferencedEntry(rootPath, attributes['full-path']);
      if (entry) return entry;
    }
  }
  const entry = archive.entries.find(isPackageEntry);
  if (!entry) throw new AppError('corrupt-file', 'archive has no package document');
  return entry;
}

function isPackageEntry({ name }: ZipEntry): boolean {
  return name.toLowerCase().endsWith('.opf') && !name.startsWith('__MACOSX/');
}
