import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { buildWorld, TEST_TIME, TEST_WORLD_ID } from '../../../dev/testing/builders';
import {
  buildSegmentedWorld,
  createCharacterEdit,
  listSegmentKeys,
  loadAfterRestart,
  setUpRepository,
  sortRecords,
  TEST_ROOT_KEY,
} from '../../../dev/testing/storageFixtures';
import { createWorldRepository } from '../worldRepository';
import { getManifestPath } from './snapshotFiles';

const FIRST_SNAPSHOT_ID = `1-${TEST_TIME}`;

function truncateRoot({ keyValueStore: { values } }: FakeServices, length: number): void {
  values.set(TEST_ROOT_KEY, values.get(TEST_ROOT_KEY)?.slice(0, length) ?? '');
}

const DAMAGE_CASES: Record<string, (services: FakeServices) => void> = {
  'a truncated root': (services) => truncateRoot(services, 500),
  'an empty root': (services) => truncateRoot(services, 0),
  'a missing segment': (services) =>
    services.keyValueStore.values.delete(listSegmentKeys(services)[0] ?? ''),
  'a cleared key-value store': (services) => services.keyValueStore.values.clear(),
};

describe('recoverWorld', () => {
  it.each(Object.entries(DAMAGE_CASES))(
    'recovers the listed world after %s',
    async (_, applyDamage) => {
      const world = buildSegmentedWorld();
      const { services } = await setUpRepository(world);
      applyDamage(services);
      const repository = createWorldRepository(services);
      await repository.completePendingOperations();

      for (const { id } of (await repository.listWorlds()).filter(
        ({ loadFailure }) => loadFailure,
      )) {
        const snapshot = await repository.findValidSnapshot(id);
        await repository.recoverWorld(id, snapshot?.id ?? '');
      }

      expect(await loadAfterRestart(services)).toEqual(sortRecords(world));
    },
  );

  it('keeps a save that followed the snapshot if only an older segment is lost', async () => {
    const { services, repository } = await setUpRepository(buildSegmentedWorld());
    const editedWorld = await repository.updateWorld(
      TEST_WORLD_ID,
      createCharacterEdit('character-7', { summary: 'The last words' }),
    );
    services.keyValueStore.values.delete(listSegmentKeys(services)[0] ?? '');

    await repository.recoverWorld(TEST_WORLD_ID, FIRST_SNAPSHOT_ID);

    expect(await loadAfterRestart(services)).toEqual(sortRecords(editedWorld));
  });

  it('returns to the snapshot if a lost segment is newer than it', async () => {
    const world = buildSegmentedWorld();
    const { services, repository } = await setUpRepository(world);
    await repository.updateWorld(
      TEST_WORLD_ID,
      createCharacterEdit('character-7', { name: 'Ilya' }),
    );
    services.keyValueStore.values.delete(listSegmentKeys(services).at(-1) ?? '');

    await repository.recoverWorld(TEST_WORLD_ID, FIRST_SNAPSHOT_ID);

    expect(await loadAfterRestart(services)).toEqual(sortRecords(world));
  });

  it('keeps the damaged root in a file', async () => {
    const { services, repository } = await setUpRepository(buildWorld());
    services.keyValueStore.values.set(TEST_ROOT_KEY, '{"notes":"The last wor');

    await repository.recoverWorld(TEST_WORLD_ID, FIRST_SNAPSHOT_ID);

    const text = await services.documentFiles.readText(`damaged/world-1/${TEST_TIME}/world-1.json`);
    expect(text).toBe('{"notes":"The last wor');
  });

  it('leaves a world that loads again unchanged', async () => {
    const { services, repository } = await setUpRepository(buildWorld());
    await repository.updateWorld(TEST_WORLD_ID, (world) => ({ ...world, name: 'Edited' }));

    await repository.recoverWorld(TEST_WORLD_ID, FIRST_SNAPSHOT_ID);

    expect((await loadAfterRestart(services)).name).toBe('Edited');
  });

  it('refuses to replace a world of a newer version', async () => {
    const { services, repository } = await setUpRepository(buildWorld());
    services.keyValueStore.values.set(TEST_ROOT_KEY, '{"schemaVersion":2}');

    await expect(repository.recoverWorld(TEST_WORLD_ID, FIRST_SNAPSHOT_ID)).rejects.toThrow(
      'newerVersion',
    );
  });
});

describe('findValidSnapshot', () => {
  it('skips a newer snapshot whose segment files are missing', async () => {
    const { services, repository } = await setUpRepository(buildWorld());
    await repository.updateWorld(TEST_WORLD_ID, () => buildSegmentedWorld());
    await repository.runMaintenance();
    await services.documentFiles.remove('snapshots/world-1/segments');

    expect((await repository.findValidSnapshot(TEST_WORLD_ID))?.id).toBe(FIRST_SNAPSHOT_ID);
  });

  it('returns null if the only snapshot is damaged', async () => {
    const { services, repository } = await setUpRepository(buildWorld());
    await services.documentFiles.writeText(getManifestPath(TEST_WORLD_ID, FIRST_SNAPSHOT_ID), '{');

    expect(await repository.findValidSnapshot(TEST_WORLD_ID)).toBeNull();
  });
});
