import { getEntry } from '../../domain/queries/entryQueries';
import { listMapPins } from '../../domain/queries/mapQueries';
import type { Entry } from '../../domain/schemas/entrySchemas';
import type { Pin, WorldMap } from '../../domain/schemas/mapSchemas';
import type { World } from '../../domain/schemas/worldSchemas';

export interface PinnedEntry {
  pin: Pin;
  entry: Entry;
}

/** Returns the pins of `map` from top to bottom. */
export function listPinnedEntries(world: World, map: WorldMap): PinnedEntry[] {
  return listMapPins(world, map.id)
    .sort((first, second) => first.y - second.y || first.x - second.x)
    .map((pin) => ({ pin, entry: getEntry(world, pin.entityType, pin.entityId) }));
}
