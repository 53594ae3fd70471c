import {
  buildCharacter,
  buildItem,
  buildLink,
  buildMembership,
  buildMutationContext,
  buildOrganisation,
  buildWorld,
} from '../../../dev/testing/builders';
import { listMemberships, listOutgoingLinks } from '../queries/connectionQueries';
import { findEntry } from '../queries/entryQueries';
import { duplicateEntry } from './duplicateEntry';

describe('duplicateEntry', () => {
  const character = buildCharacter({ name: 'Guard', notes: 'Bored.', startYear: 120 });
  const organisation = buildOrganisation();
  const item = buildItem({ name: '𠮷'.repeat(100) });
  const world = buildWorld({
    characters: [character],
    organisations: [organisation],
    items: [item],
    memberships: [buildMembership(organisation, character, { role: 'Sentry' })],
    links: [buildLink(item, character)],
  });

  it('copies the fields under a new name', () => {
    const updatedWorld = duplicateEntry(world, character, 'copy', buildMutationContext());

    expect(updatedWorld.characters).toEqual([
      character,
      { ...character, id: 'copy', name: 'Guard (copy)' },
    ]);
  });

  it('copies the memberships', () => {
    const updatedWorld = duplicateEntry(world, character, 'copy', buildMutationContext());

    expect(listMemberships(updatedWorld, organisation.id)).toMatchObject([
      { characterId: character.id, role: 'Sentry' },
      { characterId: 'copy', role: 'Sentry' },
    ]);
  });

  it('copies the outgoing links', () => {
    const updatedWorld = duplicateEntry(world, item, 'copy', buildMutationContext());

    expect(listOutgoingLinks(updatedWorld, 'copy')).toMatchObject([{ toId: character.id }]);
  });

  it('shortens a name of the maximum length to fit the suffix', () => {
    const updatedWorld = duplicateEntry(world, item, 'copy', buildMutationContext());

    expect(findEntry(updatedWorld, 'copy')?.name).toBe(`${'𠮷'.repeat(93)} (copy)`);
  });
});
