import type { Cluster, LayoutNode } from './layoutGraph';

const HOP_LENGTH = 200;

/** Returns the number of edges between `origin` and each node, in breadth-first order. */
function countHops(origin: LayoutNode): Map<LayoutNode, number> {
  const hopCounts = new Map([[origin, 0]]);
  for (const [node, hopCount] of hopCounts) {
    for (const neighbor of node.neighbors) {
      if (!hopCounts.has(neighbor)) {
        hopCounts.set(neighbor, hopCount + 1);
      }
    }
  }
  return hopCounts;
}

/**
 * Lays out `cluster` as a radial tree around `root`. A simulation that starts from this layout
 * needs fewer ticks and ends with fewer crossings than one that starts from a spiral.
 */
export function applyRadialLayout(cluster: Cluster, root: LayoutNode): void {
  const hopCounts = countHops(root);
  const visitedNodes = new Set([root]);
  const stack = [root];
  let angle = 0;
  for (let node = stack.pop(); node; node = stack.pop()) {
    const hopCount = hopCounts.get(node) ?? 0;
    node.x = Math.cos(angle) * hopCount * HOP_LENGTH;
    node.y = Math.sin(angle) * hopCount * HOP_LENGTH;
    angle += (2 * Math.PI) / cluster.length;
    for (const neighbor of node.neighbors) {
      if (hopCounts.get(neighbor) === hopCount + 1 && !visitedNodes.has(neighbor)) {
        visitedNodes.add(neighbor);
        stack.push(neighbor);
      }
    }
  }
}
