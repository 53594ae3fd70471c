import { listEntries } from '../../domain/queries/entryQueries';
import type { World } from '../../domain/schemas/worldSchemas';

export function isWorldEmpty(world: World): boolean {
  return listEntries(world).length === 0 && world.maps.length === 0;
}
