import { InvalidWorldError } from '../errors';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordByCollection,
  type World,
} from '../schemas/worldSchemas';
import { runSteps, visitChunks, type Steps } from '../steps';
import { findCollectionViolation, groupByRuleScope } from './collectionRules';
import { hasValidReferences } from './references';

function* checkCollection<Name extends CollectionName>(
  world: World,
  collectionName: Name,
  records: readonly RecordByCollection[Name][],
  recordIds: Set<string>,
): Steps {
  function checkRecord(record: RecordByCollection[Name], index: number): void {
    if ('id' in record) {
      if (recordIds.has(record.id)) {
        throw new InvalidWorldError(`${collectionName}[${index}] has duplicate id ${record.id}`);
      }
      recordIds.add(record.id);
    }
    if (!hasValidReferences(world, collectionName, record)) {
      throw new InvalidWorldError(`${collectionName}[${index}] has a dangling reference`);
    }
  }

  yield* visitChunks(records, (chunk, startIndex) =>
    chunk.forEach((record, offset) => checkRecord(record, startIndex + offset)),
  );
  yield* visitChunks(groupByRuleScope(collectionName, records), (scopes) => {
    const violation = findCollectionViolation(
      collectionName,
      scopes.flatMap((scope) => scope),
    );
    if (violation !== null) {
      throw new InvalidWorldError(`${collectionName} violates a collection rule: ${violation}`);
    }
  });
}

/** Throws `InvalidWorldError` for a duplicate id, a dangling reference or a violated rule. */
export function* assertWorldIntegrityInSteps(world: World): Steps {
  const recordIds = new Set<string>();
  for (const collectionName of COLLECTION_NAMES) {
    yield* checkCollection(world, collectionName, world[collectionName], recordIds);
  }
}

export function assertWorldIntegrity(world: World): void {
  runSteps(assertWorldIntegrityInSteps(world));
}
