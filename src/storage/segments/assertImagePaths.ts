import { InvalidWorldError } from '../../domain/errors';
import { getImageDirectory, getRecordImagePath, isWorldImagePath } from '../../domain/imagePaths';
import { COLLECTION_NAMES, type WorldDetails } from '../../domain/schemas/worldSchemas';
import type { RecordGroups } from './storedWorld';

/** Throws `InvalidWorldError` if the cover or a record has an image outside the world's directory. */
export function assertImagePaths(world: WorldDetails, recordGroups: readonly RecordGroups[]): void {
  function assertImagePath(imagePath: string | null): void {
    if (imagePath !== null && !isWorldImagePath(world.id, imagePath)) {
      throw new InvalidWorldError(
        `imagePath ${imagePath} is not a file in ${getImageDirectory(world.id)}`,
      );
    }
  }

  assertImagePath(world.coverImagePath);
  for (const groups of recordGroups) {
    for (const collectionName of COLLECTION_NAMES) {
      groups[collectionName]?.forEach((record) => assertImagePath(getRecordImagePath(record)));
    }
  }
}
