import type { Link, Membership, Relationship } from '../schemas/connectionSchemas';
import type { World } from '../schemas/worldSchemas';

/** Returns the memberships in which `entryId` is the character or the organisation. */
export function listMemberships(world: World, entryId: string): Membership[] {
  return world.memberships.filter(
    (membership) => membership.characterId === entryId || membership.organisationId === entryId,
  );
}

export function listOutgoingLinks(world: World, entryId: string): Link[] {
  return world.links.filter((link) => link.fromId === entryId);
}

export function listIncomingLinks(world: World, entryId: string): Link[] {
  return world.links.filter((link) => link.toId === entryId);
}

export function listRelationships(world: World, characterId: string): Relationship[] {
  return world.relationships.filter(
    (relationship) =>
      relationship.sourceCharacterId === characterId ||
      relationship.targetCharacterId === characterId,
  );
}
