import { bindMentions } from '../../../domain/mentions/mentionBindings';
import { bindPendingMentions } from '../../../domain/mentions/mentionMutations';
import { putEntries } from '../../../domain/mutations/entryMutations';
import { parseOrReject, type MutationContext } from '../../../domain/mutations/mutation';
import { findEntry } from '../../../domain/queries/entryQueries';
import { findMap } from '../../../domain/queries/mapQueries';
import { entrySchema, type Entry } from '../../../domain/schemas/entrySchemas';
import type { World } from '../../../domain/schemas/worldSchemas';
import { applyConnectionChanges } from '../connections/applyConnectionChanges';
import { toCustomFields } from '../customFields/fieldList';
import type { EditorSubject } from './editorSubject';
import type { ValidFormValues } from './formSchema';
import { mutateBeforeDeletion, restoreSubjects } from './trashedSubjects';

function toEntry(
  world: World,
  { type, entryId }: EditorSubject,
  values: ValidFormValues,
  { now, createId }: MutationContext,
): Entry {
  const { locationId, mapId } = values;
  // The schema strips the fields of the other types.
  return parseOrReject(entrySchema, {
    ...values,
    type,
    id: entryId,
    worldId: world.id,
    updatedAt: now,
    customFields: toCustomFields(values.customFields, createId),
    mentions: bindMentions(world, values),
    locationId: locationId !== null && findEntry(world, locationId) ? locationId : null,
    mapId: mapId !== null && findMap(world, mapId) ? mapId : null,
  });
}

function putEntry(world: World, entry: Entry): World {
  const updatedWorld = putEntries(world, [entry]);
  const hasNewName = findEntry(world, entry.id)?.name !== entry.name;
  return hasNewName ? bindPendingMentions(updatedWorld, entry) : updatedWorld;
}

/**
 * Stores the entry with its connections. The values can come from a draft that predates deletions:
 * a trashed `subject` is restored, and a reference to a permanently deleted record is dropped.
 */
export function saveEntryForm(
  storedWorld: World,
  subject: EditorSubject,
  values: ValidFormValues,
  context: MutationContext,
): World {
  const referencedIds = [
    values.locationId,
    values.mapId,
    ...values.connections.edited.map((connection) => connection.targetId),
  ];
  const worldWithSubject = restoreSubjects(storedWorld, [subject.entryId]);
  return mutateBeforeDeletion(worldWithSubject, referencedIds, (world) => {
    const updatedWorld = putEntry(world, toEntry(world, subject, values, context));
    return applyConnectionChanges(updatedWorld, subject, values.connections);
  });
}
