import { putEntries } from '../../src/domain/mutations/entryMutations';
import type { Membership, Relationship } from '../../src/domain/schemas/connectionSchemas';
import type {
  Character,
  Item,
  Organisation,
  WorldEvent,
} from '../../src/domain/schemas/entrySchemas';
import type { World } from '../../src/domain/schemas/worldSchemas';
import { buildLink, buildMembership, buildRelationship, buildWorld } from './builders';

// Each builder returns a world of two entries and the one connection between them.

export function buildEventLinkWorld(
  event: WorldEvent,
  target: Character | Organisation | Item,
): World {
  return { ...putEntries(buildWorld(), [event, target]), links: [buildLink(event, target)] };
}

export function buildMembershipWorld(
  organisation: Organisation,
  character: Character,
  overrides: Partial<Membership>,
): World {
  return buildWorld({
    organisations: [organisation],
    characters: [character],
    memberships: [buildMembership(organisation, character, overrides)],
  });
}

export function buildRelationshipWorld(
  source: Character,
  target: Character,
  overrides: Partial<Relationship>,
): World {
  return buildWorld({
    characters: [source, target],
    relationships: [buildRelationship(source, target, overrides)],
  });
}
