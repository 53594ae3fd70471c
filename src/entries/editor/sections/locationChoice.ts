import { getCategoryLabel } from '../../../domain/entryTypes';
import { listAncestorLocations } from '../../../domain/queries/locationQueries';
import type { Entry } from '../../../domain/schemas/entrySchemas';
import type { World } from '../../../domain/schemas/worldSchemas';

/** Returns a message if placing `entryId` in `location` would create a cycle, otherwise null. */
export function findLocationError(world: World, entryId: string, location: Entry): string | null {
  const isDescendant = listAncestorLocations(world, location).some(({ id }) => id === entryId);
  return isDescendant ? `${location.name} is inside this location, so it can’t contain it` : null;
}

/** Returns for example "Settlement in The Reach". */
export function describeLocation(world: World, location: Entry): string {
  const parent = listAncestorLocations(world, location).at(-1);
  const category = getCategoryLabel(location);
  return parent ? `${category} in ${parent.name}` : category;
}
