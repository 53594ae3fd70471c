import { getDistance, type Point, type Size } from '../geometry';
import { LABEL_HEIGHT, NODE_RADIUS } from './chartMetrics';
import { getDirection } from './edgeCurves';

const LABEL_GAP = 8;
const MIN_CURVE_SPACING = 40;
const MIN_NODE_DISTANCE = NODE_RADIUS + 8;
const DETOUR_NODE_DISTANCE = NODE_RADIUS + 32;

/** Returns the bend that takes the line from `source` to `target` around a node on it, or 0. */
function getNodeDetour(source: Point, target: Point, obstacles: readonly Point[]): number {
  const direction = getDirection(source, target);
  const length = getDistance(source, target);
  for (const obstacle of obstacles) {
    const x = obstacle.x - source.x;
    const y = obstacle.y - source.y;
    const distanceAlongLine = x * direction.x + y * direction.y;
    const distanceFromLine = y * direction.x - x * direction.y;
    const isBetween = distanceAlongLine > NODE_RADIUS && distanceAlongLine < length - NODE_RADIUS;
    if (isBetween && Math.abs(distanceFromLine) < MIN_NODE_DISTANCE) {
      return distanceFromLine + (distanceFromLine > 0 ? -1 : 1) * DETOUR_NODE_DISTANCE;
    }
  }
  return 0;
}

/** Returns the bend that lifts labels above two nodes that are too close for them, or 0. */
function getLabelDetour(source: Point, target: Point, labelSizes: readonly Size[]): number {
  const gap = Math.abs(target.x - source.x) - 2 * NODE_RADIUS;
  const isLevel = Math.abs(target.y - source.y) < 2 * NODE_RADIUS;
  if (!isLevel || labelSizes.every(({ width }) => width <= gap)) {
    return 0;
  }
  const height = NODE_RADIUS + LABEL_HEIGHT + ((labelSizes.length - 1) * MIN_CURVE_SPACING) / 2;
  return source.x < target.x ? -height : height;
}

/** Returns one bend per label, such that parallel edges from `source` to `target` stay apart. */
export function listBends(
  source: Point,
  target: Point,
  labelSizes: readonly Size[],
  obstacles: readonly Point[],
): number[] {
  const detour =
    getNodeDetour(source, target, obstacles) || getLabelDetour(source, target, labelSizes);
  if (labelSizes.length === 1) {
    return [detour];
  }
  const { x, y } = getDirection(source, target);
  const spacings = labelSizes.map(({ width, height }) =>
    Math.max(MIN_CURVE_SPACING, Math.abs(y) * width + Math.abs(x) * height + LABEL_GAP),
  );
  let offset = detour - spacings.reduce((sum, spacing) => sum + spacing) / 2;
  return spacings.map((spacing) => {
    offset += spacing;
    return offset - spacing / 2;
  });
}
