import type { Link, Membership, Relationship } from '../schemas/connectionSchemas';
import type { World } from '../schemas/worldSchemas';
import type { Steps } from '../steps';
import { createIdLookup } from './createIdLookup';

const membershipLookup = createIdLookup((membership: Membership) => [
  membership.characterId,
  membership.organisationId,
]);
const outgoingLinkLookup = createIdLookup((link: Link) => [link.fromId]);
const incomingLinkLookup = createIdLookup((link: Link) => [link.toId]);
const relationshipLookup = createIdLookup((relationship: Relationship) => [
  relationship.sourceCharacterId,
  relationship.targetCharacterId,
]);

export function* indexConnectionsInSteps(world: World): Steps {
  yield* membershipLookup.indexInSteps(world.memberships);
  yield* outgoingLinkLookup.indexInSteps(world.links);
  yield* incomingLinkLookup.indexInSteps(world.links);
  yield* relationshipLookup.indexInSteps(world.relationships);
}

/** Returns the memberships in which `entryId` is the character or the organisation. */
export function listMemberships(world: World, entryId: string): Membership[] {
  return membershipLookup.listRecords(world.memberships, entryId);
}

export function listOutgoingLinks(world: World, entryId: string): Link[] {
  return outgoingLinkLookup.listRecords(world.links, entryId);
}

export function listIncomingLinks(world: World, entryId: string): Link[] {
  return incomingLinkLookup.listRecords(world.links, entryId);
}

export function listRelationships(world: World, characterId: string): Relationship[] {
  return relationshipLookup.listRecords(world.relationships, characterId);
}
