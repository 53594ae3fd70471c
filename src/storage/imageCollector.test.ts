import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { buildCharacter, buildWorld, TEST_TIME, TEST_WORLD_ID } from '../../dev/testing/builders';
import {
  buildSegmentedWorld,
  createCharacterEdit,
  setUpRepository,
} from '../../dev/testing/storageFixtures';
import { moveToTrash } from '../domain/trash/moveToTrash';
import { createWorldRepository } from './worldRepository';

const IMAGE_PATH = 'images/world-1/portrait.jpg';
const character = buildCharacter({ imagePath: IMAGE_PATH });

async function collectAfterRestart(services: FakeServices): Promise<void> {
  const repository = createWorldRepository(services);
  await repository.loadWorld(TEST_WORLD_ID);
  await repository.runMaintenance();
}

describe('image collection', () => {
  it('removes an image that nothing references', async () => {
    const { services } = await setUpRepository(buildWorld(), [IMAGE_PATH]);

    await collectAfterRestart(services);

    expect(services.documentFiles.listPaths()).not.toContain(IMAGE_PATH);
  });

  it.each([
    { owner: 'the cover', world: buildWorld({ coverImagePath: IMAGE_PATH }) },
    { owner: 'an entry', world: buildWorld({ characters: [character] }) },
    {
      owner: 'the trash',
      world: moveToTrash(buildWorld({ characters: [character] }), [character.id], TEST_TIME),
    },
  ])('keeps an image that only $owner references', async ({ world }) => {
    const { services } = await setUpRepository(world, [IMAGE_PATH]);
    await services.documentFiles.remove('snapshots');
    services.documentFiles.rejectWrites();

    await collectAfterRestart(services);

    expect(services.documentFiles.listPaths()).toContain(IMAGE_PATH);
  });

  it('keeps an image that only a draft references', async () => {
    const { services, repository } = await setUpRepository(buildWorld(), [IMAGE_PATH]);
    await repository.drafts.saveDraft({
      worldId: TEST_WORLD_ID,
      entryId: 'entry-1',
      values: {},
      imagePaths: [IMAGE_PATH],
    });

    await collectAfterRestart(services);

    expect(services.documentFiles.listPaths()).toContain(IMAGE_PATH);
  });

  it.each([
    { part: 'root', characters: [character] },
    { part: 'segment', characters: [character, ...buildSegmentedWorld().characters] },
  ])('keeps an image that only the $part of a snapshot references', async ({ characters }) => {
    const { services, repository } = await setUpRepository(buildWorld({ characters }), [
      IMAGE_PATH,
    ]);
    await repository.updateWorld(
      TEST_WORLD_ID,
      createCharacterEdit(character.id, { imagePath: null }),
    );

    await collectAfterRestart(services);

    expect(services.documentFiles.listPaths()).toContain(IMAGE_PATH);
  });

  it('keeps an image that was picked after the world first opened', async () => {
    const { services, repository } = await setUpRepository(buildWorld());
    await repository.loadWorld(TEST_WORLD_ID);
    await services.documentFiles.writeText(IMAGE_PATH, 'picked in an open form');

    await repository.loadWorld(TEST_WORLD_ID);
    await repository.runMaintenance();

    expect(services.documentFiles.listPaths()).toContain(IMAGE_PATH);
  });

  it.each([
    { owner: 'draft', path: 'drafts/world-1/entry-1/1.json' },
    { owner: 'snapshot', path: `snapshots/world-1/manifests/1-${TEST_TIME}.json` },
  ])('removes nothing while a $owner is unreadable', async ({ path }) => {
    const { services } = await setUpRepository(buildWorld(), [IMAGE_PATH]);
    await services.documentFiles.writeText(path, '{');

    await collectAfterRestart(services);

    expect(services.documentFiles.listPaths()).toContain(IMAGE_PATH);
  });

  it('removes nothing while the world does not load', async () => {
    const { services } = await setUpRepository(buildWorld(), [IMAGE_PATH]);
    services.keyValueStore.values.clear();

    await collectAfterRestart(services);

    expect(services.documentFiles.listPaths()).toContain(IMAGE_PATH);
  });
});
