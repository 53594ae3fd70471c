import { buildCharacter, buildLocation, buildWorld } from '../../../dev/testing/builders';
import { buildPinnedEntry } from '../../../dev/testing/pinBuilders';
import { filterPinsByYear, searchPinnedEntries } from './pinnedEntries';

const CHARACTER_PIN = buildPinnedEntry(
  0,
  0,
  buildCharacter({ name: 'Éowyn', startYear: 120, endYear: 180 }),
);
const LOCATION_PIN = buildPinnedEntry(0, 0, buildLocation({ name: 'Saltgate' }));

describe('filterPinsByYear', () => {
  it('hides a character before the year of birth', () => {
    expect(filterPinsByYear([CHARACTER_PIN, LOCATION_PIN], 119, null)).toEqual([LOCATION_PIN]);
  });

  it.each([120, 181, null])('keeps a character who was born in 120 in year %s', (year) => {
    expect(filterPinsByYear([CHARACTER_PIN], year, null)).toEqual([CHARACTER_PIN]);
  });

  it('keeps the selected pin of an unborn character', () => {
    expect(filterPinsByYear([CHARACTER_PIN], 119, CHARACTER_PIN.pin.id)).toEqual([CHARACTER_PIN]);
  });
});

describe('searchPinnedEntries', () => {
  it('orders all pins by name for a blank query', () => {
    expect(searchPinnedEntries(buildWorld(), [LOCATION_PIN, CHARACTER_PIN], '')).toEqual([
      CHARACTER_PIN,
      LOCATION_PIN,
    ]);
  });

  it('returns every pin of a matching entry', () => {
    const secondPin = buildPinnedEntry(9, 9, CHARACTER_PIN.entry);

    const matches = searchPinnedEntries(
      buildWorld(),
      [CHARACTER_PIN, LOCATION_PIN, secondPin],
      'eowyn',
    );

    expect(matches).toEqual([CHARACTER_PIN, secondPin]);
  });
});
