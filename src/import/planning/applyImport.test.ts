import fc from 'fast-check';
import Papa from 'papaparse';

import {
  buildCharacter,
  buildMutationContext,
  buildOrganisation,
  buildWorld,
  TEST_TIME,
} from '../../../dev/testing/builders';
import { parseCsv, planCsvImport } from '../../../dev/testing/spreadsheets';
import { RuleViolationError } from '../../domain/errors';
import { putEntries } from '../../domain/mutations/entryMutations';
import { moveToTrash } from '../../domain/trash/moveToTrash';
import { parseWorldDocument, toWorldDocument } from '../../domain/worldDocument';
import { listTargets, ROW_TYPES } from '../mapping/columnTargets';
import { applyImport } from './applyImport';
import { planImport } from './planImport';

const cellArbitrary = fc.constantFrom(
  '',
  'Ada',
  'ada',
  'Bo',
  'Cy',
  'Ada, Bo',
  'None',
  'yes',
  '0',
  '120',
  '-5',
  '[[Bo]]',
  'a\nb',
  '🐉'.repeat(101),
);

describe('applyImport', () => {
  it.each(ROW_TYPES)('gives a world that loads for any %s rows', async (rowType) => {
    const targets = listTargets(rowType);
    const columns = targets.map((target, index) => ({ index, label: target, samples: [], target }));
    const rowArbitrary = fc.tuple(...targets.map(() => cellArbitrary));

    await fc.assert(
      fc.asyncProperty(fc.array(rowArbitrary), async (rows) => {
        const world = buildWorld({ characters: [buildCharacter({ name: 'Ada' })] });
        const spreadsheet = await parseCsv(Papa.unparse([targets, ...rows]));
        const mapping = { spreadsheet, rowType, headerRow: null, columns };

        const importedWorld = applyImport(
          world,
          await planImport({ world, mapping }, buildMutationContext()),
        );

        expect(parseWorldDocument(toWorldDocument(importedWorld))).toEqual(importedWorld);
      }),
      { seed: 20270115, numRuns: 40 },
    );
  });

  it('keeps an edit made after the preview', async () => {
    const plan = await planCsvImport('Name,Faction\nAda,Tide Guild');
    const editedWorld = putEntries(plan.baseWorld, [buildCharacter({ name: 'Bo' })]);

    const importedWorld = applyImport(editedWorld, plan);

    expect(importedWorld.characters.map(({ name }) => name)).toEqual(['Bo', 'Ada']);
  });

  it('rejects a connection to an entry deleted after the preview', async () => {
    const organisation = buildOrganisation({ name: 'Tide Guild' });
    const world = buildWorld({ organisations: [organisation] });
    const plan = await planCsvImport('Name,Faction\nAda,Tide Guild', 'character', world);
    const editedWorld = moveToTrash(world, [organisation.id], TEST_TIME);

    expect(() => applyImport(editedWorld, plan)).toThrow(RuleViolationError);
  });
});
