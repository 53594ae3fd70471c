import type { Point, Rect } from '../geometry';
import { getFootprint } from './chartMetrics';

/** Returns the rectangle around the footprints at `points`, or around the origin if it is empty. */
export function getChartBounds(points: readonly Point[]): Rect {
  let { x: minX, y: minY } = points[0] ?? { x: 0, y: 0 };
  let maxX = minX;
  let maxY = minY;
  for (const { x, y } of points) {
    minX = Math.min(minX, x);
    minY = Math.min(minY, y);
    maxX = Math.max(maxX, x);
    maxY = Math.max(maxY, y);
  }
  const { x, y, width, height } = getFootprint({ x: minX, y: minY });
  return { x, y, width: width + maxX - minX, height: height + maxY - minY };
}
