import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { FAULT_KINDS, runWithEachFault } from '../../dev/fakes/faultInjection';
import { buildCharacter, TEST_TIME, TEST_WORLD_ID } from '../../dev/testing/builders';
import { CONNECTED_RECORDS, CONNECTED_WORLD } from '../../dev/testing/connectedWorld';
import {
  createCharacterEdit,
  listSegmentKeys,
  loadAfterRestart,
  setUpRepository,
  sortRecords,
  TEST_ROOT_KEY,
} from '../../dev/testing/storageFixtures';
import { listImagePaths } from '../domain/imagePaths';
import type { WorldMutation } from '../domain/mutations/mutation';
import { moveToTrash } from '../domain/trash/moveToTrash';
import { restoreFromTrash } from '../domain/trash/restoreFromTrash';
import type { Services } from '../services/services';
import { createWorldRepository } from './worldRepository';

const { hero, rival } = CONNECTED_RECORDS;
// These notes overflow the root. They are ASCII because each test encodes them hundreds of times.
const notes = 'x'.repeat(20_000);
const characters = [hero, rival, ...Array.from({ length: 7 }, () => buildCharacter({ notes }))];
const WORLD = moveToTrash({ ...CONNECTED_WORLD, characters }, [rival.id], TEST_TIME);
const SNAPSHOT_ID = `1-${TEST_TIME}`;
const renameHero = createCharacterEdit(hero.id, { name: 'Ilya Senn' });

async function createDeviceWithWorld(): Promise<FakeServices> {
  const { services, repository } = await setUpRepository(WORLD, listImagePaths(WORLD));
  await repository.drafts.saveDraft({
    worldId: WORLD.id,
    entryId: hero.id,
    values: {},
    imagePaths: [],
  });
  services.advanceTime(1000);
  return services;
}

async function createDeviceWithDamagedWorld(): Promise<FakeServices> {
  const services = await createDeviceWithWorld();
  services.keyValueStore.values.set(TEST_ROOT_KEY, '{"schemaVer');
  return services;
}

function createSave(mutation: WorldMutation): (services: Services) => Promise<unknown> {
  return (services) => createWorldRepository(services).updateWorld(TEST_WORLD_ID, mutation);
}

function addWorld(services: Services): Promise<void> {
  return createWorldRepository(services).addWorld(WORLD, async () => {
    for (const imagePath of listImagePaths(WORLD)) {
      await services.documentFiles.writeText(imagePath, imagePath);
    }
  });
}

/** Returns everything that a new process finds, except snapshots, which are derived data. */
async function readStateAfterRestart(services: FakeServices): Promise<object> {
  const repository = createWorldRepository(services);
  await repository.completePendingOperations();
  const summaries = await repository.listWorlds();
  const paths = services.documentFiles.listPaths().filter((path) => !path.startsWith('snapshots/'));
  return {
    summaries,
    worlds: await Promise.all(summaries.map(({ id }) => loadAfterRestart(services, id))),
    segmentKeys: listSegmentKeys(services),
    files: await Promise.all(
      paths.map(async (path) => [path, await services.documentFiles.readText(path)]),
    ),
  };
}

describe.each(FAULT_KINDS)('%s at each call', (kind) => {
  it.each([
    { name: 'a save', operation: createSave(renameHero) },
    {
      name: 'an entry deletion',
      operation: createSave((world) => moveToTrash(world, [hero.id], TEST_TIME)),
    },
    {
      name: 'a restore from the trash',
      operation: createSave((world) => restoreFromTrash(world, rival.id)),
    },
    { name: 'addWorld', operation: addWorld, createDevice: async () => createFakeServices() },
    {
      name: 'deleteWorld',
      operation: (services: Services) => createWorldRepository(services).deleteWorld(TEST_WORLD_ID),
    },
    {
      name: 'copySnapshot',
      operation: (services: Services) =>
        createWorldRepository(services).copySnapshot(TEST_WORLD_ID, SNAPSHOT_ID, { name: 'Copy' }),
    },
  ])('$name is atomic', async ({ operation, createDevice = createDeviceWithWorld }) => {
    const oldState = await readStateAfterRestart(await createDevice());
    const changedDevice = await createDevice();
    await operation(changedDevice);
    const newState = await readStateAfterRestart(changedDevice);
    const expectedStates = {
      resolved: [newState],
      rejected: [oldState],
      killed: [oldState, newState],
    };

    const runs = await runWithEachFault(kind, createDevice, operation);

    expect(runs).not.toHaveLength(0);
    for (const { services, outcome, faultedCall } of runs) {
      expect(expectedStates[outcome].map((state) => ({ faultedCall, state }))).toContainEqual({
        faultedCall,
        state: await readStateAfterRestart(services),
      });
    }
  });

  it('recoverWorld can be repeated', async () => {
    const recoverWorld = (services: Services): Promise<void> =>
      createWorldRepository(services).recoverWorld(TEST_WORLD_ID, SNAPSHOT_ID);

    const runs = await runWithEachFault(kind, createDeviceWithDamagedWorld, recoverWorld);

    expect(runs).not.toHaveLength(0);
    for (const { services } of runs) {
      await createWorldRepository(services).completePendingOperations();
      await recoverWorld(services);
      expect(await loadAfterRestart(services)).toEqual(sortRecords(WORLD));
    }
  });

  it('runMaintenance leaves a valid snapshot', async () => {
    const runs = await runWithEachFault(kind, createDeviceWithWorld, async (services) => {
      const repository = createWorldRepository(services);
      for (const { id } of WORLD.characters.slice(0, 2)) {
        await repository.updateWorld(TEST_WORLD_ID, createCharacterEdit(id, { name: 'Ilya' }));
        await repository.runMaintenance();
      }
    });

    expect(runs).not.toHaveLength(0);
    for (const { services } of runs) {
      expect(await createWorldRepository(services).findValidSnapshot(TEST_WORLD_ID)).not.toBeNull();
    }
  });
});
