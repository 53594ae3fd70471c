import { getAgeInYear } from '../entryYears';
import type { Character, Entry, Organisation, WorldEvent } from '../schemas/entrySchemas';
import type { World } from '../schemas/worldSchemas';
import { formatCount, formatNumber } from '../text';
import { formatYear } from '../years';

interface EntryStat {
  label: string;
  value: string;
}

/** Returns no stat if `value` is null. */
function createStats(
  label: string,
  value: number | null,
  format: (value: number) => string = formatNumber,
): EntryStat[] {
  return value === null ? [] : [{ label, value: format(value) }];
}

function createYearStats(world: World, label: string, year: number | null): EntryStat[] {
  return createStats(label, year, (value) => formatYear(value, world.yearLabel));
}

function listCharacterStats(world: World, character: Character): EntryStat[] {
  const { startYear, endYear, alive } = character;
  const birth = createYearStats(world, 'Born', startYear);
  const currentAge = createStats('Age now', getAgeInYear(character, world.currentYear));
  if (alive) {
    return [...birth, { label: 'Status', value: 'Still alive' }, ...currentAge];
  }
  if (endYear === null) {
    return startYear === null ? [] : [...birth, { label: 'Died', value: 'Unknown' }];
  }
  return [
    ...birth,
    ...createYearStats(world, 'Died', endYear),
    ...createStats('Aged', getAgeInYear(character, endYear)),
    ...(world.currentYear === endYear ? [] : currentAge),
  ];
}

function listOrganisationStats(world: World, { startYear, endYear }: Organisation): EntryStat[] {
  const founding = createYearStats(world, 'Founded', startYear);
  if (endYear === null) {
    return startYear === null ? [] : [...founding, { label: 'Status', value: 'Still active' }];
  }
  const duration = startYear === null || startYear === endYear ? null : endYear - startYear;
  return [
    ...founding,
    ...createYearStats(world, 'Dissolved', endYear),
    ...createStats('Lasted', duration, (yearCount) => formatCount(yearCount, 'year')),
  ];
}

function listEventStats(world: World, { startYear, endYear, month, day }: WorldEvent): EntryStat[] {
  const isSpan = endYear !== null && endYear !== startYear;
  return [
    ...createYearStats(world, isSpan ? 'Begins' : 'Year', startYear),
    ...createStats('Month', month),
    ...createStats('Day', day),
    ...createYearStats(world, 'Ends', isSpan ? endYear : null),
  ];
}

/** Returns the known years of `entry` and the ages that follow from them. */
export function listEntryStats(world: World, entry: Entry): EntryStat[] {
  switch (entry.type) {
    case 'character':
      return listCharacterStats(world, entry);
    case 'organisation':
      return listOrganisationStats(world, entry);
    case 'event':
      return listEventStats(world, entry);
    case 'item':
      return createYearStats(world, 'Year', entry.year);
    case 'location':
      return [];
  }
}
