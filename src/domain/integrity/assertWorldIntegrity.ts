import { InvalidWorldError } from '../errors';
import { COLLECTION_NAMES, type CollectionName, type World } from '../schemas/worldSchemas';
import { findCollectionViolation } from './collectionRules';
import { hasValidReferences } from './references';

const RECORDS_PER_CHECK = 2_000;

/** Returns the checks of `assertWorldIntegrity` as short steps, each to be called once. */
export function listIntegrityChecks(world: World): (() => void)[] {
  const recordIds = new Set<string>();

  function checkRecords(collectionName: CollectionName, start: number): void {
    world[collectionName].slice(start, start + RECORDS_PER_CHECK).forEach((record, offset) => {
      const index = start + offset;
      if ('id' in record) {
        if (recordIds.has(record.id)) {
          throw new InvalidWorldError(`${collectionName}[${index}] has duplicate id ${record.id}`);
        }
        recordIds.add(record.id);
      }
      if (!hasValidReferences(world, collectionName, record)) {
        throw new InvalidWorldError(`${collectionName}[${index}] has a dangling reference`);
      }
    });
  }

  function checkCollection(collectionName: CollectionName): void {
    const violation = findCollectionViolation(collectionName, world[collectionName]);
    if (violation !== null) {
      throw new InvalidWorldError(`${collectionName} violates a collection rule: ${violation}`);
    }
  }

  const checks: (() => void)[] = [];
  for (const collectionName of COLLECTION_NAMES) {
    for (let start = 0; start < world[collectionName].length; start += RECORDS_PER_CHECK) {
      checks.push(() => checkRecords(collectionName, start));
    }
    checks.push(() => checkCollection(collectionName));
  }
  return checks;
}

/** Throws `InvalidWorldError` for a duplicate id, a dangling reference or a violated rule. */
export function assertWorldIntegrity(world: World): void {
  listIntegrityChecks(world).forEach((runCheck) => runCheck());
}
