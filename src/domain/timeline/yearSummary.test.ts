import {
  buildCharacter,
  buildEvent,
  buildMembership,
  buildOrganisation,
  buildWorld,
} from '../../../dev/testing/builders';
import { getYearSummary } from './yearSummary';

describe('getYearSummary', () => {
  it('lists the events under way in the order of their starts', () => {
    const war = buildEvent({ name: 'War', startYear: 150, endYear: 160 });
    const armistice = buildEvent({ name: 'Armistice', startYear: 160 });
    const otherEvents = [159, 161, null].map((startYear) => buildEvent({ startYear }));

    const summary = getYearSummary(buildWorld({ events: [armistice, war, ...otherEvents] }), 160);

    expect(summary.events).toEqual([war, armistice]);
  });

  it.each([
    [119, 0],
    [120, 1],
    [180, 1],
    [181, 0],
  ])('in year %s, counts a character of 120 to 180 as %s alive', (year, expectedCount) => {
    const world = buildWorld({ characters: [buildCharacter({ startYear: 120, endYear: 180 })] });

    expect(getYearSummary(world, year).livingCharacters).toHaveLength(expectedCount);
  });

  it('lists a character with no year of birth as only possibly alive', () => {
    const character = buildCharacter({ endYear: 180 });

    const summary = getYearSummary(buildWorld({ characters: [character] }), 160);

    expect(summary).toMatchObject({ livingCharacters: [], possiblyLivingCharacters: [character] });
  });

  it.each([
    [120, { birthCount: 1, deathCount: 0 }],
    [150, { birthCount: 0, deathCount: 0 }],
    [180, { birthCount: 0, deathCount: 1 }],
  ])('in year %s, counts %j for a character of 120 to 180', (year, expectedCounts) => {
    const world = buildWorld({ characters: [buildCharacter({ startYear: 120, endYear: 180 })] });

    expect(getYearSummary(world, year)).toMatchObject(expectedCounts);
  });

  it('omits a dissolved organisation', () => {
    const world = buildWorld({ organisations: [buildOrganisation({ endYear: 159 })] });

    expect(getYearSummary(world, 160).organisations).toEqual([]);
  });

  it.each([
    ['joins that year', { fromYear: 160 }, {}, 1],
    ['joins a year later', { fromYear: 161 }, {}, 0],
    ['leaves that year', { toYear: 160 }, {}, 1],
    ['left a year earlier', { toYear: 159 }, {}, 0],
    ['dies that year', {}, { endYear: 160 }, 1],
    ['died a year earlier', {}, { endYear: 159 }, 0],
  ])('decides the membership of a character who %s', (_title, years, lifespan, expectedCount) => {
    const character = buildCharacter(lifespan);
    const organisation = buildOrganisation();
    const world = buildWorld({
      characters: [character],
      organisations: [organisation],
      memberships: [buildMembership(organisation, character, years)],
    });

    const summary = getYearSummary(world, 160);

    expect(summary.organisations[0]?.members).toHaveLength(expectedCount);
  });
});
