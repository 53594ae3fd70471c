import type { Point } from '../../domain/geometry';
import { groupBy } from '../../domain/groupBy';
import { memoizeByReference } from '../../domain/memoize';
import { getEntry } from '../../domain/queries/entryQueries';
import { listMapPins } from '../../domain/queries/mapQueries';
import type { EntryByType } from '../../domain/schemas/entrySchemas';
import type { Pin, WorldMap } from '../../domain/schemas/mapSchemas';
import type { World } from '../../domain/schemas/worldSchemas';
import { searchEntries } from '../../domain/search/searchEntries';
import { getYearState } from '../../domain/yearView/yearState';
import { getImageBounds } from '../../shared/viewport/imageBounds';
import { toMapPoint } from './pinPositions';

export type PinnableEntry = EntryByType[Pin['entityType']];

export interface PinnedEntry {
  pin: Pin;
  entry: PinnableEntry;
  /** The pin's tip, in content coordinates. */
  point: Point;
}

export function listPinnedEntries(world: World, map: WorldMap): PinnedEntry[] {
  const contentBounds = getImageBounds(map);
  return listMapPins(world, map.id).map((pin) => ({
    pin,
    entry: getEntry(world, pin.entityType, pin.entityId),
    point: toMapPoint(pin, contentBounds),
  }));
}

/** Omits the entries that do not exist yet in `year`. The selected pin is always kept. */
export function filterPinsByYear(
  pinnedEntries: readonly PinnedEntry[],
  year: number | null,
  selectedPinId: string | null,
): PinnedEntry[] {
  return pinnedEntries.filter(
    ({ pin, entry }) => pin.id === selectedPinId || getYearState(entry, year) !== 'future',
  );
}

/** `searchEntries` caches its index by the identity of `entries`. */
const indexByEntry = memoizeByReference((pinnedEntries: readonly PinnedEntry[]) => {
  const pinsByEntry = groupBy(pinnedEntries, ({ entry }) => entry);
  return { pinsByEntry, entries: [...pinsByEntry.keys()] };
});

/** Returns the pins whose entries match `query`, in the order of `searchEntries`. */
export function searchPinnedEntries(
  world: World,
  pinnedEntries: readonly PinnedEntry[],
  query: string,
): PinnedEntry[] {
  const { pinsByEntry, entries } = indexByEntry(pinnedEntries);
  return searchEntries(entries, query, world).flatMap((entry) => pinsByEntry.get(entry) ?? []);
}
