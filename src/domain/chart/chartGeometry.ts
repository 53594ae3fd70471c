import { getDistance, type Rect } from '../geometry';
import { groupBy } from '../groupBy';
import { getPairKey } from '../integrity/collectionRules';
import type { Relationship } from '../schemas/connectionSchemas';
import type { Character } from '../schemas/entrySchemas';
import type { World } from '../schemas/worldSchemas';
import { compareText } from '../text';
import { getChartBounds } from './chartBounds';
import { getLabelSize, getNameRect } from './chartMetrics';
import type { ChartPositions } from './chartPositions';
import { listBends } from './edgeBends';
import { getCurvePoint, getEdgeCurve, type EdgeCurve, type EdgeEnd } from './edgeCurves';

/** Routing edges around nodes takes quadratic time. */
const MAX_ROUTED_NODE_COUNT = 80;

export type ChartGraph = Pick<World, 'characters' | 'relationships'>;

export interface ChartNode extends EdgeEnd {
  character: Character;
}

export interface ChartEdge {
  relationship: Relationship;
  source: ChartNode;
  target: ChartNode;
  /** The distance between the two nodes. */
  length: number;
  bend: number;
  curve: EdgeCurve;
}

export interface ChartGeometry {
  nodes: ChartNode[];
  edges: ChartEdge[];
  bounds: Rect;
}

export function compareByLength(first: ChartEdge, second: ChartEdge): number {
  return first.length - second.length;
}

/** Each group is sorted by id, so parallel edges keep their sides after a restart. */
function groupByPair(relationships: readonly Relationship[]): Relationship[][] {
  return [...groupBy(relationships, getPairKey).values()].map((group) =>
    group.sort((first, second) => compareText(first.id, second.id)),
  );
}

function buildParallelEdges(
  relationships: readonly Relationship[],
  [first, second]: [ChartNode, ChartNode],
  obstacles: readonly ChartNode[],
  textScale: number,
): ChartEdge[] {
  const labelSizes = relationships.map((relationship) => getLabelSize(relationship, textScale));
  const bends = listBends(first, second, labelSizes, obstacles);
  const length = getDistance(first, second);
  return relationships.map((relationship, index) => {
    const isForward = relationship.sourceCharacterId === first.character.id;
    const source = isForward ? first : second;
    const target = isForward ? second : first;
    const bend = (bends[index] ?? 0) * (isForward ? 1 : -1);
    const curve = getEdgeCurve(source, target, bend, relationship.directed);
    return { relationship, source, target, length, bend, curve };
  });
}

/** Returns the nodes by character id, in the order of `characters`. Omits one without a position. */
export function buildChartNodes(
  characters: readonly Character[],
  positions: ChartPositions,
  textScale: number,
): Map<string, ChartNode> {
  const nodesById = new Map<string, ChartNode>();
  for (const character of characters) {
    const position = positions.get(character.id);
    if (position) {
      const { x, y } = position;
      const nameSize = getNameRect({ character, x, y }, textScale);
      nodesById.set(character.id, { character, x, y, nameSize });
    }
  }
  return nodesById;
}

/** Omits a relationship with an end that is not in `nodesById`. */
export function buildChartEdges(
  relationships: readonly Relationship[],
  nodesById: ReadonlyMap<string, ChartNode>,
  textScale: number,
): ChartEdge[] {
  const obstacles = nodesById.size <= MAX_ROUTED_NODE_COUNT ? [...nodesById.values()] : [];
  return groupByPair(relationships).flatMap((group) => {
    const first = group[0] && nodesById.get(group[0].sourceCharacterId);
    const second = group[0] && nodesById.get(group[0].targetCharacterId);
    return first && second ? buildParallelEdges(group, [first, second], obstacles, textScale) : [];
  });
}

export function buildChartGeometry(
  { characters, relationships }: ChartGraph,
  positions: ChartPositions,
  textScale = 1,
): ChartGeometry {
  const nodesById = buildChartNodes(characters, positions, textScale);
  const nodes = [...nodesById.values()];
  const edges = buildChartEdges(relationships, nodesById, textScale);
  const apexes = edges
    .filter(({ bend }) => bend !== 0)
    .map(({ curve }) => getCurvePoint(curve, 0.5));
  return { nodes, edges, bounds: getChartBounds([...nodes, ...apexes]) };
}

/** Returns the bounds of the chart. Curves extend a large chart too little to be worth computing. */
export function measureChart(graph: ChartGraph, positions: ChartPositions, textScale = 1): Rect {
  return graph.characters.length <= MAX_ROUTED_NODE_COUNT
    ? buildChartGeometry(graph, positions, textScale).bounds
    : getChartBounds(graph.characters.flatMap(({ id }) => positions.get(id) ?? []));
}
