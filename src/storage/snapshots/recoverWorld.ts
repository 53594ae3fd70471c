import type { World } from '../../domain/schemas/worldSchemas';
import type { Services } from '../../services/services';
import { parseStoredWorld, readWorld } from '../segments/readWorld';
import type { StoredWorld } from '../segments/storedWorld';
import { writeWorld } from '../segments/writeWorld';
import {
  DAMAGED_DATA_DIRECTORY,
  filterSegmentKeys,
  getCopyFileName,
  getRootKey,
} from '../storageLayout';
import { readSnapshot } from './readSnapshots';
import { getSegmentPath } from './snapshotFiles';

/** Copies each value of `worldId` that the key-value store can still read into a file. */
async function preserveDamagedValues(services: Services, worldId: string): Promise<void> {
  const { keyValueStore, documentFiles } = services;
  const directory = `${DAMAGED_DATA_DIRECTORY}/${worldId}/${services.getTime()}`;
  const segmentKeys = filterSegmentKeys(await keyValueStore.getAllKeys(), worldId);
  for (const key of [getRootKey(worldId), ...segmentKeys]) {
    const value = await keyValueStore.getItem(key).catch(services.logError);
    if (value) {
      await documentFiles.writeText(`${directory}/${getCopyFileName(key)}`, value);
    }
  }
}

/**
 * Reads the last commit with the snapshots' copy of each segment that has one, which is possible
 * because segments are immutable. Resolves to null if the root is missing; rejects if a part is invalid.
 */
async function readRepairedWorld(
  { keyValueStore, documentFiles }: Services,
  worldId: string,
): Promise<World | null> {
  const rootText = await keyValueStore.getItem(getRootKey(worldId));
  if (rootText === null) {
    return null;
  }
  const { world } = await parseStoredWorld(worldId, rootText, async (segmentKey) => {
    const path = getSegmentPath(worldId, segmentKey);
    const hasCopy = (await documentFiles.getSize(path)) !== null;
    return hasCopy ? documentFiles.readText(path) : keyValueStore.getItem(segmentKey);
  });
  return world;
}

/**
 * Repairs a missing or unreadable world, or else replaces it with the snapshot `snapshotId`. A world
 * that loads is left as it is.
 */
export async function recoverWorld(
  services: Services,
  worldId: string,
  snapshotId: string,
): Promise<StoredWorld> {
  const result = await readWorld(services, worldId);
  if (result.status === 'loaded') {
    return result.storedWorld;
  }
  if (result.status === 'newerVersion') {
    throw new Error(`cannot recover world ${worldId} with load status ${result.status}`);
  }
  const repairedWorld = await readRepairedWorld(services, worldId).catch(services.logError);
  const world = repairedWorld ?? (await readSnapshot(services, worldId, snapshotId));
  await preserveDamagedValues(services, worldId);
  return writeWorld(services, null, world);
}
