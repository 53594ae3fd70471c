import type { PinnedEntry } from '../../src/maps/utils/pinnedEntries';
import type { PinPosition } from '../../src/maps/utils/pinPositions';
import { buildEvent, buildMap, buildPin } from './builders';

const MAP_SIDE = 1024;
const MAP = buildMap({ width: MAP_SIDE, height: MAP_SIDE });

/** Returns a pin at the content point (x, y) of a square map. */
export function buildPinnedEntry(
  x: number,
  y: number,
  entry: PinnedEntry['entry'] = buildEvent(),
): PinnedEntry {
  return {
    pin: buildPin(MAP, entry, { x: x / MAP_SIDE, y: y / MAP_SIDE }),
    entry,
    point: { x, y },
  };
}

/** Returns `count` positions of a low-discrepancy sequence, which covers a map evenly. */
export function listScatteredPositions(count: number): PinPosition[] {
  return Array.from({ length: count }, (_, index) => ({
    x: (index * 0.7548) % 1,
    y: (index * 0.5698) % 1,
  }));
}

export function buildScatteredPins(count: number): PinnedEntry[] {
  return listScatteredPositions(count).map(({ x, y }) =>
    buildPinnedEntry(x * MAP_SIDE, y * MAP_SIDE),
  );
}
