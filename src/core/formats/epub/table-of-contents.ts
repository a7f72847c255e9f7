import type { Checkpoint } from '../../async/checkpoint';
import { tolerateDamagedEntry } from './container/damaged-entries';
import { resolveHref } from './container/hrefs';
import { collapseWhitespace } from './container/markup-reader';
import { readNavDocument, readNcx, type NavigationPoint } from './container/navigation';
import type { EpubPublication } from './epub-publication';
import type { IndexedItem } from './spine-map';

export interface ContentsEntry {
  /** Empty if the book gives none. */
  title: string;
  depth: number;
  item: IndexedItem;
  fragment: string;
}

/** Reads the navigation document, else the NCX. Entries that point outside the spine are left out. */
export async function readTableOfContents(
  publication: EpubPublication,
  checkpoint: Checkpoint,
): Promise<ContentsEntry[]> {
  const { archive, index } = publication;
  const candidates = [
    { entry: index.navEntry, readPoints: readNavDocument },
    { entry: index.ncxEntry, readPoints: readNcx },
  ];
  for (const { entry, readPoints } of candidates) {
    if (!entry) continue;
    const points = await tolerateDamagedEntry(readPoints(archive.source, entry, checkpoint));
    const entries = await resolvePoints(publication, entry.name, points ?? [], checkpoint);
    if (entries.length > 0) return entries;
  }
  return [];
}

async function resolvePoints(
  publication: EpubPublication,
  basePath: string,
  points: readonly NavigationPoint[],
  checkpoint: Checkpoint,
): Promise<ContentsEntry[]> {
  const entries: ContentsEntry[] = [];
  // In reverse, so that a group heading without a target can take that of its first descendant.
  for (const { label, href, depth } of [...points].reverse()) {
    const title = collapseWhitespace(label);
    const target = href ? resolveHref(basePath, href) : null;
    const item = target && publication.findItem(target.path);
    const nextEntry = entries.at(-1);
    if (item) entries.push({ title, depth, item, fragment: target.fragment });
    else if (title !== '' && nextEntry && nextEntry.depth > depth)
      entries.push({ ...nextEntry, title, depth });
    await checkpoint();
  }
  return entries.reverse();
}
