import * as z from 'zod';

import { compareByName } from '../../../domain/nameOrder';
import { listMemberships, listOutgoingLinks } from '../../../domain/queries/connectionQueries';
import { findEntry } from '../../../domain/queries/entryQueries';
import type { Entry } from '../../../domain/schemas/entrySchemas';
import type { World } from '../../../domain/schemas/worldSchemas';
import type { EditorSubject } from '../form/editorSubject';
import { restoreSubjects } from '../form/trashedSubjects';

/**
 * A membership of a character or an organisation, or a link of an item or an event. `targetId` is
 * the entry at its other end. A link has no role and no years.
 */
const connectionSchema = z.object({
  id: z.string(),
  targetId: z.string(),
  role: z.string(),
  startYear: z.number().nullable(),
  endYear: z.number().nullable(),
});

/**
 * The form holds only the changes. It stays small for any number of members, and an old draft does
 * not undo connections that were made after it.
 */
export const connectionChangesSchema = z.object({
  /** Added or changed. */
  edited: z.array(connectionSchema),
  removedIds: z.array(z.string()),
});

export type Connection = z.infer<typeof connectionSchema>;
export type ConnectionChanges = z.infer<typeof connectionChangesSchema>;

export interface ResolvedConnection {
  connection: Connection;
  target: Entry;
}

export function createConnection(id: string, targetId: string): Connection {
  return { id, targetId, role: '', startYear: null, endYear: null };
}

function listStoredConnections(world: World, { type, entryId }: EditorSubject): Connection[] {
  if (type === 'item' || type === 'event') {
    return listOutgoingLinks(world, entryId).map((link) => createConnection(link.id, link.toId));
  }
  return listMemberships(world, entryId).map((membership) => ({
    id: membership.id,
    targetId: type === 'character' ? membership.organisationId : membership.characterId,
    role: membership.role,
    startYear: membership.fromYear,
    endYear: membership.toYear,
  }));
}

/** Omits each connection whose target is deleted. */
export function resolveConnections(
  world: World,
  connections: readonly Connection[],
): ResolvedConnection[] {
  return connections.flatMap((connection) => {
    const target = findEntry(world, connection.targetId);
    return target ? { connection, target } : [];
  });
}

/** Returns the connections that `subject` has after `changes`, the edited ones first. */
export function listConnections(
  world: World,
  subject: EditorSubject,
  { edited, removedIds }: ConnectionChanges,
): ResolvedConnection[] {
  const replacedIds = new Set([...removedIds, ...edited.map(({ id }) => id)]);
  const stored = listStoredConnections(restoreSubjects(world, [subject.entryId]), subject);
  return resolveConnections(world, [...edited, ...stored.filter(({ id }) => !replacedIds.has(id))]);
}

export function putConnections(
  changes: ConnectionChanges,
  connections: readonly Connection[],
): ConnectionChanges {
  const ids = new Set(connections.map(({ id }) => id));
  return {
    ...changes,
    edited: [...connections, ...changes.edited.filter(({ id }) => !ids.has(id))],
  };
}

export function removeConnection(
  { edited, removedIds }: ConnectionChanges,
  connectionId: string,
): ConnectionChanges {
  return {
    edited: edited.filter(({ id }) => id !== connectionId),
    removedIds: [...removedIds, connectionId],
  };
}

export function sortByTargetName(connections: readonly ResolvedConnection[]): ResolvedConnection[] {
  return [...connections].sort((first, second) => compareByName(first.target, second.target));
}
