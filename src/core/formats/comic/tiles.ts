import type { Rectangle, Size } from '../../ports/images';
import { isTallStrip } from './page-shapes';

/** The largest texture that every supported GPU accepts. */
const MAX_UNTILED_HEIGHT = 4096;
/** A multiple of 16, so that tiles are cut along the block boundaries of a JPEG. */
const TILE_HEIGHT = 2048;

/** An image that a phone can draw whole is a single tile. */
export function getTileCount(size: Size): number {
  return isTallStrip(size) && size.height > MAX_UNTILED_HEIGHT ? Math.round(size.height / TILE_HEIGHT) : 1;
}

/** Returns a tile's region in the image's pixels. The last tile takes the remainder, so none is a sliver. */
export function getTileRegion(size: Size, tileIndex: number): Rectangle {
  const y = tileIndex * TILE_HEIGHT;
  const isLast = tileIndex === getTileCount(size) - 1;
  return { x: 0, y, width: size.width, height: isLast ? size.height - y : TILE_HEIGHT };
}

/** Returns the index of the tile that contains the pixel row `y`. */
export function getTileIndexAt(size: Size, y: number): number {
  return Math.min(Math.floor(y / TILE_HEIGHT), getTileCount(size) - 1);
}
