import { MAX_NAME_LENGTH } from '../limits';
import { listMemberships, listOutgoingLinks } from '../queries/connectionQueries';
import type { Entry } from '../schemas/entrySchemas';
import type { World } from '../schemas/worldSchemas';
import { putEntries } from './entryMutations';
import type { MutationContext } from './mutation';
import { putRecords } from './recordMutations';

const COPY_SUFFIX = ' (copy)';

function getCopyName(name: string): string {
  const keptCharacters = Array.from(name).slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length);
  return keptCharacters.join('') + COPY_SUFFIX;
}

/**
 * Adds a copy of `entry` with everything that its editor holds: fields, memberships and outgoing
 * links. Relationships, pins and incoming links stay with the original.
 */
export function duplicateEntry(
  world: World,
  entry: Entry,
  copyId: string,
  { now, createId }: MutationContext,
): World {
  const copy = {
    ...entry,
    id: copyId,
    name: getCopyName(entry.name),
    customFields: entry.customFields.map((field) => ({ ...field, id: createId() })),
    updatedAt: now,
  };
  const memberships = listMemberships(world, entry.id).map((membership) => ({
    ...membership,
    ...(entry.type === 'character' ? { characterId: copyId } : { organisationId: copyId }),
    id: createId(),
  }));
  const links = listOutgoingLinks(world, entry.id).map((link) => ({
    ...link,
    id: createId(),
    fromId: copyId,
  }));
  const worldWithCopy = putEntries(world, [copy]);
  return putRecords(putRecords(worldWithCopy, 'memberships', memberships), 'links', links);
}
