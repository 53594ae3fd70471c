import {
  buildChartNodes,
  measureChart,
  type ChartGraph,
  type ChartNode,
} from '../../domain/chart/chartGeometry';
import type { ChartPositions } from '../../domain/chart/chartPositions';
import type { Rect } from '../../domain/geometry';
import type { StraightEdge } from './cullEdges';

/** The part of a scene that a pan does not change. */
export interface SceneSource {
  nodesById: ReadonlyMap<string, ChartNode>;
  straightEdges: readonly StraightEdge[];
  bounds: Rect;
  /** The text scale for which curves clear names and labels. */
  textScale: number;
}

/** `graph` must be in the order of `sortByPriority`, which the result keeps. */
export function buildSceneSource(
  graph: ChartGraph,
  positions: ChartPositions,
  textScale: number,
): SceneSource {
  const nodesById = buildChartNodes(graph.characters, positions, textScale);
  const straightEdges: StraightEdge[] = [];
  for (const relationship of graph.relationships) {
    const source = nodesById.get(relationship.sourceCharacterId);
    const target = nodesById.get(relationship.targetCharacterId);
    if (source && target) {
      straightEdges.push({ relationship, source, target });
    }
  }
  return { nodesById, straightEdges, bounds: measureChart(graph, positions, textScale), textScale };
}
