import type { Period } from '../years';

/** `year` is before the start, or after the end, of a period. That bound is `boundaryYear`. */
export interface YearConflict {
  side: 'before' | 'after';
  year: number;
  boundaryYear: number;
}

function findConflictBefore(year: number | null, { startYear }: Period): YearConflict | null {
  return year !== null && startYear !== null && year < startYear
    ? { side: 'before', year, boundaryYear: startYear }
    : null;
}

function findConflictAfter(year: number | null, { endYear }: Period): YearConflict | null {
  return year !== null && endYear !== null && year > endYear
    ? { side: 'after', year, boundaryYear: endYear }
    : null;
}

/** Returns a conflict if `period` ends before `outerPeriod` starts, or starts after it ends. */
export function findDisjointConflict(period: Period, outerPeriod: Period): YearConflict | null {
  return (
    findConflictBefore(period.endYear, outerPeriod) ??
    findConflictAfter(period.startYear, outerPeriod)
  );
}

/** Returns a conflict for each side on which a known bound of `period` exceeds `outerPeriod`. */
export function listBoundConflicts(
  { startYear, endYear }: Period,
  outerPeriod: Period,
): YearConflict[] {
  return [
    findConflictBefore(startYear, outerPeriod) ?? findConflictBefore(endYear, outerPeriod),
    findConflictAfter(startYear, outerPeriod) ?? findConflictAfter(endYear, outerPeriod),
  ].filter((conflict) => conflict !== null);
}
