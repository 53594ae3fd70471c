import { ENTRY_TYPES } from '../entryTypes';
import type { Entry, WorldLocation } from '../schemas/entrySchemas';
import type { World } from '../schemas/worldSchemas';
import { createIdLookup } from './createIdLookup';
import { getEntry, listEntriesOfType } from './entryQueries';

const containedEntryLookup = createIdLookup(({ locationId }: Entry) =>
  locationId === null ? [] : [locationId],
);

export const indexLocationIdsInSteps = containedEntryLookup.indexInSteps;

/** Returns the locations that contain `entry`, outermost first. */
export function listAncestorLocations(world: World, entry: Entry): WorldLocation[] {
  const ancestors: WorldLocation[] = [];
  let { locationId } = entry;
  while (locationId !== null) {
    const location = getEntry(world, 'location', locationId);
    ancestors.push(location);
    locationId = location.locationId;
  }
  return ancestors.reverse();
}

/** Returns the entries directly inside `locationId`, including child locations. */
export function listEntriesAtLocation(world: World, locationId: string): Entry[] {
  return ENTRY_TYPES.flatMap((type) =>
    containedEntryLookup.listRecords(listEntriesOfType(world, type), locationId),
  );
}
