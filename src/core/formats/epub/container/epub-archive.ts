import type { ByteSource } from '../../../ports/files';
import type { ZipEntry } from '../../zip/zip-directory';
import { resolveHref } from './hrefs';

/** The files of an EPUB, by path. */
export class EpubArchive {
  private readonly entriesByName: Map<string, ZipEntry>;
  private entriesByFoldedName: Map<string, ZipEntry> | null = null;

  constructor(
    readonly source: ByteSource,
    readonly entries: readonly ZipEntry[],
  ) {
    this.entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  }

  /** Books made on Windows and macOS often differ from their own file names in case or normalization. */
  findEntry(path: string): ZipEntry | null {
    const exactMatch = this.entriesByName.get(path);
    if (exactMatch) return exactMatch;
    this.entriesByFoldedName ??= new Map(this.entries.map((entry) => [entry.name.toLowerCase(), entry]));
    return this.entriesByFoldedName.get(path.normalize('NFC').toLowerCase()) ?? null;
  }

  /** Finds the file that `href` refers to from the file at `basePath`. */
  findReferencedEntry(basePath: string, href: string | undefined): ZipEntry | null {
    const target = href ? resolveHref(basePath, href) : null;
    return target && this.findEntry(target.path);
  }
}
