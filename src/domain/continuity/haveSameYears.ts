import { getEntryPeriod } from '../entryYears';
import type { Entry } from '../schemas/entrySchemas';
import type { World } from '../schemas/worldSchemas';

function hasSamePeriod(previousEntry: Entry, entry: Entry | undefined): boolean {
  if (previousEntry.id !== entry?.id) {
    return false;
  }
  const previousPeriod = getEntryPeriod(previousEntry);
  const period = getEntryPeriod(entry);
  return previousPeriod.startYear === period.startYear && previousPeriod.endYear === period.endYear;
}

/** Ignores appended entries, which cannot be in a finding until a connection changes. */
function haveSamePeriods(previousEntries: readonly Entry[], entries: readonly Entry[]): boolean {
  return (
    previousEntries === entries ||
    previousEntries.every(
      (previousEntry, index) =>
        previousEntry === entries[index] || hasSamePeriod(previousEntry, entries[index]),
    )
  );
}

/** Returns true only if no connection and no year changed between `previousWorld` and `world`. */
export function haveSameYears(previousWorld: World, world: World): boolean {
  return (
    previousWorld.links === world.links &&
    previousWorld.memberships === world.memberships &&
    previousWorld.relationships === world.relationships &&
    haveSamePeriods(previousWorld.characters, world.characters) &&
    haveSamePeriods(previousWorld.organisations, world.organisations) &&
    haveSamePeriods(previousWorld.items, world.items) &&
    haveSamePeriods(previousWorld.events, world.events)
  );
}
