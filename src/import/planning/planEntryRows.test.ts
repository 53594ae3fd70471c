import {
  buildCharacter,
  buildMutationContext,
  buildOrganisation,
  buildWorld,
} from '../../../dev/testing/builders';
import { planCsvImport, proposeCsvMapping } from '../../../dev/testing/spreadsheets';
import { createYieldPoint } from '../../domain/longTask';
import { assignTarget } from '../mapping/mapping';
import { findRowMatches } from './findRowMatches';
import { planImport } from './planImport';

describe('the report of entry rows', () => {
  it('is empty for a clean file', async () => {
    const { report } = await planCsvImport('Name,Born\nAda,120\nBo,');

    expect(report).toEqual([]);
  });

  it.each([
    ['has no name', ',118,', 'skipped'],
    ['repeats the header', 'Name,Born,Notes', 'skipped'],
    ['looks like a total', 'Total,238,', 'skipped'],
    ['doesn’t fit', `Bo,118,${'x'.repeat(20_001)}`, 'skipped'],
    ['can’t be read as a year', 'Bo,c. 118,', 'adjusted'],
    ['has more cells than the header', 'Bo,118,cook, then spy', 'adjusted'],
    ['has the same name', 'ADA,150,', 'adjusted'],
  ])('gives the reason "%s"', async (reason, line, outcome) => {
    const { report } = await planCsvImport(`Name,Born,Notes\nAda,120,\n${line}`);

    expect(report).toMatchObject([
      { rowNumber: 3, outcome, reasons: [expect.stringContaining(reason)] },
    ]);
  });

  it('lists a row whose unclosed quotation mark encloses the next row', async () => {
    const { report } = await planCsvImport('Name\tMotto\tHeight\nAda\t"Never\t6\nBo\tRun\t5ft 10"');

    expect(report).toMatchObject([
      { rowNumber: 2, reasons: [expect.stringContaining('quotation mark')] },
    ]);
  });

  it('is in file order', async () => {
    const { report } = await planCsvImport('Name,Born\nAda,soon\n,118\nCy,later');

    expect(report.map((row) => row.rowNumber)).toEqual([2, 3, 4]);
  });
});

describe('rows with equal names', () => {
  const ada = buildCharacter({ name: 'Ada' });
  const world = buildWorld({
    characters: [ada],
    organisations: [buildOrganisation({ name: 'Bo' })],
  });

  it('are all imported when only the file has the name', async () => {
    const { records } = await planCsvImport('Name\nCy\nCy');

    expect(records.characters).toHaveLength(2);
  });

  it('match only an entry of their own type', async () => {
    const mapping = await proposeCsvMapping('Name\nBo\n ada ');

    const matches = await findRowMatches(world, mapping, createYieldPoint());

    expect(matches).toMatchObject([{ row: { rowNumber: 3 }, entry: ada }]);
  });

  it('are skipped by default when they match an entry', async () => {
    const { records } = await planCsvImport('Name\nAda\nBo', 'character', world);

    expect(records.characters).toMatchObject([{ name: 'Bo' }]);
  });

  it('are added one by one as the user chooses', async () => {
    const mapping = await proposeCsvMapping('Name,Born\nAda,120\nAda,150');

    const { records } = await planImport(
      { world, mapping, addedMatchRowNumbers: new Set([2]) },
      buildMutationContext(),
    );

    expect(records.characters).toMatchObject([{ name: 'Ada', startYear: 120 }]);
  });
});

describe('a connection column', () => {
  it('creates a missing entry once', async () => {
    const { records } = await planCsvImport('Name,Faction\nAda,Tide Guild\nBo,tide  guild');

    expect(records.organisations).toMatchObject([{ name: 'Tide Guild' }]);
  });

  it.each([
    ['another apostrophe', 'Oum’s Order', "OUM'S ORDER"],
    ['a comma', 'Salt, Iron & Sons', '"Salt, Iron & Sons"'],
  ])('reuses an entry whose name has %s', async (_variant, name, cell) => {
    const organisation = buildOrganisation({ name });
    const world = buildWorld({ organisations: [organisation] });

    const { records } = await planCsvImport(`Name,Faction\nAda,${cell}`, 'character', world);

    expect(records.memberships).toMatchObject([{ organisationId: organisation.id }]);
  });

  it.each(['None', 'N/A', '-', 'unknown'])('creates nothing for "%s"', async (cell) => {
    const { records } = await planCsvImport(`Name,Faction\nAda,${cell}`);

    expect(records.organisations).toEqual([]);
  });

  it('links each distinct name in a cell', async () => {
    const { records } = await planCsvImport('Name,People\nThe Siege,"Ada, Bo/Cy; ada"', 'event');

    expect(records.links.map((link) => link.toId)).toEqual(records.characters.map(({ id }) => id));
    expect(records.characters.map(({ name }) => name)).toEqual(['Ada', 'Bo', 'Cy']);
  });

  it('stores the link from an item row to an event on the event', async () => {
    const mapping = assignTarget(
      await proposeCsvMapping('Name,Lost at\nMoon Key,The Siege', 'item'),
      1,
      'event',
    );

    const { records } = await planImport({ world: buildWorld(), mapping }, buildMutationContext());

    expect(records.links).toMatchObject([{ fromType: 'event', toType: 'item' }]);
  });

  it('reports a name that several entries have', async () => {
    const world = buildWorld({
      characters: [buildCharacter({ name: 'Ada' }), buildCharacter({ name: 'Ada' })],
    });

    const { report } = await planCsvImport('Name,Members\nTide Guild,Ada', 'organisation', world);

    expect(report[0]?.reasons[0]).toMatch('2 characters are called “Ada”');
  });

  it('finds a parent location that a later row defines', async () => {
    const { records } = await planCsvImport('Name,Parent\nKeep,Vale\nVale,', 'location');

    expect(records.locations.map(({ locationId }) => locationId)).toEqual([
      records.locations[1]?.id,
      null,
    ]);
  });

  it('reports the row that would close a cycle of locations', async () => {
    const { report } = await planCsvImport(
      'Name,Parent\nKeep,Vale\nVale,Isle\nIsle,Keep',
      'location',
    );

    expect(report).toMatchObject([{ rowNumber: 4, outcome: 'adjusted' }]);
  });
});

describe('imported notes', () => {
  it('bind a mention of another imported row', async () => {
    const { records } = await planCsvImport('Name,Notes\nAda,Owes [[Bo]]\nBo,');

    const [ada, bo] = records.characters;
    expect(ada?.mentions).toEqual([{ label: 'Bo', entryId: bo?.id }]);
  });
});
