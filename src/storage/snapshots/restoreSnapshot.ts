import { copyWorldInSteps } from '../../domain/copyWorld';
import { createYieldPoint, limitToPhase } from '../../domain/longTask';
import { updateWorldDetails } from '../../domain/mutations/worldMutations';
import { runStepsInSlices } from '../../domain/steps';
import type { World } from '../../domain/schemas/worldSchemas';
import type { Services } from '../../services/services';
import { insertWorld } from '../pendingOperations';
import { parseStoredWorld, readWorld } from '../segments/readWorld';
import type { StoredWorld } from '../segments/storedWorld';
import { writeWorld } from '../segments/writeWorld';
import {
  DAMAGED_DATA_DIRECTORY,
  filterSegmentKeys,
  getCopyFileName,
  getRootKey,
} from '../storageLayout';
import type { SnapshotCopyOptions } from '../worldRepositoryTypes';
import { readSnapshot } from './readSnapshots';
import { getSegmentPath } from './snapshotFiles';

const READ_PHASE = { start: 0, end: 0.3 };
const IMAGE_PHASE = { start: 0.3, end: 1 };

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

/** Stores a snapshot as a new world with its own image files. A missing image stays missing. */
export async function copySnapshot(
  services: Services,
  worldId: string,
  snapshotId: string,
  { name, control }: SnapshotCopyOptions,
): Promise<StoredWorld> {
  const files = services.documentFiles;
  const yieldPoint = createYieldPoint(control);
  const source = await readSnapshot(
    services,
    worldId,
    snapshotId,
    limitToPhase(yieldPoint, READ_PHASE),
  );
  const { world, imagePathMapping } = await runStepsInSlices(
    copyWorldInSteps(source, services.createId),
    yieldPoint,
  );

  async function copyImages(): Promise<void> {
    const imageYieldPoint = limitToPhase(yieldPoint, IMAGE_PHASE);
    let copiedCount = 0;
    for (const [sourcePath, targetPath] of imagePathMapping) {
      if ((await files.getSize(sourcePath)) !== null) {
        await files.copyFromUri(files.getUri(sourcePath), targetPath);
      }
      copiedCount += 1;
      await imageYieldPoint(copiedCount / imagePathMapping.size);
    }
  }

  const renamedWorld = { ...updateWorldDetails(world, { name }), updatedAt: services.getTime() };
  return insertWorld(services, renamedWorld, copyImages);
}
