import { createFakeServices } from '../../dev/fakes/createFakeServices';
import type { World } from '../../src/domain/schemas/worldSchemas';
import { createWorldRepository } from '../../src/storage/worldRepository';
import type { PreviewStorage } from './PreviewStorage';

export interface InitialData {
  /** Stored by the app's own repository, so each world also has one snapshot. */
  worlds?: World[];
  /** Document files by path, such as the image at an entry's `imagePath`. */
  files?: Record<string, Uint8Array | string>;
  /** Raw values of the key-value store. They replace those that `worlds` produces. */
  values?: Record<string, string>;
}

export async function storeInitialData(
  storage: PreviewStorage,
  { worlds = [], files = {}, values = {} }: InitialData,
): Promise<void> {
  const services = createFakeServices();
  const repository = createWorldRepository(services);
  for (const world of worlds) {
    await repository.addWorld(world);
  }
  for (const [path, content] of Object.entries(files)) {
    services.documentFiles.writeBytes(path, Buffer.from(content));
  }

  for (const [key, value] of [...services.keyValueStore.values, ...Object.entries(values)]) {
    await storage.setItem(key, value);
  }
  await Promise.all(
    services.documentFiles
      .listPaths()
      .map((path) => storage.writeFile(path, services.documentFiles.readBytes(path))),
  );
}
