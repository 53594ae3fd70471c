import { buildCharacter, buildCustomField } from '../../../dev/testing/builders';
import type { Character } from '../schemas/entrySchemas';
import { searchEntries } from './searchEntries';
import { warmSearchKeys } from './searchKeys';

function searchNames(names: string[], query: string): string[] {
  const characters = names.map((name) => buildCharacter({ name }));
  return searchEntries(characters, query).map((character) => character.name);
}

describe('searchEntries', () => {
  it.each([
    ['eowyn', 'Éowyn'],
    ['иван', 'Иван'],
    ['ありす', 'アリス'],
    ['ｱﾘｽ', 'アリス'],
    ['太郎', '今日太郎は来た'],
    ['山田太郎', '山田　太郎'],
    ['アリスリデル', 'アリス・リデル'],
    ["d'arcy", 'D’Arcy'],
    ['𠮷', '𠮷田'],
    ['(a+', 'Unit (A+)'],
  ])('finds for "%s" the name "%s"', (query, name) => {
    expect(searchNames([name, 'Corin Hale'], query)).toEqual([name]);
  });

  it.each<[string, Partial<Character>]>([
    ['aliases', { aliases: ['The Lantern'] }],
    ['tags', { tags: ['lantern'] }],
    ['category', { categoryText: 'Lantern keeper' }],
    ['summary', { summary: 'Carries a lantern.' }],
    ['notes', { notes: 'She lost her lantern.' }],
    ['custom fields', { customFields: [buildCustomField({ value: 'A lantern' })] }],
  ])('searches the %s', (_fieldName, fields) => {
    const character = buildCharacter(fields);

    expect(searchEntries([buildCharacter(), character], 'lantern')).toEqual([character]);
  });

  it('matches words in any order across fields', () => {
    const character = buildCharacter({ name: 'Maren Voss', notes: 'A mapmaker.' });

    expect(searchEntries([character], 'mapmaker voss maren')).toEqual([character]);
  });

  it('requires every word', () => {
    expect(searchNames(['Maren Voss'], 'maren hale')).toEqual([]);
  });

  it('ranks by field, starting with the name', () => {
    const expectedOrder = [
      buildCharacter({ name: 'The Lantern' }),
      buildCharacter({ name: 'Corin', aliases: ['Lantern'] }),
      buildCharacter({ name: 'Brann', summary: 'Lantern' }),
      buildCharacter({ name: 'Aldric', notes: 'Lantern' }),
    ];

    expect(searchEntries([...expectedOrder].reverse(), 'lantern')).toEqual(expectedOrder);
  });

  it('ranks closer name matches first', () => {
    const names = searchNames(['Maren', 'Old Ren', 'Renna', 'Ren'], 'ren');

    expect(names).toEqual(['Ren', 'Renna', 'Old Ren', 'Maren']);
  });

  it('lists every entry in natural name order for a blank query', () => {
    const names = searchNames(['Finn', 'Éowyn', 'Earl 10', 'Earl 2'], ' ');

    expect(names).toEqual(['Earl 2', 'Earl 10', 'Éowyn', 'Finn']);
  });

  it('does not re-index an unchanged entry after an edit', () => {
    const readNotes = jest.fn(() => 'A lantern');
    const unchangedEntry = Object.defineProperty(buildCharacter(), 'notes', { get: readNotes });
    const editedEntry = buildCharacter();
    searchEntries([unchangedEntry, editedEntry], 'lantern');

    const matches = searchEntries(
      [unchangedEntry, { ...editedEntry, notes: 'Lantern' }],
      'lantern',
    );

    expect(matches).toHaveLength(2);
    expect(readNotes).toHaveBeenCalledTimes(1);
  });
});

describe('searchEntries after an earlier search', () => {
  it.each([
    ['extends it', 'ma', 'mar'],
    ['adds a word', 'mar', 'mar v'],
    ['shortens it', 'maren', 'mar'],
    ['replaces it', 'maren', 'omar'],
  ])('equals a first search if the query %s', (_title, earlierQuery, query) => {
    const entries = ['Omar Vey', 'Maren Voss', 'Mar', 'Alma'].map((name) =>
      buildCharacter({ name }),
    );
    searchEntries(entries, earlierQuery);

    const matches = searchEntries(entries, query);

    expect(matches).toEqual(searchEntries([...entries], query));
  });
});

describe('warmSearchKeys', () => {
  it('reaches a yield point after each batch of entries', async () => {
    const yieldPoint = jest.fn(() => Promise.resolve());

    await warmSearchKeys(
      Array.from({ length: 100 }, () => buildCharacter()),
      yieldPoint,
    );

    expect(yieldPoint).toHaveBeenCalledTimes(5);
  });
});
