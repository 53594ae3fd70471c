import { buildCharacter, buildItem, buildWorld } from '../../../dev/testing/builders';
import { listRecentlyEdited } from './listRecentlyEdited';

describe('listRecentlyEdited', () => {
  it('returns the newest entries of all types in descending order', () => {
    const characters = [3, 1, 5].map((updatedAt) => buildCharacter({ updatedAt }));
    const items = [2, 4].map((updatedAt) => buildItem({ updatedAt }));

    const entries = listRecentlyEdited(buildWorld({ characters, items }), 3);

    expect(entries.map(({ updatedAt }) => updatedAt)).toEqual([5, 4, 3]);
  });
});
