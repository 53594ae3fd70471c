import { listEntries } from '../../domain/queries/entryQueries';
import type { Entry } from '../../domain/schemas/entrySchemas';
import type { World } from '../../domain/schemas/worldSchemas';

/** Returns the `maxCount` most recently edited entries in one pass, without sorting them all. */
export function listRecentlyEdited(world: World, maxCount: number): Entry[] {
  let recentEntries: Entry[] = [];
  for (const entry of listEntries(world)) {
    const oldestEntry = recentEntries[maxCount - 1];
    if (!oldestEntry || entry.updatedAt > oldestEntry.updatedAt) {
      recentEntries = [...recentEntries, entry]
        .sort((first, second) => second.updatedAt - first.updatedAt)
        .slice(0, maxCount);
    }
  }
  return recentEntries;
}
