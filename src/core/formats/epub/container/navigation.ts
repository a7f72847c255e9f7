import type { Handler } from 'htmlparser2';

import type { Checkpoint } from '../../../async/checkpoint';
import { LIMITS } from '../../../limits';
import type { ByteSource } from '../../../ports/files';
import type { ZipEntry } from '../../zip/zip-directory';
import { getLocalName, hasToken, parseMarkupEntry, type Attributes } from './markup-reader';

/** An entry of a table of contents, as written. A heading that only groups other entries has no `href`. */
export interface NavigationPoint {
  label: string;
  href: string | undefined;
  depth: number;
}

/** Reads the table of contents of an EPUB 3 navigation document: its `toc` nav, else its first untyped nav. */
export async function readNavDocument(
  source: ByteSource,
  entry: ZipEntry,
  checkpoint: Checkpoint,
): Promise<NavigationPoint[]> {
  const navs: { attributes: Attributes; points: NavigationPoint[] }[] = [];
  let openPoints: NavigationPoint[] | null = null;
  let labelledPoint: NavigationPoint | null = null;
  /** Labels a link that has no text. */
  let alternativeLabel = '';
  let listDepth = 0;

  function beginPoint(points: NavigationPoint[]): NavigationPoint {
    const point: NavigationPoint = { label: '', href: undefined, depth: Math.max(listDepth - 1, 0) };
    if (points.length < LIMITS.archiveEntryCount) points.push(point);
    return point;
  }

  const handler: Partial<Handler> = {
    onopentag(name, attributes) {
      if (name === 'nav') {
        openPoints = [];
        listDepth = 0;
        navs.push({ attributes, points: openPoints });
      }
      if (!openPoints) return;
      if (name === 'ol' || name === 'ul') {
        listDepth += 1;
        labelledPoint = null;
      } else if (name === 'li') {
        labelledPoint = beginPoint(openPoints);
      } else if (name === 'a' && attributes.href) {
        labelledPoint ??= beginPoint(openPoints);
        labelledPoint.href = attributes.href;
        alternativeLabel = attributes.title ?? '';
      } else if (name === 'img') {
        alternativeLabel ||= attributes.alt || (attributes.title ?? '');
      } else if (name === 'br' && labelledPoint) {
        labelledPoint.label += ' ';
      }
    },
    ontext(text) {
      if (labelledPoint) labelledPoint.label += text;
    },
    onclosetag(name) {
      if (name === 'nav') openPoints = null;
      else if (name === 'ol' || name === 'ul') listDepth -= 1;
      else if (name === 'li') labelledPoint = null;
      else if (name === 'a' && labelledPoint?.href) {
        if (labelledPoint.label.trim() === '') labelledPoint.label = alternativeLabel;
        labelledPoint = null;
      }
    },
  };
  await parseMarkupEntry(source, entry, omitRubyReadings(handler), checkpoint);

  const tocNav =
    navs.find(
      ({ attributes }) => hasToken(attributes['epub:type'], 'toc') || attributes.role === 'doc-toc',
    ) ?? navs.find(({ attributes }) => attributes['epub:type'] === undefined);
  return tocNav?.points ?? [];
}

/** Reads the navMap of an EPUB 2 NCX file. */
export async function readNcx(
  source: ByteSource,
  entry: ZipEntry,
  checkpoint: Checkpoint,
): Promise<NavigationPoint[]> {
  const points: NavigationPoint[] = [];
  const openPoints: NavigationPoint[] = [];
  let labelledPoint: NavigationPoint | null = null;

  const handler: Partial<Handler> = {
    onopentag(qualifiedName, attributes) {
      const name = getLocalName(qualifiedName);
      const currentPoint = openPoints.at(-1);
      if (name === 'navpoint') {
        const point: NavigationPoint = { label: '', href: undefined, depth: openPoints.length };
        openPoints.push(point);
        if (points.length < LIMITS.archiveEntryCount) points.push(point);
      } else if (name === 'text' && currentPoint?.label === '') {
        labelledPoint = currentPoint;
      } else if (name === 'content' && currentPoint) {
        currentPoint.href ??= attributes.src;
      }
    },
    ontext(text) {
      if (labelledPoint) labelledPoint.label += text;
    },
    onclosetag(qualifiedName) {
      const name = getLocalName(qualifiedName);
      if (name === 'navpoint') openPoints.pop();
      else if (name === 'text') labelledPoint = null;
    },
  };
  await parseMarkupEntry(source, entry, handler, checkpoint);
  return points;
}

/** Wraps `handler` so that it does not receive the text of `rt` and `rp` elements. */
function omitRubyReadings(handler: Partial<Handler>): Partial<Handler> {
  let isInReading = false;
  return {
    onopentag(name, attributes, isImplied) {
      if (name === 'rt' || name === 'rp') isInReading = true;
      handler.onopentag?.(name, attributes, isImplied);
    },
    ontext(text) {
      if (!isInReading) handler.ontext?.(text);
    },
    onclosetag(name, isImplied) {
      if (name === 'rt' || name === 'rp') isInReading = false;
      handler.onclosetag?.(name, isImplied);
    },
  };
}
