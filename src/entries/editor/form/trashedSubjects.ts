import type { TrashSubject } from '../../../domain/schemas/trashSchemas';
import type { World } from '../../../domain/schemas/worldSchemas';
import { moveToTrash } from '../../../domain/trash/moveToTrash';
import { restoreFromTrash } from '../../../domain/trash/restoreFromTrash';
import { listTrashSubjects } from '../../../domain/trash/trashRecords';

export function findTrashSubjects(world: World, ids: readonly (string | null)[]): TrashSubject[] {
  const idSet = new Set(ids);
  return listTrashSubjects(world).filter(({ record }) => idSet.has(record.id));
}

/** Restores those of `ids` that are in the trash. */
export function restoreSubjects(world: World, ids: readonly (string | null)[]): World {
  return findTrashSubjects(world, ids).reduce(
    (currentWorld, { record }) => restoreFromTrash(currentWorld, record.id),
    world,
  );
}

/**
 * Applies `mutate` as if it had run before the trashed subjects among `ids` were deleted, so that
 * the connections it adds to them wait in the trash and return when they are restored.
 */
export function mutateBeforeDeletion(
  world: World,
  ids: readonly (string | null)[],
  mutate: (world: World) => World,
): World {
  return findTrashSubjects(world, ids).reduce(
    (currentWorld, { record, deletedAt }) => moveToTrash(currentWorld, [record.id], deletedAt),
    mutate(restoreSubjects(world, ids)),
  );
}
