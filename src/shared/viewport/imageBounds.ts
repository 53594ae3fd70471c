import type { Rect, Size } from '../../domain/geometry';

const IMAGE_CONTENT_SIDE = 1024;

/** Returns the content rectangle of an image. Its long side is the same at every resolution. */
export function getImageBounds({ width, height }: Size): Rect {
  const scale = IMAGE_CONTENT_SIDE / Math.max(width, height);
  // Layout rounds a fractional size, and zooming would magnify that error.
  return {
    x: 0,
    y: 0,
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
