import type { Rect } from '../geometry';

/** Cells with equal keys share a bucket, which costs time but never changes a result. */
const CELL_KEY_STRIDE = 65_537;

/** A spatial hash of rectangles. */
export interface RectIndex {
  add: (rect: Rect) => void;
  /** Returns the largest area that `rect` shares with one added rectangle. */
  measureOverlap: (rect: Rect) => number;
}

function getOverlapArea(first: Rect, second: Rect): number {
  const right = Math.min(first.x + first.width, second.x + second.width);
  const bottom = Math.min(first.y + first.height, second.y + second.height);
  const width = right - Math.max(first.x, second.x);
  const height = bottom - Math.max(first.y, second.y);
  return width > 0 && height > 0 ? width * height : 0;
}

function listCellKeys({ x, y, width, height }: Rect, cellSize: number): number[] {
  const firstColumn = Math.floor(x / cellSize);
  const firstRow = Math.floor(y / cellSize);
  const columnCount = Math.floor((x + width) / cellSize) - firstColumn + 1;
  const rowCount = Math.floor((y + height) / cellSize) - firstRow + 1;
  const keys: number[] = [];
  for (let column = 0; column < columnCount; column += 1) {
    for (let row = 0; row < rowCount; row += 1) {
      keys.push((firstColumn + column) * CELL_KEY_STRIDE + firstRow + row);
    }
  }
  return keys;
}

/** `cellSize` should be close to the size of a typical rectangle. */
export function createRectIndex(cellSize: number): RectIndex {
  const rectsByCellKey = new Map<number, Rect[]>();
  return {
    add(rect) {
      for (const key of listCellKeys(rect, cellSize)) {
        const rects = rectsByCellKey.get(key) ?? [];
        rects.push(rect);
        rectsByCellKey.set(key, rects);
      }
    },
    measureOverlap(rect) {
      let maxArea = 0;
      for (const key of listCellKeys(rect, cellSize)) {
        for (const otherRect of rectsByCellKey.get(key) ?? []) {
          maxArea = Math.max(maxArea, getOverlapArea(rect, otherRect));
        }
      }
      return maxArea;
    },
  };
}
