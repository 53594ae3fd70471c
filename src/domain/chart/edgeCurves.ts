// These functions also run on the UI thread during a drag. A worklet captures the functions that
// it calls when it is defined, so each callee comes first.
import { getMidpoint, type Point, type Size } from '../geometry';
import { NODE_RADIUS } from './chartMetrics';

const ARROWHEAD_LENGTH = 13;
const ARROWHEAD_GAP = 2;

/** The centre of a node, with the size of the name below its portrait. */
export interface EdgeEnd extends Point {
  nameSize: Size;
}

/** A quadratic Bézier curve. The arrowhead of a directed edge spans from `end` to `arrowTip`. */
export interface EdgeCurve {
  start: Point;
  control: Point;
  end: Point;
  arrowTip: Point | null;
}

/** Returns the unit vector from `origin` to `target`; for equal points, that of the x axis. */
export function getDirection(origin: Point, target: Point): Point {
  'worklet';
  const x = target.x - origin.x;
  const y = target.y - origin.y;
  const length = Math.sqrt(x * x + y * y);
  return length === 0 ? { x: 1, y: 0 } : { x: x / length, y: y / length };
}

function movePoint(point: Point, direction: Point, distance: number): Point {
  'worklet';
  return { x: point.x + direction.x * distance, y: point.y + direction.y * distance };
}

/** Returns the distance from a node's centre, along `direction`, that clears portrait and name. */
function getClearance({ width, height }: Size, direction: Point): number {
  'worklet';
  const distanceToNameSide = width / 2 / Math.abs(direction.x);
  const crossesName = direction.y * distanceToNameSide > NODE_RADIUS;
  return crossesName
    ? Math.min(distanceToNameSide, (NODE_RADIUS + height) / direction.y)
    : NODE_RADIUS;
}

/** `bend` is the distance of the curve's midpoint from the straight line, to its right. */
export function getEdgeCurve(
  source: EdgeEnd,
  target: EdgeEnd,
  bend: number,
  isDirected: boolean,
): EdgeCurve {
  'worklet';
  const direction = getDirection(source, target);
  const midpoint = getMidpoint(source, target);
  const control = movePoint(midpoint, { x: -direction.y, y: direction.x }, 2 * bend);
  const sourceDirection = getDirection(source, control);
  const targetDirection = getDirection(target, control);
  const start = movePoint(source, sourceDirection, getClearance(source.nameSize, sourceDirection));
  const end = movePoint(target, targetDirection, getClearance(target.nameSize, targetDirection));
  if (!isDirected) {
    return { start, control, end, arrowTip: null };
  }
  const arrowTip = movePoint(end, targetDirection, ARROWHEAD_GAP);
  return { start, control, end: movePoint(arrowTip, targetDirection, ARROWHEAD_LENGTH), arrowTip };
}

/** `fraction` is 0 at the start of `curve` and 1 at its end. */
export function getCurvePoint({ start, control, end }: EdgeCurve, fraction: number): Point {
  'worklet';
  const startWeight = (1 - fraction) * (1 - fraction);
  const controlWeight = 2 * (1 - fraction) * fraction;
  const endWeight = fraction * fraction;
  return {
    x: start.x * startWeight + control.x * controlWeight + end.x * endWeight,
    y: start.y * startWeight + control.y * controlWeight + end.y * endWeight,
  };
}

/** Rounds to whole units, because integers convert to text several times faster than fractions. */
export function formatPoint({ x, y }: Point): string {
  'worklet';
  return `${Math.round(x)} ${Math.round(y)}`;
}

/** Returns SVG path data. */
export function toCurvePath({ start, control, end }: EdgeCurve): string {
  'worklet';
  return `M${formatPoint(start)}Q${formatPoint(control)} ${formatPoint(end)}`;
}

/** Returns the SVG path data of a triangle, or "" for an undirected edge. */
export function toArrowheadPath({ end, arrowTip }: EdgeCurve): string {
  'worklet';
  if (arrowTip === null) {
    return '';
  }
  const base = { x: end.y - arrowTip.y, y: arrowTip.x - end.x };
  const leftCorner = formatPoint(movePoint(end, base, -0.5));
  const rightCorner = formatPoint(movePoint(end, base, 0.5));
  return `M${formatPoint(arrowTip)}L${leftCorner}L${rightCorner}Z`;
}
