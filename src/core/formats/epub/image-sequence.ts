import { OBJECT_PLACEHOLDER } from '../../text/formatting';
import type { Episode } from '../comic/episodes';
import type { ZipEntry } from '../zip/zip-directory';
import { isSvgPath } from './container/hrefs';
import type { EpubPublication } from './epub-publication';
import type { IndexedItem } from './spine-map';
import { readTableOfContents } from './table-of-contents';

/** A comic may have a few pages of text, such as a colophon. The comic reader does not show them. */
const MAX_TEXT_ITEM_RATIO = 0.1;

interface ImageSequence {
  entries: ZipEntry[];
  episodes: Episode[];
}

/** Returns the pages of a fixed-layout book that is a sequence of images, or null for any other content. */
export async function readImageSequence(publication: EpubPublication): Promise<ImageSequence | null> {
  const { spine, checkpoint } = publication;
  const entries: ZipEntry[] = [];
  const firstPageIndexes = new Map<IndexedItem, number>();
  let textItemCount = 0;
  for (const item of spine.items) {
    const itemEntries = await listItemImages(publication, item);
    if (!itemEntries) textItemCount += 1;
    if (textItemCount > spine.items.length * MAX_TEXT_ITEM_RATIO) return null;
    if (itemEntries?.length) firstPageIndexes.set(item, entries.length);
    entries.push(...(itemEntries ?? []));
    await checkpoint();
  }
  if (entries.length === 0) return null;

  const episodes = (await readTableOfContents(publication, checkpoint)).flatMap(({ title, item }) => {
    const pageIndex = firstPageIndexes.get(item);
    return title === '' || pageIndex === undefined ? [] : [{ title, pageIndex }];
  });
  return { entries, episodes: episodes.sort((left, right) => left.pageIndex - right.pageIndex) };
}

/** Returns the raster images of `item`, or null if it holds anything that only the text reader can show. */
async function listItemImages(publication: EpubPublication, item: IndexedItem): Promise<ZipEntry[] | null> {
  if (item.sectionCount > 1) return null;
  const { text, blocks } = await publication.loadSection(item.firstSectionIndex);
  if (text.replaceAll(OBJECT_PLACEHOLDER, '').trim() !== '') return null;

  // Panel-by-panel markup repeats the image of its page.
  const paths = [
    ...new Set(blocks.flatMap(({ format }) => (format.kind === 'image' ? format.resourcePath : []))),
  ];
  if (paths.some((path) => isSvgPath(path) || path.startsWith('data:'))) return null;
  return paths.flatMap((path) => publication.archive.findEntry(path) ?? []);
}
