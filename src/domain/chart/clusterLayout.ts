import { forceCollide, forceLink, forceManyBody, forceSimulation } from 'd3-force';

import type { YieldPoint } from '../longTask';
import { getFootprint, NODE_RADIUS } from './chartMetrics';
import { alignCluster, resizeCluster } from './clusterShape';
import { countCrossings } from './countCrossings';
import { createSlotFinder, indexFootprints } from './freeSlots';
import type { Cluster, LayoutNode } from './layoutGraph';
import { applyRadialLayout } from './radialLayout';

/** The first phase removes crossings. A larger `theta` is faster and less accurate. */
const UNTANGLING = {
  tickCount: 50,
  alphaDecay: 0.032,
  velocityDecay: 0.15,
  linkDistance: 50,
  charge: -900,
  theta: 1.4,
};
/** The second phase makes room for names and labels. */
const SPACING = {
  tickCount: 24,
  alpha: 0.08,
  alphaDecay: 0.1,
  linkDistance: 165,
  collisionRadius: 84,
};
const TOTAL_TICK_COUNT = UNTANGLING.tickCount + SPACING.tickCount;

/** A small cluster is simulated from several roots, and resized to fit a phone. */
const MAX_SMALL_LINK_COUNT = 60;
const MAX_ROOT_COUNT = 12;

interface LayoutLink {
  source: LayoutNode;
  target: LayoutNode;
}

function listLinks(cluster: Cluster): LayoutLink[] {
  return cluster.flatMap((source) =>
    source.neighbors.filter(({ id }) => source.id < id).map((target) => ({ source, target })),
  );
}

async function untangleCluster(
  cluster: Cluster,
  links: LayoutLink[],
  root: LayoutNode,
  yieldPoint: YieldPoint,
): Promise<void> {
  applyRadialLayout(cluster, root);
  const simulation = forceSimulation(cluster)
    .stop()
    .velocityDecay(UNTANGLING.velocityDecay)
    .alphaDecay(UNTANGLING.alphaDecay)
    .force('link', forceLink(links).distance(UNTANGLING.linkDistance))
    .force(
      'charge',
      forceManyBody().strength(UNTANGLING.charge).theta(UNTANGLING.theta).distanceMin(NODE_RADIUS),
    );
  for (let tick = 0; tick < UNTANGLING.tickCount; tick += 1) {
    simulation.tick();
    await yieldPoint(tick / TOTAL_TICK_COUNT);
  }
}

async function spaceCluster(
  cluster: Cluster,
  links: LayoutLink[],
  yieldPoint: YieldPoint,
): Promise<void> {
  const simulation = forceSimulation(cluster)
    .stop()
    .alpha(SPACING.alpha)
    .alphaDecay(SPACING.alphaDecay)
    .force('link', forceLink(links).distance(SPACING.linkDistance))
    .force('collision', forceCollide(SPACING.collisionRadius));
  for (let tick = 0; tick < SPACING.tickCount; tick += 1) {
    simulation.tick();
    await yieldPoint((UNTANGLING.tickCount + tick) / TOTAL_TICK_COUNT);
  }
}

/** The collision force is approximate, so a node that still overlaps moves to a free slot. */
async function removeOverlaps(cluster: Cluster, yieldPoint: YieldPoint): Promise<void> {
  const occupiedRects = indexFootprints([]);
  for (const node of cluster) {
    const point = { x: Math.round(node.x), y: Math.round(node.y) };
    const isFree = occupiedRects.measureOverlap(getFootprint(point)) === 0;
    const findSlot = createSlotFinder(point, occupiedRects);
    Object.assign(node, isFree ? point : findSlot());
    occupiedRects.add(getFootprint(node));
    await yieldPoint(1);
  }
}

/** Sets the position of each node of `cluster`. No two footprints overlap afterwards. */
export async function layOutCluster(cluster: Cluster, yieldPoint: YieldPoint): Promise<void> {
  const links = listLinks(cluster);
  const isSmall = links.length <= MAX_SMALL_LINK_COUNT;
  const roots = [...cluster]
    .sort((first, second) => second.neighbors.length - first.neighbors.length)
    .slice(0, isSmall ? MAX_ROOT_COUNT : 1);

  let best = { crossingCount: Infinity, nodes: cluster };
  for (const [rootIndex, root] of roots.entries()) {
    const yieldInAttempt: YieldPoint = (fraction = 0) =>
      yieldPoint((rootIndex + fraction) / roots.length);
    await untangleCluster(cluster, links, root, yieldInAttempt);
    alignCluster(cluster);
    if (isSmall) {
      resizeCluster(cluster);
    }
    await spaceCluster(cluster, links, yieldInAttempt);
    await removeOverlaps(cluster, yieldInAttempt);
    const crossingCount = isSmall ? countCrossings(links) : 0;
    if (crossingCount === 0) {
      return;
    }
    if (crossingCount < best.crossingCount) {
      best = { crossingCount, nodes: cluster.map((node) => ({ ...node })) };
    }
  }
  cluster.forEach((node, index) => Object.assign(node, best.nodes[index]));
}
