import type { ComicReadingMode } from '../../book';
import type { Size } from '../../ports/images';

/** Printed pages stay under 1.7, and the slices that webtoon sites serve are mostly above 2. */
const MIN_WEBTOON_HEIGHT_TO_WIDTH = 1.9;
/** Above this, an image that is fitted to the screen is too narrow to read. */
const MAX_FITTED_HEIGHT_TO_WIDTH = 3;

/** Tests whether an image is so tall that it scrolls in every reading mode. */
export function isTallStrip(size: Size): boolean {
  return getHeightToWidth(size) > MAX_FITTED_HEIGHT_TO_WIDTH;
}

/** A comic is a webtoon if tall images make up most of its length, however many banners lie between them. */
export function chooseReadingMode(pageSizes: readonly Size[], isRightToLeft: boolean): ComicReadingMode {
  let totalLength = 0;
  let tallLength = 0;
  for (const length of pageSizes.map(getHeightToWidth)) {
    totalLength += length;
    if (length >= MIN_WEBTOON_HEIGHT_TO_WIDTH) tallLength += length;
  }
  if (tallLength > totalLength / 2) return 'webtoon';
  return isRightToLeft ? 'manga' : 'paged';
}

/**
 * Creates a function that takes each page in order and returns the index of its two-page spread.
 * The cover, wide pages and tall strips each have a spread to themselves.
 */
export function createSpreadCounter(): (pageSize: Size) => number {
  let spreadIndex = -1;
  let isSpreadOpen = false;
  return (pageSize) => {
    const isCover = spreadIndex === -1;
    const isPairable = !isCover && pageSize.width <= pageSize.height && !isTallStrip(pageSize);
    const completesSpread = isPairable && isSpreadOpen;
    if (!completesSpread) spreadIndex += 1;
    isSpreadOpen = isPairable && !completesSpread;
    return spreadIndex;
  };
}

function getHeightToWidth({ width, height }: Size): number {
  return height / width;
}
