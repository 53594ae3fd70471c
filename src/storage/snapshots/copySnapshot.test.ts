import { TEST_TIME, TEST_WORLD_ID } from '../../../dev/testing/builders';
import { cancelWhen } from '../../../dev/testing/cancelWhen';
import { CONNECTED_WORLD } from '../../../dev/testing/connectedWorld';
import { loadAfterRestart, setUpRepository } from '../../../dev/testing/storageFixtures';
import { listImagePaths } from '../../domain/imagePaths';
import { TaskCancelledError } from '../../domain/longTask';

const FIRST_SNAPSHOT_ID = `1-${TEST_TIME}`;
const IMAGE_PATHS = listImagePaths(CONNECTED_WORLD);

describe('copySnapshot', () => {
  it('keeps the images of the copy after the original is deleted', async () => {
    const { services, repository } = await setUpRepository(CONNECTED_WORLD, IMAGE_PATHS);

    const { id } = await repository.copySnapshot(TEST_WORLD_ID, FIRST_SNAPSHOT_ID, {
      name: 'Copy',
    });
    await repository.deleteWorld(TEST_WORLD_ID);

    const copiedPaths = listImagePaths(await loadAfterRestart(services, id));
    expect(await Promise.all(copiedPaths.map(services.documentFiles.readText))).toEqual(
      IMAGE_PATHS,
    );
  });

  it('adds the world when its image files are missing', async () => {
    const { repository } = await setUpRepository(CONNECTED_WORLD);

    await repository.copySnapshot(TEST_WORLD_ID, FIRST_SNAPSHOT_ID, { name: 'Copy' });

    expect(await repository.listWorlds()).toMatchObject([{ name: 'Copy' }, { name: 'Test World' }]);
  });

  it('leaves no file behind when it is cancelled', async () => {
    const { services, repository } = await setUpRepository(CONNECTED_WORLD, IMAGE_PATHS);
    const expectedPaths = services.documentFiles.listPaths();
    const control = cancelWhen(() => true);

    const result = repository.copySnapshot(TEST_WORLD_ID, FIRST_SNAPSHOT_ID, {
      name: 'Copy',
      control,
    });

    await expect(result).rejects.toThrow(TaskCancelledError);
    expect(services.documentFiles.listPaths()).toEqual(expectedPaths);
  });
});
