import { buildCharacter, buildWorld } from '../../../dev/testing/builders';
import { planCsvImport } from '../../../dev/testing/spreadsheets';
import type { ImportPlan } from './importPlan';

function planMembersImport(cellText: string, knownNames: string[] = []): Promise<ImportPlan> {
  const world = buildWorld({ characters: knownNames.map((name) => buildCharacter({ name })) });
  return planCsvImport(`Name,Members\nTide Guild,"${cellText}"`, 'organisation', world);
}

function listMemberNames({ importedRows }: ImportPlan): string[] {
  return importedRows
    .flatMap((row) => (row.kind === 'entry' ? row.connectedEntries : []))
    .map(({ name }) => name);
}

describe('a cell that names other entries', () => {
  it.each([
    ['Ada (founder, exiled), Bo', ['Ada (founder, exiled)', 'Bo']],
    ['Ada (cook/spy)', ['Ada (cook/spy)']],
    ['Ada (founder, Bo', ['Ada (founder', 'Bo']],
    ['Ada, Bo, and Cy', ['Ada', 'Bo', 'Cy']],
    ['Nan, NaN, n/a', ['Nan']],
  ])('reads "%s" as %j', async (cellText, expectedNames) => {
    const plan = await planMembersImport(cellText);

    expect(listMemberNames(plan)).toEqual(expectedNames);
  });

  it.each([
    ['Nobody', ['Nobody']],
    ['Voss, Ada; Hale, Bo', ['Voss, Ada', 'Hale, Bo']],
    ['Ada and Bo', ['Ada', 'Bo']],
  ])('reads "%s" as the existing entries %j', async (cellText, knownNames) => {
    const plan = await planMembersImport(cellText, knownNames);

    expect(listMemberNames(plan)).toEqual(knownNames);
  });

  it('reports a new character whose name may be two names', async () => {
    const { report } = await planMembersImport('Ada and Bo');

    expect(report[0]?.reasons).toEqual([expect.stringContaining('is read as one character')]);
  });

  it.each(['120', '5,000', 'about 30', '200+'])(
    'keeps the head count "%s" as a custom field',
    async (cellText) => {
      const { records } = await planMembersImport(cellText);

      expect(records).toMatchObject({
        characters: [],
        organisations: [{ customFields: [{ label: 'Members', value: cellText }] }],
      });
    },
  );
});
