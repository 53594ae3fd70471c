import { memoizeByCollections } from '../memoizeByCollections';
import type { Membership, Relationship } from '../schemas/connectionSchemas';
import type { EntryByType } from '../schemas/entrySchemas';
import type { Period } from '../years';

/** The entry types on the timeline, in their order within one year. */
export const TIMELINE_TYPES = ['event', 'organisation', 'character', 'item'] as const;

export type TimelineType = (typeof TIMELINE_TYPES)[number];
export type TimelineEntry = EntryByType[TimelineType];

export interface TimelineMarker {
  entry: TimelineEntry;
  /** When set, the marker dates this connection to `entry` instead of `entry` itself. */
  connection: Membership | Relationship | null;
  boundary: 'start' | 'end';
  /** Null for an undated marker. */
  year: number | null;
}

export const listTimelineEntries = memoizeByCollections(
  ['events', 'organisations', 'characters', 'items'],
  (world): readonly TimelineEntry[] => [
    ...world.events,
    ...world.organisations,
    ...world.characters,
    ...world.items,
  ],
);

/** Returns a marker for each known bound of `period`, start first, or one undated marker. */
export function createMarkers(
  entry: TimelineEntry,
  { startYear, endYear }: Period,
  connection: TimelineMarker['connection'] = null,
): TimelineMarker[] {
  const startMarker: TimelineMarker = { entry, connection, boundary: 'start', year: startYear };
  if (endYear === null) {
    return [startMarker];
  }
  const endMarker: TimelineMarker = { entry, connection, boundary: 'end', year: endYear };
  return startYear === null ? [endMarker] : [startMarker, endMarker];
}

export function listEntryMarkers(entry: TimelineEntry): TimelineMarker[] {
  const period = entry.type === 'item' ? { startYear: entry.year, endYear: null } : entry;
  return createMarkers(entry, period);
}

/** Returns the month and day of an event on its first marker. A day needs a month. */
export function getMarkerDate({
  entry,
  boundary,
}: TimelineMarker): { month: number; day: number | null } | null {
  if (entry.type !== 'event' || entry.month === null) {
    return null;
  }
  const isFirstMarker = boundary === 'start' || entry.startYear === null;
  return isFirstMarker ? { month: entry.month, day: entry.day } : null;
}
