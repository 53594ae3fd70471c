import {
  putRecords,
  removeRecords,
  removeRecordsWithoutCascade,
} from '../../domain/mutations/recordMutations';
import { ENTRY_TYPE_DEFINITIONS, ENTRY_TYPES } from '../../domain/entryTypes';
import { listEntries } from '../../domain/queries/entryQueries';
import type { Entry } from '../../domain/schemas/entrySchemas';
import type { World } from '../../domain/schemas/worldSchemas';
import { moveToTrash } from '../../domain/trash/moveToTrash';
import { purgeFromTrash } from '../../domain/trash/purgeFromTrash';
import { listTrashSubjects } from '../../domain/trash/trashRecords';
import type { ImportPlan } from './importPlan';

const ENTRY_COLLECTION_NAMES = ENTRY_TYPES.map(
  (type) => ENTRY_TYPE_DEFINITIONS[type].collectionName,
);
const CONNECTION_COLLECTION_NAMES = [
  'memberships',
  'links',
  'relationships',
  'chartPositions',
] as const;

/** Reverts the connections and chart positions that are still as the import left them. */
function revertConnections(world: World, { records, replacedRelationships }: ImportPlan): World {
  const currentRelationships = new Set(world.relationships);
  const unchangedIds = new Set(
    records.relationships.filter((record) => currentRelationships.has(record)).map(({ id }) => id),
  );
  let updatedWorld = world;
  for (const name of CONNECTION_COLLECTION_NAMES) {
    const importedRecords = new Set<object>(records[name]);
    updatedWorld = removeRecords(updatedWorld, name, (record) => importedRecords.has(record));
  }
  const originals = replacedRelationships.filter(({ id }) => unchangedIds.has(id));
  return putRecords(updatedWorld, 'relationships', originals);
}

function listConnectedIds({ memberships, links, relationships, pins }: World): string[] {
  return [
    ...memberships.flatMap((membership) => [membership.organisationId, membership.characterId]),
    ...links.flatMap((link) => [link.fromId, link.toId]),
    ...relationships.flatMap((record) => [record.sourceCharacterId, record.targetCharacterId]),
    ...pins.map((pin) => pin.entityId),
  ];
}

/** Requires that only chart positions, trash records and each other reference `entryIds`. */
function removeEntries(world: World, entryIds: readonly string[]): World {
  const ids = new Set(entryIds);
  let updatedWorld = removeRecords(world, 'chartPositions', ({ characterId }) =>
    ids.has(characterId),
  );
  for (const name of ENTRY_COLLECTION_NAMES) {
    updatedWorld = removeRecordsWithoutCascade(updatedWorld, name, ({ id }) => ids.has(id));
  }
  return purgeFromTrash(updatedWorld, entryIds);
}

/**
 * Removes what `plan` added and keeps every other change. An imported entry that has since been
 * edited or connected goes to the trash, so that the later work can be restored.
 */
export function undoImport(world: World, plan: ImportPlan, now: number): World {
  let updatedWorld = revertConnections(world, plan);
  const importedEntries = new Set(
    ENTRY_COLLECTION_NAMES.flatMap<Entry>((name) => plan.records[name]),
  );
  const otherEntries = listEntries(updatedWorld).filter((entry) => !importedEntries.has(entry));
  const usedIds = new Set([
    ...listConnectedIds(updatedWorld),
    ...otherEntries.flatMap((entry) => [entry.id, entry.locationId]),
    ...listTrashSubjects(updatedWorld).map(({ record }) => record.id),
  ]);

  const importedIds = [...importedEntries].map(({ id }) => id);
  const trashedIds = importedIds.filter((id) => usedIds.has(id));
  if (trashedIds.length > 0) {
    updatedWorld = moveToTrash(updatedWorld, trashedIds, now);
  }
  return removeEntries(
    updatedWorld,
    importedIds.filter((id) => !usedIds.has(id)),
  );
}
