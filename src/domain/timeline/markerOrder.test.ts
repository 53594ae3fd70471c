import {
  buildCharacter,
  buildEvent,
  buildItem,
  buildLocation,
  buildOrganisation,
  buildWorld,
} from '../../../dev/testing/builders';
import { MAX_YEAR, MIN_YEAR } from '../limits';
import type { World } from '../schemas/worldSchemas';
import { listTimelineMarkers } from './markerOrder';

function listMarkerNames(collections: Partial<World>): string[] {
  return listTimelineMarkers(buildWorld(collections)).map(({ entry }) => entry.name);
}

describe('listTimelineMarkers', () => {
  it('sorts years numerically, with the undated last', () => {
    const years = [4900, null, MAX_YEAR, -3500, 0, MIN_YEAR, -4500];
    const world = buildWorld({ items: years.map((year) => buildItem({ year })) });

    const sortedYears = listTimelineMarkers(world).map(({ year }) => year);

    expect(sortedYears).toEqual([MIN_YEAR, -4500, -3500, 0, 4900, MAX_YEAR, null]);
  });

  it('sorts one year by type ahead of name', () => {
    const names = listMarkerNames({
      items: [buildItem({ name: 'A item', year: 150 })],
      characters: [buildCharacter({ name: 'B character', startYear: 150 })],
      organisations: [buildOrganisation({ name: 'C organisation', startYear: 150 })],
      events: [buildEvent({ name: 'D event', startYear: 150 })],
    });

    expect(names).toEqual(['D event', 'C organisation', 'B character', 'A item']);
  });

  it('sorts the events of one year by month ahead of name', () => {
    const events = [
      buildEvent({ name: 'Abdication', startYear: 1269, month: 13 }),
      buildEvent({ name: 'Adoption', startYear: 1269, month: 5 }),
      buildEvent({ name: 'Death of guardian', startYear: 1269, month: 2 }),
    ];

    expect(listMarkerNames({ events })).toEqual(['Death of guardian', 'Adoption', 'Abdication']);
  });

  it('sorts the events of one month by day', () => {
    const events = [
      buildEvent({ name: 'Amnesty', startYear: 1269, month: 2 }),
      buildEvent({ name: 'Burial', startYear: 1269, month: 2, day: 40 }),
      buildEvent({ name: 'Duel', startYear: 1269, month: 2, day: 9 }),
    ];

    expect(listMarkerNames({ events })).toEqual(['Duel', 'Burial', 'Amnesty']);
  });

  it('puts the events with no month last, by name', () => {
    const events = [
      buildEvent({ name: 'Burial', startYear: 1269, day: 1 }),
      buildEvent({ name: 'Amnesty', startYear: 1269 }),
      buildEvent({ name: 'Wedding', startYear: 1269, month: 12 }),
    ];

    expect(listMarkerNames({ events })).toEqual(['Wedding', 'Amnesty', 'Burial']);
  });

  it('does not let a month outweigh a year', () => {
    const events = [
      buildEvent({ name: 'Later', startYear: 1270, month: 1 }),
      buildEvent({ name: 'Sooner', startYear: 1269, month: 13 }),
    ];

    expect(listMarkerNames({ events })).toEqual(['Sooner', 'Later']);
  });

  it('puts a start before its own end in the same year', () => {
    const period = { startYear: 150, endYear: 150 };
    const world = buildWorld({
      events: [buildEvent({ ...period, month: 3 })],
      characters: [buildCharacter(period)],
    });

    const boundaries = listTimelineMarkers(world).map(({ boundary }) => boundary);

    expect(boundaries).toEqual(['start', 'end', 'start', 'end']);
  });

  it('gives an entry with only an end year one dated marker', () => {
    const world = buildWorld({ characters: [buildCharacter({ endYear: 180 })] });

    expect(listTimelineMarkers(world)).toMatchObject([{ boundary: 'end', year: 180 }]);
  });

  it('omits locations', () => {
    expect(listMarkerNames({ locations: [buildLocation()] })).toEqual([]);
  });
});
