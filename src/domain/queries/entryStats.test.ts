import {
  buildCharacter,
  buildEvent,
  buildItem,
  buildOrganisation,
  buildWorld,
} from '../../../dev/testing/builders';
import type { Entry } from '../schemas/entrySchemas';
import type { World } from '../schemas/worldSchemas';
import { listEntryStats } from './entryStats';

function listStatTexts(entry: Entry, worldDetails: Partial<World> = {}): string[] {
  return listEntryStats(buildWorld(worldDetails), entry).map(
    ({ label, value }) => `${label} ${value}`,
  );
}

describe('listEntryStats', () => {
  it('gives the age at death', () => {
    const character = buildCharacter({ startYear: -82, endYear: -20 });

    expect(listStatTexts(character)).toEqual(['Born −82', 'Died −20', 'Aged 62']);
  });

  it('gives the age of a living character in the current year', () => {
    const character = buildCharacter({ startYear: 1100, alive: true });

    expect(listStatTexts(character, { currentYear: 1442 })).toContain('Age now 342');
  });

  it('gives no age to a living character without a current year', () => {
    const character = buildCharacter({ startYear: 1100, alive: true });

    expect(listStatTexts(character)).toEqual(['Born 1100', 'Status Still alive']);
  });

  it('gives no age to a character whose year of death is unknown', () => {
    const character = buildCharacter({ startYear: 120 });

    expect(listStatTexts(character, { currentYear: 900 })).toEqual(['Born 120', 'Died Unknown']);
  });

  it('gives the duration of a dissolved organisation', () => {
    const organisation = buildOrganisation({ startYear: 100, endYear: 300 });

    expect(listStatTexts(organisation)).toEqual([
      'Founded 100',
      'Dissolved 300',
      'Lasted 200 years',
    ]);
  });

  it('gives the date of an event', () => {
    const event = buildEvent({ startYear: 1269, month: 13, day: 2 });

    expect(listStatTexts(event)).toEqual(['Year 1269', 'Month 13', 'Day 2']);
  });

  it('shows year 0 with the year label', () => {
    expect(listStatTexts(buildItem({ year: 0 }), { yearLabel: 'AE' })).toEqual(['Year 0 AE']);
  });
});
