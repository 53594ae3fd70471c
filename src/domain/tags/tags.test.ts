import { buildCharacter, buildItem, buildWorld } from '../../../dev/testing/builders';
import { RuleViolationError } from '../errors';
import { removeTag, renameTag } from './tagMutations';
import { createTagMatcher, listWorldTags } from './tagQueries';

describe('listWorldTags', () => {
  it('orders the tags of all types by use', () => {
    const world = buildWorld({
      characters: [buildCharacter({ tags: ['act 1', 'royal'] })],
      items: [buildItem({ tags: ['royal'] })],
    });

    expect(listWorldTags(world)).toEqual([
      { name: 'royal', count: 2 },
      { name: 'act 1', count: 1 },
    ]);
  });

  it('counts spellings that differ in case under the most used one', () => {
    const characters = ['Royal', 'royal', 'royal'].map((tag) => buildCharacter({ tags: [tag] }));

    expect(listWorldTags(buildWorld({ characters }))).toEqual([{ name: 'royal', count: 3 }]);
  });
});

describe('createTagMatcher', () => {
  it.each([
    [['ROYAL'], true],
    [['exile', 'royal'], true],
    [['exile'], false],
    [[], true],
  ])('with the tags %j returns %s for an entry tagged "Royal"', (tags, expectedResult) => {
    const hasTag = createTagMatcher(tags);

    expect(hasTag(buildCharacter({ tags: ['Royal'] }))).toBe(expectedResult);
  });
});

describe('renameTag', () => {
  it('renames every spelling on entries of all types', () => {
    const world = buildWorld({
      characters: [buildCharacter({ tags: ['Royal'] })],
      items: [buildItem({ tags: ['royal'] })],
    });

    const updatedWorld = renameTag(world, 'royal', 'crown');

    expect(listWorldTags(updatedWorld)).toEqual([{ name: 'crown', count: 2 }]);
  });

  it('merges into a tag that the entry already has', () => {
    const world = buildWorld({ characters: [buildCharacter({ tags: ['crown', 'royal'] })] });

    const updatedWorld = renameTag(world, 'royal', 'Crown');

    expect(updatedWorld.characters[0]?.tags).toEqual(['crown']);
  });

  it('refuses a blank name', () => {
    const world = buildWorld({ characters: [buildCharacter({ tags: ['royal'] })] });

    expect(() => renameTag(world, 'royal', ' ')).toThrow(RuleViolationError);
  });
});

describe('removeTag', () => {
  it('removes only that tag', () => {
    const world = buildWorld({ characters: [buildCharacter({ tags: ['exile', 'Royal'] })] });

    const updatedWorld = removeTag(world, 'royal');

    expect(updatedWorld.characters[0]?.tags).toEqual(['exile']);
  });
});
