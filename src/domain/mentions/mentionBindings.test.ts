import {
  buildCharacter,
  buildWorld,
  createIdSequence,
  TEST_TIME,
} from '../../../dev/testing/builders';
import { copyWorld } from '../copyWorld';
import { moveToTrash } from '../trash/moveToTrash';
import {
  bindMentions,
  createMention,
  listUnresolvedLabels,
  resolveMention,
} from './mentionBindings';
import { putMention } from './mentionMutations';
import { formatMention } from './mentionSyntax';

const EMPTY_SOURCE = { notes: '', mentions: [] };
const elderRen = buildCharacter({ name: 'Ren', summary: 'The elder' });
const youngerRen = buildCharacter({ name: 'Ren', summary: 'The younger' });
const eowyn = buildCharacter({ name: 'Éowyn' });
const world = buildWorld({ characters: [elderRen, youngerRen, eowyn] });

describe('createMention', () => {
  it('uses the name as the label', () => {
    expect(createMention(world, eowyn, EMPTY_SOURCE)).toEqual({
      label: 'Éowyn',
      entryId: eowyn.id,
    });
  });

  it('numbers the label of a namesake', () => {
    const source = { notes: '[[Ren]]', mentions: [{ label: 'Ren', entryId: elderRen.id }] };

    expect(createMention(world, youngerRen, source).label).toBe('Ren (2)');
  });

  it('reuses the label that already points at the target', () => {
    const source = { notes: '[[Ren]]', mentions: [{ label: 'Ren', entryId: elderRen.id }] };

    expect(createMention(world, elderRen, source).label).toBe('Ren');
  });

  it('does not capture an ambiguous label that was typed by hand', () => {
    expect(createMention(world, elderRen, { notes: '[[Ren]]', mentions: [] }).label).toBe(
      'Ren (2)',
    );
  });

  it('gives a name with brackets a label that survives a save', () => {
    const mention = createMention(world, buildCharacter({ name: 'Unit [[7]]' }), EMPTY_SOURCE);

    const mentions = bindMentions(world, {
      notes: formatMention(mention.label),
      mentions: [mention],
    });

    expect(mentions).toEqual([mention]);
  });
});

describe('bindMentions', () => {
  it('binds a hand-typed label that names one entry', () => {
    const mentions = bindMentions(world, { notes: '[[eowyn]] and [[eowyn]]', mentions: [] });

    expect(mentions).toEqual([{ label: 'eowyn', entryId: eowyn.id }]);
  });

  it('leaves a label that names two entries unbound', () => {
    expect(bindMentions(world, { notes: '[[Ren]]', mentions: [] })).toEqual([]);
  });

  it('drops a binding whose label is no longer in the notes', () => {
    const source = { notes: 'Nobody', mentions: [{ label: 'Ren', entryId: elderRen.id }] };

    expect(bindMentions(world, source)).toEqual([]);
  });

  it('keeps a binding whose label now names another entry', () => {
    const source = { notes: '[[Éowyn]]', mentions: [{ label: 'Éowyn', entryId: elderRen.id }] };

    expect(bindMentions(world, source)).toEqual(source.mentions);
  });
});

describe('resolveMention', () => {
  const source = buildCharacter({
    notes: '[[Ren]]',
    mentions: [{ label: 'Ren', entryId: youngerRen.id }],
  });

  it('returns the namesake that was chosen', () => {
    expect(resolveMention(world, source.mentions, 'Ren')).toBe(youngerRen);
  });

  it('returns the chosen namesake after an import gives the world fresh ids', () => {
    const originalWorld = { ...world, characters: [...world.characters, source] };

    const importedWorld = copyWorld(originalWorld, createIdSequence()).world;

    const mentions = importedWorld.characters.flatMap((character) => character.mentions);
    expect(resolveMention(importedWorld, mentions, 'Ren')?.summary).toBe('The younger');
  });

  it('does not switch to a namesake when the target is deleted', () => {
    const updatedWorld = moveToTrash(world, [youngerRen.id], TEST_TIME);

    expect(listUnresolvedLabels(updatedWorld, source)).toEqual(['Ren']);
  });
});

describe('putMention', () => {
  it('replaces the binding of the same label', () => {
    const source = buildCharacter({
      notes: '[[Ren]]',
      mentions: [{ label: 'Ren', entryId: 'purged' }],
    });
    const mention = { label: 'Ren', entryId: elderRen.id };

    const updatedWorld = putMention(
      buildWorld({ characters: [source, elderRen] }),
      source,
      mention,
    );

    expect(updatedWorld.characters[0]?.mentions).toEqual([mention]);
  });
});
