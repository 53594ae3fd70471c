import type { Point } from '../geometry';
import { createYieldPoint, type TaskControl } from '../longTask';
import { getChartBounds } from './chartBounds';
import type { ChartGraph } from './chartGeometry';
import type { ChartPositions } from './chartPositions';
import { layOutCluster } from './clusterLayout';
import { WIDTH_TO_HEIGHT_RATIO } from './clusterShape';
import { listClusters, type Cluster } from './layoutGraph';

const CLUSTER_GAP = 38;
/** Fits three unconnected nodes. */
const MIN_ROW_WIDTH = 480;

/** Packs `clusters` into rows, from the top left. */
function packClusters(clusters: readonly Cluster[]): ChartPositions {
  const boxes = clusters.map((nodes) => ({ nodes, bounds: getChartBounds(nodes) }));
  let area = 0;
  let maxWidth = MIN_ROW_WIDTH;
  for (const { bounds } of boxes) {
    area += (bounds.width + CLUSTER_GAP) * (bounds.height + CLUSTER_GAP);
    maxWidth = Math.max(maxWidth, bounds.width);
  }
  const rowWidth = Math.max(maxWidth, Math.sqrt(area * WIDTH_TO_HEIGHT_RATIO));

  const positions = new Map<string, Point>();
  let left = 0;
  let rowTop = 0;
  let nextRowTop = 0;
  for (const { nodes, bounds } of boxes) {
    if (left + bounds.width > rowWidth) {
      left = 0;
      rowTop = nextRowTop;
    }
    for (const { id, x, y } of nodes) {
      positions.set(id, { x: x - bounds.x + left, y: y - bounds.y + rowTop });
    }
    left += bounds.width + CLUSTER_GAP;
    nextRowTop = Math.max(nextRowTop, rowTop + bounds.height + CLUSTER_GAP);
  }
  return positions;
}

/**
 * Returns a force-directed position for every character, with no overlapping nodes. Runs in time
 * slices, and throws `TaskCancelledError` after `control` is cancelled.
 */
export async function arrangeChart(
  graph: ChartGraph,
  control?: TaskControl,
): Promise<ChartPositions> {
  const yieldPoint = createYieldPoint(control);
  const clusters = await listClusters(graph, yieldPoint);
  const connectedClusters = clusters.filter((cluster) => cluster.length > 1);
  const totalCount = connectedClusters.reduce((sum, cluster) => sum + cluster.length, 0);

  let completedCount = 0;
  for (const cluster of connectedClusters) {
    await layOutCluster(cluster, (fraction = 0) =>
      yieldPoint((completedCount + fraction * cluster.length) / totalCount),
    );
    completedCount += cluster.length;
  }
  return packClusters(clusters);
}
