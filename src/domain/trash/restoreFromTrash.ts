import { RuleViolationError } from '../errors';
import { putEntries } from '../mutations/entryMutations';
import { putRecords, removeRecords } from '../mutations/recordMutations';
import { findEntry, getEntry } from '../queries/entryQueries';
import { findMap } from '../queries/mapQueries';
import type { Entry } from '../schemas/entrySchemas';
import type { TrashRecord } from '../schemas/trashSchemas';
import type { World } from '../schemas/worldSchemas';
import { listRequiredIds, listTrashSubjects } from './trashRecords';

function restoreConnections(world: World, trashRecords: readonly TrashRecord[]): World {
  const memberships = trashRecords.flatMap(({ kind, record }) =>
    kind === 'membership' ? [record] : [],
  );
  const links = trashRecords.flatMap(({ kind, record }) => (kind === 'link' ? [record] : []));
  const relationships = trashRecords.flatMap(({ kind, record }) =>
    kind === 'relationship' ? [record] : [],
  );
  const positions = trashRecords.flatMap(({ kind, record }) =>
    kind === 'chartPosition' ? [record] : [],
  );
  const pins = trashRecords.flatMap(({ kind, record }) => (kind === 'pin' ? [record] : []));

  let updatedWorld = putRecords(world, 'memberships', memberships);
  updatedWorld = putRecords(updatedWorld, 'links', links);
  updatedWorld = putRecords(updatedWorld, 'relationships', relationships);
  updatedWorld = putRecords(updatedWorld, 'chartPositions', positions);
  return putRecords(updatedWorld, 'pins', pins);
}

/** A value that the user set after the deletion is kept, and a location cycle is never created. */
function restoreOptionalReferences(world: World, trashRecords: readonly TrashRecord[]): World {
  const changedEntries = new Map<string, Entry>();

  function isWithinEntry(locationId: string, entryId: string): boolean {
    let currentId: string | null = locationId;
    while (currentId !== null && currentId !== entryId) {
      const location: Entry =
        changedEntries.get(currentId) ?? getEntry(world, 'location', currentId);
      currentId = location.locationId;
    }
    return currentId === entryId;
  }

  for (const { kind, record } of trashRecords) {
    if (kind !== 'locationId' && kind !== 'mapId') {
      continue;
    }
    const entry = changedEntries.get(record.entryId) ?? findEntry(world, record.entryId);
    if (
      kind === 'locationId' &&
      entry?.locationId === null &&
      !isWithinEntry(record.targetId, entry.id)
    ) {
      changedEntries.set(entry.id, { ...entry, locationId: record.targetId });
    }
    if (kind === 'mapId' && entry?.type === 'location' && entry.mapId === null) {
      changedEntries.set(entry.id, { ...entry, mapId: record.targetId });
    }
  }
  return putEntries(world, [...changedEntries.values()]);
}

/** Restores the entry or map `subjectId`, with every connection whose other end exists. */
export function restoreFromTrash(world: World, subjectId: string): World {
  const subject = listTrashSubjects(world).find(({ record }) => record.id === subjectId);
  if (!subject) {
    throw new RuleViolationError('This is no longer in Recently deleted');
  }
  const worldWithSubject =
    subject.kind === 'entry'
      ? putEntries(world, [subject.record])
      : putRecords(world, 'maps', [subject.record]);

  const restorableRecords = world.trashRecords.filter((trashRecord) =>
    listRequiredIds(trashRecord).every(
      (id) => findEntry(worldWithSubject, id) ?? findMap(worldWithSubject, id),
    ),
  );
  const connectedWorld = restoreOptionalReferences(
    restoreConnections(worldWithSubject, restorableRecords),
    restorableRecords,
  );
  const restoredRecords = new Set(restorableRecords);
  return removeRecords(connectedWorld, 'trashRecords', (record) => restoredRecords.has(record));
}
