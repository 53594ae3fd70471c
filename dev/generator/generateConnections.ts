import { getLinkKey, getPairKey } from '../../src/domain/integrity/collectionRules';
import { RELATIONSHIP_COLORS } from '../../src/domain/relationshipColors';
import type { Link, Membership, Relationship } from '../../src/domain/schemas/connectionSchemas';
import type {
  Character,
  Item,
  Organisation,
  WorldEvent,
} from '../../src/domain/schemas/entrySchemas';
import type { World } from '../../src/domain/schemas/worldSchemas';
import { buildLink, buildMembership, buildRelationship } from '../testing/builders';
import type { EntryCollections } from './generateEntries';
import type { Random } from './random';

const MAX_HUB_CONNECTION_COUNT = 300;
const MAX_INDEX_DISTANCE = 4;
const LABELS = ['rivals', 'mother of', 'loves', 'mentor of', 'owes', 'spies on', 'friends'];
const ROLES = ['', 'Warden', 'Captain', 'Apprentice', 'Founder'];
const COLORS = Object.values(RELATIONSHIP_COLORS);

export function generateRelationshipFields(
  random: Random,
): Pick<Relationship, 'label' | 'color' | 'directed'> {
  return {
    label: random.pickValue(LABELS),
    color: random.pickValue(COLORS),
    directed: random.getBoolean(0.5),
  };
}

/**
 * Returns `connectionCount` records, mostly between contemporaries. The first character,
 * organisation and event are hubs, each connected to half of the characters and at most 300.
 */
export function generateConnections(
  random: Random,
  { characters, organisations, items, events }: EntryCollections,
  connectionCount: number,
): Pick<World, 'relationships' | 'memberships' | 'links'> {
  const relationships = new Map<string, Relationship>();
  const memberships = new Map<string, Membership>();
  const links = new Map<string, Link>();

  function addRelationship(source: Character, target: Character): void {
    const relationship = buildRelationship(source, target, {
      id: random.createId(),
      worldId: source.worldId,
      ...generateRelationshipFields(random),
    });
    if (source !== target) {
      relationships.set(getPairKey(relationship), relationship);
    }
  }

  function addMembership(organisation: Organisation, character: Character): void {
    const membership = buildMembership(organisation, character, {
      id: random.createId(),
      worldId: organisation.worldId,
      role: random.pickValue(ROLES),
      toYear: random.getBoolean(0.5) ? character.endYear : null,
    });
    memberships.set(organisation.id + character.id, membership);
  }

  function addLink(source: Item | WorldEvent, target: Character | Organisation): void {
    const link = { ...buildLink(source, target), id: random.createId(), worldId: source.worldId };
    links.set(getLinkKey(link), link);
  }

  /** Returns one of `values` near the relative index `position`, which is from 0 to 1. */
  function pickNear<Value>(values: readonly Value[], position: number): Value {
    const index = Math.floor(position * values.length);
    return random.pickValue(values.slice(index, index + MAX_INDEX_DISTANCE + 1));
  }

  const hubStep = Math.max(2, Math.floor(characters.length / MAX_HUB_CONNECTION_COUNT));
  const hubTargets = characters.filter((_, index) => index % hubStep === 1);
  for (const character of hubTargets.slice(0, MAX_HUB_CONNECTION_COUNT)) {
    addRelationship(characters[0]!, character);
    addMembership(organisations[0]!, character);
    addLink(events[0]!, character);
  }

  const connectionGenerators: ((position: number) => void)[] = [
    (position) => addRelationship(pickNear(characters, position), pickNear(characters, position)),
    (position) => addRelationship(pickNear(characters, position), pickNear(characters, position)),
    (position) => addMembership(pickNear(organisations, position), pickNear(characters, position)),
    (position) => addLink(pickNear(events, position), pickNear(characters, position)),
    (position) => addLink(pickNear(items, position), pickNear(organisations, position)),
  ];
  while (relationships.size + memberships.size + links.size < connectionCount) {
    random.pickValue(connectionGenerators)(random.getFraction());
  }
  return {
    relationships: [...relationships.values()],
    memberships: [...memberships.values()],
    links: [...links.values()],
  };
}
