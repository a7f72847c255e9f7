import type { Attributes } from './markup-reader';

const URL_SCHEME_PATTERN = /^(?:[a-z][a-z\d+.-]*:|\/\/)/i;

/** A location in the archive. `fragment` is empty for the start of the file. */
interface HrefTarget {
  path: string;
  fragment: string;
}

/** Resolves `href` against the file at `basePath`. Returns null for a URL outside the archive. */
export function resolveHref(basePath: string, href: string): HrefTarget | null {
  const reference = href.trim().replaceAll('\\', '/');
  if (URL_SCHEME_PATTERN.test(reference)) return null;
  const [pathAndQuery, fragment] = splitAtFirst(reference, '#');
  const [relativePath] = splitAtFirst(pathAndQuery, '?');
  return {
    path: relativePath === '' ? basePath : joinPath(basePath, decodePercentEscapes(relativePath)),
    fragment: decodePercentEscapes(fragment),
  };
}

/** Returns the archive path or data URL of an HTML `img` or SVG `image` element; '' for a remote image. */
export function getImagePath(basePath: string, attributes: Attributes): string {
  const href = attributes.src ?? attributes['xlink:href'] ?? attributes.href;
  if (!href) return '';
  return href.startsWith('data:') ? href : (resolveHref(basePath, href)?.path ?? '');
}

export function isSvgPath(path: string): boolean {
  return path.toLowerCase().endsWith('.svg');
}

export function decodePercentEscapes(text: string): string {
  if (!text.includes('%')) return text;
  try {
    return decodeURIComponent(text);
  } catch {
    // An invalid escape sequence means that the percent sign is literal, as in "100%.xhtml".
    return text;
  }
}

/** Serializes `target` for `TextLink.target`. */
export function formatLinkTarget(target: HrefTarget): string {
  return JSON.stringify(target);
}

export function parseLinkTarget(linkTarget: string): HrefTarget {
  return JSON.parse(linkTarget) as HrefTarget;
}

function splitAtFirst(text: string, separator: string): [string, string] {
  const index = text.indexOf(separator);
  return index < 0 ? [text, ''] : [text.slice(0, index), text.slice(index + 1)];
}

/** A '..' segment at the root of the archive is ignored, as in a URL. */
function joinPath(basePath: string, relativePath: string): string {
  const segments = relativePath.startsWith('/') ? [] : basePath.split('/').slice(0, -1);
  for (const segment of relativePath.split('/')) {
    if (segment === '..') segments.pop();
    else if (segment !== '.' && segment !== '') segments.push(segment);
  }
  return segments.join('/');
}
