import { getEntryPeriod } from '../entryYears';
import type { Membership, Relationship } from '../schemas/connectionSchemas';
import type { Entry } from '../schemas/entrySchemas';
import { getConnectionPeriod, isYearInPeriod } from '../years';

/** A year view hides a future entry, shows a present entry and dims a past entry. */
export type YearState = 'future' | 'present' | 'past';

/** An entry is present in both of its boundary years, if it is undated, and if `year` is null. */
export function getYearState(entry: Entry, year: number | null): YearState {
  if (year === null) {
    return 'present';
  }
  const { startYear, endYear } = getEntryPeriod(entry);
  if (startYear !== null && year < startYear) {
    return 'future';
  }
  return endYear !== null && year > endYear ? 'past' : 'present';
}

/** Returns true for an undated `connection`, and for a null `year`. */
export function isConnectionInYear(
  connection: Membership | Relationship,
  year: number | null,
): boolean {
  return year === null || isYearInPeriod(year, getConnectionPeriod(connection));
}
