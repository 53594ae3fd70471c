import { putEntries } from '../mutations/entryMutations';
import { removeRecordsWithoutCascade } from '../mutations/recordMutations';
import {
  listIncomingLinks,
  listMemberships,
  listOutgoingLinks,
  listRelationships,
} from '../queries/connectionQueries';
import { findEntry, listEntries } from '../queries/entryQueries';
import type { Link } from '../schemas/connectionSchemas';
import type { Entry } from '../schemas/entrySchemas';
import type { TrashRecord } from '../schemas/trashSchemas';
import { COLLECTION_NAMES, type World } from '../schemas/worldSchemas';
import { requiresAnyId } from './trashRecords';

function getReferenceKey({ kind, record }: TrashRecord): string | null {
  return 'targetId' in record ? `${kind}\n${record.entryId}` : null;
}

/** The trash holds one value per field: the last one that the user chose. */
function putClearedReferences(world: World, references: readonly TrashRecord[]): World {
  const replacedKeys = new Set(references.map(getReferenceKey));
  const keptRecords = world.trashRecords.filter(
    (record) => !replacedKeys.has(getReferenceKey(record)),
  );
  return { ...world, trashRecords: [...keptRecords, ...references] };
}

/** Sets each `locationId` and `mapId` with an end in `ids` to null, and trashes its value. */
function clearOptionalReferences(world: World, ids: ReadonlySet<string>): World {
  const references: TrashRecord[] = [];
  const changedEntries: Entry[] = [];

  for (const storedEntry of listEntries(world)) {
    const entryId = storedEntry.id;
    let entry = storedEntry;
    if (entry.locationId !== null && (ids.has(entryId) || ids.has(entry.locationId))) {
      references.push({ kind: 'locationId', record: { entryId, targetId: entry.locationId } });
      entry = { ...entry, locationId: null };
    }
    if (
      entry.type === 'location' &&
      entry.mapId !== null &&
      (ids.has(entryId) || ids.has(entry.mapId))
    ) {
      references.push({ kind: 'mapId', record: { entryId, targetId: entry.mapId } });
      entry = { ...entry, mapId: null };
    }
    if (entry !== storedEntry) {
      changedEntries.push(entry);
    }
  }
  return putClearedReferences(putEntries(world, changedEntries), references);
}

function listLinks(world: World, entryId: string): Link[] {
  return [...listOutgoingLinks(world, entryId), ...listIncomingLinks(world, entryId)];
}

/** Returns a superset of the records that require one of `ids`, without duplicates. */
function listTrashCandidates(
  world: World,
  ids: ReadonlySet<string>,
  deletedAt: number,
): TrashRecord[] {
  function collectRecords<Value>(listRecords: (world: World, id: string) => Value[]): Value[] {
    return [...new Set([...ids].flatMap((id) => listRecords(world, id)))];
  }

  const entries = [...ids].flatMap((id) => findEntry(world, id) ?? []);
  return [
    ...entries.map((record) => ({ kind: 'entry' as const, record, deletedAt })),
    ...world.maps.map((record) => ({ kind: 'map' as const, record, deletedAt })),
    ...collectRecords(listMemberships).map((record) => ({ kind: 'membership' as const, record })),
    ...collectRecords(listLinks).map((record) => ({ kind: 'link' as const, record })),
    ...collectRecords(listRelationships).map((record) => ({
      kind: 'relationship' as const,
      record,
    })),
    ...world.chartPositions.map((record) => ({ kind: 'chartPosition' as const, record })),
    ...world.pins.map((record) => ({ kind: 'pin' as const, record })),
  ];
}

/** Moves the entries and maps in `subjectIds` to the trash, with all of their connections. */
export function moveToTrash(world: World, subjectIds: readonly string[], deletedAt: number): World {
  const ids = new Set(subjectIds);
  let updatedWorld = clearOptionalReferences(world, ids);

  const trashRecords = listTrashCandidates(updatedWorld, ids, deletedAt).filter((candidate) =>
    requiresAnyId(candidate, ids),
  );
  if (trashRecords.length === 0) {
    return world;
  }
  const removedRecords = new Set<object>(trashRecords.map(({ record }) => record));
  for (const collectionName of COLLECTION_NAMES) {
    updatedWorld = removeRecordsWithoutCascade(updatedWorld, collectionName, (record) =>
      removedRecords.has(record),
    );
  }
  return { ...updatedWorld, trashRecords: [...updatedWorld.trashRecords, ...trashRecords] };
}
