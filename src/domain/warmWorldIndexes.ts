import { ENTRY_TYPES } from './entryTypes';
import type { YieldPoint } from './longTask';
import { indexMentionsInSteps } from './mentions/mentionedIn';
import { indexConnectionsInSteps } from './queries/connectionQueries';
import { listEntries, listEntriesOfType } from './queries/entryQueries';
import { indexLocationIdsInSteps } from './queries/locationQueries';
import { indexPinsInSteps } from './queries/mapQueries';
import type { World } from './schemas/worldSchemas';
import { indexRelabelledEntriesInSteps } from './search/renamedMentions';
import { sortEntriesInSteps } from './search/searchEntries';
import { warmSearchKeys } from './search/searchKeys';
import { runStepsInSlices, type Steps } from './steps';

function* indexWorldInSteps(world: World): Steps {
  for (const type of ENTRY_TYPES) {
    const entries = listEntriesOfType(world, type);
    yield* sortEntriesInSteps(entries);
    yield* indexLocationIdsInSteps(entries);
    yield* indexMentionsInSteps(entries);
  }
  yield* indexConnectionsInSteps(world);
  yield* indexPinsInSteps(world.pins);
  yield* sortEntriesInSteps(listEntries(world));
  yield* indexRelabelledEntriesInSteps(world);
}

/** Fills the caches that the lists, the detail screen and search read, in time slices. */
export async function warmWorldIndexes(world: World, yieldPoint: YieldPoint): Promise<void> {
  await runStepsInSlices(indexWorldInSteps(world), yieldPoint);
  await warmSearchKeys(listEntries(world), yieldPoint);
}
