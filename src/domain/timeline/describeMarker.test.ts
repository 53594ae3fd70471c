import {
  buildCharacter,
  buildEvent,
  buildItem,
  buildOrganisation,
} from '../../../dev/testing/builders';
import { joinDetails } from '../text';
import { describeMarker } from './describeMarker';
import { listEntryMarkers } from './markers';

describe('describeMarker', () => {
  it.each([
    [['Born · −82 – −20', 'Died · aged 62'], buildCharacter({ startYear: -82, endYear: -20 })],
    [['Born · 1100 – present'], buildCharacter({ startYear: 1100, alive: true })],
    [['Born · 120 – ?'], buildCharacter({ startYear: 120, alive: false })],
    [['Died'], buildCharacter({ endYear: 180 })],
    [['Character'], buildCharacter()],
    [['Founded · 100 – present'], buildOrganisation({ startYear: 100 })],
    [
      ['Founded · 12 – 151', 'Dissolved · 12 – 151'],
      buildOrganisation({ startYear: 12, endYear: 151 }),
    ],
    [['Weapon'], buildItem({ category: 'weapon', year: 120 })],
    [['Event'], buildEvent({ startYear: 150 })],
    [['Event · month 13, day 2'], buildEvent({ startYear: 150, month: 13, day: 2 })],
    [['Begins · 150 – 151', 'Ends · after 1 year'], buildEvent({ startYear: 150, endYear: 151 })],
    [['Begins · 150', 'Ends · the same year'], buildEvent({ startYear: 150, endYear: 150 })],
    [['Ends · month 4'], buildEvent({ endYear: 151, month: 4 })],
  ])('returns %j', (expectedTexts, entry) => {
    const texts = listEntryMarkers(entry).map(describeMarker);

    expect(texts.map(({ label, detail }) => joinDetails([label, detail]))).toEqual(expectedTexts);
  });
});
