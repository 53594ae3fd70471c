import { buildEra, buildItem } from '../../../dev/testing/builders';
import { formatPeriod } from '../years';
import { listEntryMarkers } from './markers';
import { listTimelineRows, removeEmptyEras, type TimelineRow } from './timelineRows';

function buildRows(markerYears: (number | null)[], eraStartYears: number[] = []): TimelineRow[] {
  return listTimelineRows(
    markerYears.flatMap((year) => listEntryMarkers(buildItem({ year }))),
    eraStartYears.map((startYear) => buildEra({ startYear })),
  );
}

function formatRow(row: TimelineRow): string | number | null {
  if (row.kind === 'marker') {
    return row.marker.year;
  }
  return row.kind === 'era' ? formatPeriod(row.period) : 'undated';
}

describe('listTimelineRows', () => {
  it('puts each era band before the first marker of its period', () => {
    const rows = buildRows([99, 100, 149, 150], [150, 100]);

    expect(rows.map(formatRow)).toEqual([99, '100 – 149', 100, 149, 'from 150', 150]);
  });

  it('keeps an era that starts after the last marker', () => {
    expect(buildRows([10], [200]).map(formatRow)).toEqual([10, 'from 200']);
  });

  it('puts one undated heading after the last era', () => {
    const rows = buildRows([0, null, null], [200]);

    expect(rows.map(formatRow)).toEqual([0, 'from 200', 'undated', null, null]);
  });

  it('flags only the first marker of each year', () => {
    expect(buildRows([5, 5, 6])).toMatchObject([
      { isFirstOfYear: true },
      { isFirstOfYear: false },
      { isFirstOfYear: true },
    ]);
  });
});

describe('removeEmptyEras', () => {
  it('keeps only the eras that have a marker', () => {
    const rows = removeEmptyEras(buildRows([120, null], [0, 100, 200]));

    expect(rows.map(formatRow)).toEqual(['100 – 199', 120, 'undated', null]);
  });
});
