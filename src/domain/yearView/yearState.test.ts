import {
  buildCharacter,
  buildEvent,
  buildLocation,
  buildRelationship,
} from '../../../dev/testing/builders';
import { getYearState, isConnectionInYear } from './yearState';

describe('getYearState', () => {
  it.each([
    [119, 'future'],
    [120, 'present'],
    [180, 'present'],
    [181, 'past'],
    [null, 'present'],
  ])('in year %s, a character of 120 to 180 is %s', (year, expectedState) => {
    const character = buildCharacter({ startYear: 120, endYear: 180 });

    expect(getYearState(character, year)).toBe(expectedState);
  });

  it.each([
    [-1, 'future'],
    [0, 'present'],
    [1, 'past'],
  ])('in year %s, an event of year 0 with no end year is %s', (year, expectedState) => {
    const event = buildEvent({ startYear: 0 });

    expect(getYearState(event, year)).toBe(expectedState);
  });

  it('keeps a character with an unknown year of death present', () => {
    const character = buildCharacter({ startYear: 120, alive: false });

    expect(getYearState(character, 900)).toBe('present');
  });

  it.each([buildCharacter(), buildEvent(), buildLocation()])(
    'keeps an undated $type present',
    (entry) => {
      expect(getYearState(entry, 160)).toBe('present');
    },
  );
});

describe('isConnectionInYear', () => {
  const first = buildCharacter();
  const second = buildCharacter();
  const relationships = [
    buildRelationship(first, second, { label: 'allies', fromYear: 100, toYear: 110 }),
    buildRelationship(first, second, { label: 'enemies', fromYear: 111, toYear: 120 }),
    buildRelationship(first, second, { label: 'allies', fromYear: 121 }),
  ];

  it.each([
    [99, []],
    [100, ['allies']],
    [110, ['allies']],
    [111, ['enemies']],
    [115, ['enemies']],
    [120, ['enemies']],
    [121, ['allies']],
  ])('in year %s, selects %j', (year, expectedLabels) => {
    const selected = relationships.filter((relationship) => isConnectionInYear(relationship, year));

    expect(selected.map(({ label }) => label)).toEqual(expectedLabels);
  });

  it('selects an undated relationship in any year', () => {
    expect(isConnectionInYear(buildRelationship(first, second), -4500)).toBe(true);
  });
});
