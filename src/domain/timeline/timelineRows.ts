import type { Era } from '../schemas/historySchemas';
import { listEraPeriods, type EraPeriod } from './eras';
import type { TimelineMarker } from './markers';

export type TimelineRow =
  | ({ kind: 'era' } & EraPeriod)
  | { kind: 'undated' }
  | { kind: 'marker'; marker: TimelineMarker; isFirstOfYear: boolean };

/** Inserts a band for each era, and the "Undated" heading, between `sortedMarkers`. */
export function listTimelineRows(
  sortedMarkers: readonly TimelineMarker[],
  eras: readonly Era[],
): TimelineRow[] {
  const rows: TimelineRow[] = [];
  const pendingEras = listEraPeriods(eras);

  function appendErasUntil(year: number): void {
    while (pendingEras[0] && pendingEras[0].era.startYear <= year) {
      rows.push({ kind: 'era', ...pendingEras[0] });
      pendingEras.shift();
    }
  }

  sortedMarkers.forEach((marker, index) => {
    const isFirstOfYear = marker.year !== sortedMarkers[index - 1]?.year;
    if (isFirstOfYear) {
      appendErasUntil(marker.year ?? Infinity);
    }
    if (isFirstOfYear && marker.year === null) {
      rows.push({ kind: 'undated' });
    }
    rows.push({ kind: 'marker', marker, isFirstOfYear });
  });
  appendErasUntil(Infinity);
  return rows;
}

export function removeEmptyEras(rows: readonly TimelineRow[]): TimelineRow[] {
  return rows.filter((row, index) => row.kind !== 'era' || rows[index + 1]?.kind === 'marker');
}
