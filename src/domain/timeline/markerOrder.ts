import { groupBy } from '../groupBy';
import { MAX_DATE_PART, MAX_YEAR } from '../limits';
import { compareByNameAndId } from '../nameOrder';
import type { World } from '../schemas/worldSchemas';
import { mapInSteps, memoizeSteps, runSteps, type Steps } from '../steps';
import {
  getMarkerDate,
  listEntryMarkers,
  listTimelineEntries,
  TIMELINE_TYPES,
  type TimelineEntry,
  type TimelineMarker,
} from './markers';

// An unknown value sorts after every known value.
const UNKNOWN_YEAR = MAX_YEAR + 1;
const UNKNOWN_DATE_PART = MAX_DATE_PART + 1;

export function compareByYear(first: TimelineMarker, second: TimelineMarker): number {
  return (first.year ?? UNKNOWN_YEAR) - (second.year ?? UNKNOWN_YEAR);
}

function compareByDate(first: TimelineMarker, second: TimelineMarker): number {
  const firstDate = getMarkerDate(first);
  const secondDate = getMarkerDate(second);
  return (
    (firstDate?.month ?? UNKNOWN_DATE_PART) - (secondDate?.month ?? UNKNOWN_DATE_PART) ||
    (firstDate?.day ?? UNKNOWN_DATE_PART) - (secondDate?.day ?? UNKNOWN_DATE_PART)
  );
}

/** Two markers of one entry can compare as equal; a stable sort keeps the start before the end. */
export function compareMarkers(first: TimelineMarker, second: TimelineMarker): number {
  return (
    compareByYear(first, second) ||
    TIMELINE_TYPES.indexOf(first.entry.type) - TIMELINE_TYPES.indexOf(second.entry.type) ||
    compareByDate(first, second) ||
    compareByNameAndId(first.entry, second.entry)
  );
}

/** Sorting each year separately needs far fewer comparisons than one sort of all markers. */
const listSortedMarkersInSteps = memoizeSteps(function* (entries: readonly TimelineEntry[]) {
  const markers = (yield* mapInSteps(entries, listEntryMarkers)).flat();
  const markersByYear = groupBy(markers, (marker) => marker.year ?? UNKNOWN_YEAR);
  const years = [...markersByYear.keys()].sort((firstYear, secondYear) => firstYear - secondYear);
  const groups = yield* mapInSteps(
    years,
    (year) => markersByYear.get(year)?.sort(compareMarkers) ?? [],
  );
  return groups.flat();
});

/** Returns every marker of `world` by year, type, month, day and name, with the undated last. */
export function listTimelineMarkersInSteps(world: World): Steps<readonly TimelineMarker[]> {
  return listSortedMarkersInSteps(listTimelineEntries(world));
}

export function listTimelineMarkers(world: World): readonly TimelineMarker[] {
  return runSteps(listTimelineMarkersInSteps(world));
}
