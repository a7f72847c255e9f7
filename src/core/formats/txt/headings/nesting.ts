import type { ChapterEntry } from '../../../text/text-source';
import { ARC_STYLE, getTextLengthBetween, type HeadingCandidate } from './heading';

/** A chapter with at most this much text before an episode heading is a group of episodes. */
const MAX_GROUP_INTRODUCTION_LENGTH = 200;

/** Converts `headings` to nested entries. `path` holds the last heading before them and its ancestors. */
export function nestHeadings(
  headings: readonly HeadingCandidate[],
  initialPath: readonly HeadingCandidate[],
): { chapters: ChapterEntry[]; path: readonly HeadingCandidate[] } {
  let path = initialPath;
  const chapters = headings.map((heading) => {
    path = [...findAncestors(heading, path), heading];
    const { title, offset, progress, style, number } = heading;
    return {
      title,
      startOffset: offset,
      progress,
      depth: path.length - 1,
      number: style === ARC_STYLE ? null : number,
    };
  });
  return { chapters, path };
}

function findAncestors(
  heading: HeadingCandidate,
  path: readonly HeadingCandidate[],
): readonly HeadingCandidate[] {
  if (heading.level === 'closing') return [];
  const siblingIndex = path.findIndex(({ style }) => style === heading.style);
  if (siblingIndex >= 0) return path.slice(0, siblingIndex);
  return path.filter(
    (ancestor) =>
      ancestor.level === 'part' ||
      (ancestor.level === 'chapter' &&
        heading.level === 'episode' &&
        getTextLengthBetween(ancestor, heading) <= MAX_GROUP_INTRODUCTION_LENGTH),
  );
}
