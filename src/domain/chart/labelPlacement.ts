import type { Point, Rect, Size } from '../geometry';
import { compareByLength, type ChartEdge, type ChartNode } from './chartGeometry';
import { getCenteredRect, getLabelSize, getNameRect, getPortraitRect } from './chartMetrics';
import { getCurvePoint } from './edgeCurves';
import { createRectIndex, type RectIndex } from './rectIndex';

const CELL_SIZE = 120;
/** Fractions of a curve at which its label can be centred, in order of preference. */
const CANDIDATE_FRACTIONS = [0.5, 0.4, 0.6, 0.3, 0.7, 0.2, 0.8];
/** The share of a label's rectangle that may be covered: its rounded corners are empty. */
const MAX_OVERLAP_RATIO = 0.08;
const ARROWHEAD_SIZE = { width: 10, height: 10 };

/** `x` and `y` are the centre of the label. */
export interface PlacedLabel extends Point, Size {
  edge: ChartEdge;
}

function findLabelPoint({ curve }: ChartEdge, size: Size, occupiedRects: RectIndex): Point | null {
  let bestPoint: Point | null = null;
  let minOverlap = size.width * size.height * MAX_OVERLAP_RATIO;
  for (const fraction of CANDIDATE_FRACTIONS) {
    const point = getCurvePoint(curve, fraction);
    const overlap = occupiedRects.measureOverlap(getCenteredRect(point, size));
    if (overlap === 0) {
      return point;
    }
    if (overlap < minOverlap) {
      bestPoint = point;
      minOverlap = overlap;
    }
  }
  return bestPoint;
}

/**
 * Positions each label on its edge, clear of portraits, names, arrowheads, `obstacles` and the
 * other labels. Omits an empty label, and one for which its edge has no free space.
 */
export function placeLabels(
  nodes: readonly ChartNode[],
  edges: readonly ChartEdge[],
  textScale = 1,
  obstacles: readonly Rect[] = [],
): PlacedLabel[] {
  const occupiedRects = createRectIndex(CELL_SIZE * textScale);
  obstacles.forEach(occupiedRects.add);
  for (const node of nodes) {
    occupiedRects.add(getPortraitRect(node));
    occupiedRects.add(getNameRect(node, textScale));
  }
  for (const { curve } of edges.filter(({ relationship }) => relationship.directed)) {
    occupiedRects.add(getCenteredRect(curve.end, ARROWHEAD_SIZE));
  }

  // Short edges have the fewest free points, so they are placed first.
  const labeledEdges = edges
    .filter(({ relationship }) => relationship.label !== '')
    .sort(compareByLength);
  const labels: PlacedLabel[] = [];
  for (const edge of labeledEdges) {
    const size = getLabelSize(edge.relationship, textScale);
    const point = findLabelPoint(edge, size, occupiedRects);
    if (point) {
      occupiedRects.add(getCenteredRect(point, size));
      labels.push({ edge, ...point, ...size });
    }
  }
  return labels;
}

/** Returns the `nodes` whose names fit without overlapping; an earlier node has priority. */
export function selectNamedNodes(nodes: readonly ChartNode[], textScale: number): ChartNode[] {
  const occupiedRects = createRectIndex(CELL_SIZE * textScale);
  const namedNodes: ChartNode[] = [];
  for (const node of nodes) {
    const nameRect = getNameRect(node, textScale);
    if (occupiedRects.measureOverlap(nameRect) === 0) {
      occupiedRects.add(nameRect);
      namedNodes.push(node);
    }
  }
  return namedNodes;
}
