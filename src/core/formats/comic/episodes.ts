import type { ChapterEntry } from '../../text/text-source';
import { parseHeadingForm } from '../txt/headings/heading-forms';
import { parseEntryName } from './entry-names';

export interface Episode {
  title: string;
  /** The index of the episode's first page. */
  pageIndex: number;
}

/**
 * Returns one episode for each directory of `pageNames`, which must be in page order.
 * Titles omit the directories that contain every page, so a comic in a single directory has no episodes.
 */
export function listEpisodes(pageNames: readonly string[]): Episode[] {
  const directories: { names: string[]; pageIndex: number }[] = [];
  let previousPath: string | null = null;
  pageNames.forEach((name, pageIndex) => {
    const path = name.slice(0, name.lastIndexOf('/') + 1);
    if (path !== previousPath) directories.push({ names: parseEntryName(name).directoryNames, pageIndex });
    previousPath = path;
  });

  const sharedDepth = getSharedDepth(directories.map(({ names }) => names));
  return directories
    .filter(({ names }) => names.length > sharedDepth)
    .map(({ names, pageIndex }) => ({ title: names.slice(sharedDepth).join(' / '), pageIndex }));
}

/** Episodes are stored as chapters whose `startOffset` is a page index. */
export function toChapterEntry({ title, pageIndex }: Episode, pageCount: number): ChapterEntry {
  const number = parseHeadingForm(title.trim())?.number ?? null;
  return { title, startOffset: pageIndex, progress: pageIndex / pageCount, depth: 0, number };
}

/** Returns the length of the longest prefix that all of `paths` share. */
function getSharedDepth(paths: readonly string[][]): number {
  const [firstPath = []] = paths;
  const depth = firstPath.findIndex((name, index) => paths.some((path) => path[index] !== name));
  return depth === -1 ? firstPath.length : depth;
}
