import { memoizeByCollections } from '../memoizeByCollections';
import type { World } from '../schemas/worldSchemas';

/** Returns the years in which a life, an event or a relationship starts or ends, ascending. */
export const listChangeYears = memoizeByCollections(
  ['characters', 'events', 'relationships'],
  ({ characters, events, relationships }): readonly number[] => {
    const years = new Set<number | null>();
    characters.forEach(({ startYear, endYear }) => years.add(startYear).add(endYear));
    events.forEach(({ startYear, endYear }) => years.add(startYear).add(endYear));
    relationships.forEach(({ fromYear, toYear }) => years.add(fromYear).add(toYear));
    return [...years].filter((year) => year !== null).sort((first, second) => first - second);
  },
);

/**
 * Returns the index of the value of `sortedYears` that is nearest to `targetYear`, or -1 if there
 * is none. The earlier year wins a tie.
 */
export function findNearestYearIndex(sortedYears: readonly number[], targetYear: number): number {
  const nextIndex = sortedYears.findIndex((year) => year >= targetYear);
  const nextYear = sortedYears[nextIndex];
  if (nextYear === undefined) {
    return sortedYears.length - 1;
  }
  const previousYear = sortedYears[nextIndex - 1] ?? -Infinity;
  return targetYear - previousYear <= nextYear - targetYear ? nextIndex - 1 : nextIndex;
}

/** Returns the year at which the year view opens, or null if the world has no year at all. */
export function getInitialYear(world: World): number | null {
  const changeYears = listChangeYears(world);
  const medianYear = changeYears[Math.floor(changeYears.length / 2)];
  return world.currentYear ?? medianYear ?? null;
}
