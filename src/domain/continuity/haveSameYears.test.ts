import { buildCharacter } from '../../../dev/testing/builders';
import { CONNECTED_RECORDS, CONNECTED_WORLD } from '../../../dev/testing/connectedWorld';
import { putEntries } from '../mutations/entryMutations';
import { haveSameYears } from './haveSameYears';

const { hero, guild, sword, siege } = CONNECTED_RECORDS;

describe('haveSameYears', () => {
  it.each([
    ['changed notes', { ...hero, notes: 'Left-handed.' }],
    ['a new entry', buildCharacter({ startYear: 120 })],
  ])('returns true for %s', (_title, entry) => {
    const updatedWorld = putEntries(CONNECTED_WORLD, [entry]);

    expect(haveSameYears(CONNECTED_WORLD, updatedWorld)).toBe(true);
  });

  it.each([
    { ...hero, endYear: 0 },
    { ...guild, startYear: 0 },
    { ...sword, year: 0 },
    { ...siege, startYear: 0 },
  ])('returns false for a changed year of the $type', (entry) => {
    const updatedWorld = putEntries(CONNECTED_WORLD, [entry]);

    expect(haveSameYears(CONNECTED_WORLD, updatedWorld)).toBe(false);
  });

  it.each(['links', 'memberships', 'relationships'])('returns false for changed %s', (name) => {
    expect(haveSameYears(CONNECTED_WORLD, { ...CONNECTED_WORLD, [name]: [] })).toBe(false);
  });
});
