import { buildCharacter, buildEvent, buildWorld } from '../../../dev/testing/builders';
import { putEntries } from '../mutations/entryMutations';
import { joinTextRuns, listNoteTextRuns } from '../notes/entryNotes';
import { getMentionExcerpt, listMentioningEntries } from './mentionedIn';

const renVale = buildCharacter({ name: 'Ren Vale' });
const renAsh = buildCharacter({ name: 'Ren Ash' });
const duel = buildEvent({
  notes: '**[[Ren Vale]]** fought\n[[Ren Ash]] at dawn.',
  mentions: [
    { label: 'Ren Vale', entryId: renVale.id },
    { label: 'Ren Ash', entryId: renAsh.id },
  ],
});
const world = buildWorld({ characters: [renVale, renAsh], events: [duel] });

describe('renaming a mentioned entry', () => {
  const renamedWorld = putEntries(world, [{ ...renVale, name: 'Ren Storm' }]);

  it('changes the displayed name of only its own mentions', () => {
    const text = joinTextRuns(listNoteTextRuns(renamedWorld, duel));

    expect(text).toBe('Ren Storm fought\nRen Ash at dawn.\n');
  });

  it('rewrites no other entry', () => {
    expect(renamedWorld.events).toBe(world.events);
  });
});

describe('listMentioningEntries', () => {
  it('lists an entry once if two of its labels have the same target', () => {
    const event = { ...duel, mentions: [...duel.mentions, { label: 'Ren', entryId: renVale.id }] };

    expect(listMentioningEntries({ ...world, events: [event] }, renVale.id)).toEqual([event]);
  });

  it('omits an entry that mentions itself', () => {
    const character = { ...renVale, notes: duel.notes, mentions: duel.mentions };

    expect(listMentioningEntries(buildWorld({ characters: [character] }), character.id)).toEqual(
      [],
    );
  });
});

describe('getMentionExcerpt', () => {
  it('highlights the target in one line of text without markup', () => {
    expect(getMentionExcerpt(world, duel, renAsh.id)).toEqual([
      { text: 'Ren Vale fought ', isHighlighted: false },
      { text: 'Ren Ash', isHighlighted: true },
      { text: ' at dawn.', isHighlighted: false },
    ]);
  });
});
