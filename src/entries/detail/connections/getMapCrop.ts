import { clamp, type Point, type Rect, type Size } from '../../../domain/geometry';

/**
 * Returns the rectangle, relative to `frame`, at which to draw `image` so that it covers the frame
 * `zoom` times over and `focus` is as central as its edges allow. `focus` holds fractions of `image`.
 */
export function getMapCrop(image: Size, frame: Size, focus: Point, zoom: number): Rect {
  const scale = zoom * Math.max(frame.width / image.width, frame.height / image.height);
  const width = image.width * scale;
  const height = image.height * scale;
  return {
    x: clamp(frame.width / 2 - focus.x * width, frame.width - width, 0),
    y: clamp(frame.height / 2 - focus.y * height, frame.height - height, 0),
    width,
    height,
  };
}
