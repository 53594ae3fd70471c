import { ENTRY_TYPES } from './entryTypes';
import type { YieldPoint } from './longTask';
import { listMentioningEntries } from './mentions/mentionedIn';
import {
  listIncomingLinks,
  listMemberships,
  listOutgoingLinks,
  listRelationships,
} from './queries/connectionQueries';
import { listEntries, listEntriesOfType } from './queries/entryQueries';
import { listEntriesAtLocation } from './queries/locationQueries';
import { listEntryPins } from './queries/mapQueries';
import type { World } from './schemas/worldSchemas';
import { sortEntriesByName } from './search/searchEntries';
import { warmSearchKeys } from './search/searchKeys';

/** Each of these builds its index on the first call, whichever id it receives. */
const INDEXED_QUERIES = [
  listMemberships,
  listOutgoingLinks,
  listIncomingLinks,
  listRelationships,
  listEntryPins,
  listEntriesAtLocation,
  listMentioningEntries,
];

/** Fills the caches that the lists, the detail screen and search read, in time slices. */
export async function warmWorldIndexes(world: World, yieldPoint: YieldPoint): Promise<void> {
  for (const type of ENTRY_TYPES) {
    sortEntriesByName(listEntriesOfType(world, type));
    await yieldPoint();
  }
  for (const runQuery of INDEXED_QUERIES) {
    runQuery(world, '');
    await yieldPoint();
  }
  await warmSearchKeys(listEntries(world), yieldPoint);
  sortEntriesByName(listEntries(world));
}
