import { RuleViolationError } from '../../domain/errors';
import { putRecords, removeRecords } from '../../domain/mutations/recordMutations';
import { findMap } from '../../domain/queries/mapQueries';
import type { Pin, WorldMap } from '../../domain/schemas/mapSchemas';
import type { World } from '../../domain/schemas/worldSchemas';
import type { PinPosition } from './pinPositions';

export function addMap(world: World, map: Omit<WorldMap, 'worldId'>): World {
  return putRecords(world, 'maps', [{ ...map, worldId: world.id }]);
}

export function updateMap(
  world: World,
  mapId: string,
  changes: Partial<Omit<WorldMap, 'id' | 'worldId'>>,
): World {
  const map = findMap(world, mapId);
  if (!map) {
    throw new RuleViolationError('This map has been deleted');
  }
  return putRecords(world, 'maps', [{ ...map, ...changes }]);
}

export function putPin(world: World, pin: Pin): World {
  return putRecords(world, 'pins', [pin]);
}

export function movePin(world: World, pinId: string, { x, y }: PinPosition): World {
  const pin = world.pins.find(({ id }) => id === pinId);
  if (!pin) {
    throw new RuleViolationError('This pin has been removed');
  }
  return putPin(world, { ...pin, x, y });
}

export function removePin(world: World, pinId: string): World {
  return removeRecords(world, 'pins', ({ id }) => id === pinId);
}
