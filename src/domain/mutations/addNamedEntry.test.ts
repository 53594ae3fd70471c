import { buildCharacter, buildWorld, TEST_TIME } from '../../../dev/testing/builders';
import { addNamedEntry } from './addNamedEntry';

describe('addNamedEntry', () => {
  it('binds the mentions that named the entry before it existed', () => {
    const characters = [buildCharacter({ notes: 'Born in [[Highmere]].' })];
    const location = { id: 'highmere', type: 'location', name: 'Highmere' } as const;

    const updatedWorld = addNamedEntry(buildWorld({ characters }), location, TEST_TIME);

    expect(updatedWorld.characters[0]?.mentions).toEqual([
      { label: 'Highmere', entryId: 'highmere' },
    ]);
  });
});
