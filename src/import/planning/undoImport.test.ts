import {
  buildCharacter,
  buildRelationship,
  buildWorld,
  TEST_TIME,
} from '../../../dev/testing/builders';
import { planCsvImport } from '../../../dev/testing/spreadsheets';
import { assertWorldIntegrity } from '../../domain/integrity/assertWorldIntegrity';
import { putEntries } from '../../domain/mutations/entryMutations';
import { putRecords } from '../../domain/mutations/recordMutations';
import type { World } from '../../domain/schemas/worldSchemas';
import { moveToTrash } from '../../domain/trash/moveToTrash';
import { listTrashSubjects } from '../../domain/trash/trashRecords';
import type { RowType } from '../mapping/columnTargets';
import { applyImport } from './applyImport';
import type { ImportPlan } from './importPlan';
import { undoImport } from './undoImport';

const CAST_CSV = 'Name,Faction,Location\nCy,Tide Guild,Low Quay';
const ada = buildCharacter({ name: 'Ada' });
const bo = buildCharacter({ name: 'Bo' });

function buildBaseWorld(): World {
  const relationship = buildRelationship(ada, bo, { id: 'rivalry', directed: true });
  return buildWorld({ characters: [ada, bo], relationships: [relationship] });
}

async function importCsv(
  text: string,
  rowType: RowType = 'character',
): Promise<{ plan: ImportPlan; world: World }> {
  const plan = await planCsvImport(text, rowType, buildBaseWorld());
  return { plan, world: applyImport(plan.baseWorld, plan) };
}

describe('undoImport', () => {
  it('restores the world before an import of entries', async () => {
    const { plan, world } = await importCsv(CAST_CSV);

    expect(undoImport(world, plan, TEST_TIME)).toEqual(buildBaseWorld());
  });

  it('restores the world before an import of relationships', async () => {
    const { plan, world } = await importCsv(
      'From,To,Label\nBo,Ada,rivals\nBo,Cy,owes',
      'relationship',
    );

    expect(undoImport(world, plan, TEST_TIME)).toEqual(buildBaseWorld());
  });

  it('restores a world that changed after the preview', async () => {
    const plan = await planCsvImport(
      'From,To,Label\nBo,Ada,rivals\nBo,Ada,owes',
      'relationship',
      buildBaseWorld(),
    );
    const renamedWorld = { ...plan.baseWorld, name: 'Renamed' };

    const restoredWorld = undoImport(applyImport(renamedWorld, plan), plan, TEST_TIME);

    expect(restoredWorld).toEqual(renamedWorld);
  });

  it('keeps a later edit of another entry', async () => {
    const { plan, world } = await importCsv(CAST_CSV);
    const editedAda = { ...ada, notes: 'Written later' };

    const restoredWorld = undoImport(putEntries(world, [editedAda]), plan, TEST_TIME);

    expect(restoredWorld.characters).toEqual([editedAda, bo]);
  });

  it('moves an imported entry that was edited to the trash', async () => {
    const { plan, world } = await importCsv('Name\nCy');
    const editedEntries = plan.records.characters.map((entry) => ({
      ...entry,
      notes: 'Written later',
    }));

    const restoredWorld = undoImport(putEntries(world, editedEntries), plan, TEST_TIME);

    expect(listTrashSubjects(restoredWorld)).toMatchObject([
      { record: { notes: 'Written later' } },
    ]);
  });

  it('moves a later relationship with an imported entry to the trash', async () => {
    const { plan, world } = await importCsv(CAST_CSV);
    const relationships = plan.records.characters.map((entry) => buildRelationship(ada, entry));

    const restoredWorld = undoImport(
      putRecords(world, 'relationships', relationships),
      plan,
      TEST_TIME,
    );

    expect(restoredWorld.trashRecords).toContainEqual({
      kind: 'relationship',
      record: relationships[0],
    });
  });

  it('leaves no reference to an imported location', async () => {
    const { plan, world } = await importCsv(CAST_CSV);
    const movedEntries = plan.records.locations.map(({ id }) => ({ ...ada, locationId: id }));

    const restoredWorld = undoImport(putEntries(world, movedEntries), plan, TEST_TIME);

    expect(() => assertWorldIntegrity(restoredWorld)).not.toThrow();
  });

  it('leaves an imported entry that was deleted in the trash', async () => {
    const { plan, world } = await importCsv(CAST_CSV);
    const deletedIds = plan.records.characters.map(({ id }) => id);

    const restoredWorld = undoImport(moveToTrash(world, deletedIds, TEST_TIME), plan, TEST_TIME);

    expect(listTrashSubjects(restoredWorld)).toMatchObject([{ record: { name: 'Cy' } }]);
  });
});
