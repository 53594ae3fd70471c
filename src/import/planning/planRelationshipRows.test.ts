import {
  buildCharacter,
  buildChartPosition,
  buildRelationship,
  buildWorld,
} from '../../../dev/testing/builders';
import { planCsvImport, proposeCsvMapping } from '../../../dev/testing/spreadsheets';
import type { World } from '../../domain/schemas/worldSchemas';
import { applyImport } from './applyImport';
import { describeOmissions } from './describePlan';
import type { ImportPlan } from './importPlan';

const ada = buildCharacter({ name: 'Ada' });
const bo = buildCharacter({ name: 'Bo' });

function planRelationships(lines: string, world?: World): Promise<ImportPlan> {
  return planCsvImport(`Source,Target,Label\n${lines}`, 'relationship', world);
}

describe('relationship rows', () => {
  it('reuse characters by name, ignoring case', async () => {
    const { records } = await planRelationships(
      ' BO ,ada,owes',
      buildWorld({ characters: [ada, bo] }),
    );

    expect(records.relationships).toMatchObject([
      { sourceCharacterId: bo.id, targetCharacterId: ada.id, label: 'owes', directed: true },
    ]);
  });

  it('create each missing character once', async () => {
    const { records } = await planRelationships('Ada,Bo,\nada,Cy,');

    expect(records.characters.map(({ name }) => name)).toEqual(['Ada', 'Bo', 'Cy']);
  });

  it('can give one pair several labels', async () => {
    const { records } = await planRelationships('Ada,Bo,mother\nBo,Ada,son');

    expect(records.relationships).toHaveLength(2);
  });

  it.each([
    ['repeats row 2', 'Ada,Bo,OWES'],
    ['with themselves', 'Cy,cy,owes'],
    ['names of two characters', 'Cy,None,owes'],
    ['longer than 30 characters', `Cy,Di,${'x'.repeat(31)}`],
    ['longer than 100 characters', `Cy,${'x'.repeat(101)},owes`],
  ])('are skipped with the reason "%s"', async (reason, line) => {
    const { report } = await planRelationships(`Ada,Bo,owes\n${line}`);

    expect(report).toMatchObject([
      { rowNumber: 3, outcome: 'skipped', reasons: [expect.stringContaining(reason)] },
    ]);
  });

  it('create no character when they are skipped', async () => {
    const { records } = await planRelationships('Cy,,owes');

    expect(records.characters).toEqual([]);
  });

  it('become two-way with their reverse', async () => {
    const { records } = await planRelationships('Ada,Bo,rivals\nBo,Ada,Rivals');

    expect(records.relationships).toMatchObject([{ label: 'rivals', directed: false }]);
  });

  it('report a reverse as adjusted', async () => {
    const { report } = await planRelationships('Ada,Bo,rivals\nBo,Ada,rivals');

    expect(report).toMatchObject([{ rowNumber: 3, outcome: 'adjusted' }]);
  });

  it('make a stored relationship two-way with its reverse', async () => {
    const relationship = buildRelationship(ada, bo, { directed: true });
    const world = buildWorld({ characters: [ada, bo], relationships: [relationship] });

    const importedWorld = applyImport(world, await planRelationships('Bo,Ada,rivals', world));

    expect(importedWorld.relationships).toMatchObject([{ id: relationship.id, directed: false }]);
  });

  it('arrange a chart that has no positions', async () => {
    const { records } = await planRelationships('Bo,Cy,owes', buildWorld({ characters: [ada] }));

    expect(records.chartPositions).toHaveLength(3);
  });

  it('do not arrange a chart that has a position', async () => {
    const world = buildWorld({ characters: [ada], chartPositions: [buildChartPosition(ada)] });

    const { records } = await planRelationships('Ada,Bo,owes', world);

    expect(records.chartPositions).toEqual([]);
  });

  it('name their unused columns', async () => {
    const mapping = await proposeCsvMapping('Source,Target,Page\nAda,Bo,12', 'relationship');

    expect(describeOmissions(mapping)).toBe('Not imported: the column “Page”.');
  });

  it('name a first row that is only assumed to be the header', async () => {
    const { mapping } = await planCsvImport('Ada,Bo,friend\nCy,Di,rival', 'relationship');

    expect(describeOmissions(mapping)).toBe(
      'Not imported: row 1 (Ada · Bo · friend), which is read as the header.',
    );
  });
});
