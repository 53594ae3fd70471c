import { buildRelationship } from '../../../dev/testing/builders';
import { ADA, BRAM, CLEO } from '../../../dev/testing/chartWorlds';
import type { ChartGraph } from '../../domain/chart/chartGeometry';
import { filterChart, type ChartFilter } from './filterChart';

const GRAPH: ChartGraph = {
  characters: [
    { ...ADA, startYear: 80, endYear: 130, alive: false },
    { ...BRAM, tags: ['North'] },
    { ...CLEO, startYear: 118, tags: ['north'] },
  ],
  relationships: [
    buildRelationship(ADA, BRAM, { label: 'allies', fromYear: 100, toYear: 110 }),
    buildRelationship(ADA, BRAM, { label: 'enemies', fromYear: 111, toYear: 120 }),
    buildRelationship(ADA, CLEO, { label: 'mother of' }),
    buildRelationship(BRAM, CLEO, { label: 'teaches' }),
  ],
};

function applyFilter(filter: Partial<ChartFilter>): ChartGraph {
  return filterChart(GRAPH, { year: null, tags: [], focusCharacterId: null, ...filter });
}

function listIds(filter: Partial<ChartFilter>): string[] {
  return applyFilter(filter).characters.map(({ id }) => id);
}

function listLabels(filter: Partial<ChartFilter>): string[] {
  return applyFilter(filter).relationships.map(({ label }) => label);
}

describe('filterChart', () => {
  it('hides a relationship between two neighbours of the focused character', () => {
    expect(listLabels({ focusCharacterId: ADA.id })).toEqual(['allies', 'enemies', 'mother of']);
  });

  it('hides a neighbour whose relationship has ended', () => {
    expect(listIds({ focusCharacterId: ADA.id, year: 125 })).toEqual([ADA.id, CLEO.id]);
  });

  it('hides a character in the year before the birth', () => {
    expect(listIds({ year: 117 })).not.toContain(CLEO.id);
  });

  it('shows a character in the year of birth', () => {
    expect(listIds({ year: 118 })).toContain(CLEO.id);
  });

  it('keeps a dead character', () => {
    expect(listIds({ year: 200 })).toContain(ADA.id);
  });

  it('treats year 0 as a year', () => {
    expect(listIds({ year: 0 })).toEqual([BRAM.id]);
  });

  it.each([
    [110, 'allies'],
    [111, 'enemies'],
  ])('shows in year %d only "%s"', (year, label) => {
    expect(listLabels({ year })).toEqual([label]);
  });

  it('keeps only the relationships between characters with a selected tag', () => {
    expect(listLabels({ tags: ['north'] })).toEqual(['teaches']);
  });

  it('keeps a focused character that has no selected tag', () => {
    expect(listIds({ tags: ['north'], focusCharacterId: ADA.id })).toContain(ADA.id);
  });
});
