import { buildWorld } from '../../../dev/testing/builders';
import { planCsvImport } from '../../../dev/testing/spreadsheets';
import type { Character } from '../../domain/schemas/entrySchemas';

async function importCharacter(text: string): Promise<Character | undefined> {
  return (await planCsvImport(text)).records.characters[0];
}

describe('the cells of an entry row', () => {
  it('fill the mapped fields', async () => {
    const character = await importCharacter(
      'Name,Born,Died,Description,Tags,AKA,Type\nAda,0,80,A poet,"spy, Spy, poet",Wren,Elf',
    );

    expect(character).toMatchObject({
      name: 'Ada',
      startYear: 0,
      endYear: 80,
      summary: 'A poet',
      tags: ['spy', 'poet'],
      aliases: ['Wren'],
      categoryText: 'Elf',
    });
  });

  it('become custom fields in column order when unrecognised', async () => {
    const character = await importCharacter('Eyes,Name,Hair,Voice\ngreen,Ada,,None');

    expect(character?.customFields).toMatchObject([
      { label: 'Eyes', value: 'green', order: 0 },
      { label: 'Voice', value: 'None', order: 1 },
    ]);
  });

  it('put the surname after the first name', async () => {
    const character = await importCharacter('Surname,First name\nQuill,Ada');

    expect(character?.name).toBe('Ada Quill');
  });

  it('keep their headers when several columns are notes', async () => {
    const character = await importCharacter('Name,Backstory,Notes\nAda,Orphan,Revise');

    expect(character?.notes).toBe('Backstory: Orphan\n\nNotes: Revise');
  });

  it('select a built-in category ignoring case', async () => {
    const { records } = await planCsvImport('Name,Type\nSalt Blade,WEAPON', 'item');

    expect(records.items).toMatchObject([{ category: 'weapon', categoryText: '' }]);
  });
});

describe('the date cells of an entry row', () => {
  it('can include the year label of the world', async () => {
    const world = buildWorld({ yearLabel: 'AE' });

    const { records } = await planCsvImport('Name,Year\nMoon Key,140 AE', 'item', world);

    expect(records.items[0]?.year).toBe(140);
  });

  it('keep a year that is not an integer as a custom field', async () => {
    const character = await importCharacter('Name,Born\nAda,7BF');

    expect(character).toMatchObject({
      startYear: null,
      customFields: [{ label: 'Born', value: '7BF' }],
    });
  });

  it('keep an end before its start as a custom field', async () => {
    const character = await importCharacter('Name,Died,Born\nAda,150,200');

    expect(character).toMatchObject({
      startYear: 200,
      endYear: null,
      customFields: [{ label: 'Died', value: '150' }],
    });
  });

  it('report a year with a thousands separator', async () => {
    const { report } = await planCsvImport('Name,Born\nAda,"118,119"');

    expect(report[0]?.reasons).toEqual(['“118,119” is read as the year 118119.']);
  });

  it('keep the name of a month as a custom field', async () => {
    const { records } = await planCsvImport('Name,Month,Day\nThe Flood,Thaw,4', 'event');

    expect(records.events).toMatchObject([
      { month: null, day: 4, customFields: [{ label: 'Month', value: 'Thaw' }] },
    ]);
  });

  it('leave alive false without a column for it', async () => {
    const character = await importCharacter('Name,Born\nAda,120');

    expect(character?.alive).toBe(false);
  });

  it('set alive from its column', async () => {
    const character = await importCharacter('Name,Alive\nAda,Yes');

    expect(character?.alive).toBe(true);
  });

  it('keep an alive cell that contradicts the end year as a custom field', async () => {
    const character = await importCharacter('Name,Alive,Died\nAda,yes,180');

    expect(character).toMatchObject({
      alive: false,
      endYear: 180,
      customFields: [{ label: 'Alive', value: 'yes' }],
    });
  });
});

describe('text past the limit of its field', () => {
  it.each([
    ['Summary', 501],
    ['Category', 61],
    ['Tags', 41],
    ['Aliases', 101],
    ['Faction', 101],
    ['Secret', 2_001],
  ])('moves from %s to the notes', async (header, length) => {
    const text = 'x'.repeat(length);

    const character = await importCharacter(`Name,${header}\nAda,${text}`);

    expect(character?.notes).toBe(`${header}: ${text}`);
  });

  it('is counted in code points', async () => {
    const summary = '🐉'.repeat(500);

    const character = await importCharacter(`Name,Summary\nAda,${summary}`);

    expect(character?.summary).toBe(summary);
  });

  it('keeps a shortened name in full in the notes', async () => {
    const name = 'x'.repeat(101);

    const character = await importCharacter(`Name\n${name}`);

    expect(character).toMatchObject({ name: `${'x'.repeat(99)}…`, notes: `Name: ${name}` });
  });

  it('includes a header that is too long for a label', async () => {
    const header = 'What does this character want more than anything?';

    const character = await importCharacter(`Name,${header}\nAda,Sleep`);

    expect(character?.notes).toBe(`${header}: Sleep`);
  });

  it('includes the custom field after the fiftieth', async () => {
    const headers = Array.from({ length: 51 }, (_, index) => `Field ${index + 1}`);

    const character = await importCharacter(`Name,${headers.join(',')}\nAda${',x'.repeat(51)}`);

    expect(character?.notes).toBe('Field 51: x');
  });
});
