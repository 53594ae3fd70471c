import { RuleViolationError } from '../errors';
import { filterByRuleScope, findCollectionViolation } from '../integrity/collectionRules';
import { hasValidReferences } from '../integrity/references';
import { getCollectionSchema } from '../schemas/compiledSchemas';
import type { EntryType } from '../schemas/entrySchemas';
import {
  type CollectionName,
  type RecordByCollection,
  type World,
  type WorldCollections,
} from '../schemas/worldSchemas';
import { parseOrReject } from './mutation';

type KeyedCollectionName = Exclude<CollectionName, 'trashRecords'>;
/** No strong reference points at the records of these collections, so removal needs no cascade. */
type LeafCollectionName = Exclude<CollectionName, `${EntryType}s` | 'maps'>;

function getRecordKey(record: RecordByCollection[KeyedCollectionName]): string {
  return 'id' in record ? record.id : record.characterId;
}

function getRecords<Name extends CollectionName>(
  collections: WorldCollections,
  collectionName: Name,
): WorldCollections[Name] {
  return collections[collectionName];
}

/**
 * Inserts or replaces `records` under the same rules that a load applies, so a saved world always
 * opens. A record equal to the stored one keeps its identity, so storage does not rewrite it.
 */
export function putRecords<Name extends KeyedCollectionName>(
  world: World,
  collectionName: Name,
  records: readonly RecordByCollection[Name][],
): World {
  if (records.length === 0) {
    return world;
  }
  const validRecords = parseOrReject<RecordByCollection[Name][]>(
    getCollectionSchema(collectionName),
    records,
  );
  const pendingRecords = new Map(validRecords.map((record) => [getRecordKey(record), record]));
  const storedRecords = getRecords(world, collectionName);

  const mergedRecords = storedRecords.map((storedRecord) => {
    const key = getRecordKey(storedRecord);
    const record = pendingRecords.get(key);
    if (!record) {
      return storedRecord;
    }
    pendingRecords.delete(key);
    return JSON.stringify(record) === JSON.stringify(storedRecord) ? storedRecord : record;
  });
  pendingRecords.forEach((record) => mergedRecords.push(record));
  if (mergedRecords.every((record, index) => record === storedRecords[index])) {
    return world;
  }

  const updatedWorld: World = { ...world, [collectionName]: mergedRecords };
  if (!validRecords.every((record) => hasValidReferences(updatedWorld, collectionName, record))) {
    throw new RuleViolationError('Something this is connected to has been deleted');
  }
  const violation = findCollectionViolation(
    collectionName,
    filterByRuleScope(collectionName, mergedRecords, validRecords),
  );
  if (violation !== null) {
    throw new RuleViolationError(violation);
  }
  return updatedWorld;
}

/** Removes the records that match `shouldRemove`. Entries and maps go through `moveToTrash`. */
export function removeRecords<Name extends LeafCollectionName>(
  world: World,
  collectionName: Name,
  shouldRemove: (record: RecordByCollection[Name]) => boolean,
): World {
  return removeRecordsWithoutCascade(world, collectionName, shouldRemove);
}

/** The caller is responsible for every reference to the removed records. */
export function removeRecordsWithoutCascade<Name extends CollectionName>(
  world: World,
  collectionName: Name,
  shouldRemove: (record: RecordByCollection[Name]) => boolean,
): World {
  const storedRecords = getRecords(world, collectionName);
  const keptRecords = storedRecords.filter((record) => !shouldRemove(record));
  return keptRecords.length === storedRecords.length
    ? world
    : { ...world, [collectionName]: keptRecords };
}
