import { proposeCsvMapping } from '../../../dev/testing/spreadsheets';
import { listTargets, ROW_TYPES, type ColumnTarget, type RowType } from './columnTargets';
import { assignTarget, findMappingProblem, type Mapping } from './mapping';
import { changeHeaderRow, changeRowType } from './proposeMapping';
import { listRecognizedHeaders } from './recognizedHeaders';

function listColumnTargets(mapping: Mapping): ColumnTarget[] {
  return mapping.columns.map((column) => column.target);
}

describe('the proposed header row', () => {
  it.each([
    ['a title', 'My cast\n\nName,Born\nAda,120', 3],
    ['a title that is also a recognised header', 'Characters,\nPerson,Mood\nAda,calm', 2],
    ['export details', 'Exported,Monday\nAuthor,Jo\nName,Mood\nAda,calm', 3],
    ['a row of group names', 'Character,Life,\nName,Born,Died\nAda,120,180', 2],
    ['a title, when no header is recognised', 'Figuren\nWer,Beruf\nAda,Spionin', 2],
  ])('is below %s', async (_variant, text, expectedRowNumber) => {
    const { headerRow } = await proposeCsvMapping(text);

    expect(headerRow?.rowNumber).toBe(expectedRowNumber);
  });

  it('is not a data row whose values are recognised headers', async () => {
    const { headerRow } = await proposeCsvMapping(
      'Character,Role,Status,Group\nAda,NPC,Alive,Guild',
    );

    expect(headerRow?.rowNumber).toBe(1);
  });

  it.each<[string, string, RowType]>([
    ['a list of names', 'Ada\nBo', 'character'],
    ['a first row with a number', 'Ada,120\nBo,118', 'character'],
    ['a first row whose role is also a header', 'Ada,NPC\nBo,NPC', 'character'],
    ['a first row whose values recur', '春子,夏夫,母\n夏夫,秋江,兄', 'relationship'],
  ])('is null for %s', async (_variant, text, rowType) => {
    const { headerRow } = await proposeCsvMapping(text, rowType);

    expect(headerRow).toBeNull();
  });
});

describe('the proposed targets', () => {
  it.each<[RowType, string, ColumnTarget[]]>([
    [
      'character',
      'BIRTH_YEAR, Faction ,name,Death',
      ['startYear', 'organisation', 'name', 'endYear'],
    ],
    ['character', 'Name,Death scene,Cause of death', ['name', 'customField', 'customField']],
    ['character', 'Title,Name', ['customField', 'name']],
    ['character', 'Name,Description,Summary', ['name', 'notes', 'summary']],
    ['character', 'Name,Year,Born', ['name', 'customField', 'startYear']],
    ['character', 'Name,Name', ['name', 'customField']],
    ['character', 'Last name,First name', ['surname', 'name']],
    ['character', 'Name,Surname', ['name', 'customField']],
    ['organisation', 'Faction,Founded,Members', ['name', 'startYear', 'character']],
    ['item', 'Item,Type,Owner', ['name', 'category', 'character']],
    ['event', 'Year,Title,Month,Place', ['startYear', 'name', 'month', 'location']],
    ['event', 'Event,Month,Date', ['name', 'month', 'customField']],
    ['location', 'Location,Parent', ['name', 'location']],
    ['relationship', 'Type,To,From', ['label', 'targetName', 'sourceName']],
    ['relationship', 'Source,Target,Weight', ['sourceName', 'targetName', 'ignored']],
    ['relationship', 'Hero,Foe,Bond,Page', ['sourceName', 'targetName', 'label', 'ignored']],
  ])('for %s rows match the headers "%s"', async (rowType, headers, expectedTargets) => {
    const mapping = await proposeCsvMapping(headers, rowType);

    expect(listColumnTargets(mapping)).toEqual(expectedTargets);
  });

  it.each(ROW_TYPES)('for %s rows are all offered to the user', (rowType) => {
    const proposedTargets = listRecognizedHeaders(rowType).map(({ target }) => target);

    expect(listTargets(rowType)).toEqual(expect.arrayContaining(proposedTargets));
  });
});

describe('the proposed columns', () => {
  it('have distinct samples from below the header', async () => {
    const { columns } = await proposeCsvMapping('Cast\nName\nAda\nAda\nBo\nCy\nDi');

    expect(columns[0]?.samples).toEqual(['Ada', 'Bo', 'Cy']);
  });

  it('include a column that has values but no header', async () => {
    const { columns } = await proposeCsvMapping('Name,,\nAda,,spy');

    expect(columns.map((column) => column.label)).toEqual(['Name', 'Column C']);
  });
});

describe('unrecognised relationship columns', () => {
  it('have the label in the middle when names recur in the third column', async () => {
    const mapping = await proposeCsvMapping('Ada,mother of,Bo\nBo,rival of,Cy', 'relationship');

    expect(listColumnTargets(mapping)).toEqual(['sourceName', 'label', 'targetName']);
  });

  it('have the label last when names recur in the second column', async () => {
    const mapping = await proposeCsvMapping('Ada,Bo,mother of\nBo,Cy,rival of', 'relationship');

    expect(listColumnTargets(mapping)).toEqual(['sourceName', 'targetName', 'label']);
  });
});

describe('assignTarget', () => {
  it('takes a single-column target from its previous column', async () => {
    const mapping = await proposeCsvMapping('Name,Codename\nAda,Wren');

    const updatedMapping = assignTarget(mapping, 1, 'name');

    expect(listColumnTargets(updatedMapping)).toEqual(['customField', 'name']);
  });
});

describe('changeRowType', () => {
  it('detects the header again', async () => {
    const mapping = await proposeCsvMapping('Exported,Monday\nSource,Target\nAda,Bo');

    const { headerRow } = changeRowType(mapping, 'relationship');

    expect(headerRow?.rowNumber).toBe(2);
  });

  it('keeps a header choice that the user made', async () => {
    const mapping = changeHeaderRow(await proposeCsvMapping('Ada,Bo\nCy,Di'), null);

    const { headerRow } = changeRowType(mapping, 'relationship');

    expect(headerRow).toBeNull();
  });
});

describe('findMappingProblem', () => {
  it('asks for the name column instead of guessing it', async () => {
    const mapping = await proposeCsvMapping('Born,Died\n120,180');

    expect(findMappingProblem(mapping)).toBe('Choose the column that holds the names.');
  });

  it('rejects a header without rows', async () => {
    const mapping = await proposeCsvMapping('Name,Born');

    expect(findMappingProblem(mapping)).toMatch('no rows below the header');
  });
});
