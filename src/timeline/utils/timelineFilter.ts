import type { World } from '../../domain/schemas/worldSchemas';
import { createTagMatcher } from '../../domain/tags/tagQueries';
import { listTimelineMarkers } from '../../domain/timeline/markerOrder';
import type { TimelineType } from '../../domain/timeline/markers';
import { listTimelineRows, type TimelineRow } from '../../domain/timeline/timelineRows';

export interface TimelineFilter {
  /** Null for every type. */
  type: TimelineType | null;
  tags: string[];
}

export const EMPTY_FILTER: TimelineFilter = { type: null, tags: [] };

/** Returns no row at all, not even an era band, if no marker matches `filter`. */
export function listFilteredRows(world: World, filter: TimelineFilter): TimelineRow[] {
  const matchesTags = createTagMatcher(filter.tags);
  const markers = listTimelineMarkers(world).filter(
    ({ entry }) => (filter.type === null || entry.type === filter.type) && matchesTags(entry),
  );
  return markers.length === 0 ? [] : listTimelineRows(markers, world.eras);
}
