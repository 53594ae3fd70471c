import { buildCharacter, buildWorld } from '../../../dev/testing/builders';
import { getYearSummary } from '../../domain/timeline/yearSummary';
import { COLLAPSED_GROUP_SIZE, describeSummaryRow, listSummaryRows } from './summaryRows';

describe('listSummaryRows', () => {
  const characters = Array.from({ length: 30 }, () => buildCharacter({ startYear: 100 }));
  const summary = getYearSummary(buildWorld({ characters }), 160);

  it('ends a collapsed group with an expander', () => {
    const rows = listSummaryRows(summary, []);

    expect(rows.slice(1 + COLLAPSED_GROUP_SIZE)).toMatchObject([
      { kind: 'expander', groupId: 'Alive', label: 'Show all 30 characters' },
    ]);
  });

  it('lists every entry of an expanded group', () => {
    const rows = listSummaryRows(summary, ['Alive']);

    expect(rows.filter((row) => row.kind === 'entry')).toHaveLength(30);
  });
});

describe('describeSummaryRow', () => {
  it.each([
    ['Aged 342', { startYear: 1100, alive: true }],
    ['Born this year', { startYear: 1442 }],
    ['Dies aged 42', { startYear: 1400, endYear: 1442 }],
    ['Dies this year', { endYear: 1442 }],
    ['Age unknown', {}],
  ])('returns "%s" in 1442 for %j', (expectedLabel, lifespan) => {
    const entry = buildCharacter(lifespan);

    const { label } = describeSummaryRow({ kind: 'entry', key: entry.id, entry }, 1442);

    expect(label).toBe(expectedLabel);
  });
});
