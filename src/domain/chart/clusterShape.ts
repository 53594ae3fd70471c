import { getCenter } from '../geometry';
import { getChartBounds } from './chartBounds';
import type { Cluster } from './layoutGraph';

/** The proportions of the canvas on a phone. */
export const WIDTH_TO_HEIGHT_RATIO = 0.72;
const NODE_SPACING = 175;

/** Centres `cluster` on the origin and rotates its principal axis to the vertical. */
export function alignCluster(cluster: Cluster): void {
  const center = getCenter(getChartBounds(cluster));
  let covariance = 0;
  let varianceDifference = 0;
  for (const node of cluster) {
    node.x -= center.x;
    node.y -= center.y;
    covariance += node.x * node.y;
    varianceDifference += node.x ** 2 - node.y ** 2;
  }
  const angle = Math.PI / 2 - Math.atan2(2 * covariance, varianceDifference) / 2;
  for (const node of cluster) {
    const { x, y } = node;
    node.x = x * Math.cos(angle) - y * Math.sin(angle);
    node.y = x * Math.sin(angle) + y * Math.cos(angle);
  }
}

/** Scales `cluster` about the origin to `WIDTH_TO_HEIGHT_RATIO`, with room for each node. */
export function resizeCluster(cluster: Cluster): void {
  const { width, height } = getChartBounds(cluster);
  const maxHeight = NODE_SPACING * Math.sqrt(cluster.length / WIDTH_TO_HEIGHT_RATIO);
  const scaleX = (maxHeight * WIDTH_TO_HEIGHT_RATIO) / width;
  const scaleY = maxHeight / height;
  for (const node of cluster) {
    node.x *= scaleX;
    node.y *= scaleY;
  }
}
