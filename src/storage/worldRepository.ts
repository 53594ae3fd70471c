import type { WorldMutation } from '../domain/mutations/mutation';
import type { World } from '../domain/schemas/worldSchemas';
import { purgeExpiredTrash } from '../domain/trash/purgeFromTrash';
import type { Services } from '../services/services';
import { createDraftStore } from './drafts/draftStore';
import { createImageCollector } from './imageCollector';
import { listWorlds } from './listWorlds';
import {
  completePendingOperations,
  insertWorld,
  listMarkedWorldIds,
  removeWorld,
} from './pendingOperations';
import { readWorld, type StoredWorldResult } from './segments/readWorld';
import type { StoredWorld } from './segments/storedWorld';
import { writeWorld } from './segments/writeWorld';
import { createSerialQueue, type SerialQueue } from './serialQueue';
import { copySnapshot } from './snapshots/copySnapshot';
import { findValidSnapshot, listSnapshots } from './snapshots/readSnapshots';
import { recoverWorld } from './snapshots/recoverWorld';
import { createSnapshotBacklog } from './snapshots/snapshotBacklog';
import { putIndexRow } from './worldIndex';
import type {
  LoadFailure,
  WorldLoadResult,
  WorldRepository,
  WorldSummary,
} from './worldRepositoryTypes';

/** The guarantees of the repository are listed in docs/storage.md. A process has one instance. */
export function createWorldRepository(services: Services): WorldRepository {
  // Snapshot work has its own queue, so that a long snapshot never delays a save.
  const enqueueWorldTask = createSerialQueue();
  const enqueueSnapshotTask = createSerialQueue();
  const enqueueExclusiveTask: SerialQueue = (task) =>
    enqueueSnapshotTask(() => enqueueWorldTask(task));

  const drafts = createDraftStore(services);
  const snapshotBacklog = createSnapshotBacklog(services);
  const imageCollector = createImageCollector(services, drafts);
  /** Damage inside a segment is found only by a load, because listing reads no segment. */
  const loadFailures = new Map<string, LoadFailure>();
  let lastUsedWorld: StoredWorld | null = null;

  async function readUnmarkedWorld(worldId: string): Promise<StoredWorldResult> {
    const markedWorldIds = await listMarkedWorldIds(services);
    return markedWorldIds.includes(worldId) ? { status: 'missing' } : readWorld(services, worldId);
  }

  /** Updates the derived data of a commit. A failure here does not fail the commit. */
  async function recordCommit(storedWorld: StoredWorld): Promise<void> {
    loadFailures.delete(storedWorld.world.id);
    snapshotBacklog.addWorld(storedWorld);
    await putIndexRow(services, storedWorld.world).catch(services.logError);
  }

  async function listSummaries(): Promise<WorldSummary[]> {
    return (await listWorlds(services)).map((summary) => ({
      ...summary,
      loadFailure: summary.loadFailure ?? loadFailures.get(summary.id) ?? null,
    }));
  }

  /** Expiry is not an edit, so `updatedAt` is unchanged. A world opens even if it cannot be saved. */
  async function removeExpiredTrash(storedWorld: StoredWorld): Promise<StoredWorld> {
    const world = purgeExpiredTrash(storedWorld.world, services.getTime());
    if (world === storedWorld.world) {
      return storedWorld;
    }
    try {
      return await writeWorld(services, storedWorld, world);
    } catch (error) {
      services.logError(error);
      return storedWorld;
    }
  }

  async function loadWorld(worldId: string): Promise<WorldLoadResult> {
    lastUsedWorld = null;
    const result = await readUnmarkedWorld(worldId);
    if (result.status !== 'loaded') {
      loadFailures.set(worldId, result.status);
      return result;
    }
    loadFailures.delete(worldId);
    lastUsedWorld = await removeExpiredTrash(result.storedWorld);
    await imageCollector.findCandidates(lastUsedWorld).catch(services.logError);
    snapshotBacklog.addWorld(lastUsedWorld);
    return { status: 'loaded', world: lastUsedWorld.world };
  }

  async function getCommittedWorld(worldId: string): Promise<StoredWorld> {
    if (lastUsedWorld?.world.id === worldId) {
      return lastUsedWorld;
    }
    const result = await readUnmarkedWorld(worldId);
    if (result.status !== 'loaded') {
      throw new Error(`cannot update world ${worldId} with load status ${result.status}`);
    }
    return result.storedWorld;
  }

  async function updateWorld(worldId: string, mutation: WorldMutation): Promise<World> {
    const previous = await getCommittedWorld(worldId);
    const now = services.getTime();
    const world = mutation(previous.world, { now, createId: services.createId });
    if (world === previous.world) {
      return world;
    }
    lastUsedWorld = await writeWorld(services, previous, { ...world, updatedAt: now });
    await recordCommit(lastUsedWorld);
    return lastUsedWorld.world;
  }

  async function deleteWorld(worldId: string): Promise<void> {
    await removeWorld(services, worldId);
    snapshotBacklog.removeWorld(worldId);
    if (lastUsedWorld?.world.id === worldId) {
      lastUsedWorld = null;
    }
  }

  /** Runs `storeWorld`, which writes a whole world, and takes its snapshot at once. */
  function commitWholeWorld(storeWorld: () => Promise<StoredWorld>): Promise<World> {
    return enqueueExclusiveTask(async () => {
      const storedWorld = await storeWorld();
      if (lastUsedWorld?.world.id === storedWorld.world.id) {
        lastUsedWorld = storedWorld;
      }
      await recordCommit(storedWorld);
      await snapshotBacklog.writeSnapshots();
      return storedWorld.world;
    });
  }

  async function runMaintenance(): Promise<void> {
    await snapshotBacklog.writeSnapshots();
    await imageCollector.removeUnusedImages();
  }

  return {
    drafts,
    subscribe: snapshotBacklog.subscribe,
    completePendingOperations: () =>
      enqueueExclusiveTask(() => completePendingOperations(services)),
    listWorlds: () => enqueueWorldTask(listSummaries),
    loadWorld: (worldId) => enqueueWorldTask(() => loadWorld(worldId)),
    updateWorld: (worldId, mutation) => enqueueWorldTask(() => updateWorld(worldId, mutation)),
    deleteWorld: (worldId) => enqueueExclusiveTask(() => deleteWorld(worldId)),
    async addWorld(world, writeImages) {
      await commitWholeWorld(() => insertWorld(services, world, writeImages));
    },
    async recoverWorld(worldId, snapshotId) {
      await commitWholeWorld(() => recoverWorld(services, worldId, snapshotId));
    },
    copySnapshot: (worldId, snapshotId, options) =>
      commitWholeWorld(() => copySnapshot(services, worldId, snapshotId, options)),
    runMaintenance: () => enqueueSnapshotTask(runMaintenance),
    listSnapshots: (worldId) => enqueueSnapshotTask(() => listSnapshots(services, worldId)),
    findValidSnapshot: (worldId) => enqueueSnapshotTask(() => findValidSnapshot(services, worldId)),
  };
}
