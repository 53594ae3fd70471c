import type { Entry } from '../../domain/schemas/entrySchemas';
import type { World } from '../../domain/schemas/worldSchemas';

export function findDeletedEntry(world: World, entryId: string): Entry | undefined {
  return world.trashRecords
    .filter((trashRecord) => trashRecord.kind === 'entry')
    .find(({ record }) => record.id === entryId)?.record;
}
