import type { ChartEdge, ChartNode } from '../../domain/chart/chartGeometry';
import { getEdgeCurve, type EdgeCurve, type EdgeEnd } from '../../domain/chart/edgeCurves';
import type { Point } from '../../domain/geometry';

/** An edge without its records, because it is copied to the UI thread. */
export interface DraggedEdge {
  source: EdgeEnd;
  target: EdgeEnd;
  isSourceDragged: boolean;
  bend: number;
  isDirected: boolean;
}

function toEdgeEnd({ x, y, nameSize }: ChartNode): EdgeEnd {
  return { x, y, nameSize };
}

export function toDraggedEdge(edge: ChartEdge, draggedNode: ChartNode): DraggedEdge {
  return {
    source: toEdgeEnd(edge.source),
    target: toEdgeEnd(edge.target),
    isSourceDragged: edge.source === draggedNode,
    bend: edge.bend,
    isDirected: edge.relationship.directed,
  };
}

/** Returns the curve of `edge` with its dragged end at `position`. */
export function getDraggedCurve(edge: DraggedEdge, position: Point): EdgeCurve {
  'worklet';
  const { source, target, isSourceDragged, bend, isDirected } = edge;
  return isSourceDragged
    ? getEdgeCurve({ ...source, ...position }, target, bend, isDirected)
    : getEdgeCurve(source, { ...target, ...position }, bend, isDirected);
}
