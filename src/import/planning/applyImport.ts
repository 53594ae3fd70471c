import { RuleViolationError } from '../../domain/errors';
import { assertWorldIntegrity } from '../../domain/integrity/assertWorldIntegrity';
import { removeRecords } from '../../domain/mutations/recordMutations';
import type { World } from '../../domain/schemas/worldSchemas';
import { IMPORTED_COLLECTION_NAMES, type ImportPlan } from './importPlan';

function assertNoConflict(importedWorld: World): void {
  try {
    assertWorldIntegrity(importedWorld);
  } catch (error) {
    throw new RuleViolationError('Your world has changed. Go back and preview the import again.', {
      cause: error,
    });
  }
}

/**
 * Adds the records of `plan` to `world`. It does not use `putRecords`, because planning has already
 * validated the records in time slices, and `undoImport` recognises them by identity.
 */
export function applyImport(world: World, plan: ImportPlan): World {
  const replacedRelationships = new Set(plan.replacedRelationships);
  let importedWorld = removeRecords(world, 'relationships', (relationship) =>
    replacedRelationships.has(relationship),
  );
  for (const name of IMPORTED_COLLECTION_NAMES) {
    if (plan.records[name].length > 0) {
      importedWorld = { ...importedWorld, [name]: [...importedWorld[name], ...plan.records[name]] };
    }
  }
  if (world !== plan.baseWorld) {
    assertNoConflict(importedWorld);
  }
  return importedWorld;
}
