import { InvalidWorldError } from '../errors';
import { COLLECTION_NAMES, type World } from '../schemas/worldSchemas';
import { findCollectionViolation } from './collectionRules';
import { hasValidReferences } from './references';

/** Throws `InvalidWorldError` for a duplicate id, a dangling reference or a violated rule. */
export function assertWorldIntegrity(world: World): void {
  const recordIds = new Set<string>();
  for (const collectionName of COLLECTION_NAMES) {
    world[collectionName].forEach((record, index) => {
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
    const violation = findCollectionViolation(collectionName, world[collectionName]);
    if (violation !== null) {
      throw new InvalidWorldError(`${collectionName} violates a collection rule: ${violation}`);
    }
  }
}
