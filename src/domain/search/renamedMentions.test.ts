import { buildCharacter, buildItem, buildWorld } from '../../../dev/testing/builders';
import { putEntries } from '../mutations/entryMutations';
import { describeMatch } from './describeMatch';
import { searchEntries } from './searchEntries';

const target = buildCharacter({ name: 'Ren Vale' });
const source = buildItem({
  notes: 'Forged by [[Ren Vale]].',
  mentions: [{ label: 'Ren Vale', entryId: target.id }],
});
const world = buildWorld({ characters: [target], items: [source] });
const renamedWorld = putEntries(world, [{ ...target, name: 'Wren Holloway' }]);

describe('search after the target of a mention is renamed', () => {
  it('finds the mentioning entry by the new name', () => {
    expect(searchEntries(world.items, 'holloway', renamedWorld)).toEqual([source]);
  });

  it('does not find the mentioning entry by the old name', () => {
    expect(searchEntries(world.items, 'vale', renamedWorld)).toEqual([]);
  });

  it('does not reuse the result of a search before the rename', () => {
    searchEntries(world.items, 'hollow', world);

    const matches = searchEntries(world.items, 'holloway', renamedWorld);

    expect(matches).toEqual([source]);
  });

  it('highlights the new name in the excerpt', () => {
    expect(describeMatch(renamedWorld, source, 'holloway').excerpt).toEqual([
      { text: 'Forged by Wren ', isHighlighted: false },
      { text: 'Holloway', isHighlighted: true },
      { text: '.', isHighlighted: false },
    ]);
  });
});
