import {
  buildCharacter,
  buildEvent,
  buildRelationship,
  buildWorld,
} from '../../../dev/testing/builders';
import { findNearestYearIndex, getInitialYear, listChangeYears } from './changeYears';

const first = buildCharacter({ startYear: -20, endYear: 100 });
const second = buildCharacter();
const world = buildWorld({
  characters: [first, second],
  events: [buildEvent({ startYear: 0, endYear: 100 })],
  relationships: [buildRelationship(first, second, { fromYear: 9, toYear: 30 })],
});

describe('listChangeYears', () => {
  it('lists each distinct year in numeric order', () => {
    expect(listChangeYears(world)).toEqual([-20, 0, 9, 30, 100]);
  });
});

describe('findNearestYearIndex', () => {
  it.each([
    [-500, 0],
    [100, 0],
    [110, 0],
    [111, 1],
    [120, 1],
    [500, 1],
  ])('maps year %s to index %s of [100, 120]', (year, expectedIndex) => {
    expect(findNearestYearIndex([100, 120], year)).toBe(expectedIndex);
  });

  it('returns -1 for no years', () => {
    expect(findNearestYearIndex([], 100)).toBe(-1);
  });
});

describe('getInitialYear', () => {
  it('prefers the current year', () => {
    expect(getInitialYear({ ...world, currentYear: 0 })).toBe(0);
  });

  it('falls back to the median change year', () => {
    expect(getInitialYear(world)).toBe(9);
  });

  it('returns null for a world with no years', () => {
    expect(getInitialYear(buildWorld())).toBeNull();
  });
});
