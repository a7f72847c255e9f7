import type { Size } from '../../ports/images';

/** Scales `pages` to one height, the largest at which they fit side by side in `viewportSize`. */
export function fitSpread(pages: readonly Size[], viewportSize: Size): Size {
  const widthToHeight = pages.reduce((sum, { width, height }) => sum + width / height, 0);
  const height = Math.min(viewportSize.height, viewportSize.width / widthToHeight);
  return { width: height * widthToHeight, height };
}
