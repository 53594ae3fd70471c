import { findEntryOfType } from '../queries/entryQueries';
import { findMap } from '../queries/mapQueries';
import type { Entry, EntryType } from '../schemas/entrySchemas';
import type { CollectionName, RecordByCollection, World } from '../schemas/worldSchemas';

function hasEntry(world: World, type: EntryType, entryId: string): boolean {
  return findEntryOfType(world, type, entryId) !== undefined;
}

function hasMap(world: World, mapId: string): boolean {
  return findMap(world, mapId) !== undefined;
}

function hasValidLocationId(world: World, entry: Entry): boolean {
  return entry.locationId === null || hasEntry(world, 'location', entry.locationId);
}

const REFERENCE_CHECKS: {
  [Name in CollectionName]?: (world: World, record: RecordByCollection[Name]) => boolean;
} = {
  characters: hasValidLocationId,
  organisations: hasValidLocationId,
  items: hasValidLocationId,
  events: hasValidLocationId,
  locations: (world, location) =>
    hasValidLocationId(world, location) &&
    (location.mapId === null || hasMap(world, location.mapId)),
  memberships: (world, membership) =>
    hasEntry(world, 'organisation', membership.organisationId) &&
    hasEntry(world, 'character', membership.characterId),
  links: (world, link) =>
    hasEntry(world, link.fromType, link.fromId) && hasEntry(world, link.toType, link.toId),
  relationships: (world, relationship) =>
    hasEntry(world, 'character', relationship.sourceCharacterId) &&
    hasEntry(world, 'character', relationship.targetCharacterId),
  chartPositions: (world, position) => hasEntry(world, 'character', position.characterId),
  pins: (world, pin) => hasMap(world, pin.mapId) && hasEntry(world, pin.entityType, pin.entityId),
};

/** Returns whether every strong reference of `record` resolves to a record of the correct type. */
export function hasValidReferences<Name extends CollectionName>(
  world: World,
  collectionName: Name,
  record: RecordByCollection[Name],
): boolean {
  if ('worldId' in record && record.worldId !== world.id) {
    return false;
  }
  return REFERENCE_CHECKS[collectionName]?.(world, record) ?? true;
}
