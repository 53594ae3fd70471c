import type { Entry } from '../../../domain/schemas/entrySchemas';
import {
  findYearOutsidePeriod,
  formatPeriod,
  formatYear,
  parseInteger,
  type Period,
} from '../../../domain/years';

/** Reads the texts of two year inputs. Text that is not a year counts as unknown. */
export function parsePeriod([startText, endText]: readonly [string, string]): Period {
  return { startYear: parseInteger(startText), endYear: parseInteger(endText) };
}

/** The organisation is either `target` or the edited entry, whose years are `formPeriod`. */
export function getOrganisationPeriod(target: Entry, formPeriod: Period): Period {
  return target.type === 'organisation' ? target : formPeriod;
}

/** Returns a message if a year of `membership` is outside `organisationPeriod`, otherwise null. */
export function findMembershipWarning(
  membership: Period,
  organisationPeriod: Period,
): string | null {
  const year = findYearOutsidePeriod(membership, organisationPeriod);
  if (year === null) {
    return null;
  }
  return `${formatYear(year)} is outside the organisation’s years (${formatPeriod(organisationPeriod)})`;
}
