import {
  buildCharacter,
  buildEvent,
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
import type { Entry } from '../schemas/entrySchemas';
import type { World } from '../schemas/worldSchemas';
import { getEntryConnections } from './entryConnections';

/** Returns one `[group title, entry name, detail]` row for each connection. */
function listGroupRows(world: World, subject: Entry): string[][] {
  return getEntryConnections(world, subject).groups.flatMap(({ title, connections }) =>
    connections.map(({ entry, detail }) => [title, entry.name, detail]),
  );
}

describe('getEntryConnections', () => {
  const maren = buildCharacter({ name: 'Maren', startYear: -82, endYear: -20 });
  const corin = buildCharacter({ name: 'Corin' });
  const characters = [maren, corin];

  it('lists the members of an organisation by name', () => {
    const guild = buildOrganisation();
    const memberships = [
      buildMembership(guild, maren, { role: 'Warden', fromYear: 139, toYear: 180 }),
      buildMembership(guild, corin),
    ];

    const rows = listGroupRows(
      buildWorld({ characters, organisations: [guild], memberships }),
      guild,
    );

    expect(rows).toEqual([
      ['Members', 'Corin', ''],
      ['Members', 'Maren', 'Warden · 139 – 180'],
    ]);
  });

  it('lists the events of a character in order, with the age at each', () => {
    const events = [
      buildEvent({ name: 'Undated', startYear: null }),
      buildEvent({ name: 'Funeral', startYear: -19 }),
      buildEvent({ name: 'Adoption', startYear: -41, month: 5 }),
      buildEvent({ name: 'Death of guardian', startYear: -41, month: 2 }),
      buildEvent({ name: 'Siege', startYear: -52 }),
      buildEvent({ name: 'Prophecy', startYear: -83 }),
    ];
    const links = events.map((event) => buildLink(event, maren));

    const rows = listGroupRows(buildWorld({ characters, events, links }), maren);

    expect(rows).toEqual([
      ['Events', 'Prophecy', '−83 · not yet born'],
      ['Events', 'Siege', '−52 · aged 30'],
      ['Events', 'Death of guardian', '−41 · aged 41'],
      ['Events', 'Adoption', '−41 · aged 41'],
      ['Events', 'Funeral', '−19 · already dead'],
      ['Events', 'Undated', ''],
    ]);
  });

  it('shows the age of a character on the event', () => {
    const siege = buildEvent({ startYear: -52 });
    const world = buildWorld({ characters, events: [siege], links: [buildLink(siege, maren)] });

    expect(listGroupRows(world, siege)).toEqual([['Characters', 'Maren', 'aged 30']]);
  });

  it('lists the links of an item in both directions', () => {
    const blade = buildItem();
    const siege = buildEvent({ name: 'Siege', startYear: 0 });
    const links = [buildLink(siege, blade), buildLink(blade, maren)];

    const rows = listGroupRows(
      buildWorld({ characters, items: [blade], events: [siege], links }),
      blade,
    );

    expect(rows).toEqual([
      ['Characters', 'Maren', ''],
      ['Events', 'Siege', '0'],
    ]);
  });

  it('lists the child locations of a location before its other contents', () => {
    const region = buildLocation();
    const world = buildWorld({
      locations: [region, buildLocation({ name: 'Saltgate', locationId: region.id })],
      characters: [{ ...maren, locationId: region.id }],
    });

    expect(listGroupRows(world, region)).toEqual([
      ['Places inside', 'Saltgate', ''],
      ['Characters here', 'Maren', ''],
    ]);
  });

  it('describes each relationship from its source to its target', () => {
    const relationships = [
      buildRelationship(maren, corin, { label: 'rivals', fromYear: 151 }),
      buildRelationship(corin, maren, { label: 'owes', directed: true }),
      buildRelationship(maren, corin, { label: 'likes', directed: true }),
    ];

    const connections = getEntryConnections(buildWorld({ characters, relationships }), maren);

    expect(connections.relationships).toMatchObject([
      { entry: corin, detail: 'Maren → Corin' },
      { entry: corin, detail: 'Corin → Maren' },
      { entry: corin, detail: 'Both ways · from 151' },
    ]);
  });

  it('resolves the map of each pin of the subject', () => {
    const map = buildMap();
    const pin = buildPin(map, maren);
    const world = buildWorld({ characters, maps: [map], pins: [pin, buildPin(map, corin)] });

    expect(getEntryConnections(world, maren).pins).toEqual([{ pin, map }]);
  });
});
