import { buildEra, buildItem } from '../../../dev/testing/builders';
import { listEntryMarkers } from '../../domain/timeline/markers';
import { listTimelineRows } from '../../domain/timeline/timelineRows';
import { findEraTarget, findYearTarget } from './jumpTargets';

const era = buildEra({ name: 'The Sundering', startYear: 190 });
const markers = [-300, 150, 150, 200, null].flatMap((year) =>
  listEntryMarkers(buildItem({ year })),
);
const rows = listTimelineRows(markers, [era]);

describe('findYearTarget', () => {
  it('targets the first marker of the requested year', () => {
    expect(findYearTarget(rows, 150, 'AE')).toEqual({
      rowIndex: 1,
      year: 150,
      message: 'Jumped to 150 AE.',
    });
  });

  it('names the nearest year when the requested year has no marker', () => {
    expect(findYearTarget(rows, -250, 'AE')?.message).toBe(
      'Nothing in −250 AE. Jumped to the nearest year, −300 AE.',
    );
  });

  it('includes the era band directly above the year', () => {
    expect(findYearTarget(rows, 200, '')?.rowIndex).toBe(3);
  });

  it('returns null when every marker is undated', () => {
    const undatedRows = listTimelineRows(listEntryMarkers(buildItem()), []);

    expect(findYearTarget(undatedRows, 150, '')).toBeNull();
  });
});

describe('findEraTarget', () => {
  it('targets the band of the era', () => {
    expect(findEraTarget(rows, era.id)).toMatchObject({
      rowIndex: 3,
      message: 'Jumped to The Sundering.',
    });
  });
});
