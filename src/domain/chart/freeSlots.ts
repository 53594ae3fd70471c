import type { Point } from '../geometry';
import { getFootprint } from './chartMetrics';
import { createRectIndex, type RectIndex } from './rectIndex';

const COLUMN_WIDTH = 170;
/** A column has a slot in every second row, and adjacent columns alternate. */
const ROW_HEIGHT = 82;
const ROWS_PER_COLUMN = 3;

/** Lists the slots of a staggered grid outwards from `center`, in the proportions of a phone. */
function* generateSlots(center: Point): Generator<Point, never> {
  const centerColumn = 2 * Math.round(center.x / COLUMN_WIDTH / 2);
  const centerRow = 2 * Math.round(center.y / ROW_HEIGHT / 2);
  let previousMaxColumn = -1;
  for (let maxRow = 0; ; maxRow += 1) {
    const maxColumn = Math.max(1, Math.floor(maxRow / ROWS_PER_COLUMN));
    for (let row = maxRow; row >= -maxRow; row -= 1) {
      const isNewRow = Math.abs(row) === maxRow;
      const columnStep = isNewRow ? 1 : 2 * maxColumn;
      for (let column = maxColumn; column >= -maxColumn; column -= columnStep) {
        if ((isNewRow || maxColumn > previousMaxColumn) && (row + column) % 2 === 0) {
          yield { x: (centerColumn + column) * COLUMN_WIDTH, y: (centerRow + row) * ROW_HEIGHT };
        }
      }
    }
    previousMaxColumn = maxColumn;
  }
}

export function indexFootprints(points: readonly Point[]): RectIndex {
  const index = createRectIndex(COLUMN_WIDTH);
  points.forEach((point) => index.add(getFootprint(point)));
  return index;
}

/** Returns a function that finds the next slot around `center` that is free in `occupiedRects`. */
export function createSlotFinder(center: Point, occupiedRects: RectIndex): () => Point {
  const slots = generateSlots(center);
  return () => {
    let slot = slots.next().value;
    while (occupiedRects.measureOverlap(getFootprint(slot)) > 0) {
      slot = slots.next().value;
    }
    return slot;
  };
}
