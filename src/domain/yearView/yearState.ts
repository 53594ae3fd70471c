import type { Membership, Relationship } from '../schemas/connectionSchemas';
import type { Entry } from '../schemas/entrySchemas';
import { getConnectionPeriod, isYearInPeriod, type Period } from '../years';

/** A year view hides a future entry, shows a present entry and dims a past entry. */
export type YearState = 'future' | 'present' | 'past';

/** Returns the years in which `entry` exists. An event with no `endYear` lasts for one year. */
export function getEntryPeriod(entry: Entry): Period {
  switch (entry.type) {
    case 'character':
    case 'organisation':
      return entry;
    case 'event':
      return { startYear: entry.startYear, endYear: entry.endYear ?? entry.startYear };
    case 'item':
      return { startYear: entry.year, endYear: null };
    case 'location':
      return { startYear: null, endYear: null };
  }
}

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
