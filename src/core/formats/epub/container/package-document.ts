import type { Checkpoint } from '../../../async/checkpoint';
import { AppError } from '../../../errors';
import { LIMITS } from '../../../limits';
import type { ZipEntry } from '../../zip/zip-directory';
import { assertEntryReadable } from '../../zip/zip-entry-reader';
import type { EpubArchive } from './epub-archive';
import { collapseWhitespace, hasToken, listElements, type MarkupElement } from './markup-reader';
import { locatePackageEntry } from './package-locator';

const ELEMENT_NAMES = ['title', 'language', 'meta', 'item', 'spine', 'itemref', 'reference'];
/** The default titles of authoring tools. */
const PLACEHOLDER_TITLE_PATTERN = /^(?:unknown|untitled|알 수 없음|제목 없음|\[(?:no data|.*title here)\])$/i;
const RASTER_MEDIA_TYPE_PATTERN = /^image\/(?!svg)/;
/** A missing media type counts as markup. */
const MARKUP_MEDIA_TYPE_PATTERN = /html|xml|^text\/|^$/;
const MAX_FALLBACK_DEPTH = 8;

export interface SpineItem {
  entry: ZipEntry;
  /** Whether the item is a raster image instead of a markup document. */
  isImage: boolean;
}

export interface PackageDocument {
  title: string | null;
  languageTag: string | null;
  /** Never empty. Items that are missing from the archive are left out. */
  spine: SpineItem[];
  navEntry: ZipEntry | null;
  ncxEntry: ZipEntry | null;
  /** Images or documents that may be or hold the cover, the most reliable first. */
  coverCandidates: ZipEntry[];
  isFixedLayout: boolean;
  isRightToLeft: boolean;
}

interface ManifestItem {
  entry: ZipEntry;
  mediaType: string;
  properties: string | undefined;
  fallbackId: string | undefined;
}

type Manifest = Map<string | undefined, ManifestItem>;

export async function readPackageDocument(
  archive: EpubArchive,
  checkpoint: Checkpoint,
): Promise<PackageDocument> {
  const packageEntry = await locatePackageEntry(archive, checkpoint);
  const elements = await listElements(archive.source, packageEntry, ELEMENT_NAMES, checkpoint);
  const selectElements = (name: string) => elements.filter((element) => element.name === name);
  const findEntry = (href: string | undefined) => archive.findReferencedEntry(packageEntry.name, href);

  const manifest: Manifest = new Map();
  for (const { attributes } of selectElements('item')) {
    const { id, href, properties, fallback: fallbackId, 'media-type': mediaType = '' } = attributes;
    const entry = findEntry(href);
    if (entry && id) manifest.set(id, { entry, mediaType: mediaType.toLowerCase(), properties, fallbackId });
    await checkpoint();
  }
  const items = [...manifest.values()];
  const metas = selectElements('meta');
  const itemrefs = selectElements('itemref');
  const spineAttributes = selectElements('spine')[0]?.attributes ?? {};
  const ncxItem = manifest.get(spineAttributes.toc) ?? items.find(({ entry }) => entry.name.endsWith('.ncx'));
  const coverId = getMetaValue(metas, 'cover');
  const coverReference = selectElements('reference').find(({ attributes }) => attributes.type === 'cover');

  return {
    title: selectTitle(selectElements('title')),
    languageTag: selectElements('language')[0]?.text.trim() ?? null,
    spine: buildSpine(itemrefs, manifest),
    navEntry: items.find(({ properties }) => hasToken(properties, 'nav'))?.entry ?? null,
    ncxEntry: ncxItem?.entry ?? null,
    coverCandidates: [
      items.find(({ properties }) => hasToken(properties, 'cover-image'))?.entry,
      manifest.get(coverId)?.entry ?? findEntry(coverId),
      findEntry(coverReference?.attributes.href),
      items.find(({ entry, mediaType }) => mediaType.startsWith('image/') && /\bcover/i.test(entry.name))
        ?.entry,
    ].filter((entry) => entry != null),
    isFixedLayout:
      getMetaValue(metas, 'rendition:layout') === 'pre-paginated' ||
      getMetaValue(metas, 'fixed-layout') === 'true' ||
      itemrefs.every(({ attributes }) => hasToken(attributes.properties, 'rendition:layout-pre-paginated')),
    isRightToLeft:
      spineAttributes['page-progression-direction'] === 'rtl' ||
      getMetaValue(metas, 'primary-writing-mode') === 'horizontal-rl',
  };
}

function selectTitle(titleElements: readonly MarkupElement[]): string | null {
  const titles = titleElements.map(({ text }) => collapseWhitespace(text).normalize('NFC'));
  return titles.find((title) => title !== '' && !PLACEHOLDER_TITLE_PATTERN.test(title)) ?? null;
}

/** EPUB 3 writes `<meta property="key">value</meta>`, and EPUB 2 `<meta name="key" content="value"/>`. */
function getMetaValue(metas: readonly MarkupElement[], key: string): string | undefined {
  const meta = metas.find(({ attributes }) => (attributes.property ?? attributes.name) === key);
  return meta && (meta.attributes.content ?? meta.text).trim();
}

/** Stored locators hold indexes into the result. Non-linear items stay, so that all text can be reached. */
function buildSpine(itemrefs: readonly MarkupElement[], manifest: Manifest): SpineItem[] {
  const itemsByEntry = new Map<ZipEntry, SpineItem>();
  for (const { attributes } of itemrefs) {
    const item = findSupportedItem(manifest, attributes.idref);
    if (item) itemsByEntry.set(item.entry, item);
  }
  const spine = [...itemsByEntry.values()];
  assertSpineReadable(spine);
  return spine;
}

function findSupportedItem(manifest: Manifest, id: string | undefined, depth = 0): SpineItem | null {
  const item = manifest.get(id);
  if (!item || depth > MAX_FALLBACK_DEPTH) return null;
  if (MARKUP_MEDIA_TYPE_PATTERN.test(item.mediaType)) return { entry: item.entry, isImage: false };
  if (RASTER_MEDIA_TYPE_PATTERN.test(item.mediaType)) return { entry: item.entry, isImage: true };
  return findSupportedItem(manifest, item.fallbackId, depth + 1);
}

function assertSpineReadable(spine: readonly SpineItem[]): void {
  if (spine.length === 0) throw new AppError('corrupt-file', 'spine has no readable item');
  let markupBytes = 0;
  for (const { entry, isImage } of spine) {
    assertEntryReadable(entry);
    if (isImage) continue;
    markupBytes += entry.uncompressedSize;
    if (entry.uncompressedSize > LIMITS.markupEntryBytes || markupBytes > LIMITS.txtFileBytes) {
      throw new AppError('unpacked-too-large', `spine exceeds a size limit at item "${entry.name}"`);
    }
  }
}
