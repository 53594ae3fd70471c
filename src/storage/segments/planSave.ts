import {
  COLLECTION_NAMES,
  type CollectionName,
  type World,
} from '../../domain/schemas/worldSchemas';
import type { RecordGroups, Segment, StoredWorld, WorldRecord } from './storedWorld';

interface SavePlan {
  keptSegments: Segment[];
  replacedSegments: Segment[];
  /** Every record outside `keptSegments`. Changed records are last, so they stay in the root. */
  pendingRecords: RecordGroups[];
}

interface CollectionChange {
  collectionName: CollectionName;
  addedRecords: WorldRecord[];
  removedRecords: ReadonlySet<WorldRecord>;
}

/** Compares by identity. Skipping the common prefix and suffix keeps the sets small. */
function diffCollection(
  collectionName: CollectionName,
  oldRecords: readonly WorldRecord[],
  newRecords: readonly WorldRecord[],
): CollectionChange {
  let start = 0;
  let oldEnd = oldRecords.length;
  let newEnd = newRecords.length;
  while (start < oldEnd && oldRecords[start] === newRecords[start]) {
    start += 1;
  }
  while (start < oldEnd && start < newEnd && oldRecords[oldEnd - 1] === newRecords[newEnd - 1]) {
    oldEnd -= 1;
    newEnd -= 1;
  }

  const removedRecords = new Set(oldRecords.slice(start, oldEnd));
  const addedRecords: WorldRecord[] = [];
  for (const record of newRecords.slice(start, newEnd)) {
    if (!removedRecords.delete(record)) {
      addedRecords.push(record);
    }
  }
  return { collectionName, addedRecords, removedRecords };
}

function hasRemovedRecord(segment: Segment, changes: readonly CollectionChange[]): boolean {
  return changes.some(({ collectionName, removedRecords }) =>
    segment.records[collectionName]?.some((record) => removedRecords.has(record)),
  );
}

function omitRemovedRecords(
  groups: RecordGroups,
  changes: readonly CollectionChange[],
): RecordGroups {
  const keptGroups = { ...groups };
  for (const { collectionName, removedRecords } of changes) {
    keptGroups[collectionName] = groups[collectionName]?.filter(
      (record) => !removedRecords.has(record),
    );
  }
  return keptGroups;
}

/** Decides which segments of `previous` remain valid for `world`. It serialises nothing. */
export function planSave(previous: StoredWorld | null, world: World): SavePlan {
  if (previous === null) {
    return { keptSegments: [], replacedSegments: [], pendingRecords: [world] };
  }
  const changes = COLLECTION_NAMES.filter((name) => previous.world[name] !== world[name]).map(
    (name) => diffCollection(name, previous.world[name], world[name]),
  );
  const replacedSegments = new Set(
    previous.segments.filter((segment) => hasRemovedRecord(segment, changes)),
  );
  return {
    keptSegments: previous.segments.filter((segment) => !replacedSegments.has(segment)),
    replacedSegments: [...replacedSegments],
    pendingRecords: [
      ...[...replacedSegments].map((segment) => omitRemovedRecords(segment.records, changes)),
      omitRemovedRecords(previous.rootRecords, changes),
      ...changes.map(({ collectionName, addedRecords }) => ({ [collectionName]: addedRecords })),
    ],
  };
}
