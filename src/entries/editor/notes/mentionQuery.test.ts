import { buildCharacter } from '../../../../dev/testing/builders';
import { findMentionQuery, selectMentionTargets } from './mentionQuery';

describe('findMentionQuery', () => {
  it.each([
    ['She met @', '', 8],
    ['She met @Corin H', 'Corin H', 8],
    ['She met [[cor', 'cor', 8],
    ['今日＠太郎', '太郎', 2],
  ])('at the end of "%s" finds "%s"', (notes, text, start) => {
    const query = findMentionQuery(notes, notes.length);

    expect(query).toEqual({ text, range: { start, end: notes.length } });
  });

  it.each([
    'maren@reach',
    'sold @ 5 marks',
    'She met [[Corin Hale]]',
    '@Corin\nLater',
    '@dawn they rode out of the city',
  ])('finds nothing at the end of %j', (notes) => {
    expect(findMentionQuery(notes, notes.length)).toBeNull();
  });

  it('covers the whole mention that contains the caret', () => {
    const query = findMentionQuery('[[Corin Hale]] left', '[[Cor'.length);

    expect(query?.range).toEqual({ start: 0, end: '[[Corin Hale]]'.length });
  });
});

describe('selectMentionTargets', () => {
  it('includes an entry whose alias matches', () => {
    const matches = [buildCharacter({ aliases: ['The Inkhand'] })];

    expect(selectMentionTargets(matches, 'ink', 'edited')).toEqual(matches);
  });

  it('excludes an entry that matches only in its notes', () => {
    const matches = [buildCharacter({ notes: 'Spills ink' })];

    expect(selectMentionTargets(matches, 'ink', 'edited')).toEqual([]);
  });

  it('excludes the edited entry', () => {
    expect(selectMentionTargets([buildCharacter({ id: 'edited' })], '', 'edited')).toEqual([]);
  });
});
