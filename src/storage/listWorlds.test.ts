import { buildWorld, TEST_TIME, TEST_WORLD_ID } from '../../dev/testing/builders';
import {
  buildSegmentedWorld,
  listSegmentKeys,
  setUpRepository,
  TEST_ROOT_KEY,
} from '../../dev/testing/storageFixtures';
import { updateWorldDetails } from '../domain/mutations/worldMutations';
import { INDEX_KEY } from './storageLayout';

describe('listWorlds', () => {
  it('returns the most recently edited world first', async () => {
    const { repository } = await setUpRepository(buildWorld());
    await repository.addWorld(buildWorld({ id: 'newest', updatedAt: TEST_TIME + 1 }));
    await repository.addWorld(buildWorld({ id: 'oldest', updatedAt: TEST_TIME - 1 }));

    const summaries = await repository.listWorlds();

    expect(summaries.map(({ id }) => id)).toEqual(['newest', TEST_WORLD_ID, 'oldest']);
  });

  it('counts the entries in segments without reading them', async () => {
    const { services, repository } = await setUpRepository(buildSegmentedWorld(14));
    const getItem = jest.spyOn(services.keyValueStore, 'getItem');

    const summaries = await repository.listWorlds();

    expect(summaries).toMatchObject([{ entryCounts: { character: 14 } }]);
    expect(getItem.mock.calls.flat()).toEqual([INDEX_KEY, TEST_ROOT_KEY]);
  });

  it('rebuilds a damaged index', async () => {
    const { services, repository } = await setUpRepository(buildWorld());
    const expectedIndex = services.keyValueStore.values.get(INDEX_KEY);
    services.keyValueStore.values.set(INDEX_KEY, '[{"id"');

    await repository.listWorlds();

    expect(services.keyValueStore.values.get(INDEX_KEY)).toBe(expectedIndex);
  });

  it('shows a save whose index write was rejected', async () => {
    const { services, repository } = await setUpRepository(buildWorld());
    services.keyValueStore.rejectWrites({ afterWriteCount: 1 });
    await repository.updateWorld(TEST_WORLD_ID, (world) =>
      updateWorldDetails(world, { name: 'Orrery' }),
    );

    expect(await repository.listWorlds()).toMatchObject([{ name: 'Orrery', loadFailure: null }]);
  });

  it('marks only the damaged world as unreadable', async () => {
    const { services, repository } = await setUpRepository(buildWorld());
    await repository.addWorld(buildWorld({ id: 'world-2', name: 'Orrery', updatedAt: 0 }));
    services.keyValueStore.values.set(TEST_ROOT_KEY, '{');

    expect(await repository.listWorlds()).toMatchObject([
      { name: 'Test World', loadFailure: 'unreadable' },
      { name: 'Orrery', loadFailure: null },
    ]);
  });

  it('reports the damage that a load found inside a segment', async () => {
    const { services, repository } = await setUpRepository(buildSegmentedWorld());
    listSegmentKeys(services).forEach((key) => services.keyValueStore.values.set(key, '{'));

    await repository.loadWorld(TEST_WORLD_ID);

    expect(await repository.listWorlds()).toMatchObject([{ loadFailure: 'unreadable' }]);
  });

  it('describes a world from its snapshot after the key-value store is cleared', async () => {
    const { services, repository } = await setUpRepository(buildSegmentedWorld(14));
    services.keyValueStore.values.clear();

    expect(await repository.listWorlds()).toMatchObject([
      { name: 'Test World', entryCounts: { character: 14 }, loadFailure: 'missing' },
    ]);
  });
});
