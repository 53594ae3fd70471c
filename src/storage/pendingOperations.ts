import { getImageDirectory } from '../domain/imagePaths';
import type { World } from '../domain/schemas/worldSchemas';
import type { Services } from '../services/services';
import { inspectRoot } from './segments/inspectRoot';
import type { StoredWorld } from './segments/storedWorld';
import { writeWorld } from './segments/writeWorld';
import {
  DAMAGED_DATA_DIRECTORY,
  DRAFTS_DIRECTORY,
  filterSegmentKeys,
  getRootKey,
  listRootWorldIds,
  MARKERS_DIRECTORY,
  SNAPSHOTS_DIRECTORY,
} from './storageLayout';
import { removeIndexRow } from './worldIndex';
import { writeVerifiedFile } from './writeVerifiedFile';

/**
 * A world with a marker does not exist, whatever else is stored for it. Writing the marker commits
 * a deletion, and removing it commits an addition. The file is empty, so it fits on a full disk.
 */
function writeMarker(services: Services, worldId: string): Promise<void> {
  return writeVerifiedFile(services.documentFiles, `${MARKERS_DIRECTORY}/${worldId}`, '');
}

function removeMarker(services: Services, worldId: string): Promise<void> {
  return services.documentFiles.remove(`${MARKERS_DIRECTORY}/${worldId}`);
}

/** The temporary file of an interrupted `writeMarker` is listed too, as an id that no world has. */
export function listMarkedWorldIds(services: Services): Promise<string[]> {
  return services.documentFiles.listNames(MARKERS_DIRECTORY);
}

/** Removes every key and file of a marked world, and the marker last. It is idempotent. */
async function removeMarkedWorld(services: Services, worldId: string): Promise<void> {
  const { keyValueStore, documentFiles } = services;
  // Files come first: on a full disk, the database needs free space even to remove a key.
  await documentFiles.remove(getImageDirectory(worldId));
  for (const directory of [SNAPSHOTS_DIRECTORY, DRAFTS_DIRECTORY, DAMAGED_DATA_DIRECTORY]) {
    await documentFiles.remove(`${directory}/${worldId}`);
  }
  const segmentKeys = filterSegmentKeys(await keyValueStore.getAllKeys(), worldId);
  for (const key of [getRootKey(worldId), ...segmentKeys]) {
    await keyValueStore.removeItem(key);
  }
  await removeIndexRow(services, worldId);
  await removeMarker(services, worldId);
}

/** Stores a new world and its images under a marker, and rolls both back on failure. */
export async function insertWorld(
  services: Services,
  world: World,
  writeImages?: () => Promise<void>,
): Promise<StoredWorld> {
  if ((await services.keyValueStore.getItem(getRootKey(world.id))) !== null) {
    throw new Error(`world ${world.id} already exists`);
  }
  await writeMarker(services, world.id);
  try {
    await writeImages?.();
    const storedWorld = await writeWorld(services, null, world);
    await removeMarker(services, world.id);
    return storedWorld;
  } catch (error) {
    await removeMarkedWorld(services, world.id).catch(services.logError);
    throw error;
  }
}

/** Resolves once the marker is written; the next launch removes whatever this call cannot. */
export async function removeWorld(services: Services, worldId: string): Promise<void> {
  await writeMarker(services, worldId);
  await removeMarkedWorld(services, worldId).catch(services.logError);
}

/** A damaged world keeps all of its segments, because they can hold its only remaining text. */
async function removeOrphanSegments(services: Services): Promise<void> {
  const keys = await services.keyValueStore.getAllKeys();
  for (const worldId of listRootWorldIds(keys)) {
    const segmentKeys = filterSegmentKeys(keys, worldId);
    if (segmentKeys.length === 0) {
      continue;
    }
    const { header, loadFailure } = await inspectRoot(services, worldId, new Set(segmentKeys));
    if (header === null || loadFailure !== null) {
      continue;
    }
    const referencedKeys = new Set(header.segmentKeys);
    for (const key of segmentKeys.filter((segmentKey) => !referencedKeys.has(segmentKey))) {
      await services.keyValueStore.removeItem(key);
    }
  }
}

/** A step that fails is logged and repeated at the next launch; it must not block this one. */
export async function completePendingOperations(services: Services): Promise<void> {
  for (const worldId of await listMarkedWorldIds(services)) {
    await removeMarkedWorld(services, worldId).catch(services.logError);
  }
  await removeOrphanSegments(services).catch(services.logError);
}
