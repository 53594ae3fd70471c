import type { TimelineRow } from '../../domain/timeline/timelineRows';
import { formatYear } from '../../domain/years';
import { findNearestYearIndex } from '../../domain/yearView/changeYears';

export interface JumpTarget {
  rowIndex: number;
  /** The year to highlight. */
  year: number;
  /** Names the target for the user. */
  message: string;
}

/** Finds `requestedYear`, or the nearest year with a marker. Returns null if no row is dated. */
export function findYearTarget(
  rows: readonly TimelineRow[],
  requestedYear: number,
  yearLabel: string,
): JumpTarget | null {
  const yearStarts: { year: number; rowIndex: number }[] = [];
  rows.forEach((row, index) => {
    if (row.kind === 'marker' && row.isFirstOfYear && row.marker.year !== null) {
      const hasEraBand = rows[index - 1]?.kind === 'era';
      yearStarts.push({ year: row.marker.year, rowIndex: hasEraBand ? index - 1 : index });
    }
  });

  const years = yearStarts.map(({ year }) => year);
  const nearestStart = yearStarts[findNearestYearIndex(years, requestedYear)];
  if (!nearestStart) {
    return null;
  }
  const yearText = formatYear(nearestStart.year, yearLabel);
  const message =
    nearestStart.year === requestedYear
      ? `Jumped to ${yearText}.`
      : `Nothing in ${formatYear(requestedYear, yearLabel)}. Jumped to the nearest year, ${yearText}.`;
  return { ...nearestStart, message };
}

export function findEraTarget(rows: readonly TimelineRow[], eraId: string): JumpTarget | null {
  const rowIndex = rows.findIndex((row) => row.kind === 'era' && row.era.id === eraId);
  const row = rows[rowIndex];
  return row?.kind === 'era'
    ? { rowIndex, year: row.era.startYear, message: `Jumped to ${row.era.name}.` }
    : null;
}
