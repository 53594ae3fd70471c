import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
// Never regenerate this fixture: it stands for the data that is already on users' devices.
import fixture from '../../dev/fixtures/stored-world-v1.json';
import { readSnapshot } from './snapshots/readSnapshots';
import { createWorldRepository } from './worldRepository';

const { values, files, expectedWorld } = fixture;

function createDeviceWithFixture(): FakeServices {
  const services = createFakeServices();
  services.setTime(expectedWorld.updatedAt);
  for (const [key, value] of Object.entries(values)) {
    services.keyValueStore.values.set(key, value);
  }
  for (const [path, text] of Object.entries(files)) {
    services.documentFiles.writeBytes(path, Buffer.from(text));
  }
  return services;
}

describe('storage format version 1', () => {
  it('opens a root with its segments whole', async () => {
    const repository = createWorldRepository(createDeviceWithFixture());

    const result = await repository.loadWorld(expectedWorld.id);

    expect(result).toMatchObject({ status: 'loaded', world: expectedWorld });
  });

  it('opens a snapshot whole', async () => {
    const services = createDeviceWithFixture();

    const world = await readSnapshot(services, expectedWorld.id, `1-${expectedWorld.updatedAt}`);

    expect(world).toMatchObject(expectedWorld);
  });
});
