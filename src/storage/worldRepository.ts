import type { WorldMutation } from '../domain/mutations/mutation';
import type { World } from '../domain/schemas/worldSchemas';
import type { Services } from '../services/services';
import { createDraftStore } from './drafts/draftStore';
import { listWorlds } from './listWorlds';
import {
  completePendingOperations,
  removeMarkedWorld,
  removeMarker,
  writeMarker,
} from './pendingOperations';
import { readWorld } from './segments/readWorld';
import type { StoredWorld } from './segments/storedWorld';
import { writeWorld } from './segments/writeWorld';
import { createSerialQueue } from './serialQueue';
import { getRootKey } from './storageLayout';
import { putIndexRow } from './worldIndex';
import type { WorldLoadResult, WorldRepository } from './worldRepositoryTypes';

export function createWorldRepository(services: Services): WorldRepository {
  const enqueue = createSerialQueue();
  let currentWorld: StoredWorld | null = null;

  async function loadWorld(worldId: string): Promise<WorldLoadResult> {
    currentWorld = null;
    const result = await readWorld(services, worldId);
    if (result.status !== 'loaded') {
      return result;
    }
    currentWorld = result.storedWorld;
    return { status: 'loaded', world: currentWorld.world };
  }

  async function getCommittedWorld(worldId: string): Promise<StoredWorld> {
    if (currentWorld?.world.id === worldId) {
      return currentWorld;
    }
    const result = await readWorld(services, worldId);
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
    currentWorld = await writeWorld(services, previous, { ...world, updatedAt: now });
    await putIndexRow(services, currentWorld.world).catch(services.logError);
    return currentWorld.world;
  }

  async function addWorld(world: World, writeImages?: () => Promise<void>): Promise<void> {
    if ((await services.keyValueStore.getItem(getRootKey(world.id))) !== null) {
      throw new Error(`world ${world.id} already exists`);
    }
    await writeMarker(services, world.id);
    try {
      await writeImages?.();
      await writeWorld(services, null, world);
      await removeMarker(services, world.id);
    } catch (error) {
      await removeMarkedWorld(services, world.id).catch(services.logError);
      throw error;
    }
    await putIndexRow(services, world).catch(services.logError);
  }

  async function deleteWorld(worldId: string): Promise<void> {
    await writeMarker(services, worldId);
    currentWorld = null;
    await removeMarkedWorld(services, worldId).catch(services.logError);
  }

  return {
    drafts: createDraftStore(services),
    completePendingOperations: () => enqueue(() => completePendingOperations(services)),
    listWorlds: () => enqueue(() => listWorlds(services)),
    loadWorld: (worldId) => enqueue(() => loadWorld(worldId)),
    addWorld: (world, writeImages) => enqueue(() => addWorld(world, writeImages)),
    updateWorld: (worldId, mutation) => enqueue(() => updateWorld(worldId, mutation)),
    deleteWorld: (worldId) => enqueue(() => deleteWorld(worldId)),
  };
}
