import { AppError } from './errors';
import type { SourcePosition } from './text/positions';

/** An EPUB source offset is `spineIndex * SPINE_OFFSET_STRIDE + offsetInItem`. Stored data depends on it. */
const SPINE_OFFSET_STRIDE = 2 ** 32;

const TEXT_LOCATOR_PATTERN = /^(?:spine:(\d{1,6}):)?offset:(\d{1,10})(?::edit:(\d{1,10}))?$/;
const COMIC_LOCATOR_PATTERN = /^page:(\d{1,7})(?::y:(\d{1,9}))?$/;

export interface ComicPosition {
  pageIndex: number;
  /** Distance from the top of the page, in the image's own pixels. */
  offsetY: number;
}

export function encodeSpineOffset(spineIndex: number, offsetInItem: number): number {
  return spineIndex * SPINE_OFFSET_STRIDE + offsetInItem;
}

export function decodeSpineOffset(sourceOffset: number): { spineIndex: number; offsetInItem: number } {
  return {
    spineIndex: Math.floor(sourceOffset / SPINE_OFFSET_STRIDE),
    offsetInItem: sourceOffset % SPINE_OFFSET_STRIDE,
  };
}

export function formatTextLocator(format: 'txt' | 'epub', position: SourcePosition): string {
  const suffix = position.replacementOffset > 0 ? `:edit:${position.replacementOffset}` : '';
  if (format === 'txt') return `offset:${position.sourceOffset}${suffix}`;
  const { spineIndex, offsetInItem } = decodeSpineOffset(position.sourceOffset);
  return `spine:${spineIndex}:offset:${offsetInItem}${suffix}`;
}

export function parseTextLocator(locator: string): SourcePosition {
  const [, spineIndex = 0, offset, replacementOffset = 0] = matchLocator(TEXT_LOCATOR_PATTERN, locator);
  return {
    sourceOffset: encodeSpineOffset(Number(spineIndex), Number(offset)),
    replacementOffset: Number(replacementOffset),
  };
}

export function formatComicLocator({ pageIndex, offsetY }: ComicPosition): string {
  const roundedOffsetY = Math.round(offsetY);
  return roundedOffsetY > 0 ? `page:${pageIndex}:y:${roundedOffsetY}` : `page:${pageIndex}`;
}

export function parseComicLocator(locator: string): ComicPosition {
  const [, pageIndex, offsetY = 0] = matchLocator(COMIC_LOCATOR_PATTERN, locator);
  return { pageIndex: Number(pageIndex), offsetY: Number(offsetY) };
}

function matchLocator(pattern: RegExp, locator: string): RegExpExecArray {
  const match = pattern.exec(locator);
  if (!match) throw new AppError('invalid-locator', `locator "${locator}" does not match ${pattern}`);
  return match;
}
