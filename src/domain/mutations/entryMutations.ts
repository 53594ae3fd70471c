import { ENTRY_TYPE_DEFINITIONS } from '../entryTypes';
import { groupBy } from '../groupBy';
import type { Entry } from '../schemas/entrySchemas';
import type { World } from '../schemas/worldSchemas';
import { putRecords } from './recordMutations';

/** Inserts or replaces `entries` of any types. */
export function putEntries(world: World, entries: readonly Entry[]): World {
  // Locations come first because the other entries can reference them.
  const locations = entries.filter((entry) => entry.type === 'location');
  const otherEntries = entries.filter((entry) => entry.type !== 'location');

  let updatedWorld = putRecords(world, 'locations', locations);
  for (const [type, records] of groupBy(otherEntries, (entry) => entry.type)) {
    updatedWorld = putRecords(updatedWorld, ENTRY_TYPE_DEFINITIONS[type].collectionName, records);
  }
  return updatedWorld;
}
