import * as builders from './builders';

const map = builders.buildMap();
const region = builders.buildLocation({ name: 'The Reach', mapId: map.id });
const city = builders.buildLocation({ locationId: region.id });
const rival = builders.buildCharacter({ name: 'Corin Hale' });
const hero = builders.buildCharacter({
  imagePath: `images/${builders.TEST_WORLD_ID}/hero.png`,
  locationId: city.id,
  customFields: [builders.buildCustomField()],
  mentions: [{ label: rival.name, entryId: rival.id }],
});
const guild = builders.buildOrganisation();
const sword = builders.buildItem();
const siege = builders.buildEvent();

export const CONNECTED_RECORDS = { map, region, city, hero, rival, guild, sword, siege };

/** A world with every kind of record and reference. Each connection has `hero` at one end. */
export const CONNECTED_WORLD = builders.buildWorld({
  coverImagePath: `images/${builders.TEST_WORLD_ID}/cover.jpg`,
  characters: [hero, rival],
  organisations: [guild],
  items: [sword],
  events: [siege],
  locations: [region, city],
  maps: [map],
  memberships: [builders.buildMembership(guild, hero)],
  links: [builders.buildLink(sword, hero), builders.buildLink(siege, hero)],
  relationships: [builders.buildRelationship(hero, rival)],
  chartPositions: [builders.buildChartPosition(hero, 40, 80)],
  pins: [builders.buildPin(map, hero)],
  eras: [builders.buildEra()],
  intendedFindings: [
    {
      id: 'record-finding',
      worldId: builders.TEST_WORLD_ID,
      ruleId: 'rule',
      recordIds: [hero.id, siege.id],
      years: [150],
    },
  ],
});
