import {
  buildSegmentedWorld,
  listSegmentKeys,
  setUpRepository,
  TEST_ROOT_KEY,
} from '../../dev/testing/storageFixtures';

describe('completePendingOperations', () => {
  it('removes a segment that the root does not reference', async () => {
    const { services, repository } = await setUpRepository(buildSegmentedWorld());
    const expectedKeys = listSegmentKeys(services);
    services.keyValueStore.values.set(`${TEST_ROOT_KEY}:segment:orphan`, '{}');

    await repository.completePendingOperations();

    expect(listSegmentKeys(services)).toEqual(expectedKeys);
  });

  it('keeps the segments of a world with an unreadable root', async () => {
    const { services, repository } = await setUpRepository(buildSegmentedWorld());
    const expectedKeys = listSegmentKeys(services);
    services.keyValueStore.values.set(TEST_ROOT_KEY, '');

    await repository.completePendingOperations();

    expect(listSegmentKeys(services)).toEqual(expectedKeys);
  });

  it('keeps every file after the key-value store is cleared', async () => {
    const { services, repository } = await setUpRepository(buildSegmentedWorld(), [
      'images/world-1/a.jpg',
    ]);
    const expectedPaths = services.documentFiles.listPaths();
    services.keyValueStore.values.clear();

    await repository.completePendingOperations();

    expect(services.documentFiles.listPaths()).toEqual(expectedPaths);
  });
});
