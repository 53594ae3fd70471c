import type { Era } from '../schemas/historySchemas';
import { isYearInPeriod, type Period } from '../years';

export interface EraPeriod {
  era: Era;
  period: Period;
}

/** Returns `eras` in order. Each ends in the year before the next starts; the last is open. */
export function listEraPeriods(eras: readonly Era[]): EraPeriod[] {
  const sortedEras = [...eras].sort((first, second) => first.startYear - second.startYear);
  return sortedEras.map((era, index) => {
    const nextEra = sortedEras[index + 1];
    const endYear = nextEra ? nextEra.startYear - 1 : null;
    return { era, period: { startYear: era.startYear, endYear } };
  });
}

export function findEraOfYear(eras: readonly Era[], year: number): Era | undefined {
  return listEraPeriods(eras).find(({ period }) => isYearInPeriod(year, period))?.era;
}
