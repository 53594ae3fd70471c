import type { ChartEdge } from '../../domain/chart/chartGeometry';
import { getDirection } from '../../domain/chart/edgeCurves';
import { containsPoint, getCenter, type Rect } from '../../domain/geometry';

const MAX_EDGE_COUNT = 1_200;
/** In a denser area, an edge with neither end in view is only clutter. */
const MAX_EDGE_COUNT_WITH_PASSING_EDGES = 250;
/** Allows for the distance between a curve and the straight line that joins its ends. */
const BEND_MARGIN = 150;

/** An edge whose curve is not computed yet. */
export type StraightEdge = Pick<ChartEdge, 'relationship' | 'source' | 'target'>;

/** Tests against the circle around `rect`, so it accepts every edge that crosses `rect`. */
function createCrossingTest(rect: Rect): (edge: StraightEdge) => boolean {
  const center = getCenter(rect);
  const radius = Math.hypot(rect.width, rect.height) / 2 + BEND_MARGIN;
  return ({ source, target }) => {
    const { x, y } = getDirection(source, target);
    return (
      Math.abs((center.y - source.y) * x - (center.x - source.x) * y) < radius &&
      (center.x - source.x) * x + (center.y - source.y) * y > -radius &&
      (center.x - target.x) * x + (center.y - target.y) * y < radius
    );
  };
}

/** Returns a bounded number of the `edges` in `rect`; an earlier edge has priority. */
export function cullEdges(edges: readonly StraightEdge[], rect: Rect): StraightEdge[] {
  const visibleEdges: StraightEdge[] = [];
  const outsideEdges: StraightEdge[] = [];
  for (const edge of edges) {
    const hasVisibleEnd = containsPoint(rect, edge.source) || containsPoint(rect, edge.target);
    (hasVisibleEnd ? visibleEdges : outsideEdges).push(edge);
    if (visibleEdges.length === MAX_EDGE_COUNT) {
      return visibleEdges;
    }
  }
  const crossesRect = createCrossingTest(rect);
  for (const edge of outsideEdges) {
    if (visibleEdges.length < MAX_EDGE_COUNT_WITH_PASSING_EDGES && crossesRect(edge)) {
      visibleEdges.push(edge);
    }
  }
  return visibleEdges;
}
