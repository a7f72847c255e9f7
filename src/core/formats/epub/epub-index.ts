import { TextDecoder } from '@exodus/bytes/encoding.js';

import type { Checkpoint } from '../../async/checkpoint';
import type { ByteSource } from '../../ports/files';
import { listZipEntries, type ZipEntry } from '../zip/zip-directory';
import { readEntryBytes } from '../zip/zip-entry-reader';
import { tolerateDamagedEntry } from './container/damaged-entries';
import { EpubArchive } from './container/epub-archive';
import { readPackageDocument, type PackageDocument, type SpineItem } from './container/package-document';
import { parseStyleSheet, type StyleSheet } from './content/style-sheet';
import type { DerivedCache } from './derived-cache';

const INDEX_CACHE_KEY = 'index';
const MAX_STYLE_SHEET_BYTES = 512 * 1024;
const MAX_TOTAL_STYLE_SHEET_BYTES = 4 * 1024 * 1024;

/** What reading needs from the central directory, the package document and the style sheets. Plain JSON data. */
export interface EpubIndex {
  spine: SpineItem[];
  /** The entries that are not in `spine`. */
  resourceEntries: ZipEntry[];
  navEntry: ZipEntry | null;
  ncxEntry: ZipEntry | null;
  /** Keyed by CRC, because a book merged from many volumes repeats the same sheets. */
  styleSheetsByCrc: Record<number, StyleSheet>;
}

export async function buildEpubIndex(
  archive: EpubArchive,
  { spine, navEntry, ncxEntry }: PackageDocument,
  checkpoint: Checkpoint,
): Promise<EpubIndex> {
  const spineEntries = new Set(spine.map(({ entry }) => entry));
  const resourceEntries = archive.entries.filter((entry) => !spineEntries.has(entry));
  const styleSheetsByCrc = await readStyleSheets(archive.source, resourceEntries, checkpoint);
  return { spine, resourceEntries, navEntry, ncxEntry, styleSheetsByCrc };
}

export function saveEpubIndex(cache: DerivedCache, index: EpubIndex): Promise<void> {
  return cache.writeValue(INDEX_CACHE_KEY, index);
}

/** Returns the cached index of `source`, and rebuilds it if it is missing. */
export async function loadEpubIndex(
  source: ByteSource,
  cache: DerivedCache,
  checkpoint: Checkpoint,
): Promise<EpubIndex> {
  const cachedIndex = await cache.readValue<EpubIndex>(INDEX_CACHE_KEY);
  if (cachedIndex) return cachedIndex;
  const archive = new EpubArchive(source, await listZipEntries(source, checkpoint));
  const index = await buildEpubIndex(archive, await readPackageDocument(archive, checkpoint), checkpoint);
  await saveEpubIndex(cache, index);
  return index;
}

async function readStyleSheets(
  source: ByteSource,
  entries: readonly ZipEntry[],
  checkpoint: Checkpoint,
): Promise<Record<number, StyleSheet>> {
  const styleSheetsByCrc: Record<number, StyleSheet> = {};
  let totalBytes = 0;
  for (const entry of entries) {
    if (!entry.name.toLowerCase().endsWith('.css') || styleSheetsByCrc[entry.crc32]) continue;
    const options = { maxBytes: MAX_STYLE_SHEET_BYTES, checkpoint };
    const bytes = await tolerateDamagedEntry(readEntryBytes(source, entry, options));
    if (!bytes) continue;
    styleSheetsByCrc[entry.crc32] = parseStyleSheet(new TextDecoder('utf-8').decode(bytes));
    totalBytes += bytes.length;
    if (totalBytes > MAX_TOTAL_STYLE_SHEET_BYTES) break;
  }
  return styleSheetsByCrc;
}
