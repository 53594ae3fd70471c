import { buildCharacter, buildWorld, TEST_WORLD_ID } from '../../../dev/testing/builders';
import {
  buildSegmentedWorld,
  createCharacterEdit,
  listSegmentKeys,
  loadAfterRestart,
  setUpRepository,
  sortRecords,
  TEST_ROOT_KEY,
} from '../../../dev/testing/storageFixtures';
import { toWorldDocument } from '../../domain/worldDocument';

describe('segmented storage', () => {
  it('stores a small world as one document', async () => {
    const world = buildWorld({ characters: [buildCharacter()] });

    const { services } = await setUpRepository(world);

    const root: unknown = JSON.parse(services.keyValueStore.values.get(TEST_ROOT_KEY) ?? '');
    expect(root).toMatchObject({ ...toWorldDocument(world), segmentKeys: [] });
  });

  it('pads a short root beyond the inline limit of iOS', async () => {
    const { services } = await setUpRepository(buildWorld());

    expect(services.keyValueStore.values.get(TEST_ROOT_KEY)?.length).toBeGreaterThan(1024);
  });

  it('reopens 100 characters with 20,000-character Japanese notes', async () => {
    const world = buildSegmentedWorld(100);

    const { services } = await setUpRepository(world);

    expect(await loadAfterRestart(services)).toEqual(sortRecords(world));
  });

  it.each([12, 120, 600])(
    'writes at most 350,000 units to change one of %d characters',
    async (characterCount) => {
      const { services, repository } = await setUpRepository(buildSegmentedWorld(characterCount));
      const setItem = jest.spyOn(services.keyValueStore, 'setItem');

      await repository.updateWorld(
        TEST_WORLD_ID,
        createCharacterEdit('character-3', { name: 'Ilya' }),
      );

      const writtenText = setItem.mock.calls.map(([, value]) => value).join('');
      expect(writtenText.length).toBeLessThanOrEqual(350_000);
    },
  );

  it('replaces no segment when the same record changes again', async () => {
    const { services, repository } = await setUpRepository(buildSegmentedWorld());
    await repository.updateWorld(
      TEST_WORLD_ID,
      createCharacterEdit('character-3', { name: 'Ilya' }),
    );
    const expectedKeys = listSegmentKeys(services);

    await repository.updateWorld(
      TEST_WORLD_ID,
      createCharacterEdit('character-3', { name: 'Sabe' }),
    );

    expect(listSegmentKeys(services)).toEqual(expectedKeys);
  });

  it('keeps the segment count constant over edits of every record', async () => {
    const world = buildSegmentedWorld(40);
    const { services, repository } = await setUpRepository(world);
    const expectedCount = listSegmentKeys(services).length;

    for (const { id } of world.characters) {
      await repository.updateWorld(TEST_WORLD_ID, createCharacterEdit(id, { name: 'Ilya' }));
    }

    expect(listSegmentKeys(services)).toHaveLength(expectedCount);
  });

  it('merges the segments into the root as the records shrink', async () => {
    const world = buildSegmentedWorld(40);
    const { services, repository } = await setUpRepository(world);

    for (const { id } of world.characters) {
      await repository.updateWorld(TEST_WORLD_ID, createCharacterEdit(id, { notes: '' }));
    }

    expect(listSegmentKeys(services)).toEqual([]);
  });

  describe.each([false, true])('with keepsRejectedValue %s', (keepsRejectedValue) => {
    it.each([
      { step: 'segment', afterWriteCount: 0 },
      { step: 'root', afterWriteCount: 1 },
    ])(
      'omits an edit whose $step write was rejected from the next save',
      async ({ afterWriteCount }) => {
        const world = buildSegmentedWorld();
        const { services, repository } = await setUpRepository(world);
        services.keyValueStore.rejectWrites({ afterWriteCount, keepsRejectedValue });
        const rejectedEdit = createCharacterEdit('character-0', { name: 'Ilya' });
        await expect(repository.updateWorld(TEST_WORLD_ID, rejectedEdit)).rejects.toThrow('full');
        services.keyValueStore.acceptWrites();

        await repository.updateWorld(TEST_WORLD_ID, (current) => ({ ...current, yearLabel: 'AE' }));

        expect(await loadAfterRestart(services)).toEqual(
          sortRecords({ ...world, yearLabel: 'AE' }),
        );
      },
    );
  });
});
