import { buildItem } from '../../../dev/testing/builders';
import { applyListOptions, DEFAULT_LIST_OPTIONS } from './listOptions';

describe('applyListOptions', () => {
  const axe = buildItem({ category: 'weapon', updatedAt: 1 });
  const blade = buildItem({ category: 'weapon', tags: ['cursed'], updatedAt: 3 });
  const crown = buildItem({ category: 'treasure', tags: ['cursed'], updatedAt: 2 });
  const items = [axe, blade, crown];

  it('puts the most recently edited entry first', () => {
    const entries = applyListOptions(items, { ...DEFAULT_LIST_OPTIONS, sortOrder: 'lastEdited' });

    expect(entries).toEqual([blade, crown, axe]);
  });

  it('filters by category', () => {
    const entries = applyListOptions(items, { ...DEFAULT_LIST_OPTIONS, category: 'weapon' });

    expect(entries).toEqual([axe, blade]);
  });

  it('filters by tag within a category', () => {
    const entries = applyListOptions(items, {
      sortOrder: 'name',
      category: 'weapon',
      tags: ['cursed'],
    });

    expect(entries).toEqual([blade]);
  });
});
