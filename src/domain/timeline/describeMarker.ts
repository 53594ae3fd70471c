import { getCategoryLabel } from '../entryTypes';
import { formatAge, formatEntryYears, getAgeInYear } from '../entryYears';
import type { WorldEvent } from '../schemas/entrySchemas';
import { formatCount, joinDetails } from '../text';
import { getMarkerDate, type TimelineMarker } from './markers';

/** The line below the name of a marker, for example "Born" and "120 – 180". */
export interface MarkerText {
  label: string;
  /** Can be empty. */
  detail: string;
}

function formatMarkerDate(marker: TimelineMarker): string {
  const date = getMarkerDate(marker);
  if (date === null) {
    return '';
  }
  return date.day === null ? `month ${date.month}` : `month ${date.month}, day ${date.day}`;
}

function describeEventMarker(marker: TimelineMarker, event: WorldEvent): MarkerText {
  const dateText = formatMarkerDate(marker);
  if (event.endYear === null) {
    return { label: getCategoryLabel(event), detail: dateText };
  }
  if (event.startYear === null) {
    return { label: 'Ends', detail: dateText };
  }
  if (marker.boundary === 'start') {
    return { label: 'Begins', detail: joinDetails([formatEntryYears(event), dateText]) };
  }
  const duration = event.endYear - event.startYear;
  return {
    label: 'Ends',
    detail: duration === 0 ? 'the same year' : `after ${formatCount(duration, 'year')}`,
  };
}

export function describeMarker(marker: TimelineMarker): MarkerText {
  const { entry, boundary, year } = marker;
  if (year === null || entry.type === 'item') {
    return { label: getCategoryLabel(entry), detail: '' };
  }
  switch (entry.type) {
    case 'event':
      return describeEventMarker(marker, entry);
    case 'organisation':
      return {
        label: boundary === 'start' ? 'Founded' : 'Dissolved',
        detail: formatEntryYears(entry),
      };
    case 'character':
      return boundary === 'start'
        ? { label: 'Born', detail: formatEntryYears(entry) }
        : { label: 'Died', detail: formatAge(getAgeInYear(entry, year)) };
  }
}
