import { millisecondsInDay } from 'date-fns/constants';

import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { buildCharacter, buildWorld, TEST_WORLD_ID } from '../../../dev/testing/builders';
import {
  buildSegmentedWorld,
  createCharacterEdit,
  setUpRepository,
} from '../../../dev/testing/storageFixtures';
import type { World } from '../../domain/schemas/worldSchemas';
import { createWorldRepository } from '../worldRepository';
import type { WorldRepository } from '../worldRepositoryTypes';

async function saveWithSnapshot(
  repository: WorldRepository,
  changes: Partial<World>,
): Promise<void> {
  await repository.updateWorld(TEST_WORLD_ID, (world) => ({ ...world, ...changes }));
  await repository.runMaintenance();
}

async function listSnapshotWorldNames(repository: WorldRepository): Promise<string[]> {
  return (await repository.listSnapshots(TEST_WORLD_ID)).map(({ world }) => world.name);
}

function listSegmentPaths(services: FakeServices): string[] {
  return services.documentFiles.listPaths().filter((path) => path.includes('/segments/'));
}

describe('snapshot creation', () => {
  it('follows addWorld at once', async () => {
    const { repository } = await setUpRepository(buildWorld());

    expect(await listSnapshotWorldNames(repository)).toEqual(['Test World']);
  });

  it('skips a world that was only opened', async () => {
    const { repository } = await setUpRepository(buildSegmentedWorld());

    await repository.loadWorld(TEST_WORLD_ID);
    await repository.runMaintenance();

    expect(await listSnapshotWorldNames(repository)).toEqual(['Test World']);
  });

  it('covers the last edit of a process that ended before its snapshot', async () => {
    const { services, repository } = await setUpRepository(buildWorld());
    await repository.updateWorld(TEST_WORLD_ID, (world) => ({ ...world, name: 'Edited' }));
    const restartedRepository = createWorldRepository(services);

    await restartedRepository.loadWorld(TEST_WORLD_ID);
    await restartedRepository.runMaintenance();

    expect(await listSnapshotWorldNames(restartedRepository)).toEqual(['Edited', 'Test World']);
  });

  it('writes only the segment file that changed', async () => {
    const { services, repository } = await setUpRepository(buildSegmentedWorld(60));
    await repository.updateWorld(
      TEST_WORLD_ID,
      createCharacterEdit('character-0', { name: 'Ilya' }),
    );
    const writeText = jest.spyOn(services.documentFiles, 'writeText');

    await repository.runMaintenance();

    expect(writeText.mock.calls.filter(([path]) => path.includes('/segments/'))).toHaveLength(1);
  });

  it('rewrites a truncated segment file', async () => {
    const { services, repository } = await setUpRepository(buildSegmentedWorld());
    listSegmentPaths(services).forEach((path) =>
      services.documentFiles.writeBytes(path, new Uint8Array()),
    );

    await saveWithSnapshot(repository, { name: 'Edited' });

    expect((await repository.findValidSnapshot(TEST_WORLD_ID))?.world.name).toBe('Edited');
  });

  it('rewrites a damaged segment file of unchanged size on the next day of editing', async () => {
    const { services, repository } = await setUpRepository(buildSegmentedWorld());
    const files = services.documentFiles;
    for (const path of listSegmentPaths(services)) {
      files.writeBytes(path, new Uint8Array((await files.getSize(path)) ?? 0));
    }
    services.advanceTime(millisecondsInDay);

    await saveWithSnapshot(repository, { name: 'Edited' });

    expect((await repository.findValidSnapshot(TEST_WORLD_ID))?.world.name).toBe('Edited');
  });

  it('is retried after a full disk', async () => {
    const { services, repository } = await setUpRepository(buildWorld());
    services.documentFiles.rejectWrites();
    await saveWithSnapshot(repository, { name: 'Edited' });
    services.documentFiles.acceptWrites();

    await repository.runMaintenance();

    expect(await listSnapshotWorldNames(repository)).toEqual(['Edited', 'Test World']);
  });

  it.each([
    { defect: 'an invalid record', character: buildCharacter({ name: '' }) },
    { defect: 'a dangling reference', character: buildCharacter({ locationId: 'absent' }) },
  ])('refuses a world with $defect', async ({ character }) => {
    const { repository } = await setUpRepository(buildWorld());

    await saveWithSnapshot(repository, { name: 'Invalid', characters: [character] });

    expect(await listSnapshotWorldNames(repository)).toEqual(['Test World']);
  });
});

describe('snapshot retention', () => {
  it('keeps the newest plus one for each of the last 5 days of editing', async () => {
    const { services, repository } = await setUpRepository(buildWorld());

    for (const day of [1, 2, 3, 4, 5, 6]) {
      services.advanceTime(3 * millisecondsInDay);
      for (const edit of ['a', 'b', 'c']) {
        await saveWithSnapshot(repository, { name: `${day}${edit}` });
      }
    }

    expect(await listSnapshotWorldNames(repository)).toEqual(['6c', '6b', '5c', '4c', '3c', '2c']);
  });

  it('treats the last snapshot as the newest after the clock moves backwards', async () => {
    const { services, repository } = await setUpRepository(buildWorld());
    services.advanceTime(-millisecondsInDay);

    await saveWithSnapshot(repository, { name: 'Edited' });

    expect(await listSnapshotWorldNames(repository)).toEqual(['Edited', 'Test World']);
  });

  it('removes the segment files of a pruned snapshot', async () => {
    const { services, repository } = await setUpRepository(buildSegmentedWorld());

    await saveWithSnapshot(repository, { characters: [] });
    await saveWithSnapshot(repository, { name: 'Edited' });

    expect(listSegmentPaths(services)).toEqual([]);
  });
});
