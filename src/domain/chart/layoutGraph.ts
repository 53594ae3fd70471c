import type { Point } from '../geometry';
import type { YieldPoint } from '../longTask';
import type { ChartGraph } from './chartGeometry';

/** One simulation tick cannot yield, so a larger component is split into several clusters. */
const MAX_CLUSTER_SIZE = 1_200;
const RECORDS_PER_YIELD = 500;

export interface LayoutNode extends Point {
  id: string;
  neighbors: LayoutNode[];
}

/** Nodes that are laid out together. Every neighbour of a node is in the same cluster. */
export type Cluster = LayoutNode[];

async function buildLayoutNodes(
  { characters, relationships }: ChartGraph,
  yieldPoint: YieldPoint,
): Promise<LayoutNode[]> {
  const nodes = characters.map(({ id }): LayoutNode => ({ id, x: 0, y: 0, neighbors: [] }));
  const nodesById = new Map(nodes.map((node) => [node.id, node]));
  for (const [index, relationship] of relationships.entries()) {
    const source = nodesById.get(relationship.sourceCharacterId);
    const target = nodesById.get(relationship.targetCharacterId);
    if (source && target) {
      source.neighbors.push(target);
      target.neighbors.push(source);
    }
    if (index % RECORDS_PER_YIELD === 0) {
      await yieldPoint();
    }
  }
  return nodes;
}

/** Moves the nodes that are reachable from `root` out of `remainingNodes`, breadth first. */
function takeCluster(root: LayoutNode, remainingNodes: Set<LayoutNode>): Cluster {
  const members = new Set([root]);
  remainingNodes.delete(root);
  for (const node of members) {
    for (const neighbor of node.neighbors) {
      if (members.size < MAX_CLUSTER_SIZE && remainingNodes.delete(neighbor)) {
        members.add(neighbor);
      }
    }
    node.neighbors = [...new Set(node.neighbors)].filter((neighbor) => members.has(neighbor));
  }
  return [...members];
}

/** Splits `graph` into connected clusters, largest first. */
export async function listClusters(graph: ChartGraph, yieldPoint: YieldPoint): Promise<Cluster[]> {
  const remainingNodes = new Set(await buildLayoutNodes(graph, yieldPoint));
  const clusters: Cluster[] = [];
  for (const root of remainingNodes) {
    clusters.push(takeCluster(root, remainingNodes));
    await yieldPoint();
  }
  return clusters.sort((first, second) => second.length - first.length);
}
