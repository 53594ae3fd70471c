import {
  buildCharacter,
  buildItem,
  buildLink,
  buildLocation,
  buildMap,
  buildMembership,
  buildOrganisation,
  buildPin,
  buildRelationship,
  buildWorld,
} from '../../../dev/testing/builders';
import { listRemovals } from './listRemovals';

describe('listRemovals', () => {
  it('lists each kind of connection with the names at its other ends', () => {
    const maren = buildCharacter();
    const corin = buildCharacter({ name: 'Corin Hale' });
    const item = buildItem({ name: 'Cinder Edge' });
    const map = buildMap({ name: 'The Reach' });
    const world = buildWorld({
      characters: [maren, corin],
      items: [item],
      maps: [map],
      relationships: ['rivals', 'owes'].map((label) => buildRelationship(maren, corin, { label })),
      links: [buildLink(item, maren)],
      pins: [buildPin(map, maren)],
    });

    expect(listRemovals(world, maren)).toEqual([
      { kind: 'relationship', title: '2 relationships', names: 'Corin Hale' },
      { kind: 'item', title: '1 item link', names: 'Cinder Edge' },
      { kind: 'pin', title: '1 map pin', names: 'The Reach' },
    ]);
  });

  it('abbreviates a long list of names', () => {
    const army = buildOrganisation();
    const characters = Array.from('ABCDEFGH', (name) => buildCharacter({ name }));
    const memberships = characters.map((character) => buildMembership(army, character));

    const removals = listRemovals(
      buildWorld({ organisations: [army], characters, memberships }),
      army,
    );

    expect(removals).toMatchObject([{ title: '8 memberships', names: 'A, B, C, D, E and 3 more' }]);
  });

  it('says that the children of a location are kept', () => {
    const region = buildLocation();
    const locations = [region, buildLocation({ locationId: region.id })];

    const removals = listRemovals(buildWorld({ locations }), region);

    expect(removals).toMatchObject([{ title: '1 location kept, but no longer here' }]);
  });
});
