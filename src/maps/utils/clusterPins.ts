import { getDistance, type Point } from '../../domain/geometry';
import type { PinnedEntry } from './pinnedEntries';

/** Pins that share one marker. The first pin is the centre of the cluster. */
export type PinCluster = [PinnedEntry, ...PinnedEntry[]];

/** In screen dp. Markers that are closer than this hide each other. */
const OVERLAP_RADIUS = 30;
/** Limits a phone's render window to about 100 markers. */
const CROWDED_RADIUS = 72;
const MAX_UNCROWDED_PIN_COUNT = 80;
const MAX_PAGED_PIN_COUNT = 3;
/** Exceeds the number of grid rows at any scale. */
const GRID_STRIDE = 4096;
const NEIGHBOR_CELL_OFFSETS = [-GRID_STRIDE, 0, GRID_STRIDE].flatMap((offset) => [
  offset - 1,
  offset,
  offset + 1,
]);

type ClusterGrid = Map<number, PinCluster[]>;

function getCellIndex({ x, y }: Point, cellSide: number): number {
  return Math.floor(x / cellSide) * GRID_STRIDE + Math.floor(y / cellSide);
}

function findNearbyCluster(grid: ClusterGrid, point: Point, radius: number): PinCluster | null {
  const cellIndex = getCellIndex(point, radius);
  for (const offset of NEIGHBOR_CELL_OFFSETS) {
    const cluster = grid
      .get(cellIndex + offset)
      ?.find((candidate) => getDistance(candidate[0].point, point) < radius);
    if (cluster) {
      return cluster;
    }
  }
  return null;
}

/** Groups the pins that are close on screen at `scale`. A pan never changes the result. */
export function clusterPins(pinnedEntries: readonly PinnedEntry[], scale: number): PinCluster[] {
  const isCrowded = pinnedEntries.length > MAX_UNCROWDED_PIN_COUNT;
  const radius = (isCrowded ? CROWDED_RADIUS : OVERLAP_RADIUS) / scale;
  const clusters: PinCluster[] = [];
  const grid: ClusterGrid = new Map();

  for (const pinnedEntry of pinnedEntries) {
    const nearbyCluster = findNearbyCluster(grid, pinnedEntry.point, radius);
    if (nearbyCluster) {
      nearbyCluster.push(pinnedEntry);
    } else {
      const cluster: PinCluster = [pinnedEntry];
      const cellIndex = getCellIndex(pinnedEntry.point, radius);
      clusters.push(cluster);
      grid.set(cellIndex, [...(grid.get(cellIndex) ?? []), cluster]);
    }
  }
  return clusters;
}

export function findCluster(
  clusters: readonly PinCluster[],
  pinId: string | null,
): PinCluster | undefined {
  return clusters.find((cluster) => cluster.some(({ pin }) => pin.id === pinId));
}

/** Returns true if `cluster` is too large to page through and splits at `maxScale` or below. */
export function shouldZoomIntoCluster(cluster: PinCluster, maxScale: number): boolean {
  return (
    cluster.length > MAX_PAGED_PIN_COUNT &&
    cluster.some(({ point }) => getDistance(cluster[0].point, point) * maxScale > CROWDED_RADIUS)
  );
}
