import type { Link, Membership, Relationship } from '../schemas/connectionSchemas';
import type { World } from '../schemas/worldSchemas';
import { createIdLookup } from './createIdLookup';

const lookUpMemberships = createIdLookup((membership: Membership) => [
  membership.characterId,
  membership.organisationId,
]);
const lookUpOutgoingLinks = createIdLookup((link: Link) => [link.fromId]);
const lookUpIncomingLinks = createIdLookup((link: Link) => [link.toId]);
const lookUpRelationships = createIdLookup((relationship: Relationship) => [
  relationship.sourceCharacterId,
  relationship.targetCharacterId,
]);

/** Returns the memberships in which `entryId` is the character or the organisation. */
export function listMemberships(world: World, entryId: string): Membership[] {
  return lookUpMemberships(world.memberships, entryId);
}

export function listOutgoingLinks(world: World, entryId: string): Link[] {
  return lookUpOutgoingLinks(world.links, entryId);
}

export function listIncomingLinks(world: World, entryId: string): Link[] {
  return lookUpIncomingLinks(world.links, entryId);
}

export function listRelationships(world: World, characterId: string): Relationship[] {
  return lookUpRelationships(world.relationships, characterId);
}
