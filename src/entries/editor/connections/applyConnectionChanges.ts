import { parseOrReject } from '../../../domain/mutations/mutation';
import { putRecords, removeRecords } from '../../../domain/mutations/recordMutations';
import { listOutgoingLinks } from '../../../domain/queries/connectionQueries';
import { linkSchema } from '../../../domain/schemas/connectionSchemas';
import type { World } from '../../../domain/schemas/worldSchemas';
import type { EditorSubject } from '../form/editorSubject';
import { resolveConnections, type ConnectionChanges } from './connectionChanges';

function removeByIds(
  world: World,
  collectionName: 'memberships' | 'links',
  ids: readonly string[],
): World {
  const idSet = new Set(ids);
  return removeRecords(world, collectionName, ({ id }) => idSet.has(id));
}

function applyMembershipChanges(
  world: World,
  { type, entryId }: EditorSubject,
  { edited, removedIds }: ConnectionChanges,
): World {
  const memberships = resolveConnections(world, edited).map(({ connection, target }) => ({
    id: connection.id,
    worldId: world.id,
    organisationId: type === 'organisation' ? entryId : target.id,
    characterId: type === 'character' ? entryId : target.id,
    role: connection.role,
    fromYear: connection.startYear,
    toYear: connection.endYear,
  }));
  return putRecords(removeByIds(world, 'memberships', removedIds), 'memberships', memberships);
}

function applyLinkChanges(
  world: World,
  { type, entryId }: EditorSubject,
  { edited, removedIds }: ConnectionChanges,
): World {
  const storedIdsByTargetId = new Map(
    listOutgoingLinks(world, entryId).map((link) => [link.toId, link.id]),
  );
  const links = resolveConnections(world, edited).map(({ connection, target }) =>
    parseOrReject(linkSchema, {
      // Links are unique per pair, so a target that is already linked keeps its link.
      id: storedIdsByTargetId.get(target.id) ?? connection.id,
      worldId: world.id,
      fromType: type,
      fromId: entryId,
      toType: target.type,
      toId: target.id,
    }),
  );
  return putRecords(removeByIds(world, 'links', removedIds), 'links', links);
}

export function applyConnectionChanges(
  world: World,
  subject: EditorSubject,
  changes: ConnectionChanges,
): World {
  if (changes.edited.length === 0 && changes.removedIds.length === 0) {
    return world;
  }
  return subject.type === 'item' || subject.type === 'event'
    ? applyLinkChanges(world, subject, changes)
    : applyMembershipChanges(world, subject, changes);
}
