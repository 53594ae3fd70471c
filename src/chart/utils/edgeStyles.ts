import type { ChartEdge } from '../../domain/chart/chartGeometry';
import { EDGE_WIDTH } from '../../domain/chart/chartMetrics';
import { groupBy } from '../../domain/groupBy';
import type { ChartScene } from './chartScene';
import { isEdgeDimmed } from './yearMarks';

/** The alpha channel of a dimmed colour, in hexadecimal. */
const DIMMED_ALPHA = '66';
const MAX_WIDE_EDGE_COUNT = 160;
const MAX_THIN_EDGE_COUNT = 500;

export function getEdgeColor(edge: ChartEdge, year: number | null): string {
  const { color } = edge.relationship;
  return isEdgeDimmed(edge, year) ? `${color}${DIMMED_ALPHA}` : color;
}

/** Each group is drawn as one path, because the cost of an Svg grows with its element count. */
export function groupEdgesByColor(
  edges: readonly ChartEdge[],
  year: number | null,
): [color: string, edges: ChartEdge[]][] {
  return [...groupBy(edges, (edge) => getEdgeColor(edge, year))];
}

/** Returns a width in chart units. Many edges become hairlines, which rasterise much faster. */
export function getEdgeWidth({ edges, scale }: ChartScene, pixelRatio: number): number {
  if (edges.length > MAX_THIN_EDGE_COUNT) {
    return 1 / pixelRatio / scale;
  }
  return edges.length > MAX_WIDE_EDGE_COUNT ? 1 / scale : Math.max(EDGE_WIDTH, 1 / scale);
}
