import type { TrashRecord, TrashSubject } from '../schemas/trashSchemas';
import type { World } from '../schemas/worldSchemas';

export function isTrashSubject(trashRecord: TrashRecord): trashRecord is TrashSubject {
  return trashRecord.kind === 'entry' || trashRecord.kind === 'map';
}

/** Returns the deleted entries and maps, most recently deleted first. */
export function listTrashSubjects(world: World): TrashSubject[] {
  return world.trashRecords
    .filter(isTrashSubject)
    .sort((first, second) => second.deletedAt - first.deletedAt);
}

/** Returns the ids of the entries and maps without which `trashRecord` cannot exist. */
export function listRequiredIds({ kind, record }: TrashRecord): string[] {
  switch (kind) {
    case 'entry':
    case 'map':
      return [record.id];
    case 'membership':
      return [record.organisationId, record.characterId];
    case 'link':
      return [record.fromId, record.toId];
    case 'relationship':
      return [record.sourceCharacterId, record.targetCharacterId];
    case 'chartPosition':
      return [record.characterId];
    case 'pin':
      return [record.mapId, record.entityId];
    case 'locationId':
    case 'mapId':
      return [record.entryId, record.targetId];
  }
}

export function requiresAnyId(trashRecord: TrashRecord, ids: ReadonlySet<string>): boolean {
  return listRequiredIds(trashRecord).some((id) => ids.has(id));
}
