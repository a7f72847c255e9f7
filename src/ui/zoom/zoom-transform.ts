import type { Size } from '../../core/ports/images';

export interface Point {
  x: number;
  y: number;
}

/** A scale about the centre of the viewport, followed by a translation by `x` and `y`. */
export interface ZoomTransform extends Point {
  scale: number;
}

export interface ZoomLayout {
  viewportSize: Size;
  /** The size of the content, which is centred in the viewport, at a scale of 1. */
  contentSize: Size;
}

export const IDENTITY_TRANSFORM = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 5;

/** Limits the translation so that the content covers the viewport, or stays centred on an axis where it cannot. */
export function constrainTransform(
  { scale, x, y }: ZoomTransform,
  { viewportSize, contentSize }: ZoomLayout,
) {
  'worklet';
  const maxX = Math.max(contentSize.width * scale - viewportSize.width, 0) / 2;
  const maxY = Math.max(contentSize.height * scale - viewportSize.height, 0) / 2;
  return { scale, x: Math.min(Math.max(x, -maxX), maxX), y: Math.min(Math.max(y, -maxY), maxY) };
}

/** Changes the scale and keeps the content under `focalPoint`, in viewport coordinates, where it is. */
export function scaleAboutPoint(
  transform: ZoomTransform,
  targetScale: number,
  focalPoint: Point,
  layout: ZoomLayout,
) {
  'worklet';
  const scale = Math.min(Math.max(targetScale, 1), MAX_SCALE);
  const ratio = scale / transform.scale;
  const focalX = focalPoint.x - layout.viewportSize.width / 2;
  const focalY = focalPoint.y - layout.viewportSize.height / 2;
  return constrainTransform(
    { scale, x: focalX - (focalX - transform.x) * ratio, y: focalY - (focalY - transform.y) * ratio },
    layout,
  );
}
