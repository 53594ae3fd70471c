import type { Pin, WorldMap } from '../schemas/mapSchemas';
import type { World } from '../schemas/worldSchemas';
import { createIdLookup } from './createIdLookup';

const entryPinLookup = createIdLookup((pin: Pin) => [pin.entityId]);

export const indexPinsInSteps = entryPinLookup.indexInSteps;

export function findMap(world: World, mapId: string): WorldMap | undefined {
  return world.maps.find((map) => map.id === mapId);
}

export function listMapPins(world: World, mapId: string): Pin[] {
  return world.pins.filter((pin) => pin.mapId === mapId);
}

export function listEntryPins(world: World, entryId: string): Pin[] {
  return entryPinLookup.listRecords(world.pins, entryId);
}
