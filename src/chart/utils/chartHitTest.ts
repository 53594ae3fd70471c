import type { ChartEdge } from '../../domain/chart/chartGeometry';
import { getNameRect, NODE_RADIUS } from '../../domain/chart/chartMetrics';
import { getCurvePoint, type EdgeCurve } from '../../domain/chart/edgeCurves';
import type { PlacedLabel } from '../../domain/chart/labelPlacement';
import { clamp, containsPoint, type Point } from '../../domain/geometry';
import type { HitTarget } from '../../shared/viewport/hitTest';
import type { ChartScene } from './chartScene';

/** Half of the smallest touch target, in dp. */
const TOUCH_RADIUS = 22;
const CURVE_SEGMENT_COUNT = 8;

export function listHitTargets({ nodes, scale, hasLabels }: ChartScene): HitTarget[] {
  const radius = Math.max(TOUCH_RADIUS, NODE_RADIUS * scale);
  // In a dense overview the targets cover the canvas, so a drag must pan instead.
  return nodes.map(({ character, x, y }) => ({
    id: character.id,
    x,
    y,
    radius,
    isDraggable: hasLabels,
  }));
}

/** Returns the id of the character whose name contains `point`, or null. */
export function findNameAt({ namedNodes, textScale }: ChartScene, point: Point): string | null {
  const node = [...namedNodes].find((named) => containsPoint(getNameRect(named, textScale), point));
  return node?.character.id ?? null;
}

function getSegmentDistance(start: Point, end: Point, point: Point): number {
  const x = end.x - start.x;
  const y = end.y - start.y;
  const projection = ((point.x - start.x) * x + (point.y - start.y) * y) / (x * x + y * y || 1);
  const fraction = clamp(projection, 0, 1);
  return Math.hypot(start.x + x * fraction - point.x, start.y + y * fraction - point.y);
}

function getCurveDistance(curve: EdgeCurve, point: Point): number {
  let distance = Infinity;
  for (let index = 0; index < CURVE_SEGMENT_COUNT; index += 1) {
    const start = getCurvePoint(curve, index / CURVE_SEGMENT_COUNT);
    const end = getCurvePoint(curve, (index + 1) / CURVE_SEGMENT_COUNT);
    distance = Math.min(distance, getSegmentDistance(start, end, point));
  }
  return distance;
}

function getLabelDistance({ x, y, width, height }: PlacedLabel, point: Point): number {
  return Math.hypot(
    Math.max(0, Math.abs(point.x - x) - width / 2),
    Math.max(0, Math.abs(point.y - y) - height / 2),
  );
}

/** Returns the edge whose label or curve is nearest to `point`, if it is within a touch target. */
export function findEdgeAt(scene: ChartScene, point: Point): ChartEdge | null {
  if (!scene.hasLabels) {
    return null;
  }
  const [nearest] = [
    ...scene.labels.map((label) => ({
      edge: label.edge,
      distance: getLabelDistance(label, point),
    })),
    ...scene.edges.map((edge) => ({ edge, distance: getCurveDistance(edge.curve, point) })),
  ]
    .filter(({ distance }) => distance * scene.scale <= TOUCH_RADIUS)
    .sort((first, second) => first.distance - second.distance);
  return nearest?.edge ?? null;
}
