import {
  buildCharacter,
  buildEvent,
  buildItem,
  buildOrganisation,
} from '../../dev/testing/builders';
import { formatEntryYears } from './entryYears';

describe('formatEntryYears', () => {
  it.each([
    ['120 – 180 AE', buildCharacter({ startYear: 120, endYear: 180 })],
    ['120 AE – present', buildCharacter({ startYear: 120, alive: true })],
    ['120 AE – ?', buildCharacter({ startYear: 120 })],
    ['? – −20 AE', buildCharacter({ endYear: -20 })],
    ['100 AE – present', buildOrganisation({ startYear: 100 })],
    ['150 AE', buildEvent({ startYear: 150 })],
    ['0 AE', buildItem({ year: 0 })],
    ['', buildEvent()],
  ])('returns %j', (expectedText, entry) => {
    expect(formatEntryYears(entry, 'AE')).toBe(expectedText);
  });
});
